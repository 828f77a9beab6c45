import type { Refusal } from '../rules/checklist';

export const refusalCopy: Record<Refusal, string> = {
  day_closed: 'That day has closed, so nothing was changed.',
  clock_wrong: 'This day is on hold until the phone’s clock is sorted out.',
};

import type { UnreadableCause } from '../store/storage/records';

export const unreadableCopy: Record<UnreadableCause, string> = {
  damaged:
    'Its record is damaged. It has been left untouched, and its photos are in History under Recovered.',
  newer:
    'A newer version of Daykeep saved it. It has been left untouched: update the app to open it.',
  unreachable:
    'The phone could not read it. It has been left untouched: close the app and open it again.',
};

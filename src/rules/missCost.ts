import type { Attempt } from './model';
import { MODES } from './modes';
import { gracesInLatestWeek } from './weeks';

export type MissCost = 'grace' | 'reset' | 'pause';

/** What happens if the attempt's latest day closes with a task open. */
export function costOfMiss(
  attempt: Pick<Attempt, 'mode' | 'startDate' | 'days'>,
): MissCost {
  const { gracesPerWeek, onMiss } = MODES[attempt.mode];
  return gracesInLatestWeek(attempt) < gracesPerWeek ? 'grace' : onMiss;
}

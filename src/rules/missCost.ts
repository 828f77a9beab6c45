import type { Attempt } from './model';
import { gracesInLatestWeek } from './weeks';

export type MissCost = 'grace' | 'reset' | 'pause';

/** What happens if the attempt's latest day closes with a task open. */
export function costOfMiss(
  attempt: Pick<Attempt, 'rules' | 'startDate' | 'days'>,
): MissCost {
  const { gracesPerWeek, onMiss } = attempt.rules;
  return gracesInLatestWeek(attempt) < gracesPerWeek ? 'grace' : onMiss;
}

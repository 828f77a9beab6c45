import { openDay } from '../rules/days';
import type { Attempt, DayLog } from '../rules/model';
import { latestAttempt } from '../store/challenge/challengeState';
import { useChallenge } from './useChallenge';

/** Something of the open day, so that a part redraws only when that changes. */
export function useOpenDay<Slice>(
  select: (day: DayLog, attempt: Attempt) => Slice,
): Slice | undefined {
  return useChallenge(state => {
    const attempt = latestAttempt(state);
    const day = attempt && openDay(attempt);
    return day && select(day, attempt);
  });
}

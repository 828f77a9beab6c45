import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUser } from '../contexts/UserContext';
import { openDay } from '../rules/days';
import type { Attempt, DayLog } from '../rules/model';
import {
  latestAttempt,
  type ChallengeState,
} from '../store/challenge/challengeState';
import { useChallenge } from './useChallenge';

/**
 * Something of the open day, so that a part redraws only when that changes. An
 * object counts as unchanged while each of its fields is.
 */
export function useOpenDay<Slice>(
  select: (day: DayLog, attempt: Attempt, state: ChallengeState) => Slice,
): Slice | undefined {
  return useChallenge(
    useShallow(state => {
      const attempt = latestAttempt(state);
      const day = attempt && openDay(attempt);
      return day && select(day, attempt, state);
    }),
  );
}

/** A write has failed, so what is on screen may not be in storage. */
export function useUnsaved(): boolean {
  return useStore(useUser().writer.status, status => status.failing);
}

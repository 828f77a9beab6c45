import { openDay } from '../../rules/days';
import { hasUnansweredMiss } from '../../rules/missedDays';
import type { Attempt, DeletedAttempt } from '../../rules/model';
import { isLive } from '../../rules/standing';
import type { Moment } from '../../rules/wallClock';
import type { UnreadableCause } from '../storage/records';

export interface UnreadableAttempt {
  sequence: number;
  cause: UnreadableCause;
  id?: string;
}

export interface ChallengeState {
  /** Newest start first. Holds only the latest until the history is loaded. */
  attempts: Attempt[];
  deleted: DeletedAttempt[];
  /** Left in storage as they are, until the account's copy mends them or the user deletes them. */
  unreadable: UnreadableAttempt[];
  /** The sequence of the attempt that Today showed last. */
  shown?: number;
  /** The last catch-up's, to the minute. Screens read the time here, so they agree with the rules. */
  moment: Moment;
  /** The phone's clock minus the server's, or null while the server cannot be reached. */
  clockSkewMs: number | null;
}

export function newestFirst(first: Attempt, second: Attempt): number {
  if (first.startDate !== second.startDate)
    return first.startDate < second.startDate ? 1 : -1;
  return second.startedAt - first.startedAt || second.sequence - first.sequence;
}

/** While two are live, Today stays on the one that it showed. */
function openAttempt({ attempts, shown }: ChallengeState): Attempt | undefined {
  const open = attempts.filter(openDay);
  return open.find(attempt => attempt.sequence === shown) ?? open[0];
}

/** The record that Today would show, if that is one that cannot be read. */
export function unreadableLatest(
  state: ChallengeState,
): UnreadableAttempt | undefined {
  if (state.unreadable.length === 0 || openAttempt(state)) return undefined;
  return state.unreadable.find(
    ({ sequence }) =>
      sequence === state.shown ||
      state.attempts.every(attempt => attempt.sequence < sequence),
  );
}

/** The attempt that Today shows: the live one, else the latest. */
export function latestAttempt(state: ChallengeState): Attempt | undefined {
  return (
    openAttempt(state) ??
    (unreadableLatest(state) ? undefined : state.attempts[0])
  );
}

/** More than one only after a Start on another phone. */
export function liveAttempts(state: ChallengeState): Attempt[] {
  return state.attempts.filter(attempt => openDay(attempt) && isLive(attempt));
}

export function attemptById(
  state: ChallengeState,
  id: string,
): Attempt | undefined {
  return state.attempts.find(attempt => attempt.id === id);
}

export function missWaits(state: ChallengeState): boolean {
  const attempt = latestAttempt(state);
  return !!attempt && hasUnansweredMiss(attempt);
}

import type { Attempt, DeletedAttempt } from '../../rules/model';
import type { Moment } from '../../rules/wallClock';
import type { UnreadableCause } from '../storage/records';

export interface UnreadableAttempt {
  sequence: number;
  cause: UnreadableCause;
}

export interface ChallengeState {
  /** Newest first. Holds only the latest until the history is loaded. */
  attempts: Attempt[];
  deleted: DeletedAttempt[];
  /** Left in storage exactly as they are. */
  unreadable: UnreadableAttempt[];
  /** The last catch-up's, to the minute. Screens read the time here, so they agree with the rules. */
  moment: Moment;
  /** The phone's clock minus the server's, when last compared. */
  clockSkewMs: number | null;
}

/** The newest record, if that is one that cannot be read. */
export function unreadableLatest(
  state: ChallengeState,
): UnreadableAttempt | undefined {
  const newestReadable = state.attempts[0]?.sequence ?? 0;
  return state.unreadable.find(({ sequence }) => sequence > newestReadable);
}

/** The attempt that Today shows. Only this one can be live. */
export function latestAttempt(state: ChallengeState): Attempt | undefined {
  return unreadableLatest(state) ? undefined : state.attempts[0];
}

export function attemptById(
  state: ChallengeState,
  id: string,
): Attempt | undefined {
  return state.attempts.find(attempt => attempt.id === id);
}

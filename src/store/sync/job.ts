import { ApiError, type AccountApi } from '../../services/api/api';
import type { PhotoFiles } from '../../services/photos/photoFiles';
import type { ChallengeStore } from '../challenge/challengeStore';

/** How a run ended, which sets the pause before the next if the job is still owed. */
export type Outcome = 'answered' | 'trouble' | 'unreachable';

export interface Job {
  /** The same for as long as the same work is owed. */
  key: string;
  lane: 'account' | 'upload' | 'score' | 'delete' | 'restore';
  run(): Promise<Outcome>;
}

export interface JobNeeds {
  api: AccountApi;
  challenge: ChallengeStore;
  photoFiles: PhotoFiles;
  /** False from sign-out on. */
  isRunning(): boolean;
  /** Counts the connection's losses, so that a call can tell whether one overtook it. */
  connectionLosses(): number;
}

/** Resolves to the call's reply or its error. A time-out during which the phone went offline is only being offline. */
export async function settle<Reply>(
  { connectionLosses }: JobNeeds,
  call: () => Promise<Reply>,
): Promise<Reply | ApiError> {
  const lossesBefore = connectionLosses();
  try {
    return await call();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.failure === 'timeout' && connectionLosses() > lossesBefore
      ? new ApiError('unreachable', error.message)
      : error;
  }
}

export function outcomeOf(result: unknown): Outcome {
  if (!(result instanceof ApiError)) return 'answered';
  return result.failure === 'unreachable' ? 'unreachable' : 'trouble';
}

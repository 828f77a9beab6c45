import type { AccountChanges } from '../../../contract/account';
import type { ScoreReply, ScoreRequest } from '../../../contract/scores';

export type ApiFailure =
  /** No connection, or no server at the address. */
  | 'unreachable'
  | 'timeout'
  /** A 5xx. */
  | 'server'
  | 'rate_limited'
  | 'not_found'
  /** Any other 4xx; the message is the server's. */
  | 'refused'
  /** The server refused to refresh the tokens. */
  | 'signed_out'
  /** The reply failed its schema. */
  | 'invalid_reply';

/** All that an API call rejects with. It carries no token, address or body. */
export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message: string,
    readonly status?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export interface PhotoUpload {
  attemptId: string;
  dayNumber: number;
  takenAt: number;
  /** From `PhotoFiles.open`. */
  uri: string;
}

/** The calls made as one user. They never use another user's tokens, whoever signs in meanwhile. */
export interface AccountApi {
  updateAccount(changes: AccountChanges): Promise<void>;
  deleteAccount(): Promise<void>;
  uploadPhoto(upload: PhotoUpload): Promise<void>;
  requestScore(request: ScoreRequest): Promise<ScoreReply>;
  getScore(id: string): Promise<ScoreReply>;
  deletePhoto(remoteKey: string): Promise<void>;
  deleteAttempt(attemptId: string): Promise<void>;
}

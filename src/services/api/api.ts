import type { AccountChanges, User } from '../../../contract/account';
import type {
  BaselineReply,
  BaselineRequest,
} from '../../../contract/baselines';
import type {
  AttemptList,
  RecordReply,
  RecordRequest,
} from '../../../contract/records';
import type { ScoreReply, ScoreRequest } from '../../../contract/scores';

export type ApiFailure =
  /** No connection, no server at the address, or a 502, 503 or 504. */
  | 'unreachable'
  | 'timeout'
  /** Any other 5xx. */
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
  getAccount(): Promise<User>;
  updateAccount(changes: AccountChanges): Promise<void>;
  deleteAccount(): Promise<void>;
  uploadPhoto(upload: PhotoUpload): Promise<void>;
  getPhoto(remoteKey: string): Promise<ArrayBuffer>;
  checkBaseline(request: BaselineRequest): Promise<BaselineReply>;
  requestScore(request: ScoreRequest): Promise<ScoreReply>;
  getScore(id: string): Promise<ScoreReply>;
  deletePhoto(remoteKey: string): Promise<void>;
  listAttempts(): Promise<AttemptList>;
  getRecord(attemptId: string): Promise<RecordReply>;
  putRecord(attemptId: string, request: RecordRequest): Promise<void>;
  /** With `baseRevision` (null for none), it is refused if the account's copy is another. */
  deleteAttempt(attemptId: string, baseRevision?: string | null): Promise<void>;
}

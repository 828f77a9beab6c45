import type { AccountChanges, User } from '../../contract/account';
import type { Tokens, VerifyReply } from '../../contract/auth';
import type { BaselineReply, BaselineRequest } from '../../contract/baselines';
import type { Health } from '../../contract/health';
import type {
  AttemptList,
  RecordReply,
  RecordRequest,
} from '../../contract/records';
import type { ScoreReply, ScoreRequest } from '../../contract/scores';

export interface Upload {
  remoteKey: string;
  attemptId: string;
  dayNumber: number;
  takenAt: Date;
  image: Buffer;
}

/**
 * What the routes ask of a server. The real one and the stand-in each provide
 * it, get validated input, and refuse by throwing a Refusal.
 */
export interface Backend {
  health(): Health;
  sendCode(email: string, clientAddress: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<VerifyReply>;
  refresh(refreshToken: string): Promise<Tokens>;
  signOut(refreshToken: string): Promise<void>;
  authenticate(accessToken: string): Promise<User>;
  changeAccount(user: User, changes: AccountChanges): Promise<User>;
  deleteAccount(user: User): Promise<void>;
  savePhoto(user: User, upload: Upload): Promise<void>;
  readPhoto(user: User, remoteKey: string): Promise<Uint8Array>;
  deletePhoto(user: User, remoteKey: string): Promise<void>;
  listAttempts(user: User): Promise<AttemptList>;
  readRecord(user: User, attemptId: string): Promise<RecordReply>;
  saveRecord(
    user: User,
    attemptId: string,
    request: RecordRequest,
  ): Promise<void>;
  deleteAttempt(
    user: User,
    attemptId: string,
    baseRevision?: string,
  ): Promise<void>;
  checkBaseline(user: User, request: BaselineRequest): Promise<BaselineReply>;
  requestScore(user: User, request: ScoreRequest): Promise<ScoreReply>;
  readScore(user: User, id: string): Promise<ScoreReply>;
}

export const NEW_ACCOUNT_DEFAULTS = { reminderHour: 19, timezone: 'UTC' };

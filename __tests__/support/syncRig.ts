import { createStore } from 'zustand/vanilla';
import type { User } from '../../contract/account';
import { remoteKeyFor } from '../../contract/remoteKey';
import { scoreReplySchema, type ScoreReply } from '../../contract/scores';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { Refusal } from '../../server/src/refusals';
import {
  MemoryBackend,
  STAND_IN_CODE,
} from '../../server/standIn/memoryBackend';
import { latestDay } from '../../src/rules/days';
import type { Attempt, Photo } from '../../src/rules/model';
import {
  amendPhoto,
  daysWithPhotos,
  remoteKeyOf,
} from '../../src/rules/photos';
import { scheduleScores } from '../../src/rules/scoreSchedule';
import {
  ApiError,
  type AccountApi,
  type ApiFailure,
} from '../../src/services/api/api';
import { createMemoryPhotoFiles } from '../../src/services/local/memoryPhotoFiles';
import type { Billing } from '../../src/store/account/billing';
import type { ChallengeStore } from '../../src/store/challenge/challengeStore';
import { attemptKey } from '../../src/store/storage/keys';
import { encodeRecord } from '../../src/store/storage/records';
import { startSync } from '../../src/store/sync/startSync';
import { createSyncStatus } from '../../src/store/sync/syncStatus';
import { ChallengeRig, evening, latestOf, PHOTO, USER } from './challengeRig';

/** The calls that the rig records. Those that keep the account's records are not its concern. */
type CallName =
  | 'uploadPhoto'
  | 'checkBaseline'
  | 'requestScore'
  | 'getScore'
  | 'deletePhoto'
  | 'deleteAttempt';
/** Stands between a call and the server: `reach` does the server's work. */
type Interceptor = (
  reach: () => Promise<unknown>,
  subject: string,
) => Promise<unknown>;

export const pass = (ms = 10_000) => jest.advanceTimersByTimeAsync(ms);
export const LONG_AFTER_MS = 3_600_000;

export const failWith = (failure: ApiFailure, status?: number) => () =>
  Promise.reject(new ApiError(failure, failure, status));

export const attemptWith = (days: string, sequence = 1): Attempt =>
  sampleAttempt({
    mode: 'soft',
    startDate: '2027-01-11',
    zone: 'America/New_York',
    days,
    sequence,
  });

export const photoOf = (attempt: Attempt, dayNumber: number): Photo =>
  daysWithPhotos(attempt).findLast(day => day.dayNumber === dayNumber)!.photo;

export const withFaceCheck = (
  attempt: Attempt,
  dayNumber: number,
  faceCheck: Photo['faceCheck'],
) => amendPhoto(attempt, photoOf(attempt, dayNumber).file, { faceCheck });

/** As another phone's copy holds the photo. */
export const takenElsewhere = (
  attempt: Attempt,
  dayNumber: number,
  uploadState: Photo['uploadState'],
) =>
  scheduleScores(
    amendPhoto(attempt, photoOf(attempt, dayNumber).file, {
      elsewhere: true,
      uploadState,
    }),
  );

function checked(reply: ScoreReply): ScoreReply {
  const { data } = scoreReplySchema.safeParse(reply);
  if (!data) throw new ApiError('invalid_reply', 'Unreadable');
  return data;
}

/** The real queue and store on fake timers, with the stand-in's backend for a server. */
export class SyncRig {
  readonly backend = new MemoryBackend();
  readonly calls: CallName[] = [];
  readonly intercept: Partial<Record<CallName, Interceptor>> = {};
  readonly entitlement = createStore(() => ({ entitlement: { active: true } }));
  readonly reportError = jest.fn();
  phone = new ChallengeRig();
  photoFiles = createMemoryPhotoFiles(this.phone.files);
  challenge!: ChallengeStore;
  openFiles = 0;
  foreground = () => {};
  private user!: User;
  private connected = true;
  private onNetwork = (_connected: boolean) => {};
  private stopSync = () => {};

  /** Oldest first. The clock stands at the last one's open day. */
  constructor(...attempts: Attempt[]) {
    for (const attempt of attempts) {
      this.phone.records.set(
        attemptKey(USER, attempt.sequence),
        encodeRecord(attempt),
      );
      for (const { photo } of daysWithPhotos(attempt))
        this.phone.files.set(photo.file, { ...PHOTO, uri: photo.file });
      this.phone.at = evening(attempt.days.length - 1);
    }
  }

  get attempt(): Attempt {
    return latestOf(this.challenge);
  }

  get score() {
    return this.attempt.scores[0];
  }

  sync = createSyncStatus();

  get cutOff(): boolean {
    return this.sync.state.getState().waitingForConnection;
  }

  get account() {
    return this.backend.accounts.get(this.user.email)!;
  }

  get serverKeys(): string[] {
    return [...this.account.photos.keys()];
  }

  keysOf(...dayNumbers: number[]): string[] {
    return dayNumbers.map(dayNumber =>
      remoteKeyOf(this.attempt, photoOf(this.attempt, dayNumber)),
    );
  }

  count(name: CallName): number {
    return this.calls.filter(call => call === name).length;
  }

  setConnected(connected: boolean): void {
    this.connected = connected;
    this.onNetwork(connected);
  }

  /** Holds the next such call, before or after the server has done its work, until the result is called. */
  hold(
    name: CallName,
    when: 'before' | 'after',
    matches = (_subject: string) => true,
  ): () => void {
    let release = () => {};
    const released = new Promise<void>(resolve => (release = resolve));
    this.intercept[name] = async (reach, subject) => {
      if (!matches(subject)) return reach();
      delete this.intercept[name];
      if (when === 'before') return released.then(reach);
      const reply = await reach();
      return released.then(() => reply);
    };
    return release;
  }

  async start(): Promise<this> {
    this.user ??= (
      await this.backend.verifyCode('a@example.com', STAND_IN_CODE)
    ).user;
    this.challenge = await this.phone.open();
    this.stopSync = startSync(
      {
        sync: (this.sync = createSyncStatus()),
        api: this.api(),
        billing: { state: this.entitlement } as unknown as Billing,
        challenge: this.challenge,
        photoFiles: {
          ...this.photoFiles,
          open: async (file, size) => {
            const opened = await this.photoFiles.open(file, size);
            if (opened) this.openFiles += 1;
            return (
              opened && { ...opened, release: () => (this.openFiles -= 1) }
            );
          },
        },
      },
      {
        reportError: this.reportError,
        network: {
          watch: listener => {
            this.onNetwork = listener;
            listener(this.connected);
            return () => (this.onNetwork = () => {});
          },
        },
        onForeground: listener => {
          this.foreground = listener;
          return () => (this.foreground = () => {});
        },
      },
    );
    return this;
  }

  signOut(): void {
    this.stopSync();
    this.phone.writer.close();
  }

  /** Keeps only what was stored, as a kill does. */
  async restart(): Promise<void> {
    this.signOut();
    this.phone = this.phone.snapshot();
    this.photoFiles = createMemoryPhotoFiles(this.phone.files);
    await this.start();
  }

  async retake(): Promise<void> {
    const shot = this.challenge.fireShutter(latestDay(this.attempt).date);
    if (typeof shot === 'string') throw new Error(shot);
    await shot.save({ ...PHOTO, uri: 'retake' }, 'clear');
  }

  deletePhoto(dayNumber: number): Promise<void> {
    const { date } = this.attempt.days.findLast(
      day => day.dayNumber === dayNumber,
    )!;
    return this.challenge.deletePhoto(this.attempt.id, date);
  }

  private call<Reply>(
    name: CallName,
    subject: string,
    work: () => Promise<Reply>,
  ): Promise<Reply> {
    this.calls.push(name);
    const reach = () =>
      work().catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        throw new ApiError(
          error.status === 404 ? 'not_found' : 'refused',
          error.message,
          error.status,
        );
      });
    return (this.intercept[name]?.(reach, subject) ??
      reach()) as Promise<Reply>;
  }

  private api(): AccountApi {
    const { backend, user } = this;
    return {
      updateAccount: failWith('refused'),
      deleteAccount: failWith('refused'),
      uploadPhoto: ({ attemptId, dayNumber, uri, ...upload }) => {
        const takenAt = new Date(upload.takenAt);
        const remoteKey = remoteKeyFor(attemptId, takenAt);
        return this.call('uploadPhoto', `Day ${dayNumber}`, () =>
          backend.savePhoto(user, {
            attemptId,
            dayNumber,
            takenAt,
            remoteKey,
            image: Buffer.from(uri),
          }),
        );
      },
      checkBaseline: request =>
        this.call('checkBaseline', request.baselineKey, () =>
          backend.checkBaseline(user, request),
        ),
      requestScore: request =>
        this.call('requestScore', `Day ${request.dayNumber}`, () =>
          backend.requestScore(user, request).then(checked),
        ),
      getScore: id =>
        this.call('getScore', id, () =>
          backend.readScore(user, id).then(checked),
        ),
      deletePhoto: key =>
        this.call('deletePhoto', key, () => backend.deletePhoto(user, key)),
      deleteAttempt: id =>
        this.call('deleteAttempt', id, () => backend.deleteAttempt(user, id)),
    };
  }
}

export async function syncing(days = 'ccccc'): Promise<SyncRig> {
  return new SyncRig(attemptWith(days)).start();
}

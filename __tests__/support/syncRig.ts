import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import type { User } from '../../contract/account';
import { sampleAttempt } from '../../samples/sampleAttempt';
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
import { createMemoryStorage } from '../../src/services/local/memoryStorage';
import type { ServerApi } from '../../src/services/api/serverApi';
import type { Billing } from '../../src/store/account/billing';
import type { ChallengeStore } from '../../src/store/challenge/challengeStore';
import { openAccountLink } from '../../src/store/account/accountLink';
import { openProfile } from '../../src/store/profile';
import { attemptKey } from '../../src/store/storage/keys';
import { encodeRecord } from '../../src/store/storage/records';
import { startSync } from '../../src/store/sync/startSync';
import { createSyncStatus } from '../../src/store/sync/syncStatus';
import { backendApi } from './backendApi';
import { ChallengeRig, evening, latestOf, PHOTO, USER } from './challengeRig';

/** The calls that the rig records. Those that keep the account's records are not its concern. */
const RECORDED = [
  'uploadPhoto',
  'checkBaseline',
  'requestScore',
  'getScore',
  'deletePhoto',
  'deleteAttempt',
] as const;
type CallName = (typeof RECORDED)[number];
const isRecorded = (name: string): name is CallName =>
  RECORDED.includes(name as CallName);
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

  get waitingForConnection(): boolean {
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
    const persistence = {
      storage: createMemoryStorage(this.phone.records),
      writer: this.phone.writer,
    };
    this.stopSync = startSync(
      {
        link: await openAccountLink(persistence, USER),
        profile: await openProfile(persistence, USER),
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
        clock: () => ({
          now: Date.parse(this.phone.at),
          zone: this.phone.zone,
        }),
        newId: randomUUID,
        server: { health: async () => ({ time: this.phone.at }) } as ServerApi,
        onBackground: () => () => {},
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

  private api(): AccountApi {
    return backendApi(this.backend, this.user, (name, subject, reach) => {
      if (!isRecorded(name)) return reach();
      this.calls.push(name);
      return this.intercept[name]?.(reach, subject) ?? reach();
    });
  }
}

export async function syncing(days = 'ccccc'): Promise<SyncRig> {
  return new SyncRig(attemptWith(days)).start();
}

import { randomUUID } from 'node:crypto';
import { playStep } from '../../scripts/replay/playScenario';
import type { Step } from '../../scripts/replay/scenarioFormat';
import { createMemoryPhotoFiles } from '../../src/services/local/memoryPhotoFiles';
import { createMemoryStorage } from '../../src/services/local/memoryStorage';
import type { PreparedPhoto } from '../../src/services/photos/photoFiles';
import {
  openChallengeStore,
  type ChallengeStore,
} from '../../src/store/challenge/challengeStore';
import { closableWriter } from '../../src/store/storage/closableWriter';
import { createRecordWriter } from '../../src/store/storage/recordWriter';

export const USER = 'user';
export const PHOTO = {
  uri: 'photo',
  thumbnailUri: 'thumbnail',
  widthPx: 1080,
  heightPx: 1440,
};

/** A phone's storage, photo folder and clock, on which the store can be opened again and again. */
export class ChallengeRig {
  at = '2027-01-11T08:00:00-05:00';
  zone = 'America/New_York';
  /** Runs before each write of a record or a file, and may throw to fail it. */
  beforeWrite: (kind: 'record' | 'file') => void = () => {};
  reads: string[] = [];
  writer = closableWriter(createRecordWriter(createMemoryStorage()));

  constructor(
    readonly records = new Map<string, string>(),
    readonly files = new Map<string, PreparedPhoto>(),
  ) {}

  /** What a kill at this instant would leave behind. */
  snapshot(): ChallengeRig {
    const copy = new ChallengeRig(new Map(this.records), new Map(this.files));
    return Object.assign(copy, { at: this.at, zone: this.zone });
  }

  open(): Promise<ChallengeStore> {
    const guarded =
      <Args extends unknown[]>(
        kind: 'record' | 'file',
        write: (...args: Args) => Promise<void>,
      ) =>
      async (...args: Args) => {
        this.beforeWrite(kind);
        await write(...args);
      };
    const records = createMemoryStorage(this.records);
    const files = createMemoryPhotoFiles(this.files);
    const storage = {
      ...records,
      getItem: (key: string) => {
        this.reads.push(key);
        return records.getItem(key);
      },
      setItem: guarded('record', records.setItem),
      removeItem: guarded('record', records.removeItem),
    };
    this.writer = closableWriter(createRecordWriter(storage));
    return openChallengeStore({
      storage,
      writer: this.writer,
      photoFiles: {
        ...files,
        save: guarded('file', files.save),
        remove: guarded('file', files.remove),
      },
      userKey: USER,
      clock: () => ({ now: Date.parse(this.at), zone: this.zone }),
      newId: randomUUID,
    });
  }

  /** Opens the app at the step's time, and does the step. */
  async play(step: Partial<Step>): Promise<ChallengeStore> {
    this.at = step.at ?? this.at;
    this.zone = step.zone ?? this.zone;
    const store = await this.open();
    await playStep(store, { at: this.at, zone: this.zone, ...step } as Step);
    await store.flush();
    return store;
  }
}

export const latestOf = (store: ChallengeStore) =>
  store.state.getState().attempts[0]!;

export const evening = (offset: number) =>
  new Date(
    Date.parse('2027-01-11T19:00:00-05:00') + offset * 86_400_000,
  ).toISOString();

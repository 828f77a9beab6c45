import { CACHE, disk, pictureAt } from '../../support/fakePhone';
import { deviceCaptures } from '../../../src/services/photos/deviceCaptures';
import type { ChallengeStore } from '../../../src/store/challenge/challengeStore';
import { latestOf } from '../../support/challengeRig';
import {
  DAY_ONE,
  DAY_TWO,
  photosOf,
  PhotoRig,
  savePhoto,
} from '../../support/photoRig';

interface Case {
  name: string;
  before: string[];
  act(challenge: ChallengeStore): Promise<unknown>;
  after: string[];
}

const CASES: Case[] = [
  {
    name: 'saving',
    before: ['day 1'],
    act: store => savePhoto(store, DAY_TWO, 'new'),
    after: ['day 1', 'new'],
  },
  {
    name: 'retaking',
    before: ['day 1', 'old'],
    act: store => savePhoto(store, DAY_TWO, 'new'),
    after: ['day 1', 'new'],
  },
  {
    name: 'deleting a photo',
    before: ['day 1', 'old'],
    act: store => store.deletePhoto(latestOf(store).id, DAY_TWO),
    after: ['day 1'],
  },
  {
    name: 'deleting the attempt',
    before: ['day 1', 'old'],
    act: store => store.deleteAttempt(latestOf(store).id),
    after: [],
  },
];

test.each(CASES)(
  'a kill after any step of $name leaves the photos as before or as after',
  async ({ before, act, after }) => {
    const rig = new PhotoRig();
    const { challenge } = await rig.open();
    await savePhoto(challenge, DAY_ONE, before[0]!);
    rig.at = `${DAY_TWO}T19:00:00-05:00`;
    challenge.catchUp();
    if (before[1]) await savePhoto(challenge, DAY_TWO, before[1]);
    await challenge.flush();

    const snapshot = () => ({
      records: new Map(rig.records),
      files: new Map(disk.files),
      folders: new Set(disk.folders),
    });
    const kills: ReturnType<typeof snapshot>[] = [];
    disk.beforeChange = () => kills.push(snapshot());
    await act(challenge);
    kills.push(snapshot());

    const outcomes = new Set<string>();
    for (const { records, files, folders } of kills) {
      Object.assign(disk, { files, folders, beforeChange: () => {} });
      rig.records = records;
      const { challenge: relaunched } = await rig.open();
      deviceCaptures.sweep();
      await relaunched.loadHistory();
      await relaunched.deleteOwedFiles();
      outcomes.add((await rig.shown(relaunched)).join());

      // Whatever else is left is whole, new, and listed under Recovered.
      const recorded = photosOf(relaunched).map(({ file }) => file);
      const recovered = await relaunched.listRecovered();
      const others = disk
        .under(disk.documents)
        .filter(uri => !recorded.some(file => uri.includes(file)));
      expect(disk.under(disk.documents).length - others.length).toBe(
        2 * recorded.length,
      );
      expect(
        others.filter(
          uri =>
            pictureAt(uri).shows !== 'new' ||
            !recovered.some(file => uri.includes(file)),
        ),
      ).toEqual([]);
      expect(disk.under(CACHE)).toEqual([]);
    }
    expect([...outcomes]).toEqual([before.join(), after.join()]);
  },
);

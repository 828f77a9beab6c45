import type { Step } from '../../../scripts/replay/scenarioFormat';
import { shiftDate } from '../../../src/rules/calendar';
import type { Attempt } from '../../../src/rules/model';
import { daysWithPhotos } from '../../../src/rules/photos';
import { standingOf } from '../../../src/rules/standing';
import { attemptKey } from '../../../src/store/storage/keys';
import {
  ChallengeRig,
  evening,
  latestOf,
  USER,
} from '../../support/challengeRig';

jest.setTimeout(300_000);
// A failed write leaves a retry timer behind.
jest.useFakeTimers();

/** Ninety days of winter, with two pauses, retakes, undos and deleted photos, after an abandoned start. */
function winterRun(): Partial<Step>[] {
  const steps: Partial<Step>[] = [
    { do: 'start', mode: 'hard', at: evening(0) },
    { do: 'photo', at: evening(0) },
    { do: 'start', mode: 'winter', at: evening(0) },
  ];
  for (let offset = 0; offset < 93; offset++) {
    const at = evening(offset);
    if ([20, 21, 50].includes(offset)) continue;
    if (offset % 7 === 3)
      steps.push({ do: 'toggle', task: 'training', at }, { do: 'undo', at });
    steps.push({ do: 'finish', at });
    if (offset % 5 === 4) steps.push({ do: 'photo', at });
    if (offset % 30 === 12)
      steps.push({
        do: 'deletePhoto',
        on: shiftDate('2027-01-11', offset - 2),
        at,
      });
  }
  return steps;
}

/** Reopens the app on what a kill left, and expects exactly what had been committed. */
async function expectWhole(left: ChallengeRig): Promise<void> {
  const committed: Attempt[] = [...left.records.values()]
    .map(text => JSON.parse(text).value)
    .filter(value => 'days' in value)
    .reverse();
  const store = await left.open();
  await store.loadHistory();
  await store.deleteOwedFiles();

  const { attempts, unreadable } = store.state.getState();
  const facts = (all: Attempt[]) =>
    JSON.stringify(
      all.map(({ days }) =>
        days
          .filter(day => day.done.length > 0)
          .map(day => [day.date, day.done, day.photo]),
      ),
    );
  expect(unreadable).toEqual([]);
  expect(facts(attempts)).toBe(facts(committed));
  expect(
    attempts
      .flatMap(daysWithPhotos)
      .filter(day => !left.files.has(day.photo.file)),
  ).toEqual([]);
}

test('killed at any write of a 90-day run, the app reopens to what it had committed', async () => {
  const rig = new ChallengeRig();
  const kills: ChallengeRig[] = [];
  rig.beforeWrite = () => void kills.push(rig.snapshot());
  for (const step of winterRun()) await rig.play(step);

  expect(standingOf(latestOf(await rig.open()))).toMatchObject({
    state: 'completed',
    daysMissed: 3,
  });
  expect(kills.length).toBeGreaterThan(400);
  for (const left of kills) await expectWhole(left);
});

test('when any one write of that run fails, nothing committed is lost and the retry stores the rest', async () => {
  const rig = new ChallengeRig();
  let failures = 0;
  for (const step of winterRun()) {
    const before = rig.snapshot();
    let writes = 0;
    rig.beforeWrite = () => void (writes += 1);
    await rig.play(step);

    for (let failing = 1; failing <= writes; failing++) {
      const trial = before.snapshot();
      const afterFailure: ChallengeRig[] = [];
      let count = 0;
      trial.beforeWrite = () => {
        count += 1;
        if (count === failing + 1) afterFailure.push(trial.snapshot());
        if (count !== failing) return;
        failures += 1;
        throw new Error('Disk full');
      };
      const store = await trial.play(step);
      expect(await store.flush()).toBe(true);
      const latest = latestOf(store);
      const stored = trial.records.get(attemptKey(USER, latest.sequence))!;
      expect(JSON.parse(stored).value).toEqual(latest);
      for (const left of [...afterFailure, trial.snapshot()])
        await expectWhole(left);
    }
  }
  expect(failures).toBeGreaterThan(400);
});

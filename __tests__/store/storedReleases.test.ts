import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { latestDay } from '../../src/rules/days';
import { daysWithPhotos } from '../../src/rules/photos';
import { standingOf } from '../../src/rules/standing';
import { AccountRig, EMAIL } from '../support/accountRig';

jest.useFakeTimers();

const fixture = (release: string) =>
  JSON.parse(
    readFileSync(join(__dirname, `../fixtures/phone-${release}.json`), 'utf8'),
  );

async function opened(stored: {
  at: string;
  zone: string;
  records: Record<string, string>;
}) {
  const rig = Object.assign(new AccountRig(), {
    at: stored.at,
    zone: stored.zone,
  });
  for (const [key, text] of Object.entries(stored.records))
    rig.records.set(key, text);
  await rig.open();
  await rig.user.challenge.loadHistory();
  return rig;
}

describe.each(['1.0.0', '1.1.0'])(
  'what release %s stored on a phone',
  release => {
    const stored = fixture(release);
    const valuesOf = (kind: RegExp) =>
      Object.entries<string>(stored.records)
        .filter(([key]) => kind.test(key))
        .map(([, text]) => JSON.parse(text).value);

    test('opens whole, and with no write', async () => {
      const rig = await opened(stored);
      expect(rig.shown).toMatchObject({ status: 'signedIn', email: EMAIL });
      const { attempts, deleted, unreadable } =
        rig.user.challenge.state.getState();
      expect(unreadable).toEqual([]);
      expect(
        [...attempts, ...deleted].sort((a, b) => a.sequence - b.sequence),
      ).toMatchObject(valuesOf(/attempt\/\d+$/));
      expect(
        attempts
          .flatMap(daysWithPhotos)
          .map(day => day.photo.file)
          .sort(),
      ).toEqual(stored.photoFiles.sort());
      expect([rig.user.profile.state.getState()]).toMatchObject(
        valuesOf(/profile$/),
      );
      expect(rig.user.billing.state.getState().entitlement).toMatchObject({
        active: true,
        plan: 'yearly',
      });
      expect(Object.fromEntries(rig.records)).toEqual(stored.records);
    });
  },
);

describe('format 1', () => {
  const stored = fixture('1.0.0');

  test('keeps its verdicts, and gains its rules, its stopped day and its scores’ baseline', async () => {
    const { challenge, profile } = (await opened(stored)).user;
    const { attempts } = challenge.state.getState();
    expect(
      attempts.map(attempt => [
        attempt.mode,
        attempt.rules.lengthDays,
        standingOf(attempt).state,
      ]),
    ).toEqual([
      ['winter', 90, 'active'],
      ['soft', 75, 'abandoned'],
      ['medium', 75, 'reset'],
    ]);
    expect(latestDay(attempts[0]!)).toMatchObject({
      dayNumber: 7,
      done: ['photo', 'training'],
    });
    expect(latestDay(attempts[1]!).stopped).toBe(true);
    expect(attempts[2]!.scores[0]).toMatchObject({
      baseline: { date: '2027-03-04', file: attempts[2]!.days[0]!.photo!.file },
    });
    expect(profile.state.getState()).toMatchObject({
      hourChosen: true,
      accountNoticeDue: true,
    });
  });

  test('loses nothing to a kill at any write of its first launch, which sends it to the account', async () => {
    const rig = await opened(stored);
    const factsOf = ({ user }: AccountRig) =>
      user.challenge.state.getState().attempts.map(attempt => ({
        days: attempt.days.map(({ date, done, photo, closedAt }) => [
          date,
          done,
          photo?.file,
          closedAt,
        ]),
        scores: attempt.scores.filter(score => score.state === 'done'),
        standing: standingOf(attempt),
      }));
    const before = factsOf(rig);
    const kills: Record<string, string>[] = [];
    const { setItem } = rig.storage;
    rig.storage.setItem = async (key, value) => {
      await setItem(key, value);
      kills.push(Object.fromEntries(rig.records));
    };
    await rig.services.tokens.write(rig.user.userKey, rig.issueTokens(EMAIL));
    rig.session.beginBackgroundWork();
    await jest.advanceTimersByTimeAsync(10_000);

    const attemptTexts = [...rig.records]
      .filter(([key]) => key.includes('/attempt/'))
      .map(([, text]) => text);
    expect(attemptTexts.map(text => JSON.parse(text).version)).toEqual([
      2, 2, 2, 2,
    ]);
    expect(
      rig.requests.filter(({ method }) => method === 'PUT').length,
    ).toBeGreaterThanOrEqual(3);
    for (const records of kills)
      expect(factsOf(await opened({ ...stored, records }))).toEqual(before);
  });
});

test('a damaged profile is kept aside, and can be saved again', async () => {
  const stored = fixture('1.0.0');
  const key = Object.keys(stored.records).find(name =>
    name.endsWith('/profile'),
  )!;
  const rig = await opened({
    ...stored,
    records: { ...stored.records, [key]: '{"vers' },
  });
  expect(await rig.user.profile.update({ reminderHour: 6 })).toBe(true);
  await rig.open();
  expect(rig.user.profile.state.getState().reminderHour).toBe(6);
  expect(JSON.parse(rig.records.get(`${key}/damaged`)!).value.text).toBe(
    '{"vers',
  );
});

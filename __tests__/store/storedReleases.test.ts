import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { latestDay } from '../../src/rules/days';
import { daysWithPhotos } from '../../src/rules/photos';
import { standingOf } from '../../src/rules/standing';
import { AccountRig, EMAIL } from '../support/accountRig';

jest.useFakeTimers();

test('what release 1.0.0 stored on a phone opens whole', async () => {
  const stored = JSON.parse(
    readFileSync(join(__dirname, '../fixtures/phone-1.0.0.json'), 'utf8'),
  );
  const rig = Object.assign(new AccountRig(), {
    at: stored.at,
    zone: stored.zone,
  });
  for (const [key, text] of Object.entries<string>(stored.records))
    rig.records.set(key, text);
  await rig.open();
  expect(rig.shown).toMatchObject({ status: 'signedIn', email: EMAIL });

  const { challenge, profile, billing } = rig.user;
  await challenge.loadHistory();
  const { attempts, deleted, unreadable } = challenge.state.getState();
  const values = Object.entries<string>(stored.records)
    .filter(([key]) => key.includes('/attempt/'))
    .map(([, text]) => JSON.parse(text).value);
  expect(unreadable).toEqual([]);
  expect(
    [...attempts, ...deleted].sort((a, b) => a.sequence - b.sequence),
  ).toEqual(values);

  expect(
    attempts.map(attempt => [attempt.mode, standingOf(attempt).state]),
  ).toEqual([
    ['winter', 'active'],
    ['soft', 'abandoned'],
    ['medium', 'reset'],
  ]);
  expect(latestDay(attempts[0]!)).toMatchObject({
    dayNumber: 7,
    done: ['photo', 'training'],
  });
  expect(
    attempts
      .flatMap(daysWithPhotos)
      .map(day => day.photo.file)
      .sort(),
  ).toEqual(stored.photoFiles.sort());
  expect(profile.state.getState()).toMatchObject({
    reminderHour: 21,
    timerSeconds: 10,
    questionnaire: { recommendedMode: 'soft' },
  });
  expect(billing.state.getState().entitlement).toMatchObject({
    active: true,
    plan: 'yearly',
  });
});

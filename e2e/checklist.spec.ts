import { standingOf } from '../src/rules/standing';
import { attemptKey } from '../src/store/storage/keys';
import { attemptOf, expect, test } from './support/phone';

const START = '2027-01-11';
const at = (day: number, time: string) => `2027-01-${day}T${time}:00-05:00`;

test('check 3: hard, day 4 with one task open, resets at 03:00', async ({
  phone,
  page,
}) => {
  await phone.open(at(14, '20:00'), [
    attemptOf({ mode: 'hard', startDate: START, days: 'cccp' }),
  ]);
  await phone.tick('First workout', 'Second workout', 'Water', 'Read');
  await phone.waitUntil(at(15, '02:58'));
  await expect(page.getByText('2 min left · closes at 03:00')).toBeVisible();
  await expect(phone.sheet).toBeHidden();

  await phone.waitUntil(at(15, '03:00'));
  await expect(phone.sheet).toContainText('3 days done');
  await expect(phone.sheet).toContainText('reset on Day 4');
  await expect(phone.sheet).toContainText(
    'Thursday 14 January · Day 4Left open: Diet',
  );
  await expect(phone.button('Resume')).toBeHidden();
  expect(standingOf(await phone.storedAttempt()).state).toBe('reset');

  await phone.reopen(at(15, '09:00'));
  await phone.sheet.getByRole('button', { name: 'Start again' }).click();
  await phone.shootAndSave();
  await expect(page.getByText('Day 1 of 75')).toBeVisible();
  await expect(phone.button(/^Progress photo/)).toContainText('Saved');
});

test('check 4: medium graces a miss, and resets on the second that week', async ({
  phone,
  page,
}) => {
  await phone.open(at(13, '20:00'), [
    attemptOf({ mode: 'medium', startDate: START, days: 'cc-' }),
  ]);
  await expect(page.getByText('Grace left · renews Mon 18 Jan')).toBeVisible();
  await expect(page.getByText('Streak2')).toBeVisible();

  await phone.waitUntil(at(14, '03:00'));
  await expect(phone.sheet).toContainText('Grace used');
  await phone.button('Resume').click();
  await expect(
    page.getByRole('img', { name: 'Wednesday 13 January: Graced' }),
  ).toBeVisible();
  await expect(page.getByText('Day 4 of 75')).toBeVisible();
  await expect(page.getByText('Streak2')).toBeVisible();
  await expect(page.getByText('Grace used · returns Mon 18 Jan')).toBeVisible();

  await phone.waitUntil(at(15, '03:00'));
  await expect(phone.sheet).toContainText('second miss in one week');
  await phone.button('Close').click();
  await expect(
    page.getByRole('heading', { name: 'Reset on Day 4' }),
  ).toBeVisible();
  expect(standingOf(await phone.storedAttempt()).state).toBe('reset');
});

test('check 5: soft pauses on day 10, and goes on when the next day is complete', async ({
  phone,
  page,
}) => {
  await phone.open(at(20, '20:00'), [
    attemptOf({ mode: 'soft', startDate: START, days: 'ccccccccc-' }),
  ]);
  await expect(page.getByText('finishes 26 Mar')).toBeVisible();
  await phone.waitUntil(at(21, '08:00'));
  await expect(phone.sheet).toContainText('Your run is paused');
  await phone.button('Resume').click();
  await expect(page.getByText('Paused · closes at 03:00')).toBeVisible();
  await expect(page.getByText('finishes 27 Mar')).toBeVisible();
  expect(standingOf(await phone.storedAttempt())).toMatchObject({
    state: 'paused',
    currentDay: 10,
    streak: 9,
  });

  await phone.tick('Workout', 'Water', 'Read');
  await phone.takePhoto();
  await expect(page.getByText('Day 10 complete')).toBeVisible();
  await expect(page.getByText('Next is Day 11')).toBeVisible();
  expect(standingOf(await phone.storedAttempt())).toMatchObject({
    state: 'active',
    currentDay: 11,
  });
});

test('check 6: water ticked at 02:30 logs to the date before', async ({
  phone,
  page,
}) => {
  await phone.open(at(12, '02:30'), [
    attemptOf({ mode: 'soft', startDate: START, days: '-' }),
  ]);
  await expect(page.getByText('Still logging Monday 11 January')).toBeVisible();
  await phone.tick('Water');
  expect((await phone.storedAttempt()).days).toMatchObject([
    { date: START, done: ['water_3000ml'] },
  ]);
});

test('check 7: Undo unticks Read and leaves no entry', async ({ phone }) => {
  await phone.open(at(11, '09:00'), [
    attemptOf({ mode: 'hard', startDate: START, days: '-' }),
  ]);
  await phone.tick('Read');
  await phone.button('Undo').click();
  await expect(phone.task('Read')).not.toBeChecked();
  expect(await phone.storedAttempt()).toMatchObject({
    undo: [],
    days: [{ done: [] }],
  });
});

test.describe('on a hard Day 2', () => {
  test.beforeEach(({ phone }) =>
    phone.open(at(12, '09:00'), [
      attemptOf({ mode: 'hard', startDate: START, days: 'c-' }),
    ]),
  );

  test('the snackbar goes after eight seconds, and the menu still undoes after a restart', async ({
    phone,
    page,
  }) => {
    await page.clock.pauseAt(at(12, '09:30'));
    await phone.tick('Water', 'Diet');
    await page.clock.runFor(50);
    await expect(page.getByText('Diet done')).toBeVisible();
    await page.clock.runFor(7800);
    await expect(phone.button('Undo')).toBeVisible();
    await page.clock.runFor(400);
    await expect(phone.button('Undo')).toBeHidden();

    await page.clock.resume();
    await phone.reopen(at(12, '12:00'));
    await phone.button('Menu').click();
    await phone.button(/^Undo Untick Diet/).click();
    await expect(phone.task('Diet')).not.toBeChecked();
    await expect(phone.task('Water')).toBeChecked();
  });

  test('all six tasks show without scrolling, and the snackbar covers none', async ({
    phone,
  }) => {
    await phone.tick('First workout');
    const lastRow = (await phone.button(/^Progress photo/).boundingBox())!;
    const snackbar = (await phone.button('Undo').boundingBox())!;
    // A notched phone's insets take this much more of the same screen.
    const insets = 47 - 8 + (26 - 12);
    expect(lastRow.y + lastRow.height + insets).toBeLessThanOrEqual(snackbar.y);
  });

  test('a whole day takes eight taps', async ({ phone, page }) => {
    await expect(phone.task('Diet')).toBeVisible();
    await page.evaluate(() =>
      addEventListener('pointerup', () => (window.name += 't'), true),
    );
    await phone.tick(
      'First workout',
      'Second workout',
      'Water',
      'Read',
      'Diet',
    );
    await phone.takePhoto();
    await expect(page.getByText('Day 2 complete')).toBeVisible();
    expect(await page.evaluate(() => window.name.length)).toBe(8);
  });

  test('the space bar ticks the focused task', async ({ phone }) => {
    await phone.task('Diet').press('Space');
    await expect(phone.task('Diet')).toBeChecked();
  });

  test('a double tap ticks once', async ({ phone, page }) => {
    await page.clock.pauseAt(at(12, '09:30'));
    await phone.task('Diet').dblclick();
    await expect(phone.task('Diet')).toBeChecked();
    expect((await phone.storedAttempt()).undo).toHaveLength(1);
  });

  test('a tap on a stale screen is refused, and lands on no day', async ({
    phone,
    page,
  }) => {
    await phone.tick(
      'First workout',
      'Second workout',
      'Water',
      'Read',
      'Diet',
    );
    await phone.takePhoto();
    await page.clock.pauseAt(at(12, '09:30'));
    await page.clock.setSystemTime(at(13, '03:05'));
    await phone.task('Diet').click();
    await page.clock.resume();
    await expect(
      page.getByText('That day has closed, so nothing was changed.'),
    ).toBeVisible();
    expect(
      (await phone.storedAttempt()).days.map(day => day.done.length),
    ).toEqual([6, 6, 0]);
  });

  test('a full disk is shown, and the tick is stored once there is room', async ({
    phone,
    page,
  }) => {
    await expect(phone.task('Diet')).toBeVisible();
    await page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.setItem(
            'filler',
            (localStorage.getItem('filler') ?? '') + 'x'.repeat(size),
          );
        } catch {
          // Too much: half of it may still fit.
        }
      }
    });
    await phone.tick('Diet');
    await expect(page.getByRole('alert')).toContainText('not saved');
    expect((await phone.storedAttempt()).days[1]!.done).toEqual([]);

    await page.evaluate(() => localStorage.removeItem('filler'));
    await expect(page.getByRole('alert')).toBeHidden();
    expect((await phone.storedAttempt()).days[1]!.done).toEqual(['diet']);
  });

  test('another mode ends the run only once its Start is confirmed', async ({
    phone,
    page,
  }) => {
    await phone.button('Menu').click();
    await phone.button('Start a new challenge').click();
    await phone.button(/^Winter/).click();
    await expect(page.getByText('The season is on')).toBeVisible();
    await phone.button('Start').click();
    await phone.button('Cancel').click();
    expect(standingOf(await phone.storedAttempt()).state).toBe('active');

    await phone.button('Start').click();
    await phone.button('End it and start Winter').click();
    await phone.shootAndSave();
    await expect(page.getByText('Day 1 of 90')).toBeVisible();
    expect(standingOf(await phone.storedAttempt()).state).toBe('abandoned');
  });
});

test('Start again late in the day shows the time left, and offers to wait', async ({
  phone,
  page,
}) => {
  await phone.open(at(12, '22:00'), [
    attemptOf({ mode: 'hard', startDate: START, days: '-' }),
  ]);
  await phone.sheet.getByRole('button', { name: 'Start again' }).click();
  await expect(page.getByText('Only 5 h of Day 1 would be left')).toBeVisible();
  await expect(phone.button('Start anyway')).toBeVisible();
  await phone.button('Wait for a full day').click();
  await expect(
    page.getByRole('heading', { name: 'Reset on Day 1' }),
  ).toBeVisible();
  expect(await phone.storedAttempt(2)).toBeUndefined();
});

for (const [cause, text, advice] of [
  ['damaged', '{"version":1,"value":{"days":', 'Its record is damaged'],
  ['newer', '{"version":2,"value":{}}', 'update the app'],
] as const) {
  test(`a ${cause} record is reported and never overwritten`, async ({
    phone,
    page,
  }) => {
    await phone.prepare();
    const key = attemptKey(phone.userKey, 1);
    await page.evaluate(values => Object.assign(localStorage, values), {
      [key]: text,
    });
    await phone.launch(at(12, '09:00'));
    await expect(page.getByText(advice)).toBeVisible();

    await phone.button('Start a new challenge').click();
    await phone.button(/^Soft/).click();
    await phone.button('Start').click();
    await phone.shootAndSave();
    await expect(page.getByText('Day 1 of 75')).toBeVisible();
    expect(await page.evaluate(name => localStorage.getItem(name), key)).toBe(
      text,
    );
  });
}

import type { Page } from '@playwright/test';
import { attemptKey } from '../src/store/storage/keys';
import { retireAttempt } from '../src/rules/lifecycle';
import { failWrites } from './support/failWrites';
import {
  finished,
  historyScreens,
  lived,
  resetByReading,
  restored,
  scrollTo,
} from './support/historyScreens';
import { attemptOf, expect, test, type Phone } from './support/phone';
import { storedPhotos } from './support/storedPhotos';
import { finishedRuns, prepareWithPhotos } from './support/withPhotos';

const NOW = '2027-01-21T20:30:00-05:00';
const twoAttempts = () => [
  attemptOf({ mode: 'hard', startDate: '2027-01-04', days: 'ccccccccc--' }),
  attemptOf({
    mode: 'soft',
    startDate: '2027-01-14',
    days: 'ccccccpc',
    sequence: 2,
  }),
];

async function openHistory(
  phone: Phone,
  attempts = twoAttempts(),
  missingDates: string[] = [],
  at = NOW,
) {
  await prepareWithPhotos(phone, attempts, missingDates);
  await phone.launch(at);
  await phone.openTab('History');
}

const storedPhotoKeys = async (page: Page) => [
  ...(await storedPhotos(page)).keys(),
];
const week = (page: Page, number: number) =>
  page.getByRole('group', { name: `Week ${number}`, exact: true });
const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
const tiles = (page: Page, number: number) =>
  week(page, number).getByRole('button', { name: /^Day/ });
const picture = (page: Page, day: number) =>
  page.getByRole('img', { name: `Photo of Day ${day}`, exact: true });
const openLived = (phone: Phone) =>
  openHistory(
    phone,
    [resetByReading(), lived()],
    [],
    '2027-01-28T14:00:00-05:00',
  );
const filesOf = async (page: Page, date: string) =>
  (await storedPhotoKeys(page)).filter(key => key.includes(date));

test('check 11: photos are grouped under each attempt by week', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await expect(phone.button(/^Soft · Active/)).toContainText(
    /7 of 75 days14 Jan – 21 Jan 2027.*8 photos · 1 missed/,
  );
  await expect(week(page, 2).locator('img')).toHaveCount(1);
  await expect(week(page, 1).locator('img')).toHaveCount(7);
  await expect(tiles(page, 1).last()).toHaveAccessibleName(
    'Day 7, 20 Jan, Missed: Workout, Water and Read, photo',
  );
  await expect(tiles(page, 2)).toHaveAccessibleName(
    'Day 7, 21 Jan, Complete, photo',
  );

  await phone.button(/^Soft · Active/).click();
  await phone.button(/^Hard · Reset/).click();
  await expect(week(page, 2).locator('img')).toHaveCount(2);
  await expect(week(page, 1).locator('img')).toHaveCount(7);
  await expect(tiles(page, 2).last()).toHaveAccessibleName(
    'Day 10, 13 Jan, Missed, no photo',
  );
});

test('a photo taken on Today is in History at once, and after a reload', async ({
  phone,
  page,
}) => {
  await openHistory(phone, [
    attemptOf({ mode: 'soft', startDate: '2027-01-21', days: '-' }),
  ]);
  await expect(phone.button('Day 1, 21 Jan, Open, no photo')).toBeVisible();
  await phone.openTab('Today');
  await phone.takePhoto();
  await phone.openTab('History');
  await expect(
    phone.button('Day 1, 21 Jan, Open, photo').locator('img'),
  ).toBeVisible();
  await page.reload();
  await phone.openTab('History');
  await expect(
    phone.button('Day 1, 21 Jan, Open, photo').locator('img'),
  ).toBeVisible();
});

test('a photo opens with its checklist, swipes through the attempt and zooms', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await phone.button(/^Day 7, 21 Jan/).click();
  const photo = page.getByRole('img', { name: 'Photo of Day 7' });
  // The neighbouring page is mounted once the gestures have loaded.
  await expect(page.locator('img[alt="Photo of Day 7"]')).toHaveCount(2);

  await page.mouse.move(60, 350);
  await page.mouse.down();
  await page.mouse.move(330, 350, { steps: 8 });
  await page.mouse.up();
  await expect(heading(page, 'Day 7 · Missed')).toBeVisible();
  await expect(page.getByText('Missed: Workout, Water and Read')).toBeVisible();
  await expect(
    page.getByRole('listitem', { name: 'Photo: done' }),
  ).toBeVisible();
  await expect
    .poll(async () => Math.round((await photo.boundingBox())!.x))
    .toBe(0);

  await page.mouse.dblclick(195, 350, { delay: 40 });
  await expect
    .poll(async () => Math.round((await photo.boundingBox())!.width))
    .toBe(390 * 2.5);
  await phone.button('Previous').click();
  await expect(heading(page, 'Day 6 · Complete')).toBeVisible();
});

test('a run of empty weeks is one row, and its days open their checklists', async ({
  phone,
  page,
}) => {
  const days = `c${'-'.repeat(27)}c`;
  await openHistory(phone, [
    attemptOf({ mode: 'soft', startDate: '2026-12-24', days }),
  ]);
  await phone.button(/^Weeks 2–4 · no photos/).click();
  await phone.button('Day 2, 14 Jan, Missed, no photo').click();
  await expect(page.getByText('No photo this day')).toBeVisible();
  await expect(page.getByText('Nothing logged')).toBeVisible();
});

test('a week shows its water and latest note, and a missed day leads with its task', async ({
  phone,
  page,
}) => {
  await openLived(phone);
  await expect(week(page, 2)).toContainText('6 of 720.5 L water');
  await expect(week(page, 2)).toContainText('<b>Legs</b> felt light.');
  await phone.button('Day 8, 20 Jan, Missed: Water, photo, note').click();
  await expect(page.getByText('Missed: Water2 L of 3 L')).toBeVisible();
  await expect(page.getByText('I left the bottle at home')).toBeVisible();
  await phone.button('Next').click();
  await expect(
    page.getByRole('listitem', { name: 'Water 3 L: done' }),
  ).toBeVisible();
});

test('a reset names its task, and its last week ends where it did', async ({
  phone,
  page,
}) => {
  await openHistory(phone, [resetByReading()]);
  await expect(phone.button(/^Hard · Reset/)).toContainText(
    'Missed on Day 10: Read',
  );
  await expect(week(page, 2)).toContainText('8 Jan – 10 Jan 2027');
  await expect(week(page, 2)).not.toContainText('11 Jan');
});

test('a stopped day is no miss, and a graced day is not counted as done', async ({
  phone,
  page,
}) => {
  const graced = attemptOf({
    mode: 'medium',
    startDate: '2027-01-18',
    days: '-ct',
  });
  await openHistory(phone, [
    retireAttempt(graced, Date.parse('2027-01-20T19:00-05:00')),
  ]);
  const card = phone.button(/^Medium · Stopped/);
  await expect(card).toContainText(/1 of 75 days.*1 photo · 1 graced/);
  await expect(card).not.toContainText('missed');
  await phone.button('Day 3, 20 Jan, Stopped, no photo').click();
  await expect(heading(page, 'Day 3 · Stopped')).toBeVisible();
  await expect(page.getByText('Missed')).toHaveCount(0);
});

test('a week’s review has its tasks by day, totals, photos and notes, against the week before', async ({
  phone,
  page,
}) => {
  await openLived(phone);
  await phone.button(/^Review Week 2/).click();
  await expect(page.getByText('6 of 7 days1 day up on Week 1')).toBeVisible();
  for (const name of [
    'Water: done 6 of 7, missed on Wednesday',
    'Read: done 7 of 7, 2 more than the week before',
  ])
    await expect(
      page.getByRole('listitem', { name, exact: true }),
    ).toBeVisible();
  await expect(page.getByText('Pages70')).toBeVisible();
  await expect(phone.button(/^Day \d+, /)).toHaveCount(7);
  await expect(page.getByText('I left the bottle at home')).toBeVisible();

  await phone.button('Compare first and last').click();
  await expect(page.getByRole('slider')).toHaveAccessibleName(
    'Divider between Day 6 and Day 11',
  );
  await phone.button('Close').click();
  await phone.button('Next week').click();
  await expect(
    page.getByText('1 day up on this point in Week 2'),
  ).toBeVisible();
  await expect(phone.button('Next week')).toBeDisabled();
});

test('Compare takes any two photos, across attempts, each with its date', async ({
  phone,
  page,
}) => {
  await openLived(phone);
  const choice = (name: string) =>
    page.getByRole('radio', { name, exact: true });
  await phone.button('Compare').click();
  await expect(choice('Day 15, 28 Jan')).toBeInViewport({ ratio: 0.9 });
  await choice('Day 13, 26 Jan').click();
  await choice('Left: Day 1, 11 Jan 2027').click();
  await phone.button(/^Change attempt/).click();
  await phone.sheet.getByRole('button', { name: /^Hard · Reset/ }).click();
  await choice('Day 3, 3 Jan').click();

  await expect(choice('Left: Hard · Day 3, 3 Jan 2027')).toBeChecked();
  await expect(choice('Right: Soft · Day 13, 26 Jan 2027')).toBeVisible();
  await expect(page.getByText('23 days apart')).toBeVisible();
  await phone.button('Side by side').click();
  for (const day of [3, 13]) await expect(picture(page, day)).toBeVisible();
});

test('the divider follows a drag without React, and takes a tap and the arrow keys', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await phone.button('Compare').click();
  const divider = page.getByRole('slider', { name: /^Divider between/ });
  await divider.click({ position: { x: 78, y: 100 } });
  await expect(divider).toHaveAttribute('aria-valuenow', '20');
  await divider.press('ArrowRight');
  await expect(divider).toHaveAttribute('aria-valuenow', '30');

  const line = divider.locator('> div').last();
  await page.mouse.move(117, 350);
  await page.mouse.down();
  await page.mouse.move(312, 350, { steps: 6 });
  await expect
    .poll(async () => Math.round((await line.boundingBox())!.x))
    .toBe(311);
  // The value is React's, so the line has moved without a render.
  await expect(divider).toHaveAttribute('aria-valuenow', '30');
  await page.mouse.up();
  await expect(divider).toHaveAttribute('aria-valuenow', '80');
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  for (const opener of [/^Day 1, 14 Jan/, /^Compare$/]) {
    test(`a pinch keeps what is between the fingers in place, after ${opener.source}`, async ({
      phone,
      page,
    }) => {
      await openHistory(phone);
      await phone.button(opener).click();
      // Either appears once the gestures have loaded.
      await page
        .getByRole('slider')
        .or(page.locator('img[alt="Photo of Day 2"]'))
        .waitFor();
      await expect
        .poll(async () => (await picture(page, 1).boundingBox())?.x)
        .toBe(0);

      const focus = { x: 110, y: 240 };
      const underFocus = async () => {
        const { x, y, width, height } = (await picture(page, 1).boundingBox())!;
        return { x: (focus.x - x) / width, y: (focus.y - y) / height, width };
      };
      const before = await underFocus();
      const touch = await page.context().newCDPSession(page);
      for (let spread = 20; spread <= 90; spread += 2) {
        await touch.send('Input.dispatchTouchEvent', {
          type: spread === 20 ? 'touchStart' : 'touchMove',
          touchPoints: [-1, 1].map((side, id) => ({
            id,
            x: focus.x + side * spread,
            y: focus.y,
          })),
        });
      }
      await touch.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
      });

      await expect
        .poll(async () => (await underFocus()).width)
        .toBeGreaterThan(2 * before.width);
      const after = await underFocus();
      expect(after.x).toBeCloseTo(before.x, 1);
      expect(after.y).toBeCloseTo(before.y, 1);
    });
  }
});

test('an attempt plays to its last photo, by day or by week', async ({
  phone,
  page,
}) => {
  await openLived(phone);
  await phone.button('Play').click();
  const place = page.getByRole('slider');
  await expect(phone.button('Play again')).toBeVisible();
  await expect(picture(page, 15)).toBeVisible();
  await expect(place).toHaveAttribute('aria-valuenow', '16');

  await place.press('ArrowLeft');
  await page.getByRole('radio', { name: 'By week' }).click();
  await expect(place).toHaveAttribute('aria-valuemax', '3');
  await place.press('ArrowRight');
  await expect(page.getByText('Day 6Week 2 · 18 Jan 2027')).toBeVisible();
  await phone.button('Play').click();
  await expect(heading(page, 'Day 15')).toBeVisible();
});

test('a finish has its totals, best week, last reliable score and next start, and no photo unasked', async ({
  phone,
  page,
}) => {
  await openHistory(phone, [finished()], [], '2027-03-28T14:00:00-04:00');
  await phone.button('Results').click();
  await expect(heading(page, 'You finished all 75 days')).toBeVisible();
  for (const total of ['Workouts150', 'Water285 L', 'Pages750'])
    await expect(page.getByText(total)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo/ })).toHaveCount(0);

  await phone.button(/^Week 4 was your best/).click();
  await expect(heading(page, 'Week 4')).toBeVisible();
  await phone.button('Back').click();
  await phone.button(/^Play it through/).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', '74');
  await phone.button('Close').click();
  await phone.button('Go again').click();
  await expect(heading(page, 'Hard mode')).toBeVisible();
  await phone.button('Back').click();
  // Day 75's photo was too dim to trust.
  await phone.button(/^Waist and hips narrower.*Day 70$/).click();
  await expect(page.getByRole('heading', { name: /Day 70/ })).toBeVisible();
});

test('a photo that is not on this phone says where it is', async ({
  phone,
  page,
}) => {
  const attempt = restored();
  await prepareWithPhotos(phone, [attempt]);
  await page.route('**/photos/**', route => route.abort());
  await phone.launch('2027-01-16T20:00:00-05:00');
  await phone.openTab('History');
  await expect(week(page, 1).locator('img')).toHaveCount(1);
  await expect(phone.button('Compare')).toBeHidden();
  await phone
    .button('Day 4, 14 Jan, Complete, photo, On your other phone')
    .click();
  await expect(heading(page, 'On your other phone')).toBeVisible();
  await phone.button('Next').click();
  await expect(heading(page, 'Still coming from your account')).toBeVisible();
});

test('deleting today’s photo names the cost, unticks the task and removes both files', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  expect(await filesOf(page, '2027-01-21')).toHaveLength(2);
  await phone.button(/^Day 7, 21 Jan/).click();
  await phone.button('Delete photo').click();
  await expect(phone.sheet).toContainText(
    'A miss tonight moves your finish a day later.',
  );
  await expect(phone.button('Retake instead')).toBeVisible();
  await phone.sheet.getByRole('button', { name: 'Delete photo' }).click();
  await expect(heading(page, 'Day 7 · Open')).toBeVisible();
  await expect.poll(() => filesOf(page, '2027-01-21')).toEqual([]);
});

test('deleting the baseline says that scoring goes off, and costs no day', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await phone.button(/^Day 1, 14 Jan/).click();
  await phone.button('Delete photo').click();
  await expect(phone.sheet).toContainText('turns scoring off');
  await phone.sheet.getByRole('button', { name: 'Delete photo' }).click();
  await expect(page.getByText('Photo deleted')).toBeVisible();
  await expect(heading(page, 'Day 1 · Complete')).toBeVisible();
});

test('“Photo deleted” waits until the delete is stored', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await phone.button(/^Day 2, 15 Jan/).click();
  await phone.button('Delete photo').click();
  await expect(phone.sheet).toContainText('Friday 15 January');
  const freeStorage = await failWrites(page);
  await phone.sheet.getByRole('button', { name: 'Delete photo' }).click();
  await expect(heading(page, 'Deleting the photo…')).toBeVisible();
  expect(await filesOf(page, '2027-01-15')).toHaveLength(2);

  await freeStorage();
  await expect(heading(page, 'Photo deleted')).toBeVisible();
  expect(await filesOf(page, '2027-01-15')).toEqual([]);
});

test('deleting a live attempt says so, and removes its record and files only', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await scrollTo(page, phone.button(/^Hard · Reset/));
  await phone.button(/^Hard · Reset/).click();
  await page.mouse.wheel(0, -2000);
  await phone.button('Delete attempt').first().click();
  await expect(phone.sheet).toContainText('14 Jan – 21 Jan 2027: 8 days');
  await expect(phone.sheet).toContainText('8 photos');
  await expect(phone.sheet).toContainText('This is your live run');
  await phone.sheet.getByRole('button', { name: 'Delete attempt' }).click();
  await expect(phone.button(/^Soft/)).toBeHidden();
  await expect(phone.button(/^Hard · Reset/)).toHaveAttribute(
    'aria-expanded',
    'true',
  );
  await expect
    .poll(async () => (await storedPhotoKeys(page)).length)
    .toBe(9 * 2);
  await expect
    .poll(async () => (await phone.storedAttempt(2))?.days)
    .toBeUndefined();
  await phone.openTab('Today');
  await expect(heading(page, 'Reset on Day 10')).toBeVisible();
});

test('a missing file shows a placeholder, and the rest of its week', async ({
  phone,
  page,
}) => {
  await openHistory(phone, twoAttempts(), ['2027-01-16']);
  await expect(week(page, 1).locator('img')).toHaveCount(6);
  await phone.button(/^Day 3, 16 Jan/).click();
  await expect(page.getByRole('img', { name: 'Photo missing' })).toBeVisible();
});

test('photos whose record was lost are under Recovered, to see or delete', async ({
  phone,
  page,
}) => {
  await prepareWithPhotos(phone, twoAttempts());
  await page.evaluate(
    key => localStorage.removeItem(key),
    attemptKey(phone.userKey, 1),
  );
  await phone.launch(NOW);
  await phone.openTab('History');
  await phone.button('Recovered 9 photos without a record').click();
  await expect(
    page.getByRole('img', { name: 'Recovered photo' }),
  ).toBeVisible();
  await expect(page.getByText('4 Jan 2027', { exact: true })).toBeVisible();

  await phone.button('Delete photo').click();
  await phone.sheet.getByRole('button', { name: 'Delete photo' }).click();
  await expect(heading(page, 'Recovered · 1 of 8')).toBeVisible();
  expect(await filesOf(page, '2027-01-04')).toEqual([]);
});

test('an unreadable attempt can be deleted, and its photos stay', async ({
  phone,
  page,
}) => {
  await historyScreens['history-delete-unreadable']!(phone, page);
  await phone.button('Delete record').click();
  await expect(page.getByText('An attempt can’t be opened')).toBeHidden();
  await expect(phone.button(/^Recovered 10 photos/)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(
        key => localStorage.getItem(key),
        attemptKey(phone.userKey, 1),
      ),
    )
    .toBeNull();
});

test('of 750 photos, only thumbnails near the screen are loaded', async ({
  phone,
  page,
}) => {
  await openHistory(phone, finishedRuns(10), [], '2027-03-16T20:00:00-04:00');
  const widths = () =>
    page
      .locator('img')
      .evaluateAll(images =>
        images.map(image => (image as HTMLImageElement).naturalWidth),
      );
  await expect(week(page, 10).locator('img')).toHaveCount(7);
  expect(Math.max(...(await widths()))).toBeLessThan(400);

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(phone.button(/16 Mar 2018/)).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect.poll(async () => (await widths()).length).toBeLessThan(50);
});

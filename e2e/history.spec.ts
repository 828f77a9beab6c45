import type { Page } from '@playwright/test';
import { attemptKey } from '../src/store/storage/keys';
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
  await expect(week(page, 1).getByRole('button').last()).toHaveAccessibleName(
    'Day 7, 20 Jan, Missed, photo',
  );
  await expect(week(page, 2).getByRole('button')).toHaveAccessibleName(
    'Day 7, 21 Jan, Complete, photo',
  );

  await phone.button(/^Soft · Active/).click();
  await phone.button(/^Hard · Reset/).click();
  await expect(week(page, 2).locator('img')).toHaveCount(2);
  await expect(week(page, 1).locator('img')).toHaveCount(7);
  await expect(week(page, 2).getByRole('button').last()).toHaveAccessibleName(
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
  await expect(
    page.getByRole('listitem', { name: 'Water: not done' }),
  ).toBeVisible();
  await expect(
    page.getByRole('listitem', { name: 'Progress photo: done' }),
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
  await expect(
    page.getByRole('listitem', { name: 'Read: not done' }),
  ).toBeVisible();
});

test('Compare shows any photo with Day 1, side by side, under a divider and week by week', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await phone.button('Compare').click();
  await page.getByRole('radio', { name: 'Day 5' }).click();
  for (const name of ['Photo of Day 1', 'Photo of Day 5'])
    await expect(page.getByRole('img', { name })).toBeVisible();

  await page.getByRole('radio', { name: 'Divider' }).click();
  const divider = page.getByRole('slider', {
    name: 'Divider between Day 1 and Day 5',
  });
  await divider.click({ position: { x: 358 / 4, y: 100 } });
  await expect(divider).toHaveAttribute('aria-valuenow', '25');
  await divider.press('ArrowRight');
  await expect(divider).toHaveAttribute('aria-valuenow', '35');

  await page.getByRole('radio', { name: 'Week by week' }).click();
  await expect(phone.button(/^Week \d/)).toHaveText([
    'Week 1Day 1',
    'Week 2Day 7',
  ]);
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

test('deleting a live attempt says so, and removes its record and files only', async ({
  phone,
  page,
}) => {
  await openHistory(phone);
  await phone.button('Delete attempt').click();
  await expect(phone.sheet).toContainText('This is your live run');
  await phone.sheet.getByRole('button', { name: 'Delete attempt' }).click();
  await expect(phone.button(/^Soft/)).toBeHidden();
  await expect
    .poll(async () => (await storedPhotoKeys(page)).length)
    .toBe(9 * 2);
  await expect.poll(() => phone.storedAttempt(2)).toBeUndefined();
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
  await expect.poll(async () => (await widths()).length).toBeLessThan(40);
});

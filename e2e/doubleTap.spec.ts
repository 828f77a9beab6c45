import type { Locator } from '@playwright/test';
import {
  answerQuestions,
  dayFour,
  heading,
  LEAST_READY,
  NOON,
} from './support/accountSteps';
import { doubleTap } from './support/doubleTap';
import { attemptOf, expect, test, type Phone } from './support/phone';
import { prepareWithPhotos } from './support/withPhotos';

const hardRun = (days: number) => [
  attemptOf({
    mode: 'hard',
    startDate: '2027-01-01',
    days: `${'c'.repeat(days - 1)}p`,
  }),
];

/** Scrolls a control's centre to this height on the screen, as far as its page allows. */
async function scrollTo(control: Locator, y: number): Promise<void> {
  await control.evaluate((element, wanted) => {
    let list = element.parentElement!;
    while (getComputedStyle(list).overflowY !== 'auto')
      list = list.parentElement!;
    const box = element.getBoundingClientRect();
    list.scrollTop += box.y + box.height / 2 - wanted;
  }, y);
}

async function expectSheetToWait(phone: Phone, opener: Locator, under: RegExp) {
  expect(await doubleTap(opener)).toMatchObject({
    on: expect.stringMatching(under),
    acted: false,
  });
  await expect(phone.sheet).toBeVisible();
}

test.use({ viewport: { width: 360, height: 740 } });
/** Where a sheet's red button comes up at that size. */
const CONFIRM_Y = 640;

test('Delete account: the sheet waits', async ({ phone, server }) => {
  await phone.open(NOON, dayFour());
  await phone.openTab('Settings');
  await scrollTo(phone.button('Delete account'), CONFIRM_Y);
  await expectSheetToWait(phone, phone.button('Delete account'), /^Delete/);
  expect(server.accounts()).toHaveLength(1);
});

test('Delete attempt, just above the tab bar: the sheet waits', async ({
  phone,
  page,
}) => {
  await prepareWithPhotos(phone, hardRun(24));
  await phone.launch('2027-01-24T14:00:00-05:00');
  await phone.openTab('History');
  const bin = phone.button('Delete attempt');
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(bin).toBeInViewport({ timeout: 500 });
  }).toPass();
  await scrollTo(bin, CONFIRM_Y);
  await expectSheetToWait(phone, bin, /^Delete/);
  expect((await phone.storedAttempt()).days).toHaveLength(24);
});

test('Start anyway, on Day 60: the sheet waits', async ({ phone }) => {
  await phone.open('2027-03-01T20:00:00-05:00', hardRun(60));
  await phone.button('Menu').click();
  await phone.button('Start a new challenge').click();
  await phone.button(/^Soft/).click();
  await expectSheetToWait(phone, phone.button('Start anyway'), /^End/);
  expect(await phone.storedAttempt(2)).toBeUndefined();
});

test('Next, See my mode and a mode’s row each turn one page', async ({
  phone,
  page,
}) => {
  await phone.open(NOON);
  // With the questions answered once, Next is enabled on every page.
  await answerQuestions(phone, LEAST_READY.slice(0, 3));
  await phone.button('Back').click();
  await phone.button('Back').click();
  await doubleTap(phone.button('Next'));
  await expect(page.getByText('Question 3 of 6')).toBeVisible();

  await answerQuestions(phone, LEAST_READY.slice(2, -1));
  await page.getByRole('radio').last().click();
  await doubleTap(phone.button('See my mode'));
  await expect(phone.button(/^Winter/)).toBeVisible();

  await scrollTo(phone.button(/^Winter/), 700);
  await doubleTap(phone.button(/^Winter/));
  await expect(heading(phone, 'Winter mode')).toBeVisible();
  await expect(phone.sheet).toBeHidden();
  expect(await phone.storedAttempt()).toBeUndefined();
});

test('Close camera opens no menu', async ({ phone }) => {
  await phone.open(NOON, dayFour());
  await phone.button(/^Progress photo/).click();
  expect(await doubleTap(phone.button('Close camera'))).toMatchObject({
    on: 'Menu',
    acted: false,
  });
  await expect(phone.sheet).toBeHidden();
});

test('the shutter leaves its countdown running', async ({ phone, page }) => {
  await phone.open(NOON, dayFour());
  await phone.button(/^Progress photo/).click();
  await phone.button('Self-timer: off').click();
  await phone.button('Self-timer: 3 seconds').click();
  await expect(phone.button('Take photo')).toBeEnabled();
  await doubleTap(phone.button('Take photo'));
  await expect(page.getByRole('timer')).toBeVisible();
});

test('quick taps on two neighbouring rows both count, as do quick key presses', async ({
  phone,
  page,
}) => {
  await phone.open('2027-01-02T12:00:00-05:00', hardRun(2));
  const above = (await phone.task('Read').boundingBox())!;
  const below = (await phone.task('Diet').boundingBox())!;
  await page.clock.pauseAt('2027-01-02T12:30:00-05:00');
  await page.mouse.click(100, above.y + above.height - 10);
  await page.mouse.click(100, below.y + 10);
  await expect(phone.task('Read')).toBeChecked();
  await expect(phone.task('Diet')).toBeChecked();

  await phone.button('Menu').press('Enter');
  await phone.button(/^Read the rules/).press('Enter');
  await expect(heading(phone, 'Hard mode')).toBeVisible();
});

test('a destructive button takes no tap for its first half second', async ({
  phone,
  page,
}) => {
  await phone.open(NOON, dayFour());
  await phone.openTab('Settings');
  await page.clock.pauseAt('2027-03-04T12:30:00-05:00');
  await phone.button('Delete account').press('Enter');
  const box = (await phone.button('Delete everything').boundingBox())!;
  const tap = () => page.mouse.click(box.x + 100, box.y + 20);
  await page.clock.runFor(490);
  await tap();
  await expect(phone.button('Delete everything')).toBeEnabled();
  await page.clock.runFor(10);
  await tap();
  await page.clock.resume();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
});

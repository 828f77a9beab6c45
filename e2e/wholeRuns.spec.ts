import type { Page } from '@playwright/test';
import { shiftDate } from '../src/rules/calendar';
import { standingOf } from '../src/rules/standing';
import { expect, test, type Phone } from './support/phone';

test.setTimeout(20 * 60_000);

const REGIONS = [
  {
    locale: 'en-US',
    firstDate: 'Monday, February 1',
    closing: '3:00 AM',
    addWater: 'Add 16 oz',
    winterFinishes: ['Jan 29, 2028', 'Jan 30, 2028', 'Feb 3, 2028', 'Feb 4'],
    waterTotal: /^75 gal/,
  },
  {
    locale: 'de-DE',
    firstDate: 'Monday 1 February',
    closing: '03:00',
    addWater: 'Add 500 ml',
    winterFinishes: ['29 Jan 2028', '30 Jan 2028', '3 Feb 2028', '4 Feb'],
    waterTotal: /^284 L/,
  },
];

const noon = (start: string, offset: number) =>
  `${shiftDate(start, offset)}T17:00:00Z`;

const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

const expectHeading = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name })).toBeVisible();

async function startMode(phone: Phone, mode: RegExp): Promise<void> {
  // The answers are worded in the region's units, so each is picked by its place.
  for (let question = 1; question <= 6; question++) {
    await expectText(phone.page, `Question ${question} of 6`);
    await phone.page.getByRole('radio').first().click();
    await phone.button(/^(Next|See my mode)$/).click();
  }
  await phone.button(mode).click();
  await phone.button('Start').click();
  await phone.shootAndSave();
}

for (const region of REGIONS) {
  test.describe(region.locale, () => {
    test.use({ locale: region.locale });

    test('a whole 75-day hard run, over the spring clock change', async ({
      phone,
      page,
    }) => {
      const start = '2027-02-01';
      await phone.open(noon(start, 0));
      await startMode(phone, /^Hard/);
      await expectText(page, region.firstDate);
      await expectText(page, `Closes at ${region.closing}`);

      for (let day = 1; day <= 75; day++) {
        if (day > 1) {
          await (day % 10
            ? phone.waitUntil(noon(start, day - 1))
            : phone.reopen(noon(start, day - 1)));
          await expectText(page, `Day ${day} of 75`);
          if (day === 75) await expectText(page, 'Your last day');
          await phone.takePhoto();
        }
        if (day === 3) {
          for (let serving = 0; serving < 8; serving++)
            await phone.button(region.addWater).click();
          await phone.button('Add a note').click();
          await page.getByRole('textbox', { name: 'Note' }).fill('Hills today');
          await phone.button('Done').click();
        } else await phone.tick('Water');
        await phone.tick('First workout', 'Second workout', 'Read');
        await phone.task('Diet').click();

        if (day === 7) {
          await phone.button('Review this week').click();
          await expectHeading(page, 'Week 1');
          await expectText(page, '7 of 7 days');
          await expectText(page, 'Hills today');
          await phone.button('Back').click();
        }
        if (day === 38) await expectText(page, 'Halfway · Next is Day 39');
      }

      await expectHeading(page, 'You finished all 75 days');
      await expectText(page, /^Workouts150$/);
      await expectText(page, region.waterTotal);
      await phone.button(/^Play it through/).click();
      await expect(
        page.getByRole('img', { name: /^Photo of Day/ }),
      ).toBeVisible();

      await phone.reopen(noon(start, 80));
      await expectHeading(page, 'You finished Hard');
      await expect(phone.button('Start again')).toBeVisible();
      await phone.button('See your finish').click();
      await expectHeading(page, 'You finished all 75 days');
      expect(standingOf(await phone.storedAttempt())).toMatchObject({
        state: 'completed',
        streak: 75,
      });
    });

    test('a whole 90-day winter run with pauses, into February', async ({
      phone,
      page,
    }) => {
      const start = '2027-11-01';
      const datesMissedBefore = new Map([
        [12, 1],
        [55, 4],
        [90, 1],
      ]);
      const finishes = [...region.winterFinishes];
      await phone.open(noon(start, 0));
      await startMode(phone, /^Winter/);

      let offset = 0;
      for (let day = 1; day <= 90; day++) {
        const missed = datesMissedBefore.get(day) ?? 0;
        if (day > 1) offset += 1 + missed;
        if (missed) {
          await phone.reopen(noon(start, offset));
          await expect(phone.sheet).toContainText('Welcome back');
          await phone.button('Resume').click();
        } else if (day > 1) await phone.waitUntil(noon(start, offset));

        await expectText(page, `Day ${day} of 90`);
        if (day === 1 || missed)
          await expectText(page, `Finishes ${finishes.shift()}`);
        await phone.tick('Train', 'Rise early', 'No scrolling');
        if (day > 1) await phone.takePhoto();

        if (day === 12) await expectText(page, 'Back on track · Next');
        if (day === 30 || day === 60)
          await expectText(page, `${day} days in · Next`);
        if (day === 60) {
          await phone.button(/Day 60 of 90/).click();
          await expect(phone.sheet).toContainText('Paused5 days');
          await phone.button('Close').click();
        }
      }

      await expectHeading(page, 'You saw winter through');
      expect(standingOf(await phone.storedAttempt())).toMatchObject({
        state: 'completed',
        streak: 90,
        daysMissed: 6,
      });
      await phone.button('Done').click();
      await expectText(page, 'Challenge complete');
    });
  });
}

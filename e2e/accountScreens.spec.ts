import { AxeBuilder } from '@axe-core/playwright';
import { entitlementKey } from '../src/store/account/accountKeys';
import { encodeRecord } from '../src/store/storage/records';
import {
  answerQuestions,
  askForCode,
  enterCode,
  heading,
  dayFour,
  LEAST_READY,
  NOON,
} from './support/accountSteps';
import { clippedText, doubleTextSize } from './support/largeText';
import { expect, test, type Phone } from './support/phone';
import { EMAIL } from './support/signIn';

async function expectAccessible({ page }: Phone, name: string): Promise<void> {
  await page.evaluate(() =>
    Promise.all(document.getAnimations().map(({ finished }) => finished)),
  );
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0]?.html}`);
  expect.soft(serious).toEqual([]);
  expect.soft(await clippedText(page)).toEqual([]);
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`at ${viewport.width} points`, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    test('the way in has no serious accessibility fault', async ({ phone }) => {
      await phone.launch(NOON);
      await expect(heading(phone, 'Daykeep')).toBeVisible();
      await expectAccessible(phone, 'welcome');
      await phone.button('Privacy').click();
      await expect(heading(phone, 'On the server')).toBeVisible();
      await expectAccessible(phone, 'privacy');
      await phone.button('Back').click();

      await askForCode(phone, EMAIL);
      await enterCode(phone, '123456');
      await expect(phone.page.getByRole('alert')).toBeVisible();
      await expectAccessible(phone, 'code');
      await enterCode(phone, '000000');
      await expect(phone.button('Start 7-day free trial')).toBeEnabled();
      await expectAccessible(phone, 'paywall');

      await phone.button('Start 7-day free trial').click();
      await answerQuestions(phone, LEAST_READY.slice(0, -1));
      await phone.page.getByRole('radio').last().click();
      await expectAccessible(phone, 'question');
    });

    test('Settings and its sheets have no serious accessibility fault', async ({
      phone,
    }) => {
      await phone.open(NOON, dayFour());
      await phone.openTab('Settings');
      await expect(
        phone.page.getByText('Reminders need the phone app'),
      ).toBeVisible();
      await expectAccessible(phone, 'settings');
      await phone.button('Manage subscription').click();
      await expectAccessible(phone, 'manage');
      await phone.button('Close').click();
      await phone.button('Delete account').click();
      await expectAccessible(phone, 'delete');
    });

    test('a lapse and a second tab have no serious accessibility fault', async ({
      phone,
      page,
      context,
      server,
    }) => {
      await phone.prepare(dayFour());
      const endsAt = Date.parse('2027-03-04T20:00:00-05:00');
      const purchase = { plan: 'monthly', paidFrom: 0, hadTrial: true, endsAt };
      await page.evaluate(stored => Object.assign(localStorage, stored), {
        [entitlementKey(phone.userKey)]: encodeRecord({ purchase }),
      });
      await phone.launch(NOON);
      await expect(phone.button('Renew')).toBeVisible();
      await expectAccessible(phone, 'lapse-warning');
      await phone.waitUntil('2027-03-04T20:05:00-05:00');
      await expect(phone.button('Subscribe')).toBeEnabled();
      await expectAccessible(phone, 'lapsed');
      await doubleTextSize(page);
      await expectAccessible(phone, 'lapsed-doubled');

      await (await context.newPage()).goto(server.url);
      await expect(phone.button('Use here')).toBeVisible();
      await expectAccessible(phone, 'other-tab');
    });
  });
}

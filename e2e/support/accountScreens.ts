import { entitlementKey } from '../../src/store/account/accountKeys';
import { encodeRecord } from '../../src/store/storage/records';
import {
  askForCode,
  dayFour,
  enterCode,
  heading,
  NOON,
  signIn,
} from './accountSteps';
import type { Scene } from './coreScreens';
import { expect } from './phone';
import { EMAIL } from './signIn';

const welcome: Scene = async phone => {
  await phone.launch(NOON);
  await expect(heading(phone, 'Daykeep')).toBeVisible();
};

function settings(button?: string): Scene {
  return async phone => {
    await phone.open(NOON, dayFour());
    await phone.openTab('Settings');
    await expect(heading(phone, 'Settings')).toBeVisible();
    if (!button) return;
    await phone.button(button).click();
    await expect(phone.sheet).toBeVisible();
  };
}

const lapseWarning: Scene = async (phone, page) => {
  await phone.prepare(dayFour());
  const endsAt = Date.parse('2027-03-04T20:00:00-05:00');
  const purchase = { plan: 'monthly', paidFrom: 0, hadTrial: true, endsAt };
  await page.evaluate(stored => Object.assign(localStorage, stored), {
    [entitlementKey(phone.userKey)]: encodeRecord({ purchase }),
  });
  await phone.launch(NOON);
  await expect(phone.button('Renew')).toBeVisible();
};

export const accountScreens: Record<string, Scene> = {
  welcome,
  async privacy(phone, page) {
    await welcome(phone, page);
    await phone.button('Privacy').click();
    await expect(heading(phone, 'Privacy')).toBeVisible();
  },
  async 'wrong-code'(phone, page) {
    await welcome(phone, page);
    await askForCode(phone, EMAIL);
    await enterCode(phone, '123456');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  async paywall(phone, page) {
    await welcome(phone, page);
    await signIn(phone, EMAIL);
    await expect(phone.button('Start 7-day free trial')).toBeEnabled();
  },
  settings: settings(),
  'settings-subscription': settings('Manage subscription'),
  'settings-delete': settings('Delete account'),
  'lapse-warning': lapseWarning,
  async lapsed(phone, page) {
    await lapseWarning(phone, page);
    await phone.waitUntil('2027-03-04T20:05:00-05:00');
    await expect(phone.button('Subscribe')).toBeEnabled();
  },
  async 'other-tab'(phone, page) {
    await phone.open(NOON, dayFour());
    await expect(phone.task('Read')).toBeVisible();
    const other = await page.context().newPage();
    await other.goto(phone.server.url);
    await expect(phone.button('Use here')).toBeVisible();
    await other.close();
  },
};

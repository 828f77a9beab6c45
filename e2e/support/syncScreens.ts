import { accountLinkKey } from '../../src/store/account/accountLink';
import { SESSION_KEY } from '../../src/store/account/accountKeys';
import { encodeRecord } from '../../src/store/storage/records';
import { dayFour, NOON } from './accountSteps';
import type { Scene } from './coreScreens';
import { attemptOf, expect, type Phone } from './phone';
import { EMAIL } from './signIn';

async function openWith(
  phone: Phone,
  record: (userKey: string) => [string, object],
): Promise<void> {
  await phone.prepare(dayFour());
  const [key, value] = record(phone.userKey);
  await phone.page.evaluate(
    ([name, text]) => localStorage.setItem(name, text),
    [key, encodeRecord(value)] as const,
  );
  await phone.launch(NOON);
}

const otherAccount: Scene = async phone => {
  await openWith(phone, userKey => [
    SESSION_KEY,
    { userKey, email: EMAIL, accountId: 'another' },
  ]);
  await expect(phone.button('Keep history')).toBeVisible();
};

export const syncScreens: Record<string, Scene> = {
  'account-unreachable': async phone => {
    phone.server.fail('GET /attempts', 'badGateway');
    await phone.open(NOON);
    await expect(phone.button('Retry')).toBeVisible();
  },
  'other-account': otherAccount,
  'erase-history': async (phone, page) => {
    await otherAccount(phone, page);
    await phone.button('Erase it…').click();
    await expect(phone.button('Erase history')).toBeVisible();
  },
  'two-runs': async phone => {
    const second = attemptOf({
      mode: 'hard',
      startDate: '2027-03-04',
      days: '-',
      sequence: 2,
    });
    await phone.open(NOON, [...dayFour(), second]);
    await expect(phone.button('Go on with this one')).toBeVisible();
  },
  'run-stayed': async phone => {
    await openWith(phone, userKey => [
      accountLinkKey(userKey),
      { stayed: { mode: 'soft', startDate: '2027-03-01' } },
    ]);
    await expect(phone.button('OK')).toBeVisible();
  },
  'sign-out-unsent': async phone => {
    phone.server.fail('GET /attempts', 'badGateway');
    await phone.open(NOON, dayFour());
    await phone.openTab('Settings');
    await expect(phone.button(/^Changes are waiting/)).toBeVisible();
    await phone.button(/^Sign out/).click();
    await expect(phone.button('Stay signed in')).toBeVisible();
  },
};

import { userPrefix } from '../src/store/storage/keys';
import {
  askForCode,
  dayFour,
  launchSettled,
  NOON,
} from './support/accountSteps';
import { attemptOf, expect, test } from './support/phone';
import { EMAIL } from './support/signIn';

test('Settings says when the account had everything, and signing out says when it has not', async ({
  phone,
  page,
  context,
  server,
}) => {
  await phone.open(NOON, dayFour());
  await launchSettled(phone);
  await context.setOffline(true);
  await phone.tick('Read');
  await phone.openTab('Settings');
  await expect(phone.button(/^Changes are waiting/)).toContainText(
    'Last saved today at 12:00',
  );
  await phone.button(/^Sign out/).click();
  await expect(phone.sheet).toContainText('have not reached your account');
  await phone.button('Stay signed in').click();

  await context.setOffline(false);
  await expect(page.getByText('Your days are in your account')).toBeVisible();
  expect(JSON.stringify(server.records())).toContain(
    '["photo","read_10_pages"]',
  );
});

test('a phone with no records waits for the account, then offers Retry or Continue', async ({
  phone,
  page,
  server,
}) => {
  server.fail('GET /attempts', 'hang');
  await phone.open(NOON);
  await expect(page.getByText('Checking your account…')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(phone.button('Continue')).toBeVisible();
  await phone.button('Retry').click();
  await expect(page.getByText('Checking your account…')).toBeVisible();
  server.recover();
  await expect(
    page.getByRole('radio', { name: '0 training days' }),
  ).toBeVisible();
});

test('a reset waits for the account, and for no more than three seconds', async ({
  phone,
  page,
  server,
}) => {
  server.fail('GET /attempts', 'hang');
  await phone.prepare([
    attemptOf({ mode: 'hard', startDate: '2027-03-01', days: 'ccp' }),
  ]);
  server.setClock(NOON);
  await page.clock.install({ time: NOON });
  await page.goto(server.url);
  await expect(page.getByText('Checking your account…')).toBeVisible();
  await page.clock.fastForward(3000);
  await expect(phone.sheet).toContainText('reset', { timeout: 5000 });
});

test('a user from 1.0.0 is told once that the account keeps their days', async ({
  phone,
  page,
}) => {
  await phone.prepare(dayFour());
  const value = {
    reminderHour: 19,
    cameraFacing: 'front',
    timerSeconds: 0,
    showDayOneGuide: false,
  };
  await page.evaluate(([key, text]) => localStorage.setItem(key, text), [
    `${userPrefix(phone.userKey)}profile`,
    JSON.stringify({ version: 1, value }),
  ] as const);
  await phone.launch(NOON);
  const notice = page.getByText('Your days are now kept in your account');
  await expect(notice).toBeVisible();
  await phone.button('OK').dblclick();
  await phone.reopen(NOON);
  await phone.openTab('Settings');
  await expect(page.getByText('Your days are in your account')).toBeVisible();
  await expect(notice).toBeHidden();
});

test('with the server frozen, Send code gives up after its ten seconds', async ({
  phone,
  page,
  server,
}) => {
  await page.goto(server.url);
  await expect(phone.button('Send code')).toBeVisible();
  await page.route('**/*', () => {});
  await askForCode(phone, EMAIL);
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
});

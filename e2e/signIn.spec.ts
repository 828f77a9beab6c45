import { TOKENS_KEY } from '../src/services/tokens/tokenVault';
import {
  askForCode,
  dayFour,
  enterCode,
  heading,
  launchSettled,
  NOON,
  returnToForeground,
  setReminderHour,
  signIn,
  signOut,
  storedKeys,
} from './support/accountSteps';
import { expect, test } from './support/phone';
import { EMAIL } from './support/signIn';
import { prepareWithPhotos } from './support/withPhotos';

const UNREACHABLE = "Can't reach the server, try again";

test('a bad address and a wrong code are shown inline, and a pasted code is accepted', async ({
  phone,
  page,
  server,
}) => {
  await phone.launch(NOON);
  await askForCode(phone, 'not an address');
  await expect(page.getByRole('alert')).toContainText(
    'Enter an e-mail address',
  );
  expect(server.requests('POST /auth/code')).toEqual([]);

  await askForCode(phone, '  Challenger@Example.COM ');
  await expect(page.getByText('its code is always 000000')).toBeVisible();
  await enterCode(phone, '123456');
  await expect(page.getByRole('alert')).toContainText('Check it and try again');
  await phone.button('Resend code').click();
  await expect(page.getByText('A new code')).toBeVisible();
  expect(server.requests('POST /auth/code').map(({ body }) => body)).toEqual([
    { email: EMAIL },
    { email: EMAIL },
  ]);

  await enterCode(phone, ' 000 000 ');
  await expect(heading(phone, 'Choose a plan')).toBeVisible();
});

test('after Back, the earlier code can be entered without asking again', async ({
  phone,
  server,
}) => {
  await phone.launch(NOON);
  await askForCode(phone, EMAIL);
  await phone.button('Back').click();
  await phone.button('I have a code').click();
  await enterCode(phone, '000000');
  await expect(heading(phone, 'Choose a plan')).toBeVisible();
  expect(server.requests('POST /auth/code')).toHaveLength(1);
});

test('a phone that is refused more codes can enter the last one', async ({
  phone,
  page,
}) => {
  const error = { code: 'rate_limited', message: 'Too many codes.' };
  await page.route('**/auth/code', route =>
    route.fulfill({ status: 429, json: { error } }),
  );
  await phone.launch(NOON);
  await askForCode(phone, EMAIL);
  await expect(page.getByRole('alert')).toHaveText(error.message);
  await phone.button('I have a code').click();
  await enterCode(phone, '000000');
  await expect(heading(phone, 'Choose a plan')).toBeVisible();
});

test('an address is cleaned, and shown as its owner writes it', async ({
  phone,
  page,
  server,
}) => {
  await phone.launch(NOON);
  await askForCode(phone, 'ann..b@example.com');
  await expect(page.getByRole('alert')).toContainText('a dot out of place');
  await askForCode(phone, '\u202aO’Neil@Müller.de\u200b');
  await expect(page.getByText("o'neil@müller.de")).toBeVisible();
  await enterCode(phone, '000000');
  await expect(heading(phone, 'Choose a plan')).toBeVisible();
  expect(server.accounts()).toMatchObject([
    { email: "o'neil@xn--mller-kva.de" },
  ]);
});

test('Welcome stays, and says so, when the server is out of reach or too slow', async ({
  phone,
  page,
  server,
  context,
}) => {
  await phone.launch(NOON);
  await expect(phone.button('Send code')).toBeVisible();
  await context.setOffline(true);
  await askForCode(phone, EMAIL);
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE);

  await context.setOffline(false);
  server.fail('POST /auth/code', 'hang');
  await phone.button('Send code').click();
  await expect.poll(() => server.requests('POST /auth/code')).toHaveLength(1);
  await expect(page.getByRole('alert')).toHaveText(UNREACHABLE, {
    timeout: 30_000,
  });
  await expect(page.getByLabel('E-mail address')).toHaveValue(EMAIL);

  server.recover();
  await phone.button('Send code').click();
  await expect(heading(phone, 'Enter your code')).toBeVisible();
});

test('an expired access token is refreshed unseen, and the account gets the hour and zone', async ({
  phone,
  server,
}) => {
  await phone.open(NOON, dayFour());
  await launchSettled(phone);
  server.expireAccessTokens();
  await setReminderHour(phone, '07:00');
  await expect
    .poll(() => server.accounts()[0])
    .toMatchObject({ reminderHour: 7, timezone: 'America/New_York' });
  expect(server.requests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh signs out, and keeps the data for the user’s return', async ({
  phone,
  page,
  server,
}) => {
  await phone.open(NOON, dayFour());
  await phone.tick('Water');
  await launchSettled(phone);
  server.expireAccessTokens();
  server.fail('POST /auth/refresh', 'refuse');
  await phone.reopen(NOON);
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  expect(await storedKeys(phone)).not.toContain(TOKENS_KEY);

  await signIn(phone, EMAIL);
  await expect(phone.task('Water')).toBeChecked();
});

test('a refresh while offline, or met by a 5xx, leaves the user signed in', async ({
  phone,
  page,
  server,
  context,
}) => {
  await phone.open(NOON, dayFour());
  await launchSettled(phone);
  server.expireAccessTokens();
  // The connection goes between the 401 and its refresh.
  await page.route(
    '**/auth/refresh',
    async route => {
      await context.setOffline(true);
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );
  const lostRefresh = page.waitForEvent('requestfailed');
  await setReminderHour(phone, '07:00');
  await lostRefresh;
  await phone.openTab('Today');
  await phone.tick('Water');

  server.fail('POST /auth/refresh', 'error');
  await context.setOffline(false);
  await expect
    .poll(() => server.requests('POST /auth/refresh')[0]?.status)
    .toBe(500);
  await phone.tick('Read');

  server.recover();
  await returnToForeground(phone);
  await expect.poll(() => server.accounts()[0]?.reminderHour).toBe(7);
  await expect(phone.task('Read')).toBeChecked();
});

test('two accounts on one phone see nothing of each other', async ({
  phone,
  page,
  server,
}) => {
  await prepareWithPhotos(phone, dayFour());
  await phone.launch(NOON);
  await phone.tick('Water');
  await setReminderHour(phone, '07:00');
  await signOut(phone);
  await expect
    .poll(() => server.requests('POST /auth/sign-out'))
    .toHaveLength(1);

  await signIn(phone, 'second@example.com');
  await phone.button('Start 7-day free trial').click();
  await phone.button('Back').click();
  await expect(page.getByText('No challenge yet')).toBeVisible();
  await phone.openTab('History');
  await expect(page.getByText('Your photos will be here')).toBeVisible();
  await phone.openTab('Settings');
  await expect(phone.button(/^Daily reminder/)).toContainText('19:00');
  await signOut(phone);

  await signIn(phone, EMAIL.toUpperCase());
  await expect(phone.task('Water')).toBeChecked();
  await expect(page.getByText('Day 4 of 75')).toBeVisible();
});

import { userPrefix } from '../src/store/storage/keys';
import {
  dayFour,
  deleteAccount,
  launchSettled,
  NOON,
  signIn,
  signOut,
  storedKeys,
} from './support/accountSteps';
import { expect, test, type Phone } from './support/phone';
import { userKeyOf } from './support/signIn';
import { storedPhotos } from './support/storedPhotos';
import { prepareWithPhotos } from './support/withPhotos';

test.beforeEach(async ({ phone }) => {
  await prepareWithPhotos(phone, dayFour());
  await phone.launch(NOON);
  await launchSettled(phone);
  await phone.openTab('Settings');
});

async function expectNothingLeft(phone: Phone): Promise<void> {
  await expect(phone.page.getByText('Your account is deleted')).toBeVisible();
  expect(await storedKeys(phone)).toEqual(['daykeep/tab']);
  expect((await storedPhotos(phone.page)).size).toBe(0);
  expect(phone.server.accounts()).toEqual([]);
}

test('a deletion that the server fails keeps everything, and can be tried again', async ({
  phone,
  page,
  server,
}) => {
  server.fail('DELETE /account', 'error', 1);
  await deleteAccount(phone);
  await expect(phone.sheet).toContainText('cancelled separately');
  await expect(page.getByRole('alert')).toContainText(
    'Something went wrong on the server',
  );
  expect((await storedPhotos(page)).size).toBe(8);
  expect((await phone.storedAttempt()).days).toHaveLength(4);

  await phone.button('Delete everything').click();
  await expectNothingLeft(phone);
});

test('a deletion whose reply is lost still wipes the phone', async ({
  phone,
  server,
}) => {
  server.fail('DELETE /account', 'dropReply');
  await deleteAccount(phone);
  await expectNothingLeft(phone);
});

test('a deletion that the app was closed during finishes at the next launch', async ({
  phone,
  page,
  server,
}) => {
  server.fail('DELETE /account', 'hang');
  await deleteAccount(phone);
  await expect.poll(() => server.requests('DELETE /account')).toHaveLength(1);
  await page.goto('about:blank');
  server.recover();
  await expect.poll(() => server.accounts()).toEqual([]);

  await phone.reopen(NOON);
  await expectNothingLeft(phone);
});

test('deleting from the Paywall leaves another user of the phone untouched', async ({
  phone,
  page,
}) => {
  const other = 'second@example.com';
  await signOut(phone);
  await signIn(phone, other);
  await deleteAccount(phone);
  await expect(page.getByText('Your account is deleted')).toBeVisible();

  expect((await storedKeys(phone)).join()).not.toContain(
    userPrefix(userKeyOf(other)),
  );
  expect((await storedPhotos(page)).size).toBe(8);
  expect((await phone.storedAttempt()).days).toHaveLength(4);
});

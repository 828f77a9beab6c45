import { leftovers } from '../server/__tests__/support/leftovers';
import {
  startRealServer,
  type RealServer,
} from '../server/__tests__/support/realServer';
import {
  answerQuestions,
  askForCode,
  deleteAccount,
  enterCode,
  LEAST_READY,
  storedKeys,
} from './support/accountSteps';
import { MIDDAY_ZONE } from './support/chromium';
import { test as base, expect } from './support/phone';
import { EMAIL } from './support/signIn';
import { storedPhotos } from './support/storedPhotos';

const test = base.extend<{ smtp: boolean; real: RealServer }>({
  smtp: [true, { option: true }],
  real: async ({ smtp }, provide) => {
    const real = await startRealServer({ smtp, embedded: true });
    await provide(real);
    await real.close();
  },
});

test.use({ timezoneId: MIDDAY_ZONE });

test('from a fresh install to a complete day by an e-mailed code, contacting no other host, and deletion leaves no file or row', async ({
  phone,
  page,
  context,
  real,
}) => {
  test.slow();
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  const refusedByPolicy: string[] = [];
  page.on('console', line => {
    if (line.text().includes('Content Security Policy'))
      refusedByPolicy.push(line.text());
  });
  await page.goto(real.url);

  const code = await real.codeSentBy(EMAIL, () =>
    askForCode(phone, ' Challenger@example.com'),
  );
  await enterCode(phone, '000000');
  await expect(page.getByRole('alert')).toContainText('Check it and try again');
  await enterCode(phone, code);
  await phone.button('Start 7-day free trial').click();
  await answerQuestions(phone, LEAST_READY);
  await phone.button(/^Soft/).click();
  await phone.button('Start').click();
  await phone.shootAndSave();
  await expect(page.getByText('Day 1 of 75')).toBeVisible();

  await phone.tick('Workout', 'Water', 'Read');
  await expect(page.getByText('Day 1 complete').first()).toBeVisible();
  await expect.poll(() => real.photoFiles()).toHaveLength(1);
  for (const tab of ['Progress', 'History', 'Settings'])
    await phone.openTab(tab);

  await expect(page.getByText('Your days are in your account')).toBeVisible();
  await deleteAccount(phone);
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect([...origins]).toEqual([real.url]);
  expect(refusedByPolicy).toEqual([]);
  expect(await storedKeys(phone)).toEqual(['daykeep/tab']);
  expect((await storedPhotos(page)).size).toBe(0);
  expect(await leftovers(real)).toEqual([]);
});

test.describe('with no mail server', () => {
  test.use({ smtp: false });

  test('the screen says where the printed code is', async ({
    phone,
    page,
    real,
  }) => {
    await page.goto(real.url);
    const code = await real.codeSentBy(EMAIL, () => askForCode(phone, EMAIL));
    await expect(page.getByText('Look in the terminal')).toBeVisible();
    await enterCode(phone, code);
    await expect(phone.button('Start 7-day free trial')).toBeVisible();
  });
});

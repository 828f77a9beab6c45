import type { Page } from '@playwright/test';
import { standInTokens, startStandIn } from '../server/standIn';
import {
  dayFour,
  launchSettled,
  NOON,
  setReminderHour,
} from './support/accountSteps';
import { attemptOf, test as base, expect, Phone } from './support/phone';
import {
  buildWithSentry,
  startSentryEndpoint,
  type SentryEndpoint,
} from './support/sentryEndpoint';
import { EMAIL } from './support/signIn';
import { prepareWithPhotos } from './support/withPhotos';

const test = base.extend<{ sentry: SentryEndpoint }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  sentry: async ({}, provide, { outputDir }) => {
    const sentry = await startSentryEndpoint(outputDir);
    await provide(sentry);
    sentry.close();
  },
  server: async ({ sentry: _copiedBuild }, provide, { outputDir }) => {
    const server = await startStandIn({ webRoot: outputDir });
    await provide(server);
    await server.close();
  },
  // Without the usual check for uncaught errors, which these tests cause.
  phone: ({ page, server }, provide) => provide(new Phone(page, server)),
});

function throwUncaught(page: Page, message: string): Promise<void> {
  return page.evaluate(text => reportError(new Error(text)), message);
}

test.describe('with a DSN', () => {
  test.describe.configure({ mode: 'default' });
  test.beforeAll(async () => {
    test.setTimeout(600_000);
    await buildWithSentry();
  });

  test('errors and failed calls reach Sentry with no address, token or photo path', async ({
    phone,
    page,
    server,
    sentry,
  }) => {
    const attempt = attemptOf({
      mode: 'soft',
      startDate: '2027-02-28',
      days: 'ccccp',
    });
    const photo = attempt.days[0]!.photo!.file;
    const { accessToken, refreshToken } = standInTokens(EMAIL);
    const received = () => sentry.payloads.join('\n');
    server.fail('POST /photos');
    await prepareWithPhotos(phone, [attempt]);
    await phone.launch(NOON);
    await phone.tick('Water');

    await throwUncaught(
      page,
      `First fault for ${EMAIL} with Bearer ${accessToken}`,
    );
    await expect
      .poll(received)
      .toContain('First fault for [address] with [token]');
    await expect.poll(received).toContain('POST /photos failed: server 500');

    server.fail('PATCH /account');
    await setReminderHour(phone, '07:00');
    await page.evaluate(text => {
      console.error(text);
      void Promise.reject(new Error(text));
    }, `Second fault at file:///photos/${photo} and ${photo} after ${refreshToken}`);
    await expect.poll(received).toContain('Second fault at [file]');
    await expect.poll(received).toContain('PATCH /account failed: server 500');

    for (const secret of [
      EMAIL,
      accessToken,
      refreshToken,
      photo,
      attempt.id,
      phone.userKey,
      'blob:',
      'JFIF',
    ]) {
      expect(received()).not.toContain(secret);
    }
  });

  test('the app launches without Sentry, and an error from before it loads is kept until it can', async ({
    phone,
    page,
    sentry,
  }) => {
    await page.route('**/sentry-*.js', route => route.abort());
    await phone.open(NOON, dayFour());
    await phone.tick('Water');
    const failedFetch = page.waitForEvent('requestfailed');
    await throwUncaught(page, 'An early fault');
    await failedFetch;
    expect(sentry.payloads).toEqual([]);

    await page.unrouteAll();
    await phone.waitUntil('2027-03-04T12:05:00-05:00');
    await expect.poll(() => sentry.payloads.join()).toContain('An early fault');
  });

  test('the app carries on when Sentry is unreachable', async ({
    phone,
    page,
    sentry,
  }) => {
    await page.route('**/envelope/**', route => route.abort());
    await phone.open(NOON, dayFour());
    const failedReport = page.waitForEvent('requestfailed');
    await throwUncaught(page, 'A fault');
    await failedReport;
    await phone.tick('Water');
    expect(sentry.payloads).toEqual([]);
  });
});

base('with no DSN, Sentry is never loaded', async ({ phone, page }) => {
  const fetched: string[] = [];
  page.on('request', request => fetched.push(request.url()));
  await phone.open(NOON, dayFour());
  await launchSettled(phone);
  await phone.waitUntil('2027-03-04T12:05:00-05:00');
  await phone.tick('Water');
  expect(fetched.filter(url => url.includes('sentry'))).toEqual([]);
  expect(await page.evaluate(() => '__SENTRY__' in globalThis)).toBe(false);
});

import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { sampleFigure } from '../samples/sampleFigure';
import { filesUnder } from '../scripts/build/buildIfStale';
import { writeServiceWorker } from '../scripts/build/serviceWorker';
import {
  startRealServer,
  type RealServer,
} from '../server/__tests__/support/realServer';
import {
  answerQuestions,
  askForCode,
  dayFour,
  enterCode,
  LEAST_READY,
  NOON,
} from './support/accountSteps';
import { showToCamera } from './support/cameraFeed';
import { MIDDAY_ZONE } from './support/chromium';
import { expect, Phone, startServer, test, WEB_ROOT } from './support/phone';
import { EMAIL } from './support/signIn';

test.use({ serviceWorkers: 'allow' });

const isInstalled = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => !!navigator.serviceWorker.controller), {
      timeout: 60_000,
    })
    .toBe(true);

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const paths: string[] = [];
    for (const name of await caches.keys()) {
      const requests = await (await caches.open(name)).keys();
      paths.push(...requests.map(({ url }) => new URL(url).pathname));
    }
    return paths;
  });

async function signInAndSubscribe(phone: Phone, real: RealServer) {
  await phone.page.goto(real.url);
  const code = await real.codeSentBy(EMAIL, () => askForCode(phone, EMAIL));
  await enterCode(phone, code);
  await phone.button('Start 7-day free trial').click();
}

test.describe('on the real clock', () => {
  test.use({ timezoneId: MIDDAY_ZONE });

  test('with the server stopped, the app reloads and completes a day, which later reaches the account', async ({
    phone,
    page,
    browser,
  }) => {
    test.slow();
    const real = await startRealServer({ embedded: true });
    try {
      const { port } = new URL(real.url);
      await signInAndSubscribe(phone, real);
      await answerQuestions(phone, LEAST_READY);
      await phone.button(/^Soft/).click();
      await phone.button('Start').click();
      await phone.button('Close camera').click();
      await isInstalled(page);

      await real.stop();
      // Otherwise the browser's ordinary cache could stand in for a file that the worker lacks.
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Network.clearBrowserCache');
      await page.reload();
      await phone.tick('Workout', 'Water', 'Read');
      await showToCamera(page, await sampleFigure(0.5));
      await phone.button(/^Progress photo/).click();
      await phone.button('Take photo').click();
      await expect(page.getByText('No face found')).toBeVisible();
      await phone.button('Save').click();
      await expect(page.getByText('Day 1 complete').first()).toBeVisible();
      const fonts = await page.evaluate(() =>
        [...document.fonts].map(font => font.status),
      );
      expect(fonts).toEqual(['loaded', 'loaded']);

      await real.start({ PORT: port });
      // With nothing to tap, the app tries again by itself.
      await page.waitForResponse(
        reply =>
          reply.request().method() === 'PUT' &&
          reply.url().includes('/attempts/') &&
          reply.ok(),
        { timeout: 90_000 },
      );
      const other = await browser.newContext();
      const newPhone = new Phone(await other.newPage(), phone.server);
      await signInAndSubscribe(newPhone, real);
      await expect(newPhone.page.getByText('Day 1 complete')).toBeVisible();
      await other.close();

      const built = filesUnder(WEB_ROOT).map(file =>
        file.slice(WEB_ROOT.length),
      );
      expect(built).toEqual(expect.arrayContaining(await cachedPaths(page)));
    } finally {
      await real.close();
    }
  });
});

test('Chromium can install the app', async ({ page, server }) => {
  await page.goto(server.url);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  // A test's browser context is a private window.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);
  const { data } = await devTools.send('Page.getAppManifest');
  const { icons } = JSON.parse(data ?? '');
  for (const { src } of icons)
    await expect(await page.request.get(server.url + src)).toBeOK();
});

test('an update is offered, and the open tab works on until it is accepted', async ({
  page,
}) => {
  const webRoot = test.info().outputPath('web');
  await cp(WEB_ROOT, webRoot, {
    recursive: true,
    filter: path => !/\.(br|gz)$/.test(path),
  });
  const server = await startServer(0, webRoot);
  const phone = new Phone(page, server);
  await phone.open(NOON, dayFour());
  await isInstalled(page);
  await expect(phone.task('Read')).toBeVisible();
  await expect(phone.button('Update')).toBeHidden();

  // The new build has another title, and lacks the face check that the old tab has yet to load.
  const index = join(webRoot, 'index.html');
  const html = await readFile(index, 'utf8');
  await writeFile(index, html.replace('<title>Daykeep', '<title>Newer'));
  await rm(join(webRoot, 'models'), { recursive: true });
  await rm(join(webRoot, 'sw.js'));
  await writeServiceWorker(webRoot);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(phone.button('Update')).toBeVisible();

  await showToCamera(page, await sampleFigure(0.5));
  await phone.button(/^Progress photo/).click();
  await phone.button('Take photo').click();
  await expect(page.getByText('No face found')).toBeVisible();
  await phone.button('Save').click();
  await phone.tick('Read');
  await expect(page).toHaveTitle('Daykeep');

  await phone.button('Update').dblclick();
  await expect(page).toHaveTitle('Newer');
  await expect(phone.task('Read')).toBeChecked();
  await expect(phone.button('Update')).toBeHidden();
  await server.close();
  await rm(webRoot, { recursive: true });
});

import { cpSync, rmSync } from 'node:fs';
import {
  startRealServer,
  type RealServer,
} from '../server/__tests__/support/realServer';
import { deleteAccount, returnToForeground } from './support/accountSteps';
import { scrollTo } from './support/historyScreens';
import { test as base, expect } from './support/phone';
import { RealPhone, runUpTo, type PhoneOptions } from './support/realPhones';
import { storedPhotos } from './support/storedPhotos';

const HARD = ['First workout', 'Second workout', 'Water', 'Read', 'Diet'];

const test = base.extend<{
  real: RealServer;
  newPhone(options?: PhoneOptions): Promise<RealPhone>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  real: async ({}, provide) => {
    const real = await startRealServer({ embedded: true });
    await provide(real);
    await real.close();
  },
  // `page` is asked for because it makes clicks wait out the double-tap guard.
  newPhone: async ({ browser, real, page }, provide) => {
    const phones: RealPhone[] = [];
    await page.close();
    await provide(async options => {
      const phone = await RealPhone.signedIn(browser, real, options);
      phones.push(phone);
      return phone;
    });
    for (const phone of phones) await phone.page.context().close();
  },
});
test.slow();

test('a phone lost on Day 38: the new one has its ticks and scored photos, and says where the others are', async ({
  newPhone,
}) => {
  const lost = await newPhone();
  await lost.live(runUpTo(0, 'hard', `${'c'.repeat(37)}-`));
  await lost.tick('Read', 'Diet');
  await lost.hasSentEverything();
  const { scores } = await lost.storedAttempt();

  const next = await newPhone();
  await expect(next.text('Day 38 of 75')).toBeVisible();
  await expect(next.task('Read')).toBeChecked();
  await expect(next.task('Water')).not.toBeChecked();
  // A photo and a thumbnail for each of Days 1, 5, 10 … 35.
  await expect.poll(async () => (await storedPhotos(next.page)).size).toBe(16);
  expect(scores.map(score => score.state)).toEqual(Array(7).fill('done'));
  expect((await next.storedAttempt()).scores).toEqual(scores);
  await next.openTab('History');
  await next.button(/^Day 37,/).click();
  await expect(next.text('On your other phone')).toBeVisible();
});

test('photos come back with their progress shown, and no row moves when they are done', async ({
  newPhone,
}) => {
  await (await newPhone()).live(runUpTo(0, 'hard', 'ccp'));
  let release = () => {};
  const photosWaitFor = new Promise<void>(resolve => (release = resolve));
  const next = await newPhone({ photosWaitFor });
  const progress = next.text('Bringing back photos: 0 of 1');
  await expect(progress).toBeVisible();
  await next.tick('First workout');
  const before = await next.task('Second workout').boundingBox();

  release();
  await expect(progress).toBeHidden();
  expect(await next.task('Second workout').boundingBox()).toEqual(before);
});

test.describe('a phone out of a drawer', () => {
  let old: RealPhone;
  let next: RealPhone;

  test.beforeEach(async ({ newPhone }) => {
    old = await newPhone({ daysAgo: 1 });
    await old.live(runUpTo(1, 'hard', 'ccp'));
    await old.page.goto('about:blank');
    next = await newPhone({ daysAgo: 1 });
    await next.tick(...HARD);
    await next.hasSentEverything();
    await next.openAgain();
    await old.disconnect();
    await old.openAgain();
    await expect(old.sheet).toContainText('reset');
  });

  test('loses its false reset, and leaves the account untouched', async () => {
    const writes: string[] = [];
    old.page.on(
      'request',
      request =>
        request.url().includes('/attempts') &&
        request.method() !== 'GET' &&
        writes.push(request.url()),
    );
    await old.reconnect();
    await expect(old.text('Day 4 of 75')).toBeVisible();
    await expect(old.sheet).toBeHidden();
    await old.openTab('Settings');
    await expect(old.text('Your days are in your account')).toBeVisible();
    expect(writes).toEqual([]);
  });

  test('that started again asks which run goes on', async () => {
    await old.sheet.getByRole('button', { name: 'Start again' }).click();
    await old.button('Close camera').click();
    await expect(old.text('Day 1 of 75')).toBeVisible();
    await old.reconnect();
    await expect(old.sheet).toContainText('Which run goes on?');
    await old.page.getByRole('radio', { name: /^Day 4/ }).click();
    await old.button('Go on with this one').click();
    await expect(old.text('Day 4 of 75')).toBeVisible();
    await old.openTab('Settings');
    await expect(old.text('Your days are in your account')).toBeVisible();

    await returnToForeground(next);
    await next.openTab('History');
    await expect(next.button(/^Hard · Stopped/)).toBeVisible();
    await expect(next.sheet).toBeHidden();
  });

  test('that deleted the run is told that it stayed', async () => {
    await old.sheet.getByRole('button', { name: 'Close' }).click();
    await old.openTab('History');
    await scrollTo(old.page, old.button('Delete attempt'));
    await old.button('Delete attempt').click();
    await old.sheet.getByRole('button', { name: 'Delete attempt' }).click();
    await expect(old.button(/^Hard/)).toBeHidden();
    await old.reconnect();
    await expect(old.text(/^Hard, from .*, is still here/)).toBeVisible();
    await old.openTab('Today');
    await expect(old.text('Day 4 of 75')).toBeVisible();
  });
});

test('two phones each tick half of a day offline, and it is complete on both after 03:00', async ({
  newPhone,
}) => {
  const first = await newPhone({ daysAgo: 1 });
  await first.live(runUpTo(1, 'hard', 'ccp'));
  const second = await newPhone({ daysAgo: 1 });
  await expect(second.text('Day 3 of 75')).toBeVisible();
  for (const [phone, tasks] of [
    [first, HARD.slice(0, 2)],
    [second, HARD.slice(2)],
  ] as const) {
    await phone.disconnect();
    await phone.tick(...tasks);
    await phone.openAgain();
    await expect(phone.sheet).toContainText('reset');
  }
  for (const phone of [first, second, first]) {
    await phone.reconnect();
    await phone.hasSentEverything();
  }
  for (const phone of [first, second]) {
    await expect(phone.text('Day 4 of 75')).toBeVisible();
    await expect(phone.sheet).toBeHidden();
  }
});

test('a lost reply, cleared storage and a damaged record each end in the one same run', async ({
  newPhone,
  real,
}) => {
  const phone = await newPhone();
  await phone.live(runUpTo(0, 'soft', 'cc-'));
  const expectOneRun = async () => {
    await expect(phone.text('Day 3 of 75')).toBeVisible();
    await expect(phone.task('Read')).toBeChecked();
    await phone.hasSentEverything();
    await phone.openTab('History');
    await expect(phone.button(/^Soft/)).toHaveCount(1);
    await expect(phone.text(/could not be read/)).toBeHidden();
  };

  await phone.page.route(
    /\/attempts\//,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.tick('Read');
  await expectOneRun();

  await phone.page.goto(`${phone.url}/metadata.json`);
  await phone.store('{"version":2,"val');
  await phone.openAgain();
  await expectOneRun();
  expect(
    (await phone.storedAttempt()).days.filter(day => day.photo?.elsewhere),
  ).toEqual([]);

  await phone.page.goto(`${phone.url}/metadata.json`);
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: phone.url,
    storageTypes: 'all',
  });
  await phone.openAgain();
  await phone.signIn(real);
  await phone.button('Start 7-day free trial').click();
  await expectOneRun();
  await expect.poll(async () => (await storedPhotos(phone.page)).size).toBe(2);
});

test('a server that is rolled back, and then rebuilt, is filled again', async ({
  newPhone,
  real,
}) => {
  const restart = async (change: () => void) => {
    const { port } = new URL(real.url);
    await real.stop();
    change();
    await real.start({ PORT: port });
  };
  const empty = () => rmSync(real.dataDir, { recursive: true });
  const backup = test.info().outputPath('backup');
  const phone = await newPhone();
  await phone.live(runUpTo(0, 'soft', 'cc-'));
  await restart(() => cpSync(real.dataDir, backup, { recursive: true }));
  await phone.tick('Read');
  await phone.hasSentEverything();
  const expectFilledAgain = async (act: () => Promise<void>) => {
    await Promise.all([
      phone.page.waitForResponse(
        reply => reply.request().method() === 'PUT' && reply.ok(),
      ),
      act(),
    ]);
    for (const each of [phone, await newPhone()])
      await expect(each.task('Read')).toBeChecked();
  };

  await restart(
    () => (empty(), cpSync(backup, real.dataDir, { recursive: true })),
  );
  await expectFilledAgain(() => returnToForeground(phone));

  await restart(empty);
  await returnToForeground(phone);
  await phone.signIn(real);
  await expect(phone.sheet).toContainText(
    'was deleted, or its server was rebuilt',
  );
  await expectFilledAgain(() => phone.button('Keep history').click());
});

test('after the account is deleted from another phone, this one asks, and can erase its copy', async ({
  newPhone,
  real,
}) => {
  const phone = await newPhone();
  await phone.live(runUpTo(0, 'soft', 'cc-'));
  const other = await newPhone();
  await other.openTab('Settings');
  await deleteAccount(other);
  await expect(other.text('Your account is deleted')).toBeVisible();

  await returnToForeground(phone);
  await phone.signIn(real);
  await expect(phone.sheet).toContainText('Keep the history on this phone?');
  await phone.button('Erase it…').click();
  await expect(phone.sheet).toContainText('1 attempt and 2 photos');
  await phone.button('Erase history').click();
  await expect(
    phone.page.getByRole('radio', { name: '0 training days' }),
  ).toBeVisible();
  expect((await storedPhotos(phone.page)).size).toBe(0);
  expect(real.photoFiles()).toEqual([]);
});

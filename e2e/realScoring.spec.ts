import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startRealServer } from '../server/__tests__/support/realServer';
import { daysWithPhotos } from '../src/rules/photos';
import { attemptKey } from '../src/store/storage/keys';
import { encodeRecord } from '../src/store/storage/records';
import { askForCode, enterCode } from './support/accountSteps';
import { showToCamera } from './support/cameraFeed';
import { attemptOf, expect, test } from './support/phone';
import {
  areaRows,
  DAY_5,
  openWarmCamera,
  waitingBanner,
} from './support/scoreSteps';
import { seedPhotos } from './support/seedPhotos';
import { EMAIL, userKeyOf } from './support/signIn';

const folder = process.env.SAMPLE_PHOTOS ?? '';
const picture = (name: string) => readFileSync(join(folder, 'neck-down', name));

test.skip(
  !folder,
  'SAMPLE_PHOTOS names no folder of real photos (see docs/scoring.md).',
);

test('check 9, on the real server: a real retake, taken offline, is scored as no clear change in six areas', async ({
  phone,
  page,
  context,
}) => {
  test.slow();
  const real = await startRealServer({ embedded: true });
  try {
    const attempt = attemptOf({
      mode: 'hard',
      startDate: '2027-01-11',
      days: 'cccc-',
    });
    const userKey = userKeyOf(EMAIL);
    const jpeg = picture('intel_A_milk.jpg');
    await page.goto(`${real.url}/metadata.json`);
    await page.evaluate(([key, record]) => localStorage.setItem(key, record), [
      attemptKey(userKey, 1),
      encodeRecord(attempt),
    ] as const);
    await seedPhotos(
      page,
      userKey,
      daysWithPhotos(attempt).map(({ photo }) => ({ file: photo.file, jpeg })),
    );
    await page.clock.install({ time: DAY_5 });
    await page.goto(real.url);
    await enterCode(
      phone,
      await real.codeSentBy(EMAIL, () => askForCode(phone, EMAIL)),
    );
    await phone.button('Start 7-day free trial').click();
    await phone.button('Keep history').click();

    await showToCamera(page, picture('intel_A_sorry.jpg'));
    await openWarmCamera(phone);
    await expect.poll(() => real.photoFiles()).toHaveLength(1);
    await context.setOffline(true);
    await phone.shootAndSave();
    await expect(waitingBanner(page)).toBeVisible();
    expect(real.photoFiles()).toHaveLength(1);

    await context.setOffline(false);
    await phone.openTab('Progress');
    await phone
      .button(/^Day 5, 0 to \d+, (Low|Medium|High) confidence, /)
      .click({ timeout: 60_000 });
    await expect(areaRows(page)).toHaveCount(6);
    expect(real.photoFiles()).toHaveLength(2);
  } finally {
    await real.close();
  }
});

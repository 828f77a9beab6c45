import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { sampleFigure } from '../samples/sampleFigure';
import { photoKey } from '../src/services/photos/browserPhotoKeys';
import { failCamera, showToCamera } from './support/cameraFeed';
import { attemptOf, expect, test, type Phone } from './support/phone';
import { seedPhotos } from './support/seedPhotos';
import { storedPhotos } from './support/storedPhotos';

const EVENING = '2027-01-12T19:00:00-05:00';
const attempt = attemptOf({
  mode: 'hard',
  startDate: '2027-01-11',
  days: 'ct',
});

const openCamera = (phone: Phone) => phone.button(/^Progress photo/).click();
const photoOfDayTwo = async (phone: Phone) =>
  (await phone.storedAttempt()).days[1]?.photo;

async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

test.beforeEach(async ({ phone, page }) => {
  await phone.prepare([attempt]);
  await seedPhotos(page, phone.userKey, [
    { file: attempt.days[0]!.photo!.file, jpeg: await sampleFigure() },
  ]);
  await phone.launch(EVENING);
  await expect(phone.button(/^Progress photo/)).toBeVisible();
});

test('the saved photo is the previewed frame alone: upright, shrunk, bare, with a thumbnail', async ({
  phone,
  page,
}) => {
  // Red over blue, between green margins that the 3:4 preview crops away.
  const frame = `<svg xmlns="http://www.w3.org/2000/svg" width="2560" height="1920">
    <rect width="2560" height="1920" fill="#00FF00"/>
    <rect x="556" width="1448" height="960" fill="#C00000"/>
    <rect x="556" y="960" width="1448" height="960" fill="#0000C0"/></svg>`;
  await showToCamera(
    page,
    await sharp(Buffer.from(frame))
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
      .toBuffer(),
  );
  await openCamera(phone);
  await expect(
    page.getByRole('heading', { name: 'Day 2 photo' }),
  ).toBeVisible();
  await expect(page.getByAltText('Your Day 1 photo, as a guide')).toBeVisible();
  const preview = (await page.locator('video').boundingBox())!;
  expect(preview.width / preview.height).toBeCloseTo(0.75, 2);
  await phone.shootAndSave();

  const photo = (await photoOfDayTwo(phone))!;
  expect(photo).toMatchObject({
    widthPx: 1080,
    heightPx: 1440,
    faceCheck: 'clear',
  });
  const stored = await storedPhotos(page);
  for (const [size, width, height] of [
    ['full', 1080, 1440],
    ['thumbnail', 240, 320],
  ] as const) {
    const jpeg = stored.get(photoKey(phone.userKey, size, photo.file));
    const metadata = await sharp(jpeg).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
    expect(
      [metadata.exif, metadata.xmp, metadata.iptc, metadata.orientation].filter(
        Boolean,
      ),
    ).toEqual([]);

    const pixels = await sharp(jpeg).raw().toBuffer();
    // The margins, the lime silhouette and the Day 1 guide would each bring green.
    expect(
      pixels.filter((value, index) => index % 3 === 1 && value > 45),
    ).toHaveLength(0);
    expect([pixels.at(0)! > 150, pixels.at(-1)! > 150]).toEqual([true, true]);
  }
});

test('a retake replaces the photo, and closing without saving keeps it', async ({
  phone,
  page,
}) => {
  await phone.takePhoto();
  const first = (await photoOfDayTwo(phone))!;

  await openCamera(phone);
  await phone.button('Take photo').click();
  await expect(page.getByText('Saving replaces')).toBeVisible();
  const preview = await page
    .getByAltText('The photo you just took')
    .getAttribute('src');
  await phone.button('Close camera').click();
  await expect(phone.sheet).toContainText('keeps its earlier photo');
  await phone.button('Discard').click();
  expect(await photoOfDayTwo(phone)).toEqual(first);
  const readable = (uri: string | null) =>
    fetch(uri!).then(
      () => true,
      () => false,
    );
  await expect.poll(() => page.evaluate(readable, preview)).toBe(false);

  await phone.takePhoto();
  const second = (await photoOfDayTwo(phone))!;
  const keys = [...(await storedPhotos(page)).keys()];
  expect(keys.filter(key => key.endsWith(first.file))).toHaveLength(0);
  expect(keys.filter(key => key.endsWith(second.file))).toHaveLength(2);
});

test('the timer, the camera and the guide are remembered, and the timer counts down', async ({
  phone,
  page,
}) => {
  await openCamera(phone);
  await phone.button('Self-timer: off').click();
  await phone.button('Switch to the back camera').click();
  await page.getByRole('switch', { name: 'Day 1 guide' }).click();
  await phone.reopen('2027-01-12T20:00:00-05:00');
  await openCamera(phone);
  await expect(phone.button('Self-timer: 3 seconds')).toBeVisible();
  await expect(phone.button('Switch to the front camera')).toBeVisible();
  await expect(
    page.getByRole('switch', { name: 'Day 1 guide' }),
  ).not.toBeChecked();

  await expect(phone.button('Take photo')).toBeEnabled();
  await pauseClock(page);
  await phone.button('Take photo').click();
  await expect(page.getByRole('timer')).toHaveText('3');
  await page.clock.runFor(2000);
  await expect(page.getByRole('timer')).toHaveText('1');
  await page.clock.resume();
  await expect(phone.button('Save')).toBeEnabled();
});

test('a photo taken before 03:00 and saved after it completes its own day', async ({
  phone,
}) => {
  await phone.waitUntil('2027-01-13T02:55:00-05:00');
  await openCamera(phone);
  await phone.button('Take photo').click();
  await expect(phone.button('Save')).toBeEnabled();
  await expect(phone.button('Retake')).toBeEnabled();
  await phone.waitUntil('2027-01-13T03:05:00-05:00');
  await expect(phone.page.getByText('This day has just ended')).toBeVisible();
  await expect(phone.button('Retake')).toBeDisabled();
  await phone.button('Save').click();
  await expect(phone.button('Save')).toBeHidden();

  const { days } = await phone.storedAttempt();
  expect(days.map(day => [day.dayNumber, !!day.photo])).toEqual([
    [1, true],
    [2, true],
    [3, false],
  ]);
});

test('the browser’s Back and a reload both ask before a photo is lost', async ({
  phone,
  page,
}) => {
  await phone.waitUntil('2027-01-13T02:58:00-05:00');
  await openCamera(phone);
  await phone.button('Take photo').click();
  await expect(phone.button('Save')).toBeEnabled();
  await phone.waitUntil('2027-01-13T03:02:00-05:00');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await page.goBack();
  await expect(phone.sheet).toContainText('your run resets');
  await page.goBack();
  await expect(phone.sheet).toBeHidden();
  await phone.button('Close camera').click();
  await phone.button('Save photo').click();
  await expect.poll(() => photoOfDayTwo(phone)).toBeDefined();
  await expect(phone.button('Close camera')).toBeHidden();
});

test('a double tap on the shutter leaves the countdown running', async ({
  phone,
  page,
}) => {
  await openCamera(phone);
  await phone.button('Self-timer: off').click();
  await phone.button('Take photo').dblclick({ delay: 40 });
  await expect(page.getByAltText('The photo you just took')).toBeVisible();
});

test('a black frame is too dark, and a dim one is not', async ({
  phone,
  page,
}) => {
  const figure = await sampleFigure();
  await showToCamera(page, await sharp(figure).linear(0.02, 2).toBuffer());
  await openCamera(phone);
  await phone.button('Take photo').click();
  await expect(page.getByRole('heading', { name: 'Too dark' })).toBeVisible();
  await expect(phone.button('Save')).toBeDisabled();

  await showToCamera(page, await sharp(figure).linear(0.25, 0).toBuffer());
  await phone.button('Retake').click();
  await phone.shootAndSave();
  expect(await photoOfDayTwo(phone)).toBeDefined();
});

test('a detector that comes back checks the photo by itself', async ({
  phone,
  page,
}) => {
  await page.route('**/models/*', route => route.fulfill({ status: 502 }));
  await phone.takePhoto();
  await phone.waitUntil('2027-01-12T19:10:00-05:00');
  expect((await photoOfDayTwo(phone))?.faceCheck).toBe('unchecked');

  await page.unrouteAll();
  await expect
    .poll(async () => {
      await page.clock.fastForward(10_000);
      return (await photoOfDayTwo(phone))?.faceCheck;
    })
    .toBe('clear');
});

test('offline, a photo is saved unchecked, and checked on reconnecting', async ({
  phone,
  page,
  context,
}) => {
  await context.setOffline(true);
  await openCamera(phone);
  await phone.button('Take photo').click();
  await expect(page.getByText('Face check unavailable')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.button('Save')).toBeHidden();
  expect((await photoOfDayTwo(phone))?.faceCheck).toBe('unchecked');

  await context.setOffline(false);
  await expect
    .poll(async () => (await photoOfDayTwo(phone))?.faceCheck)
    .toBe('clear');

  await context.setOffline(true);
  await openCamera(phone);
  await phone.button('Take photo').click();
  await expect(page.getByText('No face found')).toBeVisible();
});

test('launch fetches nothing of the face detector', async ({ phone, page }) => {
  const fetched: string[] = [];
  page.on('request', request => fetched.push(request.url()));
  const detectorFiles = () =>
    fetched.filter(url => /\/models\/|blazeFace/.test(url));
  await phone.reopen(EVENING);
  await phone.task('Read').click();
  expect(detectorFiles()).toEqual([]);
  await openCamera(phone);
  await expect.poll(detectorFiles).not.toEqual([]);
});

for (const [reason, message] of [
  ['NotAllowedError', 'Camera access is off'],
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is busy'],
] as const) {
  test(`"${message}" is shown, and the camera can be tried again`, async ({
    phone,
    page,
  }) => {
    await failCamera(page, reason);
    await openCamera(phone);
    await expect(page.getByRole('heading', { name: message })).toBeVisible();
    await expect(phone.button('Take photo')).toBeHidden();

    await showToCamera(page, await sampleFigure());
    await phone.button('Try again').click();
    await expect(phone.button('Take photo')).toBeEnabled();
  });
}

test('a full disk keeps the photo on screen until it can be saved', async ({
  phone,
  page,
}) => {
  await openCamera(phone);
  await phone.button('Take photo').click();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('No room.', 'QuotaExceededError');
    };
  });
  await phone.button('Save').click();
  await expect(page.getByText('Not saved: storage may be full')).toBeVisible();
  expect(await photoOfDayTwo(phone)).toBeUndefined();

  await phone.button('Save').click();
  await expect.poll(() => photoOfDayTwo(phone)).toBeDefined();
});

test('leaving the screen turns the camera off', async ({ phone, page }) => {
  await openCamera(phone);
  await expect(phone.button('Take photo')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle(
      (video: HTMLVideoElement) => video.srcObject as MediaStream,
    );
  await phone.button('Close camera').click();
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
});

test('on a small phone, framing and review fit the screen and pass axe', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCamera(phone);
  for (const [button, picture] of [
    ['Take photo', page.locator('video')],
    ['Save', page.getByAltText('The photo you just took')],
  ] as const) {
    await expect(phone.button(button)).toBeEnabled();
    await expect(phone.button(button)).toBeInViewport({ ratio: 1 });
    await expect(picture).toBeInViewport({ ratio: 0.99 });
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    expect(violations).toEqual([]);
    await phone.button(button).click();
  }
});

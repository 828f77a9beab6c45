import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { VARIATIONS } from '../bench/faceVariations';
import { showToCamera } from './support/cameraFeed';
import { attemptOf, expect, test, type Phone } from './support/phone';
import { storedPhotos } from './support/storedPhotos';

const folder = process.env.SAMPLE_PHOTOS ?? '';
const RETAKE = 'Face visible — retake from the neck down';

test.skip(
  !folder,
  'SAMPLE_PHOTOS names no folder of real photos (see docs/face-check.md).',
);
test.slow();

function picturesIn(
  kind: 'with-face' | 'neck-down' | 'retakes',
): [string, Buffer][] {
  const names = readdirSync(join(folder, kind)).filter(name =>
    /\.jpe?g$/i.test(name),
  );
  expect(names.length).toBeGreaterThan(0);
  return names.map(name => [name, readFileSync(join(folder, kind, name))]);
}

async function shoot(phone: Phone, jpeg: Buffer): Promise<void> {
  await showToCamera(phone.page, jpeg);
  await phone.button(/^Progress photo/).click();
  await phone.button('Take photo').click();
}

test.beforeEach(({ phone }) =>
  phone.open('2027-01-11T19:00:00-05:00', [
    attemptOf({ mode: 'hard', startDate: '2027-01-11', days: '-' }),
  ]),
);

const firstPhoto = async (phone: Phone) =>
  (await phone.storedAttempt()).days[0]?.photo;

test('check 8: a frame with a face blocks saving, with the retake message', async ({
  phone,
  page,
}) => {
  for (const [name, jpeg] of picturesIn('with-face')) {
    await shoot(phone, jpeg);
    await expect(page.getByText(RETAKE), name).toBeVisible();
    await expect(phone.button('Save')).toBeDisabled();
    await expect(page.getByAltText('The photo you just took')).toHaveCount(0);
    await phone.button('Close camera').click();
  }
  expect(await firstPhoto(phone)).toBeUndefined();
  expect((await storedPhotos(page)).size).toBe(0);
});

test('a turned face, and half a face at the edge, are blocked too', async ({
  phone,
  page,
}) => {
  const { variations } = VARIATIONS.find(({ hasFace }) => hasFace)!;
  const [name, jpeg] = picturesIn('with-face')[0]!;
  for (const title of [
    'turned right',
    'upside down',
    'turned left',
    'half, at the left edge',
    'half, at the right edge',
  ]) {
    await shoot(phone, (await variations[title]!(jpeg, name))!);
    await expect(page.getByText(RETAKE), title).toBeVisible();
    await phone.button('Close camera').click();
  }
});

test('check 8: a frame from the neck down is saved', async ({
  phone,
  page,
}) => {
  for (const [name, jpeg] of [
    ...picturesIn('neck-down'),
    ...picturesIn('retakes'),
  ]) {
    const before = await firstPhoto(phone);
    await shoot(phone, jpeg);
    await expect(page.getByText('No face found'), name).toBeVisible();
    await phone.button('Save').click();
    await expect(phone.button('Save')).toBeHidden();
    const after = await firstPhoto(phone);
    expect(after?.faceCheck).toBe('clear');
    expect(after?.file).not.toBe(before?.file);
  }
});

test('a face saved unchecked is found at the next launch, and the photo kept', async ({
  phone,
  page,
}) => {
  await page.route('**/models/*', route => route.abort());
  await shoot(phone, picturesIn('with-face')[0]![1]);
  await expect(page.getByText('Face check unavailable')).toBeVisible();
  await phone.button('Save').click();
  await expect(phone.button('Save')).toBeHidden();

  await page.unroute('**/models/*');
  await phone.reopen('2027-01-11T20:00:00-05:00');
  await expect
    .poll(async () => (await firstPhoto(phone))?.faceCheck)
    .toBe('face');
  expect((await storedPhotos(page)).size).toBe(2);
});

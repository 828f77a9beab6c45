import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { sampleFigure } from '../../samples/sampleFigure';
import { failCamera, showToCamera } from './cameraFeed';
import type { Scene } from './coreScreens';
import { attemptOf, expect, type Phone } from './phone';
import { prepareWithPhotos } from './withPhotos';

const DAY_ENDED = '2027-01-13T03:05:00-05:00';
const shoot = (phone: Phone) => phone.button('Take photo').click();

function camera(
  shows: string,
  {
    before,
    after,
  }: { before?(page: Page): Promise<unknown>; after?: Scene } = {},
): Scene {
  return async (phone, page) => {
    await prepareWithPhotos(phone, [
      attemptOf({ mode: 'soft', startDate: '2027-01-11', days: 'c-' }),
    ]);
    await phone.launch('2027-01-12T20:00:00-05:00');
    await showToCamera(page, await sampleFigure(0.5));
    await before?.(page);
    await phone.button(/^Progress photo/).click();
    await after?.(phone, page);
    await expect(page.getByText(shows)).toBeVisible();
  };
}

const failing = (shows: string, reason: string) =>
  camera(shows, { before: page => failCamera(page, reason) });

export const cameraScreens: Record<string, Scene> = {
  'camera-framing': camera('From the neck down', {
    after: phone => expect(phone.button('Take photo')).toBeEnabled(),
  }),
  'camera-countdown': camera('10 s', {
    async after(phone, page) {
      await phone.button('Self-timer: off').click();
      await phone.button('Self-timer: 3 seconds').click();
      await shoot(phone);
      await expect(page.getByRole('timer')).toBeVisible();
    },
  }),
  'camera-review': camera('No face found', { after: shoot }),
  'camera-discard': camera('Discard this photo?', {
    async after(phone) {
      await shoot(phone);
      await expect(phone.button('Save')).toBeEnabled();
      await phone.button('Close camera').click();
    },
  }),
  'camera-too-dark': camera('Too dark', {
    before: async page =>
      showToCamera(
        page,
        await sharp(await sampleFigure())
          .linear(0, 0)
          .toBuffer(),
      ),
    after: shoot,
  }),
  'camera-unchecked': camera('Face check unavailable', {
    before: page => page.route('**/models/**', route => route.abort()),
    after: shoot,
  }),
  'camera-no-picture': camera('The camera took no picture', {
    before: page =>
      page.evaluate(
        () => void (HTMLCanvasElement.prototype.toBlob = done => done(null)),
      ),
    after: shoot,
  }),
  'camera-overdue': camera('This day has just ended', {
    async after(phone) {
      await shoot(phone);
      await expect(phone.button('Save')).toBeEnabled();
      await phone.waitUntil(DAY_ENDED);
    },
  }),
  'camera-day-closed': camera('This day has ended', {
    async after(phone) {
      await expect(phone.button('Take photo')).toBeEnabled();
      await phone.waitUntil(DAY_ENDED);
    },
  }),
  'camera-denied': failing('Camera access is off', 'NotAllowedError'),
  'camera-missing': failing('No camera found', 'NotFoundError'),
  'camera-busy': failing('The camera is busy', 'NotReadableError'),
  'camera-insecure': camera('The camera needs a secure page', {
    async before(page) {
      await failCamera(page, 'TypeError');
      await page.evaluate(
        () =>
          void Object.defineProperty(window, 'isSecureContext', {
            value: false,
          }),
      );
    },
  }),
};

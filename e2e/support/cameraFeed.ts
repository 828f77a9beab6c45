import type { Page } from '@playwright/test';

/** Until the page is reloaded, each camera that it opens shows this picture. */
export async function showToCamera(page: Page, jpeg: Buffer): Promise<void> {
  await page.evaluate(async base64 => {
    const response = await fetch(`data:image/jpeg;base64,${base64}`);
    const picture = await createImageBitmap(await response.blob());
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: picture.width, height: picture.height });
      const stream = canvas.captureStream();
      const painting = setInterval(() => {
        if (stream.active) canvas.getContext('2d')?.drawImage(picture, 0, 0);
        else clearInterval(painting);
      }, 200);
      return stream;
    };
  }, jpeg.toString('base64'));
}

/** Makes the camera fail to open, with the browser's name for the reason. */
export async function failCamera(page: Page, name: string): Promise<void> {
  await page.evaluate(reason => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('The camera failed.', reason));
  }, name);
}

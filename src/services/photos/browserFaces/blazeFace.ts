import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
  type CompiledModel,
} from '@litertjs/core';
import { blankCanvas, readBlob, withImage } from '../canvas';
import type { FaceDetector } from '../faceCheck';
import { INPUT_SIDE, showsFace } from './detections';
import { FACE_MODEL_FILE, MODELS_PATH } from './modelFiles';
import { turnedSize, viewsOf, type SquareView } from './views';

function pixelsOf(image: ImageBitmap, view: SquareView): Uint8ClampedArray {
  const context = blankCanvas({ width: INPUT_SIDE, height: INPUT_SIDE });
  const { width, height } = turnedSize(image, view.turns);
  context.scale(INPUT_SIDE / view.side, INPUT_SIDE / view.side);
  context.translate(width / 2 - view.left, height / 2 - view.top);
  context.rotate((view.turns * Math.PI) / 2);
  context.translate(-image.width / 2, -image.height / 2);
  context.drawImage(image, 0, 0);
  if (view.mirrored) {
    context.scale(-1, 1);
    context.drawImage(image, view.left < 0 ? 0 : -2 * image.width, 0);
  }
  return context.getImageData(0, 0, INPUT_SIDE, INPUT_SIDE).data;
}

/** Red, green and blue, from -1 to 1. */
function tensorOf(pixels: Uint8ClampedArray): Tensor {
  const values = new Float32Array(INPUT_SIDE ** 2 * 3);
  let next = 0;
  pixels.forEach((value, index) => {
    if (index % 4 < 3) values[next++] = value / 127.5 - 1;
  });
  return new Tensor(values, [1, INPUT_SIDE, INPUT_SIDE, 3]);
}

/** LiteRT frees no tensor by itself. */
async function run(
  model: CompiledModel,
  input: Tensor,
): Promise<ArrayLike<number>[]> {
  const outputs = await model.run(input).finally(() => input.delete());
  const values = outputs.map(output => output.toTypedArray());
  outputs.forEach(output => output.delete());
  return values;
}

/** A message, since a timer is slowed to once a second in a hidden tab. */
function nextTask(): Promise<unknown> {
  const { port1, port2 } = new MessageChannel();
  port2.postMessage(null);
  return new Promise(resolve => (port1.onmessage = resolve));
}

export async function loadBlazeFace(): Promise<FaceDetector> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(MODELS_PATH));
  const model = await loadAndCompile(MODELS_PATH + FACE_MODEL_FILE, {
    accelerator: 'wasm',
  });
  return async uri =>
    withImage(await readBlob(uri), async image => {
      for (const view of viewsOf(image)) {
        const outputs = await run(model, tensorOf(pixelsOf(image, view)));
        if (showsFace(outputs, view)) return true;
        // The network runs on the page's thread, so taps and frames get a turn between views.
        await nextTask();
      }
      return false;
    });
}

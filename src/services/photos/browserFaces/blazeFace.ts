import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
  type CompiledModel,
} from '@litertjs/core';
import { blankCanvas, decodeImage } from '../canvas';
import type { FaceDetector } from '../faceDetector';
import { INPUT_SIDE, showsFace } from './detections';
import { FACE_MODEL_FILE, MODELS_PATH } from './modelFiles';
import { viewsOf, type SquareView } from './views';

/** Red, green and blue, from -1 to 1. */
function tensorOf(image: ImageBitmap, view: SquareView): Tensor {
  const context = blankCanvas({ width: INPUT_SIDE, height: INPUT_SIDE });
  context.scale(INPUT_SIDE / view.side, INPUT_SIDE / view.side);
  context.drawImage(image, -view.left, -view.top);
  const { data } = context.getImageData(0, 0, INPUT_SIDE, INPUT_SIDE);
  const values = new Float32Array(INPUT_SIDE ** 2 * 3);
  let next = 0;
  data.forEach((value, index) => {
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

export async function loadBlazeFace(): Promise<FaceDetector> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt(MODELS_PATH));
  const model = await loadAndCompile(MODELS_PATH + FACE_MODEL_FILE, {
    accelerator: 'wasm',
  });
  return async uri => {
    const image = await decodeImage(uri);
    try {
      for (const view of viewsOf(image)) {
        if (showsFace(await run(model, tensorOf(image, view)), view))
          return true;
      }
      return false;
    } finally {
      image.close();
    }
  };
}

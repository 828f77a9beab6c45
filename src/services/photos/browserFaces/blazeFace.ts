import {
  getGlobalLiteRtPromise,
  loadAndCompile,
  loadLiteRt,
  Tensor,
  type CompiledModel,
} from '@litertjs/core';
import { blankCanvas, decodeImage } from '../canvas';
import type { FaceDetector } from '../faceDetector';
import { FACE_MODEL_FILE, MODELS_PATH } from './modelFiles';
import { viewsOf, type SquareView } from './views';

const INPUT_SIDE = 192;
const ANCHORS = 48 * 48;

function inputFor(
  image: ImageBitmap,
  view: SquareView,
): Float32Array<ArrayBuffer> {
  const context = blankCanvas({ width: INPUT_SIDE, height: INPUT_SIDE });
  context.scale(INPUT_SIDE / view.side, INPUT_SIDE / view.side);
  context.drawImage(image, -view.left, -view.top);
  const { data } = context.getImageData(0, 0, INPUT_SIDE, INPUT_SIDE);
  return Float32Array.from(
    data.filter((_, index) => index % 4 < 3),
    value => value / 127.5 - 1,
  );
}

async function bestScore(
  model: CompiledModel,
  pixels: Float32Array<ArrayBuffer>,
): Promise<number> {
  const input = new Tensor(pixels, [1, INPUT_SIDE, INPUT_SIDE, 3]);
  const outputs = await model.run(input).finally(() => input.delete());
  const arrays = outputs.map(output => output.toTypedArray());
  outputs.forEach(output => output.delete());
  const logits = arrays.find(array => array.length === ANCHORS);
  if (!logits) throw new Error('The detector gave no answer.');
  return 1 / (1 + Math.exp(-Math.max(...logits)));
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
        if ((await bestScore(model, inputFor(image, view))) >= view.threshold)
          return true;
      }
      return false;
    } finally {
      image.close();
    }
  };
}

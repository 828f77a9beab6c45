import '@tensorflow/tfjs-backend-wasm';
import {
  loadGraphModelSync,
  type GraphModel,
} from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MODEL_FILES } from './modelFiles';
import type { Raster } from './raster';
import {
  buildSkeleton,
  otherSide,
  type JointName,
  type Skeleton,
} from './skeleton';

export const INPUT_SIZE = 256;

/** Both take an RGB square of `INPUT_SIZE` and answer in its pixels. */
export interface Networks {
  findJoints(square: Raster): Skeleton;
  /** How likely each pixel is to be body, 0 to 1. */
  findMask(square: Raster): Raster;
}

// MoveNet lists the person's left joint at these indices, and the right next.
const KEYPOINTS: Record<JointName, number> = {
  shoulder: 5,
  elbow: 7,
  wrist: 9,
  hip: 11,
  knee: 13,
};

async function loadGraph(
  modelsDir: string,
  name: string,
): Promise<GraphModel<tf.io.IOHandlerSync>> {
  const graph: tf.io.ModelJSON = JSON.parse(
    await readFile(join(modelsDir, `${name}.json`), 'utf8'),
  );
  // A file this large is read into an ArrayBuffer of its own.
  const { buffer } = await readFile(join(modelsDir, `${name}.bin`));
  const specs = tf.io.getWeightSpecs(graph.weightsManifest);
  const artifacts = tf.io.getModelArtifactsForJSONSync(graph, specs, buffer);
  const model = loadGraphModelSync(tf.io.fromMemorySync(artifacts));
  // The backend has its own copy of the weights, and the model would keep this one.
  delete artifacts.weightData;
  return model;
}

const batchOf = (square: Raster): tf.Tensor =>
  tf.tensor(square.data, [1, INPUT_SIZE, INPUT_SIZE, 3], 'float32');

function readSkeleton(keypoints: Float32Array): Skeleton {
  const skeleton = buildSkeleton((name, side) => {
    const start = 3 * (KEYPOINTS[name] + (side === 'left' ? 1 : 0));
    const [y = 0, x = 0, score = 0] = keypoints.subarray(start);
    return { x: x * INPUT_SIZE, y: y * INPUT_SIZE, score };
  });
  // Without a face the model can take a front for a back.
  const facesAway = skeleton.shoulder.left.x > skeleton.shoulder.right.x;
  return facesAway
    ? buildSkeleton((name, side) => skeleton[name][otherSide(side)])
    : skeleton;
}

export async function loadNetworks(modelsDir: string): Promise<Networks> {
  await tf.setBackend('wasm');
  const joints = await loadGraph(modelsDir, MODEL_FILES.joints);
  const mask = await loadGraph(modelsDir, MODEL_FILES.mask);
  return {
    findJoints: square =>
      readSkeleton(
        tf.tidy(() => {
          const input = tf.cast(batchOf(square), 'int32');
          return (joints.execute(input) as tf.Tensor).dataSync<'float32'>();
        }),
      ),
    findMask: square => ({
      ...square,
      channels: 1,
      data: tf.tidy(() => {
        const input = tf.div(batchOf(square), 255);
        const output = mask.execute(input, 'activation_segmentation');
        return (output as tf.Tensor).dataSync<'float32'>();
      }),
    }),
  };
}

import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { FACE_MODEL_FILE } from '../src/services/photos/browserFaces/modelFiles';

const ORIGINS = `The browser's face check. Both parts are by Google, under the Apache License 2.0 below, and are copied unchanged.

${FACE_MODEL_FILE}: MediaPipe BlazeFace, full range, from the npm package @mediapipe/face_detection
litert_wasm_*: the LiteRT runtime, from the npm package @litertjs/core
`;

// LiteRT picks the second build in a browser that lacks relaxed SIMD.
const RUNTIME_FILES = [
  'litert_wasm_internal',
  'litert_wasm_compat_internal',
].flatMap(build => [`${build}.js`, `${build}.wasm`]);

export async function copyFaceModel(targetDir: string): Promise<void> {
  const runtime = join(dirname(require.resolve('@litertjs/core')), '../wasm');
  await mkdir(targetDir, { recursive: true });
  for (const file of RUNTIME_FILES) {
    await copyFile(join(runtime, file), join(targetDir, file));
  }
  await copyFile(
    require.resolve(`@mediapipe/face_detection/${FACE_MODEL_FILE}`),
    join(targetDir, FACE_MODEL_FILE),
  );
  // Neither package holds the Apache text, which TypeScript ships plain.
  const licence = await readFile(
    require.resolve('typescript/LICENSE.txt'),
    'utf8',
  );
  await writeFile(join(targetDir, 'NOTICE.txt'), `${ORIGINS}\n${licence}`);
}

import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { mirrorSides } from '../../../modules/photo-privacy';
import { deviceCaptures, stagingFile, turnedCopy } from './deviceCaptures';
import type { FaceDetector } from './faceCheck';

interface MlKitFaces {
  initialize(options: {
    performanceMode: 'accurate';
    minFaceSize: number;
  }): Promise<void>;
  detectFaces(uri: string): Promise<{ faces?: unknown } | undefined>;
}

/** Of the photo's width. ML Kit's own 0.1 would pass someone who stands far back. */
const SMALLEST_FACE = 0.04;

async function mirroredCopy(uri: string): Promise<{ uri: string }> {
  const copy = stagingFile(`mirrored-${new File(uri).name}`);
  await mirrorSides(uri, copy.uri);
  return copy;
}

/** ML Kit looks for whole, upright faces, so it is also shown these copies. */
const COPIES: ((uri: string) => Promise<{ uri: string }>)[] = [
  mirroredCopy,
  ...[90, 180, 270].map(degrees => (uri: string) => turnedCopy(uri, degrees)),
];

/** Calls the native module itself: its package's class hides errors, which would read as "no face". */
export async function loadFaceDetector(): Promise<FaceDetector> {
  const mlKit = requireNativeModule<MlKitFaces>('RNMLKitFaceDetection');
  await mlKit.initialize({
    performanceMode: 'accurate',
    minFaceSize: SMALLEST_FACE,
  });

  async function detect(uri: string): Promise<boolean> {
    const faces = (await mlKit.detectFaces(uri))?.faces;
    if (!Array.isArray(faces)) throw new Error('The detector gave no answer.');
    return faces.length > 0;
  }

  return async uri => {
    if (await detect(uri)) return true;
    for (const makeCopy of COPIES) {
      const copy = (await makeCopy(uri)).uri;
      if (await detect(copy).finally(() => deviceCaptures.destroy(copy)))
        return true;
    }
    return false;
  };
}

import { requireNativeModule } from 'expo';

interface MlKitFaces {
  initialize(options: {
    performanceMode: 'accurate';
    minFaceSize: number;
  }): Promise<void>;
  detectFaces(uri: string): Promise<{ faces?: unknown } | undefined>;
}

export type FaceDetector = (uri: string) => Promise<boolean>;

/** Of the photo's width. ML Kit's own 0.1 would pass someone who stands far back. */
const SMALLEST_FACE = 0.04;

/** Calls the native module itself: its package's class hides errors, which would read as "no face". */
export async function loadFaceDetector(): Promise<FaceDetector> {
  const mlKit = requireNativeModule<MlKitFaces>('RNMLKitFaceDetection');
  await mlKit.initialize({
    performanceMode: 'accurate',
    minFaceSize: SMALLEST_FACE,
  });
  return async uri => {
    const faces = (await mlKit.detectFaces(uri))?.faces;
    if (!Array.isArray(faces)) throw new Error('The detector gave no answer.');
    return faces.length > 0;
  };
}

import { loadFaceDetector, type FaceDetector } from './faceDetector';

export type FaceVerdict = 'clear' | 'face' | 'unchecked';

const TRIES = 2;
const PATIENCE_MS = 20_000;

let loading: Promise<FaceDetector> | undefined;

/** A failed load is forgotten, so that the next check tries again. */
function detector(): Promise<FaceDetector> {
  return (loading ??= loadFaceDetector().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));
}

function detectInTime(uri: string): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS, new Error('Timed out.'));
    void detector()
      .then(hasFace => hasFace(uri))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Loads the detector while the user is still getting into place. */
export function warmFaceCheck(): void {
  detector().catch(() => {});
}

/** Only a detector's own "no face" is clear. */
export async function checkForFace(uri: string): Promise<FaceVerdict> {
  for (let tried = 0; tried < TRIES; tried += 1) {
    try {
      return (await detectInTime(uri)) ? 'face' : 'clear';
    } catch {
      continue;
    }
  }
  return 'unchecked';
}

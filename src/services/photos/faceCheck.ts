export type FaceVerdict = 'clear' | 'face' | 'unchecked';

/** Resolves to whether the picture shows a face, and rejects if it cannot tell. */
export type FaceDetector = (uri: string) => Promise<boolean>;

export interface FaceCheck {
  /** Loads the detector while the user is still getting into place. */
  warmUp(): void;
  /** Only a detector's own "no face" is clear. */
  check(uri: string): Promise<FaceVerdict>;
}

const TRIES = 2;
const TIME_LIMIT_MS = 20_000;

function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, TIME_LIMIT_MS, new Error('Timed out.'));
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createFaceCheck(load: () => Promise<FaceDetector>): FaceCheck {
  let loading: Promise<FaceDetector> | undefined;

  /** A load that fails or stalls is forgotten, so that the next check starts another. */
  function detector(): Promise<FaceDetector> {
    return (loading ??= inTime(load()).catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
  }

  return {
    warmUp: () => void detector().catch(() => {}),

    async check(uri) {
      for (let tried = 0; tried < TRIES; tried += 1) {
        try {
          const hasFace = await detector();
          return (await inTime(hasFace(uri))) ? 'face' : 'clear';
        } catch {
          continue;
        }
      }
      return 'unchecked';
    },
  };
}

import type { Services } from '../../src/services/services';

/** A camera that is allowed, sees a lit body with no face, and writes no file, on a device with no lock. */
export function createLocalPhotoServices(): Pick<
  Services,
  'camera' | 'captures' | 'faceCheck' | 'lock'
> {
  return {
    camera: { readPermission: async () => 'granted', ask: async () => true },
    captures: {
      prepare: async uri => ({
        uri,
        thumbnailUri: uri,
        widthPx: 1080,
        heightPx: 1440,
      }),
      brightnessOf: async () => 128,
      destroy: () => {},
      sweep: () => {},
      hasRoom: () => true,
      clearCaches: async () => {},
    },
    faceCheck: { warmUp: () => {}, check: async () => 'clear' },
    lock: null,
  };
}

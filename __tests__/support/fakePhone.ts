// Import this first: it swaps the phone's native photo modules for fakes.
import { randomUUID } from 'node:crypto';
import type { PreparedPhoto } from '../../src/services/photos/photoFiles';
import { CACHE, disk } from './fakeFileSystem';

export { CACHE, disk };

/** What the fake camera and manipulator keep in a file. */
export interface Picture {
  shows: string;
  width: number;
  height: number;
  /** Stored lying down, with a tag that says to turn it. */
  sideways?: boolean;
  /** How far its subject is turned, clockwise. */
  degrees?: number;
  /** It was once shrunk to less than half in one step, as Android does badly. */
  grainy?: boolean;
}

export const pictureAt = (uri: string): Picture =>
  JSON.parse(disk.files.get(uri) ?? '');

const store = (folder: string, picture: Picture) =>
  disk.write(`${CACHE}/${folder}/${randomUUID()}.jpg`, JSON.stringify(picture));

export const captureOf = async (shows: string, shape: Partial<Picture> = {}) =>
  store('Camera', { shows, width: 3024, height: 4032, ...shape });

export const preparedOf = (shows: string): PreparedPhoto => ({
  uri: store('ImageManipulator', { shows, width: 1080, height: 1440 }),
  thumbnailUri: store('ImageManipulator', { shows, width: 240, height: 320 }),
  widthPx: 1080,
  heightPx: 1440,
});

function mockManipulate(source: string | Picture) {
  let { shows, degrees, grainy, sideways, ...stored } =
    typeof source === 'string' ? pictureAt(source) : source;
  let [width, height] = sideways
    ? [stored.height, stored.width]
    : [stored.width, stored.height];
  const context = {
    release() {},
    resize(side: Partial<Picture>) {
      const scale = side.width ? side.width / width : side.height! / height;
      if (scale < 0.5) grainy = true;
      [width, height] = [Math.ceil(width * scale), Math.ceil(height * scale)];
      return context;
    },
    rotate(more: number) {
      degrees = ((degrees ?? 0) + more) % 360;
      return context;
    },
    async renderAsync() {
      const picture = { shows, degrees, grainy, width, height };
      const saveAsync = async () => ({
        ...picture,
        uri: store('ImageManipulator', picture),
      });
      return { ...picture, saveAsync, release() {} };
    },
  };
  return context;
}

export const mlKit = { initialize: jest.fn(), detectFaces: jest.fn() };
export const photoPrivacy = {
  excludeFromBackup: jest.fn(),
  coverInAppSwitcher: jest.fn(),
  meanBrightness: jest.fn(),
  mirrorSides: jest.fn(),
};
export const imageCaches = {
  clearMemoryCache: jest.fn(),
  clearDiskCache: jest.fn(),
};
export const nativeModules = new Map<string, object>();
const mockPhone = { imageCaches, nativeModules };

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: mockManipulate },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image', () => ({
  Image: Object.assign(
    (props: object) => require('react').createElement('ExpoImage', props),
    mockPhone.imageCaches,
  ),
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name: string) =>
    mockPhone.nativeModules.get(name) ?? null,
  requireNativeModule: (name: string) =>
    mockPhone.nativeModules.get(name) ??
    jest.requireActual('expo').requireNativeModule(`Absent${name}`),
}));

beforeEach(() => {
  disk.reset();
  nativeModules
    .set('RNMLKitFaceDetection', mlKit)
    .set('PhotoPrivacy', photoPrivacy);
  [mlKit, photoPrivacy, imageCaches]
    .flatMap(Object.values)
    .forEach(call => call.mockReset());
  // Like ML Kit, it finds only a whole face that is upright.
  mlKit.detectFaces.mockImplementation(async (uri: string) => {
    const { shows, degrees } = pictureAt(uri);
    return { faces: shows === 'a face' && !degrees ? [{}] : [] };
  });
  photoPrivacy.meanBrightness.mockImplementation(async (uri: string) =>
    pictureAt(uri).shows === 'darkness' ? 2 : 120,
  );
  photoPrivacy.mirrorSides.mockImplementation(
    async (uri: string, destination: string) => {
      const picture = pictureAt(uri);
      const shows = picture.shows.replace('half a face', 'a face');
      disk.write(destination, JSON.stringify({ ...picture, shows }));
    },
  );
});

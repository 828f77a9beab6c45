import {
  CACHE,
  captureOf,
  disk,
  mlKit,
  nativeModules,
  photoPrivacy,
  type Picture,
} from '../../support/fakePhone';
import {
  createFaceCheck,
  type FaceCheck,
} from '../../../src/services/photos/faceCheck';
import { loadFaceDetector } from '../../../src/services/photos/faceDetector';

let faceCheck: FaceCheck;
const check = async (shows = 'a body', shape: Partial<Picture> = {}) =>
  faceCheck.check(await captureOf(shows, shape));

beforeEach(() => {
  faceCheck = createFaceCheck(loadFaceDetector);
});
afterEach(() => jest.useRealTimers());

test('a face is found and a body is clear, by one detector in accurate mode', async () => {
  expect([await check('a face'), await check('a body')]).toEqual([
    'face',
    'clear',
  ]);
  expect(mlKit.initialize.mock.calls).toEqual([
    [expect.objectContaining({ performanceMode: 'accurate' })],
  ]);
});

test.each([
  ['throws', () => Promise.reject(new Error('Failed.'))],
  ['returns nothing', async () => undefined],
  ['returns no list', async () => ({})],
])(
  'a detector that %s twice leaves the photo unchecked',
  async (_, detectFaces) => {
    mlKit.detectFaces.mockImplementation(detectFaces);
    expect(await check()).toBe('unchecked');
    expect(mlKit.detectFaces).toHaveBeenCalledTimes(2);
  },
);

test('a detector that fails once still finds the face', async () => {
  mlKit.detectFaces.mockRejectedValueOnce(new Error('Failed.'));
  expect(await check('a face')).toBe('face');
});

test('a detector that never answers leaves the photo unchecked', async () => {
  jest.useFakeTimers();
  mlKit.detectFaces.mockReturnValue(new Promise(() => {}));
  const verdict = check();
  await jest.runAllTimersAsync();
  expect(await verdict).toBe('unchecked');
});

test('a missing detector is not remembered', async () => {
  nativeModules.delete('RNMLKitFaceDetection');
  expect(await check('a face')).toBe('unchecked');
  nativeModules.set('RNMLKitFaceDetection', mlKit);
  expect(await check('a face')).toBe('face');
});

test.each([
  ['a face', 90, 'face'],
  ['a face', 180, 'face'],
  ['a face', 270, 'face'],
  ['half a face', 0, 'face'],
  ['a body', 90, 'clear'],
])(
  '%s turned by %i° is "%s", and no copy of it is left',
  async (shows, degrees, verdict) => {
    expect(await check(shows, { degrees })).toBe(verdict);
    expect(disk.under(CACHE)).toHaveLength(1);
  },
);

test('a photo is not clear unless every copy of it was looked at', async () => {
  photoPrivacy.mirrorSides.mockRejectedValue(new Error('No space.'));
  expect(await check()).toBe('unchecked');
});

test('a load that stalls is not waited for again', async () => {
  jest.useFakeTimers();
  mlKit.initialize.mockReturnValueOnce(new Promise(() => {}));
  const verdict = check();
  await jest.runAllTimersAsync();
  expect(await verdict).toBe('clear');
});

import { mlKit, nativeModules, preparedOf } from '../../support/fakePhone';

type FaceCheck = typeof import('../../../src/services/photos/faceCheck');
let check: (shows?: string) => ReturnType<FaceCheck['checkForFace']>;

beforeEach(() => {
  // The module keeps its detector once loaded.
  jest.isolateModules(() => {
    const {
      checkForFace,
    }: FaceCheck = require('../../../src/services/photos/faceCheck');
    check = (shows = 'a body') => checkForFace(preparedOf(shows).uri);
  });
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

import { deviceCamera } from '../../../src/services/camera/deviceCamera';
import { Camera } from '../../support/fakeCamera';

test.each([
  [{ granted: true, canAskAgain: true }, 'granted', 0],
  [{ granted: false, canAskAgain: true }, 'askable', 1],
  [{ granted: false, canAskAgain: false }, 'denied', 1],
])(
  '%j reads as %s, and opening the camera makes %i requests',
  async (answer, permission, requests) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(answer);
    Camera.requestCameraPermissionsAsync.mockReset().mockResolvedValue(answer);

    expect(await deviceCamera.readPermission()).toBe(permission);
    expect(await deviceCamera.ask()).toBe(answer.granted);
    expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(
      requests,
    );
  },
);

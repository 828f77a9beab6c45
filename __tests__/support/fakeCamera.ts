// Stands in for expo-camera.
import { createElement, useImperativeHandle, type Ref } from 'react';

/** Resolves to the capture's file. */
export const takePicture = jest.fn(async () => ({ uri: 'file:///capture' }));

export const Camera = {
  getCameraPermissionsAsync: jest.fn(async () => ({
    granted: true,
    canAskAgain: true,
  })),
  requestCameraPermissionsAsync: jest.fn(),
};

export function CameraView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: takePicture }));
  return createElement('CameraView', { ...props, testID: 'camera' });
}

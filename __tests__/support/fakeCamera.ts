import { createElement, useImperativeHandle, type Ref } from 'react';
import { captureOf } from './fakePhone';

export const takePicture = jest.fn(async () => ({
  uri: await captureOf('a body'),
}));

export const Camera = {
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};

export function CameraView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: takePicture }));
  return createElement('CameraView', { ...props, testID: 'camera' });
}

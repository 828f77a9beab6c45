import { useEffect } from 'react';
import { create } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import type { CameraAccess, CameraPermission } from '../services/camera/camera';

/** Shared, so that an answer given on the camera screen shows on Today. */
export const cameraPermission = create<CameraPermission>(() => 'askable');

export function refreshCameraPermission(camera: CameraAccess): void {
  // Some browsers cannot say, and then the answer comes when the camera opens.
  camera.readPermission().then(cameraPermission.setState, () => {});
}

export function useCameraAccess(): Pick<CameraAccess, 'openSettings'> & {
  /** The user has refused the camera, and only the system's settings can change that. */
  denied: boolean;
} {
  const { camera, onForeground } = useServices();
  useEffect(() => {
    refreshCameraPermission(camera);
    return onForeground(() => refreshCameraPermission(camera));
  }, [camera, onForeground]);
  return {
    denied: cameraPermission(permission => permission === 'denied'),
    openSettings: camera.openSettings,
  };
}

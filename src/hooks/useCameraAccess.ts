import { useEffect } from 'react';
import { create } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import {
  openCameraSettings,
  readCameraPermission,
} from '../services/camera/cameraPermission';
import type { CameraPermission } from '../services/camera/cameraTerms';

export interface CameraAccess {
  /** The user has refused the camera, and only the system's settings can change that. */
  denied: boolean;
  /** Undefined in a browser, which cannot open its settings. */
  openSettings?: () => void;
}

/** Shared, so that an answer given on the camera screen shows on Today. */
export const cameraPermission = create<CameraPermission>(() => 'askable');

export function refreshCameraPermission(): void {
  // A browser that will not say is found out when the camera opens.
  readCameraPermission().then(cameraPermission.setState, () => {});
}

export function useCameraAccess(): CameraAccess {
  const { onForeground } = useServices();
  useEffect(() => {
    refreshCameraPermission();
    return onForeground(refreshCameraPermission);
  }, [onForeground]);
  return {
    denied: cameraPermission(permission => permission === 'denied'),
    openSettings: openCameraSettings,
  };
}

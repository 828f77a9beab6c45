import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { CameraPermission } from './cameraTerms';

/** Never asks the user. */
export async function readCameraPermission(): Promise<CameraPermission> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const openCameraSettings: (() => void) | undefined = () =>
  void openSettings();

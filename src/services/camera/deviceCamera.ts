import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { CameraPermission } from './cameraTerms';

/** Never asks the user. */
export async function readCameraPermission(): Promise<CameraPermission> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Android pauses the app for a request even when it has nothing to ask, so that is checked first. */
export async function askForCamera(): Promise<boolean> {
  if ((await readCameraPermission()) === 'granted') return true;
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export const openCameraSettings: (() => void) | undefined = () =>
  void openSettings();

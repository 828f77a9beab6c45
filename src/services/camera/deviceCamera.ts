import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { CameraAccess, CameraPermission } from './camera';

async function readPermission(): Promise<CameraPermission> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

export const deviceCamera: CameraAccess = {
  readPermission,
  async ask() {
    // Android pauses the app for a request even when it has nothing to ask.
    if ((await readPermission()) === 'granted') return true;
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  openSettings: () => void openSettings(),
};

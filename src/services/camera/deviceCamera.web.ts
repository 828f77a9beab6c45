import type { CameraPermission } from './cameraTerms';

export async function readCameraPermission(): Promise<CameraPermission> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'prompt' ? 'askable' : state;
}

export const openCameraSettings: (() => void) | undefined = undefined;

export interface CameraAccess {
  /** The user has refused the camera, and only the system's settings can change that. */
  denied: boolean;
  /** Undefined in a browser, which cannot open its settings. */
  openSettings?: () => void;
}

export function useCameraAccess(): CameraAccess {
  return { denied: false };
}

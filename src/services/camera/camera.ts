/** `askable`: not granted, and the system would still show its question. */
export type CameraPermission = 'granted' | 'askable' | 'denied';

export type CameraFault = 'denied' | 'missing' | 'busy' | 'insecure';

/** The permission to use the camera. The preview itself is a view: see `Viewfinder`. */
export interface CameraAccess {
  /** Never asks the user. */
  readPermission(): Promise<CameraPermission>;
  /** Resolves to whether the camera may be opened. */
  ask(): Promise<boolean>;
  /** Absent in a browser, which cannot open its settings. */
  openSettings?(): void;
}

/** `askable`: not granted, and the system would still show its question. */
export type CameraPermission = 'granted' | 'askable' | 'denied';

export type CameraFault = 'denied' | 'missing' | 'busy' | 'insecure';

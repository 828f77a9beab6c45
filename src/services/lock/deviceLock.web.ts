import type { DeviceLock } from './deviceLock';

/** A browser cannot ask for the device's passcode. */
export const deviceLock: DeviceLock | null = null;

import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

export type LockAnswer = 'passed' | 'refused' | 'no_passcode';

/** The phone's own check of its owner: Face ID, a fingerprint or the passcode. */
export interface DeviceLock {
  hasPasscode(): Promise<boolean>;
  /** Shows the system's prompt, with the reason as its title. */
  ask(reason: string): Promise<LockAnswer>;
}

/** `isEnrolledAsync` would ignore a phone that has a passcode and no biometrics. */
async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) > SecurityLevel.NONE;
}

export const deviceLock: DeviceLock | null = {
  hasPasscode,
  async ask(reason) {
    const { success } = await authenticateAsync({ promptMessage: reason });
    if (success) return 'passed';
    // iOS and Android name a removed passcode differently, and iOS uses Android's name for a missing fingerprint.
    return (await hasPasscode()) ? 'refused' : 'no_passcode';
  },
};

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../../services/foreground';
import type { LockAnswer } from '../../services/lock/deviceLock';
import type { Services } from '../../services/services';
import type { Profile } from '../profile';
import type { StoredValue } from '../storage/storedValue';

export interface PhotoLockState {
  /** Photos are hidden until `unlock` passes. */
  locked: boolean;
  /** The one offer of the lock is on screen. */
  offering: boolean;
}

/** Keeps photos and deletes behind the phone's own lock, for a user who has turned that on. */
export interface PhotoLock {
  state: StoreApi<PhotoLockState>;
  /** Shows the photos until the app next goes to the background. */
  unlock(): Promise<void>;
  /** Asks each time, even while the photos are unlocked. */
  mayDelete(): Promise<boolean>;
  /** Turning it on and turning it off both ask first. */
  turn(on: boolean): Promise<void>;
  /** Starts the offer, unless it was made before or this device cannot lock. */
  offer(): Promise<void>;
  declineOffer(): void;
}

export function createPhotoLock(
  profile: StoredValue<Profile>,
  {
    lock,
    onBackground,
    reportError,
  }: Pick<Services, 'lock' | 'onBackground' | 'reportError'>,
): PhotoLock {
  const isOn = (): boolean => !!lock && !!profile.state.getState().photoLock;
  const state = createStore(() => ({ locked: isOn(), offering: false }));
  let prompting = false;
  let leftDuringPrompt = false;
  let stopWatching: Unsubscribe | undefined;

  function lockAgain(): void {
    stopWatching?.();
    stopWatching = undefined;
    state.setState({ locked: isOn() });
  }

  function showPhotos(): void {
    state.setState({ locked: false });
    stopWatching ??= onBackground(() => {
      // Android's passcode screen sends the app to the background too.
      if (prompting) leftDuringPrompt = true;
      else lockAgain();
    });
  }

  async function ask(reason: string): Promise<LockAnswer> {
    // The second tap of a double tap must not run its action again.
    if (!lock || prompting) return 'refused';
    [prompting, leftDuringPrompt] = [true, false];
    const answer = await lock.ask(reason).catch((error: unknown) => {
      reportError(error);
      return 'refused' as const;
    });
    prompting = false;
    if (leftDuringPrompt && answer === 'refused') lockAgain();
    return answer;
  }

  /** A phone whose passcode was removed has nothing to ask for, and must not keep the photos for ever. */
  const isOwner = async (reason: string): Promise<boolean> =>
    (await ask(reason)) !== 'refused';

  return {
    state,

    async unlock() {
      if (await isOwner('Unlock your photos')) showPhotos();
    },

    mayDelete: async () => !isOn() || isOwner('Confirm the delete'),

    async turn(on) {
      const allowed = on
        ? (await ask('Turn on the photo lock')) === 'passed'
        : await isOwner('Turn off the photo lock');
      if (!allowed) return;
      showPhotos();
      state.setState({ offering: false });
      await profile.update({ photoLock: on, lockOffered: true });
    },

    async offer() {
      if (profile.state.getState().lockOffered || isOn()) return;
      if (!(await lock?.hasPasscode())) return;
      state.setState({ offering: true });
      await profile.update({ lockOffered: true });
    },

    declineOffer: () => state.setState({ offering: false }),
  };
}

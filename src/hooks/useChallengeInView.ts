import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { useUser } from '../contexts/UserContext';
import type { ChallengeState } from '../store/challenge/challengeState';

const ignoreChanges = () => (): void => {};

/** The whole state, held still while the screen is out of view, so that a hidden tab slows nothing on Today. */
export function useChallengeInView(): ChallengeState {
  const store = useUser().challenge.state;
  const focused = useIsFocused();
  const { subscribe, getState } = useMemo(() => {
    const lastSeen = store.getState();
    return focused
      ? store
      : { subscribe: ignoreChanges, getState: () => lastSeen };
  }, [focused, store]);
  return useSyncExternalStore(subscribe, getState);
}

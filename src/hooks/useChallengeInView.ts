import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useUser } from '../contexts/UserContext';
import type { ChallengeState } from '../store/challenge/challengeState';

const ignoreChanges = () => (): void => {};

/** The whole state, followed only while the screen is in view, so that a hidden tab costs a checklist tap nothing. */
export function useChallengeInView(): ChallengeState {
  const { subscribe, getState } = useUser().challenge.state;
  return useSyncExternalStore(
    useIsFocused() ? subscribe : ignoreChanges,
    getState,
  );
}

import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../store/account/session';
import { afterPaint } from './afterPaint';
import { loadIconSets } from './useIconSets';

/** Each time the session has a new screen up, starts the work that was waiting. The splash stays until the icons show. */
export function useAfterFirstFrame(session: Session): void {
  const current = useStore(session.state);
  useEffect(() => {
    if (current.status === 'loading') return undefined;
    return afterPaint(() => {
      void loadIconSets().then(hideSplash, hideSplash);
      session.beginBackgroundWork();
    });
  }, [session, current]);
}

import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../store/account/session';
import { afterPaint } from './afterPaint';

/** Each time the session has a new screen up, drops the splash and starts the work that was waiting. */
export function useAfterFirstFrame(session: Session): void {
  const current = useStore(session.state);
  useEffect(() => {
    if (current.status === 'loading') return undefined;
    return afterPaint(() => {
      hideSplash();
      session.beginBackgroundWork();
    });
  }, [session, current]);
}

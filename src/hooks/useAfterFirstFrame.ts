import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../store/account/session';

/** Each time the session has a new screen up, drops the splash and starts the work that was waiting. */
export function useAfterFirstFrame(session: Session): void {
  const current = useStore(session.state);
  useEffect(() => {
    if (current.status === 'loading') return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A frame's callback runs before it is painted, and a timer set from there runs after.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => {
        hideSplash();
        session.beginBackgroundWork();
      });
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [session, current]);
}

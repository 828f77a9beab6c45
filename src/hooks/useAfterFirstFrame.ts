import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../store/account/session';
import { loadIconSets } from './useIconSets';

/** Calls back once the next frame is on screen, unless the returned function is called first. */
function afterPaint(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A frame's callback runs before it is painted, and a timer set from there runs after.
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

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

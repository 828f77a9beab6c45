import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import { afterPaint } from './afterPaint';

/** A store's state, a frame behind it, so that a tapped row is drawn before anything else that the tap changes. */
export function useAfterPaint<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    const show = (): void => startTransition(() => setState(store.getState()));
    let cancel = afterPaint(show);
    const unsubscribe = store.subscribe(() => {
      cancel();
      cancel = afterPaint(show);
    });
    return () => {
      unsubscribe();
      cancel();
    };
  }, [store]);
  return state;
}

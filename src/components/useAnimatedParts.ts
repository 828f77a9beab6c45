import { useEffect } from 'react';
import { create } from 'zustand';

type AnimatedParts = typeof import('./animatedParts');

const useLoadedParts = create<AnimatedParts | undefined>(() => undefined);

/** Offline in a browser this can fail. The next caller tries again. */
function loadAnimatedParts(): void {
  import('./animatedParts').then(
    parts => useLoadedParts.setState(parts, true),
    () => {},
  );
}

/** Undefined until they have loaded, so the caller shows something plain meanwhile. */
export function useAnimatedParts(): AnimatedParts | undefined {
  useEffect(loadAnimatedParts, []);
  return useLoadedParts();
}

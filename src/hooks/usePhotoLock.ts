import { useStore } from 'zustand';
import { useUser } from '../contexts/UserContext';

export function usePhotosLocked(): boolean {
  return useStore(useUser().lock.state, ({ locked }) => locked);
}

/** Wraps a delete so that the photo lock, when it is on, asks first. A cancelled prompt deletes nothing. */
export function useLockedDelete<Args extends unknown[]>(
  remove: (...args: Args) => unknown,
): (...args: Args) => Promise<void> {
  const { lock } = useUser();
  return async (...args) => {
    if (await lock.mayDelete()) await remove(...args);
  };
}

import { useEffectEvent, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';
import { noteScreenChange } from './useTapGuard';

interface QueuedOverlay {
  id: string;
  dismiss(): void;
}

/** The sheets and menus that are rendered, oldest first. Only the first is shown. */
export const useOverlayQueue = create<QueuedOverlay[]>(() => []);

/** Joins the queue for as long as the caller is mounted. True once it is the caller's turn. */
export function useOverlayTurn(onDismiss: () => void): boolean {
  const id = useId();
  const dismiss = useEffectEvent(onDismiss);
  useLayoutEffect(() => {
    const overlay = { id, dismiss: () => dismiss() };
    useOverlayQueue.setState(queue => [...queue, overlay], true);
    noteScreenChange();
    return () => {
      useOverlayQueue.setState(
        queue => queue.filter(other => other !== overlay),
        true,
      );
      noteScreenChange();
    };
  }, [id]);
  return useOverlayQueue(queue => queue[0]?.id === id);
}

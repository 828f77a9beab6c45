import { useStore } from 'zustand';
import { useUser } from '../contexts/UserContext';
import { syncStatusOf } from '../store/sync/syncStatus';

/** Whether queued scores are waiting for a connection. */
export function useCutOff(): boolean {
  return useStore(syncStatusOf(useUser().challenge), status => status.cutOff);
}

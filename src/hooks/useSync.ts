import { useStore } from 'zustand';
import { useUser } from '../contexts/UserContext';
import type { SyncState } from '../store/sync/syncStatus';

export function useSync<Slice>(select: (state: SyncState) => Slice): Slice {
  return useStore(useUser().sync.state, select);
}

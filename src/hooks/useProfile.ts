import { useStore } from 'zustand';
import { useUser } from '../contexts/UserContext';
import type { Profile } from '../store/profile';

export function useProfile<Slice>(select: (profile: Profile) => Slice): Slice {
  return useStore(useUser().profile.state, select);
}

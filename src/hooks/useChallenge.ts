import { useStore } from 'zustand';
import { useUser } from '../contexts/UserContext';
import type { ChallengeState } from '../store/challenge/challengeState';

export function useChallenge<Slice>(
  select: (state: ChallengeState) => Slice,
): Slice {
  return useStore(useUser().challenge.state, select);
}

import type { Attempt } from '../rules/model';
import { attemptById } from '../store/challenge/challengeState';
import { useChallenge } from './useChallenge';

export function useAttempt(id: string): Attempt | undefined {
  return useChallenge(state => attemptById(state, id));
}

import { useUser } from '../contexts/UserContext';
import { retryScore } from '../rules/scoreTransitions';

export function useRetryScore(): (
  attemptId: string,
  dayNumber: number,
) => void {
  const { challenge } = useUser();
  return (attemptId, dayNumber) =>
    void challenge.update(attemptId, attempt => retryScore(attempt, dayNumber));
}

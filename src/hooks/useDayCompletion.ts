import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import { dayStatus } from '../rules/days';
import { isLive } from '../rules/standing';
import { latestAttempt } from '../store/challenge/challengeState';
import { useOpenDay } from './useOpenDay';

/**
 * The number of a day that has just become complete, until dismissed. It waits
 * for Today to be in view, since the last task is often the photo. The final
 * day opens the finish screen instead.
 */
export function useDayCompletion(): {
  dayNumber: number | null;
  dismiss(): void;
} {
  const { challenge } = useUser();
  const { playHaptic } = useServices();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const completeDay =
    useOpenDay((day, { mode }) =>
      dayStatus(mode, day) === 'complete' ? day.dayNumber : null,
    ) ?? null;
  const [seen, setSeen] = useState(completeDay);
  if (completeDay === null && seen !== null) setSeen(null);

  const dayNumber = focused && completeDay !== seen ? completeDay : null;
  const dismiss = useCallback(() => setSeen(completeDay), [completeDay]);

  useEffect(() => {
    const attempt = latestAttempt(challenge.state.getState());
    if (dayNumber === null || !attempt) return undefined;
    playHaptic('success');
    if (!isLive(attempt))
      navigation.navigate('Finish', { attemptId: attempt.id });
    return navigation.addListener('blur', dismiss);
  }, [dayNumber, dismiss, challenge, navigation, playHaptic]);

  return { dayNumber, dismiss };
}

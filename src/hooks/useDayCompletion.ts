import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import { dayStatus } from '../rules/days';
import { isLive } from '../rules/standing';
import { latestAttempt } from '../store/challenge/challengeState';
import { useOpenDay } from './useOpenDay';

const MOMENT_MS = 1800;

/**
 * The number of a day that has just become complete, for a moment. It waits for
 * Today to be in view, since the last task is often the photo. The final day
 * opens the finish screen too.
 */
export function useDayCompletion(): number | undefined {
  const { challenge } = useUser();
  const { playHaptic } = useServices();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const completeDay = useOpenDay((day, { rules }) =>
    dayStatus(rules, day) === 'complete' ? day.dayNumber : undefined,
  );
  const [seen, setSeen] = useState(completeDay);
  const [celebrated, setCelebrated] = useState<number>();
  if (completeDay !== seen && (focused || completeDay === undefined)) {
    setSeen(completeDay);
    setCelebrated(completeDay);
  }

  useEffect(() => {
    const attempt = latestAttempt(challenge.state.getState());
    if (celebrated === undefined || !attempt) return undefined;
    playHaptic('success');
    if (!isLive(attempt))
      navigation.navigate('Finish', { attemptId: attempt.id });
    const timer = setTimeout(() => setCelebrated(undefined), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [celebrated, challenge, navigation, playHaptic]);

  return celebrated;
}

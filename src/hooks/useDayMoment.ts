import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import { dayStatus, isEmpty } from '../rules/days';
import { milestoneOf } from '../rules/milestones';
import type { Attempt } from '../rules/model';
import { isLive } from '../rules/standing';
import { latestAttempt } from '../store/challenge/challengeState';
import { useOpenDay, useUnsaved } from './useOpenDay';

const MOMENT_MS = 1800;
const MILESTONE_MS = 2800;

/**
 * The attempt, for a moment after its open day is completed and stored, and when
 * its last day begins. It waits for Today to be in view, since the last task is
 * often the photo. Completing the last day opens the finish instead.
 */
export function useDayMoment(): Attempt | undefined {
  const { challenge, writer } = useUser();
  const { playHaptic } = useServices();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const unsaved = useUnsaved();
  const occasion = useOpenDay((day, { rules }) => {
    if (dayStatus(rules, day) === 'complete') return 'done';
    return day.dayNumber === rules.lengthDays && isEmpty(day)
      ? 'lastDay'
      : undefined;
  });
  // A day that was already complete at launch has had its moment.
  const marked = useRef<typeof occasion>(
    occasion === 'done' ? occasion : undefined,
  );
  const [shown, setShown] = useState<Attempt>();

  useEffect(() => {
    if (!occasion && marked.current === 'done') marked.current = undefined;
    if (!occasion || occasion === marked.current || !focused || unsaved)
      return undefined;
    let wanted = true;
    void writer.flush().then(stored => {
      const attempt = latestAttempt(challenge.state.getState());
      if (!stored || !wanted || !attempt) return;
      marked.current = occasion;
      playHaptic('success');
      if (isLive(attempt)) setShown(attempt);
      else navigation.navigate('Finish', { attemptId: attempt.id });
    });
    return () => {
      wanted = false;
      setShown(undefined);
    };
  }, [occasion, focused, unsaved, challenge, writer, navigation, playHaptic]);

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(
      () => setShown(undefined),
      milestoneOf(shown) ? MILESTONE_MS : MOMENT_MS,
    );
    return () => clearTimeout(timer);
  }, [shown]);

  return occasion && shown;
}

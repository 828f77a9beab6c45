import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import type { Mode } from '../rules/modes';
import { startOutlook } from '../rules/outlook';
import { latestAttempt } from '../store/challenge/challengeState';

export interface Starter {
  /** Starts now, and leads on to the Day 1 photo. */
  start(mode: Mode): void;
  /** The same, unless little of today is left: then Mode Detail explains the choice. */
  startAgain(mode: Mode): void;
}

export function useStartAttempt(): Starter {
  const { challenge, reminders } = useUser();
  const { clock } = useServices();
  const navigation = useNavigation();
  // Fixed when the screen opens, so that a second tap finds it changed and does nothing.
  const [seenId] = useState(
    () => latestAttempt(challenge.state.getState())?.id,
  );

  async function start(mode: Mode): Promise<void> {
    const attempt = challenge.start(mode, seenId);
    if (!attempt) return;
    navigation.navigate('Tabs', { screen: 'TodayTab' }, { pop: true });
    // One system question at a time: the camera asks its own next.
    await reminders.askPermission();
    navigation.navigate('Camera', { date: attempt.startDate });
  }

  return {
    start: mode => void start(mode),
    startAgain(mode) {
      if (startOutlook(mode, clock()).isLate)
        navigation.navigate('ModeDetail', { mode });
      else void start(mode);
    },
  };
}

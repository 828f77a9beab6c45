import { useNavigation } from '@react-navigation/native';
import { useUser } from '../contexts/UserContext';
import type { Mode } from '../rules/modes';
import { startOutlook, startWarnings } from '../rules/outlook';
import {
  startRun,
  suggestedPlan,
  waitForFullDay,
  type StartPlan,
} from '../store/account/starting';
import { latestAttempt } from '../store/challenge/challengeState';
import { useChallenge } from './useChallenge';

export interface Starter {
  /** Starts now and leads on to the Day 1 photo. False if the run on screen had changed, and nothing started. */
  start(plan: StartPlan): boolean;
  wait(plan: StartPlan): void;
  /** Starts in one tap with the last targets, unless there is something to ask first: Mode Detail then asks it. */
  startAgain(mode: Mode): void;
  /** The same for the profile's `waitingStart`. */
  startWaiting(): void;
}

export function useStartAttempt(): Starter {
  const user = useUser();
  const { challenge, profile, reminders } = user;
  const navigation = useNavigation();
  const seenId = useChallenge(state => latestAttempt(state)?.id);
  const showToday = (): void =>
    navigation.navigate('Tabs', { screen: 'TodayTab' }, { pop: true });

  function start(plan: StartPlan): boolean {
    const attempt = startRun(user, plan, seenId);
    if (!attempt) return false;
    showToday();
    // One system question at a time: the camera asks its own next.
    void reminders
      .askPermission()
      .then(() => navigation.navigate('Camera', { date: attempt.startDate }));
    return true;
  }

  function startOrAsk(mode: Mode): void {
    const moment = challenge.catchUp();
    const state = challenge.state.getState();
    const latest = latestAttempt(state);
    if (latest?.id !== seenId) return;
    const asks =
      startOutlook(mode, moment).isLate ||
      startWarnings(latest, moment, state.clockSkewMs).length > 0;
    if (asks) navigation.navigate('ModeDetail', { mode });
    else start(suggestedPlan(user, mode));
  }

  return {
    start,
    wait(plan) {
      waitForFullDay(user, plan);
      showToday();
      void reminders.askPermission();
    },
    startAgain(mode) {
      challenge.answerMisses();
      const { early_wake, no_scrolling } = suggestedPlan(user, mode).targets;
      if (mode === 'winter' && !(early_wake && no_scrolling))
        navigation.navigate('ModeDetail', { mode });
      else startOrAsk(mode);
    },
    startWaiting() {
      const { waitingStart } = profile.state.getState();
      if (waitingStart) startOrAsk(waitingStart.mode);
    },
  };
}

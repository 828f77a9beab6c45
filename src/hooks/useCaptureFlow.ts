import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import type { DateKey } from '../rules/calendar';
import type { Feel } from '../services/haptics';
import {
  createCaptureFlow,
  type CaptureFlow,
  type CaptureStep,
} from '../store/photos/captureFlow';

const FEELS: Partial<Record<CaptureStep['name'], Feel>> = {
  counting: 'untick',
  capturing: 'tick',
  blocked: 'refusal',
  refused: 'refusal',
  not_saved: 'refusal',
  saved: 'success',
};

/** A capture flow for one date, which ends when its screen is left. */
export function useCaptureFlow(date: DateKey): CaptureFlow {
  const { challenge } = useUser();
  const services = useServices();
  const { faceCheck, onBackground, playHaptic } = services;
  const [flow] = useState(() =>
    createCaptureFlow(() => challenge.fireShutter(date), services),
  );

  useFocusEffect(
    useCallback(() => {
      faceCheck.warmUp();
      // Only the countdown stops: Android reports its own dialogs as `background` too.
      const stopWatching = onBackground(flow.cancelCountdown);
      return () => {
        stopWatching();
        flow.abandon();
      };
    }, [flow, faceCheck, onBackground]),
  );

  useEffect(
    () =>
      flow.step.subscribe(({ name }) => {
        const feel = FEELS[name];
        if (feel) playHaptic(feel);
      }),
    [flow, playHaptic],
  );

  return flow;
}

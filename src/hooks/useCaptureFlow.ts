import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import type { DateKey } from '../rules/calendar';
import type { Feel } from '../services/haptics';
import { warmFaceCheck } from '../services/photos/faceCheck';
import {
  createCaptureFlow,
  type CaptureFlow,
  type CaptureStep,
} from '../store/photos/captureFlow';

const FEELS: Partial<Record<CaptureStep['name'], Feel>> = {
  counting: 'untick',
  capturing: 'tick',
  face: 'refusal',
  refused: 'refusal',
  not_saved: 'refusal',
  saved: 'success',
};

/** A capture flow for one date, which ends when its screen is left. */
export function useCaptureFlow(date: DateKey): CaptureFlow {
  const { challenge } = useUser();
  const { playHaptic } = useServices();
  const [flow] = useState(() =>
    createCaptureFlow(() => challenge.fireShutter(date)),
  );

  useFocusEffect(
    useCallback(() => {
      warmFaceCheck();
      // Only the countdown stops: Android reports its own dialogs as `background` too.
      const watching = AppState.addEventListener('change', state => {
        if (state !== 'active') flow.cancelCountdown();
      });
      return () => {
        watching.remove();
        flow.abandon();
      };
    }, [flow]),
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

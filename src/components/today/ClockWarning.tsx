import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { hues } from '../../constants/theme';
import { useChallenge } from '../../hooks/useChallenge';
import { latestAttempt } from '../../store/challenge/challengeState';
import { Banner } from '../Banner';
import { clockCopy } from './clockCopy';

export function ClockWarning(): ReactElement | null {
  const copy = useChallenge(
    useShallow(state =>
      clockCopy(latestAttempt(state), state.moment, state.clockSkewMs),
    ),
  );
  return copy ? (
    <Banner hue={hues.orange} icon="clock-alert" {...copy} />
  ) : null;
}

import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { hues } from '../../constants/theme';
import { useChallenge } from '../../hooks/useChallenge';
import { latestAttempt } from '../../store/challenge/challengeState';
import { Banner, type BannerProps } from '../Banner';
import { clockCopy, type ClockCopy } from './clockCopy';

type Finder = ClockCopy['foundBy'];

/** The warning about the phone's clock, if `only` found the fault or is not given. */
export function useClockBanner(only?: Finder): BannerProps | undefined {
  return useChallenge(
    useShallow((state): BannerProps | undefined => {
      const copy = clockCopy(
        latestAttempt(state),
        state.moment,
        state.clockSkewMs,
      );
      if (!copy || (only && copy.foundBy !== only)) return undefined;
      const { title, detail } = copy;
      return { hue: hues.orange, icon: 'clock-alert', title, detail };
    }),
  );
}

export function ClockWarning({ only }: { only?: Finder }): ReactElement | null {
  const banner = useClockBanner(only);
  return banner ? <Banner {...banner} /> : null;
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SaveAlert } from '../components/SaveAlert';
import { MissedDaySheet } from '../components/today/MissedDaySheet';
import { useChallenge } from '../hooks/useChallenge';
import { hasUnansweredMiss } from '../rules/missedDays';
import { latestAttempt } from '../store/challenge/challengeState';
import { surfaces } from '../styles/surfaces';

/** What must be seen on whichever tab is open: a failing write, and a missed day. */
export function TabsFrame({ children }: { children: ReactNode }): ReactElement {
  const missWaits = useChallenge(state => {
    const attempt = latestAttempt(state);
    return !!attempt && hasUnansweredMiss(attempt);
  });
  const focused = useIsFocused();
  return (
    <View style={surfaces.page}>
      <SaveAlert />
      {children}
      {missWaits && focused && <MissedDaySheet />}
    </View>
  );
}

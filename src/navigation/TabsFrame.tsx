import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CheckingAccount } from '../components/sync/CheckingAccount';
import { OtherAccountSheet } from '../components/sync/OtherAccountSheet';
import { PickRunSheet } from '../components/sync/PickRunSheet';
import { MissedDaySheet } from '../components/today/MissedDaySheet';
import { useUser } from '../contexts/UserContext';
import { useChallenge } from '../hooks/useChallenge';
import { useSync } from '../hooks/useSync';
import { useWaitForAccount } from '../hooks/useWaitForAccount';
import { openDay } from '../rules/days';
import {
  latestAttempt,
  liveAttempts,
  missWaits,
} from '../store/challenge/challengeState';
import { surfaces } from '../styles/surfaces';
import { NewsProvider } from './NewsProvider';

/** Another phone may have finished the day, so the account gets this long before a miss shows. */
const MISS_WAIT_MS = 3000;

/** The one question that the user has to answer now, over any screen but the camera. */
function Question(): ReactElement | null {
  const newAccountId = useStore(
    useUser().link.state,
    state => state.newAccountId,
  );
  const inCamera = useNavigationState(
    state => state.routes[state.index]?.name === 'Camera',
  );
  const missed = useChallenge(missWaits);
  const waiting = useWaitForAccount(missed, MISS_WAIT_MS);
  const ended = useChallenge(state => {
    const attempt = latestAttempt(state);
    return !!attempt && !openDay(attempt);
  });
  const twoLive = useChallenge(state => liveAttempts(state).length > 1);
  const online = useSync(state => state.hasRead && !state.waitingForConnection);
  const [pickLater, setPickLater] = useState(false);

  if (inCamera) return null;
  if (newAccountId) return <OtherAccountSheet accountId={newAccountId} />;
  if (twoLive && online && !pickLater)
    return <PickRunSheet onLater={() => setPickLater(true)} />;
  // After a pause or a grace the checklist can be used meanwhile.
  if (waiting) return ended ? <CheckingAccount /> : null;
  return missed ? <MissedDaySheet /> : null;
}

/** What must be seen on whichever tab is open. */
export function TabsFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={surfaces.page}>
      <NewsProvider>{children}</NewsProvider>
      <Question />
    </View>
  );
}

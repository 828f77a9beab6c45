import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { useSync } from '../../hooks/useSync';
import { hasQueuedScore } from '../../rules/scoreQueue';
import { Banner } from '../Banner';

export function ScoreWaitingBanner(): ReactElement | null {
  const { sync } = useUser();
  const waitingForConnection = useSync(state => state.waitingForConnection);
  const waiting = useChallenge(
    state => waitingForConnection && state.attempts.some(hasQueuedScore),
  );
  return waiting ? (
    <Banner
      hue={hues.purple}
      icon="cloud-off-outline"
      title="Score waiting for connection"
      action={{ label: 'Try now', onPress: sync.tryNow }}
    />
  ) : null;
}

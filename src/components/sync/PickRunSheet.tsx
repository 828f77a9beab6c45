import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { hues } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { useRequest } from '../../hooks/useRequest';
import { latestDay } from '../../rules/days';
import { UNREACHABLE } from '../../services/api/caller';
import { liveAttempts } from '../../store/challenge/challengeState';
import { text } from '../../styles/text';
import { ChoiceCard, ChoiceGroup } from '../account/ChoiceCard';
import { ErrorText } from '../account/ErrorText';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { Sheet } from '../Sheet';
import { runName } from './syncCopy';

/** Two phones each have a live run. The earlier one is chosen to begin with. */
export function PickRunSheet({ onLater }: { onLater(): void }): ReactElement {
  const { challenge, sync } = useUser();
  const runs = [...useChallenge(useShallow(liveAttempts))].reverse();
  const [picked, setPicked] = useState(runs[0]?.id);
  const { busy, error, setError, run } = useRequest<'pick'>();

  async function pick(): Promise<void> {
    // Read again first: the other phone may just have stopped the one picked here.
    if (!(await sync.tryAndWait())) return setError(UNREACHABLE);
    if (
      picked &&
      liveAttempts(challenge.state.getState()).some(({ id }) => id === picked)
    )
      challenge.goOnWith(picked);
  }

  const title = 'Which run goes on?';
  return (
    <Sheet
      label={title}
      onDismiss={onLater}
      buttons={
        <>
          <ErrorText message={error} />
          <CapsuleButton
            label="Go on with this one"
            busy={busy !== null}
            onPress={() => run('pick', pick)}
          />
          <CapsuleButton look="quiet" label="Later" onPress={onLater} />
        </>
      }
    >
      <Explainer
        icon="call-split"
        hue={hues.blue}
        title={title}
        lines={[
          'Another was started on a second phone. The one that you leave stays in History, as stopped.',
        ]}
      />
      <ChoiceGroup label={title}>
        {runs.map(attempt => (
          <ChoiceCard
            key={attempt.id}
            selected={attempt.id === picked}
            onPress={() => setPicked(attempt.id)}
          >
            <Text style={text.row}>Day {latestDay(attempt).dayNumber}</Text>
            <Text style={text.explanationBright}>{runName(attempt)}</Text>
          </ChoiceCard>
        ))}
      </ChoiceGroup>
    </Sheet>
  );
}

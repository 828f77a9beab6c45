import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Explainer } from '../components/Explainer';
import { Page } from '../components/Page';
import { AttemptChips } from '../components/progress/AttemptChips';
import { AttemptProgress } from '../components/progress/AttemptProgress';
import { ScoreWaitingBanner } from '../components/progress/ScoreWaitingBanner';
import { hues } from '../constants/theme';
import { useChallengeInView } from '../hooks/useChallengeInView';
import type { ProgressRoutes } from '../navigation/routes';
import { surfaces } from '../styles/surfaces';

export function ProgressScreen({
  navigation,
}: StackScreenProps<ProgressRoutes, 'Progress'>): ReactElement {
  const { attempts, moment } = useChallengeInView();
  const [latest] = attempts;
  const [choice, setChoice] = useState<{ id: string; latestId?: string }>();
  // A choice lapses when a new attempt starts, which is then the one to show.
  const chosenId = choice?.latestId === latest?.id ? choice?.id : undefined;
  const shown = attempts.find(({ id }) => id === chosenId) ?? latest;

  return (
    <Page title="Progress">
      <ScoreWaitingBanner />
      {shown && attempts.length > 1 && (
        <AttemptChips
          attempts={attempts}
          selectedId={shown.id}
          onSelect={id => setChoice({ id, latestId: latest?.id })}
        />
      )}
      {shown ? (
        <AttemptProgress
          key={shown.id}
          attempt={shown}
          attempts={attempts}
          zone={moment.zone}
          onOpen={dayNumber =>
            navigation.navigate('ScoreDetail', {
              attemptId: shown.id,
              dayNumber,
            })
          }
        />
      ) : (
        <View style={surfaces.middle}>
          <Explainer
            icon="chart-line"
            hue={hues.purple}
            title="Nothing to show yet"
            lines={[
              'Start a challenge from Today to see your weeks, your tasks and how your body changes.',
            ]}
          />
        </View>
      )}
    </Page>
  );
}

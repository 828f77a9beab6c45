import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Page } from '../components/Page';
import { AttemptChips } from '../components/progress/AttemptChips';
import { AttemptScores } from '../components/progress/AttemptScores';
import { NoScoresYet } from '../components/progress/NoScoresYet';
import { ScoreWaitingBanner } from '../components/progress/ScoreWaitingBanner';
import { useProgress } from '../hooks/useProgress';
import type { ProgressRoutes } from '../navigation/routes';

export function ProgressScreen({
  navigation,
}: StackScreenProps<ProgressRoutes, 'Progress'>): ReactElement {
  const { choices, shown, zone, choose } = useProgress();
  return (
    <Page title="Progress">
      <ScoreWaitingBanner />
      {shown && choices.length > 1 && (
        <AttemptChips
          attempts={choices}
          selectedId={shown.id}
          onSelect={choose}
        />
      )}
      {shown ? (
        <AttemptScores
          key={shown.id}
          attempt={shown}
          zone={zone}
          onOpen={dayNumber =>
            navigation.navigate('ScoreDetail', {
              attemptId: shown.id,
              dayNumber,
            })
          }
        />
      ) : (
        <NoScoresYet />
      )}
    </Page>
  );
}

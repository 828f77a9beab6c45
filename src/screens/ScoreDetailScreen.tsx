import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { GroupedRows } from '../components/GroupedRows';
import { Page } from '../components/Page';
import { ScoreReport } from '../components/progress/ScoreReport';
import { UnfinishedScoreRow } from '../components/progress/ScoreRow';
import { useChallengeInView } from '../hooks/useChallengeInView';
import type { ProgressRoutes } from '../navigation/routes';
import { attemptById } from '../store/challenge/challengeState';
import { text } from '../styles/text';

/** It stays open behind the other tabs, where a retake or a delete can change its score. */
export function ScoreDetailScreen({
  route,
  navigation,
}: StackScreenProps<ProgressRoutes, 'ScoreDetail'>): ReactElement {
  const { attemptId, dayNumber } = route.params;
  const attempt = attemptById(useChallengeInView(), attemptId);
  const score = attempt?.scores.find(each => each.dayNumber === dayNumber);
  return (
    <Page title={`Day ${dayNumber} score`} onBack={navigation.goBack}>
      {!attempt || !score ? (
        <Text style={text.explanation}>
          This score went when its photo or its attempt was deleted.
        </Text>
      ) : score.state === 'done' ? (
        <ScoreReport attempt={attempt} score={score} />
      ) : (
        <GroupedRows>
          <UnfinishedScoreRow attempt={attempt} score={score} />
        </GroupedRows>
      )}
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, spacing } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useSync } from '../../hooks/useSync';
import type { Attempt, Score } from '../../rules/model';
import {
  dateToRetake,
  isDone,
  trustedFigures,
  type DoneScore,
} from '../../rules/scoreOutlook';
import type { QueuedScore } from '../../rules/scoreQueue';
import { canRetry, retryScore } from '../../rules/scoreTransitions';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';
import {
  failureText,
  rangeText,
  scoreSentence,
  spokenScore,
} from './scoreCopy';

interface ScoreProps {
  attempt: Attempt;
  score: Score;
}

const titleOf = ({ dayNumber }: Score): string => `Day ${dayNumber} score`;

function DoneRow({
  score,
  onPress,
}: {
  score: DoneScore;
  onPress(): void;
}): ReactElement {
  const figures = trustedFigures(score.figures);
  const color = figures.low > 0 ? hues.purple.text : palette.secondaryBright;
  return (
    <ListRow
      title={titleOf(score)}
      detail={scoreSentence(figures)}
      aria-label={spokenScore(score.dayNumber, figures)}
      onPress={onPress}
      trailing={
        <>
          {figures.confidence !== 'low' && (
            <Text style={[text.row, styles.range, { color }]}>
              {rangeText(figures)}
            </Text>
          )}
          <ControlIcon
            name="chevron-right"
            size={20}
            color={palette.secondary}
          />
        </>
      }
    />
  );
}

function queuedDetail(
  { remoteId, failedTries }: QueuedScore,
  waitingForConnection: boolean,
): string {
  if (waitingForConnection) return 'It goes ahead by itself.';
  if (failedTries) return 'The server is having trouble. Trying again shortly.';
  return remoteId ? 'Comparing with Day 1…' : 'Sending the two photos…';
}

function QueuedRow({ score }: { score: QueuedScore }): ReactElement {
  const waitingForConnection = useSync(state => state.waitingForConnection);
  return (
    <ListRow
      title={titleOf(score)}
      detail={queuedDetail(score, waitingForConnection)}
      trailing={waitingForConnection ? 'Waiting' : 'Scoring'}
    />
  );
}

/** Retake and Retry, where they could mend the score. */
export function ScoreActions({
  attempt,
  score,
}: ScoreProps): ReactElement | null {
  const navigation = useNavigation();
  const { challenge } = useUser();
  const date = dateToRetake(attempt, score);
  if (!date && !canRetry(score)) return null;
  return (
    <View style={styles.actions}>
      {date && (
        <CapsuleButton
          look="secondary"
          label="Retake"
          onPress={() => navigation.navigate('Camera', { date })}
        />
      )}
      {canRetry(score) && (
        <CapsuleButton
          look="secondary"
          label="Retry"
          onPress={() =>
            void challenge.update(attempt.id, current =>
              retryScore(current, score.dayNumber),
            )
          }
        />
      )}
    </View>
  );
}

export function UnfinishedScoreRow({
  attempt,
  score,
}: {
  attempt: Attempt;
  score: Exclude<Score, DoneScore>;
}): ReactElement {
  if (score.state === 'queued') return <QueuedRow score={score} />;
  return (
    <>
      <ListRow
        title={titleOf(score)}
        detail={failureText(attempt, score)}
        trailing={
          score.failure === 'no_photo' ? (
            'Skipped: no photo'
          ) : (
            <Text style={text.error}>Failed</Text>
          )
        }
      />
      <ScoreActions attempt={attempt} score={score} />
    </>
  );
}

/** A score in any state. Only a finished one opens. */
export function ScoreRow({
  attempt,
  score,
  onOpen,
}: ScoreProps & { onOpen(dayNumber: number): void }): ReactElement {
  if (!isDone(score))
    return <UnfinishedScoreRow attempt={attempt} score={score} />;
  return (
    <>
      <DoneRow score={score} onPress={() => onOpen(score.dayNumber)} />
      <ScoreActions attempt={attempt} score={score} />
    </>
  );
}

const styles = StyleSheet.create({
  range: { fontVariant: ['tabular-nums'] },
  actions: { gap: 8, paddingBottom: spacing.betweenCards },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, spacing } from '../../constants/theme';
import { useSync } from '../../hooks/useSync';
import { useRetryScore } from '../../hooks/useRetryScore';
import type { Attempt, Score } from '../../rules/model';
import { dateToRetake, type DoneScore } from '../../rules/scoreOutlook';
import type { QueuedScore } from '../../rules/scoreQueue';
import { canRetry } from '../../rules/scoreTransitions';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';
import {
  confidenceNames,
  failureCopy,
  NO_CLEAR_CHANGE,
  rangeText,
  spokenRange,
} from './scoreCopy';

type FailedScore = Extract<Score, { state: 'failed' }>;

const titleOf = ({ dayNumber }: Score): string => `Day ${dayNumber}`;

export function DoneScoreRow({
  score,
  onPress,
}: {
  score: DoneScore;
  onPress(): void;
}): ReactElement {
  const { figures } = score;
  const confidence = confidenceNames[figures.confidence];
  const detail =
    figures.low > 0 ? confidence : `${NO_CLEAR_CHANGE}\n${confidence}`;
  return (
    <ListRow
      title={titleOf(score)}
      detail={detail}
      aria-label={`${titleOf(score)}, ${spokenRange(figures)}, ${detail.replace('\n', ', ')}`}
      onPress={onPress}
      trailing={
        <>
          <Text style={[text.row, styles.range]}>{rangeText(figures)}</Text>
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
  cutOff: boolean,
): string {
  if (cutOff) return 'It goes ahead once the server can be reached.';
  if (failedTries) return 'The server is having trouble. Trying again shortly.';
  return remoteId ? 'Comparing with Day 1…' : 'Sending the two photos…';
}

function QueuedScoreRow({ score }: { score: QueuedScore }): ReactElement {
  const cutOff = useSync(state => state.waitingForConnection);
  return (
    <ListRow
      title={titleOf(score)}
      detail={queuedDetail(score, cutOff)}
      trailing={cutOff ? 'Waiting' : 'Scoring'}
    />
  );
}

function FailedScoreRow({
  attempt,
  score,
}: {
  attempt: Attempt;
  score: FailedScore;
}): ReactElement {
  const navigation = useNavigation();
  const retry = useRetryScore();
  const { why, tip } = failureCopy[score.failure];
  const date = dateToRetake(attempt, score);
  return (
    <View style={styles.failed}>
      <ListRow
        title={titleOf(score)}
        trailing={
          score.failure === 'no_photo' ? (
            'Skipped: no photo'
          ) : (
            <Text style={text.error}>Failed</Text>
          )
        }
      />
      <View style={styles.advice}>
        <Text style={text.caption}>
          {why} {tip}
        </Text>
        {canRetry(score) && (
          <CapsuleButton
            look="secondary"
            label="Retry"
            onPress={() => retry(attempt.id, score.dayNumber)}
          />
        )}
        {date && (
          <CapsuleButton
            look="secondary"
            label="Retake photo"
            onPress={() => navigation.navigate('Camera', { date })}
          />
        )}
      </View>
    </View>
  );
}

export function UnfinishedScoreRow({
  attempt,
  score,
}: {
  attempt: Attempt;
  score: QueuedScore | FailedScore;
}): ReactElement {
  return score.state === 'queued' ? (
    <QueuedScoreRow score={score} />
  ) : (
    <FailedScoreRow attempt={attempt} score={score} />
  );
}

const styles = StyleSheet.create({
  range: { color: hues.purple.text, fontVariant: ['tabular-nums'] },
  failed: { paddingBottom: spacing.betweenCards },
  advice: { gap: spacing.betweenCards, marginTop: -spacing.betweenCards },
});

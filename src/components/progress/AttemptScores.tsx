import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, spacing } from '../../constants/theme';
import type { Attempt } from '../../rules/model';
import { isDone, scoreOutlook } from '../../rules/scoreOutlook';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Banner } from '../Banner';
import { GroupedRows } from '../GroupedRows';
import { SectionTitle } from '../SectionTitle';
import { NoScoresYet } from './NoScoresYet';
import { outlookCopy } from './outlookCopy';
import { ScoreChart } from './ScoreChart';
import { confidenceNames, WHAT_IT_MEASURES } from './scoreCopy';
import { ScoreHeadline } from './ScoreHeadline';
import { DoneScoreRow, UnfinishedScoreRow } from './ScoreRow';

interface AttemptScoresProps {
  attempt: Attempt;
  zone: string;
  onOpen(dayNumber: number): void;
}

export function AttemptScores({
  attempt,
  zone,
  onOpen,
}: AttemptScoresProps): ReactElement {
  const { scores } = attempt;
  const outlook = scoreOutlook(attempt, zone);
  if (scores.length === 0) return <NoScoresYet outlook={outlook} />;

  const latest = scores.findLast(isDone);
  const whatIsNext = (
    <Banner hue={hues.grey} {...outlookCopy(outlook, false)} />
  );
  return (
    <>
      {latest && (
        <View style={[surfaces.card, styles.trend]}>
          <ScoreHeadline
            label={`Day ${latest.dayNumber} score · ${confidenceNames[latest.figures.confidence]}`}
            figures={latest.figures}
          />
          <ScoreChart scores={scores} onOpen={onOpen} />
        </View>
      )}
      {latest && whatIsNext}
      <SectionTitle>Scores</SectionTitle>
      <GroupedRows>
        {[...scores]
          .reverse()
          .map(score =>
            isDone(score) ? (
              <DoneScoreRow
                key={score.dayNumber}
                score={score}
                onPress={() => onOpen(score.dayNumber)}
              />
            ) : (
              <UnfinishedScoreRow
                key={score.dayNumber}
                attempt={attempt}
                score={score}
              />
            ),
          )}
      </GroupedRows>
      {!latest && whatIsNext}
      <Text style={text.explanation}>{WHAT_IT_MEASURES}</Text>
    </>
  );
}

const styles = StyleSheet.create({ trend: { gap: spacing.betweenCards } });

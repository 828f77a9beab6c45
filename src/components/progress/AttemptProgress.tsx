import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, spacing } from '../../constants/theme';
import type { Attempt } from '../../rules/model';
import { lastReliableScore } from '../../rules/scoreOutlook';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { GroupedRows } from '../GroupedRows';
import { ControlIcon } from '../Icon';
import { SectionTitle } from '../SectionTitle';
import { Touchable } from '../Touchable';
import { ChecklistRecord } from './ChecklistRecord';
import { Endings } from './Endings';
import { OutlookBanner } from './OutlookBanner';
import { ScoreChart } from './ScoreChart';
import { spokenScore } from './scoreCopy';
import { ScoreHeadline } from './ScoreHeadline';
import { ScoreRow } from './ScoreRow';

interface AttemptProgressProps {
  attempt: Attempt;
  /** All the user's attempts, newest first. */
  attempts: readonly Attempt[];
  zone: string;
  onOpen(dayNumber: number): void;
}

/** The last reliable score leads. Until there is one, the checklist does. */
export function AttemptProgress({
  attempt,
  attempts,
  zone,
  onOpen,
}: AttemptProgressProps): ReactElement {
  const leading = lastReliableScore(attempt);
  const latest = attempt.scores.at(-1);
  const others = attempt.scores
    .filter(score => score !== leading && score !== latest)
    .reverse();
  return (
    <>
      {leading && (
        <Touchable
          aria-label={spokenScore(leading.dayNumber, leading.figures)}
          onPress={() => onOpen(leading.dayNumber)}
          style={styles.leading}
        >
          <View style={styles.eyebrow}>
            <Text style={text.eyebrow}>Day {leading.dayNumber} score</Text>
            <ControlIcon
              name="chevron-right"
              size={16}
              color={palette.secondary}
            />
          </View>
          <ScoreHeadline score={leading} />
        </Touchable>
      )}
      {latest && latest !== leading && (
        <GroupedRows>
          <ScoreRow attempt={attempt} score={latest} onOpen={onOpen} />
        </GroupedRows>
      )}
      {leading && (
        <View style={surfaces.card}>
          <ScoreChart scores={attempt.scores} onOpen={onOpen} />
        </View>
      )}
      <OutlookBanner attempt={attempt} zone={zone} />
      {leading && <SectionTitle>Checklist</SectionTitle>}
      <ChecklistRecord
        attempt={attempt}
        previous={attempt === attempts[0] ? attempts[1] : undefined}
        hero={!leading}
      />
      <Endings attempts={attempts} />
      {others.length > 0 && (
        <>
          <SectionTitle>Earlier scores</SectionTitle>
          <GroupedRows>
            {others.map(score => (
              <ScoreRow
                key={score.dayNumber}
                attempt={attempt}
                score={score}
                onOpen={onOpen}
              />
            ))}
          </GroupedRows>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leading: { gap: 8, paddingBottom: spacing.betweenCards / 2 },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

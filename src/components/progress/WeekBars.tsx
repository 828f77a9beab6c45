import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, spacing } from '../../constants/theme';
import type { Attempt } from '../../rules/model';
import { weekTallies, type DayTally } from '../../rules/taskRates';
import { WEEK_DAYS } from '../../rules/weeks';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Touchable } from '../Touchable';
import { dayCounts } from './checklistCopy';
import { Legend } from './Legend';

const DAY_HEIGHT = 12;
/** Only a long pause gives an attempt more weeks than fit across a phone. */
const MOST_WEEKS = 26;
const MOST_LABELS = 13;

const FILLS = {
  complete: hues.lime.vivid,
  partial: hues.red.vivid,
  empty: palette.secondary,
};

function Bar({ week }: { week?: DayTally }): ReactElement {
  return (
    <View style={[styles.bar, !week && styles.ahead]}>
      {week &&
        dayCounts(week).map(({ kind }) => (
          <View
            key={kind}
            style={{
              height: week[kind] * DAY_HEIGHT,
              backgroundColor: FILLS[kind],
            }}
          />
        ))}
    </View>
  );
}

/** One picture to a screen reader or a keyboard, which reach each week's review through History. */
export function WeekBars({
  attempt,
  tally,
}: {
  attempt: Attempt;
  tally: DayTally;
}): ReactElement {
  const navigation = useNavigation();
  const weeks = weekTallies(attempt);
  const planned = Math.ceil(attempt.rules.lengthDays / WEEK_DAYS);
  const shown = Array.from(
    { length: Math.max(planned, weeks.length) },
    (_, weekIndex) => ({ weekIndex, week: weeks[weekIndex] }),
  ).slice(-MOST_WEEKS);
  const labelEvery = Math.ceil(shown.length / MOST_LABELS);
  const spoken = shown.flatMap(({ weekIndex, week }) =>
    week
      ? [
          `Week ${weekIndex + 1}, ${dayCounts(week)
            .map(({ words }) => words)
            .join(', ')}`,
        ]
      : [],
  );

  return (
    <View style={[surfaces.card, styles.card]}>
      <Text style={text.eyebrow}>Days by week</Text>
      <View>
        <View
          accessible
          role="img"
          aria-label={`Chart of weeks. ${spoken.join('. ')}.`}
          style={styles.weeks}
        >
          {shown.map(({ weekIndex, week }) => (
            <View key={weekIndex} style={styles.week}>
              <Bar week={week} />
              <Text allowFontScaling={false} style={styles.label}>
                {weekIndex % labelEvery === 0 ? weekIndex + 1 : ''}
              </Text>
            </View>
          ))}
        </View>
        <View style={[StyleSheet.absoluteFill, styles.weeks]}>
          {shown.map(({ weekIndex, week }) => (
            <Touchable
              key={weekIndex}
              aria-hidden
              tabIndex={-1}
              disabled={!week}
              onPress={() =>
                navigation.navigate('Week', {
                  attemptId: attempt.id,
                  weekIndex,
                })
              }
              style={styles.week}
            />
          ))}
        </View>
      </View>
      <Legend
        keys={dayCounts(tally).map(({ kind, words }) => ({
          words,
          fill: FILLS[kind],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.betweenCards },
  weeks: { flexDirection: 'row' },
  week: { flex: 1, minWidth: 0, alignItems: 'center', gap: 4 },
  bar: {
    width: '60%',
    height: WEEK_DAYS * DAY_HEIGHT,
    flexDirection: 'column-reverse',
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
  ahead: { opacity: 0.5 },
  label: {
    width: 32,
    fontSize: 12,
    textAlign: 'center',
    color: palette.secondary,
  },
});

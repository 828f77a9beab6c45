import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, sizes } from '../../constants/theme';
import { formatDate } from '../../constants/wording';
import { useBottle } from '../../hooks/useBottle';
import { weekOf } from '../../rules/historyWeeks';
import type { Attempt } from '../../rules/model';
import { waterOver } from '../../rules/totals';
import { text } from '../../styles/text';
import { ControlIcon } from '../Icon';
import { Touchable } from '../Touchable';
import { DayTile } from './DayTile';
import { excerptOf, waterTotal, weekDates } from './historyCopy';
import { tileShape } from './PhotoTile';

/** A week in History: a heading that opens its review, a tile for each date, its tally, and its latest note. */
export const WeekGrid = memo(function WeekGrid({
  attempt,
  weekIndex,
}: {
  attempt: Attempt;
  weekIndex: number;
}): ReactElement {
  const { navigate } = useNavigation();
  const { unit } = useBottle();
  const { slots, days, complete, outOf } = weekOf(attempt, weekIndex);
  const attemptId = attempt.id;
  const title = `Week ${weekIndex + 1}`;
  const dates = weekDates(attempt, {
    firstWeek: weekIndex,
    lastWeek: weekIndex,
  });
  const water = waterTotal(waterOver(attempt.rules, days), unit);
  const noted = days.findLast(day => day.note);

  return (
    <View role="group" aria-label={title} style={styles.week}>
      <Touchable
        aria-label={`Review ${title}, ${dates}`}
        onPress={() => navigate('Week', { attemptId, weekIndex })}
        style={styles.heading}
      >
        <Text style={text.section}>{title}</Text>
        <ControlIcon name="chevron-right" size={20} color={palette.accent} />
        <Text style={[text.eyebrow, styles.dates]}>{dates}</Text>
      </Touchable>
      {/* Keyed by place, so that the list can reuse a week's tiles for the next week. */}
      {slots.map(({ date, day }, place) =>
        day ? (
          <DayTile
            key={place}
            attemptId={attemptId}
            rules={attempt.rules}
            day={day}
            style={styles.cell}
          />
        ) : (
          <View key={place} style={[tileShape.tile, styles.cell, styles.ahead]}>
            <Text style={[text.explanation, styles.date]}>
              {formatDate(date, 'dayMonth')}
            </Text>
          </View>
        ),
      )}
      {outOf > 0 && (
        <View accessible style={[styles.cell, styles.tally]}>
          <Text maxFontSizeMultiplier={1.5} style={styles.days}>
            {complete}
            <Text style={styles.outOf}>{` of ${outOf}`}</Text>
          </Text>
          {water.value > 0 && (
            <Text maxFontSizeMultiplier={1.5} style={styles.water}>
              {`${water.value} ${water.unit} water`}
            </Text>
          )}
        </View>
      )}
      {noted?.note && (
        <Text style={[text.explanationBright, styles.note]}>
          <Text style={styles.noteDay}>{`Day ${noted.dayNumber}  `}</Text>
          {excerptOf(noted.note)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    columnGap: '1.7%',
    paddingTop: 14,
  },
  heading: {
    width: '100%',
    minHeight: sizes.touch,
    marginBottom: -4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 2,
  },
  dates: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  cell: { width: '23.7%' },
  ahead: { borderWidth: 1, borderColor: palette.raised },
  date: { fontSize: 12, textAlign: 'center' },
  tally: { minHeight: sizes.button, justifyContent: 'center' },
  days: {
    fontSize: 28,
    fontWeight: '700',
    textAlign: 'center',
    color: hues.lime.text,
  },
  outOf: { fontSize: 15, textTransform: 'uppercase' },
  water: {
    fontSize: 12,
    fontWeight: '600',
    textAlign: 'center',
    color: hues.blue.text,
  },
  note: { width: '100%', paddingTop: 2 },
  noteDay: { fontWeight: '600', color: palette.text },
});

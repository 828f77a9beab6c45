import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, spacing } from '../../constants/theme';
import { weekTally } from '../../rules/historyWeeks';
import type { Attempt } from '../../rules/model';
import { weekSlots, type DateSlot } from '../../rules/weeks';
import { formatDate } from '../../constants/wording';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Ring } from '../Ring';
import { DayTile } from './DayTile';
import { tileShape } from './PhotoTile';
import { weekDates } from './weekDates';

/** A week as seven dated slots, and a ring of its complete days in the eighth. */
export const WeekGrid = memo(function WeekGrid({
  attempt,
  weekIndex,
}: {
  attempt: Attempt;
  weekIndex: number;
}): ReactElement {
  const slots = weekSlots(attempt, weekIndex);
  const { complete, outOf } = weekTally(attempt, slots);

  function tile({ date, day }: DateSlot): ReactElement {
    if (!day) {
      return (
        <View
          key={date}
          style={[
            tileShape.tile,
            styles.cell,
            styles.unlogged,
            surfaces.centred,
          ]}
        >
          <Text style={[text.caption, text.centred]}>
            {formatDate(date, 'short')}
          </Text>
        </View>
      );
    }
    return (
      <DayTile
        key={date}
        attemptId={attempt.id}
        mode={attempt.mode}
        day={day}
        style={styles.cell}
      />
    );
  }

  return (
    <View role="group" aria-label={`Week ${weekIndex + 1}`} style={styles.week}>
      <View style={styles.heading}>
        <Text
          role="heading"
          aria-level={2}
          style={text.section}
        >{`Week ${weekIndex + 1}`}</Text>
        <Text style={text.eyebrow}>
          {weekDates(attempt, { firstWeek: weekIndex, lastWeek: weekIndex })}
        </Text>
      </View>
      <View style={styles.line}>{slots.slice(0, 4).map(tile)}</View>
      <View style={styles.line}>
        {slots.slice(4).map(tile)}
        <View accessible style={[styles.cell, styles.tally, surfaces.centred]}>
          <Ring
            size={40}
            stroke={7}
            filled={complete / outOf}
            hue={hues.lime}
          />
          <Text
            style={[text.caption, text.centred]}
          >{`${complete} of ${outOf}`}</Text>
        </View>
      </View>
    </View>
  );
});

const GAP = 6;

const styles = StyleSheet.create({
  week: { gap: GAP, marginTop: spacing.gutter, marginBottom: 4 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
  },
  cell: { width: '23.7%' },
  unlogged: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.hairline,
  },
  tally: { gap: GAP },
});

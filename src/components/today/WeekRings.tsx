import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, radii } from '../../constants/theme';
import type { DateKey } from '../../rules/calendar';
import { dayStatus, isClosed } from '../../rules/days';
import type { Attempt, DayLog } from '../../rules/model';
import { MODES, type Mode } from '../../rules/modes';
import { latestWeekIndex, weekSlots } from '../../rules/weeks';
import { formatDate } from '../../constants/wording';
import { dayStatusLook } from '../dayStatusLook';
import { ControlIcon } from '../Icon';
import { Ring } from '../Ring';

interface DateRingProps {
  mode: Mode;
  date: DateKey;
  day: DayLog | undefined;
}

const DateRing = memo(function DateRing({
  mode,
  date,
  day,
}: DateRingProps): ReactElement {
  const taskCount = MODES[mode].tasks.length;
  const status = day && dayStatus(MODES[mode], day);
  const look = status && status !== 'open' ? dayStatusLook[status] : undefined;
  const summary =
    day && (look?.label ?? `${day.done.length} of ${taskCount} done`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'long')}: ${summary ?? 'no log'}`}
      style={styles.date}
    >
      <Text
        style={[styles.initial, day && !isClosed(day) && styles.openInitial]}
      >
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <Ring
        size={34}
        stroke={6}
        filled={(day?.done.length ?? 0) / taskCount}
        hue={look?.hue ?? (day ? hues.lime : hues.grey)}
      >
        {look && (
          <ControlIcon name={look.icon} size={14} color={look.hue.text} />
        )}
      </Ring>
    </View>
  );
});

/** The challenge's current week, a ring a date. */
export function WeekRings({ attempt }: { attempt: Attempt }): ReactElement {
  return (
    <View style={styles.week}>
      {weekSlots(attempt, latestWeekIndex(attempt)).map(({ date, day }) => (
        <DateRing key={date} mode={attempt.mode} date={date} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  date: { alignItems: 'center', gap: 2 },
  initial: {
    minWidth: 20,
    paddingVertical: 1,
    borderRadius: radii.chip,
    overflow: 'hidden',
    textAlign: 'center',
    fontSize: 12,
    fontWeight: '600',
    color: palette.secondary,
  },
  openInitial: { backgroundColor: palette.accent, color: palette.onAccent },
});

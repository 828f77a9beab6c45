import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, radii, sizes } from '../../constants/theme';
import { formatDate } from '../../constants/wording';
import { useOpenDay } from '../../hooks/useOpenDay';
import { shiftDate, type DateKey } from '../../rules/calendar';
import { dayOn, dayStatus, isClosed } from '../../rules/days';
import { latestWeekIndex, WEEK_DAYS, weekStart } from '../../rules/weeks';
import { dayStatusLook } from '../dayStatusLook';
import { ControlIcon } from '../Icon';
import { Ring } from '../Ring';
import { Touchable } from '../Touchable';

function DateRing({ date }: { date: DateKey }): ReactElement {
  const navigation = useNavigation();
  const log = useOpenDay((_, { id, rules, days }) => {
    const day = dayOn({ days: days.slice(-WEEK_DAYS) }, date);
    return (
      day && {
        attemptId: id,
        status: dayStatus(rules, day),
        isOpen: !isClosed(day),
        done: day.done.length,
        tasks: rules.tasks.length,
      }
    );
  });
  const look =
    log && log.status !== 'open' ? dayStatusLook[log.status] : undefined;
  const drawing = (
    <>
      <Text style={[styles.initial, log?.isOpen && styles.openInitial]}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <Ring
        size={32}
        stroke={6}
        filled={log ? log.done / log.tasks : 0}
        hue={look?.hue ?? (log ? hues.lime : hues.grey)}
      >
        {look && (
          <ControlIcon name={look.icon} size={13} color={look.hue.text} />
        )}
      </Ring>
    </>
  );

  if (!log) {
    return (
      <View aria-hidden style={styles.date}>
        {drawing}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatDate(date, 'long')}: ${look?.label ?? `${log.done} of ${log.tasks} done`}`}
      onPress={() =>
        navigation.navigate('Day', { attemptId: log.attemptId, date })
      }
      style={styles.date}
    >
      {drawing}
    </Touchable>
  );
}

/** The challenge's current week, a ring for each date. One with a log opens its day. */
export function WeekRings(): ReactElement | null {
  const first = useOpenDay((_, attempt) =>
    weekStart(attempt, latestWeekIndex(attempt)),
  );
  if (!first) return null;
  return (
    <View style={styles.week}>
      {Array.from({ length: WEEK_DAYS }, (_, offset) => (
        <DateRing key={offset} date={shiftDate(first, offset)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches into the page's margins, so that seven full-size targets fit the narrowest phone.
  week: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -10,
  },
  date: { flex: 1, minWidth: sizes.touch, alignItems: 'center', gap: 3 },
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

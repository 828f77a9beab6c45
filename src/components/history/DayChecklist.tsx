import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, radii, taskHues } from '../../constants/theme';
import type { DayLog } from '../../rules/model';
import { MODES, TASKS, type Mode } from '../../rules/modes';
import { ControlIcon } from '../Icon';

/** A day's checklist, read-only. */
export function DayChecklist({
  mode,
  day,
}: {
  mode: Mode;
  day: DayLog;
}): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {MODES[mode].tasks.map(task => {
        const done = day.done.includes(task);
        const color = done ? taskHues[task].text : palette.secondaryBright;
        return (
          <View
            key={task}
            accessible
            role="listitem"
            aria-label={`${TASKS[task].label}: ${done ? 'done' : 'not done'}`}
            style={[
              styles.task,
              { backgroundColor: done ? taskHues[task].tint : palette.card },
            ]}
          >
            <ControlIcon name={done ? 'check' : 'x'} size={15} color={color} />
            <Text style={[styles.label, { color }]}>{TASKS[task].label}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  task: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1, fontSize: 14, fontWeight: '600' },
});

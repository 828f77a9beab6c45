import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette, spacing, taskHues } from '../../constants/theme';
import { formatDate, listed } from '../../constants/wording';
import { isEmpty } from '../../rules/days';
import {
  missedTasks,
  type Week,
  type WeekChange,
} from '../../rules/historyWeeks';
import type { Attempt, DayLog } from '../../rules/model';
import { TASKS, type TaskKey } from '../../rules/modes';
import { tallyDays } from '../../rules/taskRates';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { ControlIcon, SubjectIcon } from '../Icon';
import { taskIcons } from '../subjectIcons';

interface TaskGridProps {
  attempt: Attempt;
  week: Week;
  change: WeekChange | undefined;
}

/** A week's tasks by its days. A miss is the one solid mark, so it is seen first. */
export function TaskGrid({
  attempt,
  week,
  change,
}: TaskGridProps): ReactElement {
  const isMissed = (task: TaskKey, day: DayLog): boolean =>
    missedTasks(attempt.rules, day).includes(task);

  function cell(task: TaskKey, date: string, day?: DayLog): ReactElement {
    let ground: string = palette.raised;
    let mark: ReactElement | undefined;
    if (day?.done.includes(task)) {
      ground = taskHues[task].tint;
      mark = <ControlIcon name="check" size={16} color={taskHues[task].text} />;
    } else if (day && isMissed(task, day)) {
      // A day with nothing logged blames no task, so its crosses stay grey.
      const blamed = !isEmpty(day);
      if (blamed) ground = hues.red.vivid;
      const color = blamed ? palette.onAccent : palette.secondaryBright;
      mark = <ControlIcon name="x" size={16} color={color} />;
    }
    return (
      <View
        key={date}
        style={[styles.column, styles.cell, { backgroundColor: ground }]}
      >
        {mark}
      </View>
    );
  }

  return (
    <View style={[surfaces.card, styles.card]}>
      <View aria-hidden style={styles.days}>
        {week.slots.map(({ date }) => (
          <Text key={date} style={[text.eyebrow, text.centred, styles.column]}>
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      <View role="list" style={styles.tasks}>
        {tallyDays(attempt, week.days).tasks.map(({ task, done }) => {
          const { label } = TASKS[task];
          const gain = change?.tasks.get(task) ?? 0;
          const missedOn = week.days
            .filter(day => isMissed(task, day))
            .map(day => formatDate(day.date, 'weekday'));
          const spoken = [
            `${label}: done ${done} of ${week.slots.length}`,
            missedOn.length > 0 && `missed on ${listed(missedOn)}`,
            gain !== 0 &&
              `${Math.abs(gain)} ${gain > 0 ? 'more' : 'fewer'} than the week before`,
          ];
          const gainColor = gain > 0 ? hues.lime.text : hues.red.text;
          return (
            <View
              key={task}
              accessible
              role="listitem"
              aria-label={spoken.filter(Boolean).join(', ')}
              style={styles.task}
            >
              <View style={styles.name}>
                <SubjectIcon
                  name={taskIcons[task]}
                  size={16}
                  color={taskHues[task].vivid}
                />
                <Text style={[surfaces.rest, styles.label]}>{label}</Text>
                {gain !== 0 && (
                  <Text style={[styles.label, { color: gainColor }]}>
                    {`${gain > 0 ? '+' : '−'}${Math.abs(gain)}`}
                  </Text>
                )}
                <Text style={text.caption}>
                  {`${done} of ${week.slots.length}`}
                </Text>
              </View>
              <View style={styles.days}>
                {week.slots.map(({ date, day }) => cell(task, date, day))}
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  tasks: { gap: spacing.grid },
  task: { gap: 4 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { fontSize: 14, fontWeight: '600', color: palette.text },
  days: { flexDirection: 'row', columnGap: '1.5%' },
  column: { width: '13%' },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 24,
    borderRadius: 8,
  },
});

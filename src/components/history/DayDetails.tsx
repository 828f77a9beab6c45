import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { targetOf } from '../../constants/modeCopy';
import { palette, radii, spacing, taskHues } from '../../constants/theme';
import { formatAmount } from '../../constants/wording';
import { useBottle } from '../../hooks/useBottle';
import { dayStatus, isEmpty } from '../../rules/days';
import { missedTasks } from '../../rules/historyWeeks';
import type { Attempt, DayLog } from '../../rules/model';
import {
  TASKS,
  WATER_TARGETS_ML,
  waterTaskOf,
  type TaskKey,
} from '../../rules/modes';
import { waterOf } from '../../rules/checklist';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { dayStatusLook } from '../dayStatusLook';
import { ControlIcon, SubjectIcon } from '../Icon';
import { taskIcons } from '../subjectIcons';
import { taskNames, whereaboutsCopy } from './historyCopy';

/** A day as it was logged, read-only. What was missed comes first, and is then the only thing in colour. */
export function DayDetails({
  attempt,
  day,
}: {
  attempt: Attempt;
  day: DayLog;
}): ReactElement {
  const { rules } = attempt;
  const { unit } = useBottle();
  const missed = missedTasks(rules, day);
  const rest = rules.tasks.filter(task => !missed.includes(task));
  const { hue } = dayStatusLook[dayStatus(rules, day)];
  const water = waterOf(rules, day);
  const waterTask = waterTaskOf(rules);

  /** How near the day came, or else what its one missed task asked for. */
  function shortfall(task: TaskKey): string | false {
    if (waterTask && missed.includes(waterTask) && water > 0)
      return `${formatAmount(water, unit)} of ${formatAmount(WATER_TARGETS_ML[waterTask], unit)}`;
    return missed.length === 1 && targetOf(attempt, task, unit);
  }

  function lead(first: TaskKey): ReactElement {
    // A day with nothing logged blames no task.
    const blamed = !isEmpty(day);
    const detail = shortfall(first);
    return (
      <View
        accessible
        style={[surfaces.row, styles.lead, { backgroundColor: hue.tint }]}
      >
        <SubjectIcon
          name={blamed ? taskIcons[first] : 'calendar-remove'}
          color={hue.vivid}
        />
        <View style={surfaces.rest}>
          <Text style={text.row}>
            {blamed ? `Missed: ${taskNames(missed)}` : 'Nothing logged'}
          </Text>
          {detail && (
            <Text style={[styles.label, { color: hue.text }]}>{detail}</Text>
          )}
        </View>
      </View>
    );
  }

  function chip(task: TaskKey): ReactElement {
    const done = day.done.includes(task);
    const lit = done && missed.length === 0;
    const color = lit ? taskHues[task].text : palette.secondaryBright;
    const amount =
      task === waterTask && water > 0 ? ` ${formatAmount(water, unit)}` : '';
    const words = task === 'photo' ? 'Photo' : TASKS[task].label + amount;
    return (
      <View
        key={task}
        accessible
        role="listitem"
        aria-label={`${words}: ${done ? 'done' : 'not done'}`}
        style={[
          styles.chip,
          { backgroundColor: lit ? taskHues[task].tint : palette.card },
        ]}
      >
        <ControlIcon name={done ? 'check' : 'circle'} size={14} color={color} />
        <Text style={[styles.label, { color }]}>{words}</Text>
      </View>
    );
  }

  return (
    <View style={styles.details}>
      {missed[0] && lead(missed[0])}
      {rest.length > 0 && (
        <View role="list" style={styles.tasks}>
          {rest.map(chip)}
        </View>
      )}
      {day.note && (
        <Text selectable style={[text.explanation, styles.note]}>
          {day.note}
        </Text>
      )}
      {day.photo && !day.photo.elsewhere && (
        <Text style={[text.caption, text.centred]}>
          {whereaboutsCopy(day.photo)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8 },
  tasks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  lead: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
    borderRadius: radii.tile,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1, fontSize: 13, fontWeight: '600' },
  note: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.grid,
    borderRadius: radii.tile,
    overflow: 'hidden',
    color: palette.text,
    backgroundColor: palette.card,
  },
});

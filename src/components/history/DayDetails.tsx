import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { targetOf } from '../../constants/modeCopy';
import { palette, radii, spacing, taskHues } from '../../constants/theme';
import { formatAmount } from '../../constants/wording';
import { useBottle } from '../../hooks/useBottle';
import { dayStatus, isEmpty } from '../../rules/days';
import { missedTasks } from '../../rules/historyWeeks';
import type { Attempt, DayLog } from '../../rules/model';
import { TASKS, waterTaskOf, type TaskKey } from '../../rules/modes';
import { waterOf } from '../../rules/checklist';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { dayStatusLook } from '../dayStatusLook';
import { ControlIcon, SubjectIcon } from '../Icon';
import { taskIcons } from '../subjectIcons';
import { whereaboutsCopy } from './historyCopy';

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
  const { hue } = dayStatusLook[dayStatus(rules, day)];
  const water = waterOf(rules, day);
  const amountOf = (task: TaskKey): string | undefined =>
    task === waterTaskOf(rules) && water > 0
      ? formatAmount(water, unit)
      : undefined;

  function lead(task?: TaskKey): ReactElement {
    const title = task ? `${TASKS[task].label} missed` : 'Nothing logged';
    const detail =
      task &&
      [amountOf(task), targetOf(attempt, task, unit)]
        .filter(Boolean)
        .join(' of ');
    return (
      <View
        key={title}
        accessible
        role="listitem"
        aria-label={detail ? `${title}: ${detail}` : title}
        style={[surfaces.row, styles.lead, { backgroundColor: hue.tint }]}
      >
        <SubjectIcon
          name={task ? taskIcons[task] : 'calendar-remove'}
          color={hue.vivid}
        />
        <View style={surfaces.rest}>
          <Text style={text.row}>{title}</Text>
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
    const words = [TASKS[task].label, amountOf(task)].filter(Boolean).join(' ');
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
      <View role="list" style={styles.tasks}>
        {missed.length > 0 && isEmpty(day) ? lead() : missed.map(lead)}
        {rules.tasks.filter(task => !missed.includes(task)).map(chip)}
      </View>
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
    width: '100%',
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

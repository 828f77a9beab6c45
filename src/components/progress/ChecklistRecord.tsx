import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, spacing, taskHues } from '../../constants/theme';
import type { Attempt } from '../../rules/model';
import { TASKS, type TaskKey } from '../../rules/modes';
import {
  endedBy,
  mostMissed,
  tallyDays,
  type DayTally,
  type TaskRate,
} from '../../rules/taskRates';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { SubjectIcon } from '../Icon';
import { taskIcons } from '../subjectIcons';
import { checklistSentence, endingSentence } from './checklistCopy';
import { Headline, type HeadlineProps } from './Headline';
import { Meter } from './Meter';
import { WeekBars } from './WeekBars';

function TaskRateRow({ task, done, missed }: TaskRate): ReactElement {
  const { label } = TASKS[task];
  const { vivid } = taskHues[task];
  const days = done + missed;
  const count = days > 0 ? `${done} of ${days}` : 'Not yet';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${count}`}
      style={surfaces.row}
    >
      <SubjectIcon name={taskIcons[task]} color={vivid} size={22} />
      <View style={[surfaces.rest, styles.rate]}>
        <View style={styles.words}>
          <Text style={text.body}>{label}</Text>
          <Text style={[text.explanationBright, styles.count]}>{count}</Text>
        </View>
        <Meter share={days > 0 ? done / days : 0} color={vivid} />
      </View>
    </View>
  );
}

function lookOf(
  task: TaskKey | undefined,
  isClean = false,
): Pick<HeadlineProps, 'icon' | 'hue'> {
  if (task) return { icon: taskIcons[task], hue: taskHues[task] };
  return isClean
    ? { icon: 'check-bold', hue: hues.lime }
    : { icon: 'calendar-blank', hue: hues.grey };
}

/** Until an attempt has a day of its own to show, the lesson of the one before it leads. */
function headlineOf(
  attempt: Attempt,
  previous: Attempt | undefined,
  tally: DayTally,
): HeadlineProps {
  const isNew = tally.complete + tally.partial + tally.empty === 0;
  const lesson = isNew && previous && endedBy(previous);
  if (lesson)
    return {
      ...lookOf(lesson.tasks[0]),
      sentence: endingSentence(lesson, 'your last'),
    };
  const ending = endedBy(attempt);
  return {
    ...lookOf(mostMissed(tally)[0]?.task, !isNew && tally.empty === 0),
    sentence: checklistSentence(tally),
    lines: [ending && endingSentence(ending, 'this')],
  };
}

/** The task that keeps beating the user, a bar for each week, and a rate for each task. */
export function ChecklistRecord({
  attempt,
  previous,
  hero,
}: {
  attempt: Attempt;
  previous?: Attempt;
  hero: boolean;
}): ReactElement {
  const tally = tallyDays(attempt);
  return (
    <>
      <View style={hero && styles.hero}>
        <Headline hero={hero} {...headlineOf(attempt, previous, tally)} />
      </View>
      <WeekBars attempt={attempt} tally={tally} />
      <View style={[surfaces.card, styles.rates]}>
        {tally.tasks.map(rate => (
          <TaskRateRow key={rate.task} {...rate} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.betweenCards },
  rates: { gap: spacing.gutter },
  rate: { gap: 6 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  count: { fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, spacing, taskHues } from '../../constants/theme';
import type { Attempt } from '../../rules/model';
import { TASKS } from '../../rules/modes';
import { mostMissed, tallyDays, type TaskRate } from '../../rules/taskRates';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { SubjectIcon } from '../Icon';
import { taskIcons } from '../subjectIcons';
import { checklistSentence } from './checklistCopy';
import { Headline } from './Headline';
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

/** The task that keeps beating the user, a bar for each week, and a rate for each task. */
export function ChecklistRecord({
  attempt,
  hero,
}: {
  attempt: Attempt;
  hero: boolean;
}): ReactElement {
  const tally = tallyDays(attempt);
  const [worst] = mostMissed(tally);
  const isClean = tally.complete > 0 && tally.empty === 0;
  return (
    <>
      <View style={hero && styles.hero}>
        <Headline
          hero={hero}
          sentence={checklistSentence(tally)}
          {...(worst
            ? { icon: taskIcons[worst.task], hue: taskHues[worst.task] }
            : isClean
              ? { icon: 'check-bold', hue: hues.lime }
              : { icon: 'calendar-blank', hue: hues.grey })}
        />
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

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, taskHues } from '../../constants/theme';
import { useBottle } from '../../hooks/useBottle';
import type { DayLog, Rules } from '../../rules/model';
import type { TaskKey } from '../../rules/modes';
import { totalsOf, type Measure } from '../../rules/totals';
import { Figure } from '../Figure';
import { SubjectIcon } from '../Icon';
import { taskIcons } from '../subjectIcons';
import { waterTotal } from './historyCopy';

/** Each total takes the icon and hue of a task that adds to it. */
const LOOKS: Record<Measure, { label: string; task: TaskKey }> = {
  workouts: { label: 'Workouts', task: 'workout' },
  waterMl: { label: 'Water', task: 'water_3000ml' },
  pages: { label: 'Pages', task: 'read_10_pages' },
  mornings: { label: 'Early starts', task: 'early_wake' },
  offline: { label: 'No-scroll days', task: 'no_scrolling' },
};

/** What some days add up to. */
export function TotalTiles({
  rules,
  days,
}: {
  rules: Rules;
  days: readonly DayLog[];
}): ReactElement {
  const { unit } = useBottle();
  return (
    <View style={styles.tiles}>
      {[...totalsOf(rules, days)].map(([measure, value]) => {
        const { label, task } = LOOKS[measure];
        const hue = taskHues[task];
        return (
          <View
            key={measure}
            style={[styles.tile, { backgroundColor: hue.tint }]}
          >
            <SubjectIcon name={taskIcons[task]} size={22} color={hue.vivid} />
            <Figure
              label={label}
              color={hue.text}
              size={26}
              {...(measure === 'waterMl' ? waterTotal(value, unit) : { value })}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'flex-start',
    gap: 4,
    padding: spacing.betweenCards,
    borderRadius: radii.tile,
  },
});

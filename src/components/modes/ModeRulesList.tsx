import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { missPolicy, missSummary, targetOf } from '../../constants/modeCopy';
import {
  modeHues,
  palette,
  radii,
  spacing,
  taskHues,
} from '../../constants/theme';
import { closingHour } from '../../constants/wording';
import { useBottle } from '../../hooks/useBottle';
import type { Attempt } from '../../rules/model';
import { TASKS, type ToggleKey } from '../../rules/modes';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Figure } from '../Figure';
import { GroupedRows } from '../GroupedRows';
import { ControlIcon, SubjectIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { taskIcons } from '../subjectIcons';

/** The run's length and what a miss does. */
export function RuleTiles({
  mode,
  rules,
}: Pick<Attempt, 'mode' | 'rules'>): ReactElement {
  const color = modeHues[mode].text;
  return (
    <>
      <View style={styles.tiles}>
        <View style={[surfaces.card, styles.tile]}>
          <Figure
            label="Length"
            value={rules.lengthDays}
            unit="days"
            color={color}
          />
        </View>
        <View style={[surfaces.card, styles.tile]}>
          <Figure label="On a miss" value={missSummary(rules)} color={color} />
        </View>
      </View>
      <Text style={text.explanation}>{missPolicy(rules)}</Text>
    </>
  );
}

export function ClosingRow(): ReactElement {
  return (
    <ListRow
      title={`Each day closes at ${closingHour()}`}
      detail="A closed day cannot be changed"
    />
  );
}

type TaskListProps = Pick<Attempt, 'rules' | 'targets'> & {
  onEdit(task: ToggleKey): void;
};

/** The daily tasks. Each but the photo opens its target for editing. */
export function TaskList({
  rules,
  targets,
  onEdit,
}: TaskListProps): ReactElement {
  const { unit } = useBottle();
  return (
    <GroupedRows>
      {rules.tasks.map(task => {
        const { label } = TASKS[task];
        const target = targetOf({ targets }, task, unit);
        return (
          <ListRow
            key={task}
            title={label}
            detail={target}
            leading={
              <SubjectIcon
                name={taskIcons[task]}
                size={22}
                color={taskHues[task].vivid}
              />
            }
            {...(task !== 'photo' && {
              'aria-label': `Edit target: ${label}, ${target}`,
              trailing: (
                <ControlIcon
                  name="edit-2"
                  size={18}
                  color={palette.secondary}
                />
              ),
              onPress: () => onEdit(task),
            })}
          />
        );
      })}
    </GroupedRows>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.grid },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingVertical: spacing.betweenCards,
    borderRadius: radii.tile,
  },
});

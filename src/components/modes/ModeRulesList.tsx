import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { modeHues, radii, spacing, taskHues } from '../../constants/theme';
import { MODES, TASKS, type Mode } from '../../rules/modes';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Figure } from '../Figure';
import { GroupedRows } from '../GroupedRows';
import { SubjectIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { taskIcons } from '../subjectIcons';

/** A mode's length, miss policy and daily tasks. */
export function ModeRulesList({ mode }: { mode: Mode }): ReactElement {
  const { lengthDays, tasks } = MODES[mode];
  const { missSummary, missPolicy } = modeCopy[mode];
  const color = modeHues[mode].text;
  return (
    <>
      <View style={styles.tiles}>
        <View style={[surfaces.card, styles.tile]}>
          <Figure label="Length" value={lengthDays} unit="days" color={color} />
        </View>
        <View style={[surfaces.card, styles.tile]}>
          <Figure label="On a miss" value={missSummary} color={color} />
        </View>
      </View>
      <Text style={text.explanation}>{missPolicy}</Text>
      <GroupedRows>
        {tasks.map(task => (
          <ListRow
            key={task}
            title={TASKS[task].label}
            trailing={TASKS[task].target}
            leading={
              <SubjectIcon
                name={taskIcons[task]}
                size={22}
                color={taskHues[task].vivid}
              />
            }
          />
        ))}
      </GroupedRows>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.grid },
  tile: { flexGrow: 1, maxWidth: '100%', borderRadius: radii.tile },
});

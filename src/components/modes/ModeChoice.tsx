import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { missPolicy, modeCopy } from '../../constants/modeCopy';
import { modeHues } from '../../constants/theme';
import { counted } from '../../constants/wording';
import { MODES, type Mode } from '../../rules/modes';
import { text } from '../../styles/text';
import { ControlIcon, SubjectIcon } from '../Icon';
import { modeIcons, taskIcons } from '../subjectIcons';
import { TintedRow } from '../TintedRow';

interface ModeChoiceProps {
  mode: Mode;
  /** Why this mode suits the user, if it is the recommended one. */
  reasons?: readonly string[];
  onPress(): void;
}

export function ModeChoice({
  mode,
  reasons,
  onPress,
}: ModeChoiceProps): ReactElement {
  const rules = MODES[mode];
  const { name, pitch } = modeCopy[mode];
  return (
    <TintedRow
      hue={modeHues[mode]}
      icon={modeIcons[mode]}
      title={name}
      detail={`${counted(rules.lengthDays, 'day')} · ${counted(rules.tasks.length, 'task')} a day`}
      trailing={
        <ControlIcon name="chevron-right" color={modeHues[mode].text} />
      }
      onPress={onPress}
    >
      <View style={[styles.line, styles.tasks]}>
        {rules.tasks.map(task => (
          <SubjectIcon key={task} name={taskIcons[task]} size={20} />
        ))}
      </View>
      {(reasons ?? [`${pitch} ${missPolicy(rules)}`]).map(line => (
        <Text key={line} style={[text.explanationBright, styles.line]}>
          {line}
        </Text>
      ))}
    </TintedRow>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: 6 },
  tasks: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { modeHues } from '../../constants/theme';
import { MODES, type Mode } from '../../rules/modes';
import { text } from '../../styles/text';
import { ControlIcon } from '../Icon';
import { modeIcons } from '../subjectIcons';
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
  const { lengthDays, tasks } = MODES[mode];
  const { name, pitch, missSummary } = modeCopy[mode];
  return (
    <TintedRow
      hue={modeHues[mode]}
      icon={modeIcons[mode]}
      title={name}
      detail={`${lengthDays} days · ${tasks.length} tasks · ${missSummary}`}
      trailing={
        <ControlIcon name="chevron-right" color={modeHues[mode].text} />
      }
      onPress={onPress}
    >
      {(reasons ?? [pitch]).map(line => (
        <Text key={line} style={[text.explanationBright, styles.line]}>
          {line}
        </Text>
      ))}
    </TintedRow>
  );
}

const styles = StyleSheet.create({ line: { marginTop: 6 } });

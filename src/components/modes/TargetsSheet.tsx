import { useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { targetOf } from '../../constants/modeCopy';
import { useUser } from '../../contexts/UserContext';
import { useBottle } from '../../hooks/useBottle';
import type { Attempt, Rules, Targets } from '../../rules/model';
import {
  LONGEST_TARGET,
  TASKS,
  targetsFor,
  togglesOf,
  type ToggleKey,
} from '../../rules/modes';
import { text } from '../../styles/text';
import { TextField } from '../account/TextField';
import { CapsuleButton } from '../CapsuleButton';
import { Sheet } from '../Sheet';

interface TargetsFormProps {
  rules: Rules;
  targets: Targets;
  /** The field that takes the keyboard at once. */
  focused?: ToggleKey;
  /** Done and Back both keep what was typed. */
  onDone(targets: Targets): void;
}

/** A sheet with a field for each task's target. An empty field means the mode's own. */
export function TargetsForm({
  rules,
  targets,
  focused,
  onDone,
}: TargetsFormProps): ReactElement {
  const typed = useRef(targets);
  const { unit } = useBottle();
  const done = (): void => onDone(targetsFor(rules, typed.current));
  return (
    <Sheet
      label="Your targets"
      onDismiss={done}
      buttons={<CapsuleButton label="Done" onPress={done} />}
    >
      <View style={styles.group}>
        <Text role="heading" aria-level={2} style={text.title}>
          Your targets
        </Text>
        <Text style={text.explanationBright}>
          Your own words. The rules stay the same.
        </Text>
      </View>
      <View style={styles.group}>
        {togglesOf(rules).map(task => (
          <TextField
            key={task}
            label={TASKS[task].label}
            error={null}
            defaultValue={targets[task]}
            placeholder={targetOf({ targets: {} }, task, unit)}
            maxLength={LONGEST_TARGET}
            autoFocus={task === focused}
            autoCapitalize="sentences"
            autoCorrect
            returnKeyType="done"
            onSubmitEditing={done}
            onChangeText={words => {
              typed.current = { ...typed.current, [task]: words };
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Edits the targets of a run under way, and stores them. */
export function TargetsSheet({
  attempt,
  focused,
  onClose,
}: {
  attempt: Attempt;
  focused?: ToggleKey;
  onClose(): void;
}): ReactElement {
  const { challenge } = useUser();
  return (
    <TargetsForm
      rules={attempt.rules}
      targets={attempt.targets}
      focused={focused}
      onDone={targets => {
        if (!shallow(targets, attempt.targets))
          challenge.setTargets(attempt.id, targets);
        onClose();
      }}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });

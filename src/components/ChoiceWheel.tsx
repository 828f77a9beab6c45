import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { palette, radii, sizes, spacing } from '../constants/theme';
import { text } from '../styles/text';
import { ListRow } from './ListRow';

interface ChoiceWheelProps {
  title: string;
  detail?: string;
  /** The wheel's name for a screen reader. */
  label: string;
  choices: readonly string[];
  chosen: number;
  onChoose(index: number): void;
}

/** A row with a value chip, which unfolds a wheel of the choices. */
export function ChoiceWheel({
  title,
  detail,
  label,
  choices,
  chosen,
  onChoose,
}: ChoiceWheelProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <View>
      <ListRow
        title={title}
        detail={detail}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        trailing={
          <View style={styles.chip}>
            <Text style={[text.row, unfolded && styles.active]}>
              {choices[chosen]}
            </Text>
          </View>
        }
      />
      {unfolded && (
        <Picker
          // The iOS wheel drops `aria-label`.
          {...(Platform.OS === 'web'
            ? { 'aria-label': label }
            : { accessibilityLabel: label })}
          selectedValue={chosen}
          onValueChange={index => onChoose(Number(index))}
          style={Platform.OS !== 'ios' && styles.field}
          itemStyle={styles.wheelItem}
          dropdownIconColor={palette.text}
        >
          {choices.map((choice, index) => (
            <Picker.Item key={choice} value={index} label={choice} />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '60%',
    backgroundColor: palette.raised,
    borderRadius: radii.chip,
    paddingHorizontal: spacing.betweenCards,
    paddingVertical: 8,
  },
  active: { color: palette.accent },
  field: {
    minHeight: sizes.button,
    marginBottom: spacing.gutter,
    paddingHorizontal: spacing.betweenCards,
    borderWidth: 0,
    borderRadius: radii.chip,
    backgroundColor: palette.raised,
    color: palette.text,
    fontSize: 17,
  },
  wheelItem: { color: palette.text },
});

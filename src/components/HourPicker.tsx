import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { palette, radii, sizes, spacing } from '../constants/theme';
import { ROLLOVER_HOUR } from '../rules/wallClock';
import { formatHour } from '../constants/wording';
import { text } from '../styles/text';
import { ListRow } from './ListRow';

// In the order of the challenge day, so the hours after midnight come last.
const HOURS = Array.from(
  { length: 24 },
  (_, index) => (index + ROLLOVER_HOUR) % 24,
);

interface HourPickerProps {
  hour: number;
  onChange(hour: number): void;
}

/** The reminder's row: a value chip that unfolds the hour wheel. */
export function HourPicker({ hour, onChange }: HourPickerProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <View>
      <ListRow
        title="Daily reminder"
        detail="Pick the hour you are most likely to skip"
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        trailing={
          <View style={styles.chip}>
            <Text style={[text.row, unfolded && styles.active]}>
              {formatHour(hour)}
            </Text>
          </View>
        }
      />
      {unfolded && (
        <Picker
          aria-label="Reminder hour"
          selectedValue={hour}
          onValueChange={value => onChange(Number(value))}
          style={Platform.OS !== 'ios' && styles.field}
          itemStyle={styles.wheelItem}
          dropdownIconColor={palette.text}
        >
          {HOURS.map(value => (
            <Picker.Item key={value} value={value} label={formatHour(value)} />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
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

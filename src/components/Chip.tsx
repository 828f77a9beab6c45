import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette, radii, sizes, spacing } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
}

/** One of a few choices. Put them in a view with the role `radiogroup`. */
export function Chip({ label, selected, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, surfaces.centred, selected && styles.selected]}
    >
      <Text style={[styles.label, selected && styles.selectedLabel]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.capsule,
    backgroundColor: palette.raised,
  },
  selected: { backgroundColor: palette.accent },
  label: { fontSize: 15, fontWeight: '600', color: palette.text },
  selectedLabel: { color: palette.onAccent },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, palette, spacing } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { ControlIcon } from '../Icon';
import { Touchable } from '../Touchable';

interface ChoiceCardProps {
  selected: boolean;
  onPress(): void;
  children: ReactNode;
}

/** One of a few answers or plans. Put them in a `ChoiceGroup`. */
export function ChoiceCard({
  selected,
  onPress,
  children,
}: ChoiceCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[
        surfaces.card,
        surfaces.row,
        styles.card,
        selected && styles.selected,
      ]}
    >
      <View style={surfaces.rest}>{children}</View>
      <ControlIcon
        name={selected ? 'check-circle' : 'circle'}
        size={24}
        color={selected ? palette.accent : palette.secondary}
      />
    </Touchable>
  );
}

export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.grid },
  card: { paddingVertical: 14, borderWidth: 2, borderColor: palette.clear },
  selected: { borderColor: palette.accent, backgroundColor: hues.lime.tint },
});

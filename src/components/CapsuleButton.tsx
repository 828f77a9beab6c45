import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { palette, radii, sizes, spacing, type Hue } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: palette.accent, ink: palette.onAccent },
  secondary: { ground: palette.raised, ink: palette.text },
  destructive: { ground: palette.destructive, ink: palette.onAccent },
  quiet: { ground: palette.clear, ink: palette.secondaryBright },
} as const;

interface CapsuleButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  /** Fills the button with a subject's colour. */
  hue?: Hue;
  busy?: boolean;
  disabled?: boolean;
}

export function CapsuleButton({
  label,
  onPress,
  look = 'primary',
  hue,
  busy,
  disabled,
}: CapsuleButtonProps): ReactElement {
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      destructive={look === 'destructive'}
      style={[
        styles.capsule,
        surfaces.centred,
        look === 'quiet' && styles.quiet,
        { backgroundColor: hue?.vivid ?? ground },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      <Text style={[text.row, text.centred, styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    gap: 8,
    minHeight: sizes.button,
    paddingHorizontal: spacing.betweenSections,
    paddingVertical: 8,
    borderRadius: radii.capsule,
  },
  quiet: { minHeight: sizes.touch },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, sizes } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { ControlIcon, type ControlIconName } from './Icon';
import { Touchable } from './Touchable';

interface GlassDiscProps {
  icon: ControlIconName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
  repeatable?: boolean;
  /** Gives the disc a dark ground, so that it shows on any picture. */
  overPhoto?: boolean;
}

export function GlassDisc({
  icon,
  label,
  color,
  overPhoto,
  ...press
}: GlassDiscProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.disc, surfaces.centred, overPhoto && styles.overPhoto]}
      {...press}
    >
      <ControlIcon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.disc,
    height: sizes.disc,
    borderRadius: radii.capsule,
    backgroundColor: palette.glassFill,
    borderWidth: 0.8,
    borderColor: palette.glassRim,
  },
  overPhoto: { backgroundColor: palette.glassShade },
});

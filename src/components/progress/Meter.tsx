import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/theme';

interface MeterProps {
  /** From 0 to 1, drawn solid. */
  share: number;
  /** How far it might reach, drawn faint. */
  reach?: number;
  color: string;
}

export function Meter({ share, reach, color }: MeterProps): ReactElement {
  const fill = (to: number, opacity: number): ReactElement => (
    <View
      style={[
        styles.fill,
        { width: `${100 * to}%`, backgroundColor: color, opacity },
      ]}
    />
  );
  return (
    <View style={styles.track}>
      {reach !== undefined && fill(reach, 0.35)}
      {fill(share, 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.capsule,
    backgroundColor: palette.raised,
  },
  fill: { position: 'absolute', height: '100%', borderRadius: radii.capsule },
});

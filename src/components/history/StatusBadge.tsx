import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/theme';
import type { DayStatus } from '../../rules/days';
import { surfaces } from '../../styles/surfaces';
import { dayStatusLook } from '../dayStatusLook';
import { ControlIcon } from '../Icon';

export function StatusBadge({ status }: { status: DayStatus }): ReactElement {
  const { icon, hue } = dayStatusLook[status];
  return (
    <View
      style={[styles.badge, surfaces.centred, { backgroundColor: hue.text }]}
    >
      <ControlIcon name={icon} size={13} color={palette.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 20, height: 20, borderRadius: 10 },
});

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { surfaces } from '../styles/surfaces';

/** Inside a footer, fades the content that scrolls beneath its top edge into `ground`, a six-digit colour. */
export function FadeAbove({ ground }: { ground: string }): ReactElement {
  return (
    <LinearGradient
      colors={[`${ground}00`, ground]}
      style={[styles.fade, surfaces.untouchable]}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -spacing.gutter,
    height: spacing.gutter,
  },
});

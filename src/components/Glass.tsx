import {
  isLiquidGlassSupported,
  LiquidGlassView,
} from '@callstack/liquid-glass';
import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { palette } from '../constants/theme';

/** The ground of a floating control. Its style sets the radius. */
export function Glass({ style, children, ...props }: ViewProps): ReactElement {
  if (isLiquidGlassSupported) {
    return (
      <LiquidGlassView
        effect="regular"
        colorScheme="dark"
        style={style}
        {...props}
      >
        {children}
      </LiquidGlassView>
    );
  }
  return (
    <View style={[styles.rim, style]} {...props}>
      {Platform.OS === 'ios' && (
        <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rim: { overflow: 'hidden', borderWidth: 0.8, borderColor: palette.glassRim },
  // Android and browsers would blur the page again on every scrolled frame, so they get a solid ground.
  shade: {
    backgroundColor:
      Platform.OS === 'ios' ? palette.glassShade : palette.glassSolid,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import type { Hue } from '../constants/theme';
import { surfaces } from '../styles/surfaces';

interface RingProps {
  size: number;
  stroke: number;
  /** From 0 to 1. */
  filled: number;
  hue: Hue;
  children?: ReactNode;
}

/** Decoration: the text beside a ring says what it shows. */
export function Ring({
  size,
  stroke,
  filled,
  hue,
  children,
}: RingProps): ReactElement {
  const whole = filled >= 1;
  // An empty or whole ring is a border, which is far cheaper to mount than a drawing.
  const track = {
    borderRadius: size / 2,
    borderWidth: stroke,
    borderColor: whole ? hue.vivid : hue.tint,
  };
  return (
    <View aria-hidden style={[surfaces.centred, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, track]} />
      {filled > 0 && !whole && (
        <CircularProgress
          style={StyleSheet.absoluteFill}
          size={size}
          width={stroke}
          fill={filled * 100}
          rotation={0}
          lineCap="round"
          tintColor={hue.vivid}
        />
      )}
      {children}
    </View>
  );
}

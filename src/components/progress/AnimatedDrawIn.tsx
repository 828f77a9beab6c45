import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../constants/theme';

export interface DrawInProps {
  width: number;
  children: ReactNode;
}

export function AnimatedDrawIn({ width, children }: DrawInProps): ReactElement {
  const drawn = useSharedValue(0);
  useEffect(
    () => drawn.set(withTiming(1, { duration: motion.calmMs })),
    [drawn],
  );
  const widening = useAnimatedStyle(() => ({ width: drawn.get() * width }));
  return (
    <Animated.View style={[styles.window, widening]}>
      <View style={{ width }}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });

import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../../constants/theme';

export interface EntranceProps extends ViewProps {
  /** Where it springs in from. Reanimated skips the movement under reduced motion. */
  from: { offsetY: number; scale: number };
}

export function AnimatedEntrance({
  from,
  style,
  ...props
}: EntranceProps): ReactElement {
  const away = useSharedValue(1);
  useEffect(
    () => away.set(withSpring(0, { ...motion.spring, mass: 1 })),
    [away],
  );
  const moving = useAnimatedStyle(() => ({
    transform: [
      { translateY: away.get() * from.offsetY },
      { scale: 1 + away.get() * (from.scale - 1) },
    ],
  }));
  return <Animated.View style={[style, moving]} {...props} />;
}

import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../../constants/theme';

export interface EntranceProps {
  shown: boolean;
  children: ReactNode;
}

const FIRST_SCALE = 0.92;

/** Springs its children in each time they are shown. Reanimated skips the movement under reduced motion. */
export function AnimatedEntrance({
  shown,
  children,
}: EntranceProps): ReactElement {
  const scale = useSharedValue(shown ? 1 : FIRST_SCALE);
  useEffect(
    () =>
      scale.set(
        shown ? withSpring(1, { ...motion.spring, mass: 1 }) : FIRST_SCALE,
      ),
    [scale, shown],
  );
  const growing = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={growing}>{children}</Animated.View>;
}

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { useZoom } from './useZoom';

/** A swipe turns the page if it would coast past this share of the width. */
const TURN_AT = 0.3;
const COAST_SECONDS = 0.15;
const TIMING = { duration: motion.quickMs };

export interface PagerProps {
  index: number;
  count: number;
  onIndexChange(index: number): void;
  renderPage(index: number): ReactNode;
}

/** Pages that swipe sideways, and zoom by pinch or double tap. Only the page in view and its neighbours are mounted. */
export function SwipeZoom({
  index,
  count,
  onIndexChange,
  renderPage,
}: PagerProps): ReactElement {
  // The stage is as wide as the window, so the photo need not wait for a layout.
  const { width } = useWindowDimensions();
  const { scale, pinch, doubleTap, panBy, reset, onLayout, style } =
    useZoom(width);
  const position = useSharedValue(index);

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    reset();
  }, [index, position, reset]);

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1) panBy(changeX, changeY);
      else if (numberOfPointers === 1) {
        position.set(
          clamp(position.get() - changeX / width, -0.1, count - 0.9),
        );
      }
    })
    .onEnd(({ velocityX }) => {
      const coasted =
        position.get() - index - (velocityX * COAST_SECONDS) / width;
      const turn =
        scale.get() === 1 && Math.abs(coasted) > TURN_AT
          ? Math.sign(coasted)
          : 0;
      const target = clamp(index + turn, 0, count - 1);
      position.set(withTiming(target, TIMING));
      if (target !== index) scheduleOnRN(onIndexChange, target);
    });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  const mounted = [index - 1, index, index + 1].filter(
    page => page >= 0 && page < count,
  );
  return (
    <GestureHandlerRootView style={styles.stage}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, doubleTap)}>
        <View collapsable={false} style={styles.stage} onLayout={onLayout}>
          <Animated.View
            style={[StyleSheet.absoluteFill, surfaces.untouchable, style]}
          >
            <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
              {mounted.map(page => (
                <View
                  key={page}
                  aria-hidden={page !== index}
                  style={[styles.page, { left: page * width, width }]}
                >
                  {renderPage(page)}
                </View>
              ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0 },
});

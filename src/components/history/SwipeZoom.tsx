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

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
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
  const height = useSharedValue(0);
  const position = useSharedValue(index);
  const zoom = useSharedValue(1);
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    zoom.set(1);
    panX.set(0);
    panY.set(0);
  }, [index, position, zoom, panX, panY]);

  function withinZoom(offset: number, length: number, scale: number): number {
    'worklet';
    const reach = (length * (scale - 1)) / 2;
    return clamp(offset, -reach, reach);
  }

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (zoom.get() > 1) {
        panX.set(withinZoom(panX.get() + changeX, width, zoom.get()));
        panY.set(withinZoom(panY.get() + changeY, height.get(), zoom.get()));
      } else if (numberOfPointers === 1) {
        position.set(
          clamp(position.get() - changeX / width, -0.1, count - 0.9),
        );
      }
    })
    .onEnd(({ velocityX }) => {
      const coasted =
        position.get() - index - (velocityX * COAST_SECONDS) / width;
      const turn =
        zoom.get() === 1 && Math.abs(coasted) > TURN_AT
          ? Math.sign(coasted)
          : 0;
      const target = clamp(index + turn, 0, count - 1);
      position.set(withTiming(target, TIMING));
      if (target !== index) scheduleOnRN(onIndexChange, target);
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const scale = clamp(zoom.get() * scaleChange, 1, MAX_ZOOM);
    panX.set(withinZoom((panX.get() * scale) / zoom.get(), width, scale));
    panY.set(
      withinZoom((panY.get() * scale) / zoom.get(), height.get(), scale),
    );
    zoom.set(scale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const scale = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
      zoom.set(withTiming(scale, TIMING));
      panX.set(withTiming((width / 2 - x) * (scale - 1), TIMING));
      panY.set(withTiming((height.get() / 2 - y) * (scale - 1), TIMING));
    });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: panX.get() },
      { translateY: panY.get() },
      { scale: zoom.get() },
      { translateX: -position.get() * width },
    ],
  }));

  const mounted = [index - 1, index, index + 1].filter(
    page => page >= 0 && page < count,
  );
  return (
    <GestureHandlerRootView style={styles.stage}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, doubleTap)}>
        <View
          collapsable={false}
          style={styles.stage}
          onLayout={event => height.set(event.nativeEvent.layout.height)}
        >
          <Animated.View
            style={[StyleSheet.absoluteFill, surfaces.untouchable, stripStyle]}
          >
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
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0 },
});

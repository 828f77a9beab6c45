import { useState, type ReactElement } from 'react';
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
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { palette, radii, sizes } from '../../constants/theme';
import type { DayWithPhoto } from '../../rules/photos';
import { surfaces } from '../../styles/surfaces';
import { ControlIcon } from '../Icon';
import { adjustable } from './adjustable';
import { WholePhoto } from './DayPicture';
import { useZoom, type Zoom } from './useZoom';

/** Half a screen is too narrow for a whole photo, so each starts with its margins out of view. */
const BESIDE_SCALE = 1.4;
/** A photo's height, in widths. */
const PHOTO_HEIGHT = 4 / 3;

interface PairProps {
  left: DayWithPhoto;
  right: DayWithPhoto;
}

function Zoomed({
  day,
  style,
}: {
  day: DayWithPhoto;
  style: Zoom['style'];
}): ReactElement {
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, surfaces.untouchable, style]}
    >
      <WholePhoto day={day} />
    </Animated.View>
  );
}

/** Two photos side by side, which zoom and pan together. */
export function PhotosBeside({ left, right }: PairProps): ReactElement {
  const { width } = useWindowDimensions();
  const { pinch, doubleTap, panBy, onLayout, style } = useZoom(
    width / 2,
    BESIDE_SCALE,
  );
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY));
  return (
    <GestureHandlerRootView style={styles.stage}>
      <GestureDetector gesture={Gesture.Simultaneous(drag, pinch, doubleTap)}>
        <View collapsable={false} style={styles.halves} onLayout={onLayout}>
          {[left, right].map((day, side) => (
            <View key={side} style={styles.stage}>
              <Zoomed day={day} style={style} />
            </View>
          ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

/**
 * Two photos in one frame, either side of a divider. One finger moves the
 * divider, and two zoom. Only transforms change meanwhile, so React does no work.
 */
export function PhotosDivided({ left, right }: PairProps): ReactElement {
  const { width } = useWindowDimensions();
  const { pinch, panBy, onLayout, style } = useZoom(width);
  const split = useSharedValue(0.5);
  const pinching = useSharedValue(false);
  // What a screen reader hears. It catches up when the finger lifts.
  const [percent, setPercent] = useState(50);

  function follow(x: number): void {
    'worklet';
    split.set(clamp(x / width, 0, 1));
  }
  function settle(): void {
    'worklet';
    scheduleOnRN(setPercent, Math.round(split.get() * 100));
  }
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => pinching.set(false))
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) pinching.set(true);
      if (pinching.get()) panBy(changeX, changeY);
      else follow(x);
    })
    .onEnd(settle);
  const tap = Gesture.Tap()
    .maxDistance(10)
    .onEnd(({ x }) => {
      follow(x);
      settle();
    });

  // The window slides left to uncover the right photo, and its content slides back to stay still.
  const windowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (split.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - split.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: split.get() * width }],
  }));

  return (
    <GestureHandlerRootView style={styles.centred}>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}
      >
        <View
          collapsable={false}
          style={[styles.stage, { maxHeight: width * PHOTO_HEIGHT }]}
          onLayout={onLayout}
          {...adjustable({
            label: `Divider between Day ${left.dayNumber} and Day ${right.dayNumber}`,
            value: percent,
            max: 100,
            step: 10,
            spoken: `${percent}%`,
            onChange(next) {
              split.set(next / 100);
              setPercent(next);
            },
          })}
        >
          <Zoomed day={right} style={style} />
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.window, windowStyle]}
          >
            <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
              <Zoomed day={left} style={style} />
            </Animated.View>
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View style={[styles.handle, surfaces.centred]}>
              <ControlIcon name="code" color={palette.onAccent} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  centred: { flex: 1, justifyContent: 'center' },
  halves: { flex: 1, flexDirection: 'row', gap: 2 },
  window: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: palette.page,
  },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
    backgroundColor: palette.accent,
  },
  // It sits low, clear of the waist and hips that people compare.
  handle: {
    marginBottom: 40,
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.capsule,
    backgroundColor: palette.accent,
  },
});

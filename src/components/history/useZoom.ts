import { useCallback } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  Gesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { motion } from '../../constants/theme';

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const TIMING = { duration: motion.quickMs };

export interface Zoom {
  scale: SharedValue<number>;
  pinch: PinchGesture;
  doubleTap: TapGesture;
  /** A worklet, for the caller's own drag. */
  panBy(x: number, y: number): void;
  reset(): void;
  /** For the view that takes the gestures. */
  onLayout(event: LayoutChangeEvent): void;
  /** For each picture that zooms. */
  style: AnimatedStyle<ViewStyle>;
}

/** Zooms pictures about the fingers. Several frames of `width` may stand side by side, and then zoom as one. */
export function useZoom(width: number, startScale = 1): Zoom {
  const height = useSharedValue(0);
  const scale = useSharedValue(startScale);
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);
  const focus = useSharedValue({ x: 0, y: 0 });

  function withinFrame(pan: number, length: number, zoom: number): number {
    'worklet';
    const reach = (length * (zoom - 1)) / 2;
    return clamp(pan, -reach, reach);
  }

  /** The pan that leaves what is under `point` there, at the new scale. */
  function panAbout(
    point: number,
    pan: number,
    length: number,
    zoom: number,
  ): number {
    'worklet';
    const fromCentre = (point % length) - length / 2;
    const moved = fromCentre - ((fromCentre - pan) * zoom) / scale.get();
    return withinFrame(moved, length, zoom);
  }

  // The pinch's own focal point is in the page's coordinates in a browser. The touches are in the view's everywhere.
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [a, b] }) => {
      if (a && b) focus.set({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
    })
    .onChange(({ scaleChange }) => {
      const zoom = clamp(scale.get() * scaleChange, 1, MAX_ZOOM);
      panX.set(panAbout(focus.get().x, panX.get(), width, zoom));
      panY.set(panAbout(focus.get().y, panY.get(), height.get(), zoom));
      scale.set(zoom);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(({ x, y }) => {
      const zoom = scale.get() > startScale ? startScale : DOUBLE_TAP_ZOOM;
      panX.set(withTiming(panAbout(x, panX.get(), width, zoom), TIMING));
      panY.set(withTiming(panAbout(y, panY.get(), height.get(), zoom), TIMING));
      scale.set(withTiming(zoom, TIMING));
    });

  function panBy(x: number, y: number): void {
    'worklet';
    panX.set(withinFrame(panX.get() + x, width, scale.get()));
    panY.set(withinFrame(panY.get() + y, height.get(), scale.get()));
  }

  const reset = useCallback((): void => {
    scale.set(startScale);
    panX.set(0);
    panY.set(0);
  }, [scale, panX, panY, startScale]);

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: panX.get() },
      { translateY: panY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    scale,
    pinch,
    doubleTap,
    panBy,
    reset,
    style,
    onLayout: event => height.set(event.nativeEvent.layout.height),
  };
}

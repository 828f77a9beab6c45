import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { palette, radii, sizes } from '../../constants/theme';
import type { DayWithPhoto } from '../../rules/photos';
import { surfaces } from '../../styles/surfaces';
import { ControlIcon } from '../Icon';
import { PhotoImage } from '../PhotoImage';

const STEP = 10;
const NUDGES: Record<string, number> = {
  increment: STEP,
  decrement: -STEP,
  ArrowRight: STEP,
  ArrowLeft: -STEP,
};

/** Two photos in one frame, the earlier to the left of a divider that slides. */
export function DividerCompare({
  before,
  after,
}: {
  before: DayWithPhoto;
  after: DayWithPhoto;
}): ReactElement {
  const [width, setWidth] = useState(0);
  const [percent, setPercent] = useState(50);
  const moveTo = (next: number): void =>
    setPercent(Math.round(Math.min(100, Math.max(0, next))));
  const follow = (event: GestureResponderEvent): void =>
    moveTo((event.nativeEvent.locationX / width) * 100);
  const nudge = (name: string): void => moveTo(percent + (NUDGES[name] ?? 0));
  const arrowKeys = {
    onKeyDown: (event: { nativeEvent: { key: string } }) =>
      nudge(event.nativeEvent.key),
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={`Divider between Day ${before.dayNumber} and Day ${after.dayNumber}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={event => nudge(event.nativeEvent.actionName)}
      {...arrowKeys}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={follow}
      onResponderRelease={follow}
      style={styles.frame}
    >
      <View style={[StyleSheet.absoluteFill, surfaces.untouchable]}>
        <PhotoImage
          file={after.photo.file}
          size="full"
          fit="contain"
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.window, { width: `${percent}%` }]}>
          <PhotoImage
            file={before.photo.file}
            size="full"
            fit="contain"
            style={[styles.whole, { width }]}
          />
        </View>
        <View
          style={[styles.divider, surfaces.centred, { left: `${percent}%` }]}
        >
          <View style={[styles.handle, surfaces.centred]}>
            <ControlIcon name="code" color={palette.onAccent} />
          </View>
        </View>
        <Text style={[styles.tag, styles.left]}>Day {before.dayNumber}</Text>
        <Text style={[styles.tag, styles.right]}>Day {after.dayNumber}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    borderRadius: radii.wideCard,
    overflow: 'hidden',
    userSelect: 'none',
  },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    backgroundColor: palette.page,
  },
  whole: { height: '100%' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.accent,
  },
  handle: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.capsule,
    backgroundColor: palette.accent,
  },
  tag: {
    position: 'absolute',
    top: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.chip,
    overflow: 'hidden',
    fontSize: 14,
    fontWeight: '700',
    color: palette.text,
    backgroundColor: palette.captionShade,
  },
  left: { left: 10 },
  right: { right: 10 },
});

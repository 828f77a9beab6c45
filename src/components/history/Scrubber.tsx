import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { palette, radii, sizes } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { adjustable } from './adjustable';

const KNOB = 22;

interface ScrubberProps {
  index: number;
  last: number;
  /** The place in words. */
  spoken: string;
  onChange(index: number): void;
}

/** The play-through's place, which can be dragged or tapped. */
export function Scrubber({
  index,
  last,
  spoken,
  onChange,
}: ScrubberProps): ReactElement {
  const [width, setWidth] = useState(1);
  function follow({ nativeEvent }: GestureResponderEvent): void {
    const share = (nativeEvent.locationX - KNOB / 2) / (width - KNOB);
    onChange(Math.round(Math.min(1, Math.max(0, share)) * last));
  }
  const reached = `${(index / last) * 100}%` as const;
  return (
    <View
      {...adjustable({
        label: 'Place in the attempt',
        value: index,
        max: last,
        step: 1,
        spoken,
        onChange,
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={[surfaces.rest, styles.scrubber]}
    >
      <View style={[styles.track, surfaces.untouchable]}>
        <View style={[styles.played, { width: reached }]} />
        <View style={[styles.knob, { left: reached }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: {
    justifyContent: 'center',
    height: sizes.touch,
    paddingHorizontal: KNOB / 2,
    userSelect: 'none',
  },
  track: {
    justifyContent: 'center',
    height: 8,
    borderRadius: radii.capsule,
    backgroundColor: palette.raised,
  },
  played: {
    height: 8,
    borderRadius: radii.capsule,
    backgroundColor: palette.accent,
  },
  knob: {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: radii.capsule,
    backgroundColor: palette.text,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, radii } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { surfaces } from '../../styles/surfaces';

/** Large enough to read from across a room. */
export function Countdown({ seconds }: { seconds: number }): ReactElement {
  const live = useAnnouncement(String(seconds));
  return (
    <View
      style={[StyleSheet.absoluteFill, surfaces.centred, surfaces.untouchable]}
    >
      <View style={[styles.disc, surfaces.centred]}>
        <Text
          role="timer"
          {...live}
          allowFontScaling={false}
          style={styles.numeral}
        >
          {seconds}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 176,
    height: 176,
    borderRadius: radii.capsule,
    backgroundColor: palette.scrim,
  },
  numeral: {
    fontSize: 112,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    color: palette.accent,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, palette, radii, spacing } from '../../constants/theme';
import { useDayCompletion } from '../../hooks/useDayCompletion';
import { surfaces } from '../../styles/surfaces';
import { Figure } from '../Figure';
import { Glass } from '../Glass';
import { ControlIcon } from '../Icon';
import { Ring } from '../Ring';
import { Entrance } from './Entrance';

const FROM_SMALL = { offsetY: 0, scale: 0.6 };

/** A closed ring, for a moment. It takes no taps, and the banner says the same to a screen reader. */
export function DayCompleteMoment(): ReactElement | null {
  const dayNumber = useDayCompletion();
  if (dayNumber === undefined) return null;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, surfaces.centred, surfaces.untouchable]}
    >
      <Entrance from={FROM_SMALL}>
        <Glass style={[styles.card, surfaces.centred]}>
          <Ring size={140} stroke={30} filled={1} hue={hues.lime}>
            <ControlIcon name="check" size={48} color={palette.accent} />
          </Ring>
          <Figure
            prefix="Day"
            value={dayNumber}
            unit="done"
            color={palette.accent}
            size={34}
          />
        </Glass>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 32, gap: spacing.gutter, borderRadius: radii.sheet },
});

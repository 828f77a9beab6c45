import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, Text, View } from 'react-native';
import {
  hues,
  modeHues,
  motion,
  palette,
  radii,
  spacing,
} from '../../constants/theme';
import { useDayMoment } from '../../hooks/useDayMoment';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { latestDay } from '../../rules/days';
import { standingOf } from '../../rules/standing';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Figure } from '../Figure';
import { ControlIcon, SubjectIcon } from '../Icon';
import { Ring } from '../Ring';
import { milestoneCopy } from './statusCopy';

const FIRST_SCALE = 0.6;

function GrowingCard({
  rim,
  children,
}: {
  rim: string;
  children: ReactNode;
}): ReactElement {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(still ? 1 : FIRST_SCALE));
  useEffect(() => {
    const spring = Animated.spring(scale, {
      ...motion.spring,
      toValue: 1,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return spring.stop;
  }, [scale]);
  return (
    <Animated.View
      style={[
        styles.card,
        surfaces.centred,
        { borderColor: rim, transform: [{ scale }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}

/** Marks a completed day or a milestone. Taps pass through it, and the run's card says the same to a screen reader. */
export function DayMoment(): ReactElement | null {
  const attempt = useDayMoment();
  if (!attempt) return null;

  const milestone = milestoneCopy(attempt);
  const hue = milestone ? modeHues[attempt.mode] : hues.lime;
  const filled = milestone?.ofRun
    ? standingOf(attempt).daysAchieved / attempt.rules.lengthDays
    : 1;
  return (
    <View
      aria-hidden
      testID="day-moment"
      style={[StyleSheet.absoluteFill, surfaces.centred, surfaces.untouchable]}
    >
      <GrowingCard rim={hue.vivid}>
        <Ring size={140} stroke={30} filled={filled} hue={hue}>
          {milestone ? (
            <SubjectIcon name={milestone.icon} size={44} color={hue.vivid} />
          ) : (
            <ControlIcon name="check" size={48} color={hue.vivid} />
          )}
        </Ring>
        {milestone ? (
          <View>
            <Text style={[text.title, text.centred]}>{milestone.title}</Text>
            <Text style={[text.explanationBright, text.centred]}>
              {milestone.line}
            </Text>
          </View>
        ) : (
          <Figure
            centred
            prefix="Day"
            value={latestDay(attempt).dayNumber}
            unit="done"
            color={hue.vivid}
            size={34}
          />
        )}
      </GrowingCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 240,
    maxWidth: 288,
    padding: 32,
    gap: spacing.gutter,
    borderRadius: radii.sheet,
    borderWidth: 1,
    backgroundColor: palette.page,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { hues } from '../../constants/theme';
import { dayStatus } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { surfaces } from '../../styles/surfaces';
import { dayStatusLook } from '../dayStatusLook';
import { SubjectIcon } from '../Icon';

const SIZE = 176;
const INNER = 62;
/** A graced day's ray is shorter, so that it does not differ by colour alone. */
const OUTER = { complete: 85, graced: 73 } as const;

/** A trophy in a ring of rays, one for each day that counted, clockwise from the top. */
export function DayWreath({ attempt }: { attempt: Attempt }): ReactElement {
  const counted = attempt.days
    .map(day => dayStatus(attempt.rules, day))
    .filter(status => status === 'complete' || status === 'graced');

  function pointAt(place: number, radius: number): string {
    const angle = (2 * Math.PI * place) / counted.length;
    const [x, y] = [Math.sin(angle), -Math.cos(angle)];
    return `${(SIZE / 2 + x * radius).toFixed(1)} ${(SIZE / 2 + y * radius).toFixed(1)}`;
  }
  const raysOf = (status: keyof typeof OUTER): string =>
    counted
      .map((each, place) =>
        each === status
          ? `M${pointAt(place, INNER)}L${pointAt(place, OUTER[status])}`
          : '',
      )
      .join('');

  return (
    <View aria-hidden style={[styles.wreath, surfaces.centred]}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {[...new Set(counted)].map(status => (
          <Path
            key={status}
            d={raysOf(status)}
            stroke={dayStatusLook[status].hue.vivid}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <SubjectIcon name="trophy" size={68} color={hues.yellow.vivid} />
    </View>
  );
}

const styles = StyleSheet.create({
  wreath: { width: SIZE, height: SIZE, marginBottom: 4 },
});

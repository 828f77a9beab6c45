import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { palette } from '../../constants/theme';

// One side, from the neck round the arm to the knee, then the inner leg.
const HALF =
  'M15 0C15 12 19 18 34 23C50 28 64 30 70 46C75 60 77 82 83 108C89 132 97 160 102 190' +
  'C105 200 111 210 109 222C107 232 98 234 94 226C90 218 90 204 88 194' +
  'C80 168 70 146 65 122C61 106 57 92 53 80C51 104 44 126 44 150' +
  'C44 176 57 196 58 230C59 280 50 330 46 362C45 376 46 388 46 400' +
  'M14 400C14 386 13 374 12 360C9 324 6 284 4 250Q3 242 0 242';

function Outline({
  colour,
  width,
}: {
  colour: string;
  width: number;
}): ReactElement {
  return (
    <G fill="none" stroke={colour} strokeWidth={width} strokeLinejoin="round">
      <Path d={HALF} />
      <Path d={HALF} transform="scale(-1 1)" />
    </G>
  );
}

/** Where to stand, from shoulders to knees. Its dark edge keeps it visible on a pale wall. */
export function Silhouette(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-150 0 300 400"
      style={StyleSheet.absoluteFill}
    >
      <Outline colour={palette.scrim} width={3.6} />
      <Outline colour={palette.accent} width={2.2} />
    </Svg>
  );
}

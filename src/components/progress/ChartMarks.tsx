import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Polygon, Polyline, Rect } from 'react-native-svg';
import { hues, palette } from '../../constants/theme';
import { PLOT_HEIGHT, type ChartLayout, type Mark } from './chartLayout';

const { vivid, text: bright } = hues.purple;

export const DOTS: Record<
  Mark['found'],
  { fill: string; stroke: string; words: string }
> = {
  change: { fill: palette.text, stroke: palette.text, words: 'Change found' },
  no_change: { fill: palette.card, stroke: bright, words: 'No clear change' },
  not_compared: {
    fill: palette.secondary,
    stroke: palette.secondary,
    words: 'Not compared',
  },
};

const along = (run: Mark[], y: 'highY' | 'middleY' | 'lowY'): string[] =>
  run.map(mark => `${mark.x},${mark[y]}`);

export function ChartMarks({
  layout: { marks, runs, slotWidth },
  width,
}: {
  layout: ChartLayout;
  width: number;
}): ReactElement {
  const radius = Math.min(6, slotWidth / 4);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {marks.map(({ dayNumber, x, highY, lowY, found }) => (
        <Rect
          key={dayNumber}
          x={x - radius}
          y={highY}
          width={2 * radius}
          height={lowY - highY}
          rx={radius}
          fill={vivid}
          opacity={found === 'change' ? 0.65 : 0.2}
        />
      ))}
      {runs.map((run, index) => (
        <Fragment key={index}>
          <Polygon
            points={[
              ...along(run, 'highY'),
              ...along(run, 'lowY').reverse(),
            ].join(' ')}
            fill={vivid}
            opacity={0.25}
          />
          <Polyline
            points={along(run, 'middleY').join(' ')}
            fill="none"
            stroke={bright}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
      {marks.map(({ dayNumber, x, middleY, found }) => (
        <Circle
          key={dayNumber}
          cx={x}
          cy={middleY}
          r={radius - 1}
          fill={DOTS[found].fill}
          stroke={DOTS[found].stroke}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

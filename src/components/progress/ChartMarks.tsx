import { Fragment, type ReactElement } from 'react';
import Svg, { Circle, Polygon, Polyline, Rect } from 'react-native-svg';
import { hues, palette } from '../../constants/theme';
import { PLOT_HEIGHT, type ChartLayout, type Mark } from './chartLayout';

const { vivid, text: bright } = hues.purple;

const along = (run: Mark[], y: 'highY' | 'middleY' | 'lowY'): string[] =>
  run.map(mark => `${mark.x},${mark[y]}`);

export function ChartMarks({
  layout,
  width,
}: {
  layout: ChartLayout;
  width: number;
}): ReactElement {
  const radius = Math.min(6, layout.slotWidth / 4);
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {layout.runs.map((run, index) => (
        <Fragment key={index}>
          <Polygon
            points={[
              ...along(run, 'highY'),
              ...along(run, 'lowY').reverse(),
            ].join(' ')}
            fill={vivid}
            opacity={0.25}
          />
          {run.map(({ dayNumber, x, highY, lowY }) => (
            <Rect
              key={dayNumber}
              x={x - radius}
              y={highY}
              width={2 * radius}
              height={lowY - highY}
              rx={radius}
              fill={vivid}
              opacity={0.65}
            />
          ))}
          <Polyline
            points={along(run, 'middleY').join(' ')}
            fill="none"
            stroke={bright}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {run.map(({ dayNumber, x, middleY, doubtful }) => (
            <Circle
              key={dayNumber}
              cx={x}
              cy={middleY}
              r={radius - 1}
              fill={doubtful ? palette.card : palette.text}
              stroke={palette.text}
              strokeWidth={2}
            />
          ))}
        </Fragment>
      ))}
    </Svg>
  );
}

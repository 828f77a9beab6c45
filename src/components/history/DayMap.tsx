import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../constants/theme';
import { daysAhead, dayStatus, type DayStatus } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { dayStatusLook } from '../dayStatusLook';

const CELL = 10;
const FEWEST_COLUMNS = 28;
/** Years of pause shrink the cells, and not the rest of the card. */
const WIDTH_TO_HEIGHT = 6;

// Drawn from a cell's top left corner. Each status has its own shape.
const MARKS: Record<DayStatus | 'ahead', { path: string; solid: boolean }> = {
  complete: { path: 'm2 2h6v6h-6z', solid: true },
  graced: { path: 'm5 2l3 3-3 3-3-3z', solid: true },
  missed: { path: 'm2 2l6 6m0-6l-6 6', solid: false },
  open: { path: 'm2 2h6v6h-6z', solid: false },
  stopped: { path: 'm2 2h6v6h-6z', solid: false },
  ahead: { path: 'm4.5 4.5h1v1h-1z', solid: true },
};
type Mark = keyof typeof MARKS;

/** Every day of an attempt at a glance, as one path a status. */
export function DayMap({ attempt }: { attempt: Attempt }): ReactElement {
  const ahead = daysAhead(attempt);
  const cells: Mark[] = [
    ...attempt.days.map(day => dayStatus(attempt.rules, day)),
    ...Array<Mark>(Math.max(0, ahead)).fill('ahead'),
  ];
  const columns = Math.max(
    FEWEST_COLUMNS,
    Math.ceil(Math.sqrt(cells.length * WIDTH_TO_HEIGHT)),
  );
  const rows = Math.ceil(cells.length / columns);

  const paths = new Map<Mark, string>();
  cells.forEach((mark, index) => {
    const corner = `M${(index % columns) * CELL} ${Math.floor(index / columns) * CELL}`;
    paths.set(mark, `${paths.get(mark) ?? ''}${corner}${MARKS[mark].path}`);
  });

  return (
    <View aria-hidden style={{ aspectRatio: columns / rows }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${columns * CELL} ${rows * CELL}`}
      >
        {[...paths].map(([mark, path]) => {
          const color =
            mark === 'ahead' ? palette.hairline : dayStatusLook[mark].hue.text;
          return (
            <Path
              key={mark}
              d={path}
              fill={MARKS[mark].solid ? color : 'none'}
              stroke={color}
              strokeWidth={1.8}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}

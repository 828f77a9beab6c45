import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { palette } from '../../constants/theme';
import { DAY_MS } from '../../rules/calendar';
import {
  daysAhead,
  dayStatus,
  isClosed,
  latestDay,
  type DayStatus,
} from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { WEEK_DAYS } from '../../rules/weeks';
import { dayStatusLook } from '../dayStatusLook';

const CELL = 10;
const LINE = 12;
const WEEK_GAP = 7;
const WEEK_WIDTH = WEEK_DAYS * CELL + WEEK_GAP;
const FEWEST_WEEKS_ACROSS = 4;

// Drawn from a cell's top left corner. Each status has its own shape.
const MARKS: Record<DayStatus | 'ahead', { path: string; solid: boolean }> = {
  complete: { path: 'm2 2h6v6h-6z', solid: true },
  graced: { path: 'm5 2l3 3-3 3-3-3z', solid: true },
  missed: { path: 'm2.5 2.5l5 5m0-5l-5 5', solid: false },
  stopped: { path: 'm2 5h6', solid: false },
  open: { path: 'm2 2h6v6h-6z', solid: false },
  ahead: { path: 'm4.2 4.2h1.6v1.6h-1.6z', solid: true },
};
type Mark = keyof typeof MARKS;

/** Each mark by its date's distance from the start, so that a date lost to a flight shifts no week. */
function marksOf(attempt: Attempt): { offset: number; mark: Mark }[] {
  const start = Date.parse(attempt.startDate);
  const offsetOf = (date: string): number =>
    (Date.parse(date) - start) / DAY_MS;
  const last = latestDay(attempt);
  return [
    ...attempt.days.map(day => ({
      offset: offsetOf(day.date),
      mark: dayStatus(attempt.rules, day),
    })),
    ...Array.from(
      { length: isClosed(last) ? 0 : daysAhead(attempt) },
      (_, ahead) => ({
        offset: offsetOf(last.date) + ahead + 1,
        mark: 'ahead' as const,
      }),
    ),
  ];
}

/** Every day of an attempt at a glance, in blocks of a week. It is one path for each status. */
export function DayMap({ attempt }: { attempt: Attempt }): ReactElement {
  const marks = marksOf(attempt);
  const weeks = Math.floor((marks.at(-1)?.offset ?? 0) / WEEK_DAYS) + 1;
  // Years of pause shrink the cells, so that the card keeps its size.
  const across = Math.max(FEWEST_WEEKS_ACROSS, Math.ceil(Math.sqrt(weeks)));
  const width = across * WEEK_WIDTH - WEEK_GAP;
  const height = (Math.ceil(weeks / across) - 1) * LINE + CELL;

  const paths = new Map<Mark, string>();
  for (const { offset, mark } of marks) {
    const week = Math.floor(offset / WEEK_DAYS);
    const x = (week % across) * WEEK_WIDTH + (offset % WEEK_DAYS) * CELL;
    const y = Math.floor(week / across) * LINE;
    paths.set(mark, `${paths.get(mark) ?? ''}M${x} ${y}${MARKS[mark].path}`);
  }

  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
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

import type { Score } from '../../rules/model';
import { isDone } from '../../rules/scoreOutlook';
import { SCORE_EVERY_DAYS } from '../../rules/scoreSchedule';

export const PLOT_HEIGHT = 200;
export const GRID_VALUES = [100, 50, 0];
/** Keeps a dot at 0 or 100 whole. */
const EDGE = 8;
/** So that the first scores stand at the left, with room to grow. */
const FEWEST_SLOTS = 5;
const LABEL_ROOM = 34;

export interface Mark {
  dayNumber: number;
  x: number;
  highY: number;
  middleY: number;
  lowY: number;
  doubtful: boolean;
}

export interface ChartLayout {
  slotWidth: number;
  /** Scores that follow one another. Any score without figures leaves a gap between two runs. */
  runs: Mark[][];
  dayLabels: { dayNumber: number; x: number }[];
}

export const yOf = (points: number): number =>
  EDGE + (PLOT_HEIGHT - 2 * EDGE) * (1 - points / 100);

export function chartLayout(
  scores: readonly Score[],
  width: number,
): ChartLayout {
  const slots = Math.max(
    FEWEST_SLOTS,
    ...scores.map(score => score.dayNumber / SCORE_EVERY_DAYS),
  );
  const slotWidth = width / slots;
  const xOf = (dayNumber: number): number =>
    (dayNumber / SCORE_EVERY_DAYS - 0.5) * slotWidth;

  const runs: Mark[][] = [];
  for (const { dayNumber, figures } of scores.filter(isDone)) {
    const mark: Mark = {
      dayNumber,
      x: xOf(dayNumber),
      highY: yOf(figures.high),
      middleY: yOf((figures.low + figures.high) / 2),
      lowY: yOf(figures.low),
      doubtful: figures.confidence === 'low',
    };
    const run = runs.at(-1);
    if (run?.at(-1)?.dayNumber === dayNumber - SCORE_EVERY_DAYS) run.push(mark);
    else runs.push([mark]);
  }

  const stride = Math.ceil(LABEL_ROOM / slotWidth);
  const dayLabels = Array.from(
    { length: Math.floor(slots / stride) },
    (_, index) => {
      const dayNumber = (index + 1) * stride * SCORE_EVERY_DAYS;
      return { dayNumber, x: xOf(dayNumber) };
    },
  );
  return { slotWidth, runs, dayLabels };
}

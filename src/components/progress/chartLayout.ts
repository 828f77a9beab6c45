import type { Score } from '../../rules/model';
import { isDone, isReliable, type DoneScore } from '../../rules/scoreOutlook';
import { SCORE_EVERY_DAYS } from '../../rules/scoreSchedule';

export const PLOT_HEIGHT = 180;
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
  found: 'change' | 'no_change' | 'not_compared';
}

export interface ChartLayout {
  slotWidth: number;
  marks: Mark[];
  /**
   * The stretches of the line and band. Only a change that was found is on
   * them: the middle of a range that starts at 0 measures noise, and would peak.
   */
  runs: Mark[][];
  dayLabels: { dayNumber: number; x: number }[];
}

export const yOf = (points: number): number =>
  EDGE + (PLOT_HEIGHT - 2 * EDGE) * (1 - points / 100);

export function findingOf(score: DoneScore): Mark['found'] {
  if (!isReliable(score)) return 'not_compared';
  return score.figures.low > 0 ? 'change' : 'no_change';
}

/** The line passes over a score that could not be compared, and breaks at any other that found no change. */
function runsOf(marks: Mark[]): Mark[][] {
  const runs: Mark[][] = [];
  let reached: number | undefined;
  for (const mark of marks) {
    const follows = reached === mark.dayNumber - SCORE_EVERY_DAYS;
    if (mark.found === 'change') {
      if (follows) runs.at(-1)?.push(mark);
      else runs.push([mark]);
      reached = mark.dayNumber;
    } else if (mark.found === 'not_compared' && follows) {
      reached = mark.dayNumber;
    }
  }
  return runs;
}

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

  const marks = scores.filter(isDone).map((score): Mark => {
    const { dayNumber } = score;
    const { low, high } = isReliable(score)
      ? score.figures
      : { low: 0, high: 0 };
    return {
      dayNumber,
      x: xOf(dayNumber),
      highY: yOf(high),
      middleY: yOf((low + high) / 2),
      lowY: yOf(low),
      found: findingOf(score),
    };
  });

  const stride = Math.ceil(LABEL_ROOM / slotWidth);
  const dayLabels = Array.from(
    { length: Math.floor(slots / stride) },
    (_, index) => {
      const dayNumber = (index + 1) * stride * SCORE_EVERY_DAYS;
      return { dayNumber, x: xOf(dayNumber) };
    },
  );
  return { slotWidth, marks, runs: runsOf(marks), dayLabels };
}

import { spread } from './statistics';

/**
 * Brightness down the middle of the trunk. A neckline, a navel or a waistband
 * stays at its height when the body's width changes, so it gives the scale.
 */
export type Markings = (number | null)[];

const [TOP, BOTTOM, ROW_COUNT] = [-0.2, 1.4, 129];
const ROW_STEP = (BOTTOM - TOP) / (ROW_COUNT - 1);
export const MARKING_ROWS = spread(TOP, BOTTOM, ROW_COUNT);

const SHIFTS = spread(-0.1, 0.1, 33);
const PIVOT = 0.5;

/** The root keeps one strong edge, such as a hem, from outvoting the rest. */
const edgesOf = (markings: Markings): number[] =>
  markings.map((_, row) => {
    const step = (markings[row + 1] ?? NaN) - (markings[row - 1] ?? NaN);
    return Math.sign(step) * Math.sqrt(Math.abs(step));
  });

/** Between the rows, and `NaN` where the photo shows none. */
export function markingAt(levels: Markings, y: number): number {
  const position = (y - TOP) / ROW_STEP;
  const row = Math.floor(position);
  const share = position - row;
  return (levels[row] ?? NaN) * (1 - share) + (levels[row + 1] ?? NaN) * share;
}

/** Near 1 when the markings repeat at this scale, and low for other clothes. */
export function markingsLikeness(
  from: Markings,
  to: Markings,
  scale: number,
): number {
  const [ours, theirs] = [edgesOf(from), edgesOf(to)];
  const correlations = SHIFTS.map(shift => {
    let [product, ourPower, theirPower] = [0, 0, 0];
    MARKING_ROWS.forEach((y, row) => {
      const our = ours[row]!;
      const their = markingAt(theirs, PIVOT + (y - PIVOT) * scale + shift);
      if (Number.isNaN(our + their)) return;
      product += our * their;
      ourPower += our ** 2;
      theirPower += their ** 2;
    });
    return product / Math.sqrt(ourPower * theirPower || 1);
  });
  return Math.max(0, ...correlations);
}

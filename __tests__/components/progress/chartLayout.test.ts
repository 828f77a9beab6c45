import { FIXED_SCORE } from '../../../server/standIn/fixedScore';
import { chartLayout, yOf } from '../../../src/components/progress/chartLayout';
import type { Score } from '../../../src/rules/model';

const done = (dayNumber: number): Score => ({
  dayNumber,
  state: 'done',
  figures: FIXED_SCORE,
});

test('a score is drawn as its range, with the dot at the middle', () => {
  expect(chartLayout([done(5)], 300).runs).toMatchObject([
    [{ x: 30, lowY: yOf(42), middleY: yOf(48.5), highY: yOf(55) }],
  ]);
  expect(yOf(55)).toBeLessThan(yOf(42));
});

test('a skipped, unfinished or absent score leaves a gap', () => {
  const scores: Score[] = [
    done(5),
    done(10),
    { dayNumber: 15, state: 'failed', failure: 'no_photo' },
    done(20),
    { dayNumber: 25, state: 'queued' },
    done(30),
    done(40),
  ];
  const days = chartLayout(scores, 300).runs.map(run =>
    run.map(mark => mark.dayNumber),
  );
  expect(days).toEqual([[5, 10], [20], [30], [40]]);
});

test('ninety days fit a small phone, with room between their labels', () => {
  const scores = Array.from({ length: 18 }, (_, index) =>
    done(5 * (index + 1)),
  );
  const { runs, dayLabels } = chartLayout(scores, 226);
  expect(runs[0]!.at(-1)!.x).toBeLessThan(226);
  expect(dayLabels.map(label => label.dayNumber)).toEqual([
    15, 30, 45, 60, 75, 90,
  ]);
});

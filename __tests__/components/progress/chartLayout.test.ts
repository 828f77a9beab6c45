import { FIXED_SCORE } from '../../../server/standIn/fixedScore';
import { chartLayout, yOf } from '../../../src/components/progress/chartLayout';
import type { Score } from '../../../src/rules/model';
import { DIM, NO_CHANGE } from '../../../samples/sampleScores';

const done = (dayNumber: number, figures = FIXED_SCORE): Score => ({
  dayNumber,
  state: 'done',
  figures,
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

test('a low-confidence score lies on the floor, and the line passes over it', () => {
  const { marks, runs } = chartLayout([done(5), done(10, DIM), done(15)], 300);
  expect(marks[1]).toMatchObject({ found: 'not_compared', highY: yOf(0) });
  expect(runs).toEqual([[marks[0], marks[2]]]);
});

test('the line never peaks at a score that found nothing', () => {
  const small = { ...FIXED_SCORE, low: 5, high: 30 };
  const wide = { ...NO_CHANGE, high: 62 };
  const { marks, runs } = chartLayout(
    [done(5, small), done(10, wide), done(15, small)],
    300,
  );
  expect(marks[1]).toMatchObject({ found: 'no_change', middleY: yOf(31) });
  expect(runs).toEqual([[marks[0]], [marks[2]]]);
});

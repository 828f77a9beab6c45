import { sampleAttempt, type SamplePlan } from '../../samples/sampleAttempt';
import { latestDay } from '../../src/rules/days';
import {
  changeFromWeekBefore,
  missedTasks,
  weekOf,
  weekSpans,
} from '../../src/rules/historyWeeks';
import { retireAttempt } from '../../src/rules/lifecycle';

const EMPTY = '-------';
const run = (days: string, plan: Partial<SamplePlan> = {}) =>
  sampleAttempt({
    mode: 'soft',
    startDate: '2027-01-01',
    zone: 'UTC',
    days,
    ...plan,
  });
const spansOf = (...args: Parameters<typeof run>) =>
  weekSpans(run(...args)).map(span => [span.firstWeek, span.lastWeek]);

test('a run of empty weeks folds, but not a single one or the latest', () => {
  expect(spansOf(`c------${EMPTY}---p---${EMPTY.repeat(3)}--`)).toEqual([
    [6, 6],
    [3, 5],
    [2, 2],
    [1, 1],
    [0, 0],
  ]);
});

test('a week with a note is not folded away', () => {
  expect(spansOf(`${EMPTY.repeat(3)}-`, { notes: { 15: 'Flu' } })).toEqual([
    [3, 3],
    [2, 2],
    [0, 1],
  ]);
});

test.each([
  ['a week under way', run('c-c'), 0, [7, 2, 7]],
  ['the last week, under way', run('c'.repeat(72)), 10, [5, 2, 5]],
  ['the last week of a finished run', run(`${'c'.repeat(75)}-`), 10, [5, 5, 5]],
  ['the week of a reset', run('cc--', { mode: 'hard' }), 0, [3, 2, 3]],
  ['the week of a stop', retireAttempt(run('cct'), 1), 0, [3, 2, 2]],
])(
  '%s has no date past the end, and counts its days',
  (_, attempt, index, counts) => {
    const { slots, complete, outOf } = weekOf(attempt, index);
    expect([slots.length, complete, outOf]).toEqual(counts);
  },
);

test('only a missed or graced day has missed tasks', () => {
  const missed = { 0: ['read_10_pages' as const] };
  const open = run('c', { missed });
  const firstDayOf = (attempt: typeof open) =>
    missedTasks(attempt.rules, attempt.days[0]!);
  expect(firstDayOf(run('c-', { missed }))).toEqual(['read_10_pages']);
  expect(firstDayOf(run('t-', { mode: 'medium' }))).toEqual(['photo']);
  expect(firstDayOf(open)).toEqual([]);
  expect(firstDayOf(retireAttempt(open, latestDay(open).deadline))).toEqual([]);
});

describe('a week against the one before', () => {
  test('the first has none, nor has one without a result yet', () => {
    expect(changeFromWeekBefore(run('cccccccp'), 0)).toBeUndefined();
    expect(changeFromWeekBefore(run('cccccccp'), 1)).toBeUndefined();
  });

  test('whole weeks differ by their days and by each task', () => {
    const change = changeFromWeekBefore(
      run('cttccccccccccc-', { missed: { 9: ['read_10_pages'] } }),
      1,
    );
    expect(change).toMatchObject({ days: 7, complete: 1 });
    expect(Object.fromEntries(change!.tasks)).toEqual({
      workout: 0,
      water_3000ml: 0,
      read_10_pages: -1,
      photo: 2,
    });
  });

  test('a week under way is held against as many days, and its open day costs nothing', () => {
    expect(changeFromWeekBefore(run('cccccccccp'), 1)).toMatchObject({
      days: 2,
      complete: 0,
    });
  });
});

import * as fc from 'fast-check';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { bestWeek, modeAfter } from '../../src/rules/finish';
import { weekOf } from '../../src/rules/historyWeeks';
import { retireAttempt } from '../../src/rules/lifecycle';
import type { Attempt, DayLog } from '../../src/rules/model';
import { MODE_KEYS, MODES, togglesOf } from '../../src/rules/modes';
import { isLive } from '../../src/rules/standing';
import { totalsOf } from '../../src/rules/totals';
import { latestWeekIndex } from '../../src/rules/weeks';

const START = { startDate: '2027-01-01', zone: 'UTC' };

/** Runs of every mode with misses, servings and pauses, some of them stopped. */
const attempts = fc.constantFrom(...MODE_KEYS).chain(mode =>
  fc
    .tuple(
      fc.array(
        fc.record({
          letter: fc.constantFrom(...'cccccccctp-'),
          missed: fc.oneof(
            { weight: 5, arbitrary: fc.constant([]) },
            { weight: 1, arbitrary: fc.subarray(togglesOf(MODES[mode])) },
          ),
          waterMl: fc.constantFrom(0, 0, 473, 2999, 3000, 5000),
        }),
        { minLength: 1, maxLength: 30, size: 'max' },
      ),
      fc.boolean(),
    )
    .map(([dates, stopped]) => {
      const attempt = sampleAttempt({
        ...START,
        mode,
        days: dates.map(date => date.letter).join(''),
        missed: dates.map(date => [...date.missed]),
        waterMl: dates.map(date => date.waterMl),
      });
      return stopped && isLive(attempt) ? retireAttempt(attempt, 1) : attempt;
    }),
);
const check = (holds: (attempt: Attempt) => void) =>
  fc.assert(fc.property(attempts, holds), { seed: 75, numRuns: 200 });

const ticks = (days: DayLog[], name: RegExp) =>
  days.flatMap(day => day.done).filter(task => name.test(task)).length;
const weeksOf = (attempt: Attempt) =>
  Array.from({ length: latestWeekIndex(attempt) + 1 }, (_, index) =>
    weekOf(attempt, index),
  );

test('every total equals a plain count of the days', () =>
  check(({ mode, rules, days }) => {
    const workouts = ticks(days, /^(workout|training)/);
    const target = mode === 'soft' ? 3000 : 3785;
    let waterMl = 0;
    for (const day of days)
      waterMl += Math.max(day.waterMl ?? 0, ticks([day], /^water/) * target);
    expect(Object.fromEntries(totalsOf(rules, days))).toEqual(
      mode === 'winter'
        ? {
            workouts,
            mornings: ticks(days, /^early/),
            offline: ticks(days, /^no_scrolling/),
          }
        : { workouts, waterMl, pages: 10 * ticks(days, /^read/) },
    );
  }));

test('a ticked day totals at least its water target, and no day less than was logged', () =>
  check(({ rules, days }) => {
    for (const day of days) {
      const total = totalsOf(rules, [day]).get('waterMl') ?? 0;
      const ticked = day.done.find(task => task.startsWith('water'));
      const target = Number(ticked?.replace(/\D/g, '') ?? 0);
      expect(total).toBeGreaterThanOrEqual(Math.max(target, day.waterMl ?? 0));
    }
  }));

test('the weeks hold each day once, and the best has the most complete days', () =>
  check(attempt => {
    const weeks = weeksOf(attempt);
    expect(weeks.flatMap(week => week.days)).toEqual(attempt.days);
    const counts = weeks.map(
      ({ days }) =>
        days.filter(day => day.done.length === attempt.rules.tasks.length)
          .length,
    );
    expect(weeks.map(week => week.complete)).toEqual(counts);
    const best = bestWeek(attempt);
    expect([best.complete, counts[best.weekIndex]]).toEqual(
      Array(2).fill(Math.max(...counts)),
    );
    expect(best.perfectWeeks).toBe(counts.filter(count => count === 7).length);
  }));

test('of equal weeks, the best is the one with the most water, or else the later', () => {
  const plan = { ...START, mode: 'hard', days: 'c'.repeat(22) } as const;
  expect(bestWeek(sampleAttempt(plan)).weekIndex).toBe(2);
  expect(
    bestWeek(sampleAttempt({ ...plan, waterMl: { 8: 4500 } })).weekIndex,
  ).toBe(1);
});

test.each([
  ['soft', '2027-06-01', 'medium'],
  ['medium', '2027-11-01', 'hard'],
  ['hard', '2027-06-01', 'hard'],
  ['hard', '2027-11-01', 'winter'],
  ['winter', '2027-02-01', 'medium'],
] as const)('after %s on %s comes %s', (mode, today, next) =>
  expect(modeAfter(mode, today)).toBe(next),
);

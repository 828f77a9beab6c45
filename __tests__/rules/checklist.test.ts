import * as fc from 'fast-check';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { bottleMl } from '../../src/constants/wording';
import { HOUR_MS } from '../../src/rules/calendar';
import { catchUp } from '../../src/rules/catchUp';
import {
  addWater,
  LONGEST_NOTE,
  toggleTask,
  UNDO_DEPTH,
  undoLast,
  waterOf,
  writeNote,
} from '../../src/rules/checklist';
import { dayToReopen } from '../../src/rules/clockTrouble';
import { isEmpty, latestDay } from '../../src/rules/days';
import { milestoneOf } from '../../src/rules/milestones';
import type { Attempt } from '../../src/rules/model';
import { MODE_KEYS, togglesOf, type Mode } from '../../src/rules/modes';

const run = (mode: Mode, days: string) =>
  sampleAttempt({ mode, startDate: '2027-01-11', days, zone: 'UTC' });
const moment = (at: string) => ({
  now: Date.parse(`2027-01-${at}:00Z`),
  zone: 'UTC',
});
const check = <Args>(property: fc.IProperty<Args>) =>
  fc.assert(property, { seed: 75, numRuns: 400 });

const servings = fc
  .oneof(
    fc.record({
      unit: fc.constant('oz'),
      size: fc.integer({ min: 4, max: 64 }),
    }),
    fc.record({
      unit: fc.constant('ml'),
      size: fc.integer({ min: 100, max: 2000 }),
    }),
  )
  .map(bottleMl);

type Action = { toggle: number } | { ml: number } | 'clear water';
const actions: fc.Arbitrary<Action> = fc.oneof(
  fc.record({ toggle: fc.nat() }),
  fc.record({ ml: servings }),
  fc.constant('clear water'),
);

function act(attempt: Attempt, action: Action): Attempt {
  if (action === 'clear water')
    return addWater(attempt, -(latestDay(attempt).waterMl ?? 0), 0);
  if ('ml' in action) return addWater(attempt, action.ml, 0);
  const toggles = togglesOf(attempt.rules);
  return toggleTask(attempt, toggles[action.toggle % toggles.length]!, 0);
}

function logOf(attempt: Attempt) {
  const day = latestDay(attempt);
  return { ...day, done: [...day.done].sort() };
}

describe('undo', () => {
  test('inverts each of the last ten actions, leaves the note, and then does nothing', () =>
    check(
      fc.property(
        fc.constantFrom(...MODE_KEYS),
        fc.array(actions, { maxLength: 25 }),
        (mode, steps) => {
          let attempt = run(mode, 'cp');
          const earlier: Attempt[] = [];
          for (const step of steps) {
            const next = act(attempt, step);
            if (next !== attempt) earlier.push(attempt);
            attempt = next;
          }
          attempt = writeNote(attempt, 'Kept');
          for (const before of earlier.slice(-UNDO_DEPTH).reverse()) {
            attempt = undoLast(attempt);
            expect(logOf(attempt)).toStrictEqual({
              ...logOf(before),
              note: 'Kept',
            });
          }
          expect(undoLast(attempt)).toBe(attempt);
        },
      ),
    ));
});

describe('water', () => {
  test('the total is the sum of the servings, and the one that reaches the target ticks the task', () =>
    check(
      fc.property(fc.array(servings, { maxLength: 12 }), amounts => {
        const attempt = amounts.reduce(
          (before, ml) => addWater(before, ml, 0),
          run('soft', '-'),
        );
        const day = latestDay(attempt);
        const total = waterOf(attempt.rules, day);
        const sum = amounts.reduce((a, b) => a + b, 0);
        expect(Math.abs(total - sum)).toBeLessThan(1);
        expect(day.done.includes('water_3000ml')).toBe(total >= 3000);
      }),
    ));

  test('every bottle in ounces that divides the gallon makes it, and not a serving early', () => {
    for (const size of [4, 8, 16, 32, 64]) {
      let attempt = run('hard', '-');
      const ticks = Array.from({ length: 128 / size }, () => {
        attempt = addWater(attempt, bottleMl({ unit: 'oz', size }), 0);
        return latestDay(attempt).done.length;
      });
      expect([size, ticks.indexOf(1)]).toEqual([size, 128 / size - 1]);
    }
  });

  test('a ticked day totals at least its target, and unticking keeps the amount', () => {
    const ticked = toggleTask(
      addWater(run('soft', '-'), 500, 0),
      'water_3000ml',
      0,
    );
    const unticked = toggleTask(ticked, 'water_3000ml', 0);
    expect(waterOf(ticked.rules, latestDay(ticked))).toBe(3000);
    expect(waterOf(unticked.rules, latestDay(unticked))).toBe(500);
  });

  test('one glass more leaves the task done', () => {
    const attempt = addWater(run('soft', 'c'), 250, 0);
    expect(latestDay(attempt).done).toContain('water_3000ml');
  });
});

describe('a note', () => {
  test('is kept as typed, up to its limit', () =>
    check(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 700, size: 'max' }),
        typed => {
          const { note = '' } = latestDay(writeNote(run('soft', '-'), typed));
          expect(typed.startsWith(note)).toBe(true);
          expect([...note]).toHaveLength(
            typed.trim() ? Math.min(LONGEST_NOTE, [...typed].length) : 0,
          );
        },
      ),
    ));

  test('fills a day, and clearing it empties the day again', () => {
    const noted = writeNote(run('soft', '-'), '<b>Sore</b>');
    expect(isEmpty(latestDay(noted))).toBe(false);
    expect(isEmpty(latestDay(writeNote(noted, ' ')))).toBe(true);
  });
});

describe('milestones', () => {
  const done = (count: number) => 'c'.repeat(count);
  test.each([
    ['hard', done(6), undefined],
    ['hard', done(7), { kind: 'week', count: 1 }],
    ['hard', `${done(6)}t`, undefined],
    ['hard', done(30), undefined],
    ['hard', done(38), { kind: 'halfway' }],
    ['hard', `${done(74)}-`, { kind: 'lastDay' }],
    ['medium', `cc-${done(11)}`, { kind: 'week', count: 2 }],
    ['winter', done(30), { kind: 'month' }],
    ['winter', done(45), { kind: 'halfway' }],
    ['winter', `c--${done(59)}`, { kind: 'month' }],
    ['winter', 'cc--c', { kind: 'comeback' }],
    ['winter', 'cc--ccc', { kind: 'week', count: 1 }],
  ] as const)('%s %s gives %j', (mode, days, milestone) => {
    expect(milestoneOf(run(mode, days))).toEqual(milestone);
  });
});

describe('a day that going online would reopen', () => {
  const closedEarly = catchUp(run('hard', 'ct'), moment('14T09:00'));

  test('is one that closed at a time still ahead', () => {
    expect(dayToReopen(closedEarly, moment('12T20:00'), null)?.date).toBe(
      '2027-01-12',
    );
    expect(dayToReopen(closedEarly, moment('13T03:00'), null)).toBeUndefined();
  });

  test('is not promised to a clock that the server knows to be wound back', () => {
    expect(
      dayToReopen(closedEarly, moment('12T20:00'), -37 * HOUR_MS),
    ).toBeUndefined();
  });
});

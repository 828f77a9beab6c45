import * as fc from 'fast-check';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { checklistSentence } from '../../src/components/progress/checklistCopy';
import { DAY_MS } from '../../src/rules/calendar';
import { catchUp } from '../../src/rules/catchUp';
import { latestDay, openDay, withDay } from '../../src/rules/days';
import { retireAttempt } from '../../src/rules/lifecycle';
import type { Attempt, DayLog } from '../../src/rules/model';
import { MODE_KEYS, type Mode } from '../../src/rules/modes';
import { endedBy, tallyDays, weekTallies } from '../../src/rules/taskRates';

const zone = 'UTC';

/** Lives a date for each entry: its task numbers are left undone, and `note` holds a note and nothing else. */
function lived(mode: Mode, dates: (number[] | 'nothing' | 'note')[]): Attempt {
  let attempt = sampleAttempt({
    mode,
    zone,
    startDate: '2027-01-11',
    days: '-',
  });
  for (const [index, left] of dates.entries()) {
    if (index > 0)
      attempt = catchUp(attempt, {
        now: latestDay(attempt).deadline + DAY_MS / 2,
        zone,
      });
    const day = openDay(attempt);
    if (!day || left === 'nothing') continue;
    attempt = withDay(
      attempt,
      left === 'note'
        ? { ...day, note: 'Ill' }
        : {
            ...day,
            done: attempt.rules.tasks.filter((_, at) => !left.includes(at)),
          },
    );
  }
  return attempt;
}

const stop = (attempt: Attempt) =>
  retireAttempt(attempt, latestDay(attempt).deadline - 1);

test('every total equals a plain count of the days, and the weeks add up to it', () => {
  const date = fc.oneof(
    { weight: 6, arbitrary: fc.constant<number[]>([]) },
    { weight: 2, arbitrary: fc.uniqueArray(fc.nat(5), { maxLength: 6 }) },
    {
      weight: 1,
      arbitrary: fc.constantFrom('nothing' as const, 'note' as const),
    },
  );
  const lives = fc.array(date, { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(
      fc.constantFrom(...MODE_KEYS),
      lives,
      fc.boolean(),
      (mode, dates, stopped) => {
        const attempt = stopped ? stop(lived(mode, dates)) : lived(mode, dates);
        const { days, rules } = attempt;
        const isWhole = (day: DayLog) => day.done.length === rules.tasks.length;
        const short = days.filter(
          day => day.closedAt && !day.stopped && !isWhole(day),
        );
        const partial = short.filter(day => day.done.length > 0 || day.note);
        const tally = tallyDays(attempt);
        expect(tally).toEqual({
          complete: days.filter(isWhole).length,
          partial: partial.length,
          empty: short.length - partial.length,
          tasks: rules.tasks.map(task => ({
            task,
            done: days.filter(day => day.done.includes(task)).length,
            missed: partial.filter(day => !day.done.includes(task)).length,
          })),
        });

        const weeks = weekTallies(attempt);
        expect(weeks).toHaveLength(Math.ceil(days.length / 7));
        for (const kind of ['complete', 'partial', 'empty'] as const)
          expect(weeks.reduce((sum, week) => sum + week[kind], 0)).toBe(
            tally[kind],
          );
      },
    ),
    { seed: 75, numRuns: 200 },
  );
});

test.each<[string, Attempt]>([
  [
    'Rise early: missed 4 times',
    lived('winter', [[1], [1, 2], 'nothing', [1], [], [1], [0]]),
  ],
  ['Train and Rise early: missed once each', lived('winter', [[0, 1], []])],
  ['3 tasks: missed twice each', lived('winter', [[0, 1, 2], [0, 1, 2], []])],
  ['2 days with nothing logged', lived('soft', [[], 'nothing', 'nothing', []])],
  ['Nothing missed in 2 days', lived('hard', [[], [], [0, 1]])],
  ['Nothing missed in 1 day', stop(lived('hard', [[], [0, 1]]))],
  ['No day finished yet', lived('hard', [[0]])],
])('the checklist’s sentence is “%s”', (sentence, attempt) => {
  expect(checklistSentence(tallyDays(attempt))).toBe(sentence);
});

test('a reset names the tasks of its last day, and none if that day was empty', () => {
  expect(endedBy(lived('medium', [[0], [], [2], []]))).toMatchObject({
    day: { dayNumber: 3 },
    tasks: ['read_10_pages'],
  });
  expect(endedBy(lived('hard', [[], 'nothing', []]))?.tasks).toEqual([]);
});

test('no task ended an attempt that is paused or was stopped', () => {
  expect(endedBy(lived('soft', [[0], [0]]))).toBeUndefined();
  expect(endedBy(stop(lived('hard', [[], [0]])))).toBeUndefined();
});

import { sampleAttempt } from '../../samples/sampleAttempt';
import { photoOfEachWeek } from '../../src/rules/comparison';
import { weekSpans, weekTally } from '../../src/rules/historyWeeks';
import { weekSlots } from '../../src/rules/weeks';

const EMPTY = '-------';
const soft = (...weeks: string[]) =>
  sampleAttempt({
    mode: 'soft',
    startDate: '2027-01-01',
    days: weeks.join(''),
    zone: 'UTC',
  });

test('a run of empty weeks folds, but not a single one or the latest', () => {
  const spans = weekSpans(
    soft('c------', EMPTY, '---p---', EMPTY, EMPTY, EMPTY, '--'),
  );
  expect(spans.map(span => [span.firstWeek, span.lastWeek])).toEqual([
    [6, 6],
    [3, 5],
    [2, 2],
    [1, 1],
    [0, 0],
  ]);
});

test('week by week takes the earliest photo of each week that has one', () => {
  const weeks = photoOfEachWeek(soft('ccccccc', EMPTY, '--cc'));
  expect(weeks.map(({ weekIndex, day }) => [weekIndex, day.date])).toEqual([
    [0, '2027-01-01'],
    [2, '2027-01-17'],
  ]);
});

test.each([
  ['a week under way', 'c-c', 0, { complete: 2, outOf: 7 }],
  ['the last week, under way', 'c'.repeat(72), 10, { complete: 2, outOf: 5 }],
  [
    'the last week of a finished run',
    `${'c'.repeat(75)}-`,
    10,
    { complete: 5, outOf: 5 },
  ],
])('the tally of %s counts no date past the finish', (_, days, week, tally) => {
  const attempt = soft(days);
  expect(weekTally(attempt, weekSlots(attempt, week))).toEqual(tally);
});

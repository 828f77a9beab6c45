import { sampleAttempt } from '../../samples/sampleAttempt';
import { retireAttempt } from '../../src/rules/lifecycle';
import { finishMovedBy, seasonOf, type Season } from '../../src/rules/season';

const zone = 'America/New_York';
const winter = (startDate: string, days: string) =>
  sampleAttempt({ mode: 'winter', startDate, days, zone });
const months = ({ months: rows }: Season) =>
  rows.map(({ first }) => first.slice(0, 7));
const count = ({ months: rows }: Season, wanted: string) =>
  rows.flatMap(({ dates }) => dates).filter(({ kind }) => kind === wanted)
    .length;

test.each([
  ['2026-10-01', ['2026-10', '2026-11', '2026-12', '2027-01']],
  ['2026-11-02', ['2026-10', '2026-11', '2026-12', '2027-01']],
  ['2026-11-20', ['2026-11', '2026-12', '2027-01', '2027-02']],
  ['2027-01-11', ['2027-01', '2027-02', '2027-03', '2027-04']],
  ['2027-06-01', ['2027-06', '2027-07', '2027-08']],
])('a run from %s lies over %j', (start, expected) => {
  const season = seasonOf(winter(start, '-'), zone);
  expect(months(season)).toEqual(expected);
  expect(count(season, 'open') + count(season, 'ahead')).toBe(90);
});

test('pauses move Day 60 and the finish, and leave a Day 30 that was reached', () => {
  const days = `${'c'.repeat(10)}--${'c'.repeat(22)}t-`;
  const season = seasonOf(winter('2026-10-05', days), zone);
  expect(season).toMatchObject({
    daysDone: 32,
    daysPaused: 3,
    firstFinish: '2027-01-02',
    finish: '2027-01-05',
    marks: [
      { dayNumber: 30, date: '2026-11-05', reached: true },
      { dayNumber: 60, date: '2026-12-06', reached: false },
      { dayNumber: 90, date: '2027-01-05', isFinish: true },
    ],
  });
  expect(
    ['done', 'paused', 'open', 'ahead', 'added'].map(kind =>
      count(season, kind),
    ),
  ).toEqual([32, 3, 1, 54, 3]);
  expect(finishMovedBy(season)).toBe(3);
});

test('a finished run keeps its finish, and a stopped one promises none', () => {
  const finished = seasonOf(winter('2026-10-05', `-${'c'.repeat(90)}`), zone);
  expect([finished.finish, count(finished, 'ahead')]).toEqual([
    '2027-01-03',
    0,
  ]);

  const run = winter('2026-10-05', `${'c'.repeat(31)}-`);
  const stopped = seasonOf(retireAttempt(run, Date.UTC(2026, 10, 5, 20)), zone);
  expect(stopped).toMatchObject({
    finish: undefined,
    daysPaused: 0,
    marks: [{ dayNumber: 30 }],
  });
  expect(count(stopped, 'ahead')).toBe(0);
});

test('a year of pause takes one row', () => {
  const season = seasonOf(winter('2026-10-05', `c${'-'.repeat(370)}`), zone);
  expect(months(season).slice(0, 3)).toEqual(['2026-10', '2026-11', '2027-10']);
  expect(season.months[1]?.pausedMonthsAfter).toBe(10);
});

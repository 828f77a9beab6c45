import { sampleAttempt } from '../../samples/sampleAttempt';
import {
  canCompare,
  openingPair,
  photosToPlay,
  type Pace,
} from '../../src/rules/comparison';
import type { Attempt } from '../../src/rules/model';
import { amendPhoto } from '../../src/rules/photos';

const run = (days: string, startDate = '2027-01-01', sequence = 1) =>
  sampleAttempt({ mode: 'soft', startDate, days, zone: 'UTC', sequence });
const elsewhere = (attempt: Attempt, index: number) =>
  amendPhoto(attempt, attempt.days[index]!.photo!.file, { elsewhere: true });
const pairOf = (attempts: Attempt[], date?: string) =>
  openingPair(attempts, attempts[0]!.id, date)?.map(({ day }) => day.date);
const played = (attempt: Attempt, pace: Pace) =>
  photosToPlay(attempt, pace).map(day => Number(day.date.slice(-2)));

test('Compare opens on the first photo and the one asked for, or else the last', () => {
  const attempts = [run('cccc')];
  expect(pairOf(attempts)).toEqual(['2027-01-01', '2027-01-04']);
  expect(pairOf(attempts, '2027-01-02')).toEqual(['2027-01-01', '2027-01-02']);
  expect(pairOf(attempts, '2027-01-01')).toEqual(['2027-01-01', '2027-01-04']);
});

test('an attempt with one photo is compared with another attempt, the earlier first', () => {
  const latest = run('p', '2027-03-01', 2);
  expect([canCompare([latest]), pairOf([latest])]).toEqual([false, undefined]);
  expect(canCompare([latest, run('p')])).toBe(true);
  expect(pairOf([latest, run('cc')])).toEqual(['2027-01-01', '2027-03-01']);
});

test('by week plays the first photo of each week that has one, and ends on the last', () => {
  expect(played(run('ccccccc---------ccc'), 'week')).toEqual([1, 17, 19]);
  expect(played(run('cccccccc'), 'week')).toEqual([1, 8]);
});

test('a photo on another phone is neither compared nor played', () => {
  const attempt = elsewhere(elsewhere(run('cccc'), 0), 3);
  expect(pairOf([attempt], '2027-01-04')).toEqual(['2027-01-02', '2027-01-03']);
  expect(played(attempt, 'day')).toEqual([2, 3]);
  expect(played(attempt, 'week')).toEqual([2, 3]);
  expect(canCompare([elsewhere(attempt, 1)])).toBe(false);
});

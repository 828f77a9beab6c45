import { sampleAttempt } from '../../samples/sampleAttempt';
import type { Mode } from '../../src/rules/modes';
import { removePhoto } from '../../src/rules/photos';
import {
  attemptsWithProgress,
  scoreOutlook,
} from '../../src/rules/scoreOutlook';

const zone = 'America/New_York';
const attemptOf = (mode: Mode, days: string, sequence = 1) =>
  sampleAttempt({ mode, days, zone, sequence, startDate: '2027-01-11' });

test.each<[Mode, string, object]>([
  ['hard', '-', { next: 'baseline', date: '2027-01-11' }],
  ['soft', 't-', { next: 'baseline', date: '2027-01-12' }],
  ['medium', 't-', { because: 'baseline_missed' }],
  ['hard', 'c', { dayNumber: 5, date: '2027-01-15', isToday: false }],
  ['soft', 'c--c', { dayNumber: 5, date: '2027-01-17' }],
  ['hard', 'cccc-', { dayNumber: 5, isToday: true }],
  ['hard', 'ccccp', { dayNumber: 10, date: '2027-01-20' }],
  ['soft', 'ccccp-', { dayNumber: 5, isToday: true }],
  ['hard', 'cc--', { because: 'ended' }],
  ['hard', `${'c'.repeat(74)}p`, { because: 'ended' }],
])('the outlook of %s after %s', (mode, days, expected) => {
  expect(scoreOutlook(attemptOf(mode, days), zone)).toMatchObject(expected);
});

test('deleting Day 1’s photo turns scoring off only once that day has closed', () => {
  const outlookAfterDelete = (days: string) =>
    scoreOutlook(removePhoto(attemptOf('soft', days), '2027-01-11'), zone);
  expect(outlookAfterDelete('c')).toMatchObject({ next: 'baseline' });
  expect(outlookAfterDelete('cc')).toMatchObject({
    because: 'baseline_deleted',
  });
});

test('earlier attempts are offered only if they have scores', () => {
  const attempts = [
    attemptOf('hard', 'c', 3),
    attemptOf('hard', 'c--', 2),
    attemptOf('hard', 'ccccc--'),
  ];
  expect(
    attemptsWithProgress(attempts).map(attempt => attempt.sequence),
  ).toEqual([3, 1]);
});

import { sampleAttempt } from '../../samples/sampleAttempt';
import { FIXED_SCORE } from '../../server/standIn/fixedScore';
import type { Attempt, Photo } from '../../src/rules/model';
import type { Mode } from '../../src/rules/modes';
import { amendPhoto, removePhoto } from '../../src/rules/photos';
import {
  dateToRetake,
  lastReliableScore,
  photoNews,
  trustedFigures,
  scoreOutlook,
} from '../../src/rules/scoreOutlook';
import { reviewWaitingScores } from '../../src/rules/scoreTransitions';
import { DIM, NO_CHANGE, scored } from '../../samples/sampleScores';

const zone = 'America/New_York';
const attemptOf = (mode: Mode, days: string) =>
  sampleAttempt({ mode, days, zone, startDate: '2027-01-11' });

test.each<[Mode, string, object]>([
  ['hard', '-', { next: 'baseline', date: '2027-01-11' }],
  ['soft', 't-', { next: 'baseline', date: '2027-01-12' }],
  ['soft', 'p-', { next: 'baseline', date: '2027-01-12' }],
  ['medium', 't-', { because: 'missed' }],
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
    because: 'deleted',
  });
});

const marked = (attempt: Attempt, index: number, marks: Partial<Photo>) =>
  reviewWaitingScores(
    amendPhoto(attempt, attempt.days.at(index)!.photo!.file, marks),
  );

test.each<[Partial<Photo>, string]>([
  [{ faceCheck: 'face' }, 'face'],
  [{ asBaseline: 'no_person_in_baseline' }, 'no_body'],
  [{ elsewhere: true }, 'elsewhere'],
])(
  'a baseline with %j is retaken on Day 1, and later promises no score',
  (marks, because) => {
    const after = (days: string) => marked(attemptOf('hard', days), 0, marks);
    expect(scoreOutlook(after('p'), zone)).toEqual({
      next: 'retake',
      date: '2027-01-11',
      because,
    });
    expect(scoreOutlook(after('cp'), zone)).toEqual({
      next: 'nothing',
      because,
    });
    expect(photoNews(after('cccc-'))).toBeUndefined();
  },
);

test('a dim last photo leaves the last reliable score leading, and can be retaken while its day is open', () => {
  const attempt = scored(attemptOf('hard', 'c'.repeat(75)), { 75: DIM });
  expect(lastReliableScore(attempt)?.dayNumber).toBe(70);
  expect(dateToRetake(attempt, attempt.scores.at(-1)!)).toBe('2027-03-26');

  const closed = scored(attemptOf('hard', 'ccccc-'), { 5: DIM });
  expect(lastReliableScore(closed)).toBeUndefined();
  expect(dateToRetake(closed, closed.scores[0]!)).toBeUndefined();
});

test('a stored low-confidence score names no area as changed', () => {
  const shown = trustedFigures({ ...FIXED_SCORE, confidence: 'low' });
  expect(shown.low).toBe(0);
  expect(shown.areas.map(({ change, low }) => [change, low])).toEqual(
    Array(6).fill(['unclear', 0]),
  );
  expect(trustedFigures(FIXED_SCORE)).toEqual(FIXED_SCORE);
});

const day5 = attemptOf('hard', 'ccccp');

test.each<[string, Attempt, string | undefined]>([
  ['an ordinary day', attemptOf('hard', 'ccp'), undefined],
  ['Day 5 before its photo', attemptOf('hard', 'cccc-'), 'score_day'],
  ['Day 5 with no baseline', attemptOf('medium', 'tccc-'), undefined],
  ['a queued score', day5, 'scoring'],
  ['a finished score', scored(day5), 'score_ready'],
  [
    'a score that found no change',
    scored(day5, { 5: NO_CHANGE }),
    'score_ready',
  ],
  ['a dim photo', scored(day5, { 5: DIM }), 'score_needs_retake'],
  [
    'nothing measured',
    scored(day5, { 5: 'nothing_measured' }),
    'score_needs_retake',
  ],
  ['a server fault', scored(day5, { 5: 'server_error' }), 'score_failed'],
  ['the day after a score', scored(attemptOf('hard', 'cccccp')), undefined],
  [
    'a face found later',
    marked(attemptOf('hard', 'ccp'), -1, { faceCheck: 'face' }),
    'face_found',
  ],
  [
    'a face in a closed day’s photo',
    marked(attemptOf('hard', 'ccp'), 1, { faceCheck: 'face' }),
    undefined,
  ],
  [
    'no body on Day 1',
    marked(attemptOf('hard', 'p'), 0, { asBaseline: 'no_person_in_baseline' }),
    'no_body',
  ],
])('Today’s news of %s', (_, attempt, news) => {
  expect(photoNews(attempt)).toBe(news);
});

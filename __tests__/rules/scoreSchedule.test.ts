import { sampleAttempt } from '../../samples/sampleAttempt';
import { FIXED_SCORE } from '../../server/standIn/fixedScore';
import { latestDay } from '../../src/rules/days';
import type { Attempt } from '../../src/rules/model';
import {
  amendPhoto,
  remoteKeyOf,
  removePhoto,
  setPhoto,
} from '../../src/rules/photos';

const soft = (days: string) =>
  sampleAttempt({ mode: 'soft', startDate: '2027-01-01', days, zone: 'UTC' });
const finished = (attempt: Attempt): Attempt => ({
  ...attempt,
  scores: attempt.scores.map(score => ({
    ...score,
    state: 'done',
    figures: FIXED_SCORE,
  })),
});
const scores = (attempt: Attempt) =>
  attempt.scores.map(score => [
    score.dayNumber,
    score.state,
    score.compared?.date,
  ]);
const retake = (attempt: Attempt) =>
  setPhoto(attempt, { ...attempt.days[0]!.photo!, file: 'retake' });

test('a closed day’s finished score outlives its photo and the baseline', () => {
  const withoutPhoto = removePhoto(finished(soft('cccccc')), '2027-01-05');
  expect(scores(removePhoto(withoutPhoto, '2027-01-01'))).toEqual([
    [5, 'done', '2027-01-05'],
  ]);
});

test('an unfinished score picks another photo when its own is deleted', () => {
  expect(scores(removePhoto(soft('cccccc'), '2027-01-05'))).toEqual([
    [5, 'queued', '2027-01-04'],
  ]);
});

test('the open day’s finished score is withdrawn with its photo, and replaced by a retake', () => {
  const attempt = finished(soft('ccccc'));
  expect(scores(removePhoto(attempt, '2027-01-05'))).toEqual([]);
  expect(retake(attempt).scores).toEqual([
    {
      dayNumber: 5,
      state: 'queued',
      compared: { date: '2027-01-05', file: 'retake' },
    },
  ]);
});

test('a repeated day replaces a finished score, and deleting its photo returns to the earlier one', () => {
  const repeated = retake(finished(soft('ccccp-')));
  expect(scores(repeated)).toEqual([[5, 'queued', '2027-01-06']]);
  expect(scores(removePhoto(repeated, '2027-01-06'))).toEqual([
    [5, 'queued', '2027-01-05'],
  ]);
});

test('day 10 never falls back on the day 5 photo', () => {
  const dates = ['06', '07', '08', '09', '10'].map(day => `2027-01-${day}`);
  expect(dates.reduce(removePhoto, soft('ccccccccccc')).scores[1]).toEqual({
    dayNumber: 10,
    state: 'failed',
    failure: 'no_photo',
  });
});

test('a replaced photo is owed to the server only if its upload had begun, and under its own key', () => {
  const attempt = soft('c');
  const photo = latestDay(attempt).photo!;
  expect(retake(attempt)).toMatchObject({
    filesToDelete: [photo.file],
    remoteKeysToDelete: [],
  });

  const retaken = retake(
    amendPhoto(attempt, photo.file, { uploadBegun: true }),
  );
  expect(retaken.remoteKeysToDelete).toEqual([remoteKeyOf(attempt, photo)]);
  expect(remoteKeyOf(retaken, latestDay(retaken).photo!)).not.toBe(
    remoteKeyOf(attempt, photo),
  );
});

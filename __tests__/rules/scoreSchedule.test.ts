import * as fc from 'fast-check';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { latestDay } from '../../src/rules/days';
import type { Attempt, Photo } from '../../src/rules/model';
import {
  amendPhoto,
  remoteKeyOf,
  removePhoto,
  setPhoto,
} from '../../src/rules/photos';
import { scheduleScores } from '../../src/rules/scoreSchedule';
import { scored } from '../../samples/sampleScores';
import { takenElsewhere } from '../support/syncRig';

const soft = (days: string) =>
  sampleAttempt({ mode: 'soft', startDate: '2027-01-01', days, zone: 'UTC' });
const scores = (attempt: Attempt) =>
  attempt.scores.map(score => [
    score.dayNumber,
    score.state,
    score.compared?.date,
  ]);
const retake = (attempt: Attempt) =>
  setPhoto(attempt, { ...attempt.days[0]!.photo!, file: 'retake' });

test('a closed day’s finished score outlives its photo and the baseline', () => {
  const withoutPhoto = removePhoto(scored(soft('cccccc')), '2027-01-05');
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
  const attempt = scored(soft('ccccc'));
  expect(scores(removePhoto(attempt, '2027-01-05'))).toEqual([]);
  expect(retake(attempt).scores).toEqual([
    {
      dayNumber: 5,
      state: 'queued',
      baseline: { date: '2027-01-01', file: attempt.days[0]!.photo!.file },
      compared: { date: '2027-01-05', file: 'retake' },
    },
  ]);
});

test('a repeated day replaces a finished score, and deleting its photo returns to the earlier one', () => {
  const repeated = retake(scored(soft('ccccp-')));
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

test('the latest Day 1 photo is the baseline; an unfinished score follows it, and a finished one keeps its own', () => {
  const attempt = soft('pccccc');
  const baselineOf = ({ scores }: Attempt) => scores[0]?.baseline?.date;
  expect(baselineOf(attempt)).toBe('2027-01-02');
  expect(baselineOf(removePhoto(attempt, '2027-01-02'))).toBe('2027-01-01');
  expect(baselineOf(removePhoto(scored(attempt), '2027-01-02'))).toBe(
    '2027-01-02',
  );
});

test.each([1, 5])(
  'a phone that cannot supply the Day %i photo neither queues nor fails the score, and keeps a finished one',
  day => {
    const attempt = soft('cccccc');
    expect(scores(takenElsewhere(attempt, day, 'pending'))).toEqual([]);
    expect(takenElsewhere(attempt, day, 'uploaded').scores).toEqual(
      attempt.scores,
    );
    expect(takenElsewhere(scored(attempt), day, 'pending').scores).toEqual(
      scored(attempt).scores,
    );
  },
);

test('scheduling settles in one pass, whichever copy the finished scores came from', () => {
  const days = fc.stringMatching(/^[cccctp-]{4,24}$/);
  const marks = fc.array(
    fc.tuple(
      fc.nat(23),
      fc.constantFrom<Partial<Photo>>(
        { elsewhere: true },
        { elsewhere: true, uploadState: 'uploaded' },
        { asBaseline: 'no_person_in_baseline' },
      ),
    ),
    { maxLength: 4 },
  );
  fc.assert(
    fc.property(days, days, marks, (ours, theirs, changes) => {
      const joined = changes.reduce(
        (attempt, [index, change]) =>
          amendPhoto(attempt, attempt.days[index]?.photo?.file ?? '', change),
        { ...soft(`c${ours}`), scores: scored(soft(`c${theirs}`)).scores },
      );
      const once = scheduleScores(joined);
      expect(scheduleScores(once)).toBe(once);
      const reversed = { ...joined, scores: [...joined.scores].reverse() };
      expect(scheduleScores(reversed).scores).toEqual(once.scores);
    }),
    { seed: 75, numRuns: 200 },
  );
});

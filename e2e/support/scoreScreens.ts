import type { ScoreFigures } from '../../contract/scores';
import { FIXED_SCORE } from '../../server/standIn';
import type { Attempt, ScoreFailure } from '../../src/rules/model';
import { removePhoto } from '../../src/rules/photos';
import { scene, type Scene } from './coreScreens';
import { attemptOf, expect } from './phone';
import { waitingBanner } from './scoreSteps';
import { finishedRuns } from './withPhotos';

const START = '2027-01-11';

const UNCLEAR: ScoreFigures = {
  low: 0,
  high: 31,
  confidence: 'low',
  reason: 'pose_differs',
  areas: FIXED_SCORE.areas.map(({ area }) =>
    area === 'legs'
      ? { area, low: 0, high: 100, change: 'unmeasured' }
      : { area, low: 0, high: 31, change: 'unclear' },
  ),
};

function figuresOn(dayNumber: number): ScoreFigures {
  if (dayNumber === 5) return UNCLEAR;
  const low = Math.round(dayNumber * 0.6);
  return { ...FIXED_SCORE, low, high: low + 14 + (dayNumber % 15) };
}

/** Finishes the attempt's queued scores, except the days given a failure. */
function scored(
  attempt: Attempt,
  failures: Record<number, ScoreFailure> = {},
): Attempt {
  return {
    ...attempt,
    scores: attempt.scores.map(score => {
      if (score.state !== 'queued') return score;
      const failure = failures[score.dayNumber];
      return failure
        ? { ...score, state: 'failed', failure }
        : { ...score, state: 'done', figures: figuresOn(score.dayNumber) };
    }),
  };
}

const run = (days: string, mode: Attempt['mode'] = 'hard') =>
  attemptOf({ mode, startDate: START, days });

function withGap(): Attempt[] {
  const attempt = run(`${'c'.repeat(29)}p`);
  const days11To15 = attempt.days.slice(10, 15).map(day => day.date);
  return [scored(['2027-01-30', ...days11To15].reduce(removePhoto, attempt))];
}

const dayFive = () => [scored(run('ccccp'))];
const failures = () => [
  scored(run(`${'c'.repeat(14)}p`), {
    5: 'no_room',
    10: 'upload_failed',
    15: 'no_person_in_photo',
  }),
];
const baselineDeleted = () => [removePhoto(scored(run('c'.repeat(12))), START)];
const tenAttempts = () => finishedRuns(10).map(attempt => scored(attempt));
const scoring = scene(
  () => [run('ccccp')],
  '01-15T20:00',
  'Comparing with Day 1',
  'Progress',
);

const stillScoring: Scene = (phone, page) => {
  phone.server.setScoreMode('queued');
  return scoring(phone, page);
};

export const scoreScreens: Record<string, Scene> = {
  'progress-no-photo-yet': scene(
    () => [run('-')],
    '01-11T20:00',
    'Start with your Day 1 photo',
    'Progress',
  ),
  'progress-no-score-yet': scene(
    () => [run('cp')],
    '01-12T20:00',
    'Friday 15 January',
    'Progress',
  ),
  'progress-no-baseline': scene(
    () => [run('tp', 'medium')],
    '01-12T20:00',
    'Day 1 closed without a photo',
    'Progress',
  ),
  'progress-baseline-deleted': scene(
    baselineDeleted,
    '01-22T20:00',
    'Day 1 photo was deleted',
    'Progress',
  ),
  'progress-scoring': stillScoring,
  async 'progress-offline'(phone, page) {
    await stillScoring(phone, page);
    await page.context().setOffline(true);
    await expect(waitingBanner(page)).toBeVisible();
  },
  'progress-first-score': scene(
    dayFive,
    '01-15T20:00',
    'No clear change yet',
    'Progress',
  ),
  'progress-gap': scene(
    withGap,
    '02-09T20:00',
    'Skipped: no photo',
    'Progress',
  ),
  'progress-failures': scene(
    failures,
    '01-25T20:00',
    'Retake photo',
    'Progress',
  ),
  'progress-earlier-attempt': scene(
    tenAttempts,
    '03-16T20:00',
    'No more scores',
    'Progress',
    'Hard · 1 Jan 2026',
  ),
  'score-detail': scene(
    withGap,
    '02-09T20:00',
    'the one from Day 19 was used',
    'Progress',
    /^Day 20,/,
  ),
  'score-detail-unclear': scene(
    dayFive,
    '01-15T20:00',
    'Not measured',
    'Progress',
    /^Day 5,/,
  ),
  'score-detail-photo-deleted': scene(
    baselineDeleted,
    '01-22T20:00',
    /^Photo deleted/,
    'Progress',
    /^Day 10,/,
  ),
};

import {
  DIM,
  figuresWith,
  NO_CHANGE,
  scored,
} from '../../samples/sampleScores';
import { FIXED_SCORE } from '../../server/standIn';
import type { Attempt, Figures, Photo } from '../../src/rules/model';
import { amendPhoto, removePhoto } from '../../src/rules/photos';
import { scene, type Scene } from './coreScreens';
import { attemptOf, expect } from './phone';
import { waitingBanner } from './scoreSteps';
import { finishedRuns } from './withPhotos';

const START = '2027-01-11';

function rising(dayNumber: number): Figures {
  return dayNumber === 5
    ? NO_CHANGE
    : figuresWith(
        { waist: 'narrower', hips: 'narrower' },
        Math.round(dayNumber * 0.6),
      );
}

const run = (days: string, mode: Attempt['mode'] = 'hard') =>
  attemptOf({ mode, startDate: START, days });

const marked = (attempt: Attempt, index: number, marks: Partial<Photo>) => [
  amendPhoto(attempt, attempt.days.at(index)!.photo!.file, marks),
];

function withGap(): Attempt[] {
  const attempt = run(`${'c'.repeat(29)}p`);
  const days11To15 = attempt.days.slice(10, 15).map(day => day.date);
  const gapped = ['2027-01-30', ...days11To15].reduce(removePhoto, attempt);
  return [scored(gapped, {}, rising)];
}

const dayFive = (figures: Figures) => () => [
  scored(run('ccccp'), { 5: figures }),
];
/** Release 1.0.0 named changes at low confidence. */
const oldLowScore = dayFive({ ...FIXED_SCORE, confidence: 'low' });
const dimLastDay = () => [
  scored(run('c'.repeat(75)), { 30: DIM, 75: DIM }, rising),
];
const failures = () => [
  scored(run(`${'c'.repeat(14)}p`), {
    5: 'no_room',
    10: 'upload_failed',
    15: 'no_person_in_photo',
  }),
];
const noBody = () =>
  marked(run('p'), 0, { asBaseline: 'no_person_in_baseline' });
const baselineDeleted = () => [
  removePhoto(scored(run('c'.repeat(12)), {}, rising), START),
];
const tenAttempts = () =>
  finishedRuns(10).map(attempt => scored(attempt, {}, rising));

const winterWithPauses = () => [
  scored(
    attemptOf({
      mode: 'winter',
      startDate: START,
      days: 'ccccccccc---cccccccccccp',
      missed: {
        2: ['early_wake'],
        6: ['early_wake', 'no_scrolling'],
        15: ['early_wake'],
        20: ['early_wake'],
      },
    }),
    {},
    () => NO_CHANGE,
  ),
];

const afterResets = () => [
  attemptOf({ mode: 'hard', startDate: START, days: 'cc--' }),
  attemptOf({
    mode: 'hard',
    startDate: '2027-01-15',
    days: 'cccc-',
    missed: { 3: ['read_10_pages'] },
    sequence: 2,
  }),
  attemptOf({ mode: 'hard', startDate: '2027-01-19', days: 'p', sequence: 3 }),
];

const progress = (
  attempts: () => Attempt[],
  at: string,
  shows: string | RegExp,
  ...presses: (string | RegExp)[]
) => scene(attempts, at, shows, 'Progress', ...presses);

const stillScoring: Scene = (phone, page) => {
  phone.server.setScoreMode('queued');
  return progress(
    () => [run('ccccp')],
    '01-15T20:00',
    'Comparing with Day 1',
  )(phone, page);
};

export const scoreScreens: Record<string, Scene> = {
  'progress-no-photo-yet': progress(
    () => [run('-')],
    '01-11T20:00',
    'Start with your Day 1 photo',
  ),
  'progress-no-score-yet': progress(
    () => [run('cccp')],
    '01-14T20:00',
    'First score on Day 5',
  ),
  'progress-no-baseline': progress(
    () => [run('tp', 'medium')],
    '01-12T20:00',
    'Day 1 closed without a photo',
  ),
  'progress-no-body': progress(
    noBody,
    '01-11T20:00',
    'No body could be measured in the Day 1 photo',
  ),
  'progress-baseline-deleted': progress(
    baselineDeleted,
    '01-22T20:00',
    'Day 1 photo was deleted',
  ),
  'progress-scoring': stillScoring,
  async 'progress-offline'(phone, page) {
    await stillScoring(phone, page);
    await page.context().setOffline(true);
    await expect(waitingBanner(page).last()).toBeVisible();
  },
  'progress-winter': progress(
    winterWithPauses,
    '02-03T20:00',
    'Rise early: missed 4 times',
  ),
  'progress-after-resets': progress(
    afterResets,
    '01-19T20:00',
    'Read ended your last attempt',
  ),
  'progress-gap': progress(withGap, '02-09T20:00', 'Skipped: no photo'),
  'progress-dim-last-day': progress(
    dimLastDay,
    '03-26T20:00',
    'Could not be compared: the light differs',
  ),
  'progress-failures': progress(
    failures,
    '01-25T20:00',
    'No body could be measured',
  ),
  'progress-earlier-attempt': progress(
    tenAttempts,
    '03-16T20:00',
    'Nothing missed in 75 days',
    /^Hard · .*2026$/,
  ),
  'score-detail': progress(
    withGap,
    '02-09T20:00',
    'Day 19 stands in',
    /^Day 20,/,
  ),
  'score-detail-no-change': progress(
    dayFive(NO_CHANGE),
    '01-15T20:00',
    /^Not measured/,
    /^Day 5,/,
  ),
  'score-detail-low-confidence': progress(
    oldLowScore,
    '01-15T20:00',
    'Cannot tell',
    /^Day 5,/,
  ),
  'score-detail-photo-deleted': progress(
    baselineDeleted,
    '01-22T20:00',
    /^Photo deleted/,
    /^Day 10,/,
  ),
  'today-score-ready': scene(
    dayFive(NO_CHANGE),
    '01-15T20:00',
    'Today’s score is ready',
  ),
  'today-score-retake': scene(
    dayFive(DIM),
    '01-15T20:00',
    'Could not be compared: the light differs',
  ),
  'today-face-found': scene(
    () => marked(run('ccccp'), -1, { faceCheck: 'face' }),
    '01-15T20:00',
    'A face was found in today’s photo',
  ),
};

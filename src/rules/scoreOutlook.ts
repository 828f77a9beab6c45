import type { DateKey } from './calendar';
import { openDay } from './days';
import type { Attempt, Figures, Photo, Score, ScoreFailure } from './model';
import { projectedDateOf } from './outlook';
import { photosOfScore } from './scoreQueue';
import {
  baselineDay,
  canSupply,
  isUnusable,
  SCORE_EVERY_DAYS,
} from './scoreSchedule';
import { isLive } from './standing';

export type DoneScore = Extract<Score, { state: 'done' }>;

export const isDone = (score: Score): score is DoneScore =>
  score.state === 'done';

export const isReliable = (score: Score): boolean =>
  isDone(score) && score.figures.confidence !== 'low';

export function lastReliableScore(attempt: Attempt): DoneScore | undefined {
  return attempt.scores.filter(isDone).findLast(isReliable);
}

/** The figures as they may be shown. Release 1.0.0 stored changes at low confidence, which prove nothing. */
export function trustedFigures(figures: Figures): Figures {
  if (figures.confidence !== 'low') return figures;
  return {
    ...figures,
    low: 0,
    areas: figures.areas.map(row =>
      row.change === 'unmeasured' ? row : { ...row, low: 0, change: 'unclear' },
    ),
  };
}

export type BaselineFault = 'face' | 'no_body' | 'elsewhere';

function faultOf(baseline: Photo): BaselineFault | undefined {
  if (baseline.faceCheck === 'face') return 'face';
  if (isUnusable(baseline)) return 'no_body';
  return canSupply(baseline) ? undefined : 'elsewhere';
}

/** What an attempt's next score waits for, or why there will be none. */
export type ScoreOutlook =
  | { next: 'score'; dayNumber: number; date: DateKey; isToday: boolean }
  | { next: 'baseline'; date: DateKey }
  | { next: 'retake'; date: DateKey; because: BaselineFault }
  | {
      next: 'nothing';
      because: BaselineFault | 'deleted' | 'missed' | 'ended';
    };

export function scoreOutlook(attempt: Attempt, zone: string): ScoreOutlook {
  const today = isLive(attempt) ? openDay(attempt) : undefined;
  const baseline = baselineDay(attempt);
  const fault = baseline && faultOf(baseline.photo);
  if (today?.dayNumber === 1) {
    if (!today.photo) return { next: 'baseline', date: today.date };
    if (fault) return { next: 'retake', date: today.date, because: fault };
  }
  if (fault) return { next: 'nothing', because: fault };
  if (!baseline) {
    const hadOne = attempt.days.some(
      day => day.dayNumber === 1 && day.done.includes('photo'),
    );
    return { next: 'nothing', because: hadOne ? 'deleted' : 'missed' };
  }

  const from = today ? today.dayNumber + (today.photo ? 1 : 0) : Infinity;
  const dayNumber = Math.ceil(from / SCORE_EVERY_DAYS) * SCORE_EVERY_DAYS;
  if (dayNumber > attempt.rules.lengthDays)
    return { next: 'nothing', because: 'ended' };
  const date = projectedDateOf(attempt, dayNumber, zone);
  return { next: 'score', dayNumber, date, isToday: date === today?.date };
}

/** A face that a later check found is for good, where a check that could not run is tried again. */
export function faceFoundIn(
  attempt: Attempt,
  score: Score,
): 'baseline' | 'compared' | undefined {
  const photos = photosOfScore(attempt, score);
  return (['baseline', 'compared'] as const).find(
    side => photos[side]?.photo.faceCheck === 'face',
  );
}

const MENDED_BY_RETAKE: readonly ScoreFailure[] = [
  'no_person_in_photo',
  'nothing_measured',
  'unreadable_photo',
  'photo_missing',
];

/** The date to retake, when a better photo could mend the score and its day is still open. */
export function dateToRetake(
  attempt: Attempt,
  score: Score,
): DateKey | undefined {
  const date = openDay(attempt)?.date;
  if (score.compared?.date !== date || score.state === 'queued')
    return undefined;
  const wouldHelp =
    score.state === 'done'
      ? !isReliable(score)
      : MENDED_BY_RETAKE.includes(score.failure) ||
        faceFoundIn(attempt, score) === 'compared';
  return wouldHelp ? date : undefined;
}

export type PhotoNews =
  | 'face_found'
  | 'no_body'
  | 'score_day'
  | 'scoring'
  | 'score_ready'
  | 'score_needs_retake'
  | 'score_failed';

/** What Today has to say about the open day's photo. It runs on every tap, so most days return at once. */
export function photoNews(attempt: Attempt): PhotoNews | undefined {
  const today = openDay(attempt);
  if (!today) return undefined;
  if (today.photo?.faceCheck === 'face') return 'face_found';
  if (today.photo && isUnusable(today.photo)) return 'no_body';
  if (today.dayNumber % SCORE_EVERY_DAYS !== 0) return undefined;

  if (!today.photo) {
    const baseline = baselineDay(attempt);
    return baseline && !faultOf(baseline.photo) ? 'score_day' : undefined;
  }
  const { file } = today.photo;
  const score = attempt.scores.find(each => each.compared?.file === file);
  if (!score) return undefined;
  if (score.state === 'queued') return 'scoring';
  if (dateToRetake(attempt, score)) return 'score_needs_retake';
  return isDone(score) ? 'score_ready' : 'score_failed';
}

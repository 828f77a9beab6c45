import { dayOn, isClosed, latestDay } from './days';
import type { Attempt, DayLog, Photo, Score } from './model';
import type { DayWithPhoto } from './photos';

export const SCORE_EVERY_DAYS = 5;

export const hasPhoto = (day: DayLog | undefined): day is DayWithPhoto =>
  !!day?.photo;

/** The latest Day 1 that still has its photo. Day 1 repeats after a pause. */
export function baselineDay(attempt: Attempt): DayWithPhoto | undefined {
  return attempt.days.findLast(
    (day): day is DayWithPhoto => day.dayNumber === 1 && hasPhoto(day),
  );
}

/** Whether this phone can get the photo to the scorer: it has the file, or the server has. */
export function canSupply(photo: Photo): boolean {
  return !photo.elsewhere || photo.uploadState === 'uploaded';
}

/** Whether the server has found that nothing can be scored against this Day 1 photo. */
export function isUnusable({ asBaseline }: Photo): boolean {
  return asBaseline !== undefined && asBaseline !== 'usable';
}

/** The baseline, unless it is known that this phone can score nothing against it. */
export function workingBaseline(attempt: Attempt): DayWithPhoto | undefined {
  const day = baselineDay(attempt);
  return day && canSupply(day.photo) && !isUnusable(day.photo)
    ? day
    : undefined;
}

/** Whether the photo of `day` may stand for the score of Day `dayNumber`. */
function mayStandFor(dayNumber: number, day: DayLog): boolean {
  return (
    day.dayNumber > Math.max(1, dayNumber - SCORE_EVERY_DAYS) &&
    day.dayNumber <= dayNumber
  );
}

/** The score as it would begin now, if this phone has any business with it. */
function newScore(
  attempt: Attempt,
  dayNumber: number,
  baseline: DayWithPhoto,
): Score | undefined {
  const picked = attempt.days
    .filter(day => mayStandFor(dayNumber, day))
    .findLast(hasPhoto);
  if (!picked) return { dayNumber, state: 'failed', failure: 'no_photo' };
  if (!canSupply(picked.photo)) return undefined;
  return {
    dayNumber,
    baseline: { date: baseline.date, file: baseline.photo.file },
    compared: { date: picked.date, file: picked.photo.file },
    state: 'queued',
  };
}

/** A finished score goes only with the open day's photo, or for a newer photo that can be scored. */
function staysFinished(
  attempt: Attempt,
  { dayNumber, compared }: Score,
  fresh: Score | undefined,
): boolean {
  const source = compared && dayOn(attempt, compared.date);
  if (!source || !mayStandFor(dayNumber, source)) return false;
  if (!isClosed(source) && !source.photo) return false;
  const newest = fresh?.compared;
  return (
    !newest || newest.date < compared.date || newest.file === compared.file
  );
}

export function usesSamePhotos(one: Score, other: Score): boolean {
  return (
    one.baseline?.file === other.baseline?.file &&
    one.compared?.file === other.compared?.file
  );
}

function scoreFor(
  attempt: Attempt,
  dayNumber: number,
  baseline: DayWithPhoto | undefined,
): Score | undefined {
  const isDue = attempt.days.some(
    day => day.dayNumber === dayNumber && (day.photo || isClosed(day)),
  );
  if (!isDue) return undefined;

  const fresh = baseline && newScore(attempt, dayNumber, baseline);
  const existing = attempt.scores.find(score => score.dayNumber === dayNumber);
  if (existing?.state === 'done')
    return staysFinished(attempt, existing, fresh) ? existing : fresh;
  return existing && fresh && usesSamePhotos(existing, fresh)
    ? existing
    : fresh;
}

/** Returns the same attempt when no score differs, so that nothing is written or redrawn. */
export function withScores(attempt: Attempt, scores: Score[]): Attempt {
  const isSame =
    scores.length === attempt.scores.length &&
    scores.every((score, index) => score === attempt.scores[index]);
  return isSame ? attempt : { ...attempt, scores };
}

/** Makes the attempt's scores agree with its days and photos. A second call changes nothing. */
export function scheduleScores(attempt: Attempt): Attempt {
  const baseline = workingBaseline(attempt);
  const scores: Score[] = [];
  for (
    let dayNumber = SCORE_EVERY_DAYS;
    dayNumber <= latestDay(attempt).dayNumber;
    dayNumber += SCORE_EVERY_DAYS
  ) {
    const score = scoreFor(attempt, dayNumber, baseline);
    if (score) scores.push(score);
  }
  return withScores(attempt, scores);
}

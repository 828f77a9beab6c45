import type { DateKey } from './calendar';
import type { Attempt } from './model';
import { daysWithPhotos, type DayWithPhoto } from './photos';
import { daysByWeek } from './weeks';

/** The days whose photo can be shown: one taken on another phone has no file here. */
export function photosHere(attempt: Pick<Attempt, 'days'>): DayWithPhoto[] {
  return daysWithPhotos(attempt).filter(day => !day.photo.elsewhere);
}

export function canCompare(attempts: readonly Attempt[]): boolean {
  let found = 0;
  return attempts.some(attempt => (found += photosHere(attempt).length) >= 2);
}

export interface PickedPhoto {
  attempt: Attempt;
  day: DayWithPhoto;
}

export function photoOn(
  attempts: readonly Attempt[],
  attemptId: string,
  date: DateKey | undefined,
): PickedPhoto | undefined {
  const attempt = attempts.find(({ id }) => id === attemptId);
  const day = attempt && photosHere(attempt).find(log => log.date === date);
  return attempt && day && { attempt, day };
}

/**
 * The two photos that Compare opens with, the earlier first: the attempt's
 * first, and the one of `date` or else its last. An attempt with only one
 * borrows the first photo of another.
 */
export function openingPair(
  attempts: readonly Attempt[],
  attemptId: string,
  date?: DateKey,
): [PickedPhoto, PickedPhoto] | undefined {
  const all = attempts.flatMap(attempt =>
    photosHere(attempt).map(day => ({ attempt, day })),
  );
  const own = all.filter(({ attempt }) => attempt.id === attemptId);
  const [first, ...later] = own;
  const second =
    later.find(({ day }) => day.date === date) ??
    later[later.length - 1] ??
    all.find(photo => photo !== first);
  if (!first || !second) return undefined;
  return first.day.date < second.day.date ? [first, second] : [second, first];
}

export type Pace = 'day' | 'week';

/** The photos to play. By week it takes each week's first, so that they are evenly spaced, and still ends on the last. */
export function photosToPlay(attempt: Attempt, pace: Pace): DayWithPhoto[] {
  const photos = photosHere(attempt);
  if (pace === 'day') return photos;
  const firsts = daysByWeek(attempt).map(days => photosHere({ days })[0]);
  return photos.filter(
    (day, index) => firsts.includes(day) || index === photos.length - 1,
  );
}

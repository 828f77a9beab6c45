import type { Attempt } from './model';
import { daysWithPhotos, type DayWithPhoto } from './photos';
import { daysByWeek } from './weeks';

export interface ComparablePhotos {
  /** Day 1's, or the earliest that is left. */
  first: DayWithPhoto;
  later: DayWithPhoto[];
  last: DayWithPhoto;
}

/** Null until the attempt has two photos. */
export function comparablePhotos(attempt: Attempt): ComparablePhotos | null {
  const [first, ...later] = daysWithPhotos(attempt);
  const last = later[later.length - 1];
  return first && last ? { first, later, last } : null;
}

/** Each week's earliest photo, so that they are evenly spaced from Day 1. */
export function photoOfEachWeek(
  attempt: Attempt,
): { weekIndex: number; day: DayWithPhoto }[] {
  return daysByWeek(attempt).flatMap((days, weekIndex) => {
    const [day] = daysWithPhotos({ days });
    return day ? [{ weekIndex, day }] : [];
  });
}

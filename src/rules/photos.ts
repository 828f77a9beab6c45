import { remoteKeyFor } from '../../contract/remoteKey';
import type { DateKey } from './calendar';
import { dayOn, isClosed, latestDay, withDay, withTask } from './days';
import type { Attempt, DayLog, Photo } from './model';
import { scheduleScores } from './scoreSchedule';

export type DayWithPhoto = DayLog & { photo: Photo };

export function daysWithPhotos(attempt: Pick<Attempt, 'days'>): DayWithPhoto[] {
  return attempt.days.filter((day): day is DayWithPhoto => !!day.photo);
}

export function remoteKeyOf(
  attempt: Pick<Attempt, 'id'>,
  photo: Photo,
): string {
  return remoteKeyFor(attempt.id, new Date(photo.takenAt));
}

function oweDeleteOf(attempt: Attempt, photo: Photo | undefined): Attempt {
  if (!photo) return attempt;
  return {
    ...attempt,
    deletedPhotos: [...attempt.deletedPhotos, photo.file],
    filesToDelete: [...attempt.filesToDelete, photo.file],
    // Another phone may have sent its photo without this one hearing of it.
    remoteKeysToDelete:
      photo.uploadBegun || photo.elsewhere
        ? [...attempt.remoteKeysToDelete, remoteKeyOf(attempt, photo)]
        : attempt.remoteKeysToDelete,
  };
}

/** Gives the open day its photo, in place of any that it had. */
export function setPhoto(attempt: Attempt, photo: Photo): Attempt {
  const day = latestDay(attempt);
  // The server names a photo by its time, so a retake must not share one.
  const takenAt = Math.max(photo.takenAt, (day.photo?.takenAt ?? 0) + 1);
  return scheduleScores(
    withDay(oweDeleteOf(attempt, day.photo), {
      ...withTask(day, 'photo', true),
      photo: { ...photo, takenAt },
    }),
  );
}

/** Only the open day loses its tick: a closed day's outcome is settled. */
export function removePhoto(attempt: Attempt, date: DateKey): Attempt {
  const found = dayOn(attempt, date);
  if (!found?.photo) return attempt;
  const { photo, ...day } = found;
  return scheduleScores(
    withDay(
      oweDeleteOf(attempt, photo),
      isClosed(day) ? day : withTask(day, 'photo', false),
    ),
  );
}

/** Does nothing if the photo has been replaced or deleted meanwhile. */
export function amendPhoto(
  attempt: Attempt,
  file: string,
  changes: Partial<
    Pick<
      Photo,
      'faceCheck' | 'uploadState' | 'uploadBegun' | 'asBaseline' | 'elsewhere'
    >
  >,
): Attempt {
  const day = daysWithPhotos(attempt).find(({ photo }) => photo.file === file);
  return day
    ? withDay(attempt, { ...day, photo: { ...day.photo, ...changes } })
    : attempt;
}

/** For an attempt that stays after a delete: the photos that the user had deleted one by one stay deleted. */
export function removePhotos(
  attempt: Attempt,
  files: readonly string[],
): Attempt {
  return daysWithPhotos(attempt)
    .filter(day => files.includes(day.photo.file))
    .reduce((current, day) => removePhoto(current, day.date), attempt);
}

import { openDay, withDay } from './days';
import type { Attempt, DeletedAttempt } from './model';
import type { Mode } from './modes';
import { daysWithPhotos } from './photos';
import { scheduleScores } from './scoreSchedule';
import { isLive } from './standing';
import { challengeDate, endOfDate, type Moment } from './wallClock';

export function beginAttempt(
  identity: { id: string; sequence: number; mode: Mode },
  moment: Moment,
): Attempt {
  const date = challengeDate(moment);
  const deadline = endOfDate(date, moment.zone);
  return {
    ...identity,
    startDate: date,
    days: [{ date, dayNumber: 1, deadline, done: [] }],
    undo: [],
    scores: [],
    filesToDelete: [],
    remoteKeysToDelete: [],
  };
}

/** Makes way for a new attempt: the open day closes as it stands, with no grace and no sheet. */
export function retireAttempt(attempt: Attempt, now: number): Attempt {
  const day = openDay(attempt);
  if (!day) return attempt;
  const closed = withDay({ ...attempt, undo: [] }, { ...day, closedAt: now });
  return scheduleScores(
    isLive(attempt) ? { ...closed, abandonedAt: now } : closed,
  );
}

export function markDeleted(attempt: Attempt): DeletedAttempt {
  const photos = daysWithPhotos(attempt).map(day => day.photo);
  return {
    id: attempt.id,
    sequence: attempt.sequence,
    filesToDelete: [
      ...attempt.filesToDelete,
      ...photos.map(({ file }) => file),
    ],
    serverDeleteOwed:
      attempt.remoteKeysToDelete.length > 0 ||
      photos.some(photo => photo.uploadBegun),
  };
}

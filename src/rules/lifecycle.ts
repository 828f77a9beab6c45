import { dayStatus, newDay, openDay, withDay } from './days';
import type { Attempt, DeletedAttempt, Targets } from './model';
import { MODES, type Mode } from './modes';
import { daysWithPhotos } from './photos';
import { scheduleScores } from './scoreSchedule';
import { isLive } from './standing';
import { challengeDate, endOfDate, type Moment } from './wallClock';

export function beginAttempt(
  identity: { id: string; sequence: number; mode: Mode; targets?: Targets },
  moment: Moment,
): Attempt {
  const date = challengeDate(moment);
  const deadline = endOfDate(date, moment.zone);
  return {
    ...identity,
    rules: MODES[identity.mode],
    targets: identity.targets ?? {},
    startDate: date,
    startedAt: moment.now,
    days: [newDay(date, 1, deadline)],
    deletedPhotos: [],
    phone: 'first',
    changes: { first: 1 },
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
  const closed = withDay(
    { ...attempt, undo: [] },
    {
      ...day,
      closedAt: now,
      ...(dayStatus(attempt.rules, day) !== 'complete' && { stopped: true }),
    },
  );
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

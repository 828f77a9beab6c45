import { dayStatus, newDay, openDay } from './days';
import type { Attempt, DeletedAttempt, Run, Targets } from './model';
import { MODES, type Mode } from './modes';
import { daysWithPhotos } from './photos';
import { scheduleScores } from './scoreSchedule';
import { daysAchievedWhenLastUsed, isLive } from './standing';
import { challengeDate, endOfDate, type Moment } from './wallClock';

export function beginAttempt(
  identity: { id: string; sequence: number; mode: Mode; targets?: Targets },
  moment: Moment,
): Attempt {
  const date = challengeDate(moment);
  return {
    ...identity,
    rules: MODES[identity.mode],
    targets: identity.targets ?? {},
    startDate: date,
    startedAt: moment.now,
    days: [newDay(date, 1, endOfDate(date, moment.zone))],
    scores: [],
    deletedPhotos: [],
    // Only one phone begins an attempt, so this name is its own.
    phone: 'first',
    changes: { first: 1 },
    undo: [],
    filesToDelete: [],
    remoteKeysToDelete: [],
  };
}

/** Closes the open day as it stands, with no grace and no sheet. A completed run stays completed. */
export function stopRun<Copy extends Run>(run: Copy, now: number): Copy {
  const day = openDay(run);
  if (!day) return run;
  const closed = { ...day, closedAt: now };
  if (dayStatus(run.rules, day) !== 'complete') closed.stopped = true;
  const days = [...run.days.slice(0, -1), closed];
  return isLive(run) ? { ...run, days, abandonedAt: now } : { ...run, days };
}

/** Makes way for another attempt. */
export function retireAttempt(attempt: Attempt, now: number): Attempt {
  return openDay(attempt)
    ? scheduleScores({ ...stopRun(attempt, now), undo: [] })
    : attempt;
}

function markerOf(
  attempt: Attempt,
  photos: Pick<Run, 'days'>,
): Omit<DeletedAttempt, 'serverDeleteOwed'> {
  return {
    id: attempt.id,
    sequence: attempt.sequence,
    filesToDelete: [
      ...attempt.filesToDelete,
      ...daysWithPhotos(photos).map(day => day.photo.file),
    ],
  };
}

export function markDeleted(attempt: Attempt): DeletedAttempt {
  return {
    ...markerOf(attempt, attempt),
    serverDeleteOwed: true,
    seen: {
      daysAchieved: daysAchievedWhenLastUsed(attempt),
      deletedPhotos: attempt.deletedPhotos,
    },
  };
}

/** The phone that deleted it never saw the photos of later dates, so they stay, under Recovered. */
export function markDeletedElsewhere(attempt: Attempt): DeletedAttempt {
  const lastSeen = attempt.inAccount?.lastDate;
  const days = attempt.days.filter(day => !lastSeen || day.date <= lastSeen);
  return { ...markerOf(attempt, { days }), serverDeleteOwed: false };
}

import { catchUp } from './catchUp';
import { dayOn, dayStatus, latestDay } from './days';
import { mergeRuns } from './merge';
import {
  runSchema,
  type Attempt,
  type DayLog,
  type Photo,
  type Run,
  type Score,
} from './model';
import { daysWithPhotos, remoteKeyOf } from './photos';
import { scheduleScores } from './scoreSchedule';
import { asLastUsed } from './standing';
import type { Moment } from './wallClock';

function sharedPhoto({ uploadBegun, elsewhere, ...photo }: Photo): Photo {
  return photo.uploadState === 'failed'
    ? { ...photo, uploadState: 'pending' }
    : photo;
}

function sharedDay({ unanswered, ...day }: DayLog): DayLog {
  return day.photo ? { ...day, photo: sharedPhoto(day.photo) } : day;
}

const finished = (scores: Score[]): Score[] =>
  scores.filter(score => score.state === 'done');

const sameJson = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/** What travels. Undo entries, unanswered sheets and the queue's state stay on their phone. */
export function runOf(attempt: Attempt): Run {
  return runSchema.parse({
    ...attempt,
    days: attempt.days.map(sharedDay),
    scores: finished(attempt.scores),
  });
}

function withChange(attempt: Attempt): Attempt {
  const { phone, changes } = attempt;
  return {
    ...attempt,
    changes: { ...changes, [phone]: (changes[phone] ?? 0) + 1 },
  };
}

/** Counts a change if it touched anything that travels. It runs on every tap, so it compares references first. */
export function countChange(before: Attempt, after: Attempt): Attempt {
  const travels =
    after.days.some((day, index) => {
      const old = before.days[index];
      return day !== old && !sameJson(sharedDay(day), old && sharedDay(old));
    }) ||
    after.targets !== before.targets ||
    (after.scores !== before.scores &&
      !sameJson(finished(after.scores), finished(before.scores)));
  return travels ? withChange(after) : after;
}

const changeCount = (run: Run): number =>
  Object.values(run.changes).reduce((sum, count) => sum + count, 0);

export function hasUnsentChanges(attempt: Attempt): boolean {
  return changeCount(attempt) !== attempt.inAccount?.changeCount;
}

/** Notes that the account holds `copy`. */
export function seenInAccount(
  attempt: Attempt,
  copy: Run,
  revision: string,
): Attempt {
  const lastDate = latestDay(asLastUsed(copy)).date;
  return {
    ...attempt,
    inAccount: { revision, changeCount: changeCount(copy), lastDate },
  };
}

/** After the server was rebuilt or rolled back: the record is sent again, and a photo when a score needs it. */
export function lostFromAccount({ inAccount, ...attempt }: Attempt): Attempt {
  const days = attempt.days.map(day =>
    day.photo?.uploadState === 'uploaded'
      ? { ...day, photo: { ...day.photo, uploadState: 'pending' as const } }
      : day,
  );
  return { ...attempt, days };
}

/** For a record that has lost a detail. As a new phone's change it is merged, and the account's copy fills the gap. */
export function asDamaged(
  { inAccount, ...attempt }: Attempt,
  phone: string,
): Attempt {
  return withChange({ ...attempt, phone, changes: {} });
}

/** The account's copy of an attempt that this phone does not have. */
export function asNewHere(copy: Run, sequence: number, phone: string): Attempt {
  return {
    ...copy,
    changes: {},
    sequence,
    phone,
    undo: [],
    filesToDelete: [],
    remoteKeysToDelete: [],
  };
}

const isAhead = (run: Run, of: Run): boolean =>
  Object.entries(run.changes).some(
    ([phone, count]) => count > (of.changes[phone] ?? 0),
  );

export interface Arrival {
  copy: Run;
  /** The photo files on this phone. */
  files: ReadonlySet<string>;
  moment: Moment;
  serverNow: number;
}

/** Gives `run` what belongs to this phone: where its files are, and its queue. */
function onThisPhone(
  run: Run,
  local: Attempt,
  { copy, files }: Arrival,
): Attempt {
  const days = run.days.map((day): DayLog => {
    const mine = dayOn(local, day.date);
    if (!day.photo) return day;
    const known = mine?.photo?.file === day.photo.file ? mine.photo : undefined;
    const uploaded = day.photo.uploadState === 'uploaded';
    const photo: Photo = {
      ...day.photo,
      uploadState:
        !uploaded && known?.uploadState === 'failed'
          ? 'failed'
          : day.photo.uploadState,
      uploadBegun: uploaded || known?.uploadBegun,
      elsewhere: !files.has(day.photo.file) || undefined,
    };
    return { ...day, photo };
  });

  const keysOf = (from: Run, which = (_: Photo): boolean => true): string[] =>
    daysWithPhotos(from)
      .filter(day => which(day.photo))
      .map(day => remoteKeyOf(from, day.photo));
  const sent = (photo: Photo): boolean =>
    photo.uploadBegun ?? photo.uploadState === 'uploaded';
  const inUse = keysOf(run);
  const unused = [
    ...local.remoteKeysToDelete,
    ...keysOf(local, sent),
    ...keysOf(copy, sent),
  ].filter(key => !inUse.includes(key));

  const unfinished = local.scores.filter(
    mine =>
      mine.state !== 'done' &&
      !run.scores.some(
        score =>
          score.dayNumber === mine.dayNumber &&
          score.compared?.file === mine.compared?.file,
      ),
  );
  const sameDay = sameJson(
    runOf(local).days.at(-1),
    runSchema.parse(run).days.at(-1),
  );
  return scheduleScores({
    ...local,
    ...run,
    abandonedAt: run.abandonedAt,
    days,
    scores: [...run.scores, ...unfinished],
    undo: sameDay ? local.undo : [],
    filesToDelete: [
      ...new Set([
        ...local.filesToDelete,
        ...run.deletedPhotos.filter(file => files.has(file)),
      ]),
    ],
    remoteKeysToDelete: [...new Set(unused)],
  });
}

/** A miss that this phone already knew is as answered as it was. */
function withSheetsOf(local: Attempt, attempt: Attempt): Attempt {
  const days = attempt.days.map(day => {
    const mine = dayOn(local, day.date);
    const same =
      mine && dayStatus(local.rules, mine) === dayStatus(attempt.rules, day);
    return same ? { ...day, unanswered: mine.unanswered } : day;
  });
  return { ...attempt, days };
}

/** The phone's attempt once it has taken in the account's copy, caught up. */
export function takeCopy(local: Attempt, arrival: Arrival): Attempt {
  const { copy, moment, serverNow } = arrival;
  // This phone's own last write, or an older one after a rollback.
  if (!isAhead(copy, local)) return local;

  let attempt: Attempt;
  if (isAhead(local, copy)) {
    const changes = { ...copy.changes };
    for (const [phone, count] of Object.entries(local.changes))
      changes[phone] = Math.max(count, changes[phone] ?? 0);
    const merged = { ...mergeRuns(runOf(local), copy, serverNow), changes };
    attempt = withChange(onThisPhone(merged, local, arrival));
  } else {
    attempt = onThisPhone(copy, local, arrival);
  }
  return withSheetsOf(local, catchUp(attempt, moment, serverNow));
}

import { rollOver } from './catchUp';
import { dayOn, latestDay, openDay, withTask } from './days';
import { stopRun } from './lifecycle';
import type { DayLog, Photo, Run } from './model';
import { asLastUsed, daysAchievedWhenLastUsed as achieved } from './standing';

/** Both copies of one photo give all that is known of it. Of two photos, the first stands. */
function joinPhotos(kept?: Photo, other?: Photo): Photo | undefined {
  if (!kept || kept.file !== other?.file) return kept ?? other;
  return {
    ...kept,
    widthPx: kept.widthPx ?? other.widthPx,
    heightPx: kept.heightPx ?? other.heightPx,
    asBaseline: kept.asBaseline ?? other.asBaseline,
    faceCheck:
      kept.faceCheck === 'unchecked' ? other.faceCheck : kept.faceCheck,
    uploadState:
      kept.uploadState === 'uploaded' ? 'uploaded' : other.uploadState,
  };
}

/** A closed day keeps its verdict, and gains only a photo or note that it lacks. */
function joinDays(kept: DayLog, other: DayLog | undefined): DayLog {
  if (!other) return kept;
  const photo = joinPhotos(kept.photo, other.photo);
  if (kept.closedAt !== undefined)
    return { ...kept, photo, note: kept.note ?? other.note };
  return {
    ...kept,
    photo,
    deadline: Math.max(kept.deadline, other.deadline),
    done: [...new Set([...kept.done, ...other.done])],
    waterMl: Math.max(kept.waterMl ?? 0, other.waterMl ?? 0) || undefined,
    note:
      (other.note?.length ?? 0) > (kept.note?.length ?? 0)
        ? other.note
        : kept.note,
  };
}

/** Lives the other copy's later days, on its own calendar, so that a date lost to a flight stays lost. */
function addLaterDays(run: Run, other: Run, now: number): Run {
  const result = { ...run, days: [...run.days] };
  for (const next of other.days) {
    const day = openDay(result);
    if (!day || next.date <= day.date) continue;
    const closesAt = dayOn(other, day.date)?.closedAt ?? day.deadline;
    // Only a wrong clock has logged a day that has not begun.
    if (closesAt > now) break;
    const rolled = rollOver(
      result,
      { closesAt, nextDate: next.date },
      next.deadline,
    );
    result.days.splice(
      -1,
      1,
      ...rolled.map((each, index) =>
        index === 0 ? each : joinDays(each, next),
      ),
    );
  }
  return result;
}

function withoutPhotos(run: Run, deletedPhotos: string[]): Run {
  const days = run.days.map(({ photo, ...day }) =>
    photo && !deletedPhotos.includes(photo.file) ? { ...day, photo } : day,
  );
  return { ...run, days, deletedPhotos };
}

/**
 * Joins two copies of one attempt that each hold changes which the other lacks.
 * The result still needs catching up. `now` is the server's time.
 */
export function mergeRuns(phone: Run, account: Run, now: number): Run {
  const deleted = [
    ...new Set([...account.deletedPhotos, ...phone.deletedPhotos]),
  ];
  const [ours, theirs] = [
    asLastUsed(withoutPhotos(phone, deleted)),
    asLastUsed(withoutPhotos(account, deleted)),
  ];
  const lead = achieved(ours) - achieved(theirs);
  const oursLeads =
    lead > 0 || (lead === 0 && latestDay(ours).date < latestDay(theirs).date);
  const [base, other] = oursLeads ? [ours, theirs] : [theirs, ours];

  const days = base.days.map(day => joinDays(day, dayOn(other, day.date)));
  let run = addLaterDays({ ...base, days }, other, now);

  // A stop covers only what its phone had seen.
  const stopped = [account, phone].find(
    copy => copy.abandonedAt !== undefined && achieved(copy) >= achieved(base),
  );
  if (stopped?.abandonedAt !== undefined)
    run = stopRun(
      addLaterDays(run, withoutPhotos(stopped, deleted), now),
      stopped.abandonedAt,
    );

  // A photo deleted in time has to be taken again.
  const today = openDay(run);
  if (today && !today.photo && today.deadline > now)
    run = {
      ...run,
      days: [...run.days.slice(0, -1), withTask(today, 'photo', false)],
    };

  const scores = [...base.scores, ...other.scores];
  const usesKeptPhoto = scores.filter(
    ({ compared }) =>
      compared && dayOn(run, compared.date)?.photo?.file === compared.file,
  );
  return {
    ...run,
    targets: { ...account.targets, ...phone.targets },
    scores: [...usesKeptPhoto, ...scores].filter(
      (score, index, all) =>
        all.findIndex(({ dayNumber }) => dayNumber === score.dayNumber) ===
        index,
    ),
  };
}

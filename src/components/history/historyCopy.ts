import { missCostCopy } from '../../constants/missCostCopy';
import { modeCopy } from '../../constants/modeCopy';
import {
  counted,
  formatDate,
  formatDateRange,
  listed,
  type WaterUnit,
} from '../../constants/wording';
import { shiftDate } from '../../rules/calendar';
import { isClosed, latestDay } from '../../rules/days';
import type { WeekChange, WeekSpan } from '../../rules/historyWeeks';
import type { Attempt, DayLog, Photo } from '../../rules/model';
import { TASKS, WATER_TARGETS_ML, type TaskKey } from '../../rules/modes';
import { daysWithPhotos } from '../../rules/photos';
import { isLive, standingOf, type AttemptState } from '../../rules/standing';
import { endedBy } from '../../rules/taskRates';
import { WEEK_DAYS, weekStart } from '../../rules/weeks';
import { scoreLinesOnDelete } from '../progress/deletionCopy';

const OUTCOMES: Record<AttemptState, string> = {
  active: 'Active',
  paused: 'Paused',
  reset: 'Reset',
  completed: 'Completed',
  abandoned: 'Stopped',
};

export function attemptTitle(attempt: Attempt): string {
  return `${modeCopy[attempt.mode].name} · ${OUTCOMES[standingOf(attempt).state]}`;
}

export function attemptDates(attempt: Attempt): string {
  return formatDateRange(attempt.startDate, latestDay(attempt).date);
}

/** An attempt that is over ends its last week early. */
export function weekDates(
  attempt: Attempt,
  { firstWeek, lastWeek }: WeekSpan,
): string {
  const last = latestDay(attempt);
  const end = shiftDate(weekStart(attempt, lastWeek), WEEK_DAYS - 1);
  return formatDateRange(
    weekStart(attempt, firstWeek),
    isClosed(last) && last.date < end ? last.date : end,
  );
}

export function taskNames(tasks: readonly TaskKey[]): string {
  return listed(tasks.map(task => TASKS[task].label));
}

/** What reset an attempt. A day with nothing logged blames no task. */
export function resetCause(
  attempt: Attempt,
): { words: string; task?: TaskKey } | undefined {
  const ending = endedBy(attempt);
  if (!ending) return undefined;
  const { day, tasks } = ending;
  return tasks.length === 0
    ? { words: `Nothing logged on Day ${day.dayNumber}` }
    : {
        words: `Missed on Day ${day.dayNumber}: ${taskNames(tasks)}`,
        task: tasks[0],
      };
}

export function changeSentence(change: WeekChange, weekIndex: number): string {
  const before = `${change.days < WEEK_DAYS ? 'this point in ' : ''}Week ${weekIndex}`;
  if (change.complete === 0) return `Level with ${before}`;
  const days = counted(Math.abs(change.complete), 'day');
  return `${days} ${change.complete > 0 ? 'up' : 'down'} on ${before}`;
}

const EXCERPT_LENGTH = 80;

/** A note's opening, as one paragraph. */
export function excerptOf(note: string): string {
  const letters = [...note.trim().replace(/\s+/g, ' ')];
  const opening = letters.slice(0, EXCERPT_LENGTH).join('');
  return letters.length > EXCERPT_LENGTH ? `${opening.trimEnd()}…` : opening;
}

/** Water over many days, in gallons or litres. */
export function waterTotal(
  ml: number,
  unit: WaterUnit,
): { value: number; unit: string } {
  const amount = ml / (unit === 'oz' ? WATER_TARGETS_ML.water_3785ml : 1000);
  return {
    value: Number(amount.toFixed(amount < 100 ? 1 : 0)),
    unit: unit === 'oz' ? 'gal' : 'L',
  };
}

/** Where a photo is, and why it may not be scored. */
export function whereaboutsCopy(photo: Photo): string {
  const sent = photo.uploadState === 'uploaded';
  if (photo.elsewhere)
    return sent ? 'Still coming from your account' : 'On your other phone';
  if (sent) return 'On this phone and in your account';
  if (photo.faceCheck === 'face')
    return 'Only on this phone · a face was found, so it is never sent';
  if (photo.faceCheck === 'unchecked')
    return 'Only on this phone · not yet checked for a face';
  return photo.uploadBegun
    ? 'On this phone, and not yet in your account'
    : 'Only on this phone';
}

export function photoDeletionLines(attempt: Attempt, day: DayLog): string[] {
  return [
    `The photo of ${formatDate(day.date, 'long')} goes for good, from every phone and from your account.`,
    isClosed(day)
      ? 'The day keeps its result.'
      : `Today’s photo task opens again. ${missCostCopy(attempt)}`,
    ...scoreLinesOnDelete(attempt, day.date),
  ];
}

export function attemptDeletionLines(attempt: Attempt): string[] {
  const { days, scores } = attempt;
  const counts = {
    day: days.length,
    photo: daysWithPhotos(attempt).length,
    note: days.filter(day => day.note).length,
    score: scores.filter(score => score.state === 'done').length,
  };
  const contents = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => counted(count, noun));
  return [
    `${attemptDates(attempt)}: ${listed(contents)}.`,
    ...(isLive(attempt)
      ? [
          `This is your live run, on Day ${latestDay(attempt).dayNumber}. Deleting it ends it.`,
        ]
      : []),
    'It all goes for good, from every phone and from your account.',
  ];
}

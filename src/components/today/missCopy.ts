import { hues } from '../../constants/theme';
import { HOUR_MS } from '../../rules/calendar';
import { latestDay, tasksLeft } from '../../rules/days';
import { costOfMiss } from '../../rules/missCost';
import type { MissReport } from '../../rules/missedDays';
import type { Attempt, DayLog } from '../../rules/model';
import { MODES, TASKS, type Mode } from '../../rules/modes';
import { graceReturnsOn } from '../../rules/outlook';
import { baselineDay } from '../../rules/scoreSchedule';
import { standingOf } from '../../rules/standing';
import {
  counted,
  formatDate,
  formatDateRange,
  formatDuration,
  listed,
} from '../../constants/wording';
import type { ExplainerProps } from '../Explainer';

function graceLines(attempt: Attempt): string[] {
  if (standingOf(attempt).state === 'completed') {
    return ['Grace covered your last day, so the challenge is complete.'];
  }
  const ahead =
    costOfMiss(attempt) === 'grace'
      ? 'A new week has begun, so you have a grace again.'
      : `Another miss before ${formatDate(graceReturnsOn(attempt), 'long')} resets you to Day 1.`;
  return [`A graced day still counts, and your streak stands. ${ahead}`];
}

export function missHeadline(
  attempt: Attempt,
  { outcome, days }: MissReport,
): ExplainerProps {
  const { daysAchieved, currentDay } = standingOf(attempt);
  switch (outcome) {
    case 'reset': {
      const rule =
        attempt.mode === 'hard'
          ? 'Hard mode resets on any miss'
          : 'Medium resets on a second miss in one week';
      return {
        icon: 'restart',
        hue: hues.red,
        title:
          daysAchieved > 0
            ? `${counted(daysAchieved, 'day')} done`
            : 'Day 1 got away',
        lines: [
          `${rule}, so this attempt was reset on Day ${latestDay(attempt).dayNumber}.`,
          daysAchieved > 0
            ? 'The work you did is still yours, and your photos are kept in History.'
            : 'Starting is the hardest part. Any photo you took is kept in History.',
        ],
      };
    }
    case 'grace':
      return {
        icon: 'shield-check',
        hue: hues.yellow,
        title: 'Grace used',
        lines: graceLines(attempt),
      };
    case 'paused':
      return {
        icon: attempt.mode === 'winter' ? 'snowflake' : 'pause',
        hue: hues.blue,
        title:
          attempt.mode === 'winter' ? 'Winter is paused' : 'Your run is paused',
        lines: [
          `Nothing is lost. Complete Day ${currentDay} to carry on. Your finish has moved ${counted(days.length, 'day')} later.`,
        ],
      };
  }
}

/** A line per missed date, with a run of untouched dates folded into one. */
export function missedDates(
  mode: Mode,
  days: readonly DayLog[],
): { title: string; detail: string }[] {
  const runs: { first: DayLog; last: DayLog; count: number }[] = [];
  for (const day of days) {
    const run = runs[runs.length - 1];
    const untouched = (log: DayLog): boolean =>
      log.done.length === 0 && MODES[mode].onMiss === 'pause';
    if (run && untouched(run.last) && untouched(day))
      Object.assign(run, { last: day, count: run.count + 1 });
    else runs.push({ first: day, last: day, count: 1 });
  }
  return runs.map(({ first, last, count }) => {
    const left =
      first.done.length === 0
        ? 'every task'
        : listed(tasksLeft(MODES[mode], first).map(task => TASKS[task].label));
    return {
      title:
        count > 1
          ? `${formatDateRange(first.date, last.date)} · ${counted(count, 'day')}`
          : `${formatDate(first.date, 'long')} · Day ${first.dayNumber}`,
      detail: `${first.graced ? 'Graced. ' : ''}Left open: ${left}`,
    };
  });
}

/** Things that the user could not know from the miss itself. */
export function missNotes(
  attempt: Attempt,
  report: MissReport,
  clockSkewMs: number | null,
): string[] {
  const notes: string[] = [];
  if (
    report.outcome === 'grace' &&
    report.days[0]?.dayNumber === 1 &&
    !baselineDay(attempt)
  ) {
    notes.push(
      'Day 1 has no photo to compare with, so this attempt gets no scores.',
    );
  }
  if (clockSkewMs !== null && Math.abs(clockSkewMs) > HOUR_MS) {
    const gap = formatDuration(Math.abs(clockSkewMs));
    notes.push(
      clockSkewMs > 0
        ? `This phone’s clock is ${gap} ahead of our server’s. If it is wrong, correct it before you tick or start anything, and days closed too early will reopen.`
        : `This phone’s clock is ${gap} behind our server’s. Check its date and time.`,
    );
  }
  return notes;
}

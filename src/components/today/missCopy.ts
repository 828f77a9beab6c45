import { modeCopy } from '../../constants/modeCopy';
import { hues } from '../../constants/theme';
import {
  counted,
  formatDate,
  formatDateRange,
  listed,
} from '../../constants/wording';
import { daysBetween } from '../../rules/calendar';
import { photosHere } from '../../rules/comparison';
import { daysAhead, latestDay, tasksLeft } from '../../rules/days';
import { costOfMiss } from '../../rules/missCost';
import type { MissReport } from '../../rules/missedDays';
import type { Attempt, DayLog, Rules } from '../../rules/model';
import { TASKS } from '../../rules/modes';
import { graceReturnsOn } from '../../rules/outlook';
import { baselineDay } from '../../rules/scoreSchedule';
import { standingOf } from '../../rules/standing';
import type { ExplainerProps } from '../Explainer';
import { modeIcons } from '../subjectIcons';

function leftOpen(rules: Rules, day: DayLog): string {
  const tasks =
    day.done.length === 0
      ? 'every task'
      : listed(tasksLeft(rules, day).map(task => TASKS[task].label));
  return `Left open: ${tasks}`;
}

function resetRule({ gracesPerWeek }: Rules): string {
  if (gracesPerWeek === 0) return 'any miss';
  return gracesPerWeek === 1
    ? 'a second miss in one week'
    : `more than ${gracesPerWeek} misses in one week`;
}

function resetHeadline(attempt: Attempt): ExplainerProps {
  const { streak } = standingOf(attempt);
  const photos = photosHere(attempt).length;
  const lines = [
    `${modeCopy[attempt.mode].name} resets on ${resetRule(attempt.rules)}, so this attempt was reset on Day ${latestDay(attempt).dayNumber}.`,
    [
      streak > 0
        ? 'That work is still yours.'
        : 'Starting is the hardest part.',
      photos === 1 && 'Your photo is kept in History.',
      photos > 1 && 'Your photos are kept in History.',
    ]
      .filter(Boolean)
      .join(' '),
  ];
  const title = streak > 0 ? `${counted(streak, 'day')} done` : 'Back to Day 1';
  return { icon: 'restart', hue: hues.red, title, lines };
}

function graceLine(attempt: Attempt): string {
  if (standingOf(attempt).state === 'completed')
    return 'Grace covered your last day, so the challenge is complete.';
  const returns = graceReturnsOn(attempt);
  const until =
    daysBetween(latestDay(attempt).date, returns) > daysAhead(attempt)
      ? ''
      : ` before ${formatDate(returns, 'long')}`;
  const ahead = {
    grace: 'This week you have a grace again.',
    reset: `Another miss${until} resets you to Day 1.`,
    pause: `Another miss${until} pauses the run.`,
  };
  return `A graced day still counts towards the ${attempt.rules.lengthDays}. ${ahead[costOfMiss(attempt)]}`;
}

export function missHeadline(
  attempt: Attempt,
  { outcome, days }: MissReport,
): ExplainerProps {
  switch (outcome) {
    case 'reset':
      return resetHeadline(attempt);
    case 'grace':
      return {
        icon: 'shield-check',
        hue: hues.yellow,
        title: 'Grace used',
        lines: [graceLine(attempt)],
      };
    case 'paused': {
      const paused = days.filter(day => !day.graced).length;
      return {
        icon: modeIcons[attempt.mode],
        hue: hues.blue,
        title: 'Welcome back',
        lines: [
          `Your run is paused, and nothing is lost. Day ${latestDay(attempt).dayNumber} waited for you, and the finish moved ${counted(paused, 'day')} later.`,
        ],
      };
    }
  }
}

/** A line per missed date, with a pause's untouched dates folded into one. */
export function missedDates(
  rules: Rules,
  days: readonly DayLog[],
): { title: string; detail: string }[] {
  const untouched = (day: DayLog): boolean =>
    day.done.length === 0 && !day.graced && rules.onMiss === 'pause';
  const runs: { first: DayLog; last: DayLog; count: number }[] = [];
  for (const day of days) {
    const run = runs[runs.length - 1];
    if (run && untouched(run.last) && untouched(day))
      Object.assign(run, { last: day, count: run.count + 1 });
    else runs.push({ first: day, last: day, count: 1 });
  }
  return runs.map(({ first, last, count }) => ({
    title:
      count > 1
        ? `${formatDateRange(first.date, last.date)} · ${counted(count, 'day')}`
        : `${formatDate(first.date, 'long')} · Day ${first.dayNumber}`,
    detail: `${first.graced ? 'Graced. ' : ''}${leftOpen(rules, first)}`,
  }));
}

/** A graced Day 1 is over for good, so without its photo nothing can be scored. */
export function lostBaselineNote(
  attempt: Attempt,
  { outcome, days }: MissReport,
): string | undefined {
  return outcome === 'grace' &&
    days[0]?.dayNumber === 1 &&
    !baselineDay(attempt)
    ? 'Day 1 has no photo to compare with, so this attempt gets no scores.'
    : undefined;
}

/** How an attempt that is over ended. */
export function outcomeCopy(attempt: Attempt): ExplainerProps {
  const last = latestDay(attempt);
  const { name } = modeCopy[attempt.mode];
  const dates = formatDateRange(attempt.startDate, last.date);
  switch (standingOf(attempt).state) {
    case 'completed':
      return {
        icon: 'trophy',
        hue: hues.lime,
        title: `You finished ${name}`,
        lines: [dates],
      };
    case 'reset':
      return {
        icon: 'restart',
        hue: hues.red,
        title: `Reset on Day ${last.dayNumber}`,
        lines: [`${name} · ${dates}`, leftOpen(attempt.rules, last)],
      };
    default:
      return {
        icon: 'flag-outline',
        hue: hues.grey,
        title: `Stopped on Day ${last.dayNumber}`,
        lines: [`${name} · ${dates}`],
      };
  }
}

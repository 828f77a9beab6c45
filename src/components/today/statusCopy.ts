import { missCostCopy } from '../../constants/missCostCopy';
import { modeCopy } from '../../constants/modeCopy';
import { hues, type Hue } from '../../constants/theme';
import {
  counted,
  formatDate,
  formatDuration,
  formatTime,
} from '../../constants/wording';
import { DAY_MS, HOUR_MS } from '../../rules/calendar';
import { daysAhead, latestDay, tasksLeft } from '../../rules/days';
import { closingOf } from '../../rules/deadline';
import { milestoneOf } from '../../rules/milestones';
import { costOfMiss } from '../../rules/missCost';
import type { Attempt } from '../../rules/model';
import { TASKS, type TaskKey } from '../../rules/modes';
import { graceReturnsOn, projectedFinish } from '../../rules/outlook';
import { standingOf } from '../../rules/standing';
import { wallClock, type Moment } from '../../rules/wallClock';
import type { SubjectIconName } from '../Icon';
import { modeIcons, taskIcons } from '../subjectIcons';

/** The countdown and the cost of a miss wait until this little of the day is left. */
const EVENING_MS = 8 * HOUR_MS;

/** About one line of a small phone. A second line would move the rows under the user's finger. */
const TITLE_LETTERS = 32;

export interface Status {
  hue: Hue;
  icon: SubjectIconName;
  title: string;
  detail: string;
}

interface MilestoneCopy {
  icon: SubjectIconName;
  title: string;
  line: string;
  /** It marks a share of the whole run, which its ring then shows. */
  ofRun?: true;
}

export function milestoneCopy(attempt: Attempt): MilestoneCopy | undefined {
  const milestone = milestoneOf(attempt);
  if (!milestone) return undefined;
  const { dayNumber } = latestDay(attempt);
  const line = `${counted(daysAhead(attempt), 'day')} to go`;
  const icon = modeIcons[attempt.mode];
  switch (milestone.kind) {
    case 'lastDay':
      return {
        icon: 'flag-checkered',
        title: 'Last day',
        line: 'One more, and it is yours',
        ofRun: true,
      };
    case 'halfway':
      return { icon: 'flag-variant', title: 'Halfway', line, ofRun: true };
    case 'month':
      return { icon, title: `${dayNumber} days in`, line, ofRun: true };
    case 'comeback':
      return { icon, title: 'Back on track', line };
    case 'week':
      return {
        icon: 'calendar-check',
        title: `Week ${milestone.count} finished`,
        line,
      };
  }
}

/** The mode, and where the run stands with its pauses or its grace. */
export function standingCopy(attempt: Attempt): string {
  const { name } = modeCopy[attempt.mode];
  const { state } = standingOf(attempt);
  if (state === 'completed') return `${name} · Finished`;
  if (state === 'paused') return `${name} · Paused`;
  if (attempt.rules.gracesPerWeek === 0) return `${name} · Active`;
  return costOfMiss(attempt) === 'grace'
    ? `${name} · Grace left`
    : `${name} · Grace used`;
}

/** What lies ahead of a live run: its finish, and a grace that returns before then. */
export function outlookCopy(attempt: Attempt, zone: string): string {
  const finish = projectedFinish(attempt, zone);
  const finishes = `Finishes ${formatDate(finish, 'short')}`;
  if (attempt.rules.gracesPerWeek === 0 || costOfMiss(attempt) === 'grace')
    return finishes;
  const returns = graceReturnsOn(attempt);
  return returns > finish
    ? finishes
    : `${finishes} · Grace returns ${formatDate(returns, 'withWeekday')}`;
}

function leftTitle(left: readonly TaskKey[], ending: string): string {
  const names = left.map(task =>
    task === 'photo' ? 'Photo' : TASKS[task].label,
  );
  const named = `${left.length} left: ${names.join(', ')}${ending}`;
  return left.length === 1 || named.length <= TITLE_LETTERS
    ? named
    : `${left.length} tasks left${ending}`;
}

function closingTime(closesAt: number, moment: Moment): string {
  const time = formatTime(closesAt, moment.zone);
  if (closesAt - moment.now <= DAY_MS) return time;
  const { date } = wallClock({ ...moment, now: closesAt });
  return `${time} on ${formatDate(date, 'weekday')}`;
}

function completeStatus(attempt: Attempt, at: string): Status {
  const { dayNumber } = latestDay(attempt);
  if (daysAhead(attempt) === 0) {
    return {
      hue: hues.lime,
      icon: 'trophy',
      title: 'Challenge complete',
      detail: `Day ${dayNumber} closes at ${at}`,
    };
  }
  const milestone = milestoneCopy(attempt);
  return {
    hue: hues.lime,
    icon: milestone?.icon ?? 'check-decagram',
    title: `Day ${dayNumber} complete`,
    detail: milestone
      ? `${milestone.title} · Next is Day ${dayNumber + 1}`
      : `Next is Day ${dayNumber + 1}, at ${at}`,
  };
}

/** What is left of the open day and when it closes. In the evening, also what a miss would cost. */
export function statusCopy(
  attempt: Attempt,
  moment: Moment,
  unsaved: boolean,
): Status {
  const day = latestDay(attempt);
  const left = tasksLeft(attempt.rules, day);
  const { closesAt } = closingOf(day, moment.zone);
  const timeLeft = closesAt - moment.now;
  const [next] = left;

  if (!next && unsaved) {
    return {
      hue: hues.red,
      icon: 'content-save-alert',
      title: 'All ticked, but not saved',
      detail: 'Keep the app open until it is',
    };
  }
  if (!next) return completeStatus(attempt, closingTime(closesAt, moment));

  if (timeLeft <= EVENING_MS) {
    return {
      hue: costOfMiss(attempt) === 'reset' ? hues.red : hues.orange,
      icon: left.length === 1 ? taskIcons[next] : 'timer-sand',
      title: leftTitle(left, ` · ${formatDuration(timeLeft)}`),
      detail: missCostCopy(attempt),
    };
  }

  const title = leftTitle(left, '');
  const at = closingTime(closesAt, moment);
  if (standingOf(attempt).state === 'paused') {
    return {
      hue: hues.blue,
      icon: modeIcons[attempt.mode],
      title,
      detail: `Welcome back. You have until ${at}`,
    };
  }
  return daysAhead(attempt) === 0
    ? {
        hue: hues.yellow,
        icon: 'flag-checkered',
        title,
        detail: `Your last day closes at ${at}`,
      }
    : {
        hue: hues.grey,
        icon: 'clock-outline',
        title,
        detail: `Closes at ${at}`,
      };
}

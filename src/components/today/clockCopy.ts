import { hues } from '../../constants/theme';
import { formatDate, formatDuration } from '../../constants/wording';
import { MINUTE_MS } from '../../rules/calendar';
import {
  clockTrouble,
  dayToReopen,
  isClockOff,
  LONGEST_ATTEMPT_YEARS,
} from '../../rules/clockTrouble';
import { dayStatus, isEmpty, latestDay, openDay } from '../../rules/days';
import { closingOf } from '../../rules/deadline';
import type { Attempt } from '../../rules/model';
import { wallClock, type Moment } from '../../rules/wallClock';
import type { ExplainerProps } from '../Explainer';

export interface ClockCopy {
  /** The phone knows from the first frame. The server's word arrives while the user is tapping. */
  foundBy: 'phone' | 'server';
  title: string;
  detail: string;
}

/** Stands in for a miss or a reset that going online would take back. */
export function reopenCopy(
  attempt: Attempt,
  moment: Moment,
  clockSkewMs: number | null,
): (ExplainerProps & { lines: [string] }) | undefined {
  const day = dayToReopen(attempt, moment, clockSkewMs);
  return (
    day && {
      icon: 'clock-alert',
      hue: hues.orange,
      title: 'Go online to reopen this day',
      lines: [
        `${formatDate(day.date, 'long')} closed early, while this phone’s clock ran ahead. Go online before you log or start anything, and it comes back as it was.`,
      ],
    }
  );
}

function troubleAdvice(attempt: Attempt, moment: Moment): string {
  const day = latestDay(attempt);
  const says = `It says ${formatDate(wallClock(moment).date, 'withYear')}`;
  if (clockTrouble(attempt, moment) === 'far_ahead') {
    return `${says}, over ${LONGEST_ATTEMPT_YEARS} years after this attempt began. Correct the clock to carry on.`;
  }
  const goOnline = isEmpty(day) ? 'go online' : 'clear this day and go online';
  const withdraw = attempt.days.length > 1 ? `${goOnline}, or ` : '';
  return `${says}, but your open day is ${formatDate(day.date, 'withYear')}. Correct the clock. If it is right, ${withdraw}start again from the menu.`;
}

function slowAdvice(attempt: Attempt | undefined, truth: Moment): string {
  const day = attempt && openDay(attempt);
  const wouldBeMissed =
    day &&
    dayStatus(attempt.rules, day) === 'open' &&
    closingOf(day, truth.zone).closesAt <= truth.now;
  return wouldBeMissed
    ? `Correcting it closes Day ${day.dayNumber}, so finish that first.`
    : 'Correct it now, or a day may close without you.';
}

/** What is wrong with the phone's clock, and how to mend it. Undefined when nothing is. */
export function clockCopy(
  attempt: Attempt | undefined,
  moment: Moment,
  clockSkewMs: number | null,
): ClockCopy | undefined {
  const reopen = attempt && reopenCopy(attempt, moment, clockSkewMs);
  if (reopen)
    return { foundBy: 'phone', title: reopen.title, detail: reopen.lines[0] };
  if (attempt && clockTrouble(attempt, moment)) {
    return {
      foundBy: 'phone',
      title: 'This phone’s clock is or was wrong',
      detail: troubleAdvice(attempt, moment),
    };
  }
  if (clockSkewMs === null || !isClockOff(clockSkewMs)) return undefined;

  // To the nearest five minutes, since the comparison includes the time on the network.
  const step = 5 * MINUTE_MS;
  const gap = formatDuration(Math.round(Math.abs(clockSkewMs) / step) * step);
  return clockSkewMs > 0
    ? {
        foundBy: 'server',
        title: `This phone’s clock is ${gap} ahead`,
        detail:
          'Correct it before you log or start anything, and days that closed early will reopen.',
      }
    : {
        foundBy: 'server',
        title: `This phone’s clock is ${gap} slow`,
        detail: slowAdvice(attempt, {
          ...moment,
          now: moment.now - clockSkewMs,
        }),
      };
}

import { missCostCopy } from '../../constants/missCostCopy';
import { hues } from '../../constants/theme';
import { DAY_MS, HOUR_MS } from '../../rules/calendar';
import { clockTrouble, LONGEST_ATTEMPT_YEARS } from '../../rules/clockTrouble';
import { dayStatus, latestDay } from '../../rules/days';
import { closingOf } from '../../rules/deadline';
import { costOfMiss } from '../../rules/missCost';
import type { Attempt } from '../../rules/model';
import { standingOf } from '../../rules/standing';
import { wallClock, type Moment } from '../../rules/wallClock';
import {
  formatDate,
  formatDuration,
  formatTime,
} from '../../constants/wording';
import type { BannerProps } from '../Banner';

const LAST_HOURS_MS = 5 * HOUR_MS;

function clockAdvice(attempt: Attempt, moment: Moment): string {
  const day = latestDay(attempt);
  const says = `It says ${formatDate(wallClock(moment).date, 'withYear')}`;
  if (clockTrouble(attempt, moment) === 'far_ahead') {
    return `${says}, over ${LONGEST_ATTEMPT_YEARS} years after this attempt began. Correct the clock to carry on.`;
  }
  const clear =
    day.done.length > 0 ? 'clear this day’s ticks and photo, then ' : '';
  const withdraw =
    attempt.days.length > 1
      ? `${clear}go online so that this day is withdrawn, or `
      : '';
  return `${says}, but your open day is ${formatDate(day.date, 'withYear')}. If the clock is wrong now, correct it. If it was wrong before, ${withdraw}start again from the menu.`;
}

/** What the banner says of the open day: how it stands, when it closes and what a miss would cost. */
export function statusCopy(attempt: Attempt, moment: Moment): BannerProps {
  if (clockTrouble(attempt, moment)) {
    return {
      hue: hues.orange,
      icon: 'clock-alert',
      title: 'This phone’s clock is or was wrong',
      detail: clockAdvice(attempt, moment),
    };
  }

  const day = latestDay(attempt);
  const { state } = standingOf(attempt);
  const { closesAt } = closingOf(day, moment.zone);
  const timeLeft = closesAt - moment.now;
  const closingDate = wallClock({ ...moment, now: closesAt }).date;
  const onDay =
    timeLeft > DAY_MS ? ` on ${formatDate(closingDate, 'weekday')}` : '';
  const at = `${formatTime(closesAt, moment.zone)}${onDay}`;

  if (state === 'completed') {
    return {
      hue: hues.lime,
      icon: 'trophy',
      title: 'Challenge complete',
      detail: `Day ${day.dayNumber} can be changed until ${at}.`,
    };
  }
  if (dayStatus(attempt.rules, day) === 'complete') {
    return {
      hue: hues.lime,
      icon: 'check-decagram',
      title: `Day ${day.dayNumber} complete`,
      detail: `Next is Day ${day.dayNumber + 1}, which opens at ${at}.`,
    };
  }

  const paused = state === 'paused';
  const cost = missCostCopy(attempt);
  if (timeLeft <= LAST_HOURS_MS) {
    return {
      hue: costOfMiss(attempt) === 'reset' ? hues.red : hues.orange,
      icon: 'timer-sand',
      title: `${formatDuration(timeLeft)} left · closes at ${at}`,
      detail: paused ? `Paused. ${cost}` : cost,
    };
  }
  return paused
    ? {
        hue: hues.blue,
        icon: 'pause-circle',
        title: `Paused · closes at ${at}`,
        detail: `Complete Day ${day.dayNumber} to carry on. ${cost}`,
      }
    : {
        hue: hues.grey,
        icon: 'clock-outline',
        title: `Active · closes at ${at}`,
        detail: cost,
      };
}

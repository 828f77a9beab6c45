import type { DateKey } from './calendar';
import type { Attempt } from './model';
import type { Mode } from './modes';
import { isWinterSeason } from './season';
import { tallyDays } from './taskRates';
import { waterOver } from './totals';
import { daysByWeek, WEEK_DAYS } from './weeks';

export interface BestWeek {
  weekIndex: number;
  complete: number;
  /** How many of the attempt's weeks had all seven days complete. */
  perfectWeeks: number;
}

/** The week with the most complete days, then the most ticks, then the most water. The later one wins a tie. */
export function bestWeek(attempt: Attempt): BestWeek {
  const weeks = daysByWeek(attempt).map((days, weekIndex) => ({
    weekIndex,
    complete: tallyDays(attempt, days).complete,
    ticks: days.flatMap(day => day.done).length,
    water: waterOver(attempt.rules, days),
  }));
  const { weekIndex, complete } = weeks.reduce((best, week) => {
    const lead =
      week.complete - best.complete ||
      week.ticks - best.ticks ||
      week.water - best.water;
    return lead >= 0 ? week : best;
  });
  const perfect = weeks.filter(week => week.complete === WEEK_DAYS);
  return { weekIndex, complete, perfectWeeks: perfect.length };
}

/** What to offer someone who has finished `mode`: a step up, or after Hard, Winter while it is in season. */
export function modeAfter(mode: Mode, today: DateKey): Mode {
  if (mode === 'soft' || mode === 'winter') return 'medium';
  return mode === 'hard' && isWinterSeason(today) ? 'winter' : 'hard';
}

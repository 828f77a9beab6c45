import { daysAhead, dayStatus, isClosed, latestDay } from './days';
import type { Attempt } from './model';
import { daysByWeek, type DateSlot } from './weeks';

/** One week, or a run of weeks without a photo. */
export interface WeekSpan {
  firstWeek: number;
  lastWeek: number;
}

/** An attempt's weeks, newest first. The latest always stands alone, since it holds today. */
export function weekSpans(attempt: Attempt): WeekSpan[] {
  const weeks = daysByWeek(attempt);
  const isEmpty = (index: number): boolean =>
    index < weeks.length - 1 && weeks[index]?.every(day => !day.photo) === true;

  const spans: WeekSpan[] = [];
  for (let lastWeek = weeks.length - 1; lastWeek >= 0;) {
    let firstWeek = lastWeek;
    while (isEmpty(firstWeek) && isEmpty(firstWeek - 1)) firstWeek -= 1;
    spans.push({ firstWeek, lastWeek });
    lastWeek = firstWeek - 1;
  }
  return spans;
}

/** A week's complete days, out of those that the attempt has had or still can have in it. */
export function weekTally(
  attempt: Attempt,
  slots: readonly DateSlot[],
): { complete: number; outOf: number } {
  const last = latestDay(attempt);
  const logged = slots.flatMap(({ day }) => day ?? []);
  const datesAhead = slots.filter(({ date }) => date > last.date).length;
  const daysToGo = isClosed(last) ? 0 : daysAhead(attempt);
  return {
    complete: logged.filter(day => dayStatus(attempt.rules, day) === 'complete')
      .length,
    outOf: logged.length + Math.min(datesAhead, daysToGo),
  };
}

import { DAY_MS, HOUR_MS, shiftDate, type DateKey } from './calendar';
import type { DayLog } from './model';
import { endOfDate, type Moment } from './wallClock';

/** A date with less of it left than this, after a flight, is not held against anyone. */
const SHORTEST_FAIR_DAY_MS = 12 * HOUR_MS;

export interface Closing {
  closesAt: number;
  /** The date that opens then: two on, when the one between was lost to a flight. */
  nextDate: DateKey;
}

/** Travel can lengthen a day, but never brings its promised deadline forward. */
export function closingOf(day: DayLog, zone: string): Closing {
  const following = shiftDate(day.date, 1);
  const followingIsLost =
    endOfDate(following, zone) - day.deadline < SHORTEST_FAIR_DAY_MS;
  const lastDate = followingIsLost ? following : day.date;
  return {
    closesAt: Math.max(day.deadline, endOfDate(lastDate, zone)),
    nextDate: followingIsLost ? shiftDate(following, 1) : following,
  };
}

/** The deadline promised to `date`, which opens because the day before it closed. */
export function promisedDeadline(
  { closesAt, nextDate }: Closing,
  { now, zone }: Moment,
): number {
  const end = endOfDate(nextDate, zone);
  const firstSeenAfterFlightEast =
    end <= now && closesAt > endOfDate(shiftDate(nextDate, -1), zone);
  return firstSeenAfterFlightEast ? closesAt + DAY_MS : end;
}

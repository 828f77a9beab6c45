import { cached, DAY_MS, HOUR_MS, MINUTE_MS, type DateKey } from './calendar';

export const ROLLOVER_HOUR = 3;

/** What the phone says it is: an instant in epoch milliseconds, and a zone's name or offset. */
export interface Moment {
  now: number;
  zone: string;
}

const formatters = new Map<string, Intl.DateTimeFormat>();

// Intl, because Hermes's Date keeps the old zone after the phone changes zone.
function formatterFor(zone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(zone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  formatters.set(zone, formatter);
  return formatter;
}

/** A phone that takes its zone from the network can give only an offset, which Intl refuses. */
const OFFSET_ZONE = /^(?:GMT|UTC)?([+-])(\d{1,2}):?(\d{2})?$/;

/** The wall clock to the second, as the instant at which UTC would read the same. */
function readWall(instant: number, zone: string): number {
  const [, sign, hours, minutes = 0] = OFFSET_ZONE.exec(zone) ?? [];
  if (sign) {
    const offset = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
    return instant - (instant % 1000) + (sign === '+' ? offset : -offset);
  }

  const text = formatterFor(zone).format(instant);
  const [month = 1, day, year = 0, hour = 0, minute, second] = text
    .split(/\D+/)
    .map(Number);
  // An iPhone set to the 12-hour clock adds AM or PM whatever is asked for.
  const half = /([AP])M/i.exec(text)?.[1]?.toUpperCase();
  const hourOf24 = half ? (hour % 12) + (half === 'P' ? 12 : 0) : hour;
  return Date.UTC(year, month - 1, day, hourOf24, minute, second);
}

function offsetAt(instant: number, zone: string): number {
  return readWall(instant, zone) - instant;
}

function dateOfWall(wall: number): DateKey {
  return new Date(wall).toISOString().slice(0, 10);
}

export function wallClock({ now, zone }: Moment): {
  date: DateKey;
  hour: number;
  minute: number;
} {
  const wall = new Date(readWall(now, zone));
  return {
    date: dateOfWall(wall.getTime()),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}

/** The hours come off the wall clock, not the instant, which differs on clock-change nights. */
export function challengeDate({ now, zone }: Moment): DateKey {
  return dateOfWall(readWall(now, zone) - ROLLOVER_HOUR * HOUR_MS);
}

/**
 * The first instant at which the wall clock reads `hour` on `date` or later.
 * Hours from 24 up run into the next day. `exists` is false where a clock
 * change skips that hour.
 */
export function firstInstantAt(
  date: DateKey,
  hour: number,
  zone: string,
): { instant: number; exists: boolean } {
  const wall = Date.parse(date) + hour * HOUR_MS;
  const byOffsetBefore = wall - offsetAt(wall - DAY_MS, zone);
  const byOffsetAfter = wall - offsetAt(wall + DAY_MS, zone);
  if (byOffsetBefore === byOffsetAfter) {
    return { instant: byOffsetBefore, exists: true };
  }

  let early = Math.min(byOffsetBefore, byOffsetAfter);
  let late = Math.max(byOffsetBefore, byOffsetAfter);
  const exact = [early, late].find(at => readWall(at, zone) === wall);
  if (exact !== undefined) return { instant: exact, exists: true };

  while (late - early > 1) {
    const middle = Math.floor((early + late) / 2);
    if (readWall(middle, zone) >= wall) late = middle;
    else early = middle;
  }
  return { instant: late, exists: false };
}

/** The first instant at which the challenge date in `zone` is later than `date`. */
export const endOfDate = cached(
  (date: DateKey, zone: string): number =>
    firstInstantAt(date, 24 + ROLLOVER_HOUR, zone).instant,
);

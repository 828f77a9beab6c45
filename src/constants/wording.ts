import { format } from 'date-fns/format';
import { HOUR_MS, MINUTE_MS, noonOf, type DateKey } from '../rules/calendar';
import { ROLLOVER_HOUR, wallClock } from '../rules/wallClock';
import type { Region } from '../services/region';

export type WaterUnit = 'ml' | 'oz';

export interface Bottle {
  unit: WaterUnit;
  size: number;
}

const ML_PER_OUNCE = 29.5735;

/** Where the month is written before the day. Asking Intl would also change the language and the calendar. */
const MONTH_FIRST_COUNTRIES =
  'AS CA CN FM GU HU JP KR LT MH MN MP PH PR TW UM US VI'.split(' ');

let region: Region | undefined;
let settings: { twelveHour?: boolean; monthFirst?: boolean; oz?: boolean } = {};

/** Called at launch. Each setting is read when it is first needed; until then the wording is 24-hour, day-first and metric. */
export function followRegion(phoneRegion: Region): void {
  region = phoneRegion;
  settings = {};
}

const DATE_PATTERNS = {
  weekday: { dayFirst: 'EEEE', monthFirst: 'EEEE' },
  weekdayInitial: { dayFirst: 'EEEEE', monthFirst: 'EEEEE' },
  month: { dayFirst: 'MMM', monthFirst: 'MMM' },
  dayMonth: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  short: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  withYear: { dayFirst: 'd MMM', monthFirst: 'MMM d' },
  withWeekday: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  long: { dayFirst: 'EEEE d MMMM', monthFirst: 'EEEE, MMMM d' },
} as const;
type DateStyle = keyof typeof DATE_PATTERNS;

const YEAR_WHEN_ANOTHER: DateStyle[] = ['short', 'withWeekday', 'long'];

function showsYear(date: DateKey, style: DateStyle): boolean {
  if (!region || !YEAR_WHEN_ANOTHER.includes(style))
    return style === 'withYear';
  return !date.startsWith(String(region.thisYear()));
}

export function formatDate(date: DateKey, style: DateStyle): string {
  settings.monthFirst ??= MONTH_FIRST_COUNTRIES.includes(
    region?.country() ?? '',
  );
  const { dayFirst, monthFirst } = DATE_PATTERNS[style];
  const [pattern, year] = settings.monthFirst
    ? [monthFirst, ', yyyy']
    : [dayFirst, ' yyyy'];
  return format(
    noonOf(date),
    showsYear(date, style) ? pattern + year : pattern,
  );
}

export function formatDateRange(from: DateKey, to: DateKey): string {
  if (from === to) return formatDate(to, 'withYear');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'dayMonth' : 'withYear')} – ${formatDate(to, 'withYear')}`;
}

export function formatHour(hour: number, minute = 0): string {
  settings.twelveHour ??= region?.uses12Hours() ?? false;
  const minutes = String(minute).padStart(2, '0');
  return settings.twelveHour
    ? `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`
    : `${String(hour).padStart(2, '0')}:${minutes}`;
}

export function formatTime(instant: number, zone: string): string {
  const { hour, minute } = wallClock({ now: instant, zone });
  return formatHour(hour, minute);
}

/** When each day closes: "03:00" or "3:00 AM". */
export function closingHour(): string {
  return formatHour(ROLLOVER_HOUR);
}

export function defaultBottle(): Bottle {
  settings.oz ??= region?.usesOunces() ?? false;
  return settings.oz ? { unit: 'oz', size: 16 } : { unit: 'ml', size: 500 };
}

/** Not rounded, so that eight bottles of 16 oz make the gallon. */
export function bottleMl({ unit, size }: Bottle): number {
  return unit === 'oz' ? size * ML_PER_OUNCE : size;
}

/** "500 ml", "1.25 L" or "16 oz". */
export function formatAmount(
  ml: number,
  unit: WaterUnit = defaultBottle().unit,
): string {
  if (unit === 'oz') return `${Math.round(ml / ML_PER_OUNCE)} oz`;
  const whole = Math.round(ml);
  if (whole < 1000) return `${whole} ml`;
  // Five glasses of 250 ml are exactly 1.25 L, and a gallon is about 3.8 L.
  return `${whole % 10 === 0 ? whole / 1000 : Math.round(ml / 100) / 10} L`;
}

export function formatDuration(ms: number): string {
  const minutes = Math.max(1, Math.ceil(ms / MINUTE_MS));
  const hours = Math.floor((minutes * MINUTE_MS) / HOUR_MS);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

export function plural(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function counted(count: number, noun: string): string {
  return `${count} ${plural(count, noun)}`;
}

/** Hermes has no Intl.ListFormat. */
export function listed(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

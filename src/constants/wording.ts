import { format } from 'date-fns/format';
import { HOUR_MS, MINUTE_MS, noonOf, type DateKey } from '../rules/calendar';
import { wallClock } from '../rules/wallClock';

const DATE_PATTERNS = {
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
  short: 'd MMM',
  withYear: 'd MMM yyyy',
  withWeekday: 'EEE d MMM',
  long: 'EEEE d MMMM',
} as const;

export function formatDate(
  date: DateKey,
  style: keyof typeof DATE_PATTERNS,
): string {
  return format(noonOf(date), DATE_PATTERNS[style]);
}

export function formatDateRange(from: DateKey, to: DateKey): string {
  if (from === to) return formatDate(to, 'withYear');
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, sameYear ? 'short' : 'withYear')} – ${formatDate(to, 'withYear')}`;
}

export function formatHour(hour: number, minute = 0): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

export function formatTime(instant: number, zone: string): string {
  const { hour, minute } = wallClock({ now: instant, zone });
  return formatHour(hour, minute);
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

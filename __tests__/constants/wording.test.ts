import { getCalendars, getLocales } from 'expo-localization';
import {
  missPolicy,
  missSummary,
  targetOf,
} from '../../src/constants/modeCopy';
import {
  bottleMl,
  closingHour,
  defaultBottle,
  followRegion,
  formatAmount,
  formatDate,
  formatDateRange,
  formatHour,
  formatTime,
} from '../../src/constants/wording';
import { MODES } from '../../src/rules/modes';
import { deviceRegion } from '../../src/services/region';
import { BRITAIN, UNITED_STATES } from '../support/regions';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const sample = () => [
  formatHour(19),
  formatHour(0, 5),
  formatTime(Date.parse('2027-01-11T12:30:00Z'), 'UTC'),
  closingHour(),
  formatDate('2027-01-11', 'short'),
  formatDate('2027-01-11', 'long'),
  formatDateRange('2026-12-20', '2027-03-04'),
  formatAmount(bottleMl(defaultBottle())),
  targetOf({ targets: {} }, 'water_3785ml'),
];

test('a British phone reads 24 hours, the day first and litres', () => {
  followRegion(BRITAIN);
  expect(sample()).toEqual([
    '19:00',
    '00:05',
    '12:30',
    '03:00',
    '11 Jan',
    'Monday 11 January',
    '20 Dec 2026 – 4 Mar 2027',
    '500 ml',
    '3.8 litres',
  ]);
});

test('a US phone reads 12 hours, the month first and ounces', () => {
  followRegion(UNITED_STATES);
  expect(sample()).toEqual([
    '7:00 PM',
    '12:05 AM',
    '12:30 PM',
    '3:00 AM',
    'Jan 11',
    'Monday, January 11',
    'Dec 20, 2026 – Mar 4, 2027',
    '16 oz',
    '1 gallon',
  ]);
});

test('the phone’s own 24-hour switch beats its country, and is not read before a time is written', () => {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ uses24hourClock: true }] as never);
  jest
    .mocked(getLocales)
    .mockReturnValue([{ regionCode: 'US', measurementSystem: 'us' }] as never);
  followRegion(deviceRegion);
  expect([formatDate('2027-01-11', 'dayMonth'), formatAmount(473)]).toEqual([
    'Jan 11',
    '16 oz',
  ]);
  expect(getCalendars).not.toHaveBeenCalled();
  expect([formatHour(19), formatHour(7)]).toEqual(['19:00', '07:00']);
  expect(getCalendars).toHaveBeenCalledTimes(1);
});

test('a date in another year shows its year, and a range shows it once', () => {
  followRegion(BRITAIN);
  expect([
    formatDate('2028-02-03', 'short'),
    formatDate('2026-12-31', 'long'),
    formatDate('2028-02-03', 'dayMonth'),
    formatDateRange('2026-01-02', '2026-03-04'),
  ]).toEqual([
    '3 Feb 2028',
    'Thursday 31 December 2026',
    '3 Feb',
    '2 Jan – 4 Mar 2026',
  ]);
});

test.each([
  [999.6, 'ml', '1 L'],
  [1250, 'ml', '1.25 L'],
  [3785, 'ml', '3.8 L'],
  [3785, 'oz', '128 oz'],
] as const)('%d ml in %s is %s', (ml, unit, words) => {
  expect(formatAmount(ml, unit)).toBe(words);
});

test('eight bottles of 16 oz reach the gallon', () => {
  expect(8 * bottleMl({ unit: 'oz', size: 16 })).toBeGreaterThanOrEqual(3785);
});

test('the user’s own target and unit come before the region’s', () => {
  followRegion(UNITED_STATES);
  const run = { targets: { diet: 'No sugar' } };
  expect([targetOf(run, 'diet'), targetOf(run, 'water_3000ml', 'ml')]).toEqual([
    'No sugar',
    '3 litres',
  ]);
});

test('what a miss does is worded from the rules, whatever the mode', () => {
  const rules = { ...MODES.hard, gracesPerWeek: 2, onMiss: 'pause' } as const;
  expect([missSummary(rules), missPolicy(rules)]).toEqual([
    'Grace',
    '2 misses a week are graced, and still count. Another only pauses the run, and you finish a day later.',
  ]);
  expect(missPolicy(MODES.hard)).toBe('Any miss resets you to Day 1.');
});

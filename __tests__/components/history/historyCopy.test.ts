import { sampleAttempt } from '../../../samples/sampleAttempt';
import {
  excerptOf,
  resetCause,
  waterTotal,
  whereaboutsCopy,
} from '../../../src/components/history/historyCopy';
import type { Photo } from '../../../src/rules/model';

const PLAN = { mode: 'hard', startDate: '2027-01-01', zone: 'UTC' } as const;

test.each<[Partial<Photo>, string]>([
  [{}, 'Only on this phone'],
  [{ uploadBegun: true }, 'On this phone, and not yet in your account'],
  [{ uploadState: 'uploaded' }, 'On this phone and in your account'],
  [{ elsewhere: true }, 'On your other phone'],
  [
    { elsewhere: true, uploadState: 'uploaded' },
    'Still coming from your account',
  ],
])('a photo with %j is "%s"', (changes, words) => {
  const photo = sampleAttempt({ ...PLAN, days: 'p' }).days[0]!.photo!;
  expect(whereaboutsCopy({ ...photo, ...changes })).toBe(words);
});

test('a reset on a day with nothing logged blames no task', () => {
  expect(resetCause(sampleAttempt({ ...PLAN, days: 'c--' }))).toEqual({
    words: 'Nothing logged on Day 2',
  });
});

test('75 ticked days of Hard are 75 gallons, or 284 litres', () => {
  expect(waterTotal(75 * 3785, 'oz')).toEqual({ value: 75, unit: 'gal' });
  expect(waterTotal(75 * 3785, 'ml')).toEqual({ value: 284, unit: 'L' });
});

test('a long note is cut between characters, and loses its line breaks', () => {
  expect(excerptOf('Tired.\n\nBut done.')).toBe('Tired. But done.');
  expect(excerptOf(`a${'💪'.repeat(200)}`)).toBe(`a${'💪'.repeat(79)}…`);
});

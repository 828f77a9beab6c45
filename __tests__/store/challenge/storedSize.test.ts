import AsyncStorage from '@react-native-async-storage/async-storage';
import { sampleAttempt } from '../../../samples/sampleAttempt';
import { BODY_AREAS } from '../../../contract/scoreTerms';
import { catchUp } from '../../../src/rules/catchUp';
import { LONGEST_NOTE } from '../../../src/rules/checklist';
import { LONGEST_ATTEMPT_YEARS } from '../../../src/rules/clockTrouble';
import type { Attempt } from '../../../src/rules/model';
import { MODE_KEYS, MODES, type Mode } from '../../../src/rules/modes';
import { amendPhoto, daysWithPhotos } from '../../../src/rules/photos';
import { splitLongValues } from '../../../src/services/longValues';
import { attemptKey } from '../../../src/store/storage/keys';
import { encodeRecord } from '../../../src/store/storage/records';

/** Android's own cap. The app lifts it, for notes. */
const ANDROID_TOTAL_BYTES = 6_000_000;
const LIFTED_TOTAL_BYTES = 64_000_000;
const ANDROID_ROW_BYTES = 2_000_000;
const TEN_YEARS = 3653;

const run = (mode: Mode, days: string) =>
  sampleAttempt({ mode, startDate: '2027-01-01', days, zone: 'UTC' });
const bytesOf = (attempt: Attempt) =>
  Buffer.byteLength(attemptKey('f'.repeat(64), 9999) + encodeRecord(attempt));

/** Every photo uploaded, and every score done with its longest words. */
function atItsLargest(attempt: Attempt): Attempt {
  const range = { low: 100, high: 100 };
  const areas = BODY_AREAS.map(area => ({
    area,
    ...range,
    change: 'unmeasured' as const,
  }));
  const figures = {
    ...range,
    confidence: 'medium',
    reason: 'framing_differs',
    areas,
  } as const;
  return {
    ...daysWithPhotos(attempt).reduce(
      (current, { photo }) =>
        amendPhoto(current, photo.file, {
          uploadState: 'uploaded',
          uploadBegun: true,
        }),
      attempt,
    ),
    scores: attempt.scores.map(score => ({ ...score, state: 'done', figures })),
  };
}

test.each(MODE_KEYS)(
  'a whole %s run stores at most 600 bytes a day, so ten years of them fit Android',
  mode => {
    const { lengthDays } = MODES[mode];
    const perDay =
      bytesOf(atItsLargest(run(mode, 'c'.repeat(lengthDays)))) / lengthDays;
    expect(perDay).toBeLessThanOrEqual(600);
    expect(perDay * TEN_YEARS).toBeLessThan(ANDROID_TOTAL_BYTES / 2);
  },
);

test('ten years of a new attempt every day fit Android', () => {
  expect(bytesOf(run('hard', 'p-')) * TEN_YEARS).toBeLessThan(
    ANDROID_TOTAL_BYTES,
  );
});

test('one attempt stays readable on Android, with a photo a day for ten years or paused for as long as it can be', () => {
  const [day] = run('soft', 'p-').days;
  const photographed = {
    ...run('soft', '-'),
    days: Array(TEN_YEARS).fill(day),
  };
  expect(bytesOf(photographed)).toBeLessThan(ANDROID_ROW_BYTES);

  const now = Date.UTC(2026 + LONGEST_ATTEMPT_YEARS, 11, 1);
  const paused = catchUp(run('soft', 'c'), { now, zone: 'UTC' });
  expect(paused.days.length).toBeGreaterThan(9000);
  expect(bytesOf(paused)).toBeLessThan(ANDROID_ROW_BYTES);
}, 60_000);

test.each(['n', '冬', '🏋'])(
  'ten years in one attempt, with a full note of %s every day, fit Android and read back whole',
  async letter => {
    const [day] = run('soft', 'p-').days;
    const days = Array(TEN_YEARS).fill({
      ...day,
      note: letter.repeat(LONGEST_NOTE),
    });
    const text = encodeRecord({ ...run('soft', '-'), days });
    await AsyncStorage.clear();
    await splitLongValues(AsyncStorage).setItem('attempt', text);

    const rows = async () =>
      (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
        ([, row]) => row!,
      );
    const sizes = (await rows()).map(row => Buffer.byteLength(row));
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_BYTES);
    expect(Buffer.byteLength(text)).toBeLessThan(LIFTED_TOTAL_BYTES / 2);
    expect(
      (await rows()).every(row => Buffer.from(row).toString() === row),
    ).toBe(true);

    const reopened = splitLongValues(AsyncStorage);
    expect((await reopened.getItem('attempt')) === text).toBe(true);
    await reopened.setItem('attempt', 'deleted');
    expect((await rows()).join('')).toBe('deleted');
  },
);

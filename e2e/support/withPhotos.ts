import { sampleFigure } from '../../samples/sampleFigure';
import type { Attempt } from '../../src/rules/model';
import { daysWithPhotos } from '../../src/rules/photos';
import { attemptOf, type Phone } from './phone';
import { seedPhotos } from './seedPhotos';

const STAGES = 4;
let drawn: Promise<Buffer[]> | undefined;

/** Drawn once, since some tests open hundreds of scenes. */
function drawFigures(): Promise<Buffer[]> {
  return (drawn ??= Promise.all(
    Array.from({ length: STAGES }, (_, stage) =>
      sampleFigure(stage / (STAGES - 1)),
    ),
  ));
}

/** Stores the attempts with a drawn figure for each of their photos, except those of `missingDates`. */
export async function prepareWithPhotos(
  phone: Phone,
  attempts: Attempt[],
  missingDates: string[] = [],
): Promise<void> {
  await phone.prepare(attempts);
  const figures = await drawFigures();
  const photos = attempts
    .flatMap(daysWithPhotos)
    .filter(day => !day.photo.elsewhere && !missingDates.includes(day.date))
    .map(day => ({
      file: day.photo.file,
      jpeg: figures[Math.floor(((day.dayNumber - 1) / 90) * STAGES)]!,
    }));
  await seedPhotos(phone.page, phone.userKey, photos);
}

/** Hard runs of 75 photos each, a year apart. The last is on its final day on 16 March 2027. */
export function finishedRuns(count: number): Attempt[] {
  return Array.from({ length: count }, (_, index) =>
    attemptOf({
      mode: 'hard',
      startDate: `${2028 - count + index}-01-01`,
      days: 'c'.repeat(74) + (index === count - 1 ? 'p' : 'c-'),
      sequence: index + 1,
    }),
  );
}

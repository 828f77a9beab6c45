import {
  DAY_MS,
  HOUR_MS,
  shiftDate,
  type DateKey,
} from '../src/rules/calendar';
import { catchUp } from '../src/rules/catchUp';
import { toggleTask } from '../src/rules/checklist';
import { latestDay } from '../src/rules/days';
import { beginAttempt } from '../src/rules/lifecycle';
import { answerMisses } from '../src/rules/missedDays';
import type { Attempt } from '../src/rules/model';
import { togglesOf, type Mode } from '../src/rules/modes';
import { setPhoto } from '../src/rules/photos';
import { endOfDate } from '../src/rules/wallClock';
import { photoFileName } from '../src/store/challenge/photoFileName';

export interface SamplePlan {
  mode: Mode;
  startDate: DateKey;
  /**
   * A letter a date: `c` everything done, `t` every task but the photo,
   * `p` only the photo, `-` nothing. The last date is left open.
   */
  days: string;
  zone: string;
  sequence?: number;
}

/** An attempt lived through the real rules, for tests, benchmarks and the demo. */
export function sampleAttempt({
  mode,
  startDate,
  days,
  zone,
  sequence = 1,
}: SamplePlan): Attempt {
  const eveningOf = (offset: number): number =>
    endOfDate(shiftDate(startDate, offset), zone) - DAY_MS + 15 * HOUR_MS;
  const id = `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`;
  let attempt = beginAttempt(
    { id, sequence, mode },
    { now: eveningOf(0), zone },
  );

  for (const [offset, letter] of [...days].entries()) {
    const now = eveningOf(offset);
    attempt = answerMisses(catchUp(attempt, { now, zone }));
    if ('ct'.includes(letter)) {
      for (const task of togglesOf(attempt.rules))
        attempt = toggleTask(attempt, task, now);
    }
    if ('cp'.includes(letter)) {
      attempt = setPhoto(attempt, {
        file: photoFileName(id, latestDay(attempt).date, 'sample00'),
        takenAt: now,
        widthPx: 1080,
        heightPx: 1440,
        faceCheck: 'clear',
        uploadState: 'pending',
      });
    }
  }
  return attempt;
}

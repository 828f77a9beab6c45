import {
  DAY_MS,
  HOUR_MS,
  shiftDate,
  type DateKey,
} from '../src/rules/calendar';
import { catchUp } from '../src/rules/catchUp';
import { addWater, toggleTask, writeNote } from '../src/rules/checklist';
import { latestDay, openDay } from '../src/rules/days';
import { beginAttempt } from '../src/rules/lifecycle';
import { answerMisses } from '../src/rules/missedDays';
import type { Attempt, Targets } from '../src/rules/model';
import { togglesOf, type Mode, type ToggleKey } from '../src/rules/modes';
import { setPhoto } from '../src/rules/photos';
import { endOfDate } from '../src/rules/wallClock';
import { photoFileName } from '../src/store/challenge/photoFileName';

export interface SamplePlan {
  mode: Mode;
  startDate: DateKey;
  /**
   * A letter a date: `c` everything done, `t` every task but the photo,
   * `p` only the photo, `-` nothing. The last date is left open, and
   * the dates after the attempt ends are left out.
   */
  days: string;
  zone: string;
  sequence?: number;
  targets?: Targets;
  // The next three are keyed by a date's place in `days`, from 0.
  /** Tasks left undone on a `c` or `t` date. */
  missed?: Record<number, ToggleKey[]>;
  notes?: Record<number, string>;
  waterMl?: Record<number, number>;
}

/** An attempt lived through the real rules, for tests, benchmarks and the demo. */
export function sampleAttempt({
  mode,
  startDate,
  days,
  zone,
  sequence = 1,
  targets,
  missed = {},
  notes = {},
  waterMl = {},
}: SamplePlan): Attempt {
  const eveningOf = (offset: number): number =>
    endOfDate(shiftDate(startDate, offset), zone) - DAY_MS + 15 * HOUR_MS;
  const id = `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`;
  let attempt = beginAttempt(
    { id, sequence, mode, targets },
    { now: eveningOf(0), zone },
  );

  for (const [offset, letter] of [...days].entries()) {
    const now = eveningOf(offset);
    attempt = answerMisses(catchUp(attempt, { now, zone }));
    if (!openDay(attempt)) break;
    if (waterMl[offset]) attempt = addWater(attempt, waterMl[offset], now);
    if (notes[offset]) attempt = writeNote(attempt, notes[offset]);
    if ('ct'.includes(letter)) {
      const skipped = [...latestDay(attempt).done, ...(missed[offset] ?? [])];
      for (const task of togglesOf(attempt.rules))
        if (!skipped.includes(task)) attempt = toggleTask(attempt, task, now);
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

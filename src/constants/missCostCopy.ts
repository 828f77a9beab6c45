import { latestDay } from '../rules/days';
import { costOfMiss } from '../rules/missCost';
import type { Attempt } from '../rules/model';

/** What leaving the open day unfinished would cost, as a sentence. */
export function missCostCopy(attempt: Attempt): string {
  switch (costOfMiss(attempt)) {
    case 'grace':
      return 'A miss tonight uses this week’s grace.';
    case 'pause':
      return 'A miss tonight moves your finish a day later.';
    case 'reset':
      return latestDay(attempt).dayNumber === 1
        ? 'A miss tonight ends this attempt.'
        : 'A miss tonight resets you to Day 1.';
  }
}

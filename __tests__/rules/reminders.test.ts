import fc from 'fast-check';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { DAY_MS, shiftDate } from '../../src/rules/calendar';
import { catchUp } from '../../src/rules/catchUp';
import { latestDay } from '../../src/rules/days';
import { runReminders } from '../../src/rules/reminders';

const zone = 'America/New_York';

test('the reminders end on the very date that catch-up would end an untouched run', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('hard', 'medium'),
      fc.oneof(fc.nat(16), fc.integer({ min: 69, max: 73 })),
      fc.constantFrom('c', '-', 'tc', 't-'),
      (mode, completeDays, ending) => {
        const tail = mode === 'hard' ? ending.slice(-1) : ending;
        const days = `${'c'.repeat(completeDays)}${tail}`.slice(0, 74);
        const attempt = sampleAttempt({
          mode,
          startDate: '2027-01-04',
          days,
          zone,
        });
        const now = latestDay(attempt).deadline + 30 * DAY_MS;
        const lastDate = latestDay(catchUp(attempt, { now, zone })).date;
        expect(runReminders(attempt, zone).run?.overOn).toBe(
          shiftDate(lastDate, 1),
        );
      },
    ),
    { seed: 11, numRuns: 80 },
  );
});

import { shiftDate } from '../../rules/calendar';
import type { WeekSpan } from '../../rules/historyWeeks';
import type { Attempt } from '../../rules/model';
import { weekStart } from '../../rules/weeks';
import { formatDateRange } from '../../constants/wording';

export function weekDates(
  attempt: Attempt,
  { firstWeek, lastWeek }: WeekSpan,
): string {
  return formatDateRange(
    weekStart(attempt, firstWeek),
    shiftDate(weekStart(attempt, lastWeek + 1), -1),
  );
}

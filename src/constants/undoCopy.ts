import { latestDay } from '../rules/days';
import type { Attempt } from '../rules/model';
import { TASKS } from '../rules/modes';
import { formatAmount, type WaterUnit } from './wording';

/** What the next Undo will do, and what to say once it has. Undefined when there is nothing to undo. */
export function undoCopy(
  attempt: Attempt,
  unit: WaterUnit,
): { action: string; result: string } | undefined {
  const last = attempt.undo[attempt.undo.length - 1];
  if (!last) return undefined;

  if (last.previousWaterMl !== undefined) {
    const added = (latestDay(attempt).waterMl ?? 0) - last.previousWaterMl;
    const amount = formatAmount(Math.abs(added), unit);
    return added < 0
      ? { action: `Put back ${amount}`, result: `${amount} put back` }
      : { action: `Take back ${amount}`, result: `${amount} taken back` };
  }
  const { label } = TASKS[last.task];
  return last.previousDone
    ? { action: `Tick ${label}`, result: `${label} is ticked again` }
    : { action: `Untick ${label}`, result: `${label} is unticked` };
}

import type { DateKey } from '../../rules/calendar';
import {
  addWater,
  refusalFor,
  toggleTask,
  undoLast,
  writeNote,
  type Refusal,
} from '../../rules/checklist';
import { beginAttempt, retireAttempt } from '../../rules/lifecycle';
import { answerMisses } from '../../rules/missedDays';
import type { Attempt, Targets } from '../../rules/model';
import type { Mode, ToggleKey } from '../../rules/modes';
import { latestAttempt } from './challengeState';
import type { AttemptRecords } from './attemptRecords';
import type { Rollover } from './rollover';

/** A tap names the day that it was aimed at, so that it never lands on the next one. */
export interface ChecklistActions {
  toggle(date: DateKey, task: ToggleKey): Refusal | null;
  addWater(date: DateKey, ml: number): Refusal | null;
  undo(date: DateKey): Refusal | null;
  writeNote(date: DateKey, text: string): Refusal | null;
  setTargets(attemptId: string, targets: Targets): void;
  answerMisses(): void;
  /** Of two live attempts. The other is kept, as stopped. */
  goOnWith(attemptId: string): void;
  /**
   * `after` is the latest attempt that the user saw. If that has changed, as on
   * a double tap, nothing starts and the result is undefined.
   */
  start(
    mode: Mode,
    after: string | undefined,
    targets?: Targets,
  ): Attempt | undefined;
}

export function createChecklistActions(
  records: AttemptRecords,
  rollover: Rollover,
  newId: () => string,
): ChecklistActions {
  const latest = (): Attempt | undefined =>
    latestAttempt(records.state.getState());

  function changeDay(
    date: DateKey,
    change: (attempt: Attempt, now: number) => Attempt,
  ): Refusal | null {
    const moment = rollover.catchUp();
    const attempt = latest();
    if (!attempt) return 'day_closed';
    const refusal = refusalFor(attempt, date, moment);
    if (!refusal)
      void records.update(attempt.id, old => change(old, moment.now));
    return refusal;
  }

  function stopAllBut(id: string, now: number): void {
    for (const other of records.state.getState().attempts) {
      if (other.id !== id)
        void records.update(other.id, old => retireAttempt(old, now));
    }
  }

  return {
    goOnWith: id => stopAllBut(id, rollover.catchUp().now),
    toggle: (date, task) =>
      changeDay(date, (attempt, now) => toggleTask(attempt, task, now)),
    addWater: (date, ml) =>
      changeDay(date, (attempt, now) => addWater(attempt, ml, now)),
    undo: date => changeDay(date, undoLast),
    writeNote: (date, text) =>
      changeDay(date, attempt => writeNote(attempt, text)),
    setTargets: (id, targets) =>
      void records.update(id, attempt => ({ ...attempt, targets })),

    answerMisses() {
      const attempt = latest();
      // Answered first: a miss that catch-up finds now has not been seen yet.
      if (attempt) void records.update(attempt.id, answerMisses);
      rollover.catchUp();
    },

    start(mode, after, targets) {
      const moment = rollover.catchUp();
      if (latest()?.id !== after) return undefined;
      if (after) void records.update(after, answerMisses);
      const id = newId();
      stopAllBut(id, moment.now);
      void records.put(
        beginAttempt(
          { id, sequence: records.nextSequence(), mode, targets },
          moment,
        ),
      );
      return latest();
    },
  };
}

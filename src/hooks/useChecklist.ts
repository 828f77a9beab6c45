import { useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { refusalCopy } from '../constants/refusalCopy';
import { undoCopy } from '../constants/undoCopy';
import { formatAmount, type WaterUnit } from '../constants/wording';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import type { DateKey } from '../rules/calendar';
import type { Refusal } from '../rules/checklist';
import { latestDay } from '../rules/days';
import type { Attempt } from '../rules/model';
import { TASKS, type ToggleKey } from '../rules/modes';
import type { Services } from '../services/services';
import { latestAttempt } from '../store/challenge/challengeState';
import type { ChallengeStore } from '../store/challenge/challengeStore';

export interface Notice {
  message: string;
  /** The day whose last action the snackbar offers to undo. */
  undoDate?: DateKey;
}

export interface Checklist {
  notices: StoreApi<{ notice: Notice | null }>;
  toggle(date: DateKey, task: ToggleKey): void;
  /** A negative amount takes water away. */
  addWater(date: DateKey, ml: number, unit: WaterUnit): void;
  undo(date: DateKey, unit: WaterUnit): void;
}

/** The task that the latest action ticked, if it ticked one. */
function justTicked(attempt: Attempt | undefined): ToggleKey | undefined {
  const last = attempt?.undo[attempt.undo.length - 1];
  if (!attempt || !last || last.previousDone) return undefined;
  return latestDay(attempt).done.includes(last.task) ? last.task : undefined;
}

function createChecklist(
  challenge: ChallengeStore,
  { playHaptic }: Services,
): Checklist {
  const notices: Checklist['notices'] = createStore<{ notice: Notice | null }>(
    () => ({ notice: null }),
  );
  const latest = (): Attempt | undefined =>
    latestAttempt(challenge.state.getState());

  function report(
    refusal: Refusal | null,
    adds: boolean,
    notice: Notice,
  ): void {
    playHaptic(refusal ? 'refusal' : adds ? 'tick' : 'untick');
    notices.setState({
      notice: refusal ? { message: refusalCopy[refusal] } : notice,
    });
  }

  return {
    notices,
    toggle(date, task) {
      const refusal = challenge.toggle(date, task);
      const ticked = !!justTicked(latest());
      report(refusal, ticked, {
        message: `${TASKS[task].label} ${ticked ? 'done' : 'unticked'}`,
        undoDate: date,
      });
    },
    addWater(date, ml, unit) {
      const refusal = challenge.addWater(date, ml);
      const change = `${formatAmount(Math.abs(ml), unit)} ${ml > 0 ? 'added' : 'cleared'}`;
      report(refusal, ml > 0, {
        message: justTicked(latest()) ? `${change} · Water done` : change,
        undoDate: date,
      });
    },
    undo(date, unit) {
      const attempt = latest();
      const step = attempt && undoCopy(attempt, unit);
      report(challenge.undo(date), false, {
        message: step ? `Undone: ${step.result}` : 'Nothing to undo',
      });
    },
  };
}

/** The checklist's taps, with their haptics and what the snackbar says of them. */
export function useChecklist(): Checklist {
  const { challenge } = useUser();
  const services = useServices();
  return useMemo(
    () => createChecklist(challenge, services),
    [challenge, services],
  );
}

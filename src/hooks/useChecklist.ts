import { useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { refusalCopy } from '../constants/refusalCopy';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import type { DateKey } from '../rules/calendar';
import type { Refusal } from '../rules/checklist';
import { TASKS, type ToggleKey } from '../rules/modes';
import type { Services } from '../services/services';
import type { ChallengeStore } from '../store/challenge/challengeStore';

/** A second tap this soon is a bounce, which would silently undo the first. */
const BOUNCE_MS = 300;

export interface Notice {
  message: string;
  /** The day whose last toggle the snackbar offers to undo. */
  undoDate?: DateKey;
}

export interface Checklist {
  notices: StoreApi<{ notice: Notice | null }>;
  toggle(date: DateKey, task: ToggleKey, wasDone: boolean): void;
  undo(date: DateKey): void;
}

function createChecklist(
  challenge: ChallengeStore,
  { playHaptic }: Services,
): Checklist {
  const notices: Checklist['notices'] = createStore<{ notice: Notice | null }>(
    () => ({ notice: null }),
  );
  let lastTap = { target: '', at: 0 };

  function isBounce(target: string): boolean {
    const at = performance.now();
    if (lastTap.target === target && at - lastTap.at < BOUNCE_MS) return true;
    lastTap = { target, at };
    return false;
  }

  function report(
    refusal: Refusal | null,
    ticked: boolean,
    notice: Notice | null,
  ): void {
    playHaptic(refusal ? 'refusal' : ticked ? 'tick' : 'untick');
    notices.setState({
      notice: refusal ? { message: refusalCopy[refusal] } : notice,
    });
  }

  return {
    notices,
    toggle(date, task, wasDone) {
      if (isBounce(task)) return;
      report(challenge.toggle(date, task), !wasDone, {
        message: `${TASKS[task].label} ${wasDone ? 'unticked' : 'done'}`,
        undoDate: date,
      });
    },
    undo(date) {
      if (!isBounce('undo')) report(challenge.undo(date), false, null);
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

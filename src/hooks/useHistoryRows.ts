import { useCallback, useMemo, useState } from 'react';
import { canCompare } from '../rules/comparison';
import { weekSpans, type WeekSpan } from '../rules/historyWeeks';
import type { Attempt } from '../rules/model';
import { useChallengeInView } from './useChallengeInView';

export type HistoryRow = { key: string; attempt: Attempt } & (
  | { kind: 'attempt'; unfolded: boolean; comparable: boolean }
  | { kind: 'week'; weekIndex: number }
  | { kind: 'bareWeeks'; span: WeekSpan }
  | { kind: 'delete' }
);

export type SetUnfolded = (key: string, unfolded: boolean) => void;

/** The rows that the user has folded or unfolded, by key. */
type Choices = ReadonlyMap<string, boolean>;

function weekRows(attempt: Attempt, choices: Choices): HistoryRow[] {
  return weekSpans(attempt).flatMap((span): HistoryRow[] => {
    const key = `${attempt.id}/bare/${span.firstWeek}`;
    const length = span.lastWeek - span.firstWeek + 1;
    if (length > 1 && !choices.get(key))
      return [{ kind: 'bareWeeks', key, attempt, span }];
    return Array.from({ length }, (_, back) => {
      const weekIndex = span.lastWeek - back;
      return {
        kind: 'week',
        key: `${attempt.id}/${weekIndex}`,
        attempt,
        weekIndex,
      };
    });
  });
}

function rowsOf(attempts: Attempt[], choices: Choices): HistoryRow[] {
  const comparable = canCompare(attempts);
  return attempts.flatMap((attempt, index): HistoryRow[] => {
    const key = attempt.id;
    const unfolded = choices.get(key) ?? index === 0;
    const card = {
      kind: 'attempt',
      key,
      attempt,
      unfolded,
      comparable,
    } as const;
    return unfolded
      ? [
          card,
          ...weekRows(attempt, choices),
          { kind: 'delete', key: `${key}/delete`, attempt },
        ]
      : [card];
  });
}

/** History as one flat list, so that only the rows in view are built. The newest attempt starts unfolded. */
export function useHistoryRows(): {
  rows: HistoryRow[];
  setUnfolded: SetUnfolded;
} {
  const { attempts } = useChallengeInView();
  const [choices, setChoices] = useState<Choices>(new Map());
  const setUnfolded = useCallback<SetUnfolded>(
    (key, unfolded) => setChoices(old => new Map(old).set(key, unfolded)),
    [],
  );
  const rows = useMemo(() => rowsOf(attempts, choices), [attempts, choices]);
  return { rows, setUnfolded };
}

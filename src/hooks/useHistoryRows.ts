import { useCallback, useMemo, useState } from 'react';
import { weekSpans, type WeekSpan } from '../rules/historyWeeks';
import type { Attempt } from '../rules/model';
import { useChallengeInView } from './useChallengeInView';

export type HistoryRow = { key: string; attempt: Attempt } & (
  | { kind: 'attempt'; unfolded: boolean }
  | { kind: 'week'; weekIndex: number }
  | { kind: 'emptyWeeks'; span: WeekSpan }
);

function rowsOf(
  attempt: Attempt,
  isNewest: boolean,
  flipped: ReadonlySet<string>,
): HistoryRow[] {
  const unfolded = isNewest !== flipped.has(attempt.id);
  const card: HistoryRow = {
    kind: 'attempt',
    key: attempt.id,
    attempt,
    unfolded,
  };
  if (!unfolded) return [card];

  const weeks = weekSpans(attempt).flatMap((span): HistoryRow[] => {
    const key = `${attempt.id}/empty/${span.firstWeek}`;
    const length = span.lastWeek - span.firstWeek + 1;
    if (length > 1 && !flipped.has(key))
      return [{ kind: 'emptyWeeks', key, attempt, span }];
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
  return [card, ...weeks];
}

/** History as one flat list, so that it can be virtualised. The newest attempt starts unfolded. */
export function useHistoryRows(): {
  rows: HistoryRow[];
  flip(key: string): void;
} {
  const { attempts } = useChallengeInView();
  const [flipped, setFlipped] = useState<ReadonlySet<string>>(new Set());

  const flip = useCallback((key: string): void => {
    setFlipped(keys => {
      const next = new Set(keys);
      if (!next.delete(key)) next.add(key);
      return next;
    });
  }, []);
  const rows = useMemo(
    () =>
      attempts.flatMap((attempt, index) =>
        rowsOf(attempt, index === 0, flipped),
      ),
    [attempts, flipped],
  );
  return { rows, flip };
}

import type { ScoreFigures } from '../../../contract/scores';

/** The changes that a score claims, such as "waist narrower". */
export const changesIn = (score: ScoreFigures | undefined): string[] =>
  (score?.areas ?? [])
    .filter(({ change }) => change === 'narrower' || change === 'wider')
    .map(({ area, change }) => `${area} ${change}`);

export const unmeasuredIn = (score: ScoreFigures | undefined): string[] =>
  (score?.areas ?? [])
    .filter(({ change }) => change === 'unmeasured')
    .map(({ area }) => area);

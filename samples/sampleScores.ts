import {
  BODY_AREAS,
  type AreaChange,
  type BodyArea,
} from '../contract/scoreTerms';
import { FIXED_SCORE } from '../server/standIn/fixedScore';
import type { Attempt, Figures, ScoreFailure } from '../src/rules/model';

/** A high-confidence result in which the areas that are not named show no clear change. */
export function figuresWith(
  changes: Partial<Record<BodyArea, AreaChange>>,
  low = 0,
): Figures {
  const ranges = {
    narrower: { low: low + 12, high: low + 39 },
    wider: { low: low + 12, high: low + 39 },
    unclear: { low: 0, high: 62 },
    unmeasured: { low: 0, high: 100 },
  };
  return {
    low,
    high: low + 28,
    confidence: 'high',
    reason: 'well_matched',
    areas: BODY_AREAS.map(area => {
      const change = changes[area] ?? 'unclear';
      return { area, change, ...ranges[change] };
    }),
  };
}

export const NO_CHANGE = figuresWith({ legs: 'unmeasured' });

export const DIM: Figures = {
  ...NO_CHANGE,
  high: 97,
  confidence: 'low',
  reason: 'light_differs',
};

/** Ends the attempt's queued scores: as `outcomes` says for their day, or else with `usual` figures. */
export function scored(
  attempt: Attempt,
  outcomes: Record<number, Figures | ScoreFailure> = {},
  usual: (dayNumber: number) => Figures = () => FIXED_SCORE,
): Attempt {
  return {
    ...attempt,
    scores: attempt.scores.map(score => {
      if (score.state !== 'queued') return score;
      const outcome = outcomes[score.dayNumber] ?? usual(score.dayNumber);
      return typeof outcome === 'string'
        ? { ...score, state: 'failed', failure: outcome }
        : { ...score, state: 'done', figures: outcome };
    }),
  };
}

import type { ScoreFigures } from '../../../contract/scores';

/** The changes that a score claims, such as "waist narrower". */
export const changesIn = ({ areas }: ScoreFigures): string[] =>
  areas
    .filter(({ low }) => low > 0)
    .map(({ area, change }) => `${area} ${change}`);

import type { ReactElement } from 'react';
import { palette } from '../../constants/theme';
import type { Attempt } from '../../rules/model';
import { standingOf } from '../../rules/standing';
import { plural } from '../../constants/wording';
import { Figure } from '../Figure';

export function AchievedFigure({
  attempt,
}: {
  attempt: Attempt;
}): ReactElement {
  const { daysAchieved } = standingOf(attempt);
  return (
    <Figure
      centred
      label="Achieved"
      value={daysAchieved}
      unit={plural(daysAchieved, 'day')}
      color={palette.accent}
    />
  );
}

import type { ReactElement } from 'react';
import { hues, palette } from '../../constants/theme';
import { formatDate, plural } from '../../constants/wording';
import type { DateKey } from '../../rules/calendar';
import { photosHere } from '../../rules/comparison';
import type { Attempt } from '../../rules/model';
import { standingOf } from '../../rules/standing';
import { Figure } from '../Figure';
import { FigureRow } from '../FigureRow';

/** What a run has come to. A graced day is never counted as done, and a count of nothing is left out. */
export function RunFigures({
  attempt,
  finish,
}: {
  attempt: Attempt;
  /** For a run that goes on, in place of its photos. */
  finish?: DateKey;
}): ReactElement | null {
  const { streak, daysGraced } = standingOf(attempt);
  const photos = finish ? 0 : photosHere(attempt).length;
  if (!finish && streak + daysGraced + photos === 0) return null;
  const days = (
    label: string,
    count: number,
    color: string,
  ): ReactElement | null =>
    count > 0 ? (
      <Figure
        centred
        label={label}
        value={count}
        unit={plural(count, 'day')}
        color={color}
      />
    ) : null;
  return (
    <FigureRow>
      {days('Done', streak, palette.accent)}
      {days('Graced', daysGraced, hues.yellow.text)}
      {photos > 0 && (
        <Figure
          centred
          label="Photos"
          value={photos}
          color={hues.purple.text}
        />
      )}
      {finish && (
        <Figure
          centred
          label="Finish"
          value={formatDate(finish, 'short')}
          color={hues.blue.text}
        />
      )}
    </FigureRow>
  );
}

import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { costOfMiss } from '../../rules/missCost';
import type { Attempt } from '../../rules/model';
import { graceReturnsOn } from '../../rules/outlook';
import { formatDate } from '../../constants/wording';
import { Banner } from '../Banner';

export function GraceBanner({
  attempt,
}: {
  attempt: Attempt;
}): ReactElement | null {
  if (attempt.rules.gracesPerWeek === 0) return null;
  const nextWeek = formatDate(graceReturnsOn(attempt), 'withWeekday');
  return costOfMiss(attempt) === 'grace' ? (
    <Banner
      hue={hues.grey}
      icon="shield-check"
      title={`Grace left · renews ${nextWeek}`}
    />
  ) : (
    <Banner
      hue={hues.yellow}
      icon="shield-off"
      title={`Grace used · returns ${nextWeek}`}
    />
  );
}

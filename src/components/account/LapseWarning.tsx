import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { useEntitlement } from '../../hooks/useEntitlement';
import { lapsesSoon } from '../../rules/subscription';
import { formatDuration } from '../../constants/wording';
import { Banner } from '../Banner';

/** Days keep counting during a lapse, so its last 48 hours carry a warning. */
export function LapseWarning(): ReactElement | null {
  const { billing } = useUser();
  const entitlement = useEntitlement();
  const msLeft = useChallenge(({ moment }) =>
    entitlement && lapsesSoon(entitlement, moment.now)
      ? entitlement.expiresAt - moment.now
      : null,
  );
  if (msLeft === null) return null;
  return (
    <Banner
      hue={hues.orange}
      icon="clock-alert"
      title={`Your plan ends in ${formatDuration(msLeft)}`}
      detail="Days go on counting after that, with no way to tick them."
      action={{ label: 'Renew', onPress: () => billing.setRenewal(true) }}
    />
  );
}

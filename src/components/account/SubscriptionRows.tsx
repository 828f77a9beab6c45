import { useState, type ReactElement } from 'react';
import { hues, palette } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useRequest } from '../../hooks/useRequest';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { GroupedRows } from '../GroupedRows';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { ErrorText } from './ErrorText';
import {
  describeEntitlement,
  NO_MONEY_TAKEN,
  planCopy,
} from './subscriptionCopy';

export function SubscriptionRows(): ReactElement | null {
  const { billing } = useUser();
  const entitlement = useEntitlement();
  const zone = useChallenge(state => state.moment.zone);
  const [managing, setManaging] = useState(false);
  const { busy, error, run } = useRequest<'renewal'>();
  if (!entitlement) return null;

  const { plan, renews } = entitlement;
  const title = `${planCopy[plan].name} plan`;
  const status = describeEntitlement(entitlement, zone);
  const close = (): void => setManaging(false);
  const switchRenewal = (): Promise<void> =>
    run('renewal', () => billing.setRenewal(!renews).then(close));

  return (
    <>
      <GroupedRows>
        <ListRow title={title} detail={status} />
        <ListRow
          title="Manage subscription"
          trailing={
            <ControlIcon name="chevron-right" color={palette.secondary} />
          }
          onPress={() => setManaging(true)}
        />
      </GroupedRows>
      {managing && (
        <Sheet
          label="Manage subscription"
          onDismiss={close}
          buttons={
            <>
              <ErrorText message={error} />
              <CapsuleButton
                look={renews ? 'destructive' : 'primary'}
                label={renews ? 'Cancel subscription' : 'Renew subscription'}
                busy={busy !== null}
                onPress={switchRenewal}
              />
              <CapsuleButton look="secondary" label="Close" onPress={close} />
            </>
          }
        >
          <Explainer
            icon="credit-card"
            hue={hues.lime}
            title={title}
            lines={[
              `${status}.`,
              'A cancelled plan runs to that date. Your data is then kept, but days go on counting and cannot be ticked.',
              NO_MONEY_TAKEN,
            ]}
          />
        </Sheet>
      )}
    </>
  );
}

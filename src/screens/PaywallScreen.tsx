import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AccountRows } from '../components/account/AccountRows';
import { Benefits } from '../components/account/Benefits';
import { ChoiceCard, ChoiceGroup } from '../components/account/ChoiceCard';
import { ErrorText } from '../components/account/ErrorText';
import { LegalLinks } from '../components/account/LegalLinks';
import {
  describeEntitlement,
  describeOffer,
  NO_MONEY_TAKEN,
  planCopy,
} from '../components/account/subscriptionCopy';
import { UnreadableNotice } from '../components/account/UnreadableNotice';
import { Banner } from '../components/Banner';
import { CapsuleButton } from '../components/CapsuleButton';
import { Figure } from '../components/Figure';
import { Page } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { hues } from '../constants/theme';
import { useUser } from '../contexts/UserContext';
import { useChallenge } from '../hooks/useChallenge';
import { useEntitlement } from '../hooks/useEntitlement';
import { usePaywall } from '../hooks/usePaywall';
import { text } from '../styles/text';

export function PaywallScreen(): ReactElement {
  const { billing } = useUser();
  const lapsed = useEntitlement();
  const moment = useChallenge(state => state.moment);
  const { plans, chosen, choose, busy, error, buy, restore } = usePaywall();

  return (
    <Page
      title="Choose a plan"
      footer={
        <>
          <ErrorText message={error} />
          {chosen && (
            <Text style={[text.caption, text.centred]}>
              {describeOffer(chosen, moment)}
            </Text>
          )}
          <CapsuleButton
            label={
              chosen?.trialDays
                ? `Start ${chosen.trialDays}-day free trial`
                : 'Subscribe'
            }
            disabled={!chosen}
            busy={busy === 'buy'}
            onPress={buy}
          />
          <CapsuleButton
            look="quiet"
            label="Restore purchase"
            busy={busy === 'restore'}
            onPress={restore}
          />
        </>
      }
    >
      <Text style={text.explanationBright}>{NO_MONEY_TAKEN}</Text>
      <UnreadableNotice subject="subscription" cause={billing.unreadable} />
      {lapsed && (
        <Banner
          hue={hues.orange}
          icon="clock-alert"
          title={describeEntitlement(lapsed, moment.zone)}
          detail="Your days and photos are kept. A challenge under way goes on counting."
        />
      )}
      <ChoiceGroup label="Plan">
        {plans.map(({ key, price }) => (
          <ChoiceCard
            key={key}
            selected={key === chosen?.key}
            onPress={() => choose(key)}
          >
            <Figure
              label={planCopy[key].name}
              value={price}
              unit={`a ${planCopy[key].period}`}
            />
          </ChoiceCard>
        ))}
      </ChoiceGroup>
      <SectionTitle>Everything is included</SectionTitle>
      <Benefits />
      <SectionTitle>Account</SectionTitle>
      <AccountRows />
      <LegalLinks />
    </Page>
  );
}

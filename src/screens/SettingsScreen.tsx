import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AccountRows } from '../components/account/AccountRows';
import { LegalLinks } from '../components/account/LegalLinks';
import { ReminderRows } from '../components/account/ReminderRows';
import { SubscriptionRows } from '../components/account/SubscriptionRows';
import { UnreadableNotice } from '../components/account/UnreadableNotice';
import { Page } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { useUser } from '../contexts/UserContext';
import { text } from '../styles/text';

export function SettingsScreen(): ReactElement {
  const { profile, billing } = useUser();
  return (
    <Page title="Settings">
      <UnreadableNotice subject="settings" cause={profile.unreadable} />
      <ReminderRows />
      <SectionTitle>Subscription</SectionTitle>
      <UnreadableNotice subject="subscription" cause={billing.unreadable} />
      <SubscriptionRows />
      <SectionTitle>Account</SectionTitle>
      <AccountRows />
      <Text style={text.explanation}>
        Your history lives on this phone only, and is in no backup. Removing the
        app removes it.
      </Text>
      <LegalLinks />
    </Page>
  );
}

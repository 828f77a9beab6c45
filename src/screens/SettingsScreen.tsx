import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AccountRows } from '../components/account/AccountRows';
import { LegalLinks } from '../components/account/LegalLinks';
import { ReminderRows } from '../components/account/ReminderRows';
import { SubscriptionRows } from '../components/account/SubscriptionRows';
import { UnreadableNotice } from '../components/account/UnreadableNotice';
import { GroupedRows } from '../components/GroupedRows';
import { LockRow } from '../components/lock/LockRow';
import { Page } from '../components/Page';
import { SectionTitle } from '../components/SectionTitle';
import { AccountStatusRow } from '../components/sync/AccountStatusRow';
import { WHAT_COMES_BACK } from '../components/sync/syncCopy';
import { BottleRow } from '../components/today/BottleSheet';
import { useUser } from '../contexts/UserContext';
import { text } from '../styles/text';

export function SettingsScreen(): ReactElement {
  const { profile, billing } = useUser();
  return (
    <Page title="Settings">
      <UnreadableNotice subject="settings" cause={profile.unreadable} />
      <ReminderRows />
      <GroupedRows>
        <BottleRow />
        <LockRow />
      </GroupedRows>
      <SectionTitle>Subscription</SectionTitle>
      <UnreadableNotice subject="subscription" cause={billing.unreadable} />
      <SubscriptionRows />
      <SectionTitle>Account</SectionTitle>
      <AccountRows>
        <AccountStatusRow />
      </AccountRows>
      <Text style={text.explanation}>{WHAT_COMES_BACK}</Text>
      <LegalLinks />
    </Page>
  );
}

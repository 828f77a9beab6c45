import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useUser } from '../../contexts/UserContext';
import { useProfile } from '../../hooks/useProfile';
import type { PermissionStatus } from '../../services/reminders/notifier';
import { chooseHour } from '../../store/account/starting';
import { GroupedRows } from '../GroupedRows';
import { HourPicker } from '../HourPicker';
import { ListRow } from '../ListRow';

const PERMISSION_COPY: Record<
  PermissionStatus,
  { trailing: string; detail: string }
> = {
  granted: { trailing: 'On', detail: 'One a day, unless the day is complete' },
  undetermined: {
    trailing: 'Off',
    detail: 'No reminder is sent. Tap to allow it.',
  },
  denied: {
    trailing: 'Off',
    detail: 'No reminder is sent. Tap to allow it in the phone’s settings.',
  },
  unsupported: { trailing: 'Off', detail: 'Reminders need the phone app' },
};

export function ReminderRows(): ReactElement {
  const user = useUser();
  const { reminders } = user;
  const hour = useProfile(({ reminderHour }) => reminderHour);
  const permission = useStore(reminders.state, state => state.permission);
  const remedies: Partial<Record<PermissionStatus, () => void>> = {
    undetermined: reminders.askPermission,
    denied: () => openSettings(),
  };
  return (
    <GroupedRows>
      <HourPicker hour={hour} onChange={chosen => chooseHour(user, chosen)} />
      {permission && (
        <ListRow
          title="Notifications"
          {...PERMISSION_COPY[permission]}
          onPress={remedies[permission]}
        />
      )}
    </GroupedRows>
  );
}

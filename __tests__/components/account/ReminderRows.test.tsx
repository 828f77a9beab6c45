import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { ReminderRows } from '../../../src/components/account/ReminderRows';
import { UserContext } from '../../../src/contexts/UserContext';
import { openDeviceNotifier } from '../../../src/services/reminders/deviceNotifier';
import { AccountRig, settle } from '../../support/accountRig';
import { system } from '../../support/fakeNotifications';

jest.mock('expo-notifications', () =>
  require('../../support/fakeNotifications'),
);
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.useFakeTimers();

test('notifications that are off ask once, then lead to the phone’s settings, and show when allowed there', async () => {
  const rig = new AccountRig(openDeviceNotifier);
  system.userAllows = false;
  await rig.startRun();
  render(
    <UserContext value={rig.user}>
      <ReminderRows />
    </UserContext>,
  );

  fireEvent.press(screen.getByRole('button', { name: /^Notifications/ }));
  await act(settle);
  expect([system.prompts, jest.mocked(openSettings).mock.calls.length]).toEqual(
    [1, 0],
  );
  fireEvent.press(
    screen.getByRole('button', { name: /in the phone’s settings/ }),
  );
  expect(openSettings).toHaveBeenCalledTimes(1);

  system.granted = true;
  await act(() => rig.foreground());
  expect(screen.getByText('On')).toBeOnTheScreen();
});

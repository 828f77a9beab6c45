// The whole app on React Native's own components and the phone's services, once as iOS and once as Android.
import { disk, photoPrivacy } from './support/fakePhone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { App } from '../App';
import { FIXED_SCORE } from '../server/standIn/fixedScore';
import { animatedPartsIfLoaded } from '../src/components/useAnimatedParts';
import { useIconSets } from '../src/hooks/useIconSets';
import { openPhotoFiles } from '../src/services/photos/devicePhotoFiles';
import { openDeviceNotifier } from '../src/services/reminders/deviceNotifier';
import { AccountRig, EMAIL } from './support/accountRig';
import { Camera } from './support/fakeCamera';
import { system } from './support/fakeNotifications';

jest.mock('expo-camera', () => require('./support/fakeCamera'));
jest.mock('expo-notifications', () => require('./support/fakeNotifications'));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@callstack/liquid-glass', () => ({
  isLiquidGlassSupported: require('react-native').Platform.OS === 'ios',
  LiquidGlassView: require('react-native').View,
}));
jest.useFakeTimers();
// The first render compiles much of React Native.
jest.setTimeout(300_000);

async function after(event: () => unknown) {
  await act(async () => event());
  // Twice, since effects that wait for a frame start only when an act ends.
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}
const press = (name: string | RegExp, role = 'button') =>
  after(() => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  after(() => fireEvent.changeText(screen.getByLabelText(label), text));
const expectText = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

async function launch(rig: AccountRig) {
  await rig.open();
  render(<App services={rig.services} session={rig.session} />);
  await after(() => {});
}

async function shootAndSave() {
  await after(() => fireEvent(screen.getByTestId('camera'), 'cameraReady'));
  await press('Take photo');
  await press('Save');
}

async function tickAll() {
  for (const row of screen.getAllByRole('checkbox'))
    await after(() => fireEvent.press(row));
}

test('from a fresh install through a score and a reset, to deleting the account', async () => {
  const complaints = jest.spyOn(console, 'error');
  const rig = new AccountRig(openDeviceNotifier, openPhotoFiles);
  const ok = (body: object) => () => ({ status: 200, body });
  rig.scripts['POST /photos'] = ok({ remoteKey: 'key' });
  rig.scripts['POST /scores'] = ok({ id: 'id', state: 'done', ...FIXED_SCORE });
  system.reset(() => Date.parse(rig.at));
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  await launch(rig);
  expect(hideSplash).toHaveBeenCalled();
  expect(photoPrivacy.coverInAppSwitcher).toHaveBeenCalled();
  await type('E-mail address', EMAIL);
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  await press('Start 7-day free trial');
  for (let question = 0; question < 6; question++) {
    await after(() => fireEvent.press(screen.getAllByRole('radio')[0]!));
    await press(/^(Next|See my mode)$/);
  }
  await press('Hard');
  await press('Start');
  await shootAndSave();
  expect(system.pending.size).toBe(60);
  await press('Water', 'checkbox');
  await press('Undo');
  await tickAll();
  expectText('Day 1 complete');
  expect(system.pending.size).toBe(59);
  // The app does without these if they fail to load, which would hide them from this test.
  expect(animatedPartsIfLoaded()).toBeDefined();
  expect(useIconSets.getState()).toBeDefined();

  for (const date of ['05', '06', '07', '08']) {
    await after(() => rig.foreground(`2027-03-${date}T12:00:00-05:00`));
    await tickAll();
    await press('Progress photo');
    await shootAndSave();
  }
  await press('Progress', 'tab');
  await press(/^Day 5,/);
  expectText('Waist');

  screen.unmount();
  rig.at = '2027-03-10T09:00:00-05:00';
  await launch(rig);
  expectText('5 days done');
  await press('Close');
  await press('History', 'tab');
  await press(/^Day 3,/);
  await press('Next');
  expect(screen.getByLabelText('Photo of Day 4')).toBeOnTheScreen();
  await press('Compare');
  await press('Divider', 'radio');
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 50 });
  await press('Back');
  await press('Close');

  expect(disk.files.size).toBe(10);
  await press('Settings', 'tab');
  await press('Daily reminder');
  await press('Delete account');
  await press('Delete everything');
  expectText('Send code');
  expect([disk.files.size, rig.records.size, rig.secrets.size]).toEqual([
    0, 0, 0,
  ]);
  expect(rig.reports).toEqual([]);
  expect(complaints).not.toHaveBeenCalled();
});

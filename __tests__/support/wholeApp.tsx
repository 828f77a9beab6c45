// The whole app on React Native's own components and the phone's own services, over fake native modules.
// Import this first. Tests under __tests__/wholeApp run once as iOS and once as Android.
import { captureOf } from './fakePhone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../App';
import { FIXED_SCORE } from '../../server/standIn/fixedScore';
import type { Mode } from '../../src/rules/modes';
import { deviceCamera } from '../../src/services/camera/deviceCamera';
import { deviceLock } from '../../src/services/lock/deviceLock';
import { openPhotoFiles } from '../../src/services/photos/devicePhotoFiles';
import { openDeviceNotifier } from '../../src/services/reminders/deviceNotifier';
import { AccountRig } from './accountRig';
import { latestOf } from './challengeRig';
import { takePicture } from './fakeCamera';
import { owner } from './fakeLock';
import { system } from './fakeNotifications';
import { phonePhotoServices, savePhoto } from './photoRig';

jest.useFakeTimers();
// The first render compiles much of React Native.
jest.setTimeout(300_000);

export let rig: AccountRig;
let complaints: jest.SpyInstance[];

beforeEach(() => {
  rig = new AccountRig(openDeviceNotifier, openPhotoFiles);
  rig.overrides = {
    ...phonePhotoServices(),
    camera: deviceCamera,
    lock: deviceLock,
  };
  const ok = (body: object) => () => ({ status: 200, body });
  rig.scripts['POST /photos'] = ok({ remoteKey: 'key' });
  rig.scripts['POST /baselines'] = ok({ state: 'usable' });
  rig.scripts['POST /scores'] = ok({ id: 'id', state: 'done', ...FIXED_SCORE });
  system.reset(() => Date.parse(rig.at));
  owner.reset();
  takePicture.mockImplementation(async () => ({
    uri: await captureOf('a body'),
  }));
  complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

afterEach(() => {
  const said = complaints.flatMap(spy => spy.mock.calls);
  complaints.forEach(spy => spy.mockRestore());
  expect([...said, ...rig.reports]).toEqual([]);
});

export async function after(event: () => unknown): Promise<void> {
  await act(async () => event());
  // Twice, since effects that wait for a frame start only when an act ends.
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

export const press = (name: string | RegExp, role = 'button') =>
  after(() => fireEvent.press(screen.getByRole(role, { name })));

export const type = (label: string, text: string) =>
  after(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** iOS has no trait for a tab. */
export const openTab = (name: string) =>
  press(name, Platform.OS === 'ios' ? 'button' : 'tab');

export function expectText(text: string | RegExp): void {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export const attempt = () => latestOf(rig.user.challenge);

export async function launch(at = rig.at): Promise<void> {
  rig.at = at;
  await rig.open();
  render(<App services={rig.services} session={rig.session} />);
  await after(() => {});
}

export async function relaunch(at = rig.at): Promise<void> {
  screen.unmount();
  await launch(at);
}

/** Lets the clock reach `at` with the app on screen. */
export async function waitUntil(at: string): Promise<void> {
  rig.at = at;
  await after(() => jest.advanceTimersByTimeAsync(60_000));
}

/** A time of day in New York, on the rig's nth date: the first is 4 March 2027. */
export function onDate(nth: number, time = '12:00'): string {
  const date = new Date(Date.UTC(2027, 2, 3 + nth)).toISOString().slice(0, 10);
  return `${date}T${time}:00${date < '2027-03-14' ? '-05:00' : '-04:00'}`;
}

/** With no screen up: signs in if need be, and starts a run whose first days are complete. It ends at noon on the next. */
export async function liveRun(mode: Mode, completeDays: number): Promise<void> {
  const first = rig.session ? dateNumber() : 1;
  if (!rig.session) {
    await rig.launch();
    await rig.signIn();
    await rig.user.billing.purchase('yearly');
  }
  const { challenge } = rig.user;
  challenge.start(mode, challenge.state.getState().attempts[0]?.id);
  for (let day = 0; day < completeDays; day++) {
    const { rules, days } = attempt();
    const { date } = days.at(-1)!;
    for (const task of rules.tasks)
      if (task !== 'photo') challenge.toggle(date, task);
    await savePhoto(challenge, date, 'a body');
    await rig.foreground(onDate(first + day + 1));
  }
  await challenge.flush();
}

function dateNumber(): number {
  return (
    1 + Math.round((Date.parse(rig.at) - Date.parse(onDate(1))) / 86_400_000)
  );
}

export async function shootAndSave(): Promise<void> {
  await after(() => fireEvent(screen.getByTestId('camera'), 'cameraReady'));
  await press('Take photo');
  await press('Save');
}

export async function takePhoto(): Promise<void> {
  await press(/^Progress photo/);
  await shootAndSave();
}

export async function tickAll(): Promise<void> {
  for (const row of screen.getAllByRole('checkbox', { checked: false }))
    await after(() => fireEvent.press(row));
}

import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { OverlayHost } from '../../src/components/Overlay';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { UserContext } from '../../src/contexts/UserContext';
import { useCameraAccess } from '../../src/hooks/useCameraAccess';
import type { RootRoutes } from '../../src/navigation/routes';
import { togglesOf } from '../../src/rules/modes';
import { CameraScreen } from '../../src/screens/CameraScreen';
import type { CameraPermission } from '../../src/services/camera/camera';
import { AccountRig, gate, settle } from '../support/accountRig';
import { latestOf } from '../support/challengeRig';
import { takePicture } from '../support/fakeCamera';

jest.useFakeTimers();
// The first render compiles much of React Native.
jest.setTimeout(120_000);

const DAY_ONE = '2027-03-04';
const Stack = createStackNavigator<RootRoutes>();
const navigation = createNavigationContainerRef<RootRoutes>();
const announced = AccessibilityInfo.announceForAccessibility as jest.Mock;
let rig: AccountRig;

async function after(event: () => unknown) {
  await act(async () => event());
  await act(settle);
}
const press = (name: string) =>
  after(() => fireEvent.press(screen.getByRole('button', { name })));
const cameraSays = (event: string, detail?: object) =>
  after(() => fireEvent(screen.getByTestId('camera'), event, detail));
const waitUntil = (time: string) =>
  after(() => {
    rig.at = `2027-03-05T${time}:00-05:00`;
    return jest.advanceTimersByTimeAsync(60_000);
  });
const route = () => navigation.getCurrentRoute()?.name;
const dayOne = () => latestOf(rig.user.challenge).days[0]!;

function Home() {
  return <Text>{useCameraAccess().denied ? 'Home, denied' : 'Home'}</Text>;
}

async function openCamera(date = DAY_ONE) {
  render(
    <ServicesContext value={rig.services}>
      <UserContext value={rig.user}>
        <NavigationContainer ref={navigation}>
          <OverlayHost>
            <Stack.Navigator
              screenOptions={{ headerShown: false, animation: 'none' }}
            >
              <Stack.Screen name="Tabs" component={Home} />
              <Stack.Screen name="Camera" component={CameraScreen} />
            </Stack.Navigator>
          </OverlayHost>
        </NavigationContainer>
      </UserContext>
    </ServicesContext>,
  );
  await after(() => navigation.navigate('Camera', { date }));
}

async function shoot() {
  await cameraSays('cameraReady');
  await press('Take photo');
}

/** A Hard run on Day 1, with only the photo left. */
beforeEach(async () => {
  takePicture.mockClear();
  announced.mockClear();
  rig = new AccountRig();
  await rig.launch();
  await rig.signIn();
  const { challenge } = rig.user;
  challenge.start('hard', undefined);
  for (const task of togglesOf(latestOf(challenge).rules))
    challenge.toggle(DAY_ONE, task);
});

test('a photo under review outlasts a trip to the background, and Save goes back', async () => {
  await openCamera();
  expect(screen.getByText(/neck down/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await shoot();
  await after(() => rig.background());
  await after(() => rig.foreground());
  await press('Save');

  expect(dayOne().photo).toMatchObject({ faceCheck: 'clear' });
  expect(route()).toBe('Tabs');
});

describe.each([
  ['the close button', () => press('Close camera')],
  ['Back', () => after(navigation.goBack)],
  [
    'a reset',
    () => after(() => navigation.reset({ routes: [{ name: 'Tabs' }] })),
  ],
])('leaving by %s at 03:02, after a shot at 02:58', (_, leave) => {
  beforeEach(async () => {
    rig.at = '2027-03-05T02:58:00-05:00';
    await openCamera();
    await shoot();
    await waitUntil('03:02');
    await leave();
  });

  test('says what it would cost, and the photo can still be saved', async () => {
    expect(screen.getByText(/your run resets/)).toBeTruthy();
    await press('Cancel');
    expect(route()).toBe('Camera');
    await leave();
    await press('Save photo');

    expect(dayOne().done).toContain('photo');
    expect(route()).toBe('Tabs');
  });

  test('destroys the capture and frees the day only on Discard', async () => {
    const destroy = jest.spyOn(rig.services.captures, 'destroy');
    expect(dayOne().closedAt).toBeUndefined();
    await press('Discard');

    expect(route()).toBe('Tabs');
    expect(destroy).toHaveBeenCalled();
    expect(dayOne().closedAt).toBeDefined();
  });
});

test('leaving during the face check asks too, and the question goes if a face is found', async () => {
  const verdict = gate<'face'>();
  rig.services.faceCheck.check = () => verdict.passed;
  await openCamera();
  await shoot();
  await press('Close camera');
  expect(screen.getByRole('button', { name: 'Save photo' })).toBeDisabled();

  await after(() => verdict.open('face'));
  expect(screen.queryByText('Discard this photo?')).toBeNull();
  await press('Close camera');
  expect(route()).toBe('Tabs');
});

test('a camera left open over 03:00 stops offering that day’s photo', async () => {
  await openCamera();
  await cameraSays('cameraReady');
  await waitUntil('03:00');

  expect(screen.getByText('This day has ended')).toBeTruthy();
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('Back to Today');
  expect(route()).toBe('Tabs');
});

test.each([
  [
    'Face visible — retake from the neck down',
    () => (rig.services.faceCheck.check = async () => 'face'),
  ],
  ['Too dark', () => (rig.services.captures.brightnessOf = async () => 3)],
])('"%s" is shown and spoken, and leaves only Retake', async (title, cause) => {
  cause();
  await openCamera();
  await shoot();
  expect(screen.getByText(title)).toBeTruthy();
  expect(announced).toHaveBeenCalledWith(expect.stringContaining(title));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await press('Retake');
  expect(screen.getByTestId('camera')).toBeTruthy();
});

test('the countdown, the check’s result and a failed save are spoken', async () => {
  rig.user.photoFiles.save = () => Promise.reject(new Error('No space.'));
  await openCamera();
  await press('Self-timer: off');
  await shoot();
  for (let second = 0; second < 3; second++)
    await after(() => jest.advanceTimersByTimeAsync(1000));
  await press('Save');

  expect(announced.mock.calls.flat()).toEqual([
    '3',
    '2',
    '1',
    'No face found',
    expect.stringContaining('Not saved'),
  ]);
});

test('the Day 1 guide shows unasked, unless that photo is on another phone', async () => {
  const guide = () => screen.queryByLabelText('Your Day 1 photo, as a guide');
  await openCamera();
  await shoot();
  await press('Save');
  await waitUntil('12:00');
  await after(() => navigation.navigate('Camera', { date: '2027-03-05' }));
  expect(guide()).toBeTruthy();

  const { challenge } = rig.user;
  await after(() =>
    challenge.update(latestOf(challenge).id, attempt => ({
      ...attempt,
      days: attempt.days.map(day => ({
        ...day,
        photo: day.photo && { ...day.photo, elsewhere: true },
      })),
    })),
  );
  expect(guide()).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();
});

test.each([
  ['cancelling', () => press('Cancel countdown')],
  ['closing', () => press('Close camera')],
  ['leaving the app', () => after(() => rig.background())],
  [
    'a camera fault',
    () => cameraSays('mountError', { message: 'Camera session was reset' }),
  ],
])('%s stops the countdown', async (_, interrupt) => {
  await openCamera();
  await press('Self-timer: off');
  await shoot();
  expect(screen.getByText('3')).toBeTruthy();
  await interrupt();
  await after(() => jest.advanceTimersByTime(3000));

  expect(takePicture).not.toHaveBeenCalled();
  expect(screen.queryByText('The camera took no picture')).toBeNull();
});

test('a refusal in Android’s dialog is asked once, and a grant in Settings starts the camera', async () => {
  let permission: CameraPermission = 'askable';
  let dialogs = 0;
  const openSettings = jest.fn();
  rig.services.camera = {
    openSettings,
    readPermission: async () => permission,
    async ask() {
      if (permission === 'granted') return true;
      dialogs += 1;
      permission = 'denied';
      return false;
    },
  };
  await openCamera();
  await after(() => rig.foreground());
  expect(screen.getByText('Camera access is off')).toBeTruthy();
  expect(
    screen.getByText('Home, denied', { includeHiddenElements: true }),
  ).toBeTruthy();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  permission = 'granted';
  await after(() => rig.foreground());
  expect(screen.getByTestId('camera')).toBeTruthy();
  expect(dialogs).toBe(1);
});

test('a missing camera offers the other one', async () => {
  await openCamera();
  await cameraSays('mountError', {
    message:
      'Camera could not be started, it may be unavailable or in use by another app: No available camera can be found',
  });
  expect(screen.getByText('No camera found')).toBeTruthy();
  await press('Switch camera');
  expect(screen.getByTestId('camera').props.facing).toBe('back');
});

test('a camera that never starts is reported as busy, and one that starts is not', async () => {
  await openCamera();
  await after(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText('The camera is busy')).toBeTruthy();

  await press('Try again');
  await cameraSays('cameraReady');
  await after(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

import { CACHE, disk } from '../support/fakePhone';
import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState, Text, type AppStateStatus } from 'react-native';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { UserContext } from '../../src/contexts/UserContext';
import { useCameraAccess } from '../../src/hooks/useCameraAccess';
import type { RootRoutes } from '../../src/navigation/routes';
import { CameraScreen } from '../../src/screens/CameraScreen';
import { onForeground } from '../../src/services/foreground';
import type { Services } from '../../src/services/services';
import type { UserData } from '../../src/store/userData';
import { takePicture } from '../support/fakeCamera';
import { DAY_ONE, photosOf, PhotoRig, settle } from '../support/photoRig';

jest.mock('expo-camera', () => require('../support/fakeCamera'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@callstack/liquid-glass', () => ({ isLiquidGlassSupported: false }));

// The first render compiles much of React Native.
jest.setTimeout(60_000);

const Stack = createStackNavigator<RootRoutes>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
const request = Camera.requestCameraPermissionsAsync as jest.Mock;
let permission = { granted: true, canAskAgain: true };

const after = (event: () => unknown) =>
  act(async () => {
    event();
    await settle();
  });
const press = (name: string) =>
  after(() => fireEvent.press(screen.getByRole('button', { name })));
const becomes = (state: AppStateStatus) =>
  [...appStateListeners].forEach(listener => listener(state));
const cameraSays = (event: string, detail?: object) =>
  after(() => fireEvent(screen.getByTestId('camera'), event, detail));

function Home() {
  return <Text>{useCameraAccess().denied ? 'Home, denied' : 'Home'}</Text>;
}

async function openCamera() {
  const user = await new PhotoRig().open();
  const navigation = createNavigationContainerRef<RootRoutes>();
  render(
    <ServicesContext
      value={{ onForeground, playHaptic() {} } as unknown as Services}
    >
      <UserContext value={user as UserData}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: 'none' }}
          >
            <Stack.Screen name="Tabs" component={Home} />
            <Stack.Screen name="Camera" component={CameraScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </UserContext>
    </ServicesContext>,
  );
  await after(() => {});
  await after(() => navigation.navigate('Camera', { date: DAY_ONE }));
  await after(() => {});
  return { ...user, route: () => navigation.getCurrentRoute()?.name };
}

beforeEach(() => {
  jest.useFakeTimers();
  permission = { granted: true, canAskAgain: true };
  takePicture.mockClear();
  request.mockReset();
  (Camera.getCameraPermissionsAsync as jest.Mock).mockImplementation(
    async () => permission,
  );
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

test('a photo under review outlasts a trip to the background, and Save goes back', async () => {
  const { challenge, route } = await openCamera();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  await cameraSays('cameraReady');
  await press('Take photo');
  await after(() => (['background', 'active'] as const).forEach(becomes));
  await press('Save');

  expect(photosOf(challenge)).toMatchObject([{ faceCheck: 'clear' }]);
  expect(route()).toBe('Tabs');
  expect(request).not.toHaveBeenCalled();
});

test('closing during review destroys the capture', async () => {
  await openCamera();
  await cameraSays('cameraReady');
  await press('Take photo');
  expect(disk.under(CACHE)).toHaveLength(2);
  await press('Close camera');
  expect(disk.under(CACHE)).toEqual([]);
});

test.each([
  ['cancelling', () => press('Cancel countdown')],
  ['closing', () => press('Close camera')],
  ['leaving the app', () => after(() => becomes('background'))],
  [
    'a camera fault',
    () => cameraSays('mountError', { message: 'Camera session was reset' }),
  ],
])('%s stops the countdown', async (_, interrupt) => {
  await openCamera();
  await cameraSays('cameraReady');
  await press('Self-timer: off');
  await press('Take photo');
  expect(screen.getByText('3')).toBeTruthy();
  await interrupt();
  await after(() => jest.advanceTimersByTime(3000));

  expect(takePicture).not.toHaveBeenCalled();
  expect(screen.queryByText('The camera took no picture')).toBeNull();
});

test('a refusal in Android’s dialog is asked once, and a grant in Settings starts the camera', async () => {
  permission = { granted: false, canAskAgain: true };
  request.mockImplementation(async () => {
    becomes('background');
    await Promise.resolve();
    permission = { granted: false, canAskAgain: false };
    becomes('active');
    return permission;
  });
  await openCamera();
  await after(() => becomes('active'));
  expect(screen.getByText('Camera access is off')).toBeTruthy();
  expect(
    screen.getByText('Home, denied', { includeHiddenElements: true }),
  ).toBeTruthy();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  permission = { granted: true, canAskAgain: true };
  await after(() => becomes('active'));
  await after(() => {});
  expect(screen.getByTestId('camera')).toBeTruthy();
  expect(request).toHaveBeenCalledTimes(1);
});

test('a missing camera offers the other one', async () => {
  await openCamera();
  await cameraSays('mountError', {
    message:
      'Camera could not be started, it may be unavailable or in use by another app: No available camera can be found',
  });
  expect(screen.getByText('No camera found')).toBeTruthy();
  await press('Switch camera');
  await after(() => {});
  expect(screen.getByTestId('camera').props.facing).toBe('back');
});

test('a camera that never starts is reported as busy, and one that starts is not', async () => {
  await openCamera();
  await after(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByText('The camera is busy')).toBeTruthy();

  await press('Try again');
  await after(() => {});
  await cameraSays('cameraReady');
  await after(() => jest.advanceTimersByTime(10_000));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

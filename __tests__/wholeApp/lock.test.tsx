import {
  after,
  attempt,
  expectText,
  launch,
  liveRun,
  openTab,
  press,
  relaunch,
  rig,
  takePhoto,
} from '../support/wholeApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { daysWithPhotos } from '../../src/rules/photos';
import { gate } from '../support/accountRig';
import { owner } from '../support/fakeLock';

/** Every photo that is drawn, on screens that lie beneath too. */
const photosDrawn = () =>
  screen.UNSAFE_queryAllByType('ExpoImage' as never).length;
const unlock = () =>
  after(() => fireEvent.press(screen.getAllByLabelText('Unlock photos')[0]!));
const lockRow = () => screen.getByRole('switch', { name: /^Photo lock/ });
const offer = () => screen.queryByText('Lock your photos?');
const cancelling = () => (owner.answers = async () => 'cancels');
const passing = () => (owner.answers = async () => 'passes');

async function launchLocked(completeDays = 2) {
  await liveRun('soft', completeDays);
  await rig.user.profile.update({ photoLock: true });
  await launch();
}

test('the offer comes after the first photo, blocks nothing, and turns the lock on', async () => {
  await liveRun('soft', 0);
  await launch();
  expect(offer()).toBeNull();
  await takePhoto();
  await press(/^Read/, 'checkbox');

  cancelling();
  await press('Turn on the photo lock');
  expect(rig.user.profile.state.getState().photoLock).toBeFalsy();
  passing();
  await press('Turn on the photo lock');
  expect(offer()).toBeNull();

  await relaunch();
  await openTab('History');
  expect(photosDrawn()).toBe(0);
});

test('the offer is made once, and not while the phone has no passcode', async () => {
  owner.hasPasscode = false;
  await liveRun('soft', 0);
  await launch();
  await takePhoto();
  expect(offer()).toBeNull();

  owner.hasPasscode = true;
  await relaunch();
  expect(offer()).toBeOnTheScreen();
  await relaunch();
  expect(offer()).toBeNull();
});

test('no screen draws a photo until the prompt passes, and the checklist never asks', async () => {
  await launchLocked(5);
  await press(/^Read/, 'checkbox');
  expect(attempt().days.at(-1)?.done).toEqual(['read_10_pages']);
  await press(/^Progress photo/);
  expect(screen.getByRole('switch', { name: 'Day 1 guide' })).not.toBeChecked();
  expect(photosDrawn()).toBe(0);
  await press('Close camera');

  await openTab('Progress');
  await press(/^Day 5,/);
  expect(screen.getAllByLabelText('Unlock photos')).toHaveLength(2);
  await openTab('History');
  for (const page of ['Compare', 'Play', /^Day 2,/, /^Review Week 1/]) {
    await press(page);
    expect(screen.getAllByLabelText('Unlock photos')).not.toEqual([]);
    expect(photosDrawn()).toBe(0);
    await press(/^(Close|Back)$/);
  }
  expect(owner.prompts).toEqual([]);

  cancelling();
  await unlock();
  expect(photosDrawn()).toBe(0);
  passing();
  await unlock();
  expect(screen.queryByLabelText('Unlock photos')).toBeNull();
  expect(photosDrawn()).toBeGreaterThanOrEqual(5);

  await after(() => rig.background());
  expect(photosDrawn()).toBe(0);
});

test('the guide’s switch unlocks it, and a new photo is covered once the app has been left', async () => {
  await launchLocked();
  await press(/^Progress photo/);
  await press('Day 1 guide', 'switch');
  expect(screen.getByLabelText('Your Day 1 photo, as a guide')).toBeTruthy();

  await after(() => rig.background());
  await after(() => fireEvent(screen.getByTestId('camera'), 'cameraReady'));
  await press('Take photo');
  expect(screen.getByLabelText('The photo you just took')).toBeTruthy();
  await after(() => rig.background());
  expect(photosDrawn()).toBe(0);
});

test.each([
  ['passes', true],
  ['cancels', false],
] as const)(
  'when the app leaves the screen during a prompt that the user %s, photos still show: %s',
  async (answer, shown) => {
    await launchLocked();
    await openTab('History');
    await unlock();
    await press(/^Day 1,/);
    await press('Delete photo');
    const prompt = gate<typeof answer>();
    owner.answers = () => prompt.passed;
    await press('Delete photo');
    await press('Delete photo');
    await after(() => rig.background());
    await after(() => prompt.open(answer));

    expect(owner.prompts).toEqual(['Unlock your photos', 'Confirm the delete']);
    expect(photosDrawn() > 0).toBe(shown);
  },
);

test.each([
  {
    name: 'a photo',
    tab: 'History',
    steps: [/^Day 1,/, 'Delete photo'],
    confirm: 'Delete photo',
    isGone: () => daysWithPhotos(attempt()).length === 1,
  },
  {
    name: 'an attempt',
    tab: 'History',
    steps: [/^Delete attempt/],
    confirm: 'Delete attempt',
    isGone: () => attempt() === undefined,
  },
  {
    name: 'the account',
    tab: 'Settings',
    steps: ['Delete account'],
    confirm: 'Delete everything',
    isGone: () => rig.calls('DELETE /account').length > 0,
  },
])(
  'deleting $name asks, and a cancelled prompt deletes nothing',
  async ({ tab, steps, confirm, isGone }) => {
    await launchLocked();
    await openTab(tab);
    for (const step of steps) await press(step);
    cancelling();
    await press(confirm);
    expect(isGone()).toBe(false);

    passing();
    await press(confirm);
    expect(isGone()).toBe(true);
  },
);

test('turning the lock off asks too', async () => {
  await launchLocked();
  await openTab('Settings');
  cancelling();
  await press(/^Photo lock/, 'switch');
  expect(lockRow()).toBeChecked();

  passing();
  await press(/^Photo lock/, 'switch');
  expect(lockRow()).not.toBeChecked();
  await after(() => rig.background());
  await openTab('History');
  expect(photosDrawn()).toBe(2);
});

test('a removed passcode keeps no photo from its owner, and Settings says that the lock is not working', async () => {
  await launchLocked();
  owner.hasPasscode = false;
  await openTab('History');
  await unlock();
  expect(photosDrawn()).toBe(2);

  await openTab('Settings');
  expectText('Not working until this phone has a passcode again');
  await press(/^Photo lock/, 'switch');
  expectText('Set a passcode on this phone first');
});

test('a device with no lock says so, and hides nothing', async () => {
  rig.overrides.lock = null;
  await launchLocked();
  await openTab('History');
  expect(photosDrawn()).toBe(2);
  await openTab('Settings');
  expectText('A browser has no lock');
});

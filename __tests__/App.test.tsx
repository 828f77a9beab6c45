import {
  after,
  attempt,
  expectText,
  launch,
  liveRun,
  onDate,
  openTab,
  press,
  relaunch,
  rig,
  shootAndSave,
  takePhoto,
  tickAll,
  type,
  waitUntil,
} from './support/wholeApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useIconSets } from '../src/hooks/useIconSets';
import { EMAIL } from './support/accountRig';
import { system } from './support/fakeNotifications';
import { disk, mlKit, photoPrivacy } from './support/fakePhone';

test('from a fresh install through a score and a reset, to deleting the account', async () => {
  await launch();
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
  await press(/^Water/, 'checkbox');
  await press('Undo');
  await tickAll();
  expectText('Day 1 complete');
  expect(system.pending.size).toBe(1);
  // The app does without the icons if they fail to load, which would hide them from this test.
  expect(useIconSets.getState()).toBeDefined();

  for (const nth of [2, 3, 4, 5]) {
    await after(() => rig.foreground(onDate(nth)));
    await tickAll();
    await takePhoto();
  }
  await openTab('Progress');
  await press(/^Day 5,/);
  expectText('Waist');

  await relaunch(onDate(7, '09:00'));
  expectText('5 days done');
  await press('Close');
  await openTab('History');
  await press(/^Day 3,/);
  await press('Next');
  expect(screen.getByLabelText('Photo of Day 4')).toBeOnTheScreen();
  await press('Compare');
  expect(screen.getByLabelText(/^Divider between/)).toHaveAccessibilityValue({
    now: 50,
  });
  await press('Close');
  await press('Close');

  expect(disk.files.size).toBe(10);
  await openTab('Settings');
  await press('Daily reminder');
  await press('Delete account');
  await press('Delete everything');
  expectText('Send code');
  expect([disk.files.size, rig.records.size, rig.secrets.size]).toEqual([
    0, 0, 0,
  ]);
});

test('a Day 5 photo saved unchecked is scored once the detector recovers, with nothing done', async () => {
  await liveRun('soft', 4);
  await launch();
  const working = mlKit.detectFaces.getMockImplementation();
  mlKit.detectFaces.mockRejectedValue(new Error('Failed.'));
  await takePhoto();
  expect(attempt().scores).toMatchObject([{ failure: 'photo_not_cleared' }]);

  mlKit.detectFaces.mockImplementation(working);
  await waitUntil(onDate(5, '12:01'));
  expect(attempt().scores).toMatchObject([{ state: 'done' }]);
});

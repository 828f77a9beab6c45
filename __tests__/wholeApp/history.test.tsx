import {
  after,
  launch,
  liveRun,
  openTab,
  press,
  rig,
} from '../support/wholeApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { owner } from '../support/fakeLock';

test.each([
  ['Compare', /^Divider between/, 50, 60],
  ['Play', /^Place in the attempt/, 2, 1],
])(
  'the slider of %s has the adjustable trait, and a screen reader moves it',
  async (page, name, from, to) => {
    await liveRun('soft', 3);
    await launch();
    await openTab('History');
    await press(page);
    await after(() => {});
    const slider = () => screen.getByLabelText(name);
    expect(slider()).toHaveProp('accessibilityRole', 'adjustable');
    expect(slider()).toHaveAccessibilityValue({ now: from });

    const actionName = to > from ? 'increment' : 'decrement';
    await after(() =>
      fireEvent(slider(), 'accessibilityAction', {
        nativeEvent: { actionName },
      }),
    );
    expect(slider()).toHaveAccessibilityValue({ now: to });
  },
);

test('an unreadable record and a recovered photo are deleted only once the lock’s prompt passes', async () => {
  await liveRun('soft', 2);
  await liveRun('hard', 0);
  await rig.user.profile.update({ photoLock: true });
  const { storage } = rig.services;
  const keys = await storage.getAllKeys();
  const older = keys.find(key => key.endsWith('/attempt/1'))!;
  await storage.setItem(older, '?');
  await launch();
  await openTab('History');

  async function confirm(label: string, isThere: () => Promise<boolean>) {
    owner.answers = async () => 'cancels';
    await press(label);
    expect(await isThere()).toBe(true);
    owner.answers = async () => 'passes';
    await press(label);
    expect(await isThere()).toBe(false);
  }
  await press('Delete');
  await confirm(
    'Delete record',
    async () => (await storage.getItem(older)) === '?',
  );
  await press(/^Recovered/);
  await press('Delete photo');
  await confirm(
    'Delete photo',
    async () => (await rig.user.photoFiles.list()).length === 2,
  );
});

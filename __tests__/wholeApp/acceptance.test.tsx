// The specification's acceptance checks that rest on the phone's own code.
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
  takePhoto,
  tickAll,
  waitUntil,
} from '../support/wholeApp';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { standingOf } from '../../src/rules/standing';
import { system } from '../support/fakeNotifications';

const standing = () => standingOf(attempt());
const task = (name: string) =>
  screen.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const tap = (name: string) => after(() => fireEvent.press(task(name)));

test('check 3: Hard, on Day 4 with one task open, resets at 03:00', async () => {
  await liveRun('hard', 3);
  await launch();
  await takePhoto();
  await tickAll();
  await tap('Read');
  await waitUntil(onDate(5, '02:59'));
  expect(standing().state).toBe('active');

  await waitUntil(onDate(5, '03:00'));
  expectText(/reset on Day 4/);
  expectText('Left open: Read');
  expect(screen.getByRole('button', { name: /^Start again/ })).toBeEnabled();
  expect(standing().state).toBe('reset');
});

test('check 4: Medium graces one miss and keeps the streak, and resets on a second that week', async () => {
  await liveRun('medium', 2);
  await launch();
  await waitUntil(onDate(4));
  expectText('Grace used');
  expect(attempt().days[2]).toMatchObject({ graced: true });
  expect(standing()).toMatchObject({ state: 'active', streak: 2 });
  await press('Resume');

  await waitUntil(onDate(5));
  expectText(/reset on Day 4/);
  expect(standing().state).toBe('reset');
});

test('check 5: Soft pauses on Day 10, and a complete day moves it to Day 11', async () => {
  await liveRun('soft', 9);
  await launch();
  await waitUntil(onDate(11));
  await press('Resume');
  expectText(/Paused/);
  expect(standing()).toMatchObject({ state: 'paused', currentDay: 10 });

  await tickAll();
  await takePhoto();
  expectText('Day 10 complete');
  expect(standing()).toMatchObject({ state: 'active', currentDay: 11 });
});

test('check 6: water ticked at 02:30 belongs to the date before', async () => {
  await liveRun('hard', 0);
  await launch(onDate(2, '02:30'));
  await tap('Water');
  await relaunch();

  expect(task('Water')).toBeChecked();
  expect(attempt().days).toMatchObject([
    { date: '2027-03-04', done: ['water_3785ml'] },
  ]);
});

test('check 7: Undo unticks Read, and leaves no entry', async () => {
  await liveRun('hard', 0);
  await launch();
  await tap('Read');
  expect(task('Read')).toBeChecked();
  await press('Undo');
  await relaunch();

  expect(task('Read')).not.toBeChecked();
  expect(attempt().undo).toEqual([]);
});

/** The March dates of the photos drawn in each week on screen. */
function photosByWeek() {
  return Object.fromEntries(
    screen.getAllByLabelText(/^Week \d$/).map(week => [
      week.props['aria-label'],
      within(week)
        .UNSAFE_queryAllByType('ExpoImage' as never)
        .map(({ props }) => /_2027-03-(\d\d)_/.exec(props.source.uri)?.[1]),
    ]),
  );
}

test('check 11: History groups each attempt’s photos by week', async () => {
  await liveRun('hard', 8);
  await liveRun('soft', 2);
  await launch();
  await openTab('History');
  expect(photosByWeek()).toEqual({ 'Week 1': ['12', '13'] });

  await press(/^Soft/);
  await press(/^Hard/);
  expect(photosByWeek()).toEqual({
    'Week 1': ['04', '05', '06', '07', '08', '09', '10'],
    'Week 2': ['11'],
  });
});

test('check 12: a day complete at 18:00 gets no reminder at 19:00, and the next day gets its own', async () => {
  system.granted = true;
  await liveRun('soft', 0);
  await rig.user.profile.update({ reminderHour: 19 });
  await launch(onDate(1, '18:00'));
  const due = [...system.pending.values()].map(({ at }) => at);
  expect(due).toContain(Date.parse(onDate(1, '19:00')));

  await tickAll();
  await takePhoto();
  system.deliverUpTo(Date.parse(onDate(2, '23:00')));
  expect(system.delivered).toEqual([Date.parse(onDate(2, '19:00'))]);
});

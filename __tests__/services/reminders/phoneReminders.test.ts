import { Platform } from 'react-native';
import { latestDay } from '../../../src/rules/days';
import { togglesOf } from '../../../src/rules/modes';
import { wallClock } from '../../../src/rules/wallClock';
import { formatHour } from '../../../src/constants/wording';
import { openDeviceNotifier } from '../../../src/services/reminders/deviceNotifier';
import {
  startRun,
  suggestedPlan,
  waitForFullDay,
} from '../../../src/store/account/starting';
import { sampleAttempt } from '../../../samples/sampleAttempt';
import { AccountRig, settle } from '../../support/accountRig';
import { latestOf, PHOTO } from '../../support/challengeRig';
import { system } from '../../support/fakeNotifications';

jest.mock('expo-notifications', () =>
  require('../../support/fakeNotifications'),
);
jest.useFakeTimers();

let rig: AccountRig;

function local(instant: number): string {
  const { date, hour, minute } = wallClock({ now: instant, zone: rig.zone });
  return `${date.slice(5)} ${formatHour(hour, minute)}`;
}

const instants = () =>
  [...system.pending.values()].map(({ at }) => at).sort((a, b) => a - b);
const words = () =>
  [...system.pending.values()]
    .sort((a, b) => a.at - b.at)
    .map(({ text }) => text);
const pending = () => instants().map(local);
const today = () => latestDay(latestOf(rig.user.challenge)).date;

async function start(at = rig.at, zone = rig.zone): Promise<void> {
  Object.assign(rig, { at, zone });
  await rig.startRun();
  await rig.user.reminders.askPermission();
  await settle();
}

async function setHour(reminderHour: number): Promise<void> {
  await rig.user.profile.update({ reminderHour });
  await settle();
}

async function passTo(at: string): Promise<void> {
  system.deliverUpTo(Date.parse(at));
  await rig.foreground(at);
}

async function completeToday(): Promise<void> {
  const { challenge } = rig.user;
  const shot = challenge.fireShutter(today());
  if (typeof shot === 'string') throw new Error(shot);
  await shot.save(PHOTO, 'clear');
  for (const task of togglesOf(latestOf(challenge).rules))
    challenge.toggle(today(), task);
  await settle();
}

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    rig = new AccountRig(openDeviceNotifier);
    system.reset(() => Date.parse(rig.at));
  });
  afterEach(() => expect(rig.reports).toEqual([]));

  describe('permission', () => {
    test('is not asked before Start, and only once', async () => {
      await rig.startRun();
      expect([system.prompts, pending()]).toEqual([0, []]);
      await rig.user.reminders.askPermission();
      await rig.user.reminders.askPermission();
      await settle();
      expect([system.prompts, pending()[0]]).toEqual([1, '03-04 19:00']);
    });

    test('refused gives no reminder and no second prompt, until it is allowed in the settings', async () => {
      system.userAllows = false;
      await start();
      await rig.user.reminders.askPermission();
      expect([system.prompts, pending()]).toEqual([1, []]);
      expect(rig.user.reminders.state.getState().permission).toBe('denied');

      system.granted = true;
      await rig.foreground();
      expect(pending()).toHaveLength(60);
      system.granted = false;
      await rig.foreground();
      expect(pending()).toEqual([]);
    });

    test('that cannot be asked is reported, and does not stop a Start', async () => {
      await rig.startRun();
      jest
        .spyOn(rig.services.reminders, 'askPermission')
        .mockRejectedValueOnce('fault');
      await rig.user.reminders.askPermission();
      expect(rig.reports.splice(0)).toEqual(['fault']);
    });
  });

  describe('the plan', () => {
    test('is one a date for 60 dates, shown in the foreground too, with no day number', async () => {
      await start();
      expect(new Set(pending()).size).toBe(60);
      expect([pending()[0], pending()[59]]).toEqual([
        '03-04 19:00',
        '05-02 19:00',
      ]);
      expect(pending().every(time => time.endsWith('19:00'))).toBe(true);
      expect(
        [...system.pending.values()].map(({ text }) => text).join(),
      ).not.toMatch(/\d/);
      expect(system.showsInForeground).toBe(true);
    });

    test('leaves out an hour that has passed', async () => {
      await start('2027-03-04T19:00:00-05:00');
      expect(pending()[0]).toBe('03-05 19:00');
    });

    test('is topped up on foreground, touching only what differs', async () => {
      await start();
      system.scheduled = system.cancelled = 0;
      await passTo('2027-03-06T12:00:00-05:00');
      expect([pending()[0], pending()[59]]).toEqual([
        '03-06 19:00',
        '05-04 19:00',
      ]);
      // Two new dates, and new words for the one that is now today.
      expect([system.scheduled, system.cancelled]).toEqual([3, 0]);
    });

    test('is all scheduled again at a cold start', async () => {
      await start();
      system.forceStop();
      await rig.launch();
      expect(
        [...system.pending.values()].filter(({ armed }) => armed),
      ).toHaveLength(60);
    });

    test('follows a change of zone', async () => {
      await start();
      rig.zone = 'America/Los_Angeles';
      await rig.foreground();
      expect(instants()[0]).toBe(Date.parse('2027-03-04T19:00:00-08:00'));
      expect(pending()).toHaveLength(60);
    });

    test('names what is left today, and follows each tick with one call to the system', async () => {
      await start();
      expect(words()[0]).toBe(
        'Still to do today Workout, Water, Read and Progress photo',
      );
      const { challenge } = rig.user;
      challenge.writeNote(today(), 'Private');
      system.scheduled = system.cancelled = 0;
      challenge.toggle(today(), 'workout');
      await settle();
      expect(words().slice(0, 2)).toEqual([
        'Still to do today Water, Read and Progress photo',
        'Today’s checklist is waiting There is still time to finish the day.',
      ]);
      expect([system.scheduled, system.cancelled]).toEqual([1, 0]);
      challenge.undo(today());
      await settle();
      expect(words()[0]).toContain('Workout');
      await passTo('2027-03-05T12:00:00-05:00');
      expect(words()[0]).toContain('Still to do today');
    });

    test('sends no second reminder for a tick made after the first', async () => {
      await start();
      rig.at = '2027-03-04T19:00:30-05:00';
      system.deliverUpTo(Date.parse(rig.at));
      rig.user.challenge.toggle(today(), 'workout');
      await settle();
      expect(pending()[0]).toBe('03-05 19:00');
    });

    test('is not made again for a tap that completes nothing', async () => {
      await start();
      const reads = jest.spyOn(rig.services.reminders, 'schedule');
      const cancels = jest.spyOn(rig.services.reminders, 'cancelToday');
      rig.user.challenge.toggle(today(), 'workout');
      await settle();
      expect([...reads.mock.calls, ...cancels.mock.calls]).toEqual([]);
    });

    test('that failed half-way is finished on the next foreground', async () => {
      await start();
      jest
        .spyOn(system, 'now')
        .mockReturnValueOnce(0)
        .mockReturnValueOnce(Infinity);
      await setHour(20);
      expect([pending().length, rig.reports.splice(0).length]).toEqual([1, 1]);
      await rig.foreground();
      expect(pending()).toHaveLength(60);
    });
  });

  describe('completing a day', () => {
    test('check 12: at 18:00 gives no notification at 19:00, and cancels no other', async () => {
      await start('2027-03-04T18:00:00-05:00');
      const later = pending().slice(1);
      await completeToday();
      expect(pending()).toEqual(later);
      await rig.launch();
      await passTo('2027-03-05T19:30:00-05:00');
      expect(system.delivered.map(local)).toEqual(['03-05 19:00']);
    });

    test('and undoing it brings the reminder back', async () => {
      await start();
      await completeToday();
      rig.user.challenge.undo(today());
      await settle();
      expect(pending()[0]).toBe('03-04 19:00');
    });

    test('also cancels that of a date lost to a flight', async () => {
      await start('2027-03-04T13:00:00-10:00', 'Pacific/Honolulu');
      rig.zone = 'Pacific/Auckland';
      await rig.foreground();
      expect([today(), pending()[0]]).toEqual(['2027-03-04', '03-05 19:00']);
      await completeToday();
      expect(pending()[0]).toBe('03-06 19:00');
    });
  });

  describe('the hour', () => {
    // Android may deliver an hour late, and 03:00 would be too late.
    const twoOClock = platform === 'ios' ? '02:00' : '01:30';

    test.each([0, 1, 2])(
      '%i fires the next morning, for the day that is ending',
      async hour => {
        await start();
        await setHour(hour);
        const time = hour === 2 ? twoOClock : `0${hour}:00`;
        expect(pending()[0]).toBe(`03-05 ${time}`);
        await completeToday();
        expect(pending()[0]).toBe(`03-06 ${time}`);
      },
    );

    test('that does not exist fires an hour earlier', async () => {
      await start('2027-03-12T12:00:00-05:00');
      await setHour(2);
      expect(pending().slice(0, 3)).toEqual([
        `03-13 ${twoOClock}`,
        platform === 'ios' ? '03-14 01:00' : '03-14 00:30',
        `03-15 ${twoOClock}`,
      ]);
    });

    test('that occurs twice fires once', async () => {
      await start('2027-11-06T12:00:00-04:00');
      await setHour(1);
      await passTo('2027-11-07T01:30:00-04:00');
      await passTo('2027-11-07T12:00:00-05:00');
      expect(system.delivered).toEqual([
        Date.parse('2027-11-07T01:00:00-04:00'),
      ]);
    });

    test('changed after today’s reminder gives no second one, even across a restart', async () => {
      await start();
      await passTo('2027-03-04T19:30:00-05:00');
      await setHour(21);
      await rig.launch();
      await setHour(22);
      await passTo('2027-03-05T23:00:00-05:00');
      expect(system.delivered.map(local)).toEqual([
        '03-04 19:00',
        '03-05 22:00',
      ]);
    });

    test('changed before today’s reminder moves it', async () => {
      await start();
      await setHour(21);
      await passTo('2027-03-04T23:00:00-05:00');
      expect(system.delivered.map(local)).toEqual(['03-04 21:00']);
    });

    test('comes back for every date once a clock set ahead is corrected', async () => {
      await start();
      await rig.foreground('2027-03-08T20:00:00-05:00');
      await rig.foreground('2027-03-04T12:00:00-05:00');
      expect([pending()[0], pending().length]).toEqual(['03-04 19:00', 60]);
    });
  });

  describe('a waiting start', () => {
    async function waitAt(hour: number): Promise<void> {
      rig.at = '2027-03-04T22:00:00-05:00';
      await rig.launch();
      await rig.signIn();
      await rig.user.billing.purchase('yearly');
      waitForFullDay(rig.user, { mode: 'medium', targets: {}, hour });
      await rig.user.reminders.askPermission();
      await settle();
    }

    test.each([
      [17, '03-05 17:00'],
      [19, '03-05 09:00'],
      [1, '03-05 09:00'],
    ])(
      'with the hour %i gets one reminder, on %s, in time for a full day',
      async (hour, time) => {
        await waitAt(hour);
        expect(words()).toEqual([expect.stringMatching(/^Start Medium today/)]);
        await passTo('2027-03-09T12:00:00-05:00');
        expect([system.delivered.map(local), pending()]).toEqual([[time], []]);
      },
    );

    test('that is started before its reminder gets the checklist’s in its place', async () => {
      await waitAt(17);
      await passTo('2027-03-05T08:00:00-05:00');
      startRun(rig.user, suggestedPlan(rig.user, 'medium'), undefined);
      await settle();
      expect(pending()[0]).toBe('03-05 17:00');
      expect(words()[0]).toContain('Still to do today');
    });

    test('beside a live run adds no second reminder, and moves none', async () => {
      await start();
      const before = pending();
      waitForFullDay(rig.user, { mode: 'hard', targets: {}, hour: 8 });
      await settle();
      expect(pending()).toEqual(before);
    });
  });

  describe('there is none', () => {
    test('past the date on which the run would reset', async () => {
      await start();
      const { challenge } = rig.user;
      challenge.start('medium', latestOf(challenge).id);
      await settle();
      expect(pending()).toEqual(['03-04 19:00', '03-05 19:00']);
      challenge.start('hard', latestOf(challenge).id);
      await settle();
      expect(pending()).toEqual(['03-04 19:00']);
      await completeToday();
      expect(pending()).toEqual(['03-05 19:00']);
    });

    test('after a reset, until the next attempt', async () => {
      await start();
      const { challenge } = rig.user;
      challenge.start('hard', latestOf(challenge).id);
      await passTo('2027-03-05T12:00:00-05:00');
      expect(pending()).toEqual([]);
      challenge.start('hard', latestOf(challenge).id);
      await settle();
      expect(pending()[0]).toBe('03-05 19:00');
    });

    test('once the final day is complete', async () => {
      await start();
      const { challenge } = rig.user;
      const lastDay = sampleAttempt({
        mode: 'soft',
        startDate: '2026-12-20',
        days: `${'c'.repeat(74)}-`,
        zone: rig.zone,
      });
      await challenge.update(latestOf(challenge).id, () => lastDay);
      await settle();
      expect(pending()[0]).toBe('03-04 19:00');
      await completeToday();
      expect(pending()).toEqual([]);
    });

    test('after signing out', async () => {
      await start();
      await rig.session.signOut();
      expect(pending()).toEqual([]);
    });

    test('past the end of a cancelled plan, or after it', async () => {
      await start();
      await rig.user.billing.setRenewal(false);
      await settle();
      expect(pending().at(-1)).toBe('03-10 19:00');
      await passTo('2027-03-11T13:00:00-05:00');
      expect(pending()).toEqual([]);
      await rig.user.billing.purchase('monthly');
      await settle();
      expect(pending()).toHaveLength(60);
    });
  });
});

import * as fc from 'fast-check';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  shiftDate,
} from '../../src/rules/calendar';
import { catchUp } from '../../src/rules/catchUp';
import {
  refusalFor,
  toggleTask,
  UNDO_DEPTH,
  undoLast,
} from '../../src/rules/checklist';
import {
  dayOn,
  dayStatus,
  isClosed,
  latestDay,
  openDay,
  tasksLeft,
} from '../../src/rules/days';
import { closingOf } from '../../src/rules/deadline';
import { beginAttempt } from '../../src/rules/lifecycle';
import type { Attempt } from '../../src/rules/model';
import { MODE_KEYS, togglesOf } from '../../src/rules/modes';
import { removePhoto, setPhoto } from '../../src/rules/photos';
import { isLive, standingOf } from '../../src/rules/standing';
import {
  challengeDate,
  endOfDate,
  wallClock,
  type Moment,
} from '../../src/rules/wallClock';
import { daysByWeek } from '../../src/rules/weeks';

const check = <Args>(property: fc.IProperty<Args>) =>
  fc.assert(property, { seed: 75, numRuns: 400 });

// Zones whose clocks change at, across or far from 03:00, and both sides of the date line.
const ODD_ZONES = [
  'America/New_York',
  'Europe/Helsinki',
  'Europe/Berlin',
  'Pacific/Chatham',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Antarctica/Troll',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/St_Johns',
];
const zones = fc.oneof(
  fc.constantFrom(...ODD_ZONES),
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
);
const instants = fc
  .integer({ min: 0, max: 730 * 24 * 60 })
  .map(minutes => Date.UTC(2027, 0, 1) + minutes * MINUTE_MS);
const modes = fc.constantFrom(...MODE_KEYS);
const starts = fc.record({ mode: modes, now: instants, zone: zones });
const actions = fc.constantFrom(
  'finish',
  'finish',
  'finish',
  'toggle',
  'undo',
  'photo',
  'delete',
  'open',
);
const stay = fc.record({
  hours: fc.integer({ min: 0, max: 30 }),
  action: actions,
  pick: fc.nat(),
});
const wander = fc.record({
  hours: fc.oneof(
    { weight: 9, arbitrary: fc.integer({ min: 0, max: 26 }) },
    { weight: 1, arbitrary: fc.integer({ min: -120, max: 120 }) },
  ),
  action: actions,
  pick: fc.nat(),
  zone: fc.option(zones, { freq: 2, nil: undefined }),
  serverHours: fc.option(fc.integer({ min: -50, max: 50 }), {
    freq: 2,
    nil: undefined,
  }),
});
const life = <Step>(step: fc.Arbitrary<Step>) =>
  fc.array(step, { minLength: 10, maxLength: 60 });

const begin = ({ mode, ...moment }: Moment & Pick<Attempt, 'mode'>) =>
  beginAttempt({ id: 'a', sequence: 1, mode }, moment);

function act(
  attempt: Attempt,
  action: string,
  pick: number,
  moment: Moment,
): Attempt {
  const day = latestDay(attempt);
  if (action === 'open' || refusalFor(attempt, day.date, moment))
    return attempt;
  const toggles = togglesOf(attempt.rules);
  const shoot = (before: Attempt) =>
    setPhoto(before, {
      file: `${day.date}_${pick}`,
      takenAt: moment.now,
      widthPx: 3,
      heightPx: 4,
      faceCheck: 'clear',
      uploadState: 'pending',
    });
  if (action === 'toggle')
    return toggleTask(attempt, toggles[pick % toggles.length]!, moment.now);
  if (action === 'undo') return undoLast(attempt);
  if (action === 'photo') return shoot(attempt);
  if (action === 'delete') return removePhoto(attempt, day.date);
  return tasksLeft(attempt.rules, day).reduce(
    (current, task) =>
      task === 'photo' ? shoot(current) : toggleTask(current, task, moment.now),
    attempt,
  );
}

test.each(ODD_ZONES)(
  'every date of a year in %s ends the moment its challenge date first changes',
  zone => {
    for (
      let date = '2027-01-01';
      date < '2028-01-01';
      date = shiftDate(date, 1)
    ) {
      const now = endOfDate(date, zone);
      expect(challengeDate({ now, zone })).toBe(shiftDate(date, 1));
      const earlier = [1, 15 * MINUTE_MS, 40 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS];
      expect(earlier.map(ms => challengeDate({ now: now - ms, zone }))).toEqual(
        earlier.map(() => date),
      );
      expect(wallClock({ now, zone }).hour).toBeGreaterThanOrEqual(3);
    }
  },
);

test('in one zone, catching up in one go equals catching up every few hours', () => {
  check(
    fc.property(
      starts,
      life(stay),
      fc.integer({ min: 0, max: 40 * 24 }),
      (start, steps, hoursAway) => {
        const { zone } = start;
        let { now } = start;
        let inOneGo = begin(start);
        let bitByBit = inOneGo;
        for (const { hours, action, pick } of [
          ...steps,
          { hours: hoursAway, action: 'open', pick: 0 },
        ]) {
          const until = now + hours * HOUR_MS;
          for (; now < until; now += 7 * HOUR_MS)
            bitByBit = catchUp(bitByBit, { now, zone });
          now = until;
          inOneGo = act(catchUp(inOneGo, { now, zone }), action, pick, {
            now,
            zone,
          });
          bitByBit = act(catchUp(bitByBit, { now, zone }), action, pick, {
            now,
            zone,
          });
        }
        expect(bitByBit).toEqual(inOneGo);
        inOneGo.days.forEach((day, index) => {
          expect(day.date).toBe(shiftDate(inOneGo.startDate, index));
          expect(day.closedAt ?? day.deadline).toBe(endOfDate(day.date, zone));
        });
      },
    ),
  );
});

describe('through flights and wrong clocks', () => {
  function eachCatchUp(
    inspect: (
      before: Attempt,
      after: Attempt,
      moment: Moment,
      serverNow?: number,
    ) => void,
  ) {
    check(
      fc.property(starts, life(wander), (start, steps) => {
        let attempt = begin(start);
        let moment: Moment = start;
        for (const { hours, zone, serverHours, action, pick } of steps) {
          moment = {
            now: moment.now + hours * HOUR_MS,
            zone: zone ?? moment.zone,
          };
          const serverNow =
            serverHours === undefined
              ? undefined
              : moment.now + serverHours * HOUR_MS;
          const caughtUp = catchUp(attempt, moment, serverNow);
          inspect(attempt, caughtUp, moment, serverNow);
          attempt = act(caughtUp, action, pick, moment);
        }
      }),
    );
  }

  test('dates never repeat, and the counts agree with the logs', () => {
    eachCatchUp((_, attempt) => {
      const dates = attempt.days.map(day => day.date);
      expect(dates).toEqual([...new Set(dates)].sort());
      expect(attempt.days.slice(0, -1).every(isClosed)).toBe(true);
      const counted = attempt.days.map(
        day => dayStatus(attempt.rules, day) !== 'missed',
      );
      expect(attempt.days.map(day => day.dayNumber)).toEqual(
        counted.map(
          (__, index) => 1 + counted.slice(0, index).filter(Boolean).length,
        ),
      );
      const graces = daysByWeek(attempt).map(
        week => week.filter(day => day.graced).length,
      );
      expect(Math.max(...graces)).toBeLessThanOrEqual(
        attempt.rules.gracesPerWeek,
      );
      expect(!!openDay(attempt)).toBe(isLive(attempt));
    });
  });

  test('a second catch-up finds nothing to do', () => {
    eachCatchUp((_, after, moment, serverNow) =>
      expect(catchUp(after, moment, serverNow)).toBe(after),
    );
  });

  test('no day closes before its promised deadline, and no tick or photo is lost', () => {
    eachCatchUp((before, after) => {
      expect(
        after.days.filter(day => (day.closedAt ?? Infinity) < day.deadline),
      ).toEqual([]);
      for (const { date, done, photo } of before.days.filter(
        day => day.done.length > 0,
      )) {
        expect([dayOn(after, date)?.done, dayOn(after, date)?.photo]).toEqual([
          done,
          photo,
        ]);
      }
    });
  });

  test('closed days change only by the two withdrawals', () => {
    const seen = { lateZone: 0, clockAhead: 0 };
    eachCatchUp((before, after, { now, zone }, serverNow) => {
      const changed = before.days.find(
        day => isClosed(day) && dayOn(after, day.date) !== day,
      );
      if (!changed) return;
      if (now < changed.closedAt!) {
        seen.clockAhead += 1;
        expect(serverNow).toBeLessThan(changed.closedAt!);
      } else {
        seen.lateZone += 1;
        expect(dayStatus(before.rules, changed)).not.toBe('complete');
        expect(closingOf(changed, zone).closesAt).toBeGreaterThan(now);
      }
    });
    expect(Math.min(seen.lateZone, seen.clockAhead)).toBeGreaterThan(5);
  });
});

test('a traveller who does each day within twelve hours of its opening is never reset', () => {
  check(
    fc.property(
      instants,
      zones,
      fc.array(fc.option(zones, { freq: 2, nil: undefined }), {
        minLength: 20,
      }),
      (now, home, flights) => {
        let moment = { now, zone: home };
        let attempt = act(
          begin({ mode: 'hard', ...moment }),
          'finish',
          0,
          moment,
        );
        for (const flight of flights) {
          const zone = flight ?? moment.zone;
          moment = {
            zone,
            now: closingOf(latestDay(attempt), zone).closesAt + DAY_MS / 2 - 1,
          };
          attempt = act(catchUp(attempt, moment), 'finish', 0, moment);
        }
        expect(standingOf(attempt)).toMatchObject({
          state: 'active',
          streak: flights.length + 1,
        });
      },
    ),
  );
});

test('undo inverts the last ten toggles, one by one, and no more', () => {
  check(
    fc.property(
      starts,
      fc.array(fc.nat(), { minLength: 1, maxLength: 25, size: 'max' }),
      (start, picks) => {
        const history = [begin(start)];
        for (const pick of picks)
          history.unshift(act(history[0]!, 'toggle', pick, start));
        const ticks = (attempt: Attempt) => [...latestDay(attempt).done].sort();
        let attempt = history[0]!;
        for (const earlier of history.slice(1, UNDO_DEPTH + 1)) {
          attempt = undoLast(attempt);
          expect(ticks(attempt)).toEqual(ticks(earlier));
        }
        expect(undoLast(attempt)).toBe(attempt);
      },
    ),
  );
});

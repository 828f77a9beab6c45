import { DAY_MS, HOUR_MS } from '../../src/rules/calendar';
import {
  entitlementAt,
  lapsesSoon,
  newPurchase,
} from '../../src/rules/subscription';

// Local noon, as periods are counted on the phone's own calendar.
const noon = (date: string) => new Date(`${date}T12:00:00`).getTime();
const BOUGHT = noon('2027-01-24');
const first = newPurchase('monthly', null, BOUGHT);

test('a first purchase is a trial for exactly seven days, and then converts', () => {
  const converts = BOUGHT + 7 * DAY_MS;
  expect(entitlementAt(first, converts - 1)).toMatchObject({
    active: true,
    trial: true,
    expiresAt: converts,
  });
  expect(entitlementAt(first, converts)).toMatchObject({
    active: true,
    trial: false,
  });
});

test('a later purchase has no trial', () => {
  expect(
    entitlementAt(newPurchase('yearly', first, BOUGHT), BOUGHT),
  ).toMatchObject({
    trial: false,
    expiresAt: noon('2028-01-24'),
  });
});

test.each([
  ['2027-02-01', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
  ['2028-02-10', '2028-02-29'],
  ['2061-07-01', '2061-07-31'],
])(
  'a monthly plan paid from the 31st, on %s, renews on %s',
  (date, renewal) => {
    expect(entitlementAt(first, noon(date))).toMatchObject({
      active: true,
      expiresAt: noon(renewal),
    });
  },
);

test('a clock set before the purchase locks nobody out', () => {
  expect(
    entitlementAt(newPurchase('monthly', first, BOUGHT), noon('2001-01-01'))
      .active,
  ).toBe(true);
});

test('a cancelled plan warns for its last 48 hours, and lapses at its end', () => {
  const endsAt = noon('2027-02-28');
  const at = (now: number) => {
    const entitlement = entitlementAt({ ...first, endsAt }, now);
    return [entitlement.active, lapsesSoon(entitlement, now)];
  };
  expect(at(endsAt - 48 * HOUR_MS - 1)).toEqual([true, false]);
  expect(at(endsAt - 48 * HOUR_MS)).toEqual([true, true]);
  expect(at(endsAt)).toEqual([false, false]);
  expect(lapsesSoon(entitlementAt(first, endsAt - 1), endsAt - 1)).toBe(false);
});

import { challengeDate, endOfDate, wallClock } from '../../src/rules/wallClock';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['00:30', 0, '2027-01-10'],
  ['02:59', 2, '2027-01-10'],
  ['11:00', 11, '2027-01-11'],
  ['12:30', 12, '2027-01-11'],
  ['14:00', 14, '2027-01-11'],
])(
  'an iPhone that formats %s with AM or PM, whatever it is asked, reads the same',
  (time, hour, date) => {
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) =>
          new DateTimeFormat(locale, { ...options, hourCycle: 'h12' }),
      );
    // No other test uses this zone, whose formatter is kept.
    const moment = {
      now: Date.parse(`2027-01-11T${time}:00+09:00`),
      zone: 'Asia/Tokyo',
    };
    expect([wallClock(moment).hour, challengeDate(moment)]).toEqual([
      hour,
      date,
    ]);
  },
);

test.each([
  ['GMT+05:30', '+05:30'],
  ['GMT+0530', '+05:30'],
  ['GMT-3', '-03:00'],
  ['UTC-09:30', '-09:30'],
  ['+01:00', '+01:00'],
  // A named zone, whose sign is the other way round.
  ['Etc/GMT+5', '-05:00'],
])('the day ends at 03:00 in the zone %s', (zone, offset) => {
  const end = Date.parse(`2027-01-12T03:00:00${offset}`);
  expect(endOfDate('2027-01-11', zone)).toBe(end);
  expect([end - 1, end].map(now => challengeDate({ now, zone }))).toEqual([
    '2027-01-11',
    '2027-01-12',
  ]);
});

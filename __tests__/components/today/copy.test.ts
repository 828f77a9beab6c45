import { sampleAttempt } from '../../../samples/sampleAttempt';
import {
  missedDates,
  missHeadline,
  missNotes,
} from '../../../src/components/today/missCopy';
import { statusCopy } from '../../../src/components/today/statusCopy';
import { HOUR_MS } from '../../../src/rules/calendar';
import { catchUp } from '../../../src/rules/catchUp';
import { missReportOf } from '../../../src/rules/missedDays';
import type { Mode } from '../../../src/rules/modes';

const run = (mode: Mode, days: string) =>
  sampleAttempt({ mode, startDate: '2027-01-11', days, zone: 'UTC' });
const moment = (at: string, zone = 'UTC') => ({
  now: Date.parse(`2027-01-${at}:00Z`),
  zone,
});

test.each([
  [
    'hard',
    'c-',
    '12T09:00',
    'Active · closes at 03:00',
    'A miss tonight resets you to Day 1.',
  ],
  [
    'medium',
    'c-',
    '12T09:00',
    'Active · closes at 03:00',
    'A miss tonight uses this week’s grace.',
  ],
  [
    'medium',
    'c--',
    '13T09:00',
    'Active · closes at 03:00',
    'A miss tonight resets you to Day 1.',
  ],
  [
    'winter',
    'c--',
    '13T09:00',
    'Paused · closes at 03:00',
    'Complete Day 2 to carry on.',
  ],
  [
    'hard',
    'ct',
    '13T01:15',
    '1 h 45 min left · closes at 03:00',
    'A miss tonight resets',
  ],
  [
    'soft',
    'cc',
    '12T23:00',
    'Day 2 complete',
    'Next is Day 3, which opens at 03:00.',
  ],
  [
    'soft',
    'cccp',
    '11T09:00',
    'This phone’s clock is or was wrong',
    'clear this day’s ticks and photo, then go online',
  ],
] as const)('%s %s on the %s reads "%s"', (mode, days, at, title, detail) => {
  expect(statusCopy(run(mode, days), moment(at))).toMatchObject({
    title,
    detail: expect.stringContaining(detail),
  });
});

test('a deadline kept from another zone is given in this one', () => {
  expect(
    statusCopy(run('hard', '-'), moment('11T09:00', 'Asia/Kolkata')).title,
  ).toBe('Active · closes at 08:30');
});

function missed(mode: Mode, days: string, at: string) {
  const attempt = catchUp(run(mode, days), moment(at));
  return { attempt, report: missReportOf(attempt)! };
}

test('a long absence is one line, after the day that was partly done', () => {
  const { report } = missed('soft', 'ct', '20T09:00');
  expect(missedDates('soft', report.days)).toEqual([
    {
      title: 'Tuesday 12 January · Day 2',
      detail: 'Left open: Progress photo',
    },
    { title: '13 Jan – 19 Jan 2027 · 7 days', detail: 'Left open: every task' },
  ]);
});

test('a grace on the last date of a week says that a new one is there', () => {
  const { attempt, report } = missed('medium', 'cccccc-', '18T09:00');
  expect(missHeadline(attempt, report).lines[0]).toContain(
    'you have a grace again',
  );
});

test('the sheet tells of a lost baseline, and of a clock over an hour out', () => {
  const { attempt, report } = missed('medium', 't', '12T09:00');
  expect(missNotes(attempt, report, HOUR_MS)).toEqual([
    expect.stringContaining('no scores'),
  ]);
  expect(missNotes(attempt, report, 49 * HOUR_MS)[1]).toContain('49 h ahead');
});

import { sampleAttempt } from '../../../samples/sampleAttempt';
import { clockCopy } from '../../../src/components/today/clockCopy';
import {
  lostBaselineNote,
  missedDates,
  missHeadline,
  outcomeCopy,
} from '../../../src/components/today/missCopy';
import {
  outlookCopy,
  standingCopy,
  statusCopy,
} from '../../../src/components/today/statusCopy';
import { undoCopy } from '../../../src/constants/undoCopy';
import { followRegion } from '../../../src/constants/wording';
import { HOUR_MS } from '../../../src/rules/calendar';
import { catchUp } from '../../../src/rules/catchUp';
import { addWater, toggleTask } from '../../../src/rules/checklist';
import { retireAttempt } from '../../../src/rules/lifecycle';
import { missReportOf } from '../../../src/rules/missedDays';
import type { Attempt } from '../../../src/rules/model';
import type { Mode } from '../../../src/rules/modes';
import { BRITAIN } from '../../support/regions';

followRegion(BRITAIN);

const run = (mode: Mode, days: string) =>
  sampleAttempt({ mode, startDate: '2027-01-11', days, zone: 'UTC' });
const moment = (at: string, zone = 'UTC') => ({
  now: Date.parse(`2027-01-${at}:00Z`),
  zone,
});

describe('the status', () => {
  test.each([
    ['hard', 'c-', '12T09:00', '6 tasks left', 'Closes at 03:00'],
    [
      'soft',
      'cp',
      '12T09:00',
      '3 left: Workout, Water, Read',
      'Closes at 03:00',
    ],
    [
      'hard',
      'c-',
      '12T19:00',
      '6 tasks left · 8 h',
      'A miss tonight resets you to Day 1.',
    ],
    [
      'medium',
      'c-',
      '12T22:00',
      '5 tasks left · 5 h',
      'A miss tonight uses this week’s grace.',
    ],
    [
      'medium',
      'c-t',
      '14T01:15',
      '1 left: Photo · 1 h 45 min',
      'A miss tonight resets you to Day 1.',
    ],
    [
      'winter',
      'c--',
      '13T09:00',
      '4 tasks left',
      'Welcome back. You have until 03:00',
    ],
    ['soft', 'cc', '12T23:00', 'Day 2 complete', 'Next is Day 3, at 03:00'],
    [
      'soft',
      'ccccccc',
      '17T23:00',
      'Day 7 complete',
      'Week 1 finished · Next is Day 8',
    ],
  ] as const)('%s %s at %s reads "%s"', (mode, days, at, title, detail) => {
    expect(statusCopy(run(mode, days), moment(at), false)).toMatchObject({
      title,
      detail,
    });
  });

  test('names the one task left, with the time that it has', () => {
    const attempt = toggleTask(run('hard', 'cc'), 'read_10_pages', 0);
    expect(statusCopy(attempt, moment('12T22:40'), false).title).toBe(
      '1 left: Read · 4 h 20 min',
    );
  });

  test('calls no day complete while it is unsaved', () => {
    expect(statusCopy(run('soft', 'cc'), moment('12T20:00'), true).title).toBe(
      'All ticked, but not saved',
    );
  });

  test('gives a deadline kept from another zone in this one', () => {
    expect(
      statusCopy(run('hard', '-'), moment('11T09:00', 'Asia/Kolkata'), false)
        .detail,
    ).toBe('Closes at 08:30');
  });

  test('promises no grace after the finish', () => {
    expect(outlookCopy(run('medium', 'c--'), 'UTC')).toBe(
      'Finishes 26 Mar · Grace returns Mon 18 Jan',
    );
    const lastWeek = `${'c'.repeat(71)}-cc`;
    expect(outlookCopy(run('medium', lastWeek), 'UTC')).toBe('Finishes 26 Mar');
    expect(standingCopy(run('medium', `${lastWeek}c`))).toBe(
      'Medium · Finished',
    );
  });
});

test('Undo is worded for the one step that it takes', () => {
  const read = toggleTask(run('soft', 'ct'), 'read_10_pages', 0);
  expect(undoCopy(read, 'ml')).toEqual({
    action: 'Tick Read',
    result: 'Read is ticked again',
  });
  const drank = addWater(addWater(read, 250, 0), 500, 0);
  expect(undoCopy(drank, 'ml')?.action).toBe('Take back 500 ml');
  expect(undoCopy(addWater(drank, -750, 0), 'ml')?.action).toBe(
    'Put back 750 ml',
  );
  expect(undoCopy(run('soft', 'c-'), 'ml')).toBeUndefined();
});

describe('the missed-day sheet', () => {
  function missed(before: Attempt, at: string) {
    const attempt = catchUp(before, moment(at));
    const report = missReportOf(attempt)!;
    const { title, lines } = missHeadline(attempt, report);
    return { attempt, report, title, words: lines.join(' ') };
  }

  test('claims no work and no photos for a run in which nothing was done', () => {
    const { title, words } = missed(run('medium', '-'), '13T09:00');
    expect(title).toBe('Back to Day 1');
    expect(words).not.toMatch(/work|photo/);
  });

  test('counts no graced day as done', () => {
    const { title, words } = missed(run('medium', 'cc-c-'), '16T09:00');
    expect(title).toBe('3 days done');
    expect(words).toContain('Your photos are kept');
  });

  test('words a reset from the attempt’s own rules', () => {
    const soft = run('soft', 'c-');
    const strict = {
      ...soft,
      rules: { ...soft.rules, onMiss: 'reset' },
    } as const;
    expect(missed(strict, '13T09:00').words).toContain(
      'Soft resets on any miss',
    );
    const lenient = { ...strict, rules: { ...strict.rules, gracesPerWeek: 2 } };
    expect(missed(lenient, '15T09:00').words).toContain(
      'Soft resets on more than 2 misses in one week',
    );
  });

  test('welcomes a paused run back, with a long absence in one line', () => {
    const { attempt, report, title, words } = missed(
      run('winter', 'ct'),
      '20T09:00',
    );
    expect(title).toBe('Welcome back');
    expect(words).toContain(
      'Day 2 waited for you, and the finish moved 8 days',
    );
    expect(missedDates(attempt.rules, report.days)).toEqual([
      {
        title: 'Tuesday 12 January · Day 2',
        detail: 'Left open: Progress photo',
      },
      {
        title: '13 Jan – 19 Jan 2027 · 7 days',
        detail: 'Left open: every task',
      },
    ]);
  });

  test('says that a new week has a new grace', () => {
    expect(missed(run('medium', 'cccccc-'), '18T09:00').words).toContain(
      'you have a grace again',
    );
  });

  test('tells of a Day 1 graced without its photo', () => {
    const { attempt, report } = missed(run('medium', 't'), '12T09:00');
    expect(lostBaselineNote(attempt, report)).toContain('no scores');
  });

  test('never comes for a run that was stopped', () => {
    const stopped = retireAttempt(run('hard', 'cc-'), moment('13T09:00').now);
    expect(missReportOf(stopped)).toBeNull();
    expect(outcomeCopy(stopped).title).toBe('Stopped on Day 3');
  });
});

describe('the clock warning', () => {
  test('waits for a gap of over an hour, either way', () => {
    const titles = [null, HOUR_MS, 49 * HOUR_MS + 80, -24 * HOUR_MS].map(
      skew => clockCopy(run('hard', 'cc'), moment('12T09:00'), skew)?.title,
    );
    expect(titles).toEqual([
      undefined,
      undefined,
      'This phone’s clock is 49 h ahead',
      'This phone’s clock is 24 h slow',
    ]);
  });

  test('says when correcting a slow clock would close an unfinished day', () => {
    expect(
      clockCopy(run('hard', 'ct'), moment('12T09:00'), -24 * HOUR_MS)?.detail,
    ).toBe('Correcting it closes Day 2, so finish that first.');
  });

  test('says how to give up a used day that lies ahead of the clock', () => {
    expect(
      clockCopy(run('soft', 'cccp'), moment('11T09:00'), null)?.detail,
    ).toContain('clear this day and go online');
  });
});

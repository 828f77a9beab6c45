import type { Page } from '@playwright/test';
import type { Attempt } from '../../src/rules/model';
import { attemptKey } from '../../src/store/storage/keys';
import { attemptOf, expect, type Phone } from './phone';
import { finishedRuns, prepareWithPhotos } from './withPhotos';

export type Scene = (phone: Phone, page: Page) => Promise<void>;

const START = '2027-01-11';
const run = (mode: Attempt['mode'], days: string) => [
  attemptOf({ mode, startDate: START, days }),
];

/** Opens the app on these attempts, and presses the buttons, tabs and choices with these names. */
export function scene(
  attempts: () => Attempt[],
  at: string,
  shows: string | RegExp,
  ...presses: (string | RegExp)[]
): Scene {
  return async (phone, page) => {
    await prepareWithPhotos(phone, attempts());
    await phone.launch(`2027-${at}:00-05:00`);
    for (const name of presses) {
      const roles = (['button', 'tab', 'radio', 'checkbox'] as const).map(
        role => page.getByRole(role, { name, exact: true }),
      );
      await roles.reduce((either, role) => either.or(role)).click();
    }
    await expect(
      page.getByText(shows).filter({ visible: true }).first(),
    ).toBeVisible();
  };
}

const hard = () => run('hard', `${'c'.repeat(17)}p`);
const medium = () => run('medium', 'ccccccccctcp');
const winter = () => run('winter', `ccccccccc${'-'.repeat(20)}ccp-p`);
const dayForty = () => run('hard', `${'c'.repeat(40)}t`);
const lastDay = () => run('soft', `${'c'.repeat(74)}p`);
const NEW_MODE = ['Menu', 'Start a new challenge'];

export const coreScreens: Record<string, Scene> = {
  today: scene(
    hard,
    '01-28T14:00',
    'Read done',
    /^First workout/,
    /^Water/,
    /^Read/,
  ),
  'today-menu': scene(hard, '01-28T14:00', 'Read the rules', /^Diet/, 'Menu'),
  'today-after-midnight': scene(hard, '01-29T01:10', 'Still logging'),
  'today-medium': scene(medium, '01-22T22:30', 'Grace used'),
  'today-winter-paused': scene(winter, '02-13T08:00', 'Paused ·'),
  'today-complete': scene(
    lastDay,
    '03-26T14:00',
    'Challenge complete',
    /^Workout/,
    /^Water/,
    /^Read/,
    'Done',
  ),
  'today-day-complete': scene(
    () => run('soft', 'ccp'),
    '01-13T14:00',
    'Day 3 complete',
    /^Workout/,
    /^Water/,
    /^Read/,
  ),
  'today-wrong-clock': scene(hard, '01-20T14:00', 'clock is or was wrong'),
  'today-ended': scene(dayForty, '02-21T08:00', 'Reset on Day 41', 'Close'),
  'today-no-attempt': scene(
    () => [],
    '01-11T08:00',
    'No challenge yet',
    'Back',
  ),
  'sheet-reset': scene(dayForty, '02-21T08:00', '40 days done'),
  'sheet-grace': scene(
    () => run('medium', 'cct'),
    '01-14T08:00',
    'A graced day still counts',
  ),
  'sheet-paused': scene(
    () => run('winter', 'cccct'),
    '01-22T08:00',
    'Winter is paused',
  ),
  finish: scene(
    lastDay,
    '03-26T14:00',
    'You finished',
    /^Workout/,
    /^Water/,
    /^Read/,
  ),
  'choose-mode': scene(hard, '01-28T14:00', 'Choose a mode', ...NEW_MODE),
  'mode-hard': scene(hard, '01-28T14:00', 'Hard mode', ...NEW_MODE, /^Hard/),
  'mode-winter-late': scene(
    hard,
    '01-28T22:00',
    'Start anyway',
    ...NEW_MODE,
    /^Winter/,
  ),
  'mode-hour': scene(
    hard,
    '01-28T14:00',
    'Medium mode',
    ...NEW_MODE,
    /^Medium/,
    /^Daily reminder/,
  ),
  'mode-confirm': scene(
    hard,
    '01-28T14:00',
    'End your Hard run?',
    ...NEW_MODE,
    /^Soft/,
    'Start',
  ),
  'history-0': scene(
    () => [],
    '01-11T08:00',
    'Your photos will be here',
    'Back',
    'History',
  ),
  'history-1': scene(
    () => run('soft', 'p'),
    '01-11T20:00',
    'Week 1',
    'History',
  ),
  'history-75': scene(
    () => finishedRuns(1),
    '03-16T20:00',
    'Week 11',
    'History',
  ),
  'history-750': scene(
    () => finishedRuns(10),
    '03-16T20:00',
    /2026/,
    'History',
    /^Hard · Active/,
  ),
  'history-medium': scene(medium, '01-22T20:00', 'Week 2', 'History'),
  'history-winter': scene(winter, '02-13T08:00', 'Week 5', 'History'),
  'history-delete': scene(
    hard,
    '01-28T14:00',
    'your live run',
    'History',
    'Delete attempt',
  ),
  day: scene(hard, '01-28T14:00', 'Day 17 · Complete', 'History', /^Day 17/),
  'day-without-photo': scene(
    medium,
    '01-22T20:00',
    'No photo this day',
    'History',
    /^Day 10/,
  ),
  'day-delete': scene(
    hard,
    '01-28T14:00',
    'Retake instead',
    'History',
    /^Day 18/,
    'Delete photo',
  ),
  async recovered(phone, page) {
    await prepareWithPhotos(phone, [
      ...hard(),
      attemptOf({
        mode: 'soft',
        startDate: '2027-01-29',
        days: '-',
        sequence: 2,
      }),
    ]);
    await page.evaluate(
      key => localStorage.setItem(key, '?'),
      attemptKey(phone.userKey, 1),
    );
    await phone.launch('2027-01-29T14:00:00-05:00');
    await phone.openTab('History');
    await expect(page.getByText('An attempt can’t be opened')).toBeVisible();
    await phone.button(/^Recovered/).click();
    await expect(
      page.getByRole('img', { name: 'Recovered photo' }),
    ).toBeVisible();
  },
  async 'today-unsaved'(phone, page) {
    await scene(hard, '01-28T14:00', 'Active')(phone, page);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('No room.', 'QuotaExceededError');
      };
    });
    await phone.tick('Diet');
    await expect(page.getByRole('alert')).toBeVisible();
  },
  compare: scene(lastDay, '03-26T14:00', 'Side by side', 'History', 'Compare'),
  'compare-divider': scene(
    lastDay,
    '03-26T14:00',
    'Divider',
    'History',
    'Compare',
    'Divider',
  ),
  'compare-weeks': scene(
    lastDay,
    '03-26T14:00',
    'Week by week',
    'History',
    'Compare',
    'Week by week',
  ),
};

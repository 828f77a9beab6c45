import type { Page } from '@playwright/test';
import { catchUp } from '../../src/rules/catchUp';
import { toggleTask, writeNote } from '../../src/rules/checklist';
import type { Attempt } from '../../src/rules/model';
import { failWrites } from './failWrites';
import { attemptOf, expect, ZONE, type Phone } from './phone';
import { prepareWithPhotos } from './withPhotos';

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
const SOFT_TASKS = [/^Workout/, /^Water/, /^Read/];
const ADD_WATER = /^Add \d/;

/** Day 38 of Hard, with own targets, a note, and only the reading left. */
function dayThirtyEight(): Attempt[] {
  return run('hard', 'c'.repeat(38)).map(attempt => ({
    ...writeNote(
      toggleTask(attempt, 'read_10_pages', 0),
      'Legs heavy, but the run in the rain was the best part of the day.',
    ),
    targets: { read_10_pages: 'The Odyssey', diet: 'No sugar' },
  }));
}

const failToSave: Scene = async (phone, page) => {
  await scene(hard, '01-28T14:00', 'Active')(phone, page);
  await failWrites(page);
  await phone.tick('Diet');
  await expect(page.getByRole('alert')).toBeVisible();
};

export const coreScreens: Record<string, Scene> = {
  'today-morning': scene(
    () => run('hard', `${'c'.repeat(17)}-`),
    '01-28T08:00',
    '6 tasks left',
  ),
  today: scene(
    hard,
    '01-28T14:00',
    'First workout done',
    ADD_WATER,
    ADD_WATER,
    ADD_WATER,
    /^First workout/,
  ),
  'today-one-left': scene(dayThirtyEight, '02-17T22:40', '1 left: Read'),
  'today-menu': scene(hard, '01-28T14:00', 'Read the rules', /^Diet/, 'Menu'),
  'today-bottle': scene(
    hard,
    '01-28T14:00',
    'Ounces',
    ADD_WATER,
    'Menu',
    /^Bottle size/,
  ),
  'today-note': scene(dayThirtyEight, '02-17T22:40', '/500', /^Note:/),
  'today-after-midnight': scene(hard, '01-29T01:10', 'Still logging'),
  'today-medium': scene(medium, '01-22T22:30', 'Grace used'),
  'today-winter-paused': scene(winter, '02-13T08:00', 'Welcome back'),
  'today-complete': scene(
    () => run('soft', 'c'.repeat(75)),
    '03-26T14:00',
    'Challenge complete',
  ),
  'today-last-day': scene(lastDay, '03-26T14:00', 'Your last day'),
  'today-week-finished': scene(
    () => run('soft', 'ccccccp'),
    '01-17T14:00',
    'Day 7 complete',
    ...SOFT_TASKS,
  ),
  'today-wrong-clock': scene(hard, '01-20T14:00', 'clock is or was wrong'),
  'today-ended': scene(dayForty, '02-21T08:00', 'Reset on Day 41', 'Close'),
  'today-finished': scene(
    () => run('soft', 'c'.repeat(75)),
    '03-28T14:00',
    'You finished Soft',
  ),
  'today-waiting': scene(
    dayForty,
    '02-21T22:00',
    'Hard is ready',
    'Close',
    'Start again',
    'Wait for a full day',
  ),
  'today-no-attempt': scene(
    () => [],
    '01-11T08:00',
    'No challenge yet',
    'Back',
  ),
  'today-unsaved': failToSave,
  async 'history-unsaved'(phone, page) {
    await failToSave(phone, page);
    await phone.openTab('History');
    await expect(phone.button('Compare')).toBeVisible();
  },
  'sheet-reset': scene(dayForty, '02-21T08:00', '40 days done'),
  'sheet-grace': scene(
    () => run('medium', 'cct'),
    '01-14T08:00',
    'A graced day still counts',
  ),
  'sheet-paused': scene(
    () => run('winter', 'cccct'),
    '01-22T08:00',
    'Your run is paused',
  ),
  async 'sheet-reopen'(phone, page) {
    await phone.prepare(
      run('hard', 'ct').map(attempt =>
        catchUp(attempt, { now: Date.parse('2027-01-14T12:00Z'), zone: ZONE }),
      ),
    );
    await page.route('**/health', route => route.abort());
    await phone.launch('2027-01-12T20:00:00-05:00');
    await expect(phone.sheet).toContainText('Go online to reopen this day');
  },
};

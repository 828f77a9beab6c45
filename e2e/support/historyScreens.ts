import type { Locator, Page } from '@playwright/test';
import type { Attempt } from '../../src/rules/model';
import { amendPhoto, daysWithPhotos } from '../../src/rules/photos';
import { attemptKey } from '../../src/store/storage/keys';
import { DIM, figuresWith, scored } from '../../samples/sampleScores';
import { scene, type Scene } from './coreScreens';
import { attemptOf, expect } from './phone';
import { finishedRuns, prepareWithPhotos } from './withPhotos';

/** Scrolls History down until this is in view. Rows far from the screen are not in the page. */
export async function scrollTo(page: Page, row: Locator): Promise<void> {
  await page.mouse.move(160, 300);
  await expect(async () => {
    if ((await row.count()) === 0) await page.mouse.wheel(0, 600);
    await row.scrollIntoViewIfNeeded({ timeout: 300 });
  }).toPass({ intervals: [50] });
}

const startDate = '2027-01-11';

/** Soft on its 18th date, 28 January: two misses in the first week, and one in the second. */
export const lived = (): Attempt =>
  attemptOf({
    mode: 'soft',
    startDate,
    sequence: 2,
    days: 'cc-ccccccccccccccp',
    targets: { read_10_pages: 'Dune, 10 pages' },
    missed: { 4: ['read_10_pages'], 9: ['water_3000ml'] },
    waterMl: { 9: 2000, 12: 3500 },
    notes: {
      9: 'Long train ride, and I left the bottle at home.',
      12: 'First 5 km without stopping. <b>Legs</b> felt light.',
    },
  });

/** Hard, reset by its reading on Day 10, 10 January. */
export const resetByReading = (): Attempt =>
  attemptOf({
    mode: 'hard',
    startDate: '2027-01-01',
    days: 'cccccccccc-',
    missed: { 9: ['read_10_pages'] },
  });

/** As on a new phone: the Day 5 photo is on its way, and the rest but the latest stayed behind. */
export function restored(): Attempt {
  const attempt = attemptOf({ mode: 'soft', startDate, days: 'cccccc' });
  return daysWithPhotos(attempt)
    .slice(0, 5)
    .reduce(
      (current, { dayNumber, photo }) =>
        amendPhoto(current, photo.file, {
          elsewhere: true,
          uploadState: dayNumber === 5 ? 'uploaded' : 'pending',
        }),
      attempt,
    );
}

export const finished = (): Attempt =>
  scored(
    attemptOf({
      mode: 'hard',
      startDate,
      days: `${'c'.repeat(75)}-`,
      waterMl: { 24: 5000 },
    }),
    { 75: DIM },
    dayNumber =>
      figuresWith(
        { waist: 'narrower', hips: 'narrower' },
        Math.ceil(dayNumber / 2),
      ),
  );

const two = () => [resetByReading(), lived()];
const inHistory = (shows: string | RegExp, ...presses: (string | RegExp)[]) =>
  scene(two, '01-28T14:00', shows, 'History', ...presses);
const results = (shows: string, ...presses: string[]) =>
  scene(() => [finished()], '03-28T14:00', shows, 'History', ...presses);

const unreadable: Scene = async (phone, page) => {
  await prepareWithPhotos(phone, two());
  await page.evaluate(
    key => localStorage.setItem(key, '?'),
    attemptKey(phone.userKey, 1),
  );
  await phone.launch('2027-01-28T14:00:00-05:00');
  await phone.openTab('History');
  await expect(page.getByText('An attempt can’t be opened')).toBeVisible();
};

export const historyScreens: Record<string, Scene> = {
  'history-0': scene(
    () => [],
    '01-11T08:00',
    'Your photos will be here',
    'Back',
    'History',
  ),
  history: inHistory('Week 3'),
  'history-reset': inHistory('Missed on Day 10: Read', /^Soft/, /^Hard/),
  'history-750': scene(
    () => finishedRuns(10),
    '03-16T20:00',
    /2026/,
    'History',
    /^Hard · Active/,
  ),
  'history-paused': scene(
    () => [
      attemptOf({
        mode: 'winter',
        startDate,
        days: `ccccccccc${'-'.repeat(20)}ccp-p`,
      }),
    ],
    '02-13T08:00',
    'Week 5',
    'History',
  ),
  'history-new-phone': scene(
    () => [restored()],
    '01-16T20:00',
    'On other phone',
    'History',
  ),
  'history-delete': scene(
    () => [attemptOf({ mode: 'soft', startDate, days: 'ccp' })],
    '01-13T14:00',
    'your live run',
    'History',
    'Delete attempt',
  ),
  async 'history-delete-unreadable'(phone, page) {
    await unreadable(phone, page);
    await phone.button('Delete').click();
    await expect(phone.sheet).toBeVisible();
  },
  async recovered(phone, page) {
    await unreadable(phone, page);
    await phone.button(/^Recovered/).click();
    await expect(
      page.getByRole('img', { name: 'Recovered photo' }),
    ).toBeVisible();
  },
  week: inHistory('1 day up on Week 1', /^Review Week 3/, 'Previous week'),
  day: inHistory('Day 14 · Complete', /^Day 14,/),
  'day-missed': inHistory(
    'Missed: Water',
    /^Review Week 3/,
    'Previous week',
    /^Day 8, 20 Jan/,
  ),
  'day-without-photo': scene(
    () => [attemptOf({ mode: 'medium', startDate, days: 'ctp' })],
    '01-13T20:00',
    'No photo this day',
    'History',
    /^Day 2,/,
  ),
  'day-delete': inHistory('Retake instead', /^Day 15,/, 'Delete photo'),
  compare: inHistory('17 days apart', 'Compare'),
  'compare-beside': inHistory('17 days apart', 'Compare', 'Side by side'),
  'compare-attempts': inHistory(
    'Choose an attempt',
    'Compare',
    /^Change attempt/,
  ),
  'play-through': results('By week', 'Play'),
  finish: results('You finished', 'Results'),
};

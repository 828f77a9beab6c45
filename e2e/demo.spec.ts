import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startDemo } from '../demo/startDemo';
import { expect, test } from './support/phone';

test('the demo shows targets, water, notes, scores, a reset, a finish and Winter, and stores no record', async ({
  phone,
  page,
}) => {
  test.setTimeout(10 * 60_000);
  const demo = await startDemo();
  const shows = (words: string | RegExp) =>
    expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible(
      { timeout: 60_000 },
    );
  await page.goto(demo.url);
  await shows('Day 71 of 75');
  await shows('10 pages of Dune');
  await expect(phone.task('Water')).toContainText('1.5 L');
  await phone.button('Finish day').click();
  await shows('Day 71 complete');
  await phone.openTab('Progress');
  await shows('Waist and hips narrower');

  await phone.openTab('History');
  const week = page.getByRole('group', { name: 'Week 10' });
  await expect(week.locator('img')).toHaveCount(7);
  await expect(week).toContainText('The old jeans fit.');
  await phone.button(/^Hard · Active/).click();
  await shows('Missed on Day 14: Read');
  await phone.button(/^Winter · Completed/).click();
  await phone.button('Results').click();
  await shows('You saw winter through');
  await phone.button('Done').click();

  await phone.button('Next day').click();
  await phone.button('Next day').click();
  await expect(phone.sheet).toContainText('71 days done');

  await page.reload();
  await shows('Day 71 of 75');
  await phone.button('See Winter').click();
  await shows('Up by 5:30');
  await phone.button('Next day').click();
  await expect(phone.sheet).toContainText('Welcome back');

  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await demo.close();
});

test('the normal build holds nothing of the demo', () => {
  const scripts = join(
    process.env.WEB_DIR ?? 'dist/web',
    '_expo/static/js/web',
  );
  const code = readdirSync(scripts)
    .filter(name => name.endsWith('.js'))
    .map(name => readFileSync(join(scripts, name), 'utf8'))
    .join();
  expect(code.includes('Start again')).toBe(true);
  expect(
    ['Sample data', 'sample+', 'sample00'].filter(words =>
      code.includes(words),
    ),
  ).toEqual([]);
});

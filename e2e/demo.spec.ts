import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startDemo } from '../demo/startDemo';
import { expect, test } from './support/phone';

test('the demo shows ten weeks, a reset and a pause, and stores no record', async ({
  phone,
  page,
}) => {
  test.setTimeout(10 * 60_000);
  const demo = await startDemo();
  await page.goto(demo.url);
  await expect(page.getByText('Day 71 of 75')).toBeVisible({ timeout: 60_000 });
  await phone.button('Finish day').click();
  await expect(page.getByText('Day 71 complete')).toBeVisible();
  await phone.openTab('History');
  await expect(
    page.getByRole('group', { name: 'Week 10' }).locator('img'),
  ).toHaveCount(7);

  await phone.button('Next day').click();
  await phone.button('Next day').click();
  await expect(phone.sheet).toContainText('71 days done');
  await phone.sheet
    .getByRole('button', { name: 'Choose another mode' })
    .click();
  await phone.button(/^Winter/).click();
  await phone.button('Start').click();
  await phone.shootAndSave();
  await phone.button('Next day').click();
  await expect(phone.sheet).toContainText('Winter is paused');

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
    ['Sample data', 'sample@example.com', 'sample00'].filter(words =>
      code.includes(words),
    ),
  ).toEqual([]);
});

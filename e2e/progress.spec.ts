import type { Page } from '@playwright/test';
import { expect, test } from './support/phone';
import { scoreScreens } from './support/scoreScreens';
import { deleteDay5Photo } from './support/scoreSteps';

const chart = (page: Page) =>
  page.getByRole('img', { name: /^Chart of scores/ });

async function expectFullyDrawn(page: Page): Promise<void> {
  await expect(chart(page).locator('circle')).toHaveCount(5);
  await expect(chart(page).locator('circle').last()).toBeInViewport({
    ratio: 0.99,
  });
}

test('the chart draws in with a gap for the skipped score, and a tap on a dot opens its score', async ({
  phone,
  page,
}) => {
  await scoreScreens['progress-gap']!(phone, page);
  await expectFullyDrawn(page);
  await expect(chart(page).locator('polyline')).toHaveCount(2);
  await expect(phone.button('Retry')).toHaveCount(0);

  const dot = (await chart(page).locator('circle').nth(3).boundingBox())!;
  await page.mouse.click(dot.x, dot.y);
  await expect(
    page.getByRole('heading', { name: 'Day 25 score' }),
  ).toBeVisible();
});

test('the chart shows still when its animation cannot be fetched', async ({
  phone,
  page,
}) => {
  let refusals = 0;
  await page.route('**/animatedParts-*', route => {
    refusals += 1;
    return route.abort();
  });
  await scoreScreens['progress-gap']!(phone, page);
  await expectFullyDrawn(page);
  expect(refusals).toBeGreaterThan(0);
});

test('a score of an earlier attempt opens with that attempt’s photos', async ({
  phone,
  page,
}) => {
  await scoreScreens['progress-earlier-attempt']!(phone, page);
  await phone.button(/^Day 75,/).click();
  await expect(page.getByText('16 Mar 2026', { exact: true })).toBeVisible();
});

test('an open Score Detail follows a delete made in another tab', async ({
  phone,
  page,
}) => {
  await scoreScreens['score-detail-unclear']!(phone, page);
  await deleteDay5Photo(phone);
  await phone.button('Close').click();
  await phone.openTab('Progress');
  await expect(page.getByText('This score went when its photo')).toBeVisible();
});

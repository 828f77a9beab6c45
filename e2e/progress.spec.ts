import type { Page } from '@playwright/test';
import { expect, test } from './support/phone';
import { scoreScreens } from './support/scoreScreens';
import { areaRows, deleteDay5Photo } from './support/scoreSteps';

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
  await scoreScreens['score-detail-no-change']!(phone, page);
  await deleteDay5Photo(phone);
  await phone.button('Close').click();
  await phone.openTab('Progress');
  await expect(page.getByText('This score went when its photo')).toBeVisible();
});

test('after a dim last photo the last reliable score still leads, with Retake in view', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await scoreScreens['progress-dim-last-day']!(phone, page);
  const leading = phone.button(
    /^Day 70, .*Waist and hips narrower than Day 1$/,
  );
  const dim = phone.button(
    /^Day 75, .*Could not be compared: the light differs$/,
  );
  await expect(leading).toBeInViewport({ ratio: 1 });
  await expect(phone.button('Retake')).toBeInViewport({ ratio: 1 });
  expect((await leading.boundingBox())!.y).toBeLessThan(
    (await dim.boundingBox())!.y,
  );
  await expect(chart(page)).toHaveAccessibleName(/Day 75, not compared/);

  await phone.button('Retake').click();
  await expect(phone.button('Take photo')).toBeVisible();
});

test('Score Detail opens on the two photos and one sentence', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await scoreScreens['score-detail']!(phone, page);
  for (const first of [
    page.getByRole('img', { name: 'Photo of Day 1', exact: true }),
    page.getByRole('img', { name: 'Photo of Day 19' }),
    page.getByText('Waist and hips narrower than Day 1').last(),
  ])
    await expect(first).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('had no photo')).toHaveCount(0);
});

test('a low-confidence score from 1.0.0 names no area as changed', async ({
  phone,
  page,
}) => {
  await scoreScreens['score-detail-low-confidence']!(phone, page);
  await expect(areaRows(page)).toHaveCount(6);
  await expect(page.getByText(/narrower|wider/i)).toHaveCount(0);
});

test('the checklist’s weeks and tasks are counted, and a bar opens its week', async ({
  phone,
  page,
}) => {
  await scoreScreens['progress-winter']!(phone, page);
  const weeks = page.getByRole('img', { name: /^Chart of weeks/ });
  await expect(weeks).toHaveAccessibleName(
    /Week 1, 5 complete, 2 partly done. Week 2, 4 complete, 3 with nothing logged/,
  );
  await expect(
    page.getByRole('group', { name: 'Rise early, 16 of 20' }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Train, 20 of 20' }),
  ).toBeVisible();

  await weeks.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const bar = (await weeks.getByText('2', { exact: true }).boundingBox())!;
  await page.mouse.click(bar.x + bar.width / 2, bar.y - 30);
  await expect(page.getByRole('heading', { name: 'Week 2' })).toBeVisible();
});

test('after resets, Progress names the task that ended each attempt', async ({
  phone,
  page,
}) => {
  await scoreScreens['progress-after-resets']!(phone, page);
  await expect(page.getByText(/ReadHard · 18 JanDay 4$/)).toBeVisible();
  await expect(
    page.getByText(/Nothing loggedHard · 13 JanDay 3$/),
  ).toBeVisible();

  await page.getByRole('radio', { name: 'Hard · 15 Jan' }).click();
  await expect(
    page.getByText('Read ended this attempt on Day 4'),
  ).toBeVisible();
});

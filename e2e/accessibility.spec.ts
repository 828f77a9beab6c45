import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { allScenes } from './support/allScenes';
import { clippedText, doubleTextSize } from './support/largeText';
import { expect, test } from './support/phone';

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** With `SCREENSHOTS` naming a folder, every screen is also saved there, to be looked at. */
async function keepPicture(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.waitForTimeout(400);
  await page.screenshot({ path: `${folder}/${name}.png` });
}

for (const [name, reach] of allScenes) {
  test(`${name}: axe finds nothing serious, and no text is clipped when small or doubled`, async ({
    phone,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await reach(phone, page);
    for (const size of SIZES) {
      await page.setViewportSize(size);
      await keepPicture(page, `${size.width}/${name}`);
      await expect.poll(() => clippedText(page)).toEqual([]);
    }

    await page.setViewportSize(SIZES[0]!);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    );
    expect(
      serious.map(({ id, nodes }) => [
        id,
        nodes[0]?.html,
        nodes[0]?.failureSummary,
      ]),
    ).toEqual([]);

    await doubleTextSize(page);
    await keepPicture(page, `doubled/${name}`);
    await expect.poll(() => clippedText(page)).toEqual([]);
  });
}

test('the clipping check sees text that is cut off', async ({ page }) => {
  await page.setContent(`
    <div style="height:20px;overflow:hidden;font-size:16px">Fits until doubled</div>
    <div style="height:20px;overflow:auto;font-size:16px">Scrolls</div>`);
  expect(await clippedText(page)).toEqual([]);
  await doubleTextSize(page);
  expect(await clippedText(page)).toEqual(['Fits until doubled']);
});

test('a page with more below shows an arrow, until it fits or is scrolled', async ({
  phone,
  page,
}) => {
  await phone.launch('2027-03-04T12:00:00-05:00');
  await phone.button('Privacy').click();
  const arrow = page.getByTestId('more-below').filter({ visible: true });
  await expect(arrow).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 4000 });
  await expect(arrow).toBeHidden();
  await page.setViewportSize(SIZES[0]!);
  await expect(arrow).toBeInViewport();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 100);
  await expect(arrow).toBeHidden();
});

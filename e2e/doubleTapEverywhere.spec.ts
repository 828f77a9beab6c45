// Double-taps every kind of control on every screen and sheet, at four sizes.
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { allScenes } from './support/allScenes';
import type { Scene } from './support/coreScreens';
import { doubleTap, installTapTools, tapTwice } from './support/doubleTap';
import { expect, Phone, startServer, test } from './support/phone';

const SIZES = [
  { width: 320, height: 568 },
  { width: 360, height: 740 },
  { width: 375, height: 667 },
  { width: 390, height: 844 },
];

const RELOADS_THE_PAGE = 'Use here';

/** Many scenes show the same screen. True for the first, in any worker, to ask for one of its controls. */
function claim(title: string, kind: string): boolean {
  const folder = join(test.info().project.outputDir, 'double-tapped');
  const name = createHash('sha256').update(`${title}/${kind}`).digest('hex');
  return mkdirSync(join(folder, name), { recursive: true }) !== undefined;
}

/** Plays a scene from nothing. A second time it keeps the port, so that the browser's caches are warm. */
async function play(scene: Scene, page: Page, last?: Phone): Promise<Phone> {
  const origin = last?.server.url;
  if (origin) {
    await page.goto('about:blank');
    await last.server.close();
    await page.unrouteAll();
    await page.context().setOffline(false);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Storage.clearDataForOrigin', {
      origin,
      storageTypes: 'local_storage,indexeddb',
    });
  }
  const server = await startServer(origin ? Number(new URL(origin).port) : 0);
  const phone = new Phone(page, server);
  await page.setViewportSize(SIZES.at(-1)!);
  await scene(phone, page);
  return phone;
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, scene] of allScenes) {
  test(`${name}: no second tap acts on what the first one brought`, async ({
    page,
  }) => {
    test.setTimeout(400_000);
    await page.addInitScript(installTapTools);
    const markScene = () => page.evaluate(() => window.tapTools.markScene());
    let phone = await play(scene, page);
    const { title, kinds } = await markScene();
    expect(kinds).not.toEqual([]);

    const slips: string[] = [];
    for (const kind of kinds) {
      if (kind === RELOADS_THE_PAGE || !claim(title, kind)) continue;
      for (const size of SIZES) {
        if (!(await page.evaluate(it => window.tapTools.returnTo(it), kind))) {
          phone = await play(scene, page, phone);
          await markScene();
        }
        await page.setViewportSize(size);
        const point = await page.evaluate(
          it => window.tapTools.aimAt(it),
          kind,
        );
        const second = await tapTwice(page, point);
        if (second?.acted && !second.onSameControl)
          slips.push(`${size.width}: “${kind}”, then “${second.on}”`);
      }
    }
    await phone.server.close();
    expect(slips).toEqual([]);
  });
}

test('the check sees a second tap that acts', async ({ page, server }) => {
  await page.goto(`${server.url}/metadata.json`);
  await page.clock.install();
  await page.evaluate(() => {
    document.body.innerHTML = '<button>Delete</button>';
    document.body.onclick = () => {
      const asked = document.body.textContent === 'Yes';
      document.body.innerHTML = asked ? 'Deleted' : '<button>Yes</button>';
      document.querySelector('button')?.style.setProperty('width', '100px');
    };
  });
  expect(await doubleTap(page.getByRole('button'))).toEqual({
    on: 'Yes',
    acted: true,
    onSameControl: false,
  });
});

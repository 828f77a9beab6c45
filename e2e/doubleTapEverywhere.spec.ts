// Double-taps every kind of control on every screen and sheet, at four sizes.
import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { allScenes } from './support/allScenes';
import type { Scene } from './support/coreScreens';
import { addTapTools, doubleTap, tapTwice } from './support/doubleTap';
import { expect, Phone, startServer, test } from './support/phone';

const SIZES = [
  { width: 320, height: 568 },
  { width: 360, height: 740 },
  { width: 375, height: 667 },
  { width: 390, height: 844 },
];

/** Many scenes show the same screen. True for the first, in any worker, to ask for one of its controls. */
function claim(title: string, kind: string): boolean {
  const folder = join(test.info().project.outputDir, 'double-tapped');
  const name = createHash('sha256').update(`${title}/${kind}`).digest('hex');
  return mkdirSync(join(folder, name), { recursive: true }) !== undefined;
}

/** A scene that can be brought back after a tap has left it. */
class Stage {
  private phone?: Phone;
  private tab?: string | null;
  title = '';

  constructor(
    private readonly page: Page,
    private readonly scene: Scene,
  ) {}

  /** From the start, with no data. The port stays, so that the browser's caches are warm. */
  async open(): Promise<void> {
    const { page } = this;
    const origin = this.phone?.server.url;
    if (origin) {
      await page.goto('about:blank');
      await this.close();
      await page.unrouteAll();
      await page.context().setOffline(false);
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Storage.clearDataForOrigin', {
        origin,
        storageTypes: 'local_storage,indexeddb',
      });
    }
    const server = await startServer(origin ? Number(new URL(origin).port) : 0);
    this.phone = new Phone(page, server);
    await page.setViewportSize(SIZES[3]!);
    await this.scene(this.phone, page);
    await addTapTools(page);
    [this.title, this.tab] = await page.evaluate(async () => {
      await window.tapTools.settled();
      const tab = document.querySelector('[role=tab][aria-selected=true]');
      return [window.tapTools.title(), tab?.textContent] as const;
    });
  }

  async close(): Promise<void> {
    await this.phone?.server.close();
  }

  /** Goes back to the control by Back or by its tab, or else opens the scene again. */
  async returnTo(kind: string): Promise<void> {
    const isThere = await this.page.evaluate(
      async ({ title, tab, kind }) => {
        const tools: typeof window.tapTools | undefined = window.tapTools;
        if (!tools) return false;
        const arrived = () => tools.title() === title && !!tools.find(kind);
        if (arrived()) return true;
        const [own] = [
          ...document.querySelectorAll<HTMLElement>('[role=tab]'),
        ].filter(other => other.textContent === tab);
        if (document.querySelector('[aria-modal]'))
          document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
        else if (own && own.ariaSelected !== 'true') own.click();
        else (tools.find('Back') as HTMLElement | undefined)?.click();
        await tools.settled();
        return arrived();
      },
      { title: this.title, tab: this.tab, kind },
    );
    if (!isThere) await this.open();
  }
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, scene] of allScenes) {
  test(`${name}: no second tap acts on what the first one brought`, async ({
    page,
  }) => {
    test.setTimeout(400_000);
    const stage = new Stage(page, scene);
    const slips: string[] = [];
    try {
      await stage.open();
      const kinds = await page.evaluate(() => window.tapTools.kinds());
      expect(kinds).not.toEqual([]);
      for (const kind of kinds.filter(kind => claim(stage.title, kind))) {
        for (const size of SIZES) {
          await stage.returnTo(kind);
          await page.setViewportSize(size);
          const point = await page.evaluate(async kind => {
            await window.tapTools.settled();
            const control = window.tapTools.find(kind);
            if (!control) throw new Error(`“${kind}” is not on the screen.`);
            return window.tapTools.aimAt(control);
          }, kind);
          const second = await tapTwice(page, point);
          if (second?.acted && !second.onSameControl)
            slips.push(`${size.width}: “${kind}”, then “${second.on}”`);
        }
      }
    } finally {
      await stage.close();
    }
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

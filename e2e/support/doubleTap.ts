import type { Locator, Page } from '@playwright/test';

/** What a second tap landed on, and whether the screen or the storage changed in its event. */
export interface SecondTap {
  on: string;
  acted: boolean;
  /** The control of the first tap, with the same name. */
  onSameControl: boolean;
}

interface TapTools {
  title(): string;
  kinds(): string[];
  find(kind: string): Element | undefined;
  settled(): Promise<void>;
  aimAt(control: Element): Promise<{ x: number; y: number }>;
  secondTap?: SecondTap;
}

declare global {
  interface Window {
    tapTools: TapTools;
  }
}

/** Runs in the page. */
function installTools(): void {
  const CONTROL =
    'button, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const DATE_WORDS =
    /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun)\w*/g;

  /** The start of a name, without numbers and dates, so that 75 tiles are one kind. */
  const kindOf = (element: Element): string =>
    (element.ariaLabel ?? (element as HTMLElement).innerText)
      .replace(DATE_WORDS, '')
      .replace(/[\d\p{Private_Use}]/gu, '')
      .trim()
      .split(/[\n:,·]/)[0]!
      .trim();
  const sheet = (): Element | null => document.querySelector('[aria-modal]');
  const shown = (selector: string): Element[] =>
    [...(sheet() ?? document).querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert], [aria-disabled=true]'),
    );
  const wait = (ms: number): Promise<void> =>
    new Promise(resolve => setTimeout(resolve, ms));
  const snapshot = (): string =>
    document.body.innerHTML + JSON.stringify(localStorage);

  function watchTaps(): void {
    const tools = window.tapTools;
    const done = new AbortController();
    let first: { control: Element | null; name?: string; at: number };
    tools.secondTap = undefined;
    addEventListener(
      'click',
      event => {
        const control = (event.target as Element).closest(CONTROL);
        const name = control ? kindOf(control) : 'nothing';
        if (!first) return void (first = { control, name, at: event.timeStamp });
        done.abort();
        // The finger came back after 200 ms, however long this machine took.
        Object.defineProperty(event, 'timeStamp', { value: first.at + 200 });
        // Between these two listeners run only the tap's own handlers and the render that they cause.
        const before = snapshot();
        const report = (): void => {
          tools.secondTap = {
            on: name,
            acted: snapshot() !== before,
            onSameControl: control === first.control && name === first.name,
          };
        };
        addEventListener('click', report, { once: true });
      },
      { capture: true, signal: done.signal },
    );
    stopWatching = () => done.abort();
  }
  let stopWatching = (): void => {};

  window.tapTools ??= {
    title: () => kindOf(sheet() ?? shown('[role=heading]')[0] ?? document.body),
    kinds: () => [...new Set(shown(CONTROL).map(kindOf))],
    find: kind => shown(CONTROL).find(control => kindOf(control) === kind),

    async settled() {
      for (let round = 0, before = ''; round < 10; round++) {
        const now = document.body.innerHTML;
        if (now === before) return;
        before = now;
        await wait(30);
      }
    },

    async aimAt(control) {
      const centre = (): { x: number; y: number } => {
        const box = control.getBoundingClientRect();
        return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      };
      const { x, y } = centre();
      if (!control.contains(document.elementFromPoint(x, y))) {
        control.scrollIntoView({ block: 'center', inline: 'center' });
        await window.tapTools.settled();
      }
      stopWatching();
      watchTaps();
      return centre();
    },
  };
}

export function addTapTools(page: Page): Promise<void> {
  return page.evaluate(installTools);
}

/** Taps a point, lets the screen answer, and taps it again. Undefined if nothing took the second tap. */
export async function tapTwice(
  page: Page,
  { x, y }: { x: number; y: number },
): Promise<SecondTap | undefined> {
  // Whatever was tapped or shown before is now half a second old.
  await page.clock.fastForward(500);
  await page.mouse.click(x, y);
  await page.evaluate(() => window.tapTools.settled());
  await page.mouse.click(x, y);
  return page.evaluate(() => window.tapTools.secondTap);
}

export async function doubleTap(
  control: Locator,
): Promise<SecondTap | undefined> {
  await control.waitFor();
  await addTapTools(control.page());
  const point = await control.evaluate(found => window.tapTools.aimAt(found));
  return tapTwice(control.page(), point);
}

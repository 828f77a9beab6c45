import type { Locator, Page } from '@playwright/test';

/** What a second tap landed on, and whether the screen or the storage changed in its event. */
export interface SecondTap {
  on: string;
  acted: boolean;
  /** The control of the first tap, with the same name. */
  onSameControl: boolean;
}

interface Point {
  x: number;
  y: number;
}

interface TapTools {
  /** Notes the screen and the presses that led to it, and lists its kinds of control. */
  markScene(): Promise<{ title: string; kinds: string[] }>;
  /** Presses its way back to the marked screen. False if that cannot bring the control back. */
  returnTo(kind: string): Promise<boolean>;
  /** Scrolls to a control, and starts to watch for two taps. */
  aimAt(control: Element | string): Promise<Point>;
  settled(): Promise<void>;
  secondTap?: SecondTap;
}

declare global {
  interface Window {
    tapTools: TapTools;
  }
}

/** Runs in the page. */
export function installTapTools(): void {
  if (window.tapTools) return;
  const CONTROL =
    'button, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const DATE_WORDS =
    /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun)\w*/g;
  const presses: { title: string; name: string; isTab: boolean }[] = [];
  let marked: string | undefined;
  let watching = new AbortController();

  const nameOf = (element: HTMLElement): string =>
    element.ariaLabel ?? element.innerText;
  /** The start of a name, without numbers and dates, so that 75 tiles are one kind. */
  const kindOf = (element: HTMLElement): string =>
    nameOf(element)
      .replace(DATE_WORDS, '')
      .replace(/[\d\p{Private_Use}]/gu, '')
      .trim()
      .split(/[\n:,·]/)[0]!
      .trim();
  const controlOf = (event: Event) =>
    (event.target as Element).closest<HTMLElement>(CONTROL);
  const sheet = () => document.querySelector<HTMLElement>('[aria-modal]');
  const shown = (selector: string): HTMLElement[] =>
    [...(sheet() ?? document).querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert], [aria-disabled=true]'),
    );
  const title = (): string =>
    kindOf(sheet() ?? shown('[role=heading]')[0] ?? document.body);
  const find = (kind: string) =>
    shown(CONTROL).find(control => kindOf(control) === kind);
  const snapshot = (): string =>
    document.body.innerHTML + JSON.stringify(localStorage);

  async function settled(): Promise<void> {
    for (let round = 0, before = ''; round < 10; round++) {
      const now = document.body.innerHTML;
      if (now === before) return;
      before = now;
      await new Promise(resolve => setTimeout(resolve, 30));
    }
  }

  /** The latest of the scene's presses that this screen offers, or else a way out of it. */
  function nextStep(): HTMLElement | undefined {
    const here = title();
    const controls = shown(CONTROL).filter(
      control => control.ariaSelected !== 'true',
    );
    const again = presses
      .filter(press => press.isTab || press.title === here)
      .flatMap(press => controls.filter(it => nameOf(it) === press.name));
    const firstTab = controls.find(it => it === shown('[role=tab]')[0]);
    const exit = controls.find(it =>
      /^(Back|Close|Cancel|Done)/.test(nameOf(it)),
    );
    return again.at(-1) ?? exit ?? firstTab;
  }

  function watchTwoTaps(): void {
    let first: { control: Element | null; kind: string; at: number };
    window.tapTools.secondTap = undefined;
    watching.abort();
    watching = new AbortController();
    function onClick(event: Event): void {
      const control = controlOf(event);
      const kind = control ? kindOf(control) : 'nothing';
      if (!first) return void (first = { control, kind, at: event.timeStamp });
      watching.abort();
      // The finger came back after 200 ms, however long this machine took.
      Object.defineProperty(event, 'timeStamp', { value: first.at + 200 });
      // Between this listener and the next run only the tap's handlers and the render that they cause.
      const before = snapshot();
      const report = (): void => {
        window.tapTools.secondTap = {
          on: kind,
          acted: snapshot() !== before,
          onSameControl: control === first.control && kind === first.kind,
        };
      };
      addEventListener('click', report, { once: true });
    }
    addEventListener('click', onClick, {
      capture: true,
      signal: watching.signal,
    });
  }

  addEventListener(
    'click',
    event => {
      const control = controlOf(event);
      if (!control || marked !== undefined) return;
      const isTab = control.role === 'tab';
      presses.push({ title: title(), name: nameOf(control), isTab });
    },
    true,
  );

  window.tapTools = {
    settled,

    async markScene() {
      await settled();
      marked = title();
      return { title: marked, kinds: [...new Set(shown(CONTROL).map(kindOf))] };
    },

    async returnTo(kind) {
      watching.abort();
      for (let step = 0; step < 6; step++) {
        await settled();
        if (title() === marked && find(kind)) return true;
        nextStep()?.click();
      }
      return false;
    },

    async aimAt(target) {
      await settled();
      const control = typeof target === 'string' ? find(target) : target;
      if (!control) throw new Error(`“${target}” is not on the screen.`);
      const centre = (): Point => {
        const box = control.getBoundingClientRect();
        return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      };
      const { x, y } = centre();
      if (!control.contains(document.elementFromPoint(x, y))) {
        control.scrollIntoView({ block: 'center', inline: 'center' });
        await settled();
      }
      watchTwoTaps();
      return centre();
    },
  };
}

/** Taps a point, lets the screen answer, and taps it again. Undefined if nothing took the second tap. */
export async function tapTwice(
  page: Page,
  { x, y }: Point,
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
  await control.page().evaluate(installTapTools);
  const point = await control.evaluate(found => window.tapTools.aimAt(found));
  return tapTwice(control.page(), point);
}

// The app ignores a second tap that closely follows the first, and an early tap
// on a destructive button. A locator's click() therefore first lets that moment
// pass, as a person would. `page.mouse` does not, nor a dblclick's second click.
import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, type Locator } from '@playwright/test';
import { palette, taps } from '../../src/constants/theme';

declare global {
  interface Window {
    lastClick?: { x: number; y: number; at: number };
  }
}

const ACTIONS = ['click', 'dblclick', 'tap', 'check', 'uncheck'] as const;
const red = palette.destructive.match(/\w\w/g)!.map(hex => parseInt(hex, 16));
const GUARD = { ...taps, destructiveGround: `rgb(${red.join(', ')})` };

/** Runs in the page. */
function guardOn(element: Element, guard: typeof GUARD) {
  if (!window.lastClick) {
    window.lastClick = { x: 0, y: 0, at: -Infinity };
    addEventListener(
      'click',
      ({ x, y }) => (window.lastClick = { x, y, at: performance.now() }),
      true,
    );
  }
  const last = window.lastClick;
  const box = element.getBoundingClientRect();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const control = element.closest('button') ?? element;
  // One that must be scrolled to, or is still covered, may end up anywhere.
  const mayBeNear =
    !element.contains(document.elementFromPoint(x, y)) ||
    box.top < 0 ||
    box.bottom > innerHeight ||
    Math.hypot(x - last.x, y - last.y) <= guard.fingerWidth + 4;
  const isDestructive =
    getComputedStyle(control).backgroundColor === guard.destructiveGround;
  const sinceLast = mayBeNear ? performance.now() - last.at : Infinity;
  return {
    ms: Math.ceil(guard.guardMs - (isDestructive ? 0 : sinceLast)),
    clockIsInstalled: !String(setTimeout).includes('[native code]'),
  };
}

async function letGuardPass(locator: Locator, timeout?: number) {
  const { ms, clockIsInstalled } = await locator.evaluate(guardOn, GUARD, {
    timeout,
  });
  if (ms <= 0) return;
  await (clockIsInstalled ? locator.page().clock.fastForward(ms) : sleep(ms));
}

export const test = base.extend({
  page: async ({ page }, provide) => {
    // Every page's locators share this prototype, so a second phone waits too.
    const locators: Locator = Object.getPrototypeOf(page.locator('body'));
    const hasty = Object.fromEntries(
      ACTIONS.map(action => [action, locators[action]]),
    );
    for (const action of ACTIONS) {
      locators[action] = async function (
        this: Locator,
        options?: { timeout?: number },
      ) {
        await letGuardPass(this, options?.timeout);
        await hasty[action]!.call(this, options);
      };
    }
    await provide(page);
    Object.assign(locators, hasty);
  },
});

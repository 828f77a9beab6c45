import { expect, type Page } from '@playwright/test';
import { sampleAttempt, type SamplePlan } from '../../samples/sampleAttempt';
import { startStandIn, type StandIn } from '../../server/standIn';
import type { Attempt } from '../../src/rules/model';
import { attemptKey } from '../../src/store/storage/keys';
import { encodeRecord } from '../../src/store/storage/records';
import { test as base } from './patientClicks';
import { signedInStorage } from './signIn';

export const ZONE = 'America/New_York';

export const WEB_ROOT = process.env.WEB_DIR ?? 'dist/web';

export function startServer(port = 0, webRoot = WEB_ROOT): Promise<StandIn> {
  return startStandIn({ port, webRoot });
}

export function attemptOf(plan: Omit<SamplePlan, 'zone'>): Attempt {
  return sampleAttempt({ zone: ZONE, ...plan });
}

/** The app in a browser, as a subscribed user who is signed in. */
export class Phone {
  userKey = '';

  constructor(
    readonly page: Page,
    readonly server: StandIn,
  ) {}

  /** Stores the user and their attempts, and leaves the page on the app's origin with the app not running. */
  async prepare(attempts: Attempt[] = []): Promise<void> {
    const { userKey, values } = await signedInStorage(this.server);
    this.userKey = userKey;
    for (const attempt of attempts) {
      values[attemptKey(userKey, attempt.sequence)] = encodeRecord(attempt);
    }
    await this.page.goto(`${this.server.url}/metadata.json`);
    await this.page.evaluate(
      stored => Object.assign(localStorage, stored),
      values,
    );
  }

  async launch(at: string): Promise<void> {
    this.server.setClock(at);
    await this.page.clock.install({ time: at });
    await this.page.goto(this.server.url);
  }

  async open(at: string, attempts: Attempt[] = []): Promise<void> {
    await this.prepare(attempts);
    await this.launch(at);
  }

  /** Lets time pass with the app left open. */
  async waitUntil(at: string): Promise<void> {
    this.server.setClock(at);
    const now = await this.page.evaluate(() => Date.now());
    await this.page.clock.fastForward(Date.parse(at) - now);
  }

  /** Closes the app, and opens it again at another time. */
  async reopen(at: string, serverAt = at): Promise<void> {
    await this.page.goto('about:blank');
    this.server.setClock(serverAt);
    await this.page.clock.setSystemTime(at);
    await this.page.goto(this.server.url);
    // After weeks of fast-forwarding, Playwright's timers stall on a new page until they are nudged.
    await this.page.clock.fastForward(1);
  }

  async storedAttempt(sequence = 1): Promise<Attempt> {
    const text = await this.page.evaluate(
      key => localStorage.getItem(key),
      attemptKey(this.userKey, sequence),
    );
    return JSON.parse(text ?? '{}').value;
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  task(name: string) {
    return this.page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  async tick(...names: string[]): Promise<void> {
    for (const name of names) {
      await this.task(name).click();
      await expect(this.task(name)).toBeChecked();
    }
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** From Today: the photo slot, the shutter and Save. */
  async takePhoto(): Promise<void> {
    await this.button(/^Progress photo/).click();
    await this.shootAndSave();
  }

  async shootAndSave(): Promise<void> {
    await this.button('Take photo').click();
    await this.button('Save').click();
    await expect(this.button('Save')).toBeHidden();
  }
}

export const test = base.extend<{ server: StandIn; phone: Phone }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.close();
  },
  phone: async ({ page, server }, provide) => {
    const crashes: string[] = [];
    page.on('pageerror', error => crashes.push(error.message));
    await provide(new Phone(page, server));
    expect(crashes).toEqual([]);
  },
});

export { expect };

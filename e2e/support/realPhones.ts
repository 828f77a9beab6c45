import type { Browser } from '@playwright/test';
import { sampleAttempt } from '../../samples/sampleAttempt';
import { sampleFigure } from '../../samples/sampleFigure';
import type { RealServer } from '../../server/__tests__/support/realServer';
import type { StandIn } from '../../server/standIn';
import { DAY_MS, shiftDate } from '../../src/rules/calendar';
import type { Attempt } from '../../src/rules/model';
import type { Mode } from '../../src/rules/modes';
import { daysWithPhotos } from '../../src/rules/photos';
import { challengeDate } from '../../src/rules/wallClock';
import { attemptKey } from '../../src/store/storage/keys';
import { encodeRecord } from '../../src/store/storage/records';
import { askForCode, enterCode, returnToForeground } from './accountSteps';
import { MIDDAY_ZONE } from './chromium';
import { expect, Phone } from './phone';
import { seedPhotos } from './seedPhotos';
import { EMAIL, userKeyOf } from './signIn';

const API = /\/(health|account|attempts|photos|scores|baselines)\b/;

/** A run whose last letter is the date `daysAgo` days ago. */
export function runUpTo(daysAgo: number, mode: Mode, days: string): Attempt {
  const today = challengeDate({ now: Date.now(), zone: MIDDAY_ZONE });
  const startDate = shiftDate(today, 1 - days.length - daysAgo);
  return sampleAttempt({ mode, days, startDate, zone: MIDDAY_ZONE });
}

export interface PhoneOptions {
  /** How far back its clock is. */
  daysAgo?: number;
  photosWaitFor?: Promise<void>;
}

/** A browser context of its own, on the real server. */
export class RealPhone extends Phone {
  override userKey = userKeyOf(EMAIL);
  url = '';

  /** Signed in and subscribed. */
  static async signedIn(
    browser: Browser,
    real: RealServer,
    { daysAgo = 0, photosWaitFor }: PhoneOptions = {},
  ): Promise<RealPhone> {
    const context = await browser.newContext({ timezoneId: MIDDAY_ZONE });
    const phone = new RealPhone(
      await context.newPage(),
      undefined as unknown as StandIn,
    );
    phone.url = real.url;
    if (photosWaitFor) {
      await context.route(/\/photos\b/, async route => {
        await photosWaitFor;
        await route.continue();
      });
    }
    await phone.page.clock.install({ time: Date.now() - daysAgo * DAY_MS });
    await phone.page.goto(phone.url);
    await phone.signIn(real);
    await phone.button('Start 7-day free trial').click();
    return phone;
  }

  async signIn(real: RealServer): Promise<void> {
    await enterCode(
      this,
      await real.codeSentBy(EMAIL, () => askForCode(this, EMAIL)),
    );
  }

  /** As if this phone had lived the run. Resolves once the account has it. */
  async live(attempt: Attempt): Promise<void> {
    await expect(this.page.getByRole('radio').first()).toBeVisible();
    await this.page.goto(`${this.url}/metadata.json`);
    await this.store(encodeRecord(attempt));
    const jpeg = await sampleFigure(0);
    await seedPhotos(
      this.page,
      this.userKey,
      daysWithPhotos(attempt).map(({ photo }) => ({ file: photo.file, jpeg })),
    );
    await this.page.goto(this.url);
    await this.hasSentEverything();
  }

  async store(text: string): Promise<void> {
    await this.page.evaluate(
      ([key, value]) => localStorage.setItem(key, value),
      [attemptKey(this.userKey, 1), text] as const,
    );
  }

  async hasSentEverything(): Promise<void> {
    await expect
      .poll(
        async () => {
          const { changes, inAccount, scores, days } =
            await this.storedAttempt();
          const count = Object.values(changes).reduce(
            (sum, each) => sum + each,
            0,
          );
          const scored =
            scores.every(score => score.state !== 'queued') &&
            days[0]?.photo?.asBaseline;
          return !!scored && inAccount?.changeCount === count;
        },
        { timeout: 120_000 },
      )
      .toBe(true);
  }

  /** Closes the app, and opens it again `daysAgo` days back. */
  async openAgain(daysAgo = 0): Promise<void> {
    await this.page.goto('about:blank');
    await this.page.clock.setSystemTime(Date.now() - daysAgo * DAY_MS);
    await this.page.goto(this.url);
  }

  async disconnect(): Promise<void> {
    await this.page.route(API, route => route.abort());
  }

  async reconnect(): Promise<void> {
    await this.page.unrouteAll();
    await returnToForeground(this);
  }

  text(words: string | RegExp) {
    return this.page.getByText(words).filter({ visible: true }).first();
  }
}

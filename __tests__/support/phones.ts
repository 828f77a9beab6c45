import { playStep } from '../../scripts/replay/playScenario';
import type { Step } from '../../scripts/replay/scenarioFormat';
import {
  MemoryBackend,
  STAND_IN_CODE,
} from '../../server/standIn/memoryBackend';
import { runOf } from '../../src/rules/accountCopy';
import { dayStatus } from '../../src/rules/days';
import type { Attempt } from '../../src/rules/model';
import { ApiError } from '../../src/services/api/api';
import { openSession } from '../../src/store/account/session';
import { latestAttempt } from '../../src/store/challenge/challengeState';
import { AccountRig, EMAIL, settle } from './accountRig';
import { backendApi, type Line } from './backendApi';
import { evening } from './challengeRig';

/** Long enough for every phone that is online to send, score and restore. */
export const quiet = (ms = 8000) => jest.advanceTimersByTimeAsync(ms);

export const letters = (attempt: Attempt) =>
  attempt.days.map(day => dayStatus(attempt.rules, day)[0]).join('');

/** One server and one true time, shared by several phones. Needs fake timers. */
export class World {
  backend = new MemoryBackend();
  now = 0;

  constructor() {
    this.setTime(evening(0));
  }

  setTime(at: string | number): void {
    this.now = new Date(at).getTime();
    this.backend.clock = new Date(this.now);
  }

  get account() {
    return this.backend.accounts.get(EMAIL)!;
  }

  /** Copies the account. Calling the result rolls it back, under the same id. */
  backUp(): () => void {
    const { user, attempts, photos, baselines, scores, deletedKeys } =
      this.account;
    const copy = () => ({
      user: { ...user },
      attempts: new Map(attempts),
      photos: new Map(photos),
      baselines: new Map(baselines),
      scores: [...scores],
      deletedKeys: new Set(deletedKeys),
    });
    const saved = copy();
    return () => void Object.assign(this.account, saved);
  }

  /** A phone that has just signed in and subscribed. */
  async newPhone(): Promise<TestPhone> {
    const phone = new TestPhone(this);
    await phone.launch();
    await phone.signIn();
    await phone.user.billing.purchase('yearly');
    await quiet();
    return phone;
  }
}

export class TestPhone extends AccountRig {
  online = true;
  clockOffMs = 0;
  /** The calls that reached the server. */
  made: string[] = [];
  line: Line = (_name, _subject, reach) => reach();
  private launches = 0;
  private watchers = new Set<(connected: boolean) => void>();

  constructor(readonly world: World) {
    super();
  }

  get challenge() {
    return this.user.challenge;
  }

  get attempts() {
    return this.challenge.state.getState().attempts;
  }

  get attempt() {
    return latestAttempt(this.challenge.state.getState())!;
  }

  get files() {
    return [...(this.photos.get(this.user.userKey)?.keys() ?? [])].sort();
  }

  /** What every phone should agree on. */
  get shared() {
    return JSON.parse(JSON.stringify(this.attempts.map(runOf)));
  }

  /** Stops the app where it is, and leaves the other phones running. */
  kill(): void {
    this.launches += 1;
    this.takeOver();
  }

  override async open(): Promise<void> {
    this.kill();
    const launch = this.launches;
    const { world } = this;
    const reachable = () => this.online && launch === this.launches;
    const offline = () =>
      Promise.reject(new ApiError('unreachable', 'Offline.'));
    const line: Line = (name, subject, reach) =>
      reachable()
        ? this.line(name, subject, () => {
            this.made.push(name);
            return reach();
          })
        : offline();

    this.overrides = {
      clock: () => ({ now: world.now + this.clockOffMs, zone: this.zone }),
      network: {
        watch: watcher => {
          this.watchers.add(watcher);
          watcher(this.online);
          return () => this.watchers.delete(watcher);
        },
      },
      server: {
        health: async () => (reachable() ? world.backend.health() : offline()),
        requestCode: async () => {},
        verifyCode: email => world.backend.verifyCode(email, STAND_IN_CODE),
        connect: () => ({
          ...backendApi(world.backend, world.account.user, line),
          close: async () => {},
        }),
      },
    };
    this.services = this.openServices();
    this.session = openSession(this.services);
    await settle();
  }

  async setOnline(online: boolean): Promise<void> {
    this.online = online;
    this.watchers.forEach(watcher => watcher(online));
    await quiet();
  }

  /** Returns to the app, does what a scenario's step does, and lets the queue run. */
  async play(step: Partial<Step>): Promise<void> {
    await this.foreground();
    await playStep(this.challenge, step as Step);
    await quiet();
  }

  /** Completes each of these dates, counted from the first evening. */
  async finishDays(from: number, to: number): Promise<void> {
    for (let offset = from; offset <= to; offset++) {
      this.world.setTime(evening(offset));
      await this.play({ do: 'finish' });
    }
  }
}

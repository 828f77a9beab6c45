import { createHash, randomUUID } from 'node:crypto';
import { createCaller } from '../../src/services/api/caller';
import { createServerApi } from '../../src/services/api/serverApi';
import type {
  HttpOutcome,
  HttpRequest,
} from '../../src/services/api/transport';
import { createMemoryPhotoFiles } from '../../src/services/local/memoryPhotoFiles';
import { createMemoryStorage } from '../../src/services/local/memoryStorage';
import { createRecordingNotifier } from '../../src/services/local/recordingNotifier';
import type { PreparedPhoto } from '../../src/services/photos/photoFiles';
import type { Notifier } from '../../src/services/reminders/notifier';
import { createReminderService } from '../../src/services/reminders/reminderService';
import type { Services } from '../../src/services/services';
import { createTokenVault } from '../../src/services/tokens/tokenVault';
import { openSession, type Session } from '../../src/store/account/session';
import type { UserData } from '../../src/store/userData';
import { createLocalPhotoServices } from './localPhotoServices';
import { BRITAIN } from './regions';

export const EMAIL = 'challenger@example.com';
const ADDRESS = 'https://daykeep.example';

export const refusal = (status: number, message = 'Refused.'): HttpOutcome => ({
  status,
  body: { error: { code: 'refused', message } },
});

/** Lets promises and immediate timers run out. Needs fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(50);

type Script = (request: HttpRequest) => HttpOutcome | Promise<HttpOutcome>;

/** A phone's storage, keychain and clock, and a scripted server, on which the app can be launched again and again. */
export class AccountRig {
  at = '2027-03-04T12:00:00-05:00';
  zone = 'America/New_York';
  records = new Map<string, string>();
  secrets = new Map<string, string>();
  photos = new Map<string, Map<string, PreparedPhoto>>();
  storage = createMemoryStorage(this.records);
  keychain = createMemoryStorage(this.secrets);
  requests: (HttpRequest & { call: string })[] = [];
  reports: unknown[] = [];
  /** Replies by method and path, in place of the usual ones. */
  scripts: Record<string, Script> = {};
  /** The access tokens that the server accepts. */
  accepted = new Set<string>();
  takeOver = () => {};
  /** Services in place of the rig's own, from the next launch. */
  overrides: Partial<Services> = {};
  services: Services;
  session!: Session;
  private issued = 0;
  private foregroundListeners = new Set<() => void>();
  private backgroundListeners = new Set<() => void>();
  private networkListeners = new Set<(connected: boolean) => void>();

  constructor(
    private openNotifier: () => Notifier = createRecordingNotifier,
    private openPhotoFiles?: Services['photoFilesOf'],
  ) {
    this.services = this.openServices();
  }

  get user(): UserData {
    const state = this.session.state.getState();
    if (state.status !== 'signedIn')
      throw new Error(`The session is ${state.status}.`);
    return state.user;
  }

  get shown() {
    return this.session.state.getState();
  }

  calls(call: string) {
    return this.requests.filter(request => request.call === call);
  }

  /** A cold start, up to the first frame. Whatever ran before is killed. */
  async open(): Promise<void> {
    jest.clearAllTimers();
    this.foregroundListeners.clear();
    this.backgroundListeners.clear();
    this.networkListeners.clear();
    this.services = this.openServices();
    this.session = openSession(this.services);
    await settle();
  }

  async launch(): Promise<void> {
    await this.open();
    this.session.beginBackgroundWork();
    await settle();
  }

  async signIn(email = EMAIL): Promise<void> {
    await this.session.signIn(email, '000000');
    this.session.beginBackgroundWork();
    await settle();
  }

  /** From a fresh install to Day 1 of a Soft run. */
  async startRun(): Promise<void> {
    await this.launch();
    await this.signIn();
    await this.user.billing.purchase('yearly');
    this.user.challenge.start('soft', undefined);
    await settle();
  }

  async foreground(at = this.at): Promise<void> {
    this.at = at;
    this.foregroundListeners.forEach(listener => listener());
    await settle();
  }

  async background(): Promise<void> {
    this.backgroundListeners.forEach(listener => listener());
    await settle();
  }

  async reconnect(): Promise<void> {
    for (const connected of [false, true])
      this.networkListeners.forEach(listener => listener(connected));
    await settle();
  }

  issueTokens(owner: string) {
    this.issued += 1;
    const accessToken = `access ${this.issued} ${owner}`;
    this.accepted.add(accessToken);
    return { accessToken, refreshToken: `refresh ${this.issued} ${owner}` };
  }

  private usualReply(
    call: string,
    { body, accessToken = '' }: HttpRequest,
  ): HttpOutcome {
    const { email = '', refreshToken = '' } = (body ?? {}) as Record<
      string,
      string
    >;
    const time = new Date(this.at).toISOString();
    const user = {
      id: 'id',
      email,
      createdAt: time,
      reminderHour: 19,
      timezone: 'UTC',
    };
    const ok = (reply: object) => ({ status: 200, body: reply });
    if (call === 'GET /health') return ok({ time });
    if (call === 'POST /auth/verify')
      return ok({ ...this.issueTokens(email), user });
    if (call === 'POST /auth/refresh')
      return ok(this.issueTokens(refreshToken.split(' ')[2]!));
    if (!call.includes('/auth/') && !this.accepted.has(accessToken))
      return refusal(401);
    if (call === 'POST /photos') return ok({ remoteKey: 'key' });
    if (call === 'POST /baselines') return ok({ state: 'usable' });
    if (call === 'GET /attempts') return ok({ attempts: [] });
    if (call.startsWith('GET /attempts/')) return refusal(404);
    return /^(GET|PATCH) \/account/.test(call)
      ? ok(user)
      : { status: 204, body: '' };
  }

  protected openServices(): Services {
    const clock = () => ({ now: Date.parse(this.at), zone: this.zone });
    const reportError = (error: unknown) => void this.reports.push(error);
    const tokens = createTokenVault(this.keychain);
    const send = createCaller({
      address: () => ADDRESS,
      reportError,
      transport: async request => {
        const call = `${request.method} ${request.url.slice(ADDRESS.length)}`;
        this.requests.push({ ...request, call });
        return this.scripts[call]?.(request) ?? this.usualReply(call, request);
      },
    });
    const storage = Object.assign(this.storage, {
      onTakenOver: (listener: () => void) => {
        this.takeOver = listener;
        return () => {};
      },
      takeBack: () => {},
    });
    return {
      clock,
      storage,
      tokens,
      reportError,
      newId: randomUUID,
      hash: async text => createHash('sha256').update(text).digest('hex'),
      server: createServerApi(send, tokens),
      reminders: createReminderService(this.openNotifier(), storage, clock),
      playHaptic: () => {},
      onForeground: listener => {
        this.foregroundListeners.add(listener);
        return () => this.foregroundListeners.delete(listener);
      },
      onBackground: listener => {
        this.backgroundListeners.add(listener);
        return () => this.backgroundListeners.delete(listener);
      },
      region: BRITAIN,
      ...createLocalPhotoServices(),
      network: {
        watch: listener => {
          this.networkListeners.add(listener);
          listener(true);
          return () => this.networkListeners.delete(listener);
        },
      },
      photoFilesOf: userKey => {
        if (this.openPhotoFiles) return this.openPhotoFiles(userKey);
        if (!this.photos.has(userKey)) this.photos.set(userKey, new Map());
        return createMemoryPhotoFiles(this.photos.get(userKey));
      },
      ...this.overrides,
    };
  }
}

/** A promise that the test resolves. */
export function gate<Value>() {
  let open!: (value: Value) => void;
  const passed = new Promise<Value>(resolve => (open = resolve));
  return { passed, open };
}

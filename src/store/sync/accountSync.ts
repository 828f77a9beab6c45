import { HOUR_MS } from '../../rules/calendar';
import { ApiError } from '../../services/api/api';
import type { Services } from '../../services/services';
import type { UserData } from '../userData';
import { createAttemptSync } from './attemptSync';
import { outcomeOf, type Job, type Outcome } from './job';
import { hasUnsentSettings, sendSettings, takeSettings } from './settingsSync';
import type { SyncState } from './syncStatus';

/** The account has moved on, or the attempt was deleted: reading it again tells which. */
const OUT_OF_DATE = [409, 410];

export interface AccountSync {
  readAgain(): void;
  /** The one job that reads the account and sends it what it lacks, when either is owed. */
  owedJobs(): Job[];
  status(): Pick<SyncState, 'reading' | 'unsent' | 'heldBackBy'>;
}

export function createAccountSync(
  user: Pick<
    UserData,
    'api' | 'challenge' | 'link' | 'photoFiles' | 'profile' | 'sync'
  >,
  services: Pick<Services, 'clock' | 'newId' | 'server'>,
): AccountSync {
  const { api, challenge, link, sync } = user;
  const attempts = createAttemptSync(user, services);
  // Counts, not flags, since another read can be asked for while one is under way.
  let readsAsked = 1;
  let readsTried = 0;
  let readsDone = 0;
  let exchanges = 0;
  let settingsAreNewer = false;
  let accountZone: string | undefined;

  const isClockAhead = (): boolean =>
    (challenge.state.getState().clockSkewMs ?? 0) > HOUR_MS;

  function readServerTime(): Promise<void> {
    return services.server.health().then(
      ({ time }) => challenge.noteServerTime(Date.parse(time)),
      (error: unknown) => {
        challenge.noteServerTime(null);
        throw error;
      },
    );
  }

  async function read(): Promise<void> {
    const asked = readsAsked;
    try {
      const [account, list] = await Promise.all([
        api.getAccount(),
        api.listAttempts(),
        readServerTime(),
        challenge.loadHistory(),
      ]);
      // A session from format 1 never stored the id that it signed in with.
      if (!link.state.getState().accountId)
        void link.update({ accountId: account.id });
      accountZone = account.timezone;
      settingsAreNewer = !takeSettings(user, account);
      await attempts.take(list);
      readsDone = asked;
      sync.state.setState({ readFailed: false, hasRead: true });
    } catch (error) {
      sync.state.setState({ readFailed: true });
      throw error;
    } finally {
      readsTried = asked;
    }
  }

  const settingsWait = (): boolean =>
    !settingsAreNewer && hasUnsentSettings(user);

  // Attempts first: a tap asks this, and comparing the settings means parsing them.
  const hasUnsent = (): boolean =>
    attempts.unsent().length > 0 || settingsWait();

  async function sendZone(): Promise<void> {
    // Noted first: a zone that the server refuses would only be refused again.
    accountZone = challenge.state.getState().moment.zone;
    await api.updateAccount({ timezone: accountZone });
  }

  function owedCalls(): (() => Promise<void>)[] {
    if (isClockAhead()) return [];
    const zoneWaits = accountZone !== challenge.state.getState().moment.zone;
    return [
      ...attempts.unsent(),
      ...(settingsWait() ? [() => sendSettings(user)] : []),
      ...(zoneWaits ? [sendZone] : []),
    ];
  }

  async function outcomeOfCall(call: () => Promise<void>): Promise<Outcome> {
    try {
      await call();
      return 'answered';
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (!OUT_OF_DATE.includes(error.status ?? 0)) return outcomeOf(error);
      readsDone = 0;
      return 'answered';
    }
  }

  async function exchange(): Promise<Outcome> {
    let outcome =
      readsDone < readsAsked ? await outcomeOfCall(read) : 'answered';
    if (outcome !== 'answered') return outcome;

    const calls = owedCalls();
    // Or a restart could leave the phone behind its own copy in the account.
    if (!(await challenge.flush())) return 'trouble';
    // One record that is refused holds up no other.
    for (const call of calls) {
      const result = await outcomeOfCall(call);
      if (result === 'unreachable') return result;
      if (result === 'trouble') outcome = result;
    }
    if (outcome === 'answered' && readsDone === readsAsked) {
      exchanges += 1;
      if (!hasUnsent() && !attempts.isHeldBack())
        void link.update({ savedAt: services.clock().now });
    }
    return outcome;
  }

  return {
    readAgain: () => void (readsAsked += 1),
    owedJobs: () =>
      readsDone < readsAsked || owedCalls().length > 0
        ? // A new key starts with no pause, so only trouble or a conflict makes the next one wait.
          [
            {
              key: `account/${readsAsked}/${exchanges}`,
              lane: 'account',
              run: exchange,
            },
          ]
        : [],
    status: () => ({
      reading: readsTried < readsAsked,
      unsent: hasUnsent(),
      heldBackBy:
        attempts.isHeldBack() || settingsAreNewer
          ? 'newer_release'
          : isClockAhead()
            ? 'clock'
            : null,
    }),
  };
}

import type { Attempt } from '../../rules/model';
import { reviewWaitingScores } from '../../rules/scoreTransitions';
import type { Unsubscribe } from '../../services/foreground';
import type { Services } from '../../services/services';
import { missWaits, type ChallengeState } from '../challenge/challengeState';
import type { UserData } from '../userData';
import { createAccountSync } from './accountSync';
import type { Job, JobNeeds } from './job';
import { createJobRunner } from './jobRunner';
import { owedDeletes, owedRestores, owedScoring } from './photoJobs';

/** A run of ticks, or a note being typed, goes to the account as one write. */
const GATHER_MS = 2000;

function hasSamePhotoWork(
  attempt: Attempt,
  before: Attempt | undefined,
): boolean {
  return (
    attempt === before ||
    (attempt.scores === before?.scores &&
      attempt.remoteKeysToDelete === before.remoteKeysToDelete &&
      attempt.days.every(
        (day, index) => day.photo === before.days[index]?.photo,
      ))
  );
}

/** Runs on every checklist tap, so it compares references only. */
function canWait(state: ChallengeState, before: ChallengeState): boolean {
  return (
    state.deleted === before.deleted &&
    state.attempts.every((attempt, index) =>
      hasSamePhotoWork(attempt, before.attempts[index]),
    )
  );
}

/**
 * Keeps the server in step with the user's attempts and settings, until the
 * returned function is called. The records are the queue: nothing else is stored.
 */
export function startSync(
  user: Pick<
    UserData,
    'api' | 'billing' | 'challenge' | 'link' | 'photoFiles' | 'profile' | 'sync'
  >,
  services: Pick<
    Services,
    | 'clock'
    | 'network'
    | 'newId'
    | 'onBackground'
    | 'onForeground'
    | 'reportError'
    | 'server'
  >,
): Unsubscribe {
  const { api, billing, challenge, link, photoFiles, profile, sync } = user;
  let running = true;
  let connected = true;
  let losses = 0;
  // netinfo can miss a change while the app is away, so returning tries once whatever it says.
  let tryingAnyway = false;
  let nextRound: ReturnType<typeof setTimeout> | undefined;
  let gathering: ReturnType<typeof setTimeout> | undefined;

  const needs: JobNeeds = {
    api,
    challenge,
    photoFiles,
    isRunning: () => running,
    connectionLosses: () => losses,
  };
  const account = createAccountSync(user, services);
  const runner = createJobRunner(outcome => {
    if (outcome === 'answered' && tryingAnyway) connected = true;
    if (outcome === 'unreachable') tryingAnyway = false;
    if (running) planRound();
    else runner.keepOnly([]);
  }, services.reportError);

  function showStatus(restores: Job[]): void {
    const { reading, ...status } = account.status();
    const asking = !!link.state.getState().newAccountId;
    const left = restores.length;
    const shown = sync.state.getState().restoring;
    const total = Math.max(left, shown?.total ?? 0);
    const restoring =
      shown?.done === total - left && shown.total === total
        ? shown
        : { done: total - left, total };
    sync.state.setState({
      ...status,
      reading: reading && !asking && (connected || tryingAnyway),
      restoring: left > 0 ? restoring : null,
      waitingForConnection: !connected || runner.isScoringUnreachable(),
    });
  }

  function round(evenIfOffline = false): void {
    for (const attempt of challenge.state.getState().attempts) {
      if (reviewWaitingScores(attempt) !== attempt)
        void challenge.update(attempt.id, reviewWaitingScores);
    }
    const entitled = billing.state.getState().entitlement?.active;
    const restores = owedRestores(needs);
    const owed = link.state.getState().newAccountId
      ? []
      : [
          ...account.owedJobs(),
          ...owedDeletes(needs),
          ...(entitled ? owedScoring(needs) : []),
          ...restores,
        ];
    runner.keepOnly(owed);
    if (connected || evenIfOffline) runner.start(owed);
    showStatus(restores);
  }

  /** In a task of its own, so that whatever changed the attempts never waits for the queue. */
  function planRound(): void {
    nextRound ??= setTimeout(() => {
      nextRound = undefined;
      round();
    });
  }

  function gather(): void {
    // Settings must not claim meanwhile that the account has it all.
    if (!sync.state.getState().unsent && account.status().unsent)
      sync.state.setState({ unsent: true });
    gathering ??= setTimeout(() => {
      gathering = undefined;
      round();
    }, GATHER_MS);
  }

  function tryNow(): void {
    tryingAnyway = true;
    account.readAgain();
    runner.wake();
    round(true);
  }

  const stops = [
    challenge.state.subscribe((state, before) => {
      if (
        state.attempts === before.attempts &&
        state.deleted === before.deleted
      ) {
        if (state.moment.zone !== before.moment.zone) planRound();
        return;
      }
      if (canWait(state, before)) gather();
      else planRound();
      // Another phone may have finished the day, so the account gets a say before the miss shows.
      if (
        connected &&
        missWaits(state) &&
        !missWaits(before) &&
        !sync.state.getState().reading
      ) {
        account.readAgain();
        sync.state.setState({ reading: true });
        planRound();
      }
    }),
    profile.state.subscribe(gather),
    billing.state.subscribe(planRound),
    link.state.subscribe((now, before) => {
      if (now.newAccountId !== before.newAccountId) planRound();
    }),
    sync.state.subscribe((now, before) => {
      if (now.triesAsked !== before.triesAsked) tryNow();
    }),
    services.network.watch(isConnected => {
      if (isConnected && !connected) account.readAgain();
      connected = isConnected;
      tryingAnyway = false;
      if (isConnected) runner.wake();
      else losses += 1;
      planRound();
    }),
    services.onForeground(tryNow),
    services.onBackground(() => round()),
  ];
  challenge.loadHistory().catch(services.reportError);
  planRound();

  return () => {
    running = false;
    stops.forEach(stop => stop());
    clearTimeout(nextRound);
    clearTimeout(gathering);
    runner.keepOnly([]);
  };
}

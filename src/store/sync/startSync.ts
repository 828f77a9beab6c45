import { applyFaceChecks } from '../../rules/scoreTransitions';
import type { Unsubscribe } from '../../services/foreground';
import type { Services } from '../../services/services';
import type { UserData } from '../userData';
import type { JobNeeds } from './job';
import { createJobRunner } from './jobRunner';
import { mayOweOtherJobs, owedDeletes } from './owedJobs';
import { owedScoring } from './scoringJobs';

/**
 * Keeps the server in step with the user's attempts, until the returned
 * function is called. The attempts are the queue: nothing else is stored.
 */
export function startSync(
  {
    api,
    billing,
    challenge,
    photoFiles,
    sync,
  }: Pick<UserData, 'api' | 'billing' | 'challenge' | 'photoFiles' | 'sync'>,
  {
    network,
    onForeground,
    reportError,
  }: Pick<Services, 'network' | 'onForeground' | 'reportError'>,
): Unsubscribe {
  let running = true;
  let connected = true;
  let losses = 0;
  // netinfo can miss a change while the app is away, so returning tries once whatever it says.
  let doubting = false;
  let nextRound: ReturnType<typeof setTimeout> | undefined;

  const needs: JobNeeds = {
    api,
    challenge,
    photoFiles,
    isRunning: () => running,
    connectionLosses: () => losses,
  };
  const runner = createJobRunner(outcome => {
    if (outcome === 'answered' && doubting) connected = true;
    if (running) planRound();
    else runner.keepOnly([]);
  }, reportError);

  function round(evenIfOffline = false): void {
    for (const attempt of challenge.state.getState().attempts) {
      if (applyFaceChecks(attempt) !== attempt)
        void challenge.update(attempt.id, applyFaceChecks);
    }
    const entitled = billing.state.getState().entitlement?.active;
    const owed = [
      ...owedDeletes(needs),
      ...(entitled ? owedScoring(needs) : []),
    ];
    runner.keepOnly(owed);
    if (connected || evenIfOffline) runner.start(owed);
    sync.state.setState({
      waitingForConnection: !connected || runner.isScoringCutOff(),
    });
  }

  /** In a task of its own, so that whatever changed the attempts never waits for the queue. */
  function planRound(): void {
    nextRound ??= setTimeout(() => {
      nextRound = undefined;
      round();
    });
  }

  function tryNow(): void {
    doubting = true;
    runner.wake();
    round(true);
  }

  const stops = [
    challenge.state.subscribe((state, before) => {
      if (mayOweOtherJobs(state, before)) planRound();
    }),
    billing.state.subscribe(planRound),
    network.watch(isConnected => {
      connected = isConnected;
      doubting = false;
      if (isConnected) runner.wake();
      else losses += 1;
      planRound();
    }),
    onForeground(tryNow),
    sync.state.subscribe((now, before) => {
      if (now.triesAsked !== before.triesAsked) tryNow();
    }),
  ];
  challenge.loadHistory().catch(reportError);
  planRound();

  return () => {
    running = false;
    stops.forEach(stop => stop());
    clearTimeout(nextRound);
    runner.keepOnly([]);
  };
}

import type { Unsubscribe } from '../services/foreground';
import type { Services } from '../services/services';
import { keepAccountCurrent } from './account/keepAccountCurrent';
import { keepReminders } from './account/keepReminders';
import { keepServerTime } from './account/keepServerTime';
import { keepTime } from './challenge/keepTime';
import { startPhotoUpkeep } from './photos/photoUpkeep';
import { startSync } from './sync/startSync';
import type { UserData } from './userData';

function reportUnreadable(
  { profile, billing }: UserData,
  { reportError }: Services,
): void {
  for (const [name, { unreadable }] of Object.entries({ profile, billing })) {
    if (unreadable)
      reportError(new Error(`The ${name} record is ${unreadable}.`));
  }
}

/** The work that can wait until the first screen is up. */
export function startBackgroundWork(
  user: UserData,
  services: Services,
): Unsubscribe {
  const { challenge } = user;
  const jobs: (() => Unsubscribe | void)[] = [
    () => keepTime(challenge, services),
    () => keepServerTime(challenge, services),
    () => void challenge.loadHistory().then(challenge.deleteOwedFiles),
    () => keepReminders(user, services),
    () => keepAccountCurrent(user, services),
    () => startSync(user, services),
    () => startPhotoUpkeep(user, services),
    () => reportUnreadable(user, services),
  ];
  const stops: Unsubscribe[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  // Each in a task of its own, so that a tap waits for one at most, and one that throws stops no other.
  function startNext(): void {
    const job = jobs.shift();
    if (jobs.length > 0) timer = setTimeout(startNext);
    const stop = job?.();
    if (stop) stops.push(stop);
  }

  startNext();
  return () => {
    clearTimeout(timer);
    stops.forEach(stop => stop());
  };
}

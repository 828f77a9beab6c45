import type { Unsubscribe } from '../services/foreground';
import type { Services } from '../services/services';
import { keepReminders } from './account/keepReminders';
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

async function tidyRecords({ challenge }: UserData): Promise<void> {
  await challenge.loadHistory();
  challenge.catchUp();
  await challenge.placeSavedPhoto();
  await challenge.deleteOwedFiles();
}

/** The work that can wait until the first screen is up. */
export function startBackgroundWork(
  user: UserData,
  services: Services,
): Unsubscribe {
  const { challenge } = user;
  const jobs: (() => Unsubscribe | void)[] = [
    () => keepTime(challenge, services),
    () => startSync(user, services),
    () => void tidyRecords(user),
    // A file waits to be deleted for as long as its record cannot be written.
    () =>
      user.writer.status.subscribe(
        ({ failing }) => failing || challenge.deleteOwedFiles(),
      ),
    () => keepReminders(user, services),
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

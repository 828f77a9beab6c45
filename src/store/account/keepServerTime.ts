import type { Unsubscribe } from '../../services/foreground';
import type { Services } from '../../services/services';
import type { ChallengeStore } from '../challenge/challengeStore';
import { whenReachable, type Reachability } from './whenReachable';

/** Nothing waits for the server's time, and going without it is no error. */
export function keepServerTime(
  challenge: Pick<ChallengeStore, 'noteServerTime'>,
  services: Reachability & Pick<Services, 'server'>,
): Unsubscribe {
  return whenReachable(services, () => {
    services.server.health().then(
      ({ time }) => challenge.noteServerTime(Date.parse(time)),
      () => {},
    );
  });
}

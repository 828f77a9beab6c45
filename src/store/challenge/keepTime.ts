import { MINUTE_MS } from '../../rules/calendar';
import type { Unsubscribe } from '../../services/foreground';
import type { Services } from '../../services/services';
import type { ChallengeStore } from './challengeStore';

/**
 * Catches up on returning to the foreground and on each minute. Deadlines fall
 * on the minute, and one long timer would miss a changed clock or zone.
 */
export function keepTime(
  challenge: ChallengeStore,
  { onForeground }: Pick<Services, 'onForeground'>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    const { now } = challenge.catchUp();
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS));
  }

  tick();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

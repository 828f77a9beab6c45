import { shallow } from 'zustand/vanilla/shallow';
import type { AccountChanges } from '../../../contract/account';
import { MINUTE_MS } from '../../rules/calendar';
import { ApiError } from '../../services/api/api';
import type { Unsubscribe } from '../../services/foreground';
import type { UserData } from '../userData';
import { whenReachable, type Reachability } from './whenReachable';

/** Sends the reminder hour and zone to the account at launch and on each change, until the server has them. */
export function keepAccountCurrent(
  { api, profile, challenge }: Pick<UserData, 'api' | 'profile' | 'challenge'>,
  services: Reachability,
): Unsubscribe {
  let tried: AccountChanges | undefined;
  let sending = false;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function send(): Promise<void> {
    const changes = {
      reminderHour: profile.state.getState().reminderHour,
      timezone: challenge.state.getState().moment.zone,
    };
    if (stopped || sending || shallow<unknown>(changes, tried)) return;
    tried = changes;
    sending = true;
    clearTimeout(retry);
    retry = undefined;
    await api.updateAccount(changes).catch((error: unknown) => {
      // A refusal, as of a zone that the server does not know, would only be repeated.
      const final = error instanceof ApiError && error.failure === 'refused';
      if (!final && !stopped) retry = setTimeout(sendAgain, MINUTE_MS);
    });
    sending = false;
    await send();
  }

  function sendAgain(): void {
    if (retry !== undefined) tried = undefined;
    void send();
  }

  const stops = [
    whenReachable(services, sendAgain),
    profile.state.subscribe(send),
    challenge.state.subscribe((now, before) => {
      if (now.moment.zone !== before.moment.zone) void send();
    }),
  ];
  return () => {
    stopped = true;
    clearTimeout(retry);
    stops.forEach(stop => stop());
  };
}

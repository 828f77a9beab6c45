import { shallow } from 'zustand/vanilla/shallow';
import { reminderSpan } from '../../rules/reminders';
import type { Unsubscribe } from '../../services/foreground';
import type { Services } from '../../services/services';
import { latestAttempt } from '../challenge/challengeState';
import type { UserData } from '../userData';

/** Reconciles the reminders now, on foreground, and when anything that they depend on changes. */
export function keepReminders(
  user: Pick<UserData, 'challenge' | 'profile' | 'billing' | 'reminders'>,
  services: Pick<Services, 'reminders' | 'onForeground' | 'reportError'>,
): Unsubscribe {
  const { challenge, profile, billing, reminders } = user;
  let settled: { inputs: object; complete: boolean } | undefined;

  function reconcile(): void {
    const state = challenge.state.getState();
    const { zone } = state.moment;
    const { entitlement } = billing.state.getState();
    const { reminderHour } = profile.state.getState();
    const { permission } = reminders.state.getState();
    const span = reminderSpan(latestAttempt(state), entitlement, zone);
    const { todayComplete: complete = false, ...dates } = span ?? {};
    const inputs = { ...dates, reminderHour, zone, permission };
    const sameInputs = shallow(inputs, settled?.inputs);
    if (sameInputs && complete === settled?.complete) return;

    settled = { inputs, complete };
    let work: Promise<void>;
    if (!span) work = services.reminders.cancelAll();
    else if (sameInputs && complete) work = services.reminders.cancelToday();
    else work = services.reminders.schedule(reminderHour, span);
    work.catch((error: unknown) => {
      settled = undefined;
      services.reportError(error);
    });
  }

  // Reading the permission sets its store, which reconciles.
  function reconcileAfresh(): void {
    settled = undefined;
    void reminders.readPermission();
  }

  const stops = [
    services.onForeground(reconcileAfresh),
    ...[challenge, profile, billing, reminders].map(({ state }) =>
      state.subscribe(reconcile),
    ),
  ];
  reconcileAfresh();
  return () => stops.forEach(stop => stop());
}

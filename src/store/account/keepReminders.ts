import { runReminders } from '../../rules/reminders';
import { lapsesAt } from '../../rules/subscription';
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
  let settled: { timing: string; left: string } | undefined;

  /** A tick asks for the least work: the whole plan is made again only when its dates or times can have changed. */
  function workNeeded(): Promise<void> | undefined {
    const state = challenge.state.getState();
    const { zone } = state.moment;
    const { entitlement } = billing.state.getState();
    const { reminderHour, waitingStart } = profile.state.getState();
    const { permission } = reminders.state.getState();
    const { run, tasksLeft } = runReminders(latestAttempt(state), zone);
    const dates = { run, waitingStart, until: lapsesAt(entitlement) };
    const wanted = !!entitlement?.active && !!(run ?? waitingStart);

    const before = settled;
    settled = {
      timing: JSON.stringify([wanted, dates, reminderHour, zone, permission]),
      left: tasksLeft.join(),
    };
    if (settled.timing === before?.timing) {
      if (!wanted || settled.left === before.left) return undefined;
      if (!settled.left) return services.reminders.cancelToday();
      if (before.left) return services.reminders.rewordToday(tasksLeft);
    }
    return wanted
      ? services.reminders.schedule(reminderHour, { ...dates, tasksLeft })
      : services.reminders.cancelAll();
  }

  function reconcile(): void {
    workNeeded()?.catch((error: unknown) => {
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

import { Mutex } from 'async-mutex';
import * as z from 'zod/mini';
import { DAY_MS } from '../../rules/calendar';
import {
  planReminders,
  type Reminder,
  type ReminderSpan,
} from '../../rules/reminders';
import type { Clock } from '../clock';
import type { KeyValueStorage } from '../keyValueStorage';
import { parseJson } from '../parseJson';
import type { Notifier, PermissionStatus } from './notifier';

export const REMINDER_PLAN_KEY = 'daykeep/reminders';

/** No day, however travel stretches it, is still open this long after its reminder. */
const DELIVERED_KEPT_MS = 4 * DAY_MS;

/** The phone's one daily reminder. Calls take effect in the order they are made. */
export interface ReminderService {
  /** Makes the pending notifications those that `span` wants at `hour`. */
  schedule(hour: number, span: ReminderSpan): Promise<void>;
  /** Cancels the open day's, and leaves the rest. */
  cancelToday(): Promise<void>;
  cancelAll(): Promise<void>;
  /** Cancels all, and forgets which dates have had theirs. */
  forget(): Promise<void>;
  permissionStatus(): Promise<PermissionStatus>;
  /** Asks only while the system would still show its prompt. */
  askPermission(): Promise<PermissionStatus>;
}

const idOf = ({ date, at }: Reminder): string => `${date}@${at}`;

export function createReminderService(
  notifier: Notifier,
  storage: KeyValueStorage,
  clock: Clock,
): ReminderService {
  const turns = new Mutex();
  let wanted: { hour: number; span: ReminderSpan } | null = null;
  // Stored, because the system's list says nothing of what it has delivered.
  let plan: Reminder[] | undefined;
  // Android drops an app's alarms on a force stop yet still lists them, so a cold start trusts none.
  const addedSinceLaunch = new Set<string>();

  async function storedPlan(): Promise<Reminder[]> {
    const schema = z.array(z.object({ date: z.string(), at: z.number() }));
    return parseJson(await storage.getItem(REMINDER_PLAN_KEY), schema) ?? [];
  }

  async function store(next: Reminder[]): Promise<void> {
    const text = JSON.stringify(next);
    const unchanged = text === JSON.stringify(plan);
    plan = next;
    if (unchanged) return;
    await (next.length > 0
      ? storage.setItem(REMINDER_PLAN_KEY, text)
      : storage.removeItem(REMINDER_PLAN_KEY));
  }

  async function makePending(reminders: Reminder[]): Promise<void> {
    const ids = reminders.map(idOf);
    const pending = await notifier.pendingIds();
    // Removing first keeps under the 64 that iOS holds.
    for (const id of pending) if (!ids.includes(id)) await notifier.remove(id);
    for (const reminder of reminders) {
      const id = idOf(reminder);
      if (pending.includes(id) && addedSinceLaunch.has(id)) continue;
      await notifier.add(id, reminder.at);
      addedSinceLaunch.add(id);
    }
  }

  async function reconcile(): Promise<void> {
    plan ??= await storedPlan();
    const status = await notifier.permissionStatus();
    const moment = clock();
    const delivered = plan.filter(
      ({ at }) => at <= moment.now && moment.now - at < DELIVERED_KEPT_MS,
    );
    const dates = delivered.map(({ date }) => date);
    const coming =
      wanted && (status === 'granted' || status === 'unsupported')
        ? planReminders(wanted.hour, wanted.span, moment, dates)
        : [];
    await makePending(coming).finally(() => store([...delivered, ...coming]));
  }

  function want(next: typeof wanted): Promise<void> {
    wanted = next;
    return turns.runExclusive(reconcile);
  }

  return {
    schedule: (hour, span) => want({ hour, span }),
    cancelToday: () =>
      want(
        wanted && { ...wanted, span: { ...wanted.span, todayComplete: true } },
      ),
    cancelAll: () => want(null),
    forget() {
      wanted = null;
      return turns.runExclusive(async () => {
        await makePending([]);
        await store([]);
      });
    },
    permissionStatus: notifier.permissionStatus,
    async askPermission() {
      if ((await notifier.permissionStatus()) === 'undetermined')
        await notifier.requestPermission();
      return notifier.permissionStatus();
    },
  };
}

import { Mutex } from 'async-mutex';
import * as z from 'zod/mini';
import { modeCopy } from '../../constants/modeCopy';
import { listed } from '../../constants/wording';
import { DAY_MS } from '../../rules/calendar';
import { TASKS, type TaskKey } from '../../rules/modes';
import {
  planReminders,
  type PlannedReminder,
  type Reminder,
  type ReminderSpan,
} from '../../rules/reminders';
import type { Clock } from '../clock';
import type { KeyValueStorage } from '../keyValueStorage';
import { parseJson } from '../parseJson';
import type { Message, Notifier, PermissionStatus } from './notifier';

export const REMINDER_PLAN_KEY = 'daykeep/reminders';

/** No day, however travel stretches it, is still open this long after its reminder. */
const DELIVERED_KEPT_MS = 4 * DAY_MS;

/** The phone's one daily reminder. Calls take effect in the order they are made. */
export interface ReminderService {
  /** Makes the pending notifications those that `span` wants at `hour`. */
  schedule(hour: number, span: ReminderSpan): Promise<void>;
  /** Makes the open day's name these tasks, with one call to the system. */
  rewordToday(tasksLeft: readonly TaskKey[]): Promise<void>;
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

// No day number, which a pause or a reset would make wrong, and none of the user's own words, as it shows on a locked screen.
function messageOf(
  reminder: PlannedReminder,
  tasksLeft: readonly TaskKey[],
): Message {
  switch (reminder.about) {
    case 'open_day':
      return {
        title: 'Still to do today',
        body: listed(tasksLeft.map(task => TASKS[task].label)),
      };
    case 'later_day':
      return {
        title: 'Today’s checklist is waiting',
        body: 'There is still time to finish the day.',
      };
    case 'start':
      return {
        title: `Start ${modeCopy[reminder.mode].name} today`,
        body: 'Your targets are kept, and Day 1 is one tap away.',
      };
  }
}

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
  const wordsSinceLaunch = new Map<string, string>();
  let coming: PlannedReminder[] = [];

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

  /** Adds it, unless the system has it with the same words. */
  async function put(reminder: PlannedReminder): Promise<void> {
    const id = idOf(reminder);
    const tasksLeft = wanted?.span.tasksLeft ?? [];
    // The day was completed after this turn was queued, and a later turn cancels it.
    if (reminder.about === 'open_day' && tasksLeft.length === 0) return;
    const message = messageOf(reminder, tasksLeft);
    if (wordsSinceLaunch.get(id) === message.title + message.body) return;
    await notifier.add(id, reminder.at, message);
    wordsSinceLaunch.set(id, message.title + message.body);
  }

  async function makePending(reminders: PlannedReminder[]): Promise<void> {
    coming = reminders;
    const ids = reminders.map(idOf);
    const pending = await notifier.pendingIds();
    // Removing first keeps under the 64 that iOS holds.
    for (const id of pending) if (!ids.includes(id)) await notifier.remove(id);
    for (const reminder of reminders) {
      if (!pending.includes(idOf(reminder)))
        wordsSinceLaunch.delete(idOf(reminder));
      await put(reminder);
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
    const next =
      wanted && (status === 'granted' || status === 'unsupported')
        ? planReminders(
            wanted.hour,
            wanted.span,
            moment,
            dates,
            notifier.lateByMs,
          )
        : [];
    const times = [...delivered, ...next].map(({ date, at }) => ({ date, at }));
    await makePending(next).finally(() => store(times));
  }

  function want(next: typeof wanted): Promise<void> {
    wanted = next;
    return turns.runExclusive(reconcile);
  }

  const withTasksLeft = (tasksLeft: readonly TaskKey[]): typeof wanted =>
    wanted && { ...wanted, span: { ...wanted.span, tasksLeft } };

  return {
    schedule: (hour, span) => want({ hour, span }),
    rewordToday(tasksLeft) {
      wanted = withTasksLeft(tasksLeft);
      return turns.runExclusive(async () => {
        for (const reminder of coming) {
          if (reminder.about === 'open_day' && clock().now < reminder.at)
            await put(reminder);
        }
      });
    },
    cancelToday: () => want(withTasksLeft([])),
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

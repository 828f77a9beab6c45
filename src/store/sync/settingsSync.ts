import * as z from 'zod/mini';
import type { User } from '../../../contract/account';
import { settingsSchema } from '../profile';
import { decodeRecord, versioned } from '../storage/records';
import type { UserData } from '../userData';

type Needs = Pick<UserData, 'api' | 'profile' | 'link'>;

/** `count` rises with each send, so that settings from before a rollback are known to be old. */
const sentSchema = z.object({ count: z.number(), settings: settingsSchema });

const textOf = (settings: object): string =>
  JSON.stringify(settingsSchema.parse(settings));

/** Settings that were never touched, or were lost to damage, are no change. */
export function hasUnsentSettings({ profile, link }: Needs): boolean {
  const text = textOf(profile.state.getState());
  return text !== link.state.getState().settingsText && text !== textOf({});
}

/** Takes the account's settings, unless this phone has a change of its own. False if they are from a later release. */
export function takeSettings(needs: Needs, account: User): boolean {
  const { profile, link } = needs;
  const read = decodeRecord(JSON.stringify(account.settings ?? null), {
    schema: sentSchema,
  });
  if (read.found === 'unreadable' && read.cause === 'newer') return false;
  const { settingsText, settingsCount = 0 } = link.state.getState();

  if (read.found !== 'value' || read.value.count < settingsCount) {
    if (settingsText !== undefined)
      void link.update({ settingsText: undefined });
    return true;
  }
  const { count, settings } = read.value;
  const text = textOf(settings);
  if (hasUnsentSettings(needs)) {
    if (count !== settingsCount) void link.update({ settingsCount: count });
    return true;
  }
  if (text !== textOf(profile.state.getState())) {
    const cleared = Object.fromEntries(
      Object.keys(settingsSchema.shape).map(key => [key, undefined]),
    );
    void profile.update({ ...cleared, ...settings });
  }
  if (text !== settingsText || count !== settingsCount)
    void link.update({ settingsText: text, settingsCount: count });
  return true;
}

export async function sendSettings({
  api,
  profile,
  link,
}: Needs): Promise<void> {
  const settings = settingsSchema.parse(profile.state.getState());
  const count = (link.state.getState().settingsCount ?? 0) + 1;
  await api.updateAccount({
    reminderHour: settings.reminderHour,
    settings: { ...versioned({ count, settings }) },
  });
  void link.update({ settingsText: textOf(settings), settingsCount: count });
}

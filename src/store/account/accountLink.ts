import * as z from 'zod/mini';
import { detail } from '../../rules/model';
import { MODE_KEYS } from '../../rules/modes';
import { userPrefix } from '../storage/keys';
import {
  openStoredValue,
  type Persistence,
  type StoredValue,
} from '../storage/storedValue';

const linkSchema = z.object({
  /** The account that this phone's history belongs to. */
  accountId: detail(z.string()),
  /** The account now signed in, when that is another. Nothing is sent until the user keeps or erases the history. */
  newAccountId: detail(z.string()),
  /** The settings that the account held when this phone last saw it, and how often they had been sent. */
  settingsText: detail(z.string()),
  settingsCount: detail(z.number()),
  /** When the account last had every change of this phone's. */
  savedAt: detail(z.number()),
  /** An attempt that was stopped or deleted here, and stayed because it had gone further elsewhere. */
  stayed: detail(
    z.object({ mode: z.enum(MODE_KEYS), startDate: z.iso.date() }),
  ),
});
export type AccountLink = z.infer<typeof linkSchema>;

export function accountLinkKey(userKey: string): string {
  return `${userPrefix(userKey)}account`;
}

/** What this phone knows of the account that keeps its history. */
export function openAccountLink(
  persistence: Persistence,
  userKey: string,
): Promise<StoredValue<AccountLink>> {
  return openStoredValue(
    persistence,
    accountLinkKey(userKey),
    { schema: linkSchema },
    {},
  );
}

/** From now on this phone's history belongs to `accountId`, which is known to hold none of it. */
export function linkTo(
  link: StoredValue<AccountLink>,
  accountId: string,
): Promise<boolean> {
  return link.update({
    accountId,
    newAccountId: undefined,
    settingsText: undefined,
    settingsCount: undefined,
    savedAt: undefined,
  });
}

export function noteSignIn(
  link: StoredValue<AccountLink>,
  signedInTo: string,
  hasHistory: boolean,
): void {
  const { accountId, newAccountId } = link.state.getState();
  if (accountId !== signedInTo && !hasHistory)
    return void linkTo(link, signedInTo);
  const other = accountId === signedInTo ? undefined : signedInTo;
  if (other !== newAccountId) void link.update({ newAccountId: other });
}

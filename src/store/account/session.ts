import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { normalizeEmail } from '../../../contract/email';
import type { Services } from '../../services/services';
import { readRecord } from '../storage/records';
import { createRecordWriter } from '../storage/recordWriter';
import type { UserData } from '../userData';
import { entitlementKey, localSalesKey, SESSION_KEY } from './accountKeys';
import { eraseUser } from './eraseUser';
import {
  sessionRecordSchema,
  USER_KEY_LENGTH,
  type SessionRecord,
} from './sessionRecord';
import { openActiveUser, type ActiveUser } from './activeUser';

/** Why Welcome is showing, when the user did not simply sign out. */
export type SignedOutNotice = 'expired' | 'deleted' | 'erased';

export type SessionState =
  | { status: 'loading' | 'loadFailed' | 'eraseFailed' | 'takenOver' }
  | { status: 'signedOut'; notice?: SignedOutNotice }
  | { status: 'signedIn'; user: UserData; email: string };

export interface Session {
  state: StoreApi<SessionState>;
  /** Reads storage again, after a failure. */
  reload(): Promise<void>;
  /** Starts what had to wait for the first frame. */
  beginBackgroundWork(): void;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  /** The user deleted the account, and the server's answer never came. Signing out then erases the phone's copy. */
  isDeletionUnconfirmed(): boolean;
  /** Asks the server, and erases the phone's copy if the account has gone. */
  settleDeletion(): Promise<void>;
  /** Erases the phone's history of an account that is gone, and keeps the subscription. */
  eraseHistory(): Promise<void>;
  /** Rejects, with everything on the phone kept, unless the server confirms. */
  deleteAccount(): Promise<void>;
}

/** Begins reading at once, so that the first render can already be Today. */
export function openSession(services: Services): Session {
  const { storage, tokens, reminders, reportError } = services;
  // One writer for every user, so that a change unsaved at sign-out goes on being retried.
  const writer = createRecordWriter(storage);
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const turns = new Mutex();
  let active: ActiveUser | undefined;

  const isTakenOver = (): boolean => state.getState().status === 'takenOver';

  function show(next: SessionState): void {
    if (!isTakenOver()) state.setState(next, true);
  }

  function inTurn(step: () => Promise<void>): Promise<void> {
    return turns.runExclusive(() => (isTakenOver() ? undefined : step()));
  }

  /** Also runs at a signed-out launch: tokens outlive an iOS uninstall, and a sign-out can be cut short. */
  async function clearTraces(): Promise<void> {
    await Promise.all(
      [tokens.clear(), reminders.forget()].map(step => step.catch(reportError)),
    );
  }

  async function finishSignOut(notice?: SignedOutNotice): Promise<void> {
    await writer.write(SESSION_KEY, null);
    await services.captures.clearCaches().catch(reportError);
    await clearTraces();
    show({ status: 'signedOut', notice });
  }

  async function erase(
    record: SessionRecord,
    confirmed: boolean,
  ): Promise<void> {
    try {
      await writer.write(SESSION_KEY, {
        ...record,
        deletion: confirmed ? 'confirmed' : 'unconfirmed',
      });
      await eraseUser(services, writer, record.userKey);
      await finishSignOut(confirmed ? 'deleted' : 'erased');
    } catch (error) {
      reportError(error);
      await clearTraces();
      show({ status: 'eraseFailed' });
    }
  }

  function end(
    ending: ActiveUser | undefined,
    notice?: SignedOutNotice,
  ): Promise<void> {
    return inTurn(async () => {
      if (!ending || ending !== active) return;
      active = undefined;
      ending.close();
      show({ status: 'loading' });
      await ending.revokeTokens();
      await (notice === 'deleted' || notice === 'erased'
        ? erase(ending.record(), notice === 'deleted')
        : finishSignOut(notice));
    });
  }

  async function enter(record: SessionRecord): Promise<void> {
    const opened: ActiveUser = await openActiveUser(
      services,
      writer,
      record,
      () => end(opened, opened.record().deletion ? 'deleted' : 'expired'),
    );
    if (isTakenOver()) return opened.close();
    active = opened;
    show({ status: 'signedIn', user: opened.data, email: record.email });
  }

  async function load(): Promise<void> {
    if (active) return;
    try {
      // Reading past an unsaved change would open an older copy, and then overwrite the newer.
      if (!(await writer.flush()))
        throw new Error('A change is still unsaved.');
      const read = await readRecord(storage, SESSION_KEY, {
        schema: sessionRecordSchema,
      });
      if (read.found === 'value') {
        const { deletion } = read.value;
        await (deletion && deletion !== 'asked'
          ? erase(read.value, deletion === 'confirmed')
          : enter(read.value));
      } else if (read.found === 'unreadable' && read.cause === 'unreachable') {
        throw new Error('The storage cannot be read.');
      } else {
        // A damaged session holds nothing that signing in again does not bring back.
        show({ status: 'signedOut' });
      }
    } catch (error) {
      reportError(error);
      show({ status: 'loadFailed' });
    }
  }

  storage.onTakenOver(() => {
    active?.close();
    show({ status: 'takenOver' });
    void writer.discard('');
  });
  void inTurn(load);

  return {
    state,
    reload: () => inTurn(load),
    isDeletionUnconfirmed: () => active?.record().deletion === 'asked',

    settleDeletion: async () => active?.settleDeletion(),

    async signOut() {
      // Without its tokens the phone could never ask again, so it finishes what the user asked for.
      await end(active, active?.record().deletion && 'erased');
    },

    eraseHistory: () =>
      inTurn(async () => {
        if (!active) return;
        const { userKey } = active.record();
        active.close();
        active = undefined;
        show({ status: 'loading' });
        // If this is cut short, what is left is asked about again.
        await eraseUser(services, writer, userKey, [
          entitlementKey(userKey),
          localSalesKey(userKey),
        ]).catch(reportError);
        await load();
      }),

    beginBackgroundWork() {
      active?.beginBackgroundWork();
      void inTurn(async () => {
        if (state.getState().status === 'signedOut') await clearTraces();
      });
    },

    async signIn(typedEmail, code) {
      const email = normalizeEmail(typedEmail);
      const userKey = (await services.hash(email)).slice(0, USER_KEY_LENGTH);
      const reply = await services.server.verifyCode(email, code);
      await inTurn(async () => {
        if (active) return;
        await tokens.write(userKey, reply);
        await writer.write(SESSION_KEY, {
          userKey,
          email,
          accountId: reply.user.id,
        });
        await load();
      });
    },

    async deleteAccount() {
      const deleting = active;
      await deleting?.deleteOnServer();
      await end(deleting, 'deleted');
    },
  };
}

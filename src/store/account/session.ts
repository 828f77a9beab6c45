import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { normalizeEmail } from '../../../contract/email';
import type { Services } from '../../services/services';
import { readRecord } from '../storage/records';
import { createRecordWriter } from '../storage/recordWriter';
import type { UserData } from '../userData';
import { SESSION_KEY } from './accountKeys';
import { eraseUser } from './eraseUser';
import {
  sessionRecordSchema,
  USER_KEY_LENGTH,
  type SessionRecord,
} from './sessionRecord';
import { openVisit, type Visit } from './visit';

/** Why Welcome is showing, when the user did not simply sign out. */
export type SignedOutNotice = 'expired' | 'deleted';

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
  let visit: Visit | undefined;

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

  async function erase(record: SessionRecord): Promise<void> {
    try {
      await writer.write(SESSION_KEY, { ...record, deletion: 'confirmed' });
      await eraseUser(services, writer, record.userKey);
      await finishSignOut('deleted');
    } catch (error) {
      reportError(error);
      await clearTraces();
      show({ status: 'eraseFailed' });
    }
  }

  function end(
    ending: Visit | undefined,
    notice?: SignedOutNotice,
  ): Promise<void> {
    return inTurn(async () => {
      if (!ending || ending !== visit) return;
      visit = undefined;
      ending.close();
      show({ status: 'loading' });
      await ending.revokeTokens();
      await (notice === 'deleted'
        ? erase(ending.record())
        : finishSignOut(notice));
    });
  }

  async function enter(record: SessionRecord): Promise<void> {
    const opened: Visit = await openVisit(services, writer, record, () =>
      end(opened, opened.record().deletion ? 'deleted' : 'expired'),
    );
    if (isTakenOver()) return opened.close();
    visit = opened;
    show({ status: 'signedIn', user: opened.user, email: record.email });
  }

  async function load(): Promise<void> {
    if (visit) return;
    try {
      // Reading past an unsaved change would open an older copy, and then overwrite the newer.
      if (!(await writer.flush()))
        throw new Error('A change is still unsaved.');
      const read = await readRecord(storage, SESSION_KEY, {
        schema: sessionRecordSchema,
      });
      if (read.found === 'value') {
        const erasing = read.value.deletion === 'confirmed';
        await (erasing ? erase(read.value) : enter(read.value));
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
    visit?.close();
    show({ status: 'takenOver' });
    void writer.discard('');
  });
  void inTurn(load);

  return {
    state,
    reload: () => inTurn(load),
    signOut: () => end(visit),

    beginBackgroundWork() {
      visit?.beginBackgroundWork();
      void inTurn(async () => {
        if (state.getState().status === 'signedOut') await clearTraces();
      });
    },

    async signIn(typedEmail, code) {
      const email = normalizeEmail(typedEmail);
      const userKey = (await services.hash(email)).slice(0, USER_KEY_LENGTH);
      const reply = await services.server.verifyCode(email, code);
      await inTurn(async () => {
        if (visit) return;
        await tokens.write(userKey, reply);
        await writer.write(SESSION_KEY, { userKey, email });
        await load();
      });
    },

    async deleteAccount() {
      const deleting = visit;
      await deleting?.deleteOnServer();
      await end(deleting, 'deleted');
    },
  };
}

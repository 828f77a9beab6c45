import { ApiError } from '../../services/api/api';
import type { Unsubscribe } from '../../services/foreground';
import type { Services } from '../../services/services';
import { startBackgroundWork } from '../backgroundWork';
import { closableWriter } from '../storage/closableWriter';
import type { RecordWriter } from '../storage/recordWriter';
import { openUserData, type UserData } from '../userData';
import { SESSION_KEY } from './accountKeys';
import type { SessionRecord } from './sessionRecord';

/** The signed-in user's data and background work, from opening to closing. */
export interface ActiveUser {
  data: UserData;
  record(): SessionRecord;
  beginBackgroundWork(): void;
  /** Resolves once the server has deleted the account. */
  deleteOnServer(): Promise<void>;
  /** After a delete whose reply was lost, asks whether the account is still there. */
  settleDeletion(): Promise<void>;
  /** Stops all work and all writing. */
  close(): void;
  revokeTokens(): Promise<void>;
}

export async function openActiveUser(
  services: Services,
  sharedWriter: RecordWriter,
  stored: SessionRecord,
  onRefused: () => void,
): Promise<ActiveUser> {
  let record = stored;
  let mayBeginWork = true;
  let deleting = false;

  const writer = closableWriter(sharedWriter);
  const { userKey } = record;
  const connection = services.server.connect({
    userKey,
    onRefused,
    onKeychainError: services.reportError,
  });
  const user = await openUserData(services, writer, record, connection);
  const stops: Unsubscribe[] = [user.billing.watch()];

  async function noteDeletion(deletion: 'asked' | undefined): Promise<void> {
    record = { ...record, deletion };
    await writer.write(SESSION_KEY, record);
  }

  /** If the account has gone, this check is refused, which signs the user out. */
  async function settleDeletion(): Promise<void> {
    if (deleting || !record.deletion) return;
    const exists = await connection.getAccount().then(
      () => true,
      () => false,
    );
    if (exists && !deleting) await noteDeletion(undefined);
  }

  return {
    data: user,
    settleDeletion,
    record: () => record,
    revokeTokens: connection.close,

    beginBackgroundWork() {
      if (!mayBeginWork) return;
      mayBeginWork = false;
      stops.push(
        startBackgroundWork(user, services),
        services.onForeground(settleDeletion),
        services.network.watch(connected => {
          if (connected) void settleDeletion();
        }),
      );
    },

    async deleteOnServer() {
      // Proves the tokens good, so that a refusal from here on means that the account has gone.
      await connection.getAccount();
      deleting = true;
      await noteDeletion('asked');
      try {
        await connection.deleteAccount();
      } catch (error) {
        deleting = false;
        // After a time-out the server may still be at it, so its answer now would prove nothing.
        const stillWorking =
          error instanceof ApiError && error.failure === 'timeout';
        if (!stillWorking) await settleDeletion();
        throw error;
      }
    },

    close() {
      stops.splice(0).forEach(stop => stop());
      writer.close();
      mayBeginWork = false;
    },
  };
}

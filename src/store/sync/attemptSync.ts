import type { AttemptList, RecordReply } from '../../../contract/records';
import {
  asNewHere,
  hasUnsentChanges,
  lostFromAccount,
  runOf,
  seenInAccount,
  takeCopy,
} from '../../rules/accountCopy';
import { markDeletedElsewhere } from '../../rules/lifecycle';
import {
  runSchema,
  type Attempt,
  type DeletedAttempt,
  type Run,
} from '../../rules/model';
import { daysWithPhotos, removePhotos } from '../../rules/photos';
import { daysAchievedWhenLastUsed } from '../../rules/standing';
import { ApiError } from '../../services/api/api';
import type { Services } from '../../services/services';
import { attemptById } from '../challenge/challengeState';
import { decodeRecord, versioned, type ReadResult } from '../storage/records';
import type { UserData } from '../userData';

/** Ten years of attempts must not open a call each at once. */
const FETCHED_TOGETHER = 12;
const GONE = 410;

/** Brings the phone's attempts and the account's copies into step, a whole record at a time. */
export interface AttemptSync {
  /** Fetches the copies that have changed since this phone saw them, and takes them in. */
  take(list: AttemptList): Promise<void>;
  /** A call for each attempt or delete that the account lacks. Each rejects as the API does. */
  unsent(): (() => Promise<void>)[];
  /** The account holds a copy from a later release, which this phone neither merges nor overwrites. */
  isHeldBack(): boolean;
}

function decode({ record }: RecordReply): ReadResult<Run> {
  return decodeRecord(JSON.stringify(record), { schema: runSchema });
}

const isNewer = (read: ReadResult<Run>): boolean =>
  read.found === 'unreadable' && read.cause === 'newer';

export function createAttemptSync(
  {
    api,
    challenge,
    link,
    photoFiles,
  }: Pick<UserData, 'api' | 'challenge' | 'link' | 'photoFiles'>,
  { clock, newId }: Pick<Services, 'clock' | 'newId'>,
): AttemptSync {
  const { getState } = challenge.state;
  const newer = new Set<string>();
  const markerOf = (id: string): DeletedAttempt | undefined =>
    getState().deleted.find(marker => marker.id === id);

  function fetchCopy(id: string): Promise<RecordReply | undefined> {
    return api.getRecord(id).catch((error: unknown) => {
      if (
        error instanceof ApiError &&
        (error.failure === 'not_found' || error.status === GONE)
      )
        return undefined;
      throw error;
    });
  }

  function tellThatItStayed({ mode, startDate }: Run): void {
    void link.update({ stayed: { mode, startDate } });
  }

  function takeIn(
    local: Attempt,
    copy: Run,
    revision: string,
    files: string[],
  ): void {
    const taken = takeCopy(local, {
      copy,
      files: new Set(files),
      moment: challenge.closingMoment(),
      serverNow: clock().now - (getState().clockSkewMs ?? 0),
    });
    if (local.abandonedAt !== undefined && taken.abandonedAt === undefined)
      tellThatItStayed(taken);
    void challenge.put(seenInAccount(taken, copy, revision));
  }

  /** A damaged record gives up its place. */
  function sequenceFor(id: string): number {
    return (
      getState().unreadable.find(record => record.id === id)?.sequence ??
      challenge.nextSequence()
    );
  }

  function takeReply(id: string, reply: RecordReply, stored: string[]): void {
    const read = decode(reply);
    const local = attemptById(getState(), id);
    if (isNewer(read)) newer.add(id);
    else if (markerOf(id)) return;
    else if (read.found === 'value' && read.value.id === id) {
      // A photo may have been saved since the folder was listed.
      const saved = local
        ? daysWithPhotos(local).filter(day => !day.photo.elsewhere)
        : [];
      const files = [...stored, ...saved.map(day => day.photo.file)];
      takeIn(
        local ?? asNewHere(read.value, sequenceFor(id), newId()),
        read.value,
        reply.revision,
        files,
      );
    } else if (local) {
      // The account's copy is damaged, so this phone's replaces it.
      void challenge.put(
        seenInAccount(local, { ...local, changes: {} }, reply.revision),
      );
    }
  }

  function takeDelete(id: string): void {
    const [local, marker] = [attemptById(getState(), id), markerOf(id)];
    if (local) void challenge.put(markDeletedElsewhere(local));
    else if (!marker)
      void challenge.put({
        id,
        sequence: sequenceFor(id),
        filesToDelete: [],
        serverDeleteOwed: false,
      });
    else if (marker.serverDeleteOwed) noteDeleted(id);
  }

  function noteDeleted(id: string): void {
    const marker = markerOf(id);
    if (marker)
      void challenge.put({
        ...marker,
        serverDeleteOwed: false,
        seen: undefined,
      });
  }

  /** Absence is no delete: whatever the account has lost is sent again. */
  function noteLosses({ attempts: listed }: AttemptList): void {
    const entries = new Map(listed.map(entry => [entry.id, entry]));
    for (const { id, inAccount } of getState().attempts) {
      if (inAccount && !entries.has(id))
        void challenge.updateLocally(id, lostFromAccount);
    }
    for (const marker of getState().deleted) {
      if (!marker.serverDeleteOwed && !entries.get(marker.id)?.deleted)
        void challenge.put({ ...marker, serverDeleteOwed: true });
    }
  }

  /** A record that may yet be read, after an update or a restart, must not get a twin. */
  function mayBeUnreadHere(id: string): boolean {
    return (
      !attemptById(getState(), id) &&
      getState().unreadable.some(
        record => record.cause !== 'damaged' && (record.id ?? id) === id,
      )
    );
  }

  async function send(attempt: Attempt): Promise<void> {
    const [copy, revision] = [runOf(attempt), newId()];
    const baseRevision = attempt.inAccount?.revision ?? null;
    await api.putRecord(attempt.id, {
      baseRevision,
      revision,
      record: { ...versioned(copy) },
    });
    void challenge.updateLocally(attempt.id, current =>
      seenInAccount(current, copy, revision),
    );
  }

  /** A delete covers only what this phone had seen. */
  async function sendDelete({
    id,
    sequence,
    seen,
    filesToDelete,
  }: DeletedAttempt): Promise<void> {
    let baseRevision: string | null | undefined;
    if (seen) {
      const reply = await fetchCopy(id);
      const read = reply && decode(reply);
      if (read && isNewer(read)) return void newer.add(id);
      if (
        reply &&
        read?.found === 'value' &&
        daysAchievedWhenLastUsed(read.value) > seen.daysAchieved
      ) {
        const files = (await photoFiles.list()).filter(
          file => !filesToDelete.includes(file),
        );
        takeIn(
          { ...asNewHere(read.value, sequence, newId()), filesToDelete },
          read.value,
          reply.revision,
          files,
        );
        void challenge.update(id, attempt =>
          removePhotos(attempt, seen.deletedPhotos),
        );
        return tellThatItStayed(read.value);
      }
      baseRevision = reply?.revision ?? null;
    }
    await api.deleteAttempt(id, baseRevision);
    noteDeleted(id);
  }

  return {
    async take(list) {
      const entries = list.attempts.filter(({ id }) => !mayBeUnreadHere(id));
      const changed = entries.filter(
        ({ id, revision }) =>
          revision !== null &&
          !markerOf(id) &&
          revision !== attemptById(getState(), id)?.inAccount?.revision,
      );
      const replies: (RecordReply | undefined)[] = [];
      for (let from = 0; from < changed.length; from += FETCHED_TOGETHER) {
        const batch = changed.slice(from, from + FETCHED_TOGETHER);
        replies.push(
          ...(await Promise.all(batch.map(({ id }) => fetchCopy(id)))),
        );
      }
      const stored = changed.length > 0 ? await photoFiles.list() : [];

      // All at once, so that Today never shows half of an account.
      newer.clear();
      noteLosses(list);
      for (const { id, deleted } of entries) if (deleted) takeDelete(id);
      changed.forEach(({ id }, index) => {
        const reply = replies[index];
        if (reply) takeReply(id, reply, stored);
      });
      challenge.catchUp();
      await challenge.deleteOwedFiles();
    },

    unsent() {
      const { attempts, deleted } = getState();
      return [
        ...deleted
          .filter(marker => marker.serverDeleteOwed && !newer.has(marker.id))
          .map(marker => () => sendDelete(marker)),
        // Oldest first, so that a stop arrives before the Start that caused it.
        ...attempts
          .filter(
            attempt => hasUnsentChanges(attempt) && !newer.has(attempt.id),
          )
          .reverse()
          .map(attempt => () => send(attempt)),
      ];
    },

    isHeldBack: () => newer.size > 0,
  };
}

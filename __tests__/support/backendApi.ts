import type { User } from '../../contract/account';
import { remoteKeyFor } from '../../contract/remoteKey';
import { scoreReplySchema, type ScoreReply } from '../../contract/scores';
import { Refusal } from '../../server/src/refusals';
import type { MemoryBackend } from '../../server/standIn/memoryBackend';
import { ApiError, type AccountApi } from '../../src/services/api/api';

/** Stands between a call and the server: `reach` does the server's work. */
export type Line = (
  name: keyof AccountApi,
  subject: string,
  reach: () => Promise<unknown>,
) => Promise<unknown>;

function checked(reply: ScoreReply): ScoreReply {
  const { data } = scoreReplySchema.safeParse(reply);
  if (!data) throw new ApiError('invalid_reply', 'Unreadable');
  return data;
}

const asJson = <Value>(value: Value): Value =>
  JSON.parse(JSON.stringify(value));

/** The app's calls, made straight to the stand-in's backend. */
export function backendApi(
  backend: MemoryBackend,
  user: User,
  line: Line,
): AccountApi {
  const call = <Reply>(
    name: keyof AccountApi,
    subject: string,
    work: () => Promise<Reply>,
  ) =>
    line(name, subject, () =>
      work().catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        throw new ApiError(
          error.status === 404 ? 'not_found' : 'refused',
          error.message,
          error.status,
        );
      }),
    ) as Promise<Reply>;

  return {
    getAccount: () =>
      call('getAccount', '', () =>
        backend.changeAccount(user, {}).then(asJson),
      ),
    updateAccount: changes =>
      call(
        'updateAccount',
        '',
        async () => void (await backend.changeAccount(user, asJson(changes))),
      ),
    deleteAccount: () =>
      call('deleteAccount', '', () => backend.deleteAccount(user)),
    uploadPhoto: ({ attemptId, dayNumber, uri, ...upload }) => {
      const takenAt = new Date(upload.takenAt);
      const remoteKey = remoteKeyFor(attemptId, takenAt);
      return call('uploadPhoto', `Day ${dayNumber}`, () =>
        backend.savePhoto(user, {
          attemptId,
          dayNumber,
          takenAt,
          remoteKey,
          image: Buffer.from(uri),
        }),
      );
    },
    getPhoto: key =>
      call(
        'getPhoto',
        key,
        async () => new Uint8Array(await backend.readPhoto(user, key)).buffer,
      ),
    checkBaseline: request =>
      call('checkBaseline', request.baselineKey, () =>
        backend.checkBaseline(user, request),
      ),
    requestScore: request =>
      call('requestScore', `Day ${request.dayNumber}`, () =>
        backend.requestScore(user, request).then(checked),
      ),
    getScore: id =>
      call('getScore', id, () => backend.readScore(user, id).then(checked)),
    deletePhoto: key =>
      call('deletePhoto', key, () => backend.deletePhoto(user, key)),
    listAttempts: () =>
      call('listAttempts', '', () => backend.listAttempts(user)),
    getRecord: id =>
      call('getRecord', id, () => backend.readRecord(user, id).then(asJson)),
    putRecord: (id, request) =>
      call('putRecord', id, () =>
        backend.saveRecord(user, id, asJson(request)),
      ),
    deleteAttempt: (id, base) =>
      call('deleteAttempt', id, () =>
        backend.deleteAttempt(user, id, base === null ? '' : base),
      ),
  };
}

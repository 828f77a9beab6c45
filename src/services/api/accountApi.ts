import * as z from 'zod/mini';
import { userSchema } from '../../../contract/account';
import { baselineReplySchema } from '../../../contract/baselines';
import { photoReplySchema } from '../../../contract/photos';
import {
  attemptListSchema,
  recordReplySchema,
} from '../../../contract/records';
import { scoreReplySchema } from '../../../contract/scores';
import type { TokenVault } from '../tokens/tokenVault';
import { ApiError, type AccountApi, type PhotoUpload } from './api';
import type { Caller } from './caller';
import { filePart } from './filePart';
import { createSignedInCaller, type SignedInUser } from './signedInCaller';

const PHOTO_TIMEOUT_MS = 60_000;

export interface AccountConnection extends AccountApi {
  /** Refuses further calls and, without waiting for the server, has it revoke the tokens. */
  close(): Promise<void>;
}

async function photoForm(upload: PhotoUpload): Promise<FormData> {
  const file = await filePart(upload.uri).catch(() => {
    throw new ApiError('refused', 'The photo could not be read.');
  });
  const form = new FormData();
  form.append('attemptId', upload.attemptId);
  form.append('dayNumber', String(upload.dayNumber));
  form.append('takenAt', new Date(upload.takenAt).toISOString());
  form.append('file', file);
  return form;
}

export function connectAccount(
  send: Caller,
  vault: TokenVault,
  user: SignedInUser,
): AccountConnection {
  const { call, close } = createSignedInCaller(send, vault, user);
  return {
    getAccount: () =>
      call({ method: 'GET', route: '/account', reply: userSchema }),
    async updateAccount(body) {
      await call({
        method: 'PATCH',
        route: '/account',
        body,
        reply: userSchema,
      });
    },
    deleteAccount: () => call({ method: 'DELETE', route: '/account' }),
    async uploadPhoto(upload) {
      await call({
        method: 'POST',
        route: '/photos',
        body: await photoForm(upload),
        reply: photoReplySchema,
        timeoutMs: PHOTO_TIMEOUT_MS,
      });
    },
    getPhoto: id =>
      call({
        method: 'GET',
        route: '/photos/:remoteKey',
        id,
        wantsBytes: true,
        reply: z.instanceof(ArrayBuffer),
        timeoutMs: PHOTO_TIMEOUT_MS,
      }),
    checkBaseline: body =>
      call({
        method: 'POST',
        route: '/baselines',
        body,
        reply: baselineReplySchema,
      }),
    requestScore: body =>
      call({ method: 'POST', route: '/scores', body, reply: scoreReplySchema }),
    getScore: id =>
      call({
        method: 'GET',
        route: '/scores/:id',
        id,
        reply: scoreReplySchema,
      }),
    deletePhoto: id =>
      call({ method: 'DELETE', route: '/photos/:remoteKey', id }),
    listAttempts: () =>
      call({ method: 'GET', route: '/attempts', reply: attemptListSchema }),
    getRecord: id =>
      call({
        method: 'GET',
        route: '/attempts/:id',
        id,
        reply: recordReplySchema,
      }),
    putRecord: (id, body) =>
      call({ method: 'PUT', route: '/attempts/:id', id, body }),
    deleteAttempt: (id, base) =>
      call({
        method: 'DELETE',
        route: '/attempts/:id',
        id,
        query: base === undefined ? undefined : { baseRevision: base ?? '' },
      }),
    async close() {
      const tokens = await close();
      if (!tokens) return;
      const body = { refreshToken: tokens.refreshToken };
      // Offline, the token is only forgotten, and expires on the server.
      send({ method: 'POST', route: '/auth/sign-out', body }).catch(() => {});
    },
  };
}

import type {
  FastifyInstance,
  FastifyRequest,
  preParsingHookHandler,
} from 'fastify';
import * as z from 'zod/mini';
import { accountChangesSchema, type User } from '../../../contract/account';
import { baselineRequestSchema } from '../../../contract/baselines';
import { attemptIdSchema, remoteKeySchema } from '../../../contract/photos';
import {
  deleteAttemptQuerySchema,
  recordRequestSchema,
} from '../../../contract/records';
import { scoreRequestSchema } from '../../../contract/scores';
import type { Backend } from '../backend';
import { Refusal } from '../refusals';
import { imageTypeOf } from './checkImage';
import { parseInput } from './parseInput';
import { checkUploadHeaders, readUpload } from './readUpload';
import { TransferSlots } from './transferSlots';

const MAX_RECORD_BYTES = 5 * 2 ** 20;
/** A record up to this size needs no slot, so a tick never waits behind photos. */
const SMALL_RECORD_BYTES = 64 * 1024;

const photoPath = z.object({ remoteKey: remoteKeySchema });
const attemptPath = z.object({ id: attemptIdSchema });

const userOf = (request: FastifyRequest): User => request.getDecorator('user');

function checkTimezone(timeZone: string | undefined): void {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new Refusal(
      'invalid_request',
      'timezone: Use a zone name, like Europe/London.',
    );
  }
}

export function addSignedInRoutes(
  app: FastifyInstance,
  backend: Backend,
): void {
  const uploadSlots = new TransferSlots();
  const downloadSlots = new TransferSlots();
  const takeDownloadSlot: preParsingHookHandler = (
    request,
    reply,
    _body,
    done,
  ) => void downloadSlots.take(userOf(request).id, reply, done);
  const takeSlotIfLarge: preParsingHookHandler = (
    request,
    reply,
    _body,
    done,
  ) => {
    if (Number(request.headers['content-length']) <= SMALL_RECORD_BYTES) done();
    else void uploadSlots.take(userOf(request).id, reply, done);
  };

  app.decorateRequest('user');
  // This runs before parsing, so the body of a signed-out request is never read.
  app.addHook('onRequest', async request => {
    const header = request.headers.authorization ?? '';
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
    if (!token) throw new Refusal('unauthorized');
    request.setDecorator('user', await backend.authenticate(token));
  });

  app.get('/account', async request => userOf(request));

  app.patch('/account', async request => {
    const changes = parseInput(accountChangesSchema, request.body);
    if (Object.keys(changes).length === 0) return userOf(request);
    checkTimezone(changes.timezone);
    return backend.changeAccount(userOf(request), changes);
  });

  app.delete('/account', async (request, reply) => {
    await backend.deleteAccount(userOf(request));
    reply.status(204);
  });

  app.post(
    '/photos',
    {
      preHandler(request, reply, done) {
        checkUploadHeaders(request);
        void uploadSlots.take(userOf(request).id, reply, done);
      },
    },
    async request => {
      const upload = await readUpload(request);
      await backend.savePhoto(userOf(request), upload);
      return { remoteKey: upload.remoteKey };
    },
  );

  app.get(
    '/photos/:remoteKey',
    { preParsing: takeDownloadSlot },
    async (request, reply) => {
      const { remoteKey } = parseInput(photoPath, request.params);
      const image = await backend.readPhoto(userOf(request), remoteKey);
      reply.type(imageTypeOf(image) ?? 'application/octet-stream');
      return image;
    },
  );

  app.delete('/photos/:remoteKey', async (request, reply) => {
    const { remoteKey } = parseInput(photoPath, request.params);
    await backend.deletePhoto(userOf(request), remoteKey);
    reply.status(204);
  });

  app.get('/attempts', async request => backend.listAttempts(userOf(request)));

  app.get('/attempts/:id', async request => {
    const { id } = parseInput(attemptPath, request.params);
    return backend.readRecord(userOf(request), id);
  });

  app.put(
    '/attempts/:id',
    { bodyLimit: MAX_RECORD_BYTES, preParsing: takeSlotIfLarge },
    async (request, reply) => {
      const { id } = parseInput(attemptPath, request.params);
      const body = parseInput(recordRequestSchema, request.body);
      await backend.saveRecord(userOf(request), id, body);
      reply.status(204);
    },
  );

  app.delete('/attempts/:id', async (request, reply) => {
    const { id } = parseInput(attemptPath, request.params);
    const query = parseInput(deleteAttemptQuerySchema, request.query);
    await backend.deleteAttempt(userOf(request), id, query.baseRevision);
    reply.status(204);
  });

  app.post('/baselines', async request =>
    backend.checkBaseline(
      userOf(request),
      parseInput(baselineRequestSchema, request.body),
    ),
  );

  app.post('/scores', async request =>
    backend.requestScore(
      userOf(request),
      parseInput(scoreRequestSchema, request.body),
    ),
  );

  app.get<{ Params: { id: string } }>('/scores/:id', async request =>
    backend.readScore(userOf(request), request.params.id),
  );
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod/mini';
import { accountChangesSchema, type User } from '../../../contract/account';
import { attemptIdSchema, remoteKeySchema } from '../../../contract/photos';
import { scoreRequestSchema } from '../../../contract/scores';
import type { Backend } from '../backend';
import { Refusal } from '../refusals';
import { parseInput } from './parseInput';
import { checkUploadHeaders, readUpload } from './readUpload';
import { UploadSlots } from './uploadSlots';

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
  const uploadSlots = new UploadSlots();

  app.decorateRequest('user');
  // Before parsing, so that a stranger's body is never read.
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

  app.post('/photos', async request => {
    checkUploadHeaders(request);
    const user = userOf(request);
    return uploadSlots.run(user.id, async () => {
      const upload = await readUpload(request);
      await backend.savePhoto(user, upload);
      return { remoteKey: upload.remoteKey };
    });
  });

  app.delete('/photos/:remoteKey', async (request, reply) => {
    const { remoteKey } = parseInput(photoPath, request.params);
    await backend.deletePhoto(userOf(request), remoteKey);
    reply.status(204);
  });

  app.delete('/attempts/:id', async (request, reply) => {
    const { id } = parseInput(attemptPath, request.params);
    await backend.deleteAttempt(userOf(request), id);
    reply.status(204);
  });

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

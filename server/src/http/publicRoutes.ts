import type { FastifyInstance } from 'fastify';
import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '../../../contract/auth';
import type { Backend } from '../backend';
import { parseInput } from './parseInput';

export function addPublicRoutes(app: FastifyInstance, backend: Backend): void {
  app.get('/health', async () => backend.health());

  app.post('/auth/code', async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await backend.sendCode(email, request.ip);
    reply.status(204);
  });

  app.post('/auth/verify', async request => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    return backend.verifyCode(email, code);
  });

  app.post('/auth/refresh', async request => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    return backend.refresh(refreshToken);
  });

  app.post('/auth/sign-out', async (request, reply) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    await backend.signOut(refreshToken);
    reply.status(204);
  });
}

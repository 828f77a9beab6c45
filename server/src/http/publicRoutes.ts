import type { FastifyInstance } from 'fastify';
import {
  codeRequestSchema,
  refreshRequestSchema,
  verifyRequestSchema,
} from '../../../contract/auth';
import type { Backend } from '../backend';
import { warnOnce } from '../faultLog';
import { parseInput } from './parseInput';

export function addPublicRoutes(app: FastifyInstance, backend: Backend): void {
  const warnOfProxy = warnOnce(
    'A request came through a proxy that is not in TRUSTED_PROXIES, so all its users share one limit on sign-in codes. Add its address to TRUSTED_PROXIES, or "loopback" if it runs on this machine.',
  );

  app.get('/health', async () => backend.health());

  app.post('/auth/code', async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    const { headers, ip, socket } = request;
    if (headers['x-forwarded-for'] && ip === socket.remoteAddress)
      warnOfProxy();
    await backend.sendCode(email, ip);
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

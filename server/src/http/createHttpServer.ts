import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import fastify, { type FastifyInstance } from 'fastify';
import type { Backend } from '../backend';
import { Refusal } from '../refusals';
import { closeWhenIdle } from './closeWhenIdle';
import { replyToBrokenRequest, replyWithError } from './errorReplies';
import { addPublicRoutes } from './publicRoutes';
import { addSignedInRoutes } from './signedInRoutes';
import { addSecurityHeaders, addWebFiles, isScreenRequest } from './webApp';

export interface HttpOptions {
  /** The folder of a web build to serve. */
  webRoot?: string;
  /** Other sites whose pages may call the API. */
  corsOrigins?: (string | RegExp)[];
  /** Proxies whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
}

export function createHttpServer(
  backend: Backend,
  { webRoot, corsOrigins = [], trustedProxies = [] }: HttpOptions,
): FastifyInstance {
  const app = fastify({
    bodyLimit: 16 * 1024,
    requestTimeout: 120_000,
    trustProxy: trustedProxies,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToBrokenRequest,
  });
  closeWhenIdle(app);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async (request, reply) => {
    if (webRoot && isScreenRequest(request))
      return reply.sendFile('index.html');
    throw new Refusal('not_found');
  });

  addSecurityHeaders(app, webRoot);
  if (webRoot) addWebFiles(app, webRoot);

  app.register(async api => {
    await api.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      strictPreflight: false,
    });
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    addPublicRoutes(api, backend);
    api.register(async signedIn => {
      await signedIn.register(multipart);
      addSignedInRoutes(signedIn, backend);
    });
  });
  return app;
}

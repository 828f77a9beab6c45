import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { readOutsideOrigins } from './outsideOrigins';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const API_PATH =
  /^\/(health|auth|account|photos|attempts|baselines|scores)(\/|$)/;

/** True for a person opening one of the app's screens by its address. */
export function isScreenRequest(request: FastifyRequest): boolean {
  const [path = ''] = request.url.split('?');
  return (
    ['GET', 'HEAD'].includes(request.method) &&
    (request.headers.accept ?? '').includes('text/html') &&
    !API_PATH.test(path) &&
    !/\.\w+$/.test(path)
  );
}

export function addSecurityHeaders(
  app: FastifyInstance,
  webRoot: string | undefined,
): void {
  const local = ["'self'", 'blob:', 'data:'];
  app.register(helmet, {
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: local,
        mediaSrc: local,
        fontSrc: local,
        connectSrc: [...local, ...(webRoot ? readOutsideOrigins(webRoot) : [])],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

export function addWebFiles(app: FastifyInstance, root: string): void {
  app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path.slice(root.length))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
}

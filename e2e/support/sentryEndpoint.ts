import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { buildWeb } from '../../scripts/build/buildWeb';
import { CACHE } from '../../scripts/build/paths';
import { writeOutsideOrigins } from '../../server/src/http/outsideOrigins';

const BUILD = join(CACHE, 'web-with-sentry');
// Replaced in each test's copy, so that one cached build serves whatever port is free.
const PLACEHOLDER_DSN = 'http://public@sentry.invalid/1';

export interface SentryEndpoint {
  /** Each request's address, headers and body. */
  payloads: string[];
  close(): void;
}

export function buildWithSentry(): Promise<void> {
  return buildWeb({
    outputDir: BUILD,
    env: { EXPO_PUBLIC_SENTRY_DSN: PLACEHOLDER_DSN },
  });
}

/** Listens as Sentry would, and copies the build that reports to it into `webRoot`. */
export async function startSentryEndpoint(
  webRoot: string,
): Promise<SentryEndpoint> {
  const payloads: string[] = [];
  const server = createServer(async (request, response) => {
    payloads.push(
      [request.url, ...request.rawHeaders, await text(request)].join('\n'),
    );
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dsn = `http://public@127.0.0.1:${(server.address() as AddressInfo).port}/1`;

  cpSync(BUILD, webRoot, {
    recursive: true,
    filter: path => !/\.(br|gz)$/.test(path),
  });
  const scripts = join(webRoot, '_expo/static/js/web');
  for (const name of readdirSync(scripts)) {
    const path = join(scripts, name);
    writeFileSync(
      path,
      readFileSync(path, 'utf8').replaceAll(PLACEHOLDER_DSN, dsn),
    );
  }
  writeOutsideOrigins(webRoot, [dsn]);
  return { payloads, close: () => server.close().closeAllConnections() };
}

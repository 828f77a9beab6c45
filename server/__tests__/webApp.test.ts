import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { precompress } from '../../scripts/build/precompress';
import { writeOutsideOrigins } from '../src/http/outsideOrigins';
import { startStandIn, type StandIn } from '../standIn';

const PAGE = '<!doctype html><title>Daykeep</title>';
const BUNDLE = `/index-${'a1'.repeat(16)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'daykeep-web-'));
let server: StandIn;

const open = (path: string, headers: Record<string, string> = {}) =>
  fetch(server.url + path, { headers: { accept: 'text/html', ...headers } });

beforeAll(async () => {
  const webRoot = join(folder, 'web');
  mkdirSync(webRoot);
  writeFileSync(join(folder, 'private.txt'), 'private');
  writeFileSync(join(webRoot, 'index.html'), PAGE);
  writeFileSync(join(webRoot, BUNDLE), 'start();');
  writeFileSync(join(webRoot, 'face.wasm'), '');
  await precompress(webRoot);
  writeOutsideOrigins(webRoot, ['https://key@sentry.example.com/7']);
  server = await startStandIn({ webRoot });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test.each(['/', '/index.html', '/history/week?from=a.b'])(
  '%s gives the page, which is checked on every load',
  async path => {
    const response = await open(path);
    expect([response.status, await response.text()]).toEqual([200, PAGE]);
    expect(response.headers.get('content-type')).toContain('text/html');
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test.each(['br', 'gzip', 'identity'])(
  'a hashed file is sent as %s, and cached for good',
  async encoding => {
    const response = await open(BUNDLE, { 'accept-encoding': encoding });
    expect(await response.text()).toBe('start();');
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(
      encoding,
    );
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(response.headers.get('vary')).toMatch(/accept-encoding/i);
  },
);

test('a file without a hash keeps its type, and is checked on every load', async () => {
  const { headers } = await open('/face.wasm');
  expect(headers.get('content-type')).toBe('application/wasm');
  expect(headers.get('cache-control')).toBe('no-cache');
});

test.each([
  ['/photos/key', 401],
  ['/auth/code', 404],
  ['/missing.js', 404],
  ['/..%2Fprivate.txt', 404],
  ['/%00', 400],
])('%s is a %d, not the page', async (path, status) => {
  const response = await open(path);
  expect(response.status).toBe(status);
  expect(await response.json()).toHaveProperty('error.code');
});

test("the page may load wasm and call Sentry's host, and runs no other site's script", async () => {
  const { headers } = await open('/');
  expect(headers.get('content-security-policy')!.split(';')).toEqual(
    expect.arrayContaining([
      "script-src 'self' 'wasm-unsafe-eval'",
      "img-src 'self' blob: data:",
      "connect-src 'self' blob: data: https://sentry.example.com",
    ]),
  );
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Sentry's and the API's addresses are fixed when the web app is built, so the
// build carries them to the server, whose content security policy allows them.
const FILE = 'outside-origins.json';

export function writeOutsideOrigins(webRoot: string, urls: string[]): void {
  const origins = urls.map(url => new URL(url).origin);
  if (origins.length > 0)
    writeFileSync(join(webRoot, FILE), JSON.stringify(origins));
}

export function readOutsideOrigins(webRoot: string): string[] {
  const path = join(webRoot, FILE);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : [];
}

#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { version } from '../../package.json';
import { logFault } from './faultLog';
import { readSettings } from './settings';
import { startServer } from './startServer';

const STOP_GRACE_MS = 15_000;

const USAGE = `Usage: daykeep [--help] [--version]

Serves Daykeep's API and web app on one port. Settings are environment variables:

  PORT          default 3000
  HOST          default 127.0.0.1
  DATA_DIR      default: your application-data folder
  SMTP_URL      e-mails sign-in codes, which are otherwise printed here
  DATABASE_URL  PostgreSQL, in place of the embedded database

docs/server.md lists the rest.`;

function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  // Under npm, one Ctrl-C arrives twice.
  const onSignal = (): void => {
    setTimeout(() => process.exit(1), STOP_GRACE_MS);
    stopping ??= stop().then(
      () => process.exit(0),
      error => {
        logFault('Stopping', error);
        process.exit(1);
      },
    );
  };
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(version);

  const settings = readSettings(process.env);
  console.log(`Data folder: ${settings.DATA_DIR}`);
  const { url, stop } = await startServer(settings);
  stopOnSignal(stop);
  if (url && !settings.SMTP_URL) {
    console.log('SMTP_URL is not set, so sign-in codes are printed here.');
  }
  console.log(
    url ? `Daykeep is running at ${url}` : 'Daykeep is waiting for score jobs',
  );
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`Daykeep could not start: ${error.message || error.code}`);
  process.exit(1);
});

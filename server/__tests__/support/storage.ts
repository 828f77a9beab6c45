import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';
import { ROOT } from '../../../scripts/build/paths';
import type { Env } from './serverProcess';

export type Row = Record<string, unknown>;

/** One test's database and file store, seen from behind the server's back. */
export interface Storage {
  env: Env;
  photoFolder: string;
  /** The rows of the last statement. */
  sql(statements: string): Promise<Row[]>;
}

// scripts/withServices.sh sets the TEST_ variables.
const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;
export const HAS_SERVICES = TEST_DATABASE_URL !== undefined;

// In a process of its own, because PGlite cannot load inside Jest.
const RUN_EMBEDDED = `
  const fs = require('node:fs');
  require('@electric-sql/pglite').PGlite.create(process.argv[1]).then(async db => {
    const results = await db.exec(fs.readFileSync(0, 'utf8'));
    await db.close();
    process.stdout.write(JSON.stringify(results.at(-1).rows), () => process.exit(0));
  });`;

export function embeddedStorage(dataDir: string): Storage {
  return {
    env: {},
    photoFolder: join(dataDir, 'photos'),
    async sql(input) {
      const args = ['-e', RUN_EMBEDDED, join(dataDir, 'database')];
      const options = { input, cwd: ROOT, encoding: 'utf8' } as const;
      return JSON.parse(execFileSync(process.execPath, args, options));
    },
  };
}

async function runOnPostgres(url: string, statements: string): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return [await client.query(statements)].flat().at(-1)!.rows;
  } finally {
    await client.end();
  }
}

export async function serviceStorage(): Promise<Storage> {
  const name = `test${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(TEST_DATABASE_URL!, `create database ${name}`);
  const url = new URL(name, TEST_DATABASE_URL).href;
  const photoFolder = join(process.env.TEST_S3_DIR!, name, 'photos');
  mkdirSync(photoFolder, { recursive: true });
  return {
    env: {
      DATABASE_URL: url,
      S3_ENDPOINT: process.env.TEST_S3_ENDPOINT!,
      S3_BUCKET: name,
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'test',
    },
    photoFolder,
    sql: statements => runOnPostgres(url, statements),
  };
}

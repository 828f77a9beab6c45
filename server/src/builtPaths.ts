import { join } from 'node:path';

/** Where the build puts things, seen from the bundles in dist/server. */
export const BUILT = {
  web: join(__dirname, '../web'),
  models: join(__dirname, '../models'),
  migrations: join(__dirname, 'migrations'),
  scoreThread: join(__dirname, 'scoreThreadMain.js'),
};

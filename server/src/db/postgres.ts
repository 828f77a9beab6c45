import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';
import { logFault } from '../faultLog';
import type { Database } from './database';

export function openPostgres(connectionString: string): Database {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 8000 });
  // A connection that breaks emits an error, which would end the process.
  pool.on('connect', client =>
    client.on('error', error => logFault('PostgreSQL connection', error)),
  );
  pool.on('error', () => {});
  const queries = drizzle(pool);
  return {
    queries,
    runScript: async text => [await pool.query(text)].flat().at(-1)!,
    async migrate(migrationsFolder, setUp) {
      const client = await pool.connect();
      try {
        await client.query("select pg_advisory_lock(hashtext('daykeep'))");
        await migrate(drizzle(client), { migrationsFolder });
        await setUp();
      } finally {
        // Closing the connection releases the lock.
        client.release(true);
      }
    },
    maintain: async () => {},
    eraseDeletedRows: async () => {},
    checkRoomForUpload: () => {},
    close: () => pool.end(),
  };
}

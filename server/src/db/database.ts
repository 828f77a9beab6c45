import { sql, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The connection or a transaction. Inside a transaction, query only through it. */
export type Queries = PgDatabase<PgQueryResultHKT>;

export interface Rows {
  rows: unknown[];
}

export interface Database {
  queries: Queries;
  /** Runs several statements at once, as pg-boss's upkeep does. */
  runScript(text: string): Promise<Rows>;
  /** Migrates, then runs `setUp`, with no other process doing either. */
  migrate(migrationsFolder: string, setUp: () => Promise<void>): Promise<void>;
  /** The upkeep that this database does not do by itself. */
  maintain(): Promise<void>;
  /** Removes deleted rows from the database's files, if those are ours. */
  eraseDeletedRows(): Promise<void>;
  /** Refuses when the database's disk is nearly full, if that disk is ours. */
  checkRoomForUpload(): void;
  close(): Promise<void>;
}

/** Runs a library's own SQL on our connection or in our transaction. */
export function runSql(
  queries: Queries,
  text: string,
  params: unknown[],
): Promise<Rows> {
  return queries._.session
    .prepareQuery({ sql: text, params }, undefined, undefined, false)
    .execute() as Promise<Rows>;
}

/** Expiry goes by the database's clock, which every process shares. */
export const NOW = sql`now()`;

export function secondsFromNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`;
}

import {
  bigint,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { JsonObject } from '../../../contract/jsonObject';
import type { ScorerFailure } from '../../../contract/scoreTerms';
import type { ScoreFigures } from '../../../contract/scores';

export type ScoreOutcome =
  | { state: 'queued' }
  | ({ state: 'done' } & ScoreFigures)
  | { state: 'usable' }
  | { state: 'failed'; reason: ScorerFailure };

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
// Not jsonb, which refuses the NUL or half of an emoji that a note can hold.
const jsonText = customType<{ data: JsonObject; driverData: string }>({
  dataType: () => 'text',
  toDriver: value => JSON.stringify(value),
  fromDriver: text => JSON.parse(text),
});
const instant = (name: string) => timestamp(name, { withTimezone: true });
const randomId = () => uuid('id').primaryKey().defaultRandom();
const owner = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
const photo = (name: string) =>
  uuid(name).references(() => photos.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: randomId(),
  email: text('email').notNull().unique(),
  createdAt: instant('created_at').notNull().defaultNow(),
  reminderHour: smallint('reminder_hour').notNull(),
  timezone: text('timezone').notNull(),
  settings: jsonText('settings'),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash').notNull(),
  tries: smallint('tries').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: randomId(),
    userId: owner(),
    tokenHash: text('token_hash').notNull().unique(),
    expiresAt: instant('expires_at').notNull(),
  },
  table => [index().on(table.userId)],
);

/** The columns that rate-limiter-flexible expects, in its order. */
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: bigint('expire', { mode: 'number' }),
});

/** A deleted attempt keeps its row, without revision or record, for good. */
export const attempts = pgTable(
  'attempts',
  {
    userId: owner(),
    id: text('id').notNull(),
    revision: text('revision'),
    record: jsonText('record'),
    size: integer('size').notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const photos = pgTable(
  'photos',
  {
    /** Also the file's name, so that no client's text reaches a path. */
    id: uuid('id').primaryKey(),
    userId: owner(),
    remoteKey: text('remote_key').notNull(),
    attemptId: text('attempt_id').notNull(),
    dayNumber: smallint('day_number').notNull(),
    takenAt: instant('taken_at').notNull(),
    size: integer('size').notNull(),
    /** Kept once the photo has served as a baseline. */
    analysis: bytes('analysis'),
  },
  table => [unique().on(table.userId, table.remoteKey)],
);

export const scores = pgTable(
  'scores',
  {
    id: randomId(),
    baselineId: photo('baseline_id').notNull(),
    /** Null in the check of a baseline alone, which ends as usable or failed. */
    comparedId: photo('compared_id'),
    /** The one job that may finish this score; null once it has. */
    jobId: uuid('job_id').unique(),
    outcome: jsonb('outcome').$type<ScoreOutcome>().notNull(),
  },
  table => [
    unique().on(table.baselineId, table.comparedId),
    index().on(table.comparedId),
  ],
);

/** Photos deleted lately, kept so that an upload still on its way is refused. */
export const tombstones = pgTable(
  'tombstones',
  {
    userId: owner(),
    name: text('name').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.name] })],
);

/** One row for each deleted account whose bytes the database's files may still hold. */
export const pendingErasures = pgTable('pending_erasures', { id: randomId() });

/** Files that may exist with no photo row: being uploaded, or owed a delete. */
export const looseFiles = pgTable('loose_files', {
  id: uuid('id').primaryKey(),
  userId: uuid('user_id').notNull(),
  /** Null once the file must go. */
  keepUntil: instant('keep_until'),
});

import { bigint, customType, index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const defineInstant = () => timestamp({ withTimezone: true });

const defineOwner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: defineInstant().notNull().defaultNow(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: defineOwner(), expiresAt: defineInstant().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const backups = pgTable('backups', {
  userId: defineOwner().primaryKey(),
  etag: text().notNull(),
  uploadId: text().notNull(),
  lastBackupAt: bigint({ mode: 'number' }).notNull(),
  blockCount: integer().notNull(),
  formatVersion: integer().notNull(),
  /** The gzipped body of GET /backup. `jsonb` would reject `\u0000` and lone surrogates in user text. */
  gzippedResponse: bytea().notNull(),
});

export const subscriptions = pgTable(
  'subscriptions',
  {
    platform: text({ enum: ['ios', 'android'] }).notNull(),
    id: text().notNull(),
    /** Earlier ids of the same subscription. Google Play issues a new purchase token for each plan change. */
    replacedIds: text().array().notNull(),
    userId: defineOwner(),
    /** Null when the store last reported no access. */
    expiresAt: defineInstant(),
    recheckAt: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.platform, table.id] }),
    index().on(table.userId),
    index().using('gin', table.replacedIds),
  ],
);

export const commentReports = pgTable(
  'comment_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineOwner(),
    kind: text().notNull(),
    reason: text().notNull(),
    text: text().notNull(),
    createdAt: defineInstant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

/** rate-limiter-flexible requires these columns in this order. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

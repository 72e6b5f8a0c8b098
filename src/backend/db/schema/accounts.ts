import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { throughMembership } from './tenancy';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    nickname: text().notNull(),
    birthYear: smallint().notNull(),
    kind: text({ enum: ['student', 'teacher'] }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  () => [throughMembership('accounts.id')],
);

export const consents = pgTable(
  'consents',
  {
    accountId: uuid()
      .primaryKey()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    guardianConfirmed: boolean().notNull(),
    confirmedAt: timestamp({ withTimezone: true }).notNull(),
  },
  () => [throughMembership('consents.account_id')],
);

export const resetCodes = pgTable(
  'reset_codes',
  {
    accountId: uuid()
      .primaryKey()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    codeHash: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  () => [throughMembership('reset_codes.account_id')],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    lastUsedOn: date().notNull(),
    pushToken: text().unique(),
  },
  (table) => [index().on(table.accountId)],
);

/** Counters behind the rate limits. Keys are hashed, so they hold no e-mail or address. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  windowEndsAt: timestamp({ withTimezone: true }).notNull(),
});

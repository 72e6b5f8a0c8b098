import {
  boolean,
  doublePrecision,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { SCHOOL_LEVELS } from '@/domain/school';

/** The public aggregates: all that one school can read of another. */
export const schoolScores = pgTable(
  'school_scores',
  {
    month: text().notNull(),
    schoolId: uuid().notNull(),
    name: text().notNull(),
    level: text({ enum: SCHOOL_LEVELS }).notNull(),
    region: text().notNull(),
    score: doublePrecision(),
    participationRate: doublePrecision(),
    avgScore: doublePrecision(),
    withheld: boolean().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.month, table.schoolId] })],
);

/** Replaced when a month's aggregates have been refreshed; caches are keyed by it. */
export const scoreRevisions = pgTable('score_revisions', {
  month: text().primaryKey(),
  revision: uuid().notNull(),
});

import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { CheckResult } from '@/contract/calls/checks';
import { BADGE_TYPES } from '@/domain/badges';
import { POINT_KINDS } from '@/domain/points';
import { belongsToMember } from './schools';
import { ownSchoolOnly } from './tenancy';

export const checks = pgTable(
  'checks',
  {
    schoolId: uuid().notNull(),
    memberId: uuid().notNull(),
    date: date().notNull(),
    id: uuid().notNull(),
    // No foreign key: every check in a school would queue to lock the same row.
    ruleSetId: uuid().notNull(),
    /** One character a rule, in the set's order: "1" for O. */
    answers: text().notNull(),
    score: doublePrecision().notNull(),
    scoreM: doublePrecision(),
    scoreR: doublePrecision(),
    scoreS: doublePrecision(),
    grade: smallint().notNull(),
    classNo: smallint().notNull(),
    /** The first answer, which a retry gets again. */
    result: jsonb().$type<CheckResult>().notNull(),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.memberId, table.date] }),
    uniqueIndex('checks_by_id').on(table.schoolId, table.id, table.memberId),
    belongsToMember('checks', table),
    ownSchoolOnly(),
  ],
);

/** Sums of `checks` by class and date, kept by a trigger. Group figures read only these. */
export const classDays = pgTable(
  'class_days',
  {
    schoolId: uuid().notNull(),
    date: date().notNull(),
    grade: smallint().notNull(),
    classNo: smallint().notNull(),
    checks: integer().notNull(),
    scoreSum: doublePrecision().notNull(),
    sumM: doublePrecision().notNull(),
    sumR: doublePrecision().notNull(),
    sumS: doublePrecision().notNull(),
    checksM: integer().notNull(),
    checksR: integer().notNull(),
    checksS: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.date, table.grade, table.classNo] }),
    ownSchoolOnly(),
  ],
);

/** Point transactions. The key allows one payment per cause. */
export const ledger = pgTable(
  'ledger',
  {
    schoolId: uuid().notNull(),
    memberId: uuid().notNull(),
    kind: text({ enum: POINT_KINDS }).notNull(),
    /** The check's date, the week's Monday or the request's id. */
    cause: text().notNull(),
    /** A version 7 UUID, which sorts in the order of writing. */
    ordinal: uuid().notNull(),
    amount: integer().notNull(),
    rewardName: text(),
    announced: boolean().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.memberId, table.kind, table.cause] }),
    index('ledger_in_order').on(table.schoolId, table.memberId, table.ordinal),
    index('ledger_unannounced')
      .on(table.schoolId, table.memberId)
      .where(sql`not announced`),
    belongsToMember('ledger', table),
    ownSchoolOnly(),
  ],
);

export const badges = pgTable(
  'badges',
  {
    schoolId: uuid().notNull(),
    memberId: uuid().notNull(),
    type: text({ enum: BADGE_TYPES }).notNull(),
    earnedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.memberId, table.type] }),
    belongsToMember('badges', table),
    ownSchoolOnly(),
  ],
);

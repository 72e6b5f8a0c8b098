import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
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
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { CLOSURE_KINDS } from '@/domain/calendar';
import type { DateSpan } from '@/domain/dates';
import { HOLIDAY_SETS } from '@/domain/holidays';
import { ROLES, SCHOOL_LEVELS } from '@/domain/school';
import { accounts } from './accounts';
import { ownSchoolOnly } from './tenancy';

export const schools = pgTable(
  'schools',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    level: text({ enum: SCHOOL_LEVELS }).notNull(),
    region: text().notNull(),
    timeZone: text().notNull(),
    holidays: text({ enum: HOLIDAY_SETS }).notNull(),
    /** Null once the last member has gone. */
    code: text().unique(),
    ruleSetId: uuid().notNull(),
    ruledSpans: jsonb().$type<DateSpan[]>().notNull(),
    /** Replaced with each change of rules or calendar; caches are keyed by it. */
    revision: uuid().notNull(),
    yearStartedOn: date(),
    // How far each job has got, so that it catches up after downtime.
    settledOn: date().notNull(),
    remindedOn: date(),
    scoredOn: date().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  () => [ownSchoolOnly('id')],
);

export const members = pgTable(
  'members',
  {
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    id: uuid().notNull(),
    /** Null once the account is deleted. */
    accountId: uuid().references(() => accounts.id),
    role: text({ enum: ROLES }).notNull(),
    status: text({ enum: ['pending', 'active', 'left'] }).notNull(),
    /** Kept equal to the ledger by a trigger. */
    points: integer().notNull().default(0),
    // See `Attendance`: streaks and bonuses read these two and never the checks.
    since: date().notNull(),
    marks: text().notNull().default(''),
    homeroomGrade: smallint(),
    homeroomClassNo: smallint(),
    /** The ordinal of the newest message read. */
    inboxReadThrough: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.id] }),
    uniqueIndex('members_one_per_school').on(table.accountId, table.schoolId),
    uniqueIndex('members_one_school_at_a_time')
      .on(table.accountId)
      .where(sql`status <> 'left'`),
    index('members_staff')
      .on(table.schoolId)
      .where(sql`role <> 'student' and status <> 'left'`),
    check('members_points_not_negative', sql`points >= 0`),
    ownSchoolOnly(),
  ],
);

export const belongsToMember = (
  name: string,
  table: { schoolId: AnyPgColumn; memberId: AnyPgColumn },
): ForeignKeyBuilder =>
  foreignKey({
    name: `${name}_member`,
    columns: [table.schoolId, table.memberId],
    foreignColumns: [members.schoolId, members.id],
  });

/** Stands for a class or number that is not picked yet, or was erased. It keeps seats sortable. */
export const UNSET = 0;

/** One student's seats never overlap, so each of their days belongs to one class. */
export const seats = pgTable(
  'seats',
  {
    schoolId: uuid().notNull(),
    memberId: uuid().notNull(),
    from: date('from_date').notNull(),
    through: date('through_date'),
    grade: smallint().notNull(),
    classNo: smallint().notNull(),
    number: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.memberId, table.from] }),
    belongsToMember('seats', table),
    uniqueIndex('seats_one_student')
      .on(table.schoolId, table.grade, table.classNo, table.number)
      .where(sql`through_date is null and number > 0`),
    uniqueIndex('seats_one_at_a_time')
      .on(table.schoolId, table.memberId)
      .where(sql`through_date is null`),
    index('seats_in_order')
      .on(table.schoolId, table.grade, table.classNo, table.number, table.memberId)
      .where(sql`through_date is null`),
    index('seats_by_end').on(table.schoolId, table.through),
    check('seats_in_time', sql`through_date >= from_date`),
    ownSchoolOnly(),
  ],
);

export const closures = pgTable(
  'closures',
  {
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    date: date().notNull(),
    kind: text({ enum: CLOSURE_KINDS }).notNull(),
    label: text().notNull(),
    enteredOn: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.date] }), ownSchoolOnly()],
);

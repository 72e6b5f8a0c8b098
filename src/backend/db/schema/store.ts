import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { EXCHANGE_STATUSES, REWARD_KINDS } from '@/domain/store';
import { belongsToMember, schools } from './schools';
import { ownSchoolOnly } from './tenancy';

export const rewards = pgTable(
  'rewards',
  {
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    id: uuid().notNull(),
    name: text().notNull(),
    kind: text({ enum: REWARD_KINDS }).notNull(),
    cost: integer().notNull(),
    stock: integer(),
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.id] }),
    check('rewards_stock_not_negative', sql`stock >= 0`),
    ownSchoolOnly(),
  ],
);

export const exchanges = pgTable(
  'exchanges',
  {
    schoolId: uuid().notNull(),
    id: uuid().notNull(),
    ordinal: uuid().notNull(),
    memberId: uuid().notNull(),
    rewardId: uuid().notNull(),
    rewardName: text().notNull(),
    cost: integer().notNull(),
    status: text({ enum: EXCHANGE_STATUSES }).notNull(),
    /** The deciding teacher's membership; null for a cancellation. */
    decidedBy: uuid(),
    decidedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.id] }),
    belongsToMember('exchanges', table),
    foreignKey({
      name: 'exchanges_reward',
      columns: [table.schoolId, table.rewardId],
      foreignColumns: [rewards.schoolId, rewards.id],
    }),
    index('exchanges_in_order').on(table.schoolId, table.ordinal),
    index('exchanges_by_member').on(table.schoolId, table.memberId, table.ordinal),
    index('exchanges_by_status').on(table.schoolId, table.status, table.ordinal),
    ownSchoolOnly(),
  ],
);

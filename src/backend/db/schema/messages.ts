import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { MESSAGE_KINDS } from '@/contract/calls/messages';
import { belongsToMember } from './schools';
import { ownSchoolOnly } from './tenancy';

export const messages = pgTable(
  'messages',
  {
    schoolId: uuid().notNull(),
    ordinal: uuid().notNull(),
    id: uuid().notNull(),
    /** The sender. */
    memberId: uuid().notNull(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    title: text(),
    body: text().notNull(),
    grade: smallint(),
    classNo: smallint(),
    recipients: integer().notNull(),
    /** When the retry job should push it; null once pushed. */
    pushDueAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.ordinal] }),
    uniqueIndex('messages_by_id').on(table.schoolId, table.id),
    index('messages_notices')
      .on(table.schoolId, table.ordinal)
      .where(sql`kind = 'notice'`),
    index('messages_to_push')
      .on(table.pushDueAt)
      .where(sql`push_due_at is not null`),
    belongsToMember('messages', table),
    ownSchoolOnly(),
  ],
);

/** Who got a message, fixed when it is sent. */
export const deliveries = pgTable(
  'deliveries',
  {
    schoolId: uuid().notNull(),
    memberId: uuid().notNull(),
    ordinal: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.memberId, table.ordinal] }),
    index('deliveries_by_message').on(table.schoolId, table.ordinal),
    belongsToMember('deliveries', table),
    foreignKey({
      name: 'deliveries_message',
      columns: [table.schoolId, table.ordinal],
      foreignColumns: [messages.schoolId, messages.ordinal],
    }),
    ownSchoolOnly(),
  ],
);

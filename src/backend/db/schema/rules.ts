import {
  boolean,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { RULE_VALUES, type AskedPlace } from '@/domain/rules';
import { schools } from './schools';
import { ownSchoolOnly } from './tenancy';

export const places = pgTable(
  'places',
  {
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    id: uuid().notNull(),
    name: text().notNull(),
    position: integer().notNull(),
    deleted: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.id] }), ownSchoolOnly()],
);

export const rules = pgTable(
  'rules',
  {
    schoolId: uuid().notNull(),
    id: uuid().notNull(),
    placeId: uuid().notNull(),
    value: text({ enum: RULE_VALUES }).notNull(),
    text: text().notNull(),
    position: integer().notNull(),
    active: boolean().notNull().default(true),
    deleted: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.schoolId, table.id] }),
    foreignKey({
      name: 'rules_place',
      columns: [table.schoolId, table.placeId],
      foreignColumns: [places.schoolId, places.id],
    }),
    ownSchoolOnly(),
  ],
);

/** What students were asked, frozen. Rows are never changed. */
export const ruleSets = pgTable(
  'rule_sets',
  {
    schoolId: uuid()
      .notNull()
      .references(() => schools.id),
    id: uuid().notNull(),
    places: jsonb().$type<AskedPlace[]>().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.id] }), ownSchoolOnly()],
);

import { sql } from 'drizzle-orm';
import { pgPolicy, pgRole, type PgPolicy } from 'drizzle-orm/pg-core';

/** The role that every school transaction runs as, and the setting that names its school. */
export const SCHOOL_ROLE = 'school_check_school';
export const SCHOOL_SETTING = 'school_check.school_id';

const schoolRole = pgRole(SCHOOL_ROLE).existing();
const currentSchool = `nullif(current_setting('${SCHOOL_SETTING}', true), '')::uuid`;

export const ownSchoolOnly = (column = 'school_id'): PgPolicy =>
  pgPolicy('own_school', {
    to: schoolRole,
    using: sql.raw(`${column} = (select ${currentSchool})`),
  });

/** A school sees an account only while it has a membership there. `members` is itself filtered. */
export const throughMembership = (accountColumn: string): PgPolicy =>
  pgPolicy('through_membership', {
    to: schoolRole,
    using: sql.raw(
      `exists (select from members where members.account_id = ${accountColumn} and members.status <> 'left')`,
    ),
  });

import { sql, type Param, type Placeholder, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Orm } from './engine';

const dialect = new PgDialect({ casing: 'snake_case' });

export const param = sql.placeholder;

/** One member's rows, in a statement that is given `schoolId` and `memberId`. */
export const ofMember = sql`school_id = ${param('schoolId')} and member_id = ${param('memberId')}`;

/** Builds a Drizzle query once for each connection, for statements that run on every request. */
export function perConnection<Query>(build: (orm: Orm) => Query): (orm: Orm) => Query {
  const built = new WeakMap<Orm, Query>();
  return (orm) => {
    if (!built.has(orm)) built.set(orm, build(orm));
    return built.get(orm)!;
  };
}

/**
 * A prepared statement written in SQL. Cast counts to int: the engines read bigint differently.
 * Pass rows and objects as JSON text.
 */
export function statement<Values extends Record<string, unknown>, Row = never>(
  name: string,
  text: SQL,
): (orm: Orm, values: Values) => Promise<Row[]> {
  const query = dialect.sqlToQuery(text);
  const prepared = perConnection((orm) =>
    orm._.session.prepareQuery(query, undefined, name, false),
  );
  return async (orm, values) => ((await prepared(orm).execute(values)) as { rows: Row[] }).rows;
}

/** Matches a column against a list of any length, as one parameter. */
export const anyUuid = (ids: string[]): SQL => sql`any(${sql.param(ids)}::uuid[])`;

/** Matches an ascending list of dates. The range keeps the index scan short whatever the planner guesses. */
export const onDates = (dates: Placeholder | Param): SQL =>
  sql`date between (${dates}::date[])[1] and (${dates}::date[])[cardinality(${dates}::date[])]
    and date = any(${dates}::date[])`;

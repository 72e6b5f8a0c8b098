import pg from 'pg';
import type { Connection } from '../db/engine';

export const quoted = (table: string): string => `public.${pg.escapeIdentifier(table)}`;

/** Read from the database, not the code, which may be for a later schema. Parents come first. */
export async function tablesOf({ query }: Connection): Promise<string[]> {
  const { rows } = await query<{ name: string; parents: string[] }>(`
    select relname::text as name, array(
      select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
      where conrelid = child.oid and parent.relnamespace = child.relnamespace
    ) as parents
    from pg_class child
    where relkind = 'r' and relnamespace = 'public'::regnamespace
    order by relname`);
  const parentsOf = new Map(rows.map(({ name, parents }) => [name, parents]));
  const ordered: string[] = [];
  function place(table: string): void {
    const parents = parentsOf.get(table);
    if (!parents) return;
    parentsOf.delete(table);
    parents.forEach(place);
    ordered.push(table);
  }
  for (const { name } of rows) place(name);
  return ordered;
}

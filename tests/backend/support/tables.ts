import type { Backend } from './harness';

/** Every row of every table outside the system's own, as text, by table. */
export async function dumpTables({ query }: Backend) {
  const tables = await query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    dump[name] = (
      await query<{ line: string }>(`select whole::text as line from ${name} whole order by 1`)
    ).map(({ line }) => line);
  }
  return dump;
}

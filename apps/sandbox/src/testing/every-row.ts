import type { Demo } from '../demo';

/** Every row of every table, waiting jobs included, a line each and in a fixed order. */
export async function everyRow({ demo }: { demo: Demo }) {
  const { pool } = demo.database;
  const { rows: tables } = await pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const { rows } = await pool.query<{ line: string }>(
    tables
      .map(({ name }) => `select '${name} ' || to_jsonb(t)::text as line from ${name} t`)
      .join(' union all '),
  );
  const lines = rows.map(({ line }) => line);
  return lines.sort().join('\n');
}

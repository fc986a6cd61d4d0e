import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * The rows of `select fields …rest` as one value of a select list, so that one round trip can fetch
 * several lists. Columns are decoded as usual; any other field stays as JSON has it.
 */
export function jsonRows<Fields extends Record<string, Column | SQL | SQL.Aliased>>(
  fields: Fields,
  rest: SQL,
): SQL<SelectResultFields<Fields>[]> {
  const columns = Object.entries(fields).map(([name, field]) => ({
    name,
    column: is(field, Column) ? field : null,
  }));
  function decode(values: unknown[]): SelectResultFields<Fields> {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, column }, position) => {
      const value = values[position];
      row[name] = column && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return row as SelectResultFields<Fields>;
  }
  const list = sql.join(Object.values(fields), sql`, `);
  return sql`(select coalesce(json_agg(json_build_array(${list})), '[]') ${rest})`.mapWith(
    (rows: unknown[][]) => rows.map(decode),
  );
}

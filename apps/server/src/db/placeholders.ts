import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

function placeholderFor(name: string, column: Column): SQL {
  const mapToDriverValue = (value: unknown): unknown =>
    value === null || value === undefined ? null : column.mapToDriverValue(value);
  return sql`${sql.param(sql.placeholder(name), { mapToDriverValue })}`;
}

/**
 * Placeholders named after a table's columns, for the `values` or `set` of a prepared statement:
 * those listed, or all. Unlike Drizzle's own, they take null for a date or a JSON value.
 */
export function placeholdersOf<
  Table extends PgTable,
  Name extends keyof Table['$inferSelect'] & string = keyof Table['$inferSelect'] & string,
>(table: Table, names?: readonly Name[]): Record<Name, SQL> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const wanted = columns.filter(([name]) => !names || names.includes(name as Name));
  return Object.fromEntries(
    wanted.map(([name, column]) => [name, placeholderFor(name, column)]),
  ) as Record<Name, SQL>;
}

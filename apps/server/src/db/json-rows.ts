import { Column, is, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

type Fields = Record<string, Column | SQL | SQL.Aliased>;

function selectAsArray(fields: Fields, rest: SQL): SQL {
  return sql`(select json_build_array(${sql.join(Object.values(fields), sql`, `)}) ${rest})`;
}

/** Columns are decoded as usual; any other field stays as JSON has it. */
function decoderOf<Selected extends Fields>(
  fields: Selected,
): (values: unknown[]) => SelectResultFields<Selected> {
  const columns = Object.entries(fields).map(([name, field]) => ({
    name,
    column: is(field, Column) ? field : null,
  }));
  return (values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, column }, position) => {
      const value = values[position];
      row[name] = column && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return row as SelectResultFields<Selected>;
  };
}

/**
 * The rows of `select fields …rest` as one value of a select list, so that one round trip can fetch
 * several lists.
 */
export function jsonRows<Selected extends Fields>(
  fields: Selected,
  rest: SQL,
): SQL<SelectResultFields<Selected>[]> {
  const decode = decoderOf(fields);
  return sql`array_to_json(array${selectAsArray(fields, rest)})`.mapWith((rows: unknown[][]) =>
    rows.map(decode),
  );
}

/**
 * The same for one row, which the server decodes much faster than its separate columns. Where
 * `rest` may find no row, the value may be null, and the caller's type must say so.
 */
export function jsonRow<Selected extends Fields>(
  fields: Selected,
  rest = sql``,
): SQL<SelectResultFields<Selected>> {
  return selectAsArray(fields, rest).mapWith(decoderOf(fields));
}

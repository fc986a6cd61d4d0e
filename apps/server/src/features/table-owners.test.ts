import { getTableName, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { readdirSync, readFileSync } from 'node:fs';
import { sep } from 'node:path';
import { expect, test } from 'vitest';
import * as schema from '../db/tables';

const folder = new URL('.', import.meta.url);
const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.ts') && !path.endsWith('.test.ts'))
  .map((path) => ({
    feature: path.split(sep)[0],
    text: readFileSync(new URL(path, folder), 'utf8'),
  }));

/** Finds Drizzle's calls and raw SQL that name the table. It cannot follow a table held in a variable. */
function featuresThatWrite(name: string, table: PgTable) {
  const call = String.raw`\.(insert|update|delete)\(${name}\)`;
  const named = String.raw`(\$\{${name}\}|${getTableName(table)}\b)`;
  const rawSql = String.raw`(insert into|delete from) ${named}|update ${named}( \w+)?\s+set\b`;
  const writes = new RegExp(`${call}|${rawSql}`);
  return [
    ...new Set(sources.filter(({ text }) => writes.test(text)).map(({ feature }) => feature)),
  ];
}

test('no table is written by two features', () => {
  const writers = Object.entries(schema).flatMap(([name, table]) =>
    is(table, PgTable) ? { name, features: featuresThatWrite(name, table) } : [],
  );

  expect(writers).toContainEqual({ name: 'bankOrders', features: ['billing'] });
  expect(writers.filter(({ features }) => features.length > 1)).toEqual([]);
});

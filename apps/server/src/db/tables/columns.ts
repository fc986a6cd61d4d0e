import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Instants come from the server's clock, never from SQL's `now()`, so that one clock decides. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

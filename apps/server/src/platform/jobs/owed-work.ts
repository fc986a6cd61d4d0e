import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { OwedColumns } from '../../db/tables';
import type { Context } from '../context';
import type { Lane } from './lanes';

/**
 * Work that rows of a table say they are owed. No row is in hand on two servers at once, and one that
 * changes while it is in hand is worked on again afterwards.
 */
export interface OwedWork<Table extends PgTable = PgTable> {
  name: string;
  lane: Lane;
  table: Table;
  columns: OwedColumns;
  /** Narrows the rows, where several kinds of work share the same columns. */
  only?: SQL;
  /** It goes before the lane's other work. */
  urgent?: boolean;
  /** Longer than `run` can take. The rows in a killed server's hands wait this long. */
  leaseMs: number;
  /**
   * Gets the row as it was when claimed, and may give the moment at which to run again. It must be
   * safe to run twice. A `Rejection` sets the row aside; any other error is retried within a minute.
   */
  run(context: Context, row: Table['$inferSelect']): Promise<Date | null | void>;
}

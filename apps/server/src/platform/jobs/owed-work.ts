import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { OwedColumns } from '../../db/tables';
import type { Context } from '../context';
import type { Lane } from './lanes';

/**
 * Background work that is driven by a table: a row whose due column has passed is claimed with a
 * lease and given to `run`. No two servers work on one row at once, and a row that changes during
 * its run is run again afterwards.
 */
export interface OwedWork<Table extends PgTable = PgTable> {
  name: string;
  lane: Lane;
  table: Table;
  columns: OwedColumns;
  /** Narrows the rows, where several kinds of work share the same columns. */
  only?: SQL;
  /** Its rows are claimed before those of the lane's other work. */
  urgent?: boolean;
  /**
   * Must be longer than `run` can take. If the server is killed, its rows wait this long for
   * another.
   */
  leaseMs: number;
  /**
   * Gets the row as it was when claimed, and may give the moment at which to run again. It must be
   * safe to run twice. A `Rejection` sets the row aside; any other error is retried within a minute.
   */
  run(context: Context, row: Table['$inferSelect']): Promise<Date | null | void>;
}

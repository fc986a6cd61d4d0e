import { sql, type SQL } from 'drizzle-orm';
import { index, integer, text, type IndexBuilder, type PgColumn } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The columns in which a row says that some work is owed for it. */
export interface OwedColumns {
  /** A unique uuid, which also names the row in the log. */
  key: PgColumn;
  /**
   * When the work falls due. It is set by whatever changes the row, and cleared when a server
   * claims the row.
   */
  dueAt: PgColumn;
  /** While a server does the work: the moment from which another may take it over. */
  lease: PgColumn;
  /** How many tries in a row have failed. */
  failures: PgColumn;
  /** The code with which an outside system refused the last try for good. */
  rejection?: PgColumn;
}

/** The moment from which a server may claim the row; null when nothing is owed. */
export function claimableAt({ dueAt, lease }: Pick<OwedColumns, 'dueAt' | 'lease'>): SQL {
  return sql`coalesce(${lease}, ${dueAt})`;
}

export function owedIndex(name: string, dueAt: PgColumn, lease: PgColumn): IndexBuilder {
  const at = claimableAt({ dueAt, lease });
  return index(name)
    .on(at)
    .where(sql`${at} is not null`);
}

/** For a table whose rows are reported to the national system. */
export const reportColumns = {
  reportAt: instant(),
  reportLease: instant(),
  reportFailures: integer().notNull().default(0),
  reportRejection: text(),
  /**
   * The id of the report's resource in the national system, where known. Release 0.1.0 chose these
   * ids itself.
   */
  reportedId: text(),
};
export type ReportColumnName = keyof typeof reportColumns;
type Reported = Record<ReportColumnName, PgColumn>;

export function reportIndexes(name: string, table: Reported): IndexBuilder[] {
  return [
    owedIndex(`${name}_to_report`, table.reportAt, table.reportLease),
    index(`${name}_set_aside`)
      .on(sql`${table.reportRejection}`)
      .where(sql`report_rejection is not null`),
  ];
}

export function owedReport(table: Reported, key: PgColumn): OwedColumns {
  const { reportAt, reportLease, reportFailures, reportRejection } = table;
  return {
    key,
    dueAt: reportAt,
    lease: reportLease,
    failures: reportFailures,
    rejection: reportRejection,
  };
}

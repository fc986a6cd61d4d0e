import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { claimableAt } from '../../db/tables';
import { owedWorkOf, type Feature, type Gauge } from '../feature';
import type { OwedWork } from './owed-work';

function unionOf(works: OwedWork[], select: (work: OwedWork) => SQL): SQL {
  return sql.join(works.map(select), sql` union all `);
}

/**
 * A subquery with a row for each piece of waiting work: its `name`, the time `at` which it is due,
 * and whether it is `running`.
 */
export function backlogOf(features: Feature[]): SQL {
  const rows = unionOf(
    owedWorkOf(features),
    ({ name, table, columns, only = sql`true` }) => sql`
      select ${name} || ':' || ${columns.key} as name, ${claimableAt(columns)} as at,
        ${columns.lease} is not null as running
      from ${table} where ${claimableAt(columns)} is not null and ${only}`,
  );
  return sql`(${rows} union all
    select coalesce(key, id::text), run_at, locked_at is not null
    from graphile_worker.jobs where attempts < max_attempts) as backlog`;
}

async function readFigure(db: Db, query: SQL): Promise<number> {
  const { rows } = await db.execute<{ figure: string | null }>(query);
  return Number(rows[0]?.figure);
}

export function backlogGauges(features: Feature[]): Gauge[] {
  const reports = owedWorkOf(features).filter(({ columns }) => columns.rejection);
  const countReports = (db: Db, where: (work: OwedWork) => SQL): Promise<number> => {
    const rows = unionOf(
      reports,
      (work) => sql`select from ${work.table} where ${where(work)} and ${work.only ?? sql`true`}`,
    );
    return readFigure(db, sql`select count(*) as figure from (${rows}) as reports`);
  };
  return [
    {
      name: 'report_backlog',
      help: 'Reports that the national system has not yet accepted',
      read: ({ db }) => countReports(db, ({ columns }) => sql`${claimableAt(columns)} is not null`),
    },
    {
      name: 'reports_set_aside',
      help: 'Reports that the national system has rejected, and that wait for the operator',
      read: ({ db }) => countReports(db, ({ columns }) => sql`${columns.rejection} is not null`),
    },
    {
      name: 'job_delay_seconds',
      help: 'How long the oldest work that is due has been waiting',
      read({ db }) {
        const now = new Date();
        return readFigure(
          db,
          sql`select extract(epoch from ${now} - min(at)) as figure
          from ${backlogOf(features)} where at <= ${now} and not running`,
        );
      },
    },
  ];
}

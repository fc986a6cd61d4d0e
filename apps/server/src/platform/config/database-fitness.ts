import type pg from 'pg';
import { rootCause } from '../../db/root-cause';
import type { Finding } from './finding';

const MIN_VERSION = 15;

/** These come from PostgreSQL's system catalogues, so that checking writes nothing. */
interface Facts {
  version: number;
  encoding: string;
  writable: boolean;
  mayCreate: boolean;
  hasTrigrams: boolean;
}

export const RIGHTS_NEEDED =
  'The role in DATABASE_URL must be able to create schemas and tables. Make it the database’s owner.';

export function whyUnreachable(error: Error): string {
  return `The database at DATABASE_URL cannot be opened: ${error.message || rootCause(error).code}`;
}

/**
 * Checks that PostgreSQL has what the portal needs. `rights` is returned separately, since
 * `migrate` learns that by trying.
 */
export async function inspectDatabase(
  pool: pg.Pool,
): Promise<{ server: Finding[]; rights: Finding }> {
  const { rows } = await pool.query<Facts>(`select
    current_setting('server_version_num')::int / 10000 as version,
    current_setting('server_encoding') as encoding,
    current_setting('transaction_read_only') = 'off' as writable,
    has_database_privilege(current_database(), 'create')
      and has_schema_privilege('public', 'create')
      and not exists (select from pg_tables where not pg_has_role(tableowner, 'usage')
        and (schemaname in ('drizzle', 'graphile_worker'))) as "mayCreate",
    exists (select from pg_available_extensions where name = 'pg_trgm') as "hasTrigrams"`);
  const [{ version, encoding, writable, mayCreate, hasTrigrams }] = rows as [Facts];
  const finding = (subject: string, holds: boolean, problem: string): Finding => ({
    subject,
    problem: holds ? null : problem,
  });
  return {
    server: [
      finding(
        'version',
        version >= MIN_VERSION,
        `PostgreSQL ${version} is too old: ${MIN_VERSION} or later is needed.`,
      ),
      finding(
        'encoding',
        encoding === 'UTF8',
        `The database is in ${encoding}, which cannot hold Armenian. Create it with ENCODING 'UTF8'.`,
      ),
      finding(
        'extension',
        hasTrigrams,
        'The extension pg_trgm is not available. Install PostgreSQL’s contrib package.',
      ),
      finding('writes', writable, 'The database is read-only. DATABASE_URL may lead to a standby.'),
    ],
    rights: finding('rights', mayCreate, RIGHTS_NEEDED),
  };
}

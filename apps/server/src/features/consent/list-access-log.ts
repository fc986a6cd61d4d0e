import { fullName, type AccessLogEntry, type Page } from '@portal/contract';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { accessLog, persons } from '../../db/tables';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';

const Cursor = z.tuple([CursorInstant, z.int()]);

const linesBefore = statement((db) =>
  db
    .select({
      line: accessLog,
      patient: { firstName: persons.firstName, lastName: persons.lastName },
      repeats: sql<number>`repeats.count::int`,
      lastAt: sql`coalesce(repeats.last, ${accessLog.at})`.mapWith(accessLog.at),
    })
    .from(accessLog)
    .innerJoin(persons, eq(persons.id, accessLog.personId))
    .crossJoinLateral(
      sql`(select count(*), max(later.at) as last from ${accessLog} as later
           where later.repeat_of = ${accessLog.id}) as repeats`,
    )
    .where(
      and(
        eq(accessLog.personId, sql.placeholder('personId')),
        isNull(accessLog.repeatOf),
        sql`(${accessLog.at}, ${accessLog.id}) < (${sql.placeholder('at')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(accessLog.at), desc(accessLog.id))
    .limit(sql.placeholder('limit'))
    .prepare('access_log_lines'),
);

export async function listAccessLog(
  db: Db,
  callerPersonId: string,
  { personId, cursor, limit }: { personId: string; cursor?: string; limit: number },
): Promise<Page<AccessLogEntry>> {
  const [at, id] = readCursor(cursor, Cursor) ?? ['infinity', 0];
  const rows = await linesBefore(db).execute({ personId, at, id, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    ({ line }) => [line.at, line.id],
    ({ line, patient, repeats, lastAt }) => ({
      id: String(line.id),
      kind: line.kind,
      at: line.at.toISOString(),
      actorName: line.actorPersonId ? (line.guardianName ?? fullName(patient)) : line.granteeName,
      byCaller: line.actorPersonId === callerPersonId,
      granteeType: line.granteeType,
      granteeId: line.granteeId,
      granteeName: line.granteeName,
      facilityName: line.facilityName,
      until: line.until,
      count: repeats + 1,
      lastAt: lastAt.toISOString(),
    }),
  );
}

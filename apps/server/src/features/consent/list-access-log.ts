import { fullName, type AccessLogEntry, type Page } from '@portal/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { accessLog, persons } from '../../db/tables';
import { CursorInstant, keyset, pageLimit, readPage } from '../../platform/http/paging';

const Cursor = z.tuple([CursorInstant, z.int()]);
const newestFirst = keyset('desc', accessLog.at, accessLog.id);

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
        newestFirst.beyondCursor,
      ),
    )
    .orderBy(...newestFirst.order)
    .limit(pageLimit)
    .prepare('access_log_lines'),
);

export function listAccessLog(
  db: Db,
  callerPersonId: string,
  { personId, ...paging }: { personId: string; cursor?: string; limit: number },
): Promise<Page<AccessLogEntry>> {
  return readPage(paging, {
    key: Cursor,
    first: ['infinity', 0],
    read: (page) => linesBefore(db).execute({ personId, ...page }),
    keyOf: ({ line }) => [line.at, line.id],
    present: ({ line, patient, repeats, lastAt }) => ({
      id: String(line.id),
      kind: line.kind,
      at: line.at.toISOString(),
      actorName: line.actorPersonId
        ? (line.guardianName ?? fullName(patient))
        : (line.granteeName ?? ''),
      byCaller: line.actorPersonId === callerPersonId,
      granteeType: line.granteeType,
      granteeId: line.granteeId,
      granteeName: line.granteeName,
      facilityName: line.facilityName,
      until: line.until,
      count: repeats + 1,
      lastAt: lastAt.toISOString(),
    }),
  });
}

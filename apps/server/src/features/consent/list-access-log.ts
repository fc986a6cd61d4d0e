import {
  ALL_PARTS,
  fullName,
  type AccessLogEntry,
  type AccessLogKind,
  type Page,
} from '@portal/contract';
import { and, eq, isNull, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { statement, type Db } from '../../db/database';
import { accessLog, persons, type PersonRow } from '../../db/tables';
import { CursorInstant, keyset, pageLimit, readPage } from '../../platform/http/paging';
import { readerOf, scopeFor } from './present-access';
import { PRIVACY_KINDS } from './privacy';

const Cursor = z.tuple([CursorInstant, z.int()]);
const newestFirst = keyset('desc', accessLog.at, accessLog.id);

/** The kinds of line that meant the whole record before it had parts. */
const ONCE_WHOLE: AccessLogKind[] = ['read', 'granted', 'requested'];

interface Line {
  line: typeof accessLog.$inferSelect;
  patient: Pick<PersonRow, 'firstName' | 'lastName'>;
  repeats: number;
  lastAt: Date;
}
type Lines = (db: Db) => { execute(values: Record<string, unknown>): Promise<Line[]> };

function linesStatement(name: string, filter?: SQL): Lines {
  return statement((db) =>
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
          or(sql`${sql.placeholder('isPatient')}`, notInArray(accessLog.kind, PRIVACY_KINDS)),
          filter,
          newestFirst.beyondCursor,
        ),
      )
      .orderBy(...newestFirst.order)
      .limit(pageLimit)
      .prepare(name),
  );
}

const allLines = linesStatement('access_log_lines');
const doctorsLines = linesStatement(
  'access_log_lines_of_doctor',
  and(eq(accessLog.granteeId, sql.placeholder('doctorId')), eq(accessLog.granteeType, 'doctor')),
);

interface LogQuery {
  personId: string;
  doctorId?: string;
  cursor?: string;
  limit: number;
}

export function listAccessLog(
  db: Db,
  caller: { personId: string },
  { personId, doctorId, ...paging }: LogQuery,
): Promise<Page<AccessLogEntry>> {
  const reader = readerOf(caller, personId);
  const isPatient = reader === 'patient';
  const lines = doctorId ? doctorsLines : allLines;
  return readPage(paging, {
    key: Cursor,
    first: ['infinity', 0],
    read: (page) => lines(db).execute({ personId, doctorId, isPatient, ...page }),
    keyOf: ({ line }) => [line.at, line.id],
    present: ({ line, patient, repeats, lastAt }) => ({
      id: String(line.id),
      kind: line.kind,
      at: line.at.toISOString(),
      actorName: line.actorPersonId
        ? (line.guardianName ?? fullName(patient))
        : (line.granteeName ?? ''),
      // The patient's own acts may be logged under an id that a merge has since replaced.
      byCaller: isPatient
        ? line.actorPersonId !== null && line.guardianName === null
        : line.actorPersonId === caller.personId,
      granteeType: line.granteeType,
      granteeId: line.granteeId,
      granteeName: line.granteeName,
      facilityName: line.facilityName,
      until: line.until,
      ...scopeFor(reader, {
        parts: line.parts ?? (ONCE_WHOLE.includes(line.kind) ? ALL_PARTS : []),
        includePrivate: line.includePrivate,
      }),
      count: repeats + 1,
      lastAt: lastAt.toISOString(),
    }),
  });
}

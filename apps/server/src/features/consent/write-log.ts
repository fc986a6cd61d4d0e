import { after, MINUTE_MS, type Scope } from '@portal/contract';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { accessLog } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import type { DoctorsVisit } from './doctors-visit';
import type { Grantee } from './grantees';

/** Reads, or refusals, by one doctor this soon after the first can be shown on its line. */
const ONE_LINE_MS = 10 * MINUTE_MS;

type NewLine = typeof accessLog.$inferInsert;

type LogEvent = Pick<
  NewLine,
  | 'kind'
  | 'at'
  | 'actorPersonId'
  | 'guardianName'
  | 'visitId'
  | 'until'
  | 'parts'
  | 'includePrivate'
> & { grantee?: Pick<Grantee, 'type' | 'id' | 'name' | 'place'> };

/** A prepared statement needs a value for every column. */
const UNSET = {
  actorPersonId: null,
  guardianName: null,
  visitId: null,
  until: null,
  parts: null,
  includePrivate: false,
};

function toRow(personId: string, { grantee, ...event }: LogEvent): NewLine {
  return {
    personId,
    ...UNSET,
    ...event,
    granteeType: grantee?.type,
    granteeId: grantee?.id,
    granteeName: grantee?.name,
    facilityName: grantee?.type === 'doctor' ? grantee.place : null,
  };
}

function announce(tx: Tx, personId: string): void {
  tx.publish([`records:${personId}`], { kind: 'access-log', id: personId });
}

const given = placeholdersOf(accessLog, [
  'personId',
  'kind',
  'at',
  'granteeType',
  'granteeId',
  'granteeName',
  'facilityName',
  'visitId',
  'actorPersonId',
  'guardianName',
  'until',
  'parts',
  'includePrivate',
]);

const insertLine = statement((db) => db.insert(accessLog).values(given).prepare('access_log_line'));

/** Writes lines and tells nobody, for those that guardians must not hear of. */
export async function logQuietly(tx: Tx, personId: string, events: LogEvent[]): Promise<void> {
  for (const event of events) await insertLine(tx.db).execute(toRow(personId, event));
}

export async function logEvents(tx: Tx, personId: string, events: LogEvent[]): Promise<void> {
  if (events.length === 0) return;
  await logQuietly(tx, personId, events);
  announce(tx, personId);
}

/** The latest recent line that bears on the doctor, if it says the same as the new one. */
const repeatedLine = sql`(
  select case when kind = ${given.kind} and grantee_id = ${given.granteeId}
    and parts = ${given.parts}::text[] and include_private = ${given.includePrivate} then id end
  from ${accessLog}
  where person_id = ${given.personId} and repeat_of is null and at > ${sql.placeholder('since')}
    and case grantee_type
      when 'doctor' then grantee_id = ${given.granteeId}
      when 'facility' then grantee_id = any(${sql.placeholder('facilityIds')}::text[])
      else kind = 'refused_elsewhere' end
  order by at desc, id desc limit 1)`;

const insertAttempt = statement((db) =>
  db
    .insert(accessLog)
    .values({ ...given, repeatOf: repeatedLine })
    .returning({
      // A statement does not see the row that it is inserting.
      readBefore: sql<boolean>`exists (
        select from access_log as earlier
        where earlier.visit_id = ${given.visitId} and earlier.kind = 'read')`,
    })
    .prepare('access_log_attempt'),
);

/**
 * Every read and refusal gets its own row; a repeat points at the row that began its line. The
 * person's row must be locked. Gives whether the record had been read for this visit before.
 */
export async function logAttempt(
  tx: Tx,
  { visit, doctor }: DoctorsVisit,
  { kind, at, parts, includePrivate }: Scope & { kind: 'read' | 'refused'; at: Date },
): Promise<boolean> {
  const event = { kind, at, parts, includePrivate, grantee: doctor, visitId: visit.id };
  const [row] = await insertAttempt(tx.db).execute({
    ...toRow(visit.personId, event),
    since: after(at, -ONE_LINE_MS),
    facilityIds: [visit.facilityId, ...doctor.possibleFacilityIds],
  });
  announce(tx, visit.personId);
  return row?.readBefore ?? false;
}

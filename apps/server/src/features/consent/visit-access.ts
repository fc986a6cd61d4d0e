import type { VisitAccess } from '@portal/contract';
import { and, eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { formerFacilities, heldFacilityIds, possibleFacilityIds } from '../../db/posts';
import { consents, outsideRefusals, visitSharings, type VisitRow } from '../../db/tables';
import { found } from '../../platform/errors';
import { indexChoices } from './choices';
import { decide, onTheDay, type Decision } from './decide';
import { presentAccess, readerOf } from './present-access';

/** A visit, or one about to be booked or moved. */
export type VisitLike = Pick<
  VisitRow,
  'personId' | 'doctorId' | 'facilityId' | 'status' | 'createdAt' | 'start' | 'end'
> & { id: string | null };

const personId = sql.placeholder('personId');
const doctorId = sql.placeholder('doctorId');
const now = sql.placeholder('now');

/** One round trip: the few rows of each kind multiply, and `indexChoices` ignores the repeats. */
const choicesOnDoctor = statement((db) =>
  db
    .select({
      held: sql<string[]>`post.held`,
      possible: sql<string[]>`post.possible`,
      former: sql<Record<string, string>>`post.former`,
      entry: consents,
      sharing: visitSharings,
      refusal: outsideRefusals,
    })
    .from(
      sql`(select ${heldFacilityIds(doctorId, now)} as held,
        ${possibleFacilityIds(doctorId, now)} as possible,
        ${formerFacilities(doctorId, now)} as former offset 0) as post`,
    )
    .leftJoin(
      consents,
      and(
        eq(consents.personId, personId),
        sql`${consents.granteeType} in ('doctor', 'facility')`,
        sql`${consents.granteeId} =
          any(post.possible || array(select jsonb_object_keys(post.former))
            || array[${doctorId}, ${sql.placeholder('facilityId')}]::text[])`,
      ),
    )
    .leftJoin(
      visitSharings,
      and(eq(visitSharings.personId, personId), eq(visitSharings.doctorId, doctorId)),
    )
    .leftJoin(outsideRefusals, eq(outsideRefusals.personId, personId))
    .prepare('choices_on_doctor'),
);

/** Decides by the stored copy of outside refusals. A doctor's posts are taken as they are now. */
export async function decideForVisit(db: Db, visit: VisitLike, at: Date): Promise<Decision> {
  const rows = await choicesOnDoctor(db).execute({ ...visit, now: new Date() });
  const { held, possible, former } = found(rows[0]);
  const doctor = {
    id: visit.doctorId,
    heldFacilityIds: held,
    possibleFacilityIds: possible,
    formerFacilities: former,
  };
  const choices = indexChoices({
    entries: rows.flatMap(({ entry }) => entry ?? []),
    sharings: rows.flatMap(({ sharing }) => sharing ?? []),
    refusals: rows.flatMap(({ refusal }) => refusal ?? []),
  });
  return decide({ ...visit, doctor }, choices, at);
}

/** The doctor's access on the day of a visit, as the patient or a guardian is told it. */
export async function accessForVisit(
  db: Db,
  caller: { personId: string | null },
  visit: VisitLike,
): Promise<VisitAccess> {
  const decision = await decideForVisit(db, visit, onTheDay(visit, new Date()));
  return presentAccess(decision, readerOf(caller, visit.personId));
}

import { fullName } from '@portal/contract';
import { and, eq } from 'drizzle-orm';
import { guardianSeesRecords, guardianshipHolds } from '../../db/guardianship';
import { associations, persons } from '../../db/tables';
import type { PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';

/** Who an act is logged under. */
export interface Actor {
  actorPersonId: string;
  guardianName: string | null;
}

/** A guardian's right is checked again here, in the transaction that uses it. */
export async function actorOf(tx: Tx, caller: PatientCaller, personId: string): Promise<Actor> {
  const actorPersonId = caller.personId;
  if (actorPersonId === personId) return { actorPersonId, guardianName: null };
  const [guardian] = await tx.db
    .select({ firstName: persons.firstName, lastName: persons.lastName })
    .from(associations)
    .innerJoin(persons, eq(persons.id, associations.guardianPersonId))
    .where(
      and(
        eq(associations.guardianPersonId, actorPersonId),
        eq(associations.personId, personId),
        guardianSeesRecords,
        guardianshipHolds(new Date()),
      ),
    );
  if (!guardian) throw new Refusal('records_closed');
  return { actorPersonId, guardianName: fullName(guardian) };
}

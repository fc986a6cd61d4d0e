import { fullName, screens } from '@portal/contract';
import { and, eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { guardianSeesRecords, guardianshipHolds } from '../../db/guardianship';
import { associations, persons } from '../../db/tables';
import type { PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { notifyPerson } from '../inbox';

/** The patient or guardian who makes a change. */
export interface Actor {
  userId: string;
  actorPersonId: string;
  guardianName: string | null;
}

const findGuardian = statement((db) =>
  db
    .select({ firstName: persons.firstName, lastName: persons.lastName })
    .from(associations)
    .innerJoin(persons, eq(persons.id, associations.guardianPersonId))
    .where(
      and(
        eq(associations.guardianPersonId, sql.placeholder('actorPersonId')),
        eq(associations.personId, sql.placeholder('personId')),
        guardianSeesRecords,
        guardianshipHolds(sql.placeholder('now')),
      ),
    )
    .prepare('consent_guardian'),
);

/** A guardian's right is checked again here, in the transaction that uses it. */
export async function actorOf(tx: Tx, caller: PatientCaller, personId: string): Promise<Actor> {
  const { userId, personId: actorPersonId } = caller;
  if (actorPersonId === personId) return { userId, actorPersonId, guardianName: null };
  const [guardian] = await findGuardian(tx.db).execute({
    actorPersonId,
    personId,
    now: new Date(),
  });
  if (!guardian) throw new Refusal('records_closed');
  return { userId, actorPersonId, guardianName: fullName(guardian) };
}

/** Tells the patient and the other guardians what a guardian has done. */
export async function tellOtherGuardians(
  tx: Tx,
  personId: string,
  { userId, guardianName }: Actor,
  act: 'granted' | 'grantedUntil' | 'revoked' | 'shared',
  params: Record<string, string>,
): Promise<void> {
  if (guardianName === null) return;
  await notifyPerson(
    tx,
    personId,
    {
      kind: 'consent',
      key: `consentNotices.${act}`,
      params: { ...params, guardian: guardianName },
      targetRoute: screens.consents,
    },
    { exceptUserId: userId },
  );
}

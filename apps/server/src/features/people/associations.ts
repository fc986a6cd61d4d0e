import { addToDay, ageOn, seesRecords, startOfDay, type Relation } from '@portal/contract';
import { and, eq, lte } from 'drizzle-orm';
import { associations, users } from '../../db/tables';
import type { NationalAssociation } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { eraseInbox } from '../inbox';
import { lockPerson } from './lock';

export const ADULT_AGE = 18;
const SWEEP_BATCH = 500;
const WIDEST_FIRST: Relation[] = ['ward', 'child', 'other'];

function comingOfAge(birthDate: string): Date {
  const day = addToDay(birthDate, ADULT_AGE, 'year');
  return startOfDay(ageOn(birthDate, day) < ADULT_AGE ? addToDay(day, 1, 'day') : day);
}

function endOf({ relation, person, endsAt }: NationalAssociation, now: Date): Date | null {
  if (relation !== 'child') return endsAt;
  // Without a birth date nothing shows that the child is still a minor.
  const adultAt = person.birthDate ? comingOfAge(person.birthDate) : now;
  return endsAt && endsAt < adultAt ? endsAt : adultAt;
}

/** Of what is recorded, the associations that hold now: for each person, the widest. */
export function currentOf(
  guardianId: string,
  recorded: NationalAssociation[],
): NationalAssociation[] {
  const now = new Date();
  const holding = recorded
    .map((association) => ({ ...association, endsAt: endOf(association, now) }))
    .filter(({ person, endsAt }) => {
      return person.active && person.id !== guardianId && (!endsAt || endsAt > now);
    })
    .sort((a, b) => WIDEST_FIRST.indexOf(b.relation) - WIDEST_FIRST.indexOf(a.relation));
  return [...new Map(holding.map((association) => [association.person.id, association])).values()];
}

/** Deletes the guardian's notices about those it lost, and moves its sockets to their new rooms. */
async function tellGuardian(tx: Tx, guardianId: string, lostIds: string[]): Promise<void> {
  const [user] = await tx.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.personId, guardianId));
  if (!user) return;
  for (const personId of lostIds) await eraseInbox(tx, user.id, personId);
  tx.publish([`user:${user.id}`], { kind: 'me', id: user.id });
  tx.disconnect([`user:${user.id}`]);
}

/** The guardian's row must be locked, and everyone in `current` must have a row. */
export async function replaceAssociations(
  tx: Tx,
  guardianId: string,
  current: NationalAssociation[],
): Promise<void> {
  const before = await tx.db
    .delete(associations)
    .where(eq(associations.guardianPersonId, guardianId))
    .returning();
  const rows = current.map(({ person, relation, endsAt }) => ({
    guardianPersonId: guardianId,
    personId: person.id,
    relation,
    endsAt,
  }));
  if (rows.length > 0) await tx.db.insert(associations).values(rows);

  const relationNow = new Map(rows.map((row) => [row.personId, row.relation]));
  const changed = before.filter((row) => relationNow.get(row.personId) !== row.relation);
  if (changed.length === 0 && before.length === rows.length) return;
  // Someone who is now only `other` may no longer read notices about records and consents.
  const lost = changed.filter((row) => {
    const relation = relationNow.get(row.personId);
    return !relation || !seesRecords(relation);
  });
  await tellGuardian(
    tx,
    guardianId,
    lost.map((row) => row.personId),
  );
}

/** Access stops at `endsAt` by itself. This clears what is left: the row, notices and sockets. */
export async function sweepEndedAssociations({ db, transact }: Context): Promise<void> {
  const ended = lte(associations.endsAt, new Date());
  const due = await db.select().from(associations).where(ended).limit(SWEEP_BATCH);
  for (const { guardianPersonId, personId } of due) {
    await transact(async (tx) => {
      await lockPerson(tx, guardianPersonId);
      const pair = and(
        eq(associations.guardianPersonId, guardianPersonId),
        eq(associations.personId, personId),
      );
      const { rowCount } = await tx.db.delete(associations).where(and(pair, ended));
      if (rowCount) await tellGuardian(tx, guardianPersonId, [personId]);
    });
  }
}

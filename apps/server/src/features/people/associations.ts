import {
  addToDay,
  ADULT_AGE,
  ageOn,
  seesRecords,
  startOfDay,
  type Relation,
} from '@portal/contract';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { associations, persons, users, type MergeRow } from '../../db/tables';
import type { NationalAssociation, NationalPerson } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { eraseInbox } from '../inbox';
import { lockPeople } from './lock';
import { requestRefresh } from './request-refresh';

const SWEEP_BATCH = 500;
const WIDEST_FIRST: Relation[] = ['ward', 'child', 'other'];

function comingOfAge(birthDate: string): Date {
  const day = addToDay(birthDate, ADULT_AGE, 'year');
  return startOfDay(ageOn(birthDate, day) < ADULT_AGE ? addToDay(day, 1, 'day') : day);
}

type Association = Omit<typeof associations.$inferSelect, 'guardianPersonId'>;
type ReadAssociation = Association & { person: NationalPerson };

function earlierEnd(one: Date | null, other: Date | null): Date | null {
  return !one || (other && other < one) ? other : one;
}

function endOf({ relation, person, endsAt }: ReadAssociation, now: Date): Date | null {
  if (relation !== 'child') return endsAt;
  // Without a birth date nothing shows that the child is still a minor.
  return earlierEnd(endsAt, person.earliestBirthDate ? comingOfAge(person.earliestBirthDate) : now);
}

/**
 * The recorded associations that hold now and whose person could be read. Of several with one
 * person, the widest is kept.
 */
export function currentAssociations(
  guardianId: string,
  recorded: NationalAssociation[],
): ReadAssociation[] {
  const now = new Date();
  const holding = recorded
    .flatMap(({ person, ...rest }) => (person ? { ...rest, person, personId: person.id } : []))
    .map((association) => ({ ...association, endsAt: endOf(association, now) }))
    .filter(({ person, endsAt }) => {
      return person.active && person.id !== guardianId && (!endsAt || endsAt > now);
    })
    .sort((a, b) => WIDEST_FIRST.indexOf(b.relation) - WIDEST_FIRST.indexOf(a.relation));
  return [...new Map(holding.map((association) => [association.personId, association])).values()];
}

/**
 * The stored associations to keep although their person could not be read, because the national
 * system still lists them.
 */
export async function unreadAssociationsToKeep(
  tx: Tx,
  guardianId: string,
  recorded: NationalAssociation[],
): Promise<Association[]> {
  const unread = recorded.filter(({ person }) => !person);
  if (unread.length === 0) return [];
  const unreadIds = unread.map(({ personId }) => personId);
  const copies = await tx.db.select().from(persons).where(inArray(persons.id, unreadIds));
  const stored = await tx.db
    .select()
    .from(associations)
    .where(eq(associations.guardianPersonId, guardianId));
  return stored.flatMap((row) => {
    const claim = unread.find(({ personId, relation }) => {
      const survivorId = copies.find(({ id }) => id === personId)?.mergedInto ?? personId;
      return survivorId === row.personId && relation === row.relation;
    });
    return claim ? { ...row, endsAt: earlierEnd(row.endsAt, claim.endsAt) } : [];
  });
}

/**
 * Deletes the guardian's notices about `lostIds`, and closes the guardian's sockets so that they
 * rejoin the right rooms.
 */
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
  current: Association[],
): Promise<void> {
  const before = await tx.db
    .delete(associations)
    .where(eq(associations.guardianPersonId, guardianId))
    .returning();
  const rows = current.map(({ personId, relation, endsAt }) => ({
    guardianPersonId: guardianId,
    personId,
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

/**
 * After a merge, the former person's guardians act for the survivor. Their dependants move to the
 * survivor only if their account does. A refresh then checks all this against the national system.
 */
export async function moveAssociations(
  tx: Tx,
  formerId: string,
  survivorId: string,
  { withAccount }: { withAccount: boolean },
): Promise<void> {
  const [survivor] = await tx.db.select().from(persons).where(eq(persons.id, survivorId));
  const adultAt = survivor?.birthDate ? comingOfAge(survivor.birthDate) : null;
  const guardians = await tx.db
    .delete(associations)
    .where(eq(associations.personId, formerId))
    .returning();
  const dependants = await tx.db
    .delete(associations)
    .where(eq(associations.guardianPersonId, formerId))
    .returning();
  const rows = [
    ...guardians.map((row) => ({
      ...row,
      personId: survivorId,
      endsAt: earlierEnd(row.endsAt, row.relation === 'child' ? adultAt : null),
    })),
    ...(withAccount ? dependants.map((row) => ({ ...row, guardianPersonId: survivorId })) : []),
  ].filter((row) => row.guardianPersonId !== row.personId);
  if (rows.length === 0) return;
  await tx.db.insert(associations).values(rows).onConflictDoNothing();
  await requestRefresh(
    tx,
    rows.map((row) => row.guardianPersonId),
  );
}

/** A subquery for the people who now hold the accounts that came with a merge. */
export function followersOf({ followerUserIds }: MergeRow): SQL {
  return sql`(select ${users.personId} from ${users} where ${inArray(users.id, followerUserIds)})`;
}

/** When a merge is undone, the guardians who came with it stop acting for the survivor at once. */
export async function endFollowersAssociations(
  tx: Tx,
  merge: MergeRow,
  survivorId: string,
): Promise<void> {
  const ended = await tx.db
    .update(associations)
    .set({ endsAt: new Date() })
    .where(
      and(
        eq(associations.personId, survivorId),
        inArray(associations.guardianPersonId, followersOf(merge)),
      ),
    )
    .returning();
  await requestRefresh(
    tx,
    ended.map((row) => row.guardianPersonId),
  );
}

/**
 * Every query already ignores an association after its `endsAt`. This removes what is left: the
 * row, notices and sockets.
 */
export async function sweepEndedAssociations({ db, transact }: Context): Promise<void> {
  const ended = lte(associations.endsAt, new Date());
  const due = await db.select().from(associations).where(ended).limit(SWEEP_BATCH);
  for (const { guardianPersonId, personId } of due) {
    await transact(async (tx) => {
      await lockPeople(tx, [guardianPersonId]);
      const pair = and(
        eq(associations.guardianPersonId, guardianPersonId),
        eq(associations.personId, personId),
      );
      const { rowCount } = await tx.db.delete(associations).where(and(pair, ended));
      if (rowCount) await tellGuardian(tx, guardianPersonId, [personId]);
    });
  }
}

import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { persons, type PersonRow } from '../../db/tables';
import type { NationalAssociation, NationalPerson } from '../../gateways/ehealth';
import type { Tx } from '../../platform/transaction';
import { currentOf, replaceAssociations } from './associations';
import { lockPeople } from './lock';
import { moveToSurvivor } from './merge';

/** What the national system said of a person. */
export interface NationalReading {
  person: NationalPerson;
  associations: NationalAssociation[];
  askedAt: Date;
}

type Details = Omit<NationalPerson, 'id' | 'phones' | 'active' | 'formerIds'>;
type NewRow = Omit<typeof persons.$inferInsert, 'id'>;

function detailsOf(person: Details): Details {
  const { nationalId, firstName, lastName, birthDate, sex, address, enrolledPhysicianId } = person;
  return { nationalId, firstName, lastName, birthDate, sex, address, enrolledPhysicianId };
}

async function saveRow(
  tx: Tx,
  id: string,
  row: NewRow,
  changes: Partial<PersonRow>,
): Promise<void> {
  await tx.db
    .insert(persons)
    .values({ id, ...row })
    .onConflictDoUpdate({ target: persons.id, set: changes });
}

/**
 * Stores an account holder's reading, unless a later one is stored. An erased copy comes back only
 * when an account needs it: the person identifies again, or a guardian acts for them.
 */
export async function saveCopy(
  tx: Tx,
  { person, associations, askedAt }: NationalReading,
  cause: 'refresh' | 'identification',
): Promise<void> {
  const current = currentOf(person.id, associations);
  const people = [person, ...current.map((other) => other.person)];
  const held = await lockPeople(
    tx,
    people.flatMap(({ id, formerIds = [] }) => [id, ...formerIds]),
  );
  const before = held.find(({ id }) => id === person.id);
  if (cause === 'refresh' && before && (before.erasedAt || before.refreshedAt > askedAt)) return;

  const { phones, active } = person;
  const own = { ...detailsOf(person), phones, active, refreshedAt: askedAt, erasedAt: null };
  await saveRow(tx, person.id, own, own);
  // Their phones and `refreshedAt` belong to their own refresh, which keeps their account linked.
  for (const other of current.toSorted((a, b) => a.person.id.localeCompare(b.person.id))) {
    const details = { ...detailsOf(other.person), erasedAt: null };
    await saveRow(tx, other.person.id, { ...details, phones: [], refreshedAt: askedAt }, details);
  }
  await replaceAssociations(tx, person.id, current);
  for (const survivor of people.filter(({ active }) => active)) {
    const merged = held.filter(({ id }) => survivor.formerIds?.includes(id));
    for (const former of merged) await closeMerged(tx, former, survivor.id);
  }

  if (before && (!active || String(before.phones) !== String(phones))) {
    tx.enqueue('accounts.reviewLink', { personId: person.id }, { key: person.id });
  }
}

async function closeMerged(tx: Tx, former: PersonRow, survivorId: string): Promise<void> {
  await moveToSurvivor(tx, former.id, survivorId);
  if (former.erasedAt && !former.active) return;
  await eraseCopy(tx, former.id);
  await tx.db.update(persons).set({ active: false }).where(eq(persons.id, former.id));
  tx.enqueue('accounts.reviewLink', { personId: former.id }, { key: former.id });
}

/** Stores the details of someone with no account, unless `copy` was changed or erased meanwhile. */
export async function saveDetails(
  db: Db,
  copy: PersonRow,
  person: NationalPerson,
  askedAt: Date,
): Promise<void> {
  const unchanged = and(eq(persons.refreshedAt, copy.refreshedAt), isNull(persons.erasedAt));
  await db
    .update(persons)
    .set({ ...detailsOf(person), refreshedAt: askedAt })
    .where(and(eq(persons.id, copy.id), unchanged));
}

/** Blanks a person's details and forgets whom they act for. Their row must be locked. */
export async function eraseCopy(tx: Tx, personId: string): Promise<void> {
  await replaceAssociations(tx, personId, []);
  await tx.db
    .update(persons)
    .set({
      nationalId: null,
      firstName: '',
      lastName: '',
      birthDate: null,
      sex: 'unknown',
      address: '',
      phones: [],
      enrolledPhysicianId: null,
      erasedAt: new Date(),
    })
    .where(eq(persons.id, personId));
}

import { eq, inArray } from 'drizzle-orm';
import { persons, type PersonRow } from '../../db/tables';
import type { NationalAssociation, NationalPerson } from '../../gateways/ehealth';
import type { Tx } from '../../platform/transaction';
import { currentOf, replaceAssociations } from './associations';

/** What the national system said of a person. */
export interface NationalReading {
  person: NationalPerson;
  associations: NationalAssociation[];
  askedAt: Date;
}

type Details = Omit<NationalPerson, 'id' | 'phones' | 'active'>;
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
 * Stores a reading, unless a later one is stored. Only an identification brings back an erased
 * person's copy.
 */
export async function saveCopy(
  tx: Tx,
  { person, associations, askedAt }: NationalReading,
  cause: 'refresh' | 'identification',
): Promise<void> {
  const current = currentOf(person.id, associations);
  // In the order of their ids, since two people can act for each other.
  const held = await tx.db
    .select()
    .from(persons)
    .where(inArray(persons.id, [person.id, ...current.map((other) => other.person.id)]))
    .orderBy(persons.id)
    .for('no key update');
  const before = held.find(({ id }) => id === person.id);
  if (cause === 'refresh' && before && (before.erasedAt || before.refreshedAt > askedAt)) return;

  const { phones, active } = person;
  const own = { ...detailsOf(person), phones, active, refreshedAt: askedAt, erasedAt: null };
  await saveRow(tx, person.id, own, own);
  // Their phones and `refreshedAt` belong to their own refresh, which vouches for their account.
  for (const other of current.toSorted((a, b) => a.person.id.localeCompare(b.person.id))) {
    const details = detailsOf(other.person);
    await saveRow(tx, other.person.id, { ...details, phones: [], refreshedAt: askedAt }, details);
  }
  await replaceAssociations(tx, person.id, current);

  if (before && (!active || String(before.phones) !== String(phones))) {
    tx.enqueue('accounts.reviewLink', { personId: person.id }, { key: person.id });
  }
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

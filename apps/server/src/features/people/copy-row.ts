import type { Person } from '@portal/contract';
import { eq } from 'drizzle-orm';
import { persons, type PersonRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { replaceAssociations } from './associations';

type Copied = Omit<Person, 'id'> & { active: boolean };

/** The details that are stored for every person, whether or not they have an account. */
export function detailsOf(person: Copied): Copied {
  const { nationalId, firstName, lastName, birthDate, sex, address } = person;
  const { enrolledPhysicianId, active } = person;
  return { nationalId, firstName, lastName, birthDate, sex, address, enrolledPhysicianId, active };
}

/**
 * Stores a person's details, and clears any mark of erasure or merging. The phones and
 * `refreshedAt` change only if `own` gives them; a new row's `refreshedAt` is otherwise `askedAt`.
 */
export async function saveRow(
  tx: Tx,
  person: Copied & { id: string },
  askedAt: Date,
  own: Partial<Pick<PersonRow, 'phones' | 'refreshedAt'>> = {},
): Promise<void> {
  const changes = { ...detailsOf(person), ...own, erasedAt: null, mergedInto: null };
  await tx.db
    .insert(persons)
    .values({ id: person.id, phones: [], refreshedAt: askedAt, ...changes })
    .onConflictDoUpdate({ target: persons.id, set: changes });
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

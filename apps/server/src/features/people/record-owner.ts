import type { RecordOwner } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { PersonMerged } from '../../platform/errors';
import { lockAndMerge, notYetMerged } from './merge';

async function followMerges(context: Context, personId: string): Promise<void> {
  const askedAt = new Date();
  const person = await context.ehealth.readPerson(personId);
  await context.transact((tx) => lockAndMerge(context, tx, [person], askedAt));
}

/**
 * Whose record to read for this person. A merge that is new to the portal is carried out first, so
 * that what either record's holder revoked or hid applies to the reading. Not for use in a transaction.
 * `bookedFor` is the record that a merged visit was booked for: its merge may have been undone.
 */
export async function recordOwner(
  context: Context,
  personId: string,
  bookedFor = personId,
): Promise<RecordOwner> {
  const owner = await context.ehealth.resolveOwner(personId);
  const isLinked = [personId, owner.id, ...owner.formerIds].includes(bookedFor);
  if (!isLinked && !(await context.ehealth.isPersonDeleted(bookedFor))) {
    await followMerges(context, bookedFor);
    throw new PersonMerged();
  }
  if ((await notYetMerged(context.db, [owner])).length > 0) await followMerges(context, personId);
  // Whoever could read the former record may have no right to the survivor's.
  if (owner.id !== personId) throw new PersonMerged();
  return owner;
}

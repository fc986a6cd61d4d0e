import type { RecordOwner } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import { PersonMerged } from '../../platform/errors';
import { lockAndMerge, notYetMerged } from './merge';

/**
 * Whose record to read for this person. A merge that is new to the portal is carried out first, so
 * that what either record's holder revoked or hid applies to the reading. Not for use in a transaction.
 */
export async function recordOwner(context: Context, personId: string): Promise<RecordOwner> {
  const owner = await context.ehealth.resolveOwner(personId);
  if ((await notYetMerged(context.db, [owner])).length > 0) {
    const askedAt = new Date();
    const person = await context.ehealth.readPerson(personId);
    await context.transact((tx) => lockAndMerge(context, tx, [person], askedAt));
  }
  // Whoever could read the former record may have no right to the survivor's.
  if (owner.id !== personId) throw new PersonMerged();
  return owner;
}

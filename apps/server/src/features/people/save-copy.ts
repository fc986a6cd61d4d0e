import { and, eq, inArray } from 'drizzle-orm';
import { persons, type PersonRow } from '../../db/tables';
import type { NationalAssociation, NationalPerson } from '../../gateways/ehealth';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { currentAssociations, unreadAssociationsToKeep, replaceAssociations } from './associations';
import { saveRow } from './copy-row';
import { lockAndMerge } from './merge';
import { requestRefresh } from './request-refresh';

/** What the national system said of a person. */
export interface NationalReading {
  person: NationalPerson;
  associations: NationalAssociation[];
  askedAt: Date;
}

function enqueueFollowUps(tx: Tx, before: PersonRow, { id, active, phones }: NationalPerson): void {
  if (!active) tx.enqueue('people.recordClosed', { personId: id }, { key: id });
  if (!active || String(before.phones) !== String(phones)) {
    tx.enqueue('accounts.reviewLink', { personId: id }, { key: id });
  }
}

/**
 * Requests a refresh of each relative whose record has closed. That refresh cancels their visits
 * and ends their link.
 */
async function refreshClosedRelatives(tx: Tx, recorded: NationalAssociation[]): Promise<void> {
  const closedIds = recorded.flatMap(({ person }) => (person && !person.active ? person.id : []));
  if (closedIds.length === 0) return;
  const stillOpen = await tx.db
    .select({ id: persons.id })
    .from(persons)
    .where(and(inArray(persons.id, closedIds), eq(persons.active, true)));
  await requestRefresh(
    tx,
    stillOpen.map(({ id }) => id),
  );
}

/**
 * Stores an account holder's details and relatives, unless newer ones are stored. An erased copy is
 * restored only when an account needs it: the person identifies again, or a guardian acts for them.
 */
export async function saveCopy(
  context: Context,
  tx: Tx,
  { person, associations, askedAt }: NationalReading,
  cause: 'refresh' | 'identification',
): Promise<void> {
  const current = currentAssociations(person.id, associations);
  const relatives = current.map((one) => one.person).sort((a, b) => a.id.localeCompare(b.id));
  const held = await lockAndMerge(context, tx, [person, ...relatives], askedAt);
  const before = held.find(({ id }) => id === person.id);
  if (cause === 'refresh' && before && (before.erasedAt || before.refreshedAt > askedAt)) return;

  await saveRow(tx, person, askedAt, { phones: person.phones, refreshedAt: askedAt });
  // A relative's phones and `refreshedAt` are left to their own refresh, which decides whether
  // their account stays linked.
  for (const relative of relatives) await saveRow(tx, relative, askedAt);
  const kept = await unreadAssociationsToKeep(tx, person.id, associations);
  const unread = kept.filter(({ personId }) => !relatives.some(({ id }) => id === personId));
  await replaceAssociations(tx, person.id, [...current, ...unread]);
  await refreshClosedRelatives(tx, associations);
  if (before) enqueueFollowUps(tx, before, person);
}

/**
 * Stores a known person's own record, without their relatives. Only an account needs phones, and its
 * copy counts as fresh only once the relatives are read as well.
 */
export async function saveDetails(
  context: Context,
  tx: Tx,
  { person, askedAt }: Omit<NationalReading, 'associations'>,
  { hasAccount }: { hasAccount: boolean },
): Promise<void> {
  const held = await lockAndMerge(context, tx, [person], askedAt);
  const before = held.find(({ id }) => id === person.id);
  if (!before || before.refreshedAt > askedAt) return;
  const phones = hasAccount ? person.phones : before.phones;
  if (!before.erasedAt) {
    await saveRow(tx, person, askedAt, hasAccount ? { phones } : { refreshedAt: askedAt });
  } else if (!before.mergedInto) {
    await tx.db.update(persons).set({ active: person.active }).where(eq(persons.id, person.id));
  }
  enqueueFollowUps(tx, before, { ...person, phones });
}

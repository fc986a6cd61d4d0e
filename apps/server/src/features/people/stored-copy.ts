import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isDeepStrictEqual } from 'node:util';
import { statement, type Db } from '../../db/database';
import { associations, persons, users, type PersonRow } from '../../db/tables';
import type { NationalPerson } from '../../gateways/ehealth';
import { currentAssociations } from './associations';
import { detailsOf } from './copy-row';
import type { NationalReading } from './save-copy';

/** An account holder's copy, with those of the people they act for. */
export interface StoredCopy {
  copy: PersonRow;
  relatives: { association: typeof associations.$inferSelect; copy: PersonRow }[];
}

const relative = alias(persons, 'relative');

const findHolders = statement((db) =>
  db
    .select({ copy: persons, association: associations, relative })
    .from(persons)
    .innerJoin(users, eq(users.personId, persons.id))
    .leftJoin(associations, eq(associations.guardianPersonId, persons.id))
    .leftJoin(relative, eq(relative.id, associations.personId))
    .where(sql`${persons.id} = any(${sql.placeholder('ids')})`)
    .prepare('find_holders'),
);

const markRefreshed = statement((db) =>
  db
    .update(persons)
    .set({ refreshedAt: sql`${sql.placeholder('askedAt')}` })
    .where(
      and(
        eq(persons.id, sql.placeholder('personId')),
        isNull(persons.erasedAt),
        lte(persons.refreshedAt, sql`${sql.placeholder('askedAt')}`),
      ),
    )
    .prepare('mark_person_refreshed'),
);

/** Null unless the person, or a record that theirs replaces, has an account. */
export async function readStoredCopy(db: Db, person: NationalPerson): Promise<StoredCopy | null> {
  const rows = await findHolders(db).execute({ ids: [person.id, ...person.formerIds] });
  if (!rows[0]) return null;
  const relatives = rows.flatMap(({ association, relative: copy }) =>
    association && copy ? { association, copy } : [],
  );
  return { copy: rows[0].copy, relatives };
}

/** A record that replaces others never counts as the same, since only saving it checks its merges. */
function hasSameDetails(copy: PersonRow, person: NationalPerson): boolean {
  return (
    copy.id === person.id &&
    person.formerIds.length === 0 &&
    isDeepStrictEqual(detailsOf(copy), detailsOf(person))
  );
}

export function isSameHolder({ copy }: StoredCopy, person: NationalPerson): boolean {
  return hasSameDetails(copy, person) && isDeepStrictEqual(copy.phones, person.phones);
}

function hasSameRelatives({ relatives }: StoredCopy, reading: NationalReading): boolean {
  // One that is unreadable or closed needs more than a comparison.
  if (!reading.associations.every(({ person }) => person?.active)) return false;
  const current = currentAssociations(reading.person.id, reading.associations);
  return (
    current.length === relatives.length &&
    current.every(({ person, relation, endsAt }) =>
      relatives.some(
        ({ association, copy }) =>
          hasSameDetails(copy, person) &&
          isDeepStrictEqual([association.relation, association.endsAt], [relation, endsAt]),
      ),
    )
  );
}

/**
 * Most refreshes find nothing new, and then one statement marks the copy as fresh. False if the
 * reading must be saved in full.
 */
export async function confirmUnchanged(
  db: Db,
  stored: StoredCopy,
  reading: NationalReading,
): Promise<boolean> {
  const { person, askedAt } = reading;
  if (!person.active || !isSameHolder(stored, person) || !hasSameRelatives(stored, reading)) {
    return false;
  }
  const { rowCount } = await markRefreshed(db).execute({ personId: person.id, askedAt });
  return rowCount === 1;
}

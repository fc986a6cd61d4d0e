import { and, eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { visitSharings, type VisitSharingRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';

const insertSharing = statement((db) =>
  db
    .insert(visitSharings)
    .values(
      placeholdersOf(visitSharings, [
        'personId',
        'doctorId',
        'visitId',
        'parts',
        'includePrivate',
        'decidesAlone',
        'chosenAt',
      ]),
    )
    .prepare('insert_sharing'),
);

export async function addSharing(tx: Tx, sharing: Omit<VisitSharingRow, 'id'>): Promise<void> {
  await insertSharing(tx.db).execute(sharing);
}

const deleteWithDoctor = statement((db) =>
  db
    .delete(visitSharings)
    .where(
      and(
        eq(visitSharings.personId, sql.placeholder('personId')),
        eq(visitSharings.doctorId, sql.placeholder('doctorId')),
      ),
    )
    .prepare('delete_sharings'),
);

export async function dropSharings(tx: Tx, personId: string, doctorId: string): Promise<void> {
  await deleteWithDoctor(tx.db).execute({ personId, doctorId });
}

import { facilities } from '../../../db/tables';
import type { NationalFacility } from '../../../gateways/ehealth';
import type { Tx } from '../../../platform/transaction';
import { searchTextOf, withTranslations } from '../search/search-text';
import { lockDirectory, storedRows, upsertChanged } from './upsert';

export async function storeFacilities(
  tx: Tx,
  items: NationalFacility[],
  readAt = new Date(),
): Promise<void> {
  await lockDirectory(tx);
  const rows = items.map((facility) => ({
    ...facility,
    searchText: searchTextOf(
      ...withTranslations([facility.name, facility.city], facility.translations),
    ),
  }));
  const ids = items.map(({ id }) => id);
  await upsertChanged(tx, facilities, rows, {
    stored: await storedRows(tx, facilities, ids),
    readAt,
  });
}

/** A facility that its own feed has not brought yet must not hold up a doctor's deactivation. */
export async function addUnnamedFacilities(tx: Tx, ids: string[]): Promise<void> {
  const unnamed = { name: '', city: '', address: '', searchText: '' };
  const rows = [...new Set(ids)].map((id) => ({ id, ...unnamed }));
  if (rows.length > 0) await tx.db.insert(facilities).values(rows).onConflictDoNothing();
}

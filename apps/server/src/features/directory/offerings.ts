import { sql, type SQL } from 'drizzle-orm';
import { canPractise } from '../../db/posts';
import { offerings, type SlotRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { freeInOffering } from './free-slots';
import { searchTextOf } from './search/search-text';
import { wordsOfService } from './search/locales/services';

/** Makes sure that each of these slots that is offered has its offering. */
export async function addOfferings(tx: Tx, slots: SlotRow[]): Promise<void> {
  const oneOfEach = new Map(
    slots.map((slot) => [
      [slot.providerId, slot.serviceType, slot.serviceCode, slot.facilityId].join(' '),
      slot,
    ]),
  );
  const rows = [...oneOfEach.values()].flatMap((slot) => {
    const { providerId, serviceType, serviceCode, serviceName, facilityId } = slot;
    if (facilityId === null) return [];
    const serviceSearchText = searchTextOf(
      serviceName ?? '',
      ...wordsOfService(serviceType, serviceCode),
    );
    const key = { providerId, serviceType, serviceCode: serviceCode ?? '', facilityId };
    return { ...key, serviceName, serviceSearchText };
  });
  if (rows.length === 0) return;
  const { providerId, serviceType, serviceCode, facilityId } = offerings;
  await tx.db
    .insert(offerings)
    .values(rows)
    .onConflictDoUpdate({
      target: [providerId, serviceType, serviceCode, facilityId],
      set: {
        serviceName: sql`excluded.service_name`,
        serviceSearchText: sql`excluded.service_search_text`,
      },
      setWhere: sql`(offerings.service_name, offerings.service_search_text)
        is distinct from (excluded.service_name, excluded.service_search_text)`,
    });
}

const KEY = sql.raw('provider_id, service_type, service_code, facility_id');
const COPIED = ['specialty', 'specialty_code', 'specialty_key', 'search_text', 'first_free_at'];

const copiedOf = (table: string): SQL =>
  sql.raw(COPIED.map((column) => `${table}.${column}`).join(', '));

/**
 * Brings each offering up to date with bookings, the clock and its doctor, for one index lookup each.
 * Only rows that differ are written. One that a cancellation holds is left for the next run.
 */
export async function refreshOfferings({ db }: Context): Promise<void> {
  const now = new Date();
  await db.execute(sql`
    with post as (
      select distinct on (doctor_id, facility_id) doctor_id, facility_id, specialty, specialty_code
      from posts held where standing = 'active' and coalesce(ends_at > ${now}, true)
        and ${canPractise(sql`held.doctor_id`, now)}
      order by doctor_id, facility_id, starts_at nulls first, id
    ), fresh as materialized (
      select provider_id, service_type, service_code, offerings.facility_id,
        coalesce(post.specialty, '') as specialty, post.specialty_code,
        coalesce(post.specialty_code, post.specialty, '') as specialty_key,
        service_search_text || doctors.search_text || facilities.search_text as search_text,
        (select start from slots where post.doctor_id is not null and ${freeInOffering(now)}
          order by start limit 1) as first_free_at
      from offerings
      join doctors on doctors.id = provider_id
      join facilities on facilities.id = offerings.facility_id
      left join post on (post.doctor_id, post.facility_id) = (provider_id, offerings.facility_id)
    ), outdated as (
      select fresh.* from fresh join offerings using (${KEY})
      where (${copiedOf('offerings')}) is distinct from (${copiedOf('fresh')})
      for update of offerings skip locked
    )
    update offerings set (${sql.raw(COPIED.join(', '))}) = (${copiedOf('outdated')})
    from outdated
    where (offerings.provider_id, offerings.service_type, offerings.service_code, offerings.facility_id)
      = (outdated.provider_id, outdated.service_type, outdated.service_code, outdated.facility_id)`);
}

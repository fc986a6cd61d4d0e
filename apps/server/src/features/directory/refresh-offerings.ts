import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { freeInOffering } from './free-slots';

/**
 * Brings each offering up to date with bookings, the clock and its doctor, for one index lookup each.
 * Only rows that differ are written. One that a cancellation holds is left for the next run.
 */
export async function refreshOfferings({ db }: Context): Promise<void> {
  await db.execute(sql`
    with fresh as materialized (
      select offerings.provider_id, offerings.service_type, offerings.service_code,
        coalesce(doctors.specialty_code, doctors.specialty) as specialty_key,
        offerings.service_search_text || doctors.search_text || facilities.search_text as search_text,
        (select start from slots where doctors.active and ${freeInOffering(new Date())}
          order by start limit 1) as first_free_at
      from offerings
      join doctors on doctors.id = offerings.provider_id
      join facilities on facilities.id = doctors.facility_id
    ), outdated as (
      select fresh.* from fresh join offerings using (provider_id, service_type, service_code)
      where (offerings.specialty_key, offerings.search_text, offerings.first_free_at)
        is distinct from (fresh.specialty_key, fresh.search_text, fresh.first_free_at)
      for update of offerings skip locked
    )
    update offerings
    set (specialty_key, search_text, first_free_at)
      = (outdated.specialty_key, outdated.search_text, outdated.first_free_at)
    from outdated
    where (offerings.provider_id, offerings.service_type, offerings.service_code)
      = (outdated.provider_id, outdated.service_type, outdated.service_code)`);
}

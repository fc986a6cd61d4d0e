import type { Page, ServiceType, Specialty } from '@portal/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';

/** Hops along the index from one specialty to the next: one lookup each, however many doctors. */
export async function listSpecialties(db: Db, serviceType: ServiceType): Promise<Page<Specialty>> {
  const firstAfter = (key: SQL): SQL => sql`(
    select specialty_key, provider_id from offerings
    where service_type = ${serviceType} and first_free_at is not null and specialty_key > ${key}
    order by specialty_key limit 1)`;
  const { rows } = await db.execute<Specialty>(sql`
    with recursive offered as (
      ${firstAfter(sql`''`)}
      union all
      select next.* from offered, lateral ${firstAfter(sql`offered.specialty_key`)} next)
    select specialty_key as key, specialty, specialty_code as "specialtyCode"
    from offered, lateral (select * from doctors where id = offered.provider_id limit 1) doctor`);
  return { items: rows, next: null };
}

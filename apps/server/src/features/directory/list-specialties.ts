import type { Page, ServiceType, Specialty } from '@portal/contract';
import { sql, type SQL } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';

const firstAfter = (key: SQL): SQL => sql`(
  select specialty_key, specialty, specialty_code from offerings
  where service_type = ${sql.placeholder('serviceType')} and first_free_at is not null
    and specialty_key > ${key}
  order by specialty_key limit 1)`;

/** Hops along the index from one specialty to the next: one lookup each, however many doctors. */
const findSpecialties = statement((db) =>
  db
    .select({
      key: sql<string>`specialty_key`,
      specialty: sql<string>`specialty`,
      specialtyCode: sql<string | null>`specialty_code`,
    })
    .from(
      sql`(with recursive offered as (
          ${firstAfter(sql`''`)}
          union all
          select next.* from offered, lateral ${firstAfter(sql`offered.specialty_key`)} next)
        select * from offered) offered`,
    )
    .prepare('list_specialties'),
);

export async function listSpecialties(db: Db, serviceType: ServiceType): Promise<Page<Specialty>> {
  return { items: await findSpecialties(db).execute({ serviceType }), next: null };
}

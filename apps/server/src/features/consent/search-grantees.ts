import { MAX_GRANTEE_MATCHES, type GranteeMatch, type Page } from '@portal/contract';
import { and, desc, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { consents, doctors, persons, visits } from '../../db/tables';
import { matchesSearch } from '../directory/search-text';
import { granteeColumns, grantees } from './grantees';
import { presentConsent } from './present-consent';
import { loadStanding } from './standing';

const RECENT_VISITS = 50;

const personId = sql.placeholder('personId');

/** The enrolled physician and the doctors of recent visits, their facilities, and stored entries. */
const own = sql<boolean>`(${grantees.type}, ${grantees.id}) in (
  select mine.* from (
    (select doctor_id, facility_id from ${visits} where person_id = ${personId}
     order by start desc limit ${RECENT_VISITS})
    union all
    select id, facility_id from ${doctors}
    where id = (select enrolled_physician_id from ${persons} where id = ${personId})
  ) as care, lateral (values ('doctor', doctor_id), ('facility', facility_id)) as mine
  union all
  select grantee_type, grantee_id from ${consents} where person_id = ${personId})`.as('own');

/** The best matches only: a longer search narrows them. */
export async function searchGrantees(
  db: Db,
  personId: string,
  search: string,
): Promise<Page<GranteeMatch>> {
  const [standing, rows] = await Promise.all([
    loadStanding(db, personId),
    db
      .select({ grantee: granteeColumns, own })
      .from(grantees)
      .where(and(sql`${grantees.listed}`, matchesSearch(grantees.searchText, search)))
      .orderBy(desc(own), grantees.name, grantees.id)
      .limit(MAX_GRANTEE_MATCHES)
      .execute({ personId }),
  ]);
  const items = rows.map((row) => ({ ...presentConsent(standing, row.grantee), own: row.own }));
  return { items, next: null };
}

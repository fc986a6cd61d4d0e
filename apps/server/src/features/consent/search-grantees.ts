import { MAX_GRANTEE_MATCHES, type GranteeMatch, type Page } from '@portal/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { consents, doctors, facilities, persons, visits } from '../../db/tables';
import { searchPatterns } from '../directory';
import { doctorWords, granteeColumns, grantees, granteeWith } from './grantees';
import type { Reader } from './present-access';
import { presentConsent } from './present-consent';
import { loadStanding } from './standing';

const RECENT_VISITS = 50;

const personId = sql.placeholder('personId');

/** The enrolled physician and the doctors of recent visits, their facilities, and stored entries. */
const own = sql`
  select mine.*, true from (
    (select doctor_id, facility_id from ${visits} where person_id = ${personId}
     order by start desc limit ${sql.raw(String(RECENT_VISITS))})
    union
    select id, facility_id from ${doctors}
    where id = (select enrolled_physician_id from ${persons} where id = ${personId})
  ) as care, lateral (values ('doctor', doctor_id), ('facility', facility_id)) as mine
  union all
  select grantee_type, grantee_id, true from ${consents} where person_id = ${personId}`;

/**
 * `coalesce` hides the pattern from the query planner, which would otherwise expect no match and sort
 * the whole directory instead of walking the index of names.
 */
const matches = (words: SQLWrapper): SQL =>
  sql`coalesce((${words}) like all (${sql.placeholder('patterns')}), false)`;

const most = sql.raw(String(MAX_GRANTEE_MATCHES));

const firstWord = sql`(${sql.placeholder('patterns')}::text[])[1]`;

/** Every match meets this cheaper test, which saves looking up the facility of each other doctor. */
const hasFirstWord = sql`coalesce(${doctors.searchText} like ${firstWord}
  or ${doctors.facilityId} in (select id from ${facilities} where search_text like ${firstWord}), true)`;

/** Walks the doctors in the order of their names, and stops at a page of matches. */
const firstByName = sql`
  (select 'doctor', ${doctors.id}, false from ${doctors}
   join ${facilities} on ${facilities.id} = ${doctors.facilityId}
   where ${doctors.active} and ${hasFirstWord} and ${matches(doctorWords)}
   order by ${doctors.name}, ${doctors.id} limit ${most})
  union all
  (select 'facility', id, false from ${facilities}
   where name <> '' and ${matches(facilities.searchText)} order by name, id limit ${most})`;

const findMatches = statement((db) =>
  db
    .select({ grantee: granteeColumns, own: sql<boolean>`candidate.own` })
    .from(
      sql`(select type, id, bool_or(own) as own
          from (${own} union all ${firstByName}) as named (type, id, own) group by type, id) as candidate,
        lateral ${granteeWith(sql`candidate.type`, sql`candidate.id`)}`,
    )
    .where(sql`${grantees.listed} and ${matches(grantees.searchText)}`)
    .orderBy(sql`candidate.own desc`, grantees.name, grantees.id)
    .limit(MAX_GRANTEE_MATCHES)
    .prepare('search_grantees'),
);

/** The best matches only: a longer search narrows them. Near misses count where nothing else does. */
export async function searchGrantees(
  db: Db,
  personId: string,
  search: string,
  reader: Reader,
): Promise<Page<GranteeMatch>> {
  const { exact, near } = searchPatterns(search);
  const values = { personId, now: new Date() };
  const [standing, spelledSo] = await Promise.all([
    loadStanding(db, personId),
    findMatches(db).execute({ ...values, patterns: exact }),
  ]);
  const rows =
    spelledSo.length > 0 ? spelledSo : await findMatches(db).execute({ ...values, patterns: near });
  const items = rows.map((row) => ({
    ...presentConsent(standing, row.grantee, reader),
    own: row.own,
  }));
  return { items, next: null };
}

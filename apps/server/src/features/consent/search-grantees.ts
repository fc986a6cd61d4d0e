import { MAX_GRANTEE_MATCHES, type GranteeMatch, type Page } from '@portal/contract';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { jsonRow } from '../../db/json-rows';
import { consents, doctors, facilities, persons, visits } from '../../db/tables';
import { longestPattern, searchPatterns } from '../directory';
import { doctorWords, granteeColumns, grantees, granteeWith, type Grantee } from './grantees';
import type { Reader } from './present-access';
import { presentConsent } from './present-consent';
import { loadStanding } from './standing';

const RECENT_VISITS = 50;
/** With more matches than this, walking the names finds a page sooner than sorting the matches. */
const MOST_TO_SORT = 300;

const personId = sql.placeholder('personId');

/** The enrolled physician and the doctors of recent visits, their facilities, and stored entries. */
const own = sql`
  select mine.*, true from (
    (select doctor_id, facility_id from ${visits} where person_id = ${personId}
     order by start desc, id desc limit ${sql.raw(String(RECENT_VISITS))})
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

const longest = sql.placeholder('longest');

/** Every match meets this test, which indexes serve and which needs no join. */
const hasLongestWord = sql`(${doctors.searchText} like ${longest}
  or ${doctors.facilityId} = any(array(select id from ${facilities} where search_text like ${longest})))`;

const firstDoctors = (source: SQLWrapper, condition: SQL): SQL => sql`(
  select 'doctor', ${doctors.id}, false from ${source} as doctors
  join ${facilities} on ${facilities.id} = ${doctors.facilityId}
  where ${doctors.active} and ${condition} and ${matches(doctorWords)}
  order by ${doctors.name}, ${doctors.id} limit ${most})`;

const isRare = sql`${longest}::text is not null
  and (select count(*) from with_word) <= ${sql.raw(String(MOST_TO_SORT))}`;

/** A rare word is looked up. For a common one, or none, the doctors are walked by name. */
const firstByName = sql`(
  with with_word as materialized (
    select id, name, facility_id, active, search_text from ${doctors}
    where ${hasLongestWord} limit ${sql.raw(String(MOST_TO_SORT + 1))})
  ${firstDoctors(sql`with_word`, isRare)}
  union all
  ${firstDoctors(doctors, sql`not (${isRare}) and coalesce(${hasLongestWord}, true)`)}
  union all
  (select 'facility', id, false from ${facilities}
   where name <> '' and ${matches(facilities.searchText)} order by name, id limit ${most}))`;

interface Match {
  grantee: Grantee;
  own: boolean;
}

const findMatches = statement((db) =>
  db
    .select({ grantee: jsonRow(granteeColumns), own: sql<boolean>`candidate.own` })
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
  const find = (patterns: string[]): Promise<Match[]> =>
    findMatches(db).execute({
      personId,
      patterns,
      longest: longestPattern(patterns) ?? null,
      now: new Date(),
    });
  const [standing, spelledSo] = await Promise.all([loadStanding(db, personId), find(exact)]);
  const rows = spelledSo.length > 0 ? spelledSo : await find(near);
  const items = rows.map(({ grantee, own }) => ({
    own,
    ...presentConsent(standing, grantee, reader),
  }));
  return { items, next: null };
}

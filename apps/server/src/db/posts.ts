import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

type Moment = SQLWrapper | Date;

/** The `posts` row in scope has begun and not ended at that moment. */
export function postCovers(at: Moment): SQL {
  return sql`tstzrange(posts.starts_at, posts.ends_at) @> ${at}::timestamptz`;
}

/** Nested, so that Drizzle names a column's table even in the select list of a one-table query. */
function postsOf(doctorId: SQLWrapper, at: Moment): SQL {
  return sql`from posts where posts.doctor_id = ${doctorId} and ${postCovers(at)}`;
}

/** The doctor clearly holds a post at that moment. Any other reads no record and takes no booking. */
export function canPractise(doctorId: SQLWrapper, at: Moment): SQL<boolean> {
  return sql`exists (select ${postsOf(doctorId, at)} and posts.standing = 'active')`;
}

/** The facilities at which the doctor clearly holds a post. Only these can open a record. */
export function heldFacilityIds(doctorId: SQLWrapper, at: Moment): SQL<string[]> {
  return sql`array(select posts.facility_id ${postsOf(doctorId, at)} and posts.standing = 'active')`;
}

/** The same, with those where a post is in doubt. A revocation of any of them closes a record. */
export function possibleFacilityIds(doctorId: SQLWrapper, at: Moment): SQL<string[]> {
  return sql`array(select posts.facility_id ${postsOf(doctorId, at)} and posts.standing <> 'closed')`;
}

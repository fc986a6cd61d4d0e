import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

type Moment = SQLWrapper | Date;

/** A condition on the query's `posts` row: the post has begun and not ended at that moment. */
export function postCovers(at: Moment): SQL {
  return sql`tstzrange(posts.starts_at, posts.ends_at) @> ${at}::timestamptz`;
}

/**
 * This is a separate fragment because Drizzle drops the table's name from a column that stands
 * directly in the select list of a one-table query. `doctorId` could then be taken for a column of
 * `posts`.
 */
function postsOf(doctorId: SQLWrapper, at: Moment): SQL {
  return sql`from posts where posts.doctor_id = ${doctorId} and ${postCovers(at)}`;
}

/**
 * Whether the doctor certainly holds a post at that moment. Without one, a doctor reads no record
 * and takes no booking.
 */
export function canPractise(doctorId: SQLWrapper, at: Moment): SQL<boolean> {
  return sql`exists (select ${postsOf(doctorId, at)} and posts.standing = 'active')`;
}

/**
 * The facilities at which the doctor certainly holds a post. Only a grant to one of these can open
 * a record.
 */
export function heldFacilityIds(doctorId: SQLWrapper, at: Moment): SQL<string[]> {
  return sql`array(select posts.facility_id ${postsOf(doctorId, at)} and posts.standing = 'active')`;
}

/**
 * The same, plus the facilities where a post is in doubt. A revocation of any of them closes a
 * record.
 */
export function possibleFacilityIds(doctorId: SQLWrapper, at: Moment): SQL<string[]> {
  return sql`array(select posts.facility_id ${postsOf(doctorId, at)} and posts.standing <> 'closed')`;
}

/**
 * Maps each facility at which a post of the doctor's has ended or changed to the ISO instant until
 * which they held it. A revocation made by then goes on closing the record.
 */
export function formerFacilities(doctorId: SQLWrapper, at: Moment): SQL<Record<string, string>> {
  const former = sql`
    select facility_id, held_until from former_posts where former_posts.doctor_id = ${doctorId}
    union all
    select facility_id, ends_at from posts
    where posts.doctor_id = ${doctorId} and posts.standing <> 'closed' and posts.ends_at <= ${at}`;
  // Of several values for one key, jsonb keeps the last.
  return sql`(select coalesce(jsonb_object_agg(facility_id, held_until order by held_until), '{}')
    from (${former}) as former)`;
}

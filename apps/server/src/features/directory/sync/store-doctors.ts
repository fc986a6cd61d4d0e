import { inArray, lte, sql } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../../db/database';
import { doctors, formerPosts, posts, type DoctorRow, type PostRow } from '../../../db/tables';
import type { DoctorDetails, DoctorReading } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Tx } from '../../../platform/transaction';
import { lastsUntil, mainPost, nextChangeOf } from '../post-rules';
import { codeOfSpecialty } from '../search/meaning';
import { namesOf, searchTextOf, withTranslations } from '../search/search-text';
import { placeSlotsOfPosts } from './placement';
import { addUnnamedFacilities } from './store-facilities';
import { isReadSince, lockDirectory, storedRows, upsertChanged } from './upsert';

const REVIEWS_PER_RUN = 500;

/** Gives a function from a doctor's id to their stored posts. */
export async function readPosts(db: Db, doctorIds: string[]): Promise<(id: string) => PostRow[]> {
  const rows = await db.select().from(posts).where(inArray(posts.doctorId, doctorIds));
  return (id) => rows.filter(({ doctorId }) => doctorId === id);
}

/** Null for a practitioner who has never had a post, and so is no doctor of ours. */
function doctorRow(
  id: string,
  { name, languages, qualifications, translations }: DoctorDetails,
  all: PostRow[],
): Omit<DoctorRow, 'readAt'> | null {
  const now = new Date();
  const main = mainPost(all, now);
  if (!main) return null;
  const lasting = all.filter((post) => lastsUntil(post, now));
  return {
    id,
    name,
    languages,
    qualifications,
    translations,
    specialty: main.specialty,
    specialtyCode: main.specialtyCode,
    facilityId: main.facilityId,
    active: lasting.length > 0,
    phones: [...new Set(lasting.flatMap(({ phones }) => phones))].sort(),
    reviewAt: nextChangeOf(all, now),
    searchText: searchTextOf(
      ...withTranslations([name], translations),
      ...[main, ...lasting]
        .sort((a, b) => (a.id < b.id ? -1 : 1))
        .flatMap((post) => [post.specialty, ...namesOf('specialties', post.specialtyCode)]),
    ),
  };
}

/** A known post that the reading lacks is kept: closed if that is certain, and otherwise in doubt. */
function postsAfter(reading: DoctorReading, known: PostRow[]): PostRow[] {
  const read = reading.posts.map((post) => ({
    ...post,
    doctorId: reading.id,
    specialtyCode: post.specialtyCode ?? codeOfSpecialty(post.specialty),
  }));
  // A post from release 0.1.0 has no id, and any post that is read takes its place.
  const isReplaced = ({ id }: PostRow): boolean => read.some((post) => post.id === id || id === '');
  const lacking = known
    .filter((post) => !isReplaced(post))
    .map((post): PostRow => {
      const isClosed = post.standing === 'closed' || reading.closedPostIds.includes(post.id);
      return { ...post, standing: isClosed ? 'closed' : 'unclear' };
    });
  return [...read, ...lacking];
}

/** Notes for how long these doctors have held their stored posts, before those are replaced. */
async function keepFormerPosts(tx: Tx, doctorIds: string[]): Promise<void> {
  const now = new Date();
  await tx.db.execute(sql`
    insert into ${formerPosts} (doctor_id, facility_id, held_until)
    select doctor_id, facility_id, max(least(ends_at, ${now})) from ${posts}
    where ${inArray(posts.doctorId, doctorIds)}
      and standing <> 'closed' and coalesce(starts_at <= ${now}, true)
    group by doctor_id, facility_id
    on conflict (doctor_id, facility_id)
    do update set held_until = greatest(former_posts.held_until, excluded.held_until)`);
}

export async function storeDoctors(
  tx: Tx,
  readings: DoctorReading[],
  readAt = new Date(),
): Promise<void> {
  await lockDirectory(tx);
  const ids = readings.map(({ id }) => id);
  const stored = await storedRows(tx, doctors, ids);
  const postsOf = await readPosts(tx.db, ids);
  const plans = readings.flatMap((reading) => {
    const before = stored.get(reading.id);
    const details = reading.details ?? before;
    const all = postsAfter(reading, postsOf(reading.id));
    const row = details && !isReadSince(before, readAt) && doctorRow(reading.id, details, all);
    return row ? { row, all } : [];
  });
  const changed = plans.filter(
    ({ row, all }) => !isDeepStrictEqual(new Set(all), new Set(postsOf(row.id))),
  );
  const changedIds = changed.map(({ row }) => row.id);
  const newPosts = changed.flatMap(({ all }) => all);

  await addUnnamedFacilities(
    tx,
    newPosts.map(({ facilityId }) => facilityId),
  );
  // A doctor whose posts alone differ is written too, for the sake of `readAt`.
  const unchanged = new Map([...stored].filter(([id]) => !changedIds.includes(id)));
  const rows = plans.map(({ row }) => row);
  await upsertChanged(tx, doctors, rows, { stored: unchanged, readAt });
  if (newPosts.length === 0) return;

  await keepFormerPosts(tx, changedIds);
  await tx.db.delete(posts).where(inArray(posts.doctorId, changedIds));
  await tx.db.insert(posts).values(newPosts);
  await placeSlotsOfPosts(tx, newPosts);
  for (const doctorId of changedIds.filter((id) => stored.has(id))) {
    tx.enqueue('directory.doctorChanged', { doctorId }, { key: doctorId });
    // An open record page blanks, and its access is decided again.
    tx.disconnect([`doctor:${doctorId}`]);
  }
}

/**
 * A post begins and ends with no write in the national system. Rights go by the clock at each call;
 * this brings the rest into line: the main post, the account's link and open pages.
 */
export function reviewPosts(context: Context): Promise<void | 'more'> {
  return context.transact(async (tx) => {
    await lockDirectory(tx);
    const due = await tx.db
      .select()
      .from(doctors)
      .where(lte(doctors.reviewAt, new Date()))
      .limit(REVIEWS_PER_RUN);
    if (due.length === 0) return;
    const stored = new Map(due.map((doctor) => [doctor.id, doctor]));
    const postsOf = await readPosts(tx.db, [...stored.keys()]);
    const rows = due.flatMap((doctor) => doctorRow(doctor.id, doctor, postsOf(doctor.id)) ?? []);
    await upsertChanged(tx, doctors, rows, { stored });
    tx.disconnect(due.map(({ id }) => `doctor:${id}` as const));
    if (due.length === REVIEWS_PER_RUN) return 'more';
  });
}

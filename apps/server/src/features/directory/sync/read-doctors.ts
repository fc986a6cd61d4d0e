import type { DoctorReading } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import { readPosts } from './store-doctors';

/** Reads doctors afresh, and asks what became of any post of theirs that no longer shows. */
export async function readDoctors(
  { db, ehealth }: Context,
  ids: string[],
): Promise<DoctorReading[]> {
  if (ids.length === 0) return [];
  const postsOf = await readPosts(db, ids);
  const wanted = [...new Set(ids)].map((id) => ({
    id,
    knownPostIds: postsOf(id).flatMap((post) => (post.standing === 'closed' ? [] : post.id)),
  }));
  return ehealth.readDoctors(wanted);
}

import type { PostRow } from '../../db/tables';

/** Nothing says that the post is over by that moment. It may be in doubt, or yet to begin. */
export function lastsUntil(post: PostRow, moment: Date): boolean {
  return post.standing !== 'closed' && (!post.endsAt || moment < post.endsAt);
}

export function covers(post: PostRow, moment: Date): boolean {
  return lastsUntil(post, moment) && (post.startsAt ?? moment) <= moment;
}

/** Of the posts held at that moment, the one held longest; failing that, one to come; else any. */
export function mainPost(posts: PostRow[], moment: Date): PostRow | undefined {
  const startOf = (post: PostRow): number => post.startsAt?.getTime() ?? Number.MIN_SAFE_INTEGER;
  const sorted = posts.toSorted((a, b) => startOf(a) - startOf(b) || (a.id < b.id ? -1 : 1));
  return sorted.find((post) => lastsUntil(post, moment)) ?? sorted.at(-1);
}

/** The next moment at which one of the posts begins or ends. */
export function nextChangeOf(posts: PostRow[], now: Date): Date | null {
  const moments = posts
    .filter((post) => lastsUntil(post, now))
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .flatMap((moment) => (moment && moment > now ? moment.getTime() : []));
  return moments.length > 0 ? new Date(Math.min(...moments)) : null;
}

/** The doctor's post at the visit's facility, or every post that they have, is over by its start. */
export function hasLeftBefore(
  posts: PostRow[],
  visit: { facilityId: string; start: Date },
): boolean {
  const there = posts.filter(({ facilityId }) => facilityId === visit.facilityId);
  return !(there.length > 0 ? there : posts).some((post) => lastsUntil(post, visit.start));
}

import { MINUTE_MS } from '@portal/contract';
import { inArray } from 'drizzle-orm';
import { posts, type FeedName } from '../../../db/tables';
import type { Changes, DoctorReading } from '../../../gateways/ehealth';
import type { Context } from '../../../platform/context';
import type { Schedule } from '../../../platform/jobs/schedules';
import { forgetScripts } from '../../../platform/readers-script';
import { follow, type Store } from './follow';
import { readDoctors } from './read-doctors';
import { storeDoctors } from './store-doctors';
import { storeFacilities } from './store-facilities';
import { storeSchedules, storeSlots } from './store-slots';

type Feed<Item> = (context: Context, mark: string | null) => AsyncIterable<Changes<Item>>;

const changedDoctors: Feed<DoctorReading> = async function* (context, since) {
  for await (const { items, mark } of context.ehealth.changedDoctorIds(since)) {
    yield { items: await readDoctors(context, items), mark };
  }
};

/** A post that changes hands concerns its former holder too. */
const holdersOfChangedPosts: Feed<DoctorReading> = async function* (context, since) {
  for await (const { items, mark } of context.ehealth.changedPosts(since)) {
    const postIds = items.map(({ id }) => id);
    const known = await context.db
      .select({ doctorId: posts.doctorId })
      .from(posts)
      .where(inArray(posts.id, postIds));
    const doctorIds = [...items, ...known].flatMap(({ doctorId }) => doctorId ?? []);
    yield { items: await readDoctors(context, doctorIds), mark };
  }
};

function following<Item>(feed: FeedName, changes: Feed<Item>, store: Store<Item>): Schedule {
  return {
    name: `directory.sync.${feed}`,
    everyMs: MINUTE_MS,
    lane: 'ehealth',
    async run(context) {
      const more = await follow(context, feed, (mark) => changes(context, mark), store);
      if (feed === 'facilities' || feed === 'doctors') forgetScripts(context.db);
      return more;
    },
  };
}

/** A schedule each, so that one that is stuck holds up no other. They may run in any order. */
export const feedSchedules: Schedule[] = [
  following('facilities', ({ ehealth }, mark) => ehealth.changedFacilities(mark), storeFacilities),
  following('doctors', changedDoctors, storeDoctors),
  following('posts', holdersOfChangedPosts, storeDoctors),
  following('schedules', ({ ehealth }, mark) => ehealth.changedSchedules(mark), storeSchedules),
  following('slots', ({ ehealth }, mark) => ehealth.changedSlots(mark), storeSlots),
];

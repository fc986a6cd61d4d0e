import { after, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { and, eq, gt, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { comparisons, doctors, posts, schedules, slots } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import type { Gauge } from '../../../platform/feature';
import type { Schedule } from '../../../platform/jobs/schedules';
import { giveWayToUsers, RUN_FOR_MS, secondsSince, type Store } from './follow';
import { readDoctors } from './read-doctors';
import { storeDoctors } from './store-doctors';
import { storeSchedules, storeSlots } from './store-slots';

/** Small enough for a short job even when each row has to be asked about by itself. */
export const COMPARISON_PAGE_SIZE = 120;

/** What was hidden by mistake comes back with no write, and so in no feed. */
const UNCLEAR_EVERY_MS = 10 * MINUTE_MS;

const SCOPES = ['all', 'unclear'] as const;
type Scope = (typeof SCOPES)[number];

interface Subject<Item> {
  name: string;
  table: typeof doctors | typeof schedules | typeof slots;
  allEveryMs: number;
  rows: Record<Scope, () => SQL | undefined>;
  read(context: Context, ids: string[]): Promise<Item[]>;
  store: Store<Item>;
}

interface Comparison {
  name: string;
  everyMs: number;
  /** Gives the last id compared, or null at the end. */
  comparePage(context: Context, afterId: string): Promise<string | null>;
}

function comparisonsOf<Item>(subject: Subject<Item>): Comparison[] {
  const { table, rows, read, store } = subject;
  return SCOPES.map((scope) => ({
    name: `${subject.name}.${scope}`,
    everyMs: scope === 'all' ? subject.allEveryMs : UNCLEAR_EVERY_MS,
    async comparePage(context, afterId) {
      const page = await context.db
        .select({ id: table.id })
        .from(table)
        .where(and(gt(table.id, afterId), rows[scope]()))
        .orderBy(table.id)
        .limit(COMPARISON_PAGE_SIZE);
      const ids = page.map(({ id }) => id);
      if (ids.length === 0) return null;
      const readAt = new Date();
      const items = await read(context, ids);
      await context.transact((tx) => giveWayToUsers(tx).then(() => store(tx, items, readAt)));
      return ids[COMPARISON_PAGE_SIZE - 1] ?? null;
    },
  }));
}

const inDoubt = sql`(select ${posts.doctorId} from ${posts} where ${posts.standing} = 'unclear')`;

const ALL = [
  ...comparisonsOf({
    name: 'doctors',
    table: doctors,
    // A doctor whose post was deleted must not read records for the rest of the day.
    allEveryMs: HOUR_MS,
    rows: { all: () => eq(doctors.active, true), unclear: () => inArray(doctors.id, inDoubt) },
    read: readDoctors,
    store: storeDoctors,
  }),
  ...comparisonsOf({
    name: 'schedules',
    table: schedules,
    allEveryMs: DAY_MS,
    rows: {
      all: () => ne(schedules.standing, 'closed'),
      unclear: () => eq(schedules.standing, 'unclear'),
    },
    read: ({ ehealth }, ids) => ehealth.readSchedules(ids),
    store: storeSchedules,
  }),
  ...comparisonsOf({
    name: 'slots',
    table: slots,
    allEveryMs: DAY_MS,
    rows: {
      all: () => and(ne(slots.status, 'withdrawn'), gt(slots.end, new Date())),
      unclear: () => and(sql`${slots.status} = 'unclear'`, gt(slots.end, new Date())),
    },
    read: ({ ehealth }, ids) => ehealth.readSlots(ids),
    store: storeSlots,
  }),
];

/** Goes on from where the last run stopped. */
async function compare(context: Context, comparison: Comparison): Promise<void | 'more'> {
  const { db } = context;
  const { name, everyMs } = comparison;
  const stopAt = performance.now() + RUN_FOR_MS;
  const own = eq(comparisons.name, name);
  const [state] = await db.select().from(comparisons).where(own);
  if (!state) {
    // A new database is being filled by the feeds, and has nothing to compare yet.
    await db.insert(comparisons).values({ name, finishedAt: new Date() }).onConflictDoNothing();
    return;
  }
  if (state.reachedId === null && after(state.finishedAt, everyMs) > new Date()) return;

  let { reachedId } = state;
  do {
    reachedId = await comparison.comparePage(context, reachedId ?? '');
    const finishedAt = reachedId === null ? new Date() : state.finishedAt;
    await db.update(comparisons).set({ reachedId, finishedAt }).where(own);
  } while (reachedId !== null && performance.now() < stopAt);
  if (reachedId !== null) return 'more';
}

/** A deletion shows in no feed, so each row that we rely on is read again by its id. */
export function comparisonSchedule(comparison: Comparison): Schedule {
  return {
    name: `directory.compare.${comparison.name}`,
    everyMs: MINUTE_MS,
    lane: 'ehealth',
    run: (context) => compare(context, comparison),
  };
}

export const comparisonSchedules: Schedule[] = ALL.map(comparisonSchedule);

export const comparisonAge: Gauge = {
  name: 'comparison_age_seconds',
  help: 'How long ago each comparison with the national system last finished',
  label: 'comparison',
  async read({ db }) {
    const states = await db.select().from(comparisons);
    return Object.fromEntries(states.map((it) => [it.name, secondsSince(it.finishedAt)]));
  },
};

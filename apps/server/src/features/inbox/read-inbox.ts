import { MAX_UNREAD_COUNT, type api, type Notification, type Page } from '@portal/contract';
import { and, count, eq, getTableColumns, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { jsonRow } from '../../db/json-rows';
import { associations, notifications, persons } from '../../db/tables';
import type { Context, PatientCaller } from '../../platform/context';
import { translatorFor } from '../../platform/language';
import { readersScript } from '../../platform/readers-script';
import { InstantAndId, keyset, LOWEST_ID, pageLimit, readPage } from '../../platform/http/paging';
import type { Call } from '../../platform/http/route';
import { guardianMayHear, isForDevice } from './audience';
import type { NoticeKey } from './notify';

const newestFirst = keyset('desc', notifications.createdAt, notifications.id);

/** Brings a guardian's stored associations up to date; false when they are too old to act on. */
export type FreshnessCheck = (context: Context, caller: PatientCaller) => Promise<boolean>;

type Reader = PatientCaller & { guardianId: string | null };

export async function readerOf(
  context: Context,
  caller: PatientCaller,
  areAssociationsFresh: FreshnessCheck,
): Promise<Reader> {
  return {
    ...caller,
    guardianId: (await areAssociationsFresh(context, caller)) ? caller.personId : null,
  };
}

/** A guardianship can end before the sweep deletes its notices, so every read checks it again. */
const isForCaller = and(
  eq(notifications.userId, sql.placeholder('userId')),
  isForDevice,
  sql`(${notifications.personId} is null or ${notifications.personId} = ${sql.placeholder('personId')} or exists (
    select from ${associations}
    where ${associations.guardianPersonId} = ${sql.placeholder('guardianId')}
      and ${associations.personId} = ${notifications.personId}
      and ${guardianMayHear(notifications.kind, sql.placeholder('now'))}))`,
);

const findPage = statement((db) =>
  db
    .select({
      notice: jsonRow(getTableColumns(notifications)),
      patient: sql<string | null>`trim(${persons.firstName} || ' ' || ${persons.lastName})`,
    })
    .from(notifications)
    .leftJoin(persons, eq(persons.id, notifications.personId))
    .where(and(isForCaller, newestFirst.beyondCursor))
    .orderBy(...newestFirst.order)
    .limit(pageLimit)
    .prepare('list_notifications'),
);

const findUnread = statement((db) => {
  const unread = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(isForCaller, sql`not ${notifications.read}`))
    .limit(MAX_UNREAD_COUNT);
  return db.select({ count: count() }).from(unread.as('unread')).prepare('count_unread');
});

export async function listNotifications(
  { db }: Context,
  reader: Reader,
  { query, language }: Call<typeof api.listNotifications>,
): Promise<Page<Notification>> {
  const t = translatorFor(language);
  const respell = await readersScript(db, language);
  return readPage(query, {
    key: InstantAndId,
    first: ['infinity', LOWEST_ID],
    read: (page) => findPage(db).execute({ ...reader, ...page, now: new Date() }),
    keyOf: ({ notice }) => [notice.createdAt, notice.id],
    present: ({ notice, patient }) => {
      const key = notice.key as NoticeKey;
      const replace: Record<string, unknown> = {};
      for (const [name, value] of Object.entries(notice.params)) {
        replace[name] = typeof value === 'string' ? respell(value) : value;
      }
      replace.patient = patient;
      return {
        title: t(`${key}.title`, { replace }),
        body: t(`${key}.body`, { replace }),
        ...notice,
        createdAt: notice.createdAt.toISOString(),
      };
    },
  });
}

export async function countUnread({ db }: Context, reader: Reader): Promise<number> {
  const [row] = await findUnread(db).execute({ ...reader, now: new Date() });
  return row?.count ?? 0;
}

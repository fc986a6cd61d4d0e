import type { NotificationKind } from '@portal/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { ParseKeys } from 'i18next';
import { statement, type Db } from '../../db/database';
import { personAndGuardians } from '../../db/guardianship';
import { notifications, users } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { guardianMayHear } from './audience';

type WithoutTitle<Key> = Key extends `${infer Pair}.title` ? Pair : never;

/** Names a `{title, body}` pair among the texts, such as `visitNotices.cancelled`. */
export type NoticeKey = WithoutTitle<Extract<ParseKeys, `${string}Notices.${string}`>>;

export interface Notice {
  kind: NotificationKind;
  key: NoticeKey;
  /** Instants go in as ISO strings. `{{patient}}` is filled in when the notice is read. */
  params?: Record<string, string | number>;
  targetRoute: string;
  /** An account that already has a notice with this value gets no second one. */
  once?: string;
}

const personId = sql`${sql.placeholder('personId')}::text`;
const kind = sql`${sql.placeholder('kind')}::text`;
const now = sql`${sql.placeholder('now')}::timestamptz`;

interface Insert {
  execute(values: Record<string, unknown>): Promise<{ id: string; userId: string }[]>;
}

function insertFor(name: string, recipients: SQL): (db: Db) => Insert {
  return statement((db) =>
    db
      .insert(notifications)
      .select(
        db
          .select({
            id: sql`gen_random_uuid()`.as('id'),
            userId: users.id,
            personId: personId.as('person_id'),
            kind: kind.as('kind'),
            key: sql`${sql.placeholder('key')}::text`.as('key'),
            params: sql`${sql.placeholder('params')}::jsonb`.as('params'),
            targetRoute: sql`${sql.placeholder('targetRoute')}::text`.as('target_route'),
            once: sql`${sql.placeholder('once')}::text`.as('once'),
            read: sql`false`.as('read'),
            createdAt: now.as('created_at'),
          })
          .from(users)
          .where(and(recipients, isNull(users.deletionRequestedAt))),
      )
      .onConflictDoNothing()
      .returning({ id: notifications.id, userId: notifications.userId })
      .prepare(name),
  );
}

const insertForPerson = insertFor(
  'notify_person',
  sql`${users.personId} = ${personAndGuardians(personId, guardianMayHear(kind, now))}
    and ${users.id} is distinct from ${sql.placeholder('exceptUserId')}::uuid`,
);

const insertForUser = insertFor('notify_user', eq(users.id, sql.placeholder('userId')));

async function send(
  tx: Tx,
  insert: (db: Db) => Insert,
  notice: Notice,
  addressing: Record<string, string | null>,
): Promise<void> {
  const made = await insert(tx.db).execute({
    ...notice,
    ...addressing,
    params: JSON.stringify(notice.params ?? {}),
    once: notice.once ?? null,
    now: new Date().toISOString(),
  });
  for (const { id, userId } of made) tx.publish([`user:${userId}`], { kind: 'notification', id });
}

/** Tells a patient and their current guardians, in one statement. */
export function notifyPerson(
  tx: Tx,
  personId: string,
  notice: Notice,
  { exceptUserId = null }: { exceptUserId?: string | null } = {},
): Promise<void> {
  return send(tx, insertForPerson, notice, { personId, exceptUserId });
}

/** Tells one account, about itself or, with `aboutPersonId`, about someone it acts for. */
export function notifyUser(
  tx: Tx,
  userId: string,
  notice: Notice,
  { aboutPersonId = null }: { aboutPersonId?: string | null } = {},
): Promise<void> {
  return send(tx, insertForUser, notice, { userId, personId: aboutPersonId });
}

import { MINUTE_MS } from '@portal/contract';
import { and, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { ParseKeys } from 'i18next';
import { statement } from '../../db/database';
import { guardianshipHolds, personAndGuardians } from '../../db/guardianship';
import { placeholdersOf } from '../../db/placeholders';
import { smsOutbox, users, type SmsRow } from '../../db/tables';
import type { OwedWork } from '../../platform/jobs/owed-work';
import type { Tx } from '../../platform/transaction';
import { sendQueuedSms, type IsStillTrue } from './send-sms';

/** Names a text such as `visitNotices.cancelledSms`. */
type SmsKey = Extract<ParseKeys, `${string}Notices.${string}Sms`>;

/** Anyone may see a phone's screen, so the text names no doctor, specialty, clinic or dependant. */
interface Sms<Key> {
  key: Key;
  /** For the wording and for the test of its truth. Instants go in as ISO strings. */
  params?: SmsRow['params'];
  /** It is neither sent nor delivered after this. */
  expiresAt: Date;
  /** An account that was sent a message with this value gets no second one. */
  once?: string;
}

export interface SmsOutbox<Key> {
  /** Texts one account, about itself or, with `aboutPersonId`, about someone it acts for. */
  toUser(tx: Tx, userId: string, sms: Sms<Key>, about?: { aboutPersonId?: string }): Promise<void>;
  /** Texts a patient and their current guardians. */
  toPerson(tx: Tx, personId: string, sms: Sms<Key>): Promise<void>;
  /** Belongs in the feature's `owed`. */
  delivery: OwedWork<typeof smsOutbox>;
}

const upsertSms = statement((db) => {
  const sms = placeholdersOf(smsOutbox, [
    'userId',
    'personId',
    'key',
    'params',
    'expiresAt',
    'once',
    'sendAt',
  ]);
  // One that was dropped as untrue does not use up its `once`.
  return db
    .insert(smsOutbox)
    .values(sms)
    .onConflictDoUpdate({
      target: [smsOutbox.userId, smsOutbox.once],
      targetWhere: isNotNull(smsOutbox.once),
      set: sms,
      setWhere: isNull(smsOutbox.sentAt),
    })
    .prepare('queue_sms');
});

async function queue(
  tx: Tx,
  userId: string,
  personId: string | undefined,
  { key, params = {}, expiresAt, once }: Sms<SmsKey>,
): Promise<void> {
  const sendAt = new Date();
  await upsertSms(tx.db).execute({ userId, personId, key, params, expiresAt, once, sendAt });
}

/** A feature's text messages, each with the test that is made just before it is sent. */
export function createSmsOutbox<Key extends SmsKey>(
  feature: string,
  isStillTrue: Record<Key, IsStillTrue>,
): SmsOutbox<Key> {
  return {
    toUser: (tx, userId, sms, { aboutPersonId } = {}) => queue(tx, userId, aboutPersonId, sms),
    async toPerson(tx, personId, sms) {
      const household = personAndGuardians(sql`${personId}::text`, guardianshipHolds(new Date()));
      const accounts = await tx.db
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.personId, household), isNull(users.deletionRequestedAt)));
      for (const { id } of accounts) await queue(tx, id, personId, sms);
    },
    delivery: {
      name: `${feature}.sms`,
      lane: 'sms',
      table: smsOutbox,
      columns: {
        key: smsOutbox.id,
        dueAt: smsOutbox.sendAt,
        lease: smsOutbox.sendLease,
        failures: smsOutbox.sendFailures,
      },
      only: inArray(smsOutbox.key, Object.keys(isStillTrue)),
      leaseMs: MINUTE_MS,
      run: (context, sms) => sendQueuedSms(context, sms, isStillTrue[sms.key as Key]),
    },
  };
}

import { after, HOUR_MS, SECOND_MS } from '@portal/contract';
import { and, desc, eq, gt, sql, type Column } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
import { lockKey } from '../../db/lock-key';
import { codeTallies, signInCodes } from '../../db/tables';
import type { Settings } from '../../platform/config/settings';
import { Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';

const RESEND_AFTER_MS = 30 * SECOND_MS;
const MAX_CODES_PER_HOUR = 5;
const HOME_PREFIX = '+374';
const ALL_FOREIGN = 'foreign';
/** One address may take this much of the codes that go abroad. */
const FOREIGN_SHARE = 0.1;

/** A code that is about to be sent. */
export interface CountedCode {
  phone: string;
  phoneHash: string;
  addressHash: string;
  sentAt: Date;
}

type UnusedCodes = (tx: Tx, hash: string, limit: number, offset?: number) => Promise<Date[]>;

/** Reads when the unused codes of the last hour were sent, newest first. */
function unusedCodesBy(name: string, key: Column): UnusedCodes {
  const query = statement((db) =>
    db
      .select({ sentAt: signInCodes.sentAt })
      .from(signInCodes)
      .where(
        and(eq(key, sql.placeholder('hash')), gt(signInCodes.sentAt, sql.placeholder('since'))),
      )
      .orderBy(desc(signInCodes.sentAt))
      .limit(sql.placeholder('limit'))
      .offset(sql.placeholder('offset'))
      .prepare(name),
  );
  return async (tx, hash, limit, offset = 0) => {
    const since = after(Date.now(), -HOUR_MS);
    const rows = await query(tx.db).execute({ hash, since, limit, offset });
    return rows.map(({ sentAt }) => sentAt);
  };
}

const unusedForNumber = unusedCodesBy('unused_codes_for_number', signInCodes.phoneHash);
const unusedFromAddress = unusedCodesBy('unused_codes_from_address', signInCodes.addressHash);

/** When a number may next be sent a code, given when its unused ones were sent, newest first. */
function nextCodeAt(sent: Date[]): Date {
  const [newest, oldestCounted] = [sent[0], sent[MAX_CODES_PER_HOUR - 1]];
  const spaced = newest ? newest.getTime() + RESEND_AFTER_MS : 0;
  return new Date(Math.max(spaced, oldestCounted ? oldestCounted.getTime() + HOUR_MS : 0));
}

async function tally(tx: Tx, key: string, limit: number, now: Date): Promise<void> {
  const lapsed = sql`${codeTallies.expiresAt} <= ${now.toISOString()}`;
  const [row] = await tx.db
    .insert(codeTallies)
    .values({ key, count: 1, expiresAt: after(now, HOUR_MS) })
    .onConflictDoUpdate({
      target: codeTallies.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${codeTallies.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${codeTallies.expiresAt} end`,
      },
    })
    .returning();
  if (row && row.count > limit) throw new Refusal('rate_limited', { retryAt: row.expiresAt });
}

/** Refuses a code that would pass a limit. Otherwise gives the moment from which another may follow. */
export async function admitCode(
  tx: Tx,
  { codesPerAddressPerHour, foreignCodesPerHour }: Settings['limits'],
  { phone, phoneHash, addressHash, sentAt }: CountedCode,
): Promise<Date> {
  await lockKey(tx.db, phoneHash);
  const sent = await unusedForNumber(tx, phoneHash, MAX_CODES_PER_HOUR);
  const retryAt = nextCodeAt(sent);
  if (retryAt > sentAt) {
    const spent = sent.length >= MAX_CODES_PER_HOUR;
    throw new Refusal(spent ? 'rate_limited' : 'code_too_soon', { retryAt });
  }

  await lockKey(tx.db, addressHash);
  const [oldestCounted] = await unusedFromAddress(tx, addressHash, 1, codesPerAddressPerHour - 1);
  if (oldestCounted) throw new Refusal('rate_limited', { retryAt: after(oldestCounted, HOUR_MS) });

  // These count once used too: whoever profits from messages sent abroad can also read them.
  if (!phone.startsWith(HOME_PREFIX)) {
    const share = Math.max(1, Math.floor(foreignCodesPerHour * FOREIGN_SHARE));
    await tally(tx, addressHash, share, sentAt);
    await tally(tx, ALL_FOREIGN, foreignCodesPerHour, sentAt);
  }
  return nextCodeAt([sentAt, ...sent]);
}

/** Takes back the counts of a code that was not sent. Once guessed at, it still counts for its number. */
export async function refundCode(
  db: Db,
  id: string,
  { phone, addressHash }: CountedCode,
): Promise<void> {
  await db.delete(signInCodes).where(and(eq(signInCodes.id, id), eq(signInCodes.guesses, 0)));
  await db.update(signInCodes).set({ addressHash: null }).where(eq(signInCodes.id, id));
  if (phone.startsWith(HOME_PREFIX)) return;
  for (const key of [addressHash, ALL_FOREIGN]) {
    await db
      .update(codeTallies)
      .set({ count: sql`greatest(${codeTallies.count} - 1, 0)` })
      .where(eq(codeTallies.key, key));
  }
}

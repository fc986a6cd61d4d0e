import { after, HOUR_MS, MINUTE_MS, SECOND_MS, type Language } from '@portal/contract';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import { codeTallies, signInCodes } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { translatorFor } from '../../platform/language';
import type { Tx } from '../../platform/transaction';
import { keyedHash, takeTurnOn } from './secrets';

export const CODE_LIFE_MS = 5 * MINUTE_MS;
const RESEND_AFTER_MS = 30 * SECOND_MS;
const MAX_CODES_PER_HOUR = 5;
const HOME_PREFIX = '+374';

interface CodeRequest {
  phone: string;
  address: string;
  language: Language;
}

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

/** It never looks for an account, so known and unknown numbers cannot be told apart. */
export async function sendCode(
  { db, transact, settings, sms }: Context,
  { phone, address, language }: CodeRequest,
): Promise<{ resendInSeconds: number }> {
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const phoneHash = keyedHash(settings, 'phone', phone);

  const resendAt = await transact(async (tx) => {
    await takeTurnOn(tx, phoneHash);
    const now = new Date();
    const unused = await tx.db
      .select({ sentAt: signInCodes.sentAt })
      .from(signInCodes)
      .where(
        and(eq(signInCodes.phoneHash, phoneHash), gt(signInCodes.sentAt, after(now, -HOUR_MS))),
      )
      .orderBy(desc(signInCodes.sentAt));
    const sent = unused.map((row) => row.sentAt);
    const retryAt = nextCodeAt(sent);
    if (retryAt > now) {
      const spent = sent.length >= MAX_CODES_PER_HOUR;
      throw new Refusal(spent ? 'rate_limited' : 'code_too_soon', { retryAt });
    }

    const codeHash = keyedHash(settings, 'code', phone + code);
    await tx.db.insert(signInCodes).values({ id, phoneHash, codeHash, sentAt: now });
    const { codesPerAddressPerHour, foreignCodesPerHour } = settings.limits;
    await tally(tx, keyedHash(settings, 'address', address), codesPerAddressPerHour, now);
    if (!phone.startsWith(HOME_PREFIX)) await tally(tx, 'foreign', foreignCodesPerHour, now);
    return nextCodeAt([now, ...sent]);
  });

  const text = translatorFor(language)('accountNotices.codeSms', { code });
  try {
    await sms.send(phone, text, CODE_LIFE_MS / MINUTE_MS);
  } catch (error) {
    // An outage costs the user no turn. A code that was guessed at still counts.
    await db.delete(signInCodes).where(and(eq(signInCodes.id, id), eq(signInCodes.guesses, 0)));
    throw error;
  }
  return { resendInSeconds: Math.ceil((resendAt.getTime() - Date.now()) / SECOND_MS) };
}

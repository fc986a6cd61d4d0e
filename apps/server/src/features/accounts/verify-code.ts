import { after, type DeviceKind, type Language, type User } from '@portal/contract';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { signInCodes, users } from '../../db/tables';
import type { Settings } from '../../platform/config/settings';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { refreshCopyForSignIn } from '../people';
import { isLinked, linkStands, NO_LINK, presentUser, readAccount } from './account';
import { announceSignIn } from './announce';
import { recordUse, startDevice } from './devices';
import { reviewedAccount } from './link';
import { isRecentProof, recordProof } from './proof';
import { keyedHash } from './secrets';
import { CODE_LIFE_MS } from './send-code';
import type { Tokens } from './tokens';

const MAX_GUESSES = 5;

export type SignIn = Tokens & { user: User };

/** Counts the guess before comparing it, in one statement, so that parallel guesses gain nothing. */
async function guess(context: Context, phoneHash: string, codeHash: string): Promise<string> {
  const newest = context.db
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(eq(signInCodes.phoneHash, phoneHash))
    .orderBy(desc(signInCodes.sentAt))
    .limit(1);
  const [live] = await context.db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(
      and(
        eq(signInCodes.id, newest),
        lt(signInCodes.guesses, MAX_GUESSES),
        gt(signInCodes.sentAt, after(Date.now(), -CODE_LIFE_MS)),
      ),
    )
    .returning();
  if (!live) throw new Refusal('code_expired');
  if (live.codeHash !== codeHash) throw new Refusal('code_wrong');
  return live.id;
}

/** A code proves a number. It proves the person only while their last proof is recent. */
async function signInDevice(
  tx: Tx,
  settings: Settings,
  userId: string,
  kind: DeviceKind,
): Promise<SignIn> {
  const account = await readAccount(tx.db, userId);
  const identified = linkStands(settings, account) && isRecentProof(account.user.provedAt);
  const trustedUntil = identified ? await recordProof(tx, userId) : null;
  const device = { id: randomUUID(), userId, kind, identified, trustedUntil };
  const tokens = await startDevice(tx, settings, device);
  await recordUse(tx, { userId, deviceId: device.id });
  if (isLinked(account.user)) await announceSignIn(tx, { userId, deviceId: device.id });
  return { ...tokens, user: presentUser(settings, account, device) };
}

export async function verifyCode(
  context: Context,
  { phone, code, kind }: { phone: string; code: string; kind: DeviceKind },
  language: Language,
): Promise<SignIn> {
  const { db, transact, settings } = context;
  const phoneHash = keyedHash(settings, 'phone', phone);
  const codeId = await guess(context, phoneHash, keyedHash(settings, 'code', phone + code));

  // Before this sign-in counts as a use: the number may have a new holder.
  const [known] = await db.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  if (known) await reviewedAccount(context, known.id, refreshCopyForSignIn);

  return transact(async (tx) => {
    const spent = await tx.db
      .delete(signInCodes)
      .where(eq(signInCodes.phoneHash, phoneHash))
      .returning({ id: signInCodes.id });
    if (!spent.some(({ id }) => id === codeId)) throw new Refusal('code_expired');

    // The update changes nothing, but locks an account that exists.
    const [user] = await tx.db
      .insert(users)
      .values({ id: randomUUID(), phone, ...NO_LINK, language, lastSeenAt: new Date() })
      .onConflictDoUpdate({ target: users.phone, set: { phone } })
      .returning({ id: users.id });
    return signInDevice(tx, settings, found(user).id, kind);
  });
}

import { after, type Language, type User } from '@portal/contract';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { signInCodes, users } from '../../db/tables';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { refreshCopyForSignIn } from '../people';
import { NO_LINK, presentUser, readAccount } from './account';
import { startDevice, type Tokens } from './devices';
import { reviewedAccount } from './link';
import { keyedHash } from './secrets';
import { CODE_LIFE_MS } from './send-code';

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

export async function verifyCode(
  context: Context,
  { phone, code }: { phone: string; code: string },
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

    const lastSeenAt = new Date();
    const [user] = await tx.db
      .insert(users)
      .values({ id: randomUUID(), phone, ...NO_LINK, language, lastSeenAt })
      .onConflictDoUpdate({ target: users.phone, set: { lastSeenAt } })
      .returning({ id: users.id });
    const { id } = found(user);
    const tokens = await startDevice(tx, settings, id);
    return { ...tokens, user: presentUser(settings, await readAccount(tx.db, id)) };
  });
}

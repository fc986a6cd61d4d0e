import { after, type DeviceKind, type Language, type User } from '@portal/contract';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { statement } from '../../db/database';
import { together } from '../../db/pipeline';
import { placeholdersOf } from '../../db/placeholders';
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

const isForNumber = eq(signInCodes.phoneHash, sql.placeholder('phoneHash'));

const countGuess = statement((db) => {
  const newest = db
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(isForNumber)
    .orderBy(desc(signInCodes.sentAt))
    .limit(1);
  return db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(
      and(
        eq(signInCodes.id, newest),
        lt(signInCodes.guesses, MAX_GUESSES),
        gt(signInCodes.sentAt, sql.placeholder('sentAfter')),
      ),
    )
    .returning({ id: signInCodes.id, codeHash: signInCodes.codeHash })
    .prepare('count_guess');
});

const spendCodes = statement((db) =>
  db
    .delete(signInCodes)
    .where(isForNumber)
    .returning({ id: signInCodes.id })
    .prepare('spend_codes'),
);

const findUser = statement((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.phone, sql.placeholder('phone')))
    .prepare('find_user_by_phone'),
);

const createOrLockUser = statement((db) =>
  db
    .insert(users)
    .values({ ...placeholdersOf(users, ['id', 'phone', 'language', 'lastSeenAt']), ...NO_LINK })
    // The update changes nothing, but locks an account that exists.
    .onConflictDoUpdate({ target: users.phone, set: placeholdersOf(users, ['phone']) })
    .returning({ id: users.id })
    .prepare('create_or_lock_user'),
);

/** Counts the guess before comparing it, in one statement, so that parallel guesses gain nothing. */
async function guess({ db }: Context, phoneHash: string, codeHash: string): Promise<string> {
  const sentAfter = after(Date.now(), -CODE_LIFE_MS);
  const [live] = await countGuess(db).execute({ phoneHash, sentAfter });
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
  const key = { userId, deviceId: device.id };
  const [tokens] = await together([
    startDevice(tx, settings, device),
    recordUse(tx, key),
    isLinked(account.user) && announceSignIn(tx, key),
  ]);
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
  const [known] = await findUser(db).execute({ phone });
  if (known) await reviewedAccount(context, known.id, refreshCopyForSignIn);

  return transact(async (tx) => {
    const account = { id: randomUUID(), phone, language, lastSeenAt: new Date() };
    const [spent, [user]] = await together([
      spendCodes(tx.db).execute({ phoneHash }),
      createOrLockUser(tx.db).execute(account),
    ]);
    if (!spent.some(({ id }) => id === codeId)) throw new Refusal('code_expired');
    return signInDevice(tx, settings, found(user).id, kind);
  });
}

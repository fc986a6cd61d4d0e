import { MINUTE_MS, SECOND_MS, type Language } from '@portal/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { signInCodes } from '../../db/tables';
import type { Context } from '../../platform/context';
import { translatorFor } from '../../platform/language';
import { admitCode, refundCode } from './code-limits';
import { keyedHash } from './secrets';

export const CODE_LIFE_MS = 5 * MINUTE_MS;

interface CodeRequest {
  phone: string;
  address: string;
  language: Language;
}

const insertCode = statement((db) =>
  db.insert(signInCodes).values(placeholdersOf(signInCodes)).prepare('insert_code'),
);

/** It never looks for an account, so known and unknown numbers cannot be told apart. */
export async function sendCode(
  { db, transact, settings, sms }: Context,
  { phone, address, language }: CodeRequest,
): Promise<{ resendInSeconds: number }> {
  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const counted = {
    phone,
    phoneHash: keyedHash(settings, 'phone', phone),
    addressHash: keyedHash(settings, 'address', address),
    sentAt: new Date(),
  };

  const resendAt = await transact(async (tx) => {
    const nextAt = await admitCode(tx, settings.limits, counted);
    const codeHash = keyedHash(settings, 'code', phone + code);
    await insertCode(tx.db).execute({ id, ...counted, codeHash, guesses: 0 });
    return nextAt;
  });

  const text = translatorFor(language)('accountNotices.codeSms', { code });
  try {
    await sms.send(phone, text, CODE_LIFE_MS / MINUTE_MS);
  } catch (error) {
    await refundCode(db, id, counted);
    throw error;
  }
  return { resendInSeconds: Math.ceil((resendAt.getTime() - Date.now()) / SECOND_MS) };
}

import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { accessTokens, devices, doctors, persons, users } from '../../db/tables';
import type { Authenticate } from '../../platform/route';
import { standingLink } from './account';
import { keyedHash } from './secrets';

const MAX_BATCH = 100;

/** Requests that arrive together share a query. Nothing is cached, so a sign-out holds at once. */
const holders = statement((db) => {
  const query = db
    .select({
      hash: accessTokens.hash,
      deviceId: accessTokens.deviceId,
      expiresAt: accessTokens.expiresAt,
      user: {
        id: users.id,
        phone: users.phone,
        role: users.role,
        personId: users.personId,
        doctorId: users.doctorId,
        linkedWithoutPhone: users.linkedWithoutPhone,
        deletionRequestedAt: users.deletionRequestedAt,
      },
      person: { active: persons.active, phones: persons.phones, refreshedAt: persons.refreshedAt },
      doctor: { active: doctors.active, phones: doctors.phones },
    })
    .from(accessTokens)
    .innerJoin(devices, eq(devices.id, accessTokens.deviceId))
    .innerJoin(users, eq(users.id, devices.userId))
    .leftJoin(persons, eq(persons.id, users.personId))
    .leftJoin(doctors, eq(doctors.id, users.doctorId))
    .where(sql`${accessTokens.hash} = any(${sql.placeholder('hashes')})`)
    .prepare('authenticate');

  return new DataLoader(
    async (hashes: readonly string[]) => {
      const byHash = new Map((await query.execute({ hashes })).map((row) => [row.hash, row]));
      return hashes.map((hash) => byHash.get(hash));
    },
    { cache: false, maxBatchSize: MAX_BATCH, batchScheduleFn: (run) => setImmediate(run) },
  );
});

export const authenticate: Authenticate = async ({ db, settings }, accessToken) => {
  const holder = await holders(db).load(keyedHash(settings, 'access', accessToken));
  if (!holder || holder.expiresAt.getTime() <= Date.now()) return null;
  return {
    ...standingLink(settings, holder),
    deviceId: holder.deviceId,
    userId: holder.user.id,
    phone: holder.user.phone,
    personRefreshedAt: holder.person?.refreshedAt ?? null,
    deletionRequestedAt: holder.user.deletionRequestedAt,
    tokenExpiresAt: holder.expiresAt,
  };
};

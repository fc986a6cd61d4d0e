import { eq, sql } from 'drizzle-orm';
import { isAskedFor, lookUp } from '../../db/batch';
import { canPractise } from '../../db/posts';
import { accessTokens, devices, doctors, persons, users } from '../../db/tables';
import type { Caller, Context } from '../../platform/context';
import { limitCall } from '../../platform/http/limits';
import type { Authenticate } from '../../platform/http/route';
import { identityOf, isLinked } from './account';
import { keyedHash } from './secrets';
import { wasIssued } from './tokens';

/** Requests that arrive together share a query. Nothing is cached, so a sign-out holds at once. */
const findHolder = lookUp(
  (db) => {
    const query = db
      .select({
        hash: accessTokens.hash,
        expiresAt: sql`least(${accessTokens.expiresAt}, ${devices.trustedUntil})`.mapWith(
          accessTokens.expiresAt,
        ),
        device: { id: devices.id, identified: devices.identified },
        user: {
          id: users.id,
          phone: users.phone,
          role: users.role,
          personId: users.personId,
          doctorId: users.doctorId,
          linkedWithoutPhone: users.linkedWithoutPhone,
          deletionRequestedAt: users.deletionRequestedAt,
        },
        person: {
          active: persons.active,
          phones: persons.phones,
          refreshedAt: persons.refreshedAt,
        },
        doctor: { active: doctors.active, phones: doctors.phones },
        practising: canPractise(users.doctorId, sql.placeholder('now')),
      })
      .from(accessTokens)
      .innerJoin(devices, eq(devices.id, accessTokens.deviceId))
      .innerJoin(users, eq(users.id, devices.userId))
      .leftJoin(persons, eq(persons.id, users.personId))
      .leftJoin(doctors, eq(doctors.id, users.doctorId))
      .where(isAskedFor(accessTokens.hash))
      .prepare('authenticate');
    return { execute: (values) => query.execute({ ...values, now: new Date() }) };
  },
  ({ hash }) => hash,
);

export async function authenticate(
  { db, settings }: Context,
  accessToken: string,
): Promise<Caller | null> {
  const holder = await findHolder(db, keyedHash(settings, 'access', accessToken));
  if (!holder || holder.expiresAt.getTime() <= Date.now()) return null;
  const identity = identityOf(settings, holder, holder.device);
  return {
    deviceId: holder.device.id,
    userId: holder.user.id,
    phone: holder.user.phone,
    personRefreshedAt: identity.personId ? (holder.person?.refreshedAt ?? null) : null,
    tokenExpiresAt: holder.expiresAt,
    ...identity,
  };
}

/** Whose limit a call counts against; nobody's for a token that was never issued. */
function limitHolder(
  { settings }: Context,
  caller: Caller | null,
  token: string,
): string | undefined {
  // An unidentified device may be a stranger's, which must not spend the owner's calls.
  if (caller) return isLinked(caller) ? caller.userId : `unidentified:${caller.userId}`;
  // A lapsed token must get its 401 whatever its neighbours do, or the client would never refresh.
  return wasIssued(settings, token) ? token : undefined;
}

export const callerOf: Authenticate = async (context, arrival, token) => {
  const caller = token ? await authenticate(context, token) : null;
  limitCall(arrival, limitHolder(context, caller, token ?? ''));
  return caller;
};

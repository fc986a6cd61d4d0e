import { eq } from 'drizzle-orm';
import { isAskedFor, lookUp } from '../../db/batch';
import { accessTokens, devices, doctors, persons, users } from '../../db/tables';
import type { Authenticate } from '../../platform/http/route';
import { standingLink } from './account';
import { keyedHash } from './secrets';

/** Requests that arrive together share a query. Nothing is cached, so a sign-out holds at once. */
const findHolder = lookUp(
  (db) =>
    db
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
        person: {
          active: persons.active,
          phones: persons.phones,
          refreshedAt: persons.refreshedAt,
        },
        doctor: { active: doctors.active, phones: doctors.phones },
      })
      .from(accessTokens)
      .innerJoin(devices, eq(devices.id, accessTokens.deviceId))
      .innerJoin(users, eq(users.id, devices.userId))
      .leftJoin(persons, eq(persons.id, users.personId))
      .leftJoin(doctors, eq(doctors.id, users.doctorId))
      .where(isAskedFor(accessTokens.hash))
      .prepare('authenticate'),
  ({ hash }) => hash,
);

export const authenticate: Authenticate = async ({ db, settings }, accessToken) => {
  const holder = await findHolder(db, keyedHash(settings, 'access', accessToken));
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

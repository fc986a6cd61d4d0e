import { devices, doctors, users } from '@portal/server/db/tables/index';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Demo } from './demo';

/**
 * Gives the demo's doctors accounts that a code alone opens. The rows are written directly, because
 * signing each doctor in would fill the SMS inbox with spent codes.
 */
export async function enrolDemoPeople({ portal, standIns }: Demo): Promise<void> {
  const { db } = portal.context;
  const demoDoctors = standIns.national.demoPeople().doctors;
  const known = await db
    .select({ doctorId: doctors.id })
    .from(doctors)
    .leftJoin(users, eq(users.doctorId, doctors.id))
    .where(and(eq(doctors.active, true), isNull(users.id)));
  const waiting = new Set(known.map(({ doctorId }) => doctorId));
  const accounts = demoDoctors
    .filter(({ doctorId }) => waiting.has(doctorId))
    .map(({ doctorId, phone }) => ({ id: randomUUID(), phone, doctorId }));

  const identified = { role: 'doctor', lastSeenAt: new Date() } as const;
  if (accounts.length > 0) {
    await db
      .insert(users)
      .values(accounts.map((account) => ({ ...account, ...identified, language: 'en' as const })))
      .onConflictDoUpdate({
        target: users.phone,
        set: { ...identified, doctorId: sql`excluded.doctor_id` },
        setWhere: isNull(users.personId),
      });
  }
  const doctorIds = demoDoctors.map(({ doctorId }) => doctorId);
  const proved = await db
    .update(users)
    .set({ provedAt: new Date() })
    .where(inArray(users.doctorId, doctorIds))
    .returning({ id: users.id });
  // Their open devices count as having given the ID, so that moving the clock signs none out.
  const userIds = proved.map(({ id }) => id);
  await db.update(devices).set({ trustedUntil: null }).where(inArray(devices.userId, userIds));
}

import { doctors, users } from '@portal/server/db/tables/index';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Demo } from './demo';

/**
 * Gives the demo's doctors their accounts, so that they need only sign in. The rows are written
 * directly, because signing each doctor in would fill the SMS inbox with spent codes.
 */
export async function enrolDemoPeople({ portal, standIns }: Demo): Promise<void> {
  const { db } = portal.context;
  const known = await db
    .select({ doctorId: doctors.id })
    .from(doctors)
    .leftJoin(users, eq(users.doctorId, doctors.id))
    .where(and(eq(doctors.active, true), isNull(users.id)));
  const waiting = new Set(known.map(({ doctorId }) => doctorId));
  const accounts = standIns.national
    .demoPeople()
    .doctors.filter(({ doctorId }) => waiting.has(doctorId))
    .map(({ doctorId, phone }) => ({ id: randomUUID(), phone, doctorId }));
  if (accounts.length === 0) return;

  const identified = { role: 'doctor', lastSeenAt: new Date() } as const;
  await db
    .insert(users)
    .values(accounts.map((account) => ({ ...account, ...identified, language: 'en' as const })))
    .onConflictDoUpdate({
      target: users.phone,
      set: { ...identified, doctorId: sql`excluded.doctor_id` },
      setWhere: isNull(users.personId),
    });
}

import type { Appointment, Slot } from '@medplum/fhirtypes';
import type { World } from '@portal/sandbox/testing/world';
import { eq } from 'drizzle-orm';
import { visits } from '../../../db/tables';

export function appointmentsOf(world: World, visit: { id: string }) {
  return world.national.search<Appointment>(`Appointment?identifier=${visit.id}`);
}

export async function slotStatus(world: World, slotId: string) {
  return (await world.national.search<Slot>(`Slot?_id=${slotId}`))[0]?.status;
}

export async function rejectionOf(world: World, visit: { id: string }) {
  const [row] = await world.db.select().from(visits).where(eq(visits.id, visit.id));
  return row!.reportRejection;
}

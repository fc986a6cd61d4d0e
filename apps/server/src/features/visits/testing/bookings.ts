import { after, api, DAY_MS, type Visit } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import type { NewSlot } from '@portal/sandbox/national/index';
import type { World } from '@portal/sandbox/testing/world';

export const fromNow = (ms: number) => after(Date.now(), ms);
export const about = ({ id }: { id: string }) => ({ params: { id } });
export const refusal = (status: number, code: string) => ({ status, body: { code } });

export function book(client: ApiClient, slotId: string, personId?: string) {
  return client.call(api.bookVisit, { body: { slotId, personId } });
}

export function read(client: ApiClient, visit: Visit) {
  return client.call(api.readVisit, about(visit));
}

/** A new patient's visit to a new doctor: by default a paid consultation in two days. */
export async function bookedVisit(world: World, slot: Partial<NewSlot> = {}) {
  const doctor = await world.doctor();
  const patient = await world.patient({ physicianId: doctor.doctorId });
  const slotId = await world.slot({ doctorId: doctor.doctorId, ...slot });
  return { doctor, patient, visit: await book(patient, slotId) };
}

/** Slots on the days after tomorrow, one a day. */
export async function dailySlots(world: World, doctorId: string, count: number) {
  const starts = Array.from({ length: count }, (_, day) => fromNow((day + 2) * DAY_MS));
  const ids = await Promise.all(starts.map((start) => world.national.addSlot({ doctorId, start })));
  await world.sync();
  return ids as [string, string, string, string, string];
}

export async function freeSlotIds(client: ApiClient, { doctorId, serviceType }: Visit) {
  const query = { providerId: doctorId, serviceType };
  return (await client.call(api.listSlots, { query })).items.map(({ id }) => id);
}

/** What the inbox says about a visit, oldest first. */
export async function noticesOf(client: ApiClient, visit: Visit) {
  const { items } = await client.call(api.listNotifications, { query: {} });
  return items.filter(({ targetRoute }) => targetRoute.includes(visit.id)).reverse();
}

export async function titlesOf(client: ApiClient, visit: Visit) {
  return (await noticesOf(client, visit)).map(({ title }) => title);
}

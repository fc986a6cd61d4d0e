import {
  after,
  api,
  MINUTE_MS,
  type CallSignal,
  type RequestOf,
  type Visit,
} from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import { payInvoice } from '@portal/sandbox/testing/paying';
import type { World } from '@portal/sandbox/testing/world';
import { about, book, bookedVisit, fromNow } from '../../visits/testing/bookings';

type Entry = RequestOf<typeof api.enterRoom>['body'];

export const enter = (client: ApiClient, visit: Visit, body: Entry = {}) =>
  client.send(api.enterRoom, { ...about(visit), body });
export const leave = (client: ApiClient, visit: Visit) => client.call(api.leaveRoom, about(visit));

export function signalOf(fields: Partial<CallSignal> = {}): CallSignal {
  return {
    negotiation: null,
    muted: false,
    video: 'on',
    soundOnly: false,
    connected: false,
    ...fields,
  };
}

/** A paid consultation, by default with its room open. `reach` moves to minutes from its start. */
export async function paidConsultation(world: World, startsInMinutes = 10) {
  const booked = await bookedVisit(world, { start: fromNow(startsInMinutes * MINUTE_MS) });
  await payInvoice(world, booked.patient, booked.visit.invoiceId!);
  const reach = (minutes: number) =>
    world.advanceTo(after(booked.visit.start, minutes * MINUTE_MS));
  return { ...booked, reach };
}

/** A free consultation in 10 minutes, booked by the first of the patient's two guardians. */
export async function guardiansConsultation(
  world: World,
  relation: 'child' | 'ward' | 'other',
  hasAccount = false,
) {
  const birthDate = relation === 'child' ? `${new Date().getFullYear() - 6}-01-01` : undefined;
  const patient = hasAccount ? await world.patient() : undefined;
  const { personId } = patient ?? (await world.national.addPatient({ birthDate }));
  const [booker, other] = [await world.patient(), await world.patient()];
  for (const guardian of [booker, other])
    await world.national.associate(guardian, personId, relation);
  await world.advance(6 * MINUTE_MS);
  await other.call(api.listVisits, { query: { personId } });
  const doctor = await world.doctor();
  const slotId = await world.slot({
    doctorId: doctor.doctorId,
    start: fromNow(10 * MINUTE_MS),
    price: 0,
  });
  return { doctor, patient: patient!, booker, other, visit: await book(booker, slotId, personId) };
}

/** The texts that reached a phone, earliest first, without sign-in codes. */
export async function textsTo(world: World, { phone }: { phone: string }) {
  await world.settle();
  return world.sms
    .inbox(phone)
    .flatMap(({ text }) => (/\d{6}/.test(text) ? [] : text))
    .reverse();
}

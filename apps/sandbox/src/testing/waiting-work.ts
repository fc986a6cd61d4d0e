import { after, api, DAY_MS, MINUTE_MS } from '@portal/contract';
import type { World } from './open-world';
import { payInvoice } from './paying';

/** Leaves one of each kind of background work undone, and gives what it is about. */
export async function leaveWorkWaiting(world: World) {
  const [patient, leaver] = [await world.patient(), await world.patient()];
  const { doctorId } = await world.national.addDoctor();
  const slotIn = (days: number) =>
    world.slot({ doctorId, start: after(Date.now(), days * DAY_MS) });
  const book = (slotId: string) => patient.call(api.bookVisit, { body: { slotId } });
  const [reminded, refunded] = [await book(await slotIn(4)), await book(await slotIn(5))];
  await payInvoice(world, patient, reminded.invoiceId!);
  await payInvoice(world, patient, refunded.invoiceId!, 'mastercard');
  const card = (await patient.call(api.listCards)).items.find(({ isDefault }) => !isDefault)!;

  Object.assign(world.faults, { bank: 'down', ehealth: 'down' });
  await patient.call(api.cancelVisit, { params: refunded });
  await patient.call(api.removeCard, { params: card });
  await leaver.call(api.requestDeletion);
  // Those have now failed and wait for a retry. The revocation has not been tried.
  await world.advance(MINUTE_MS / 2);
  await world.demo.jobs.stop();
  const body = { granteeType: 'doctor', granteeId: doctorId, granted: false } as const;
  await patient.call(api.setConsent, { body });

  return {
    personId: patient.personId,
    remindedVisitId: reminded.id,
    refundedInvoiceId: refunded.invoiceId!,
    erasedPhone: leaver.phone,
  };
}

import { after, api, consentId, DAY_MS } from '@portal/contract';
import { payInvoice } from './paying';
import type { TestDoctor, TestPatient, World } from './world';

export const COMPLAINT = {
  text: 'A throbbing ache behind the left ear',
  durationDays: 3,
  severity: 7,
  icdCodes: [],
};

/** Books and pays a consultation, describes a complaint, has the record read, and revokes. */
export async function runMainJob(
  world: World,
  patient: TestPatient,
  doctor: TestDoctor,
  start = after(Date.now(), 2 * DAY_MS),
) {
  const { doctorId } = doctor;
  const slotId = await world.slot({ doctorId, start });
  const visit = await patient.call(api.bookVisit, { body: { slotId } });
  const params = { id: visit.id };
  const invoice = await payInvoice(world, patient, visit.invoiceId!);
  await patient.call(api.saveComplaint, { params, body: COMPLAINT });
  await doctor.call(api.getRecord, { params });
  const { personId } = patient;
  const consent = { id: consentId({ personId, granteeType: 'doctor', granteeId: doctorId }) };
  await patient.call(api.updateConsent, { params: consent, body: { granted: false } });
  await world.settle();
  const [card] = (await patient.call(api.listCards)).items;
  return { visit, invoice, consent, card: card! };
}

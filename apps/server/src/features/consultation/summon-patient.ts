import type { Tx } from '../../platform/transaction';
import { expectedStart, tellPatient, type VisitView } from '../visits';

/**
 * Tells the patient that the doctor is alone in the room: once before the expected time, and once
 * from it, when missing the call starts to cost the patient.
 */
export async function summonPatient(tx: Tx, view: VisitView, now: Date): Promise<void> {
  if (view.consultation?.connectedAt) return;
  const expected = expectedStart(view.visit);
  const occasion = now < expected ? 'early' : expected.getTime();
  await tellPatient(tx, view, 'doctorWaiting', { once: `waiting:${view.visit.id}:${occasion}` });
}

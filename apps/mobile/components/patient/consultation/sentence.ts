import type { Consultation, Visit } from '@portal/contract';
import type { ParseKeys } from 'i18next';
import { delayMinutesOf, isUnrecorded } from '@/components/visits/timing';

/** A text, and the moment that it names. */
export interface Sentence {
  key: ParseKeys;
  at?: string;
}

function ofClosed(visit: Visit): Sentence {
  if (visit.status === 'cancelled')
    return { key: `visits.cancelled.${visit.cancelReason ?? 'patient'}` };
  if (visit.status === 'completed') return { key: 'visits.page.completed' };
  if (!visit.consultation?.attempts.length) return { key: 'visits.page.no_show' };
  const isKept = visit.invoice?.status === 'paid' && !visit.invoice.refund;
  return { key: isKept ? 'call.sentence.missedPaid' : 'call.sentence.missed' };
}

/** What the doctor has done so far, if anything. */
function ofProgress(visit: Visit, consultation: Consultation): Sentence | null {
  const { doctorInRoom, patientInRoom, connectedAt, attempts } = consultation;
  if (doctorInRoom) {
    return { key: patientInRoom ? 'call.sentence.inProgress' : 'call.sentence.doctorWaits' };
  }
  if (connectedAt) return { key: 'call.sentence.held' };
  const attempt = attempts.findLast(({ kind, at }) => kind === 'phone' || at >= visit.start);
  return attempt ? { key: `call.sentence.tried.${attempt.kind}`, at: attempt.at } : null;
}

function ofConsultation(visit: Visit, now: Date, isInRoom: boolean): Sentence {
  const { consultation, expectedStart: at } = visit;
  const progress = consultation && ofProgress(visit, consultation);
  if (progress) return progress;
  if (now >= new Date(at)) {
    return { key: isInRoom ? 'call.sentence.hereOverdue' : 'call.sentence.overdue' };
  }
  if (isInRoom) return { key: 'call.sentence.here', at };
  if (delayMinutesOf(visit) > 0) return { key: 'call.sentence.late', at };
  if (!consultation?.video) return { key: 'call.sentence.phones', at };
  return { key: consultation.roomOpen ? 'call.sentence.open' : 'call.sentence.ahead', at };
}

/** The one thing that is true of a visit now. A blocked visit has a warning in its place. */
export function sentenceOf(visit: Visit, now: Date, { isInRoom = false } = {}): Sentence | null {
  if (visit.status !== 'booked') return ofClosed(visit);
  if (visit.blocked) return null;
  if (visit.serviceType === 'consultation') return ofConsultation(visit, now, isInRoom);
  if (isUnrecorded(visit, now)) return { key: 'call.sentence.unrecorded' };
  const at = visit.expectedStart;
  if (delayMinutesOf(visit) > 0 && now < new Date(at)) return { key: 'call.sentence.late', at };
  return now >= new Date(visit.end) ? { key: 'call.sentence.passed' } : null;
}

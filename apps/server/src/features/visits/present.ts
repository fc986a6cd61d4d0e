import { ageOn, cancelDeadline, dayOf, fullName, payDeadline, type Visit } from '@portal/contract';
import { invoiceStatusAt } from '../billing';
import { presentDoctor, presentService } from '../directory';
import { completionDoubt, noShowFrom, outcomeRefusal } from './outcome';
import { callRefusal, presentConsultation } from './room';
import {
  awaitsPayment,
  completeFrom,
  expectedStart,
  isBlocked,
  isConfirmationLate,
  isOpenToChange,
  reminderMoments,
} from './schedule';
import type { VisitView } from './view';
import { mayChange, type Viewer } from './viewer';

type SidePart = Pick<
  Visit,
  | 'invoiceId'
  | 'invoice'
  | 'complaintId'
  | 'canCancel'
  | 'cancelUntil'
  | 'reminders'
  | 'doctorActions'
>;

function forDoctor(view: VisitView, now: Date): SidePart {
  const { visit } = view;
  const noShowRefusal = outcomeRefusal(view, 'no_show', now);
  return {
    invoiceId: null,
    invoice: null,
    complaintId: null,
    canCancel: visit.status === 'booked',
    cancelUntil: null,
    reminders: [],
    doctorActions: {
      canCall: callRefusal(view, now) === null,
      canComplete: outcomeRefusal(view, 'completed', now) === null,
      completeFrom: completeFrom(visit).toISOString(),
      completionDoubt: completionDoubt(view, now),
      canMarkNoShow: noShowRefusal === null,
      noShowFrom: noShowFrom(view).toISOString(),
      noShowRefusal,
    },
  };
}

function forPatient(
  { visit, invoice, complaintId }: VisitView,
  viewer: Viewer,
  now: Date,
): SidePart {
  const changeable = visit.status === 'booked' && mayChange(viewer, visit);
  return {
    invoiceId: invoice?.id ?? null,
    invoice: invoice && {
      id: invoice.id,
      status: invoiceStatusAt(invoice, now),
      refund: invoice.refund,
      voidedAt: invoice.voidedAt?.toISOString() ?? null,
    },
    complaintId: viewer.side === 'patient' ? complaintId : null,
    canCancel: changeable && isOpenToChange(visit.start, now),
    cancelUntil: changeable ? cancelDeadline(visit.start).toISOString() : null,
    reminders: reminderMoments(visit).map((moment) => moment.toISOString()),
    doctorActions: null,
  };
}

export function presentVisit(view: VisitView, viewer: Viewer, now = new Date()): Visit {
  const { visit, patient } = view;
  return {
    id: visit.id,
    personId: visit.personId,
    slotId: visit.slotId,
    doctorId: visit.doctorId,
    serviceType: visit.serviceType,
    service: presentService(visit.serviceCode, visit.serviceName),
    status: visit.status,
    cancelReason: visit.cancelReason,
    start: visit.start.toISOString(),
    end: visit.end.toISOString(),
    expectedStart: expectedStart(visit).toISOString(),
    closedAt: visit.closedAt?.toISOString() ?? null,
    consultation:
      visit.serviceType === 'consultation' ? presentConsultation(view, viewer, now) : null,
    priceAmd: visit.priceAmd,
    createdAt: visit.createdAt.toISOString(),
    patient: {
      name: fullName(patient),
      age: patient.birthDate ? ageOn(patient.birthDate, dayOf(now)) : null,
      sex: patient.sex,
    },
    doctor: presentDoctor(view.doctor),
    facility: view.facility,
    payBy: awaitsPayment(view) ? payDeadline(visit.start).toISOString() : null,
    blocked: isBlocked(view, now),
    confirmed: visit.confirmed,
    confirmationLate: isConfirmationLate(visit, now),
    ...(viewer.side === 'doctor' ? forDoctor(view, now) : forPatient(view, viewer, now)),
  };
}

import { z } from 'zod';
import { endpoint, pageOf, pageQuery } from '../endpoint';
import { ApiError } from '../errors';
import { DayInput, SearchInput } from '../input';
import {
  Day,
  Doctor,
  Facility,
  idParams,
  Instant,
  InvoiceStatus,
  NationalRef,
  personQuery,
  PortalId,
  RefundStatus,
  Service,
  ServiceType,
  Sex,
  Slot,
  VisitStatus,
} from '../model';
import { Attempt } from './call';
import { SharingChoice, VisitAccess } from './consent';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const CancelReason = z.enum([
  'patient',
  'doctor',
  'unpaid',
  'slot_withdrawn',
  'doctor_inactive',
  'record_closed',
  'not_held',
  'no_contact',
  'doctor_late',
]);
export type CancelReason = z.infer<typeof CancelReason>;

export const DELAYS_IN_MINUTES = [15, 30, 45] as const;

/** Where an online consultation stands, and what each side has done. */
export const Consultation = z.object({
  /** False where the portal has no relay, so that the doctor can only phone. */
  video: z.boolean(),
  roomOpen: z.boolean(),
  patientInRoom: z.boolean(),
  doctorInRoom: z.boolean(),
  /** When the patient's latest stay in the room began. */
  patientEnteredAt: Instant.nullable(),
  connectedAt: Instant.nullable(),
  /** Earliest first. */
  attempts: z.array(Attempt),
  /** Null once the doctor has called, or the visit is closed. */
  stopWaitingFrom: Instant.nullable(),
  canStopWaiting: z.boolean(),
});
export type Consultation = z.infer<typeof Consultation>;

/** A doctor gets nothing about the invoice or the complaint, and no reminders. */
export const Visit = z.object({
  id: z.string(),
  personId: z.string(),
  slotId: z.string(),
  doctorId: z.string(),
  serviceType: ServiceType,
  service: Service.nullable(),
  status: VisitStatus,
  cancelReason: CancelReason.nullable(),
  start: Instant,
  end: Instant,
  /** The start, put back by any delay that the doctor has announced. */
  expectedStart: Instant,
  closedAt: Instant.nullable(),
  /** Only an online consultation has one. */
  consultation: Consultation.nullable(),
  priceAmd: z.int(),
  invoiceId: z.string().nullable(),
  complaintId: z.string().nullable(),
  createdAt: Instant,
  patient: z.object({ name: z.string(), age: z.int().nullable(), sex: Sex }),
  doctor: Doctor,
  /** Where it was booked, even if the doctor has since moved. */
  facility: Facility,
  invoice: z
    .object({
      id: z.string(),
      status: InvoiceStatus,
      refund: RefundStatus.nullable(),
      voidedAt: Instant.nullable(),
    })
    .nullable(),
  /** Set while the visit is booked and not paid. */
  payBy: Instant.nullable(),
  blocked: z.boolean(),
  /** The national system holds the slot for this visit, so the clinic's desk cannot sell it too. */
  confirmed: z.boolean(),
  /** It is booked, and has been unconfirmed for a minute. */
  confirmationLate: z.boolean(),
  /** Whether the caller can cancel now. A patient who can cancel can also move. */
  canCancel: z.boolean(),
  /** Null for a caller who has no deadline: the doctor, or someone who may not cancel at all. */
  cancelUntil: Instant.nullable(),
  /** The moments at which a booked visit is reminded of. */
  reminders: z.array(Instant),
  /** What the visit's doctor can do now, and from when. Null for everybody else. */
  doctorActions: z
    .object({
      canCall: z.boolean(),
      canComplete: z.boolean(),
      completeFrom: Instant,
      /** Why the doctor is asked before completing. */
      completionDoubt: z.enum(['not_started', 'no_attempt']).nullable(),
      canMarkNoShow: z.boolean(),
      /** While a consultation lacks the attempt that it needs, the earliest that this could be. */
      noShowFrom: Instant,
      /** The code with which a no-show would be refused now. */
      noShowRefusal: ApiError.shape.code.nullable(),
    })
    .nullable(),
});
export type Visit = z.infer<typeof Visit>;

export const CallTaker = z.object({
  personId: z.string(),
  name: z.string(),
  isPatient: z.boolean(),
});
export type CallTaker = z.infer<typeof CallTaker>;

export const CallTakers = z.object({
  /** The caller's own number, where it is the one that the doctor would call. */
  callNumber: z.string().nullable(),
  /** Who takes a booked consultation's call. */
  callTaker: CallTaker.nullable(),
  /** Those to whom the caller may give it. */
  callTakerOptions: z.array(CallTaker),
});
export type CallTakers = z.infer<typeof CallTakers>;

const forPatient = {
  ...CallTakers.shape,
  /** The doctor's access at the visit. Null for a caller who may not see the patient's consents. */
  access: VisitAccess.nullable(),
};

export const VisitDetail = Visit.extend({
  ...forPatient,
  /** Whether the caller can fill in or change the complaint now. */
  canDescribeComplaint: z.boolean(),
  /** Whether the caller can enter the room now. */
  canJoin: z.boolean(),
});
export type VisitDetail = z.infer<typeof VisitDetail>;

/** What a patient agrees to by confirming a slot. */
export const BookingTerms = z.object({
  patient: z.object({ id: z.string(), name: z.string() }),
  slot: Slot,
  service: Service.nullable(),
  doctor: Doctor,
  facility: Facility,
  cancelUntil: Instant,
  /** False for a slot so near that the visit could not be cancelled. */
  canCancel: z.boolean(),
  /** Null when there is nothing to pay: a free slot, or the move of a paid visit. */
  payBy: Instant.nullable(),
  mustPayNow: z.boolean(),
  /** Whether a consultation would be by video, rather than only by phone. */
  video: z.boolean(),
  /** The patient already has the most future visits allowed, so confirming would be refused. */
  atVisitLimit: z.boolean(),
  ...forPatient,
});
export type BookingTerms = z.infer<typeof BookingTerms>;

export const CalendarFile = z.object({
  fileName: z.string(),
  text: z.string(),
  /** What the file says, for a phone's own calendar form. */
  event: z.object({
    title: z.string(),
    notes: z.string(),
    location: z.string(),
    start: Instant,
    end: Instant,
  }),
});
export type CalendarFile = z.infer<typeof CalendarFile>;

export const DoctorDays = z.object({
  today: Day,
  /** The days around today that have visits. */
  days: z.array(z.object({ day: Day, booked: z.int(), completed: z.int() })),
  /** The first booked visit after the day that was asked about. */
  nextVisit: z.object({ id: z.string(), start: Instant }).nullable(),
});
export type DoctorDays = z.infer<typeof DoctorDays>;

const slotChoice = {
  slotId: NationalRef,
  /** What the doctor sees for this visit. It takes effect only if the call succeeds. */
  sharing: SharingChoice.optional(),
  /** Short for `sharing` with all four parts. */
  allowAccess: z.boolean().optional(),
};

export const visitsApi = {
  readBookingTerms: endpoint({
    method: 'GET',
    path: '/booking-terms',
    audience: 'patient',
    summary: 'What booking a slot, or moving a visit to it, would mean',
    query: z.object({ slotId: NationalRef, moveVisitId: PortalId.optional(), ...personQuery }),
    reply: BookingTerms,
  }),
  bookVisit: endpoint({
    method: 'POST',
    path: '/visits',
    audience: 'patient',
    summary: 'Book a slot. A repeat with the same Idempotency-Key header returns the same visit',
    body: z.object({
      ...slotChoice,
      ...personQuery,
      /** The price that the patient saw. */
      priceAmd: z.int().min(0).optional(),
      /** The person who takes a consultation's call, among the terms' `callTakerOptions`. */
      callTakerId: NationalRef.optional(),
    }),
    reply: Visit,
  }),
  listVisits: endpoint({
    method: 'GET',
    path: '/visits',
    audience: 'identified',
    summary:
      'Visits of a person or of the calling doctor: a day or upcoming ones earliest first, others latest first',
    query: z.object({
      /** A visit is upcoming until its slot ends, and for 24 hours more while it is still booked. */
      when: z.enum(['upcoming', 'past']).optional(),
      status: VisitStatus.optional(),
      day: DayInput.optional(),
      /** For a doctor: the beginnings of a patient's names, in any of the three scripts. */
      q: SearchInput.optional(),
      ...personQuery,
      ...pageQuery,
    }),
    reply: pageOf(Visit),
  }),
  readVisit: endpoint({
    method: 'GET',
    path: '/visits/:id',
    audience: 'identified',
    summary: 'One visit',
    params: idParams,
    reply: VisitDetail,
  }),
  readCalendarFile: endpoint({
    method: 'GET',
    path: '/visits/:id/calendar',
    audience: 'patient',
    summary: 'A visit as the text of an iCalendar file',
    params: idParams,
    reply: CalendarFile,
  }),
  cancelVisit: endpoint({
    method: 'POST',
    path: '/visits/:id/cancel',
    audience: 'identified',
    summary: 'Cancel with a full refund: the patient until 2 hours before, the doctor at any time',
    params: idParams,
    reply: Visit,
  }),
  moveVisit: endpoint({
    method: 'POST',
    path: '/visits/:id/move',
    audience: 'patient',
    summary: 'Move a visit to another slot of the same provider, service and price',
    params: idParams,
    body: z.object(slotChoice),
    reply: Visit,
  }),
  completeVisit: endpoint({
    method: 'POST',
    path: '/visits/:id/complete',
    audience: 'doctor',
    summary: 'Mark a visit completed',
    params: idParams,
    reply: Visit,
  }),
  markNoShow: endpoint({
    method: 'POST',
    path: '/visits/:id/no-show',
    audience: 'doctor',
    summary: 'Mark that the patient did not come or answer',
    params: idParams,
    reply: Visit,
  }),
  stopWaiting: endpoint({
    method: 'POST',
    path: '/visits/:id/stop-waiting',
    audience: 'patient',
    summary: 'End a consultation with a full refund, when the doctor is 15 minutes late',
    params: idParams,
    reply: Visit,
  }),
  chooseCallTaker: endpoint({
    method: 'PUT',
    path: '/visits/:id/call-taker',
    audience: 'patient',
    summary: 'Choose who takes a consultation’s call',
    params: idParams,
    body: z.object({ personId: NationalRef }),
    reply: VisitDetail,
  }),
  announceDelay: endpoint({
    method: 'POST',
    path: '/delays',
    audience: 'doctor',
    summary: 'Tell the patients of the next 3 hours that the calling doctor is running late',
    body: z.object({ minutes: z.literal(DELAYS_IN_MINUTES) }),
    reply: z.object({ delayed: z.int() }),
  }),
  readCallNumber: endpoint({
    method: 'GET',
    path: '/visits/:id/call-number',
    audience: 'doctor',
    summary:
      'Take the number to phone for an online consultation, which counts as an attempt; null when nobody can answer',
    params: idParams,
    reply: z.object({
      contact: z.object({ phone: z.string(), name: z.string(), isPatient: z.boolean() }).nullable(),
    }),
  }),
  readDoctorDays: endpoint({
    method: 'GET',
    path: '/visit-days',
    audience: 'doctor',
    summary: 'The calling doctor’s days with their counts, and the next visit after a day',
    query: z.object({ day: DayInput.optional() }),
    reply: DoctorDays,
  }),
};

// What a visit's reply and the room's own routes must agree on: when the room is open, and for whom.
import {
  fullName,
  roomOpensAt,
  type Consultation,
  type ErrorCode,
  type Role,
} from '@portal/contract';
import type { Context } from '../../platform/context';
import { associatesOf } from '../people';
import { callTakers } from './call-takers';
import { outcomeRefusal, stopWaitingFrom } from './outcome';
import { isPresent } from './presence';
import { isBlocked } from './schedule';
import type { VisitView } from './view';
import { mayChange, type Party, type Viewer } from './viewer';

/** Why the doctor and the patient cannot speak now, by video or by phone, or null if they can. */
export function callRefusal(view: VisitView, now: Date): ErrorCode | null {
  if (view.visit.serviceType !== 'consultation') return 'forbidden';
  if (view.visit.status !== 'booked') return 'visit_closed';
  return isBlocked(view, now) ? 'visit_blocked' : null;
}

export function roomRefusal(view: VisitView, viewer: Viewer, now: Date): ErrorCode | null {
  const refusal = callRefusal(view, now);
  if (refusal) return refusal;
  if (!viewer.hasVideo) return 'video_unavailable';
  return now < roomOpensAt(view.visit.start) ? 'too_early' : null;
}

/**
 * The name under which the other side sees the caller, or null for a guardian who may not enter: one
 * who neither takes the call nor is a parent of a child. The caller may act for the patient.
 */
export async function nameInRoom(
  context: Context,
  caller: Party,
  { visit, patient, doctor }: VisitView,
): Promise<string | null> {
  if (caller.role === 'doctor') return doctor.name;
  if (caller.personId === visit.personId) return fullName(patient);
  const takers = await callTakers(context.db, visit);
  const own = takers.find(({ userId }) => userId === caller.userId);
  if (!own) return null;
  if (own === takers[0]) return own.name;
  const { associates } = await associatesOf(context, caller);
  const isParent = associates.some(
    ({ person, relation }) => person.id === visit.personId && relation === 'child',
  );
  return isParent ? own.name : null;
}

/** A helper may stop waiting only for a visit that they booked, or whose call they take. */
export async function mayStopWaiting(
  context: Context,
  caller: Party,
  viewer: Viewer,
  view: VisitView,
): Promise<boolean> {
  return mayChange(viewer, view.visit) || (await nameInRoom(context, caller, view)) !== null;
}

export function presentConsultation(view: VisitView, viewer: Viewer, now: Date): Consultation {
  const { consultation } = view;
  const isBooked = view.visit.status === 'booked';
  const isThere = (side: Role): boolean => isBooked && isPresent(consultation, side, now);
  return {
    video: viewer.hasVideo,
    roomOpen: roomRefusal(view, viewer, now) === null,
    patientInRoom: isThere('patient'),
    doctorInRoom: isThere('doctor'),
    patientEnteredAt: consultation?.patientEnteredAt?.toISOString() ?? null,
    connectedAt: consultation?.connectedAt?.toISOString() ?? null,
    attempts: consultation?.attempts ?? [],
    stopWaitingFrom: (isBooked && stopWaitingFrom(view)?.toISOString()) || null,
    canStopWaiting: viewer.side !== 'doctor' && outcomeRefusal(view, 'doctor_late', now) === null,
  };
}

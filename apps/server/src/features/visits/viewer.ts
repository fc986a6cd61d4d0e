import type { VisitRow } from '../../db/tables';
import type { Context, DoctorCaller, PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { authorityOver } from '../people';
import { lookUpView, type VisitView } from './view';

/** Who is looking at a visit. A `helper` is an `other` guardian, who may book and pay and no more. */
export interface Viewer {
  side: 'doctor' | 'patient' | 'helper';
  userId: string;
  /** Whether the portal that they reach can hold video calls. */
  hasVideo: boolean;
}

export type Party = PatientCaller | DoctorCaller;

export function viewerAs(side: Viewer['side'], { settings }: Context, { userId }: Party): Viewer {
  return { side, userId, hasVideo: settings.video !== 'off' };
}

/** Refuses a caller who may not act for the person. */
export async function viewerFor(
  context: Context,
  caller: PatientCaller,
  personId: string,
): Promise<Viewer> {
  const authority = await authorityOver(context, caller, personId);
  return viewerAs(authority === 'records' ? 'patient' : 'helper', context, caller);
}

/** Every call that names a visit starts here. Anybody else's visit is not found. */
export async function readVisitAs(
  context: Context,
  caller: Party,
  visitId: string,
): Promise<{ view: VisitView; viewer: Viewer }> {
  const view = await lookUpView(context.db, visitId);
  if (caller.role === 'patient') {
    return { view, viewer: await viewerFor(context, caller, view.visit.personId) };
  }
  if (view.visit.doctorId !== caller.doctorId) throw new Refusal('not_found');
  return { view, viewer: viewerAs('doctor', context, caller) };
}

/** A helper may cancel or move only what they booked themselves. */
export function mayChange(viewer: Viewer, visit: Pick<VisitRow, 'bookedByUserId'>): boolean {
  return viewer.side !== 'helper' || visit.bookedByUserId === viewer.userId;
}

import type { VisitRow } from '../../db/tables';
import type { Context, DoctorCaller, PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { authorityOver } from '../people';
import { readView, type VisitView } from './view';

/** Who is looking at a visit. A `helper` is an `other` guardian, who may book and pay and no more. */
export interface Viewer {
  side: 'doctor' | 'patient' | 'helper';
  userId: string;
}

export type Party = PatientCaller | DoctorCaller;

/** Refuses a caller who may not act for the person. */
export async function viewerFor(
  context: Context,
  caller: PatientCaller,
  personId: string,
): Promise<Viewer> {
  const authority = await authorityOver(context, caller, personId);
  return { side: authority === 'records' ? 'patient' : 'helper', userId: caller.userId };
}

/** Every call that names a visit starts here. Anybody else's visit is not found. */
export async function readVisitAs(
  context: Context,
  caller: Party,
  visitId: string,
): Promise<{ view: VisitView; viewer: Viewer }> {
  const view = await readView(context.db, visitId);
  if (caller.role === 'patient') {
    return { view, viewer: await viewerFor(context, caller, view.visit.personId) };
  }
  if (view.visit.doctorId !== caller.doctorId) throw new Refusal('not_found');
  return { view, viewer: { side: 'doctor', userId: caller.userId } };
}

/** A helper may cancel or move only what they booked themselves. */
export function mayChange(viewer: Viewer, visit: VisitRow): boolean {
  return viewer.side !== 'helper' || visit.bookedByUserId === viewer.userId;
}

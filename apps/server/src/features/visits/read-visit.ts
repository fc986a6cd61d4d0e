import type { VisitDetail } from '@portal/contract';
import type { VisitRow } from '../../db/tables';
import type { Context, PatientCaller } from '../../platform/context';
import { accessForVisit } from '../consent';
import { callTakers } from './call-number';
import { presentVisit } from './present';
import { readVisitAs, type Party } from './viewer';

/** The caller's number if the doctor would call it. Nobody is shown another account's number. */
export async function ownCallNumber(
  { db }: Context,
  caller: PatientCaller,
  visit: VisitRow,
): Promise<string | null> {
  if (visit.serviceType !== 'consultation' || visit.status !== 'booked') return null;
  if (visit.bookedByUserId === caller.userId) return caller.phone;
  const [first] = await callTakers(db, visit);
  return first?.userId === caller.userId ? caller.phone : null;
}

export async function readVisit(
  context: Context,
  caller: Party,
  visitId: string,
): Promise<VisitDetail> {
  const { view, viewer } = await readVisitAs(context, caller, visitId);
  const { visit } = view;
  const seesRecords = viewer.side === 'patient';
  const hasChat = visit.serviceType === 'primary' || visit.serviceType === 'consultation';
  return {
    ...presentVisit(view, viewer),
    callNumber: caller.role === 'patient' ? await ownCallNumber(context, caller, visit) : null,
    access: seesRecords ? await accessForVisit(context.db, visit) : null,
    canDescribeComplaint: seesRecords && hasChat && visit.status === 'booked',
  };
}

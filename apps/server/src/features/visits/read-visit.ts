import type { VisitDetail } from '@portal/contract';
import type { Context } from '../../platform/context';
import { accessForVisit } from '../consent';
import { describeTakers, NO_CALL } from './call-takers';
import { presentVisit } from './present';
import { mayStopWaiting, nameInRoom, roomRefusal } from './room';
import { readVisitAs, type Party } from './viewer';

export async function readVisit(
  context: Context,
  caller: Party,
  visitId: string,
): Promise<VisitDetail> {
  const { view, viewer } = await readVisitAs(context, caller, visitId);
  const { visit } = view;
  const seesRecords = viewer.side === 'patient';
  const hasChat = visit.serviceType === 'primary' || visit.serviceType === 'consultation';
  const hasCall = visit.serviceType === 'consultation' && visit.status === 'booked';
  const isRoomOpen = roomRefusal(view, viewer, new Date()) === null;
  const presented = presentVisit(view, viewer);
  if (presented.consultation && !(await mayStopWaiting(context, caller, viewer, view))) {
    Object.assign(presented.consultation, { stopWaitingFrom: null, canStopWaiting: false });
  }
  return {
    ...presented,
    ...(hasCall ? await describeTakers(context.db, viewer, visit) : NO_CALL),
    canJoin: isRoomOpen && (await nameInRoom(context, caller, view)) !== null,
    access: seesRecords ? await accessForVisit(context.db, caller, visit) : null,
    canDescribeComplaint: seesRecords && hasChat && visit.status === 'booked',
  };
}

import {
  cancelDeadline,
  fullName,
  payDeadline,
  type api,
  type BookingTerms,
} from '@portal/contract';
import type { Context, PatientCaller } from '../../platform/context';
import type { Call } from '../../platform/http/route';
import { accessForVisit, refreshRefusalsIfQuick, type VisitLike } from '../consent';
import { presentDoctor, presentService, presentSlot } from '../directory';
import { freshPerson } from '../people';
import { describeTakers, NO_CALL, type CallOf } from './call-takers';
import { isAtVisitLimit } from './claim-slot';
import { requireSameService } from './move';
import { readSlotDetails, type SlotDetails } from './slot-details';
import { awaitsPayment, isOpenToChange } from './schedule';
import { readVisitAs, viewerFor, type Viewer } from './viewer';

/** What differs between a new booking and a move. */
interface Basis extends Pick<BookingTerms, 'patient'> {
  call: CallOf;
  /** Which visit it is, as far as its sharing goes. */
  booking: Pick<VisitLike, 'id' | 'createdAt'>;
  viewer: Viewer;
  owesPayment: boolean;
}

async function ofBooking(
  context: Context,
  caller: PatientCaller,
  { slot }: SlotDetails,
  personId = caller.personId,
): Promise<Basis> {
  const viewer = await viewerFor(context, caller, personId);
  return {
    viewer,
    patient: { id: personId, name: fullName(await freshPerson(context, personId)) },
    call: { personId, bookedByUserId: caller.userId, callTakerUserId: null },
    booking: { id: null, createdAt: new Date() },
    owesPayment: slot.price > 0,
  };
}

async function ofMove(
  context: Context,
  caller: PatientCaller,
  { slot }: SlotDetails,
  visitId: string,
): Promise<Basis> {
  const { view, viewer } = await readVisitAs(context, caller, visitId);
  requireSameService(view.visit, slot);
  return {
    viewer,
    patient: { id: view.visit.personId, name: fullName(view.patient) },
    call: view.visit,
    booking: { id: view.visit.id, createdAt: view.visit.createdAt },
    owesPayment: awaitsPayment(view),
  };
}

/** Answers for a taken slot too: an open sheet stays as it is, and Confirm is what gets refused. */
export async function readBookingTerms(
  context: Context,
  { caller, query }: Call<typeof api.readBookingTerms>,
): Promise<BookingTerms> {
  const details = await readSlotDetails(context.db, query.slotId);
  const { viewer, owesPayment, call, booking, ...basis } = query.moveVisitId
    ? await ofMove(context, caller, details, query.moveVisitId)
    : await ofBooking(context, caller, details, query.personId);
  const { slot, doctor, facility } = details;
  const { start, end } = slot;
  const personId = basis.patient.id;
  const seesRecords = viewer.side === 'patient';
  if (seesRecords) await refreshRefusalsIfQuick(context, personId);
  const parties = { personId, doctorId: doctor.id, facilityId: facility.id };
  const now = new Date();
  return {
    ...basis,
    facility,
    ...(slot.serviceType === 'consultation'
      ? await describeTakers(context.db, viewer, call)
      : NO_CALL),
    video: viewer.hasVideo,
    slot: presentSlot(slot),
    service: presentService(slot.serviceCode, slot.serviceName),
    doctor: presentDoctor(doctor),
    cancelUntil: cancelDeadline(start).toISOString(),
    canCancel: isOpenToChange(start, now),
    payBy: owesPayment ? payDeadline(start).toISOString() : null,
    mustPayNow: owesPayment && now >= payDeadline(start),
    atVisitLimit: await isAtVisitLimit(context.db, personId, query.moveVisitId),
    access: seesRecords
      ? await accessForVisit(context.db, caller, {
          ...parties,
          ...booking,
          status: 'booked',
          start,
          end,
        })
      : null,
  };
}

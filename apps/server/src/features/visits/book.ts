import { IDEMPOTENCY_HEADER, type api, type Visit } from '@portal/contract';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { together } from '../../db/pipeline';
import { visits, type VisitRow } from '../../db/tables';
import type { Context, PatientCaller } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Call } from '../../platform/http/route';
import { issueInvoice } from '../billing';
import { narrowWithRepeat, shareWithBooking } from '../consent';
import { freshPerson, lockPerson } from '../people';
import { chosenTakerUserId } from './call-takers';
import { claimSlot } from './claim-slot';
import { readSlotDetails } from './slot-details';
import { presentVisit } from './present';
import { insertVisit } from './save';
import { viewStatement } from './view';
import { viewerFor } from './viewer';

type Booking = Call<typeof api.bookVisit>;

const IdempotencyKey = z.string().max(255).optional();

const viewByRequest = viewStatement('view_visit_by_request', (query) =>
  query.where(
    and(
      eq(visits.bookedByUserId, sql.placeholder('userId')),
      eq(visits.idempotencyKey, sql.placeholder('key')),
    ),
  ),
);

async function bookAnew(
  context: Context,
  caller: PatientCaller,
  { slotId, personId = caller.personId, priceAmd, callTakerId, ...consent }: Booking['body'],
  idempotencyKey: string | null,
): Promise<Visit> {
  const viewer = await viewerFor(context, caller, personId);
  const { slot: offered, doctor, facility } = await readSlotDetails(context.db, slotId);
  if (offered.taken) throw new Refusal('slot_taken');
  // Only primary care depends on the enrolment, which is worth a call to the national system.
  if (offered.serviceType === 'primary') await freshPerson(context, personId);
  const call = { personId, bookedByUserId: caller.userId, callTakerUserId: null };
  const callTakerUserId =
    callTakerId && offered.serviceType === 'consultation'
      ? await chosenTakerUserId(context.db, viewer, call, callTakerId)
      : null;

  return context.transact(async (tx) => {
    const claim = { personId, slotId, doctorId: doctor.id, facilityId: facility.id };
    const { slot, patient, now } = await claimSlot(tx, claim);
    if (priceAmd !== undefined && priceAmd !== slot.price) throw new Refusal('price_changed');

    const visit: VisitRow = {
      id: randomUUID(),
      personId,
      formerPersonIds: [],
      slotId,
      doctorId: doctor.id,
      facilityId: facility.id,
      serviceType: slot.serviceType,
      serviceCode: slot.serviceCode,
      serviceName: slot.serviceName,
      start: slot.start,
      end: slot.end,
      status: 'booked',
      cancelReason: null,
      priceAmd: slot.price,
      bookedByUserId: caller.userId,
      idempotencyKey,
      createdAt: now,
      movedAt: null,
      confirmed: false,
      formerSlots: [],
      delayMinutes: 0,
      callTakerUserId,
      closedAt: null,
    };
    const [, invoice] = await together([
      insertVisit(tx, visit),
      visit.priceAmd > 0 ? issueInvoice(tx, visit) : null,
    ]);
    await shareWithBooking(tx, caller, visit, consent);
    const view = {
      visit,
      invoice,
      patient,
      doctor,
      facility,
      complaintId: null,
      consultation: null,
    };
    return presentVisit(view, viewer, now);
  });
}

/**
 * A repeat always fails as a new booking, on the slot or on the key's unique index. Looking for the
 * first visit only then saves every ordinary booking a query, and covers repeats that race.
 */
export async function bookVisit(
  context: Context,
  { caller, body, request }: Booking,
): Promise<Visit> {
  const header = IdempotencyKey.safeParse(request.headers[IDEMPOTENCY_HEADER]);
  if (!header.success) throw new Refusal('invalid_input', { field: IDEMPOTENCY_HEADER });
  const key = header.data || null;
  try {
    return await bookAnew(context, caller, body, key);
  } catch (error) {
    const [first] = key
      ? await viewByRequest(context.db).execute({ userId: caller.userId, key })
      : [];
    if (!first) throw error;
    const { visit } = first;
    const { sharing } = body;
    const viewer = await viewerFor(context, caller, visit.personId);
    if (sharing) {
      await context.transact(async (tx) => {
        await lockPerson(tx, visit.personId);
        await narrowWithRepeat(tx, caller, visit, sharing);
      });
    }
    return presentVisit(first, viewer);
  }
}

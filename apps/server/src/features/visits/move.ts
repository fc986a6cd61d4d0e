import type { api, Visit } from '@portal/contract';
import { together } from '../../db/pipeline';
import type { SlotRow, VisitRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import type { Call } from '../../platform/http/route';
import { narrowWithRepeat, shareWithBooking } from '../consent';
import { claimSlot } from './claim-slot';
import { formerSlotsAfterMove } from './former-slots';
import { tellPatient } from './notices';
import { readSlotDetails } from './slot-details';
import { presentVisit } from './present';
import { updateVisit } from './save';
import { isOpenToChange } from './schedule';
import { lockView } from './view';
import { mayChange, readVisitAs } from './viewer';

export function requireSameService(visit: VisitRow, slot: SlotRow): void {
  const same =
    slot.providerId === visit.doctorId &&
    slot.serviceType === visit.serviceType &&
    slot.serviceCode === visit.serviceCode &&
    slot.price === visit.priceAmd;
  if (!same) throw new Refusal('move_mismatch');
}

/** The visit keeps its id, and with it its invoice and its complaint. */
export async function moveVisit(
  context: Context,
  { caller, params, body: { slotId, ...consent } }: Call<typeof api.moveVisit>,
): Promise<Visit> {
  const { view: opened, viewer } = await readVisitAs(context, caller, params.id);
  if (!mayChange(viewer, opened.visit)) throw new Refusal('forbidden');
  const details = await readSlotDetails(context.db, slotId);

  const result = await context.transact(async (tx) => {
    const before = await lockView(tx, opened.visit);
    const { id, personId, doctorId, status, start } = before.visit;
    if (status !== 'booked') throw new Refusal('visit_closed');
    if (before.visit.slotId === slotId) {
      if (consent.sharing) await narrowWithRepeat(tx, caller, before.visit, consent.sharing);
      return before;
    }
    if (!isOpenToChange(start, new Date())) throw new Refusal('move_closed');
    requireSameService(before.visit, details.slot);

    const formerSlots = await formerSlotsAfterMove(tx, before.visit, slotId);
    const { facility } = details;
    const moved = { id, slotIds: formerSlots.map((former) => former.slotId) };
    const claim = { personId, slotId, doctorId, facilityId: facility.id, moved };
    const { slot, now } = await claimSlot(tx, claim);
    // The national system may have repriced the slot since it was read.
    requireSameService(before.visit, slot);
    const time = {
      slotId,
      facilityId: facility.id,
      start: slot.start,
      end: slot.end,
      movedAt: now,
      formerSlots,
    };
    const planned = { ...before, facility, visit: { ...before.visit, ...time } };
    const [visit] = await together([
      updateVisit(tx, before, time),
      tellPatient(tx, planned, 'moved', { exceptUserId: caller.userId }),
    ]);
    await shareWithBooking(tx, caller, visit, consent);
    return { ...planned, visit };
  });
  return presentVisit(result, viewer);
}

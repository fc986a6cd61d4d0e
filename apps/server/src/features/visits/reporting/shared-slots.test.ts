import type { Appointment } from '@medplum/fhirtypes';
import { api, MINUTE_MS, SECOND_MS, type Visit } from '@portal/contract';
import { movementsOf, payInvoice } from '@portal/sandbox/testing/paying';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { slots, visits } from '../../../db/tables';
import { Outage } from '../../../platform/errors';
import { about, dailySlots, freeSlotIds } from '../testing/bookings';
import { appointmentsOf, slotStatus } from '../testing/clinic';
import { overruleConflict } from './conflicts';

const SEED = Number(process.env.SEED ?? 20_270_106);
const RUNS = Number(process.env.RUNS ?? 30);
const SLOTS = 3;

const world = useWorld();
let patients: TestPatient[];

beforeAll(async () => {
  patients = [await world.patient(), await world.patient()];
});
afterEach(() => void vi.restoreAllMocks());

const step = fc.record({
  // prettier-ignore
  act: fc.constantFrom(
    'book', 'book', 'book', 'move', 'move', 'move', 'cancel', 'cancel', 'desk books', 'desk books',
    'desk cancels', 'desk moves', 'desk cuts in', 'outage', 'recovery', 'lost reply', 'lost reply', 'sync', 'wait',
  ),
  who: fc.nat(1),
  slot: fc.nat(SLOTS - 1),
  other: fc.nat(SLOTS - 1),
  /** Otherwise the next step finds the reports still owed. */
  settle: fc.boolean(),
});

/** Gives the means to act between a report's reading and its write, and to lose the write's reply. */
function interfere() {
  const { ehealth } = world.demo.portal.context;
  vi.restoreAllMocks();
  const { readBooking } = ehealth;
  const next = { beforeWrite: [] as (() => Promise<unknown>)[], lostReplies: 0 };
  vi.spyOn(ehealth, 'readBooking').mockImplementation(async (query) => {
    const booking = await readBooking(query);
    return {
      ...booking,
      async save(changes) {
        await next.beforeWrite.shift()?.();
        const saved = await booking.save(changes);
        if (next.lostReplies === 0) return saved;
        next.lostReplies--;
        throw new Outage('ehealth', 'no answer');
      },
    };
  });
  return next;
}

test('however the portal and the desk interleave, a slot has one visit and whoever lost is refunded', async () => {
  const { desk } = world.national;
  const seen = { confirmed: 0, lost: 0, refunded: 0, conflicts: 0 };

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 16 }),
    async (steps) => {
      const { doctorId } = await world.national.addDoctor();
      const slotIds = await dailySlots(world, doctorId, SLOTS);
      const next = interfere();
      const booked: { patient: TestPatient; visit: Visit }[] = [];

      for (const { act, who, slot, other, settle } of steps) {
        const patient = patients[who]!;
        const slotId = slotIds[slot]!;
        const latest = booked.findLast((one) => one.patient === patient)?.visit;
        if (act === 'book') {
          const { status, body } = await patient.send(api.bookVisit, { body: { slotId } });
          if (status < 300) booked.push({ patient, visit: body });
          // A visit that has already lost its slot refuses the payment.
          if (status < 300 && settle)
            await payInvoice(world, patient, body.invoiceId!).catch(() => null);
        }
        if (act === 'move' && latest)
          await patient.send(api.moveVisit, { ...about(latest), body: { slotId } });
        if (act === 'cancel' && latest) await patient.send(api.cancelVisit, about(latest));
        if (act === 'desk books') await desk.book(slotId);
        if (act === 'desk cancels') await desk.cancel(slotId);
        if (act === 'desk moves') await desk.move(slotId, slotIds[other]!);
        if (act === 'desk cuts in') next.beforeWrite.push(() => desk.book(slotId));
        if (act === 'outage') world.faults.ehealth = other === 0 ? 'lose_reply' : 'down';
        if (act === 'recovery') world.faults.ehealth = null;
        if (act === 'lost reply') next.lostReplies++;
        if (act === 'sync') await world.sync();
        if (act === 'wait') await world.advance(3 * SECOND_MS);
        if (settle) await world.settle();
      }

      Object.assign(next, { beforeWrite: [], lostReplies: 0 });
      world.faults.ehealth = null;
      await world.advance(2 * MINUTE_MS);
      const ids = booked.map(({ visit }) => visit.id);
      const rows = () => world.db.select().from(visits).where(inArray(visits.id, ids));

      async function expectOneVisitPerSlot() {
        for (const slotId of slotIds) {
          const live = await desk.liveAppointments(slotId);
          expect(live.length, 'live Appointments on one Slot').toBeLessThan(2);
          expect(await slotStatus(world, slotId)).toBe(live.length === 1 ? 'busy' : 'free');
        }
      }
      await expectOneVisitPerSlot();
      for (const row of await rows()) {
        const { visit } = booked.find((one) => one.visit.id === row.id)!;
        const movements = await movementsOf(world, visit.invoiceId!);
        if (row.status === 'cancelled') expect(movements).toBeOneOf([[], [5000, -5000]]);
        else expect(movements).toBeOneOf([[], [5000]]);
        seen.lost += Number(row.cancelReason === 'slot_withdrawn');
        seen.refunded += Number(row.cancelReason === 'slot_withdrawn' && movements.length > 0);
        seen.confirmed += Number(row.status === 'booked' && row.confirmed);
        if (row.reportRejection) {
          // Only the desk's moving of our own Appointment is left for the operator.
          expect(steps.map(({ act }) => act)).toContain('desk moves');
          seen.conflicts++;
          continue;
        }
        const expected: Partial<Appointment> =
          row.status === 'booked'
            ? { status: 'booked', slot: [{ reference: `Slot/${row.slotId}` }] }
            : { status: 'cancelled' };
        expect(await appointmentsOf(world, row)).toMatchObject([expected]);
        expect(row).toMatchObject({
          formerSlots: [],
          ...(row.status === 'booked' && { confirmed: true }),
        });
      }

      // Once the patients have cancelled and the operator has overruled, only the desk's own are left.
      for (const { patient, visit } of booked) await patient.call(api.cancelVisit, about(visit));
      await world.settle();
      for (const id of ids) await overruleConflict(world.demo.portal.context, id);
      await world.advance(MINUTE_MS);
      await expectOneVisitPerSlot();
      expect((await rows()).filter(({ reportRejection }) => reportRejection)).toEqual([]);
      const held = await world.db.select().from(slots).where(inArray(slots.id, slotIds));
      expect(held.filter(({ taken }) => taken)).toEqual([]);
      const statuses = await Promise.all(slotIds.map((id) => slotStatus(world, id)));
      const offered = await freeSlotIds(patients[0]!, {
        doctorId,
        serviceType: 'consultation',
      } as Visit);
      expect(offered).toEqual(slotIds.filter((_id, at) => statuses[at] === 'free'));
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUNS, endOnFailure: true });
  expect(
    Object.entries(seen).filter(([, count]) => count === 0),
    'the runs met every case',
  ).toEqual([]);
}, 600_000);

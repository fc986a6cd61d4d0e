import { after, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import type { NewSlot } from '@portal/sandbox/national/index';
import { movementsOf, payInvoice } from '@portal/sandbox/testing/paying';
import { useWorld } from '@portal/sandbox/testing/world';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { about, book, dailySlots, freeSlotIds, fromNow, read, titlesOf } from '../testing/bookings';
import { appointmentsOf, rejectionOf, slotStatus } from '../testing/clinic';
import { overruleConflict } from './conflicts';

const world = useWorld();
const REFUNDED = [5000, -5000];

afterEach(() => void vi.restoreAllMocks());

async function cast(slot: Partial<NewSlot> = {}) {
  const doctor = await world.doctor();
  const patient = await world.patient();
  const slotId = await world.national.addSlot({
    doctorId: doctor.doctorId,
    start: fromNow(DAY_MS),
    ...slot,
  });
  const others = await dailySlots(world, doctor.doctorId, 6);
  return { doctor, patient, slotId, others, desk: world.national.desk };
}

/** `before` runs just before the patient books. */
async function paidVisit(slot?: Partial<NewSlot>, before?: (slotId: string) => unknown) {
  const people = await cast(slot);
  const { patient, slotId } = people;
  await before?.(slotId);
  const visit = await book(patient, slotId);
  await payInvoice(world, patient, visit.invoiceId!);
  return {
    ...people,
    visit,
    now: () => read(patient, visit),
    money: () => movementsOf(world, visit.invoiceId!),
    move: (to: string) => patient.call(api.moveVisit, { ...about(visit), body: { slotId: to } }),
    cancel: () => patient.call(api.cancelVisit, about(visit)),
  };
}

const goDown = () => (world.faults.ehealth = 'down');

async function recover() {
  world.faults.ehealth = null;
  await world.advance(2 * MINUTE_MS);
}

/** The next write is stored, and then the national system goes down before it answers. */
function loseNextReply() {
  const { ehealth } = world.demo.portal.context;
  const { readBooking } = ehealth;
  vi.spyOn(ehealth, 'readBooking').mockImplementationOnce(async (query) => {
    const booking = await readBooking(query);
    world.faults.ehealth = 'lose_reply';
    return booking;
  });
}

describe('one slot, one visit', () => {
  test('the portal books first: the desk finds the Slot busy', async () => {
    const { desk, slotId, visit, now } = await paidVisit();
    expect(visit.confirmed).toBe(false);
    expect(await desk.book(slotId)).toBe(false);
    await world.sync();
    expect(await now()).toMatchObject({ status: 'booked', confirmed: true });
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
  });

  test('the desk books between syncs: the patient is refunded, told, and not offered it again', async () => {
    const { desk, slotId, patient, visit, now, money } = await paidVisit({}, async (id) => {
      await world.national.desk.book(id);
      goDown();
    });
    world.faults.ehealth = null;
    await world.advance(MINUTE_MS);
    expect(await now()).toMatchObject({ status: 'cancelled', cancelReason: 'slot_withdrawn' });
    expect(await money()).toEqual(REFUNDED);
    expect(await titlesOf(patient, visit)).toContain('The clinic cancelled a visit');
    expect(await desk.liveAppointments(slotId)).toMatchObject([{ participant: [{}] }]);
    expect(await slotStatus(world, slotId)).toBe('busy');
    expect(await freeSlotIds(patient, visit)).not.toContain(slotId);
  });

  test('a desk that leaves the Slot free still wins', async () => {
    const { desk, slotId, patient } = await cast();
    await desk.book(slotId);
    await world.national.updateSlot(slotId, { withdrawn: false });
    const visit = await book(patient, slotId);
    await world.settle();
    expect((await read(patient, visit)).status).toBe('cancelled');
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
    expect(await freeSlotIds(patient, visit)).not.toContain(slotId);
  });

  test('the desk books between our reading and our claim', async () => {
    const { desk, slotId, patient } = await cast();
    const { ehealth } = world.demo.portal.context;
    const { readBooking } = ehealth;
    vi.spyOn(ehealth, 'readBooking').mockImplementationOnce(async (query) => {
      const booking = await readBooking(query);
      await desk.book(slotId);
      return booking;
    });
    const visit = await book(patient, slotId);
    await world.settle();
    expect((await read(patient, visit)).cancelReason).toBe('slot_withdrawn');
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
  });

  test('the desk takes a slot that the portal gave back', async () => {
    const { desk, slotId, patient, visit, cancel } = await paidVisit();
    await world.sync();
    await cancel();
    await world.settle();
    expect(await freeSlotIds(patient, visit)).toContain(slotId);
    expect(await desk.book(slotId)).toBe(true);
    await world.sync();
    expect(await freeSlotIds(patient, visit)).not.toContain(slotId);
  });

  test('a claim whose reply was lost is recognised as ours', async () => {
    const { slotId, visit, now } = await paidVisit({}, loseNextReply);
    expect([await slotStatus(world, slotId), (await now()).confirmed]).toEqual(['busy', false]);
    await recover();
    expect(await now()).toMatchObject({ status: 'booked', confirmed: true });
    expect(await appointmentsOf(world, visit)).toHaveLength(1);
  });

  test('a booking waits for the cancellation before it, whichever is reported first', async () => {
    const { desk, slotId, visit, cancel } = await paidVisit();
    const next = await world.patient();
    goDown();
    await cancel();
    // The cancellation's retries are by now a minute apart, and the booking's a second.
    await world.advance(64_000);
    const second = await book(next, slotId);
    await recover();
    expect(await read(next, second)).toMatchObject({ status: 'booked', confirmed: true });
    expect(await appointmentsOf(world, visit)).toMatchObject([{ status: 'cancelled' }]);
    expect(await desk.liveAppointments(slotId)).toEqual(await appointmentsOf(world, second));
  });

  test('a doctor’s cancellation leaves the Slot unavailable', async () => {
    const { doctor, slotId, visit } = await paidVisit();
    await doctor.call(api.cancelVisit, about(visit));
    await world.settle();
    expect(await slotStatus(world, slotId)).toBe('busy-unavailable');
  });

  test('cancelling frees no Slot that has another live Appointment', async () => {
    const { desk, slotId, visit, now, cancel } = await paidVisit();
    const [ours] = await appointmentsOf(world, visit);
    await world.national.put({ ...ours!, id: undefined, identifier: undefined });
    await world.sync();
    expect([await rejectionOf(world, visit), (await now()).status]).toEqual([
      'conflict:slot',
      'booked',
    ]);
    await cancel();
    await world.settle();
    expect([await rejectionOf(world, visit), await slotStatus(world, slotId)]).toEqual([
      null,
      'busy',
    ]);
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
  });
});

describe('an unconfirmed visit', () => {
  test('is accepted in an outage, and says so after a minute', async () => {
    const { now } = await paidVisit({}, goDown);
    expect(await now()).toMatchObject({ confirmed: false, confirmationLate: false });
    await world.advance(MINUTE_MS);
    expect(await now()).toMatchObject({ status: 'booked', confirmationLate: true });
    await recover();
    expect(await now()).toMatchObject({ confirmed: true, confirmationLate: false });
  });

  test('that has started is not cancelled, and its no-show is refunded', async () => {
    const slot = { serviceType: 'lab', start: fromNow(2 * HOUR_MS) } as const;
    const { doctor, desk, slotId, visit, now, money } = await paidVisit(slot, goDown);
    await desk.book(slotId);
    await world.advanceTo(after(visit.start, MINUTE_MS));
    await recover();
    expect([(await now()).status, await rejectionOf(world, visit)]).toEqual([
      'booked',
      'conflict:slot',
    ]);

    await doctor.call(api.markNoShow, about(visit));
    await world.settle();
    expect(await money()).toEqual(REFUNDED);
    expect(await appointmentsOf(world, visit)).toMatchObject([{ status: 'noshow' }]);
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
  });
});

describe('a move', () => {
  test('keeps the old slot until the new one is claimed', async () => {
    const { patient, slotId, others, visit, move, now } = await paidVisit();
    goDown();
    expect((await move(others[0])).confirmed).toBe(false);
    await world.settle();
    expect(await freeSlotIds(patient, visit)).not.toContain(slotId);
    await recover();
    expect(await now()).toMatchObject({ slotId: others[0], confirmed: true });
    expect([await slotStatus(world, slotId), await slotStatus(world, others[0])]).toEqual([
      'free',
      'busy',
    ]);
    expect(await freeSlotIds(patient, visit)).toContain(slotId);
  });

  test.each(['books', 'withdraws'])(
    'returns and says so when the clinic %s the new slot first',
    async (act) => {
      const { desk, patient, slotId, others, visit, move, now, money } = await paidVisit();
      goDown();
      await move(others[0]);
      await (act === 'books'
        ? desk.book(others[0])
        : world.national.updateSlot(others[0], { withdrawn: true }));
      world.faults.ehealth = null;
      await world.sync();
      await recover();
      expect(await now()).toMatchObject({
        status: 'booked',
        slotId,
        start: visit.start,
        confirmed: true,
      });
      expect(await titlesOf(patient, visit)).toContain('The visit stays at its earlier time');
      expect(world.sms.inbox(patient.phone).map(({ text }) => text)).toContainEqual(
        expect.stringContaining('the new time was taken'),
      );
      expect(await money()).toEqual([5000]);
      expect(await freeSlotIds(patient, visit)).toEqual(others.slice(1));
    },
  );

  test('after another whose reply was lost leaves only the last Slot busy', async () => {
    const { patient, slotId, others, visit, move } = await paidVisit();
    loseNextReply();
    await move(others[0]);
    await world.settle();
    await move(others[1]);
    await move(slotId);
    await recover();
    const statuses = await Promise.all(
      [slotId, others[0], others[1]].map((id) => slotStatus(world, id)),
    );
    expect(statuses).toEqual(['busy', 'free', 'free']);
    expect(await rejectionOf(world, visit)).toBeNull();
    expect(await freeSlotIds(patient, visit)).toEqual(others);
  });

  test('repeated in an outage holds only a few slots', async () => {
    const { patient, others, visit, move } = await paidVisit();
    goDown();
    for (const slotId of others) await move(slotId);
    expect(await freeSlotIds(patient, visit)).toEqual(others.slice(0, 2));
    await recover();
    expect(await freeSlotIds(patient, visit)).toHaveLength(others.length);
  });
});

describe('what the clinic enters on our Appointment', () => {
  const atClinic = () => paidVisit({ serviceType: 'lab', start: fromNow(3 * HOUR_MS) });

  test('a cancellation is refunded, and the slot that it freed is offered again', async () => {
    const { desk, patient, slotId, visit, now, money } = await paidVisit();
    await desk.cancel(slotId);
    await world.sync();
    expect(await now()).toMatchObject({ status: 'cancelled', cancelReason: 'slot_withdrawn' });
    expect(await money()).toEqual(REFUNDED);
    expect(await freeSlotIds(patient, visit)).toContain(slotId);
  });

  test('booking a cancelled one again goes to the operator', async () => {
    const { desk, slotId, visit } = await paidVisit();
    await desk.cancel(slotId);
    await world.sync();
    await world.national.put({ ...(await appointmentsOf(world, visit))[0]!, status: 'booked' });
    await world.sync();
    expect(await rejectionOf(world, visit)).toBe('conflict:status');
    expect(await appointmentsOf(world, visit)).toMatchObject([{ status: 'booked' }]);
  });

  test.each([
    ['fulfilled', 'completed'],
    ['noshow', 'no_show'],
  ] as const)('%s closes the visit as %s', async (status, outcome) => {
    const { desk, slotId, visit, now, money } = await atClinic();
    await world.advanceTo(after(visit.start, MINUTE_MS));
    await desk.enter(slotId, { status });
    await world.sync();
    expect([(await now()).status, await rejectionOf(world, visit)]).toEqual([outcome, null]);
    expect(await money()).toEqual([5000]);
  });

  test('an arrival and a comment are kept, and the doctor can still complete', async () => {
    const { desk, doctor, slotId, visit } = await atClinic();
    await desk.enter(slotId, { status: 'arrived', comment: 'Room 4' });
    await world.advanceTo(new Date(visit.start));
    expect(await appointmentsOf(world, visit)).toMatchObject([{ status: 'arrived' }]);
    await doctor.call(api.completeVisit, about(visit));
    await world.settle();
    expect(await appointmentsOf(world, visit)).toMatchObject([
      { status: 'fulfilled', comment: 'Room 4' },
    ]);
  });

  const someone = (reference: string) => ({ actor: { reference }, status: 'accepted' as const });
  test.each([
    ['outcome', () => ({ status: 'noshow' as const })],
    ['status', () => ({ status: 'entered-in-error' as const })],
    ['time', (visit) => ({ end: after(visit.end, HOUR_MS).toISOString() })],
    [
      'patient',
      (visit) => ({
        participant: [someone('Patient/other'), someone(`Practitioner/${visit.doctorId}`)],
      }),
    ],
    [
      'patient',
      (visit) => ({
        participant: [
          someone(`https://elsewhere.example/fhir/Patient/${visit.personId}`),
          someone(`Practitioner/${visit.doctorId}`),
        ],
      }),
    ],
    [
      'doctor',
      (visit) => ({
        participant: [someone(`Patient/${visit.personId}`), someone('Practitioner/other')],
      }),
    ],
  ])('a conflict of %s waits for the operator, and moves no money', async (kind, changes) => {
    const { desk, slotId, visit, now, money } = await atClinic();
    await desk.enter(slotId, changes(visit));
    const entered = await appointmentsOf(world, visit);
    await world.sync();
    expect([(await now()).status, await rejectionOf(world, visit)]).toEqual([
      'booked',
      `conflict:${kind}`,
    ]);
    expect(await money()).toEqual([5000]);
    expect(await appointmentsOf(world, visit)).toEqual(entered);
  });

  test('a move at the desk is not overwritten by a cancellation, until the operator overrules it', async () => {
    const { desk, slotId, others, visit, cancel } = await paidVisit();
    const { context } = world.demo.portal;
    expect(await overruleConflict(context, visit.id)).toBe(false);
    await desk.move(slotId, others[0]);
    await cancel();
    await world.settle();
    expect(await rejectionOf(world, visit)).toBe('conflict:time');
    expect(await appointmentsOf(world, visit)).toMatchObject([{ status: 'booked' }]);

    expect(await overruleConflict(context, visit.id)).toBe(true);
    await world.settle();
    expect(await rejectionOf(world, visit)).toBeNull();
    expect(await appointmentsOf(world, visit)).toMatchObject([{ status: 'cancelled' }]);
    expect(await slotStatus(world, others[0])).toBe('free');
  });

  test('a conflict that the clinic puts right clears by itself', async () => {
    const { desk, slotId, others, visit } = await paidVisit();
    await desk.move(slotId, others[0]);
    await world.sync();
    expect(await rejectionOf(world, visit)).toBe('conflict:time');
    await desk.move(others[0], slotId);
    await world.sync();
    expect(await rejectionOf(world, visit)).toBeNull();
  });

  const deleteAppointment = async (visit: { id: string }) =>
    world.national.remove('Appointment', (await appointmentsOf(world, visit))[0]!.id);

  test('a deleted Appointment is found within a day, and its visit cancelled and refunded', async () => {
    const later = { start: fromNow(10 * DAY_MS) };
    const [deleted, kept] = [await paidVisit(later), await paidVisit(later)];
    const { patient, slotId, visit, now, money } = deleted;
    await deleteAppointment(visit);
    await world.advance(DAY_MS + 2 * MINUTE_MS);
    await world.sync();
    expect(await now()).toMatchObject({ status: 'cancelled', cancelReason: 'slot_withdrawn' });
    expect([await money(), await rejectionOf(world, visit)]).toEqual([REFUNDED, null]);
    expect(await appointmentsOf(world, visit)).toEqual([]);
    expect(await freeSlotIds(patient, visit)).not.toContain(slotId);
    expect((await kept.now()).status).toBe('booked');
  });

  test('a move does not write a deleted Appointment again, even after an earlier overruling', async () => {
    const { desk, slotId, visit, others, move, now } = await paidVisit();
    await desk.move(slotId, others[1]);
    await world.sync();
    expect(await overruleConflict(world.demo.portal.context, visit.id)).toBe(true);
    await world.settle();
    await deleteAppointment(visit);
    await move(others[0]);
    await world.settle();
    expect((await now()).status).toBe('cancelled');
    expect(await appointmentsOf(world, visit)).toEqual([]);
    expect(await slotStatus(world, others[0])).toBe('free');
  });

  test('a deletion that is found after the start goes to the operator, and moves no money', async () => {
    const { desk, slotId, visit, now, money } = await atClinic();
    await deleteAppointment(visit);
    await world.advanceTo(after(visit.start, MINUTE_MS));
    await world.national.updateSlot(slotId, { withdrawn: false });
    await desk.book(slotId);
    await world.sync();
    expect([(await now()).status, await rejectionOf(world, visit)]).toEqual([
      'booked',
      'conflict:deleted',
    ]);
    expect(await money()).toEqual([5000]);
  });
});

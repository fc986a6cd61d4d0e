import type { Appointment } from '@medplum/fhirtypes';
import {
  addToDay,
  after,
  api,
  DAY_MS,
  dayOf,
  formatDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  startOfDay,
  type Visit,
} from '@portal/contract';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { useWorld } from '@portal/sandbox/testing/world';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { runDue } from './due';
import {
  about,
  bookedVisit,
  freeSlotIds,
  fromNow,
  noticesOf,
  read,
  refusal,
  titlesOf,
} from './testing/bookings';

const world = useWorld();
const reach = (visit: Visit, fromStartMs: number) =>
  world.advanceTo(after(visit.start, fromStartMs));

async function paidVisit(slot?: Parameters<typeof bookedVisit>[1]) {
  const booked = await bookedVisit(world, slot);
  await payInvoice(world, booked.patient, booked.visit.invoiceId!);
  return booked;
}

async function guardianOf({ personId }: { personId: string }) {
  const guardian = await world.patient();
  await world.national.associate(guardian, personId, 'ward');
  await world.advance(6 * MINUTE_MS);
  await guardian.call(api.listVisits, { query: { personId } });
  return guardian;
}

describe('cancelling', () => {
  test('works at exactly 2 hours before the start, and not a second later', async () => {
    const { patient, visit } = await bookedVisit(world, {
      start: fromNow(2 * HOUR_MS + MINUTE_MS),
    });
    await world.settle();
    const deadline = after(visit.start, -2 * HOUR_MS);
    vi.useFakeTimers({ toFake: ['Date'], now: after(deadline, SECOND_MS) });
    onTestFinished(() => void vi.useRealTimers());
    expect((await read(patient, visit)).canCancel).toBe(false);
    expect(await patient.send(api.cancelVisit, about(visit))).toMatchObject(
      refusal(422, 'cancel_closed'),
    );

    vi.setSystemTime(deadline);
    const cancelled = await patient.call(api.cancelVisit, about(visit));
    expect(cancelled).toMatchObject({
      status: 'cancelled',
      invoice: { voidedAt: expect.any(String) },
    });
    expect(await freeSlotIds(patient, visit)).toEqual([visit.slotId]);
    vi.setSystemTime(after(deadline, MINUTE_MS));
    expect(await patient.call(api.cancelVisit, about(visit))).toEqual(cancelled);
  });

  test('check 6: a visit 90 minutes away can be neither cancelled nor moved', async () => {
    const { patient, visit } = await bookedVisit(world, { start: fromNow(90 * MINUTE_MS) });
    const slotId = await world.slot({ doctorId: visit.doctorId });
    expect(visit.canCancel).toBe(false);
    expect(await patient.send(api.cancelVisit, about(visit))).toMatchObject(
      refusal(422, 'cancel_closed'),
    );
    expect(await patient.send(api.moveVisit, { ...about(visit), body: { slotId } })).toMatchObject(
      refusal(422, 'move_closed'),
    );
  });

  test('a doctor cancels at any time: refunded, told, and the slot is not offered again', async () => {
    const { doctor, patient, visit } = await paidVisit({ start: fromNow(30 * MINUTE_MS) });
    await doctor.call(api.cancelVisit, about(visit));
    await world.settle();
    expect(await read(patient, visit)).toMatchObject({
      cancelReason: 'doctor',
      invoice: { refund: 'done' },
    });
    expect(await titlesOf(patient, visit)).toEqual(['The doctor cancelled a visit']);
    expect(await freeSlotIds(patient, visit)).toEqual([]);
  });

  test.each([
    [
      'withdraws the slot',
      ({ slotId }: Visit) => world.national.updateSlot(slotId, { withdrawn: true }),
    ],
    [
      'retimes the slot',
      ({ slotId, start }: Visit) =>
        world.national.updateSlot(slotId, { start: after(start, HOUR_MS) }),
    ],
    [
      'deactivates the doctor',
      ({ doctorId }: Visit) => world.national.updateDoctor(doctorId, { active: false }),
    ],
  ])('a visit is cancelled and refunded when the national system %s', async (_name, change) => {
    const { patient, visit } = await paidVisit();
    await change(visit);
    await world.sync();
    expect(await read(patient, visit)).toMatchObject({
      status: 'cancelled',
      invoice: { refund: 'done' },
    });
    expect(await titlesOf(patient, visit)).toEqual(['The clinic cancelled a visit']);
  });

  test('a doctor’s move to another facility leaves the visit where it was booked', async () => {
    const { patient, visit } = await bookedVisit(world);
    const { id: facilityId } = await world.national.addFacility();
    await world.national.updateDoctor(visit.doctorId, { facilityId });
    await world.sync();
    expect(await read(patient, visit)).toMatchObject({
      status: 'booked',
      facility: visit.facility,
    });
  });

  test('a consultation still booked 24 hours after its end is refunded; a test in person stands', async () => {
    const start = fromNow(HOUR_MS);
    const [online, inPerson] = [
      await paidVisit({ start }),
      await paidVisit({ start, serviceType: 'lab' }),
    ];
    await world.advanceTo(after(online.visit.end, DAY_MS - MINUTE_MS));
    expect((await read(online.patient, online.visit)).status).toBe('booked');
    await world.advance(MINUTE_MS);
    expect(await read(online.patient, online.visit)).toMatchObject({
      cancelReason: 'not_held',
      invoice: { refund: 'done' },
    });
    expect((await read(inPerson.patient, inPerson.visit)).status).toBe('booked');
  });
});

describe('an unpaid visit', () => {
  test('is reminded of its deadline, blocked an hour before, and voided 10 minutes after its start', async () => {
    const { doctor, patient, visit } = await bookedVisit(world);
    await reach(visit, -HOUR_MS - MINUTE_MS);
    expect((await read(patient, visit)).blocked).toBe(false);
    await reach(visit, MINUTE_MS);
    expect(await read(doctor, visit)).toMatchObject({
      status: 'booked',
      blocked: true,
      doctorActions: { canCall: false, canComplete: false, canMarkNoShow: false },
    });
    for (const endpoint of [api.readCallNumber, api.completeVisit, api.markNoShow]) {
      expect(await doctor.send(endpoint, about(visit))).toMatchObject(
        refusal(409, 'visit_blocked'),
      );
    }

    await reach(visit, 10 * MINUTE_MS);
    expect(await read(patient, visit)).toMatchObject({
      cancelReason: 'unpaid',
      blocked: false,
      invoice: { voidedAt: expect.any(String) },
    });
    const notices = await noticesOf(patient, visit);
    expect(notices.map(({ kind }) => kind)).toEqual(['reminder', 'reminder', 'payment']);
    expect(notices[0]?.body).toContain(`by ${formatDate(visit.payBy!, 'dayMonthTime', 'en')}`);
    expect(notices[1]?.title).toContain('blocked');
  });

  test('is unblocked by paying, and a no-show paid after the start is refunded', async () => {
    const { doctor, patient, visit } = await bookedVisit(world, { start: fromNow(HOUR_MS / 2) });
    await reach(visit, MINUTE_MS);
    await payInvoice(world, patient, visit.invoiceId!);
    expect((await read(patient, visit)).blocked).toBe(false);
    await doctor.call(api.readCallNumber, about(visit));
    await world.advance(5 * MINUTE_MS);
    await doctor.call(api.markNoShow, about(visit));
    await world.advance(HOUR_MS);
    expect(await read(patient, visit)).toMatchObject({
      status: 'no_show',
      invoice: { refund: 'done' },
    });
  });
});

describe('reminders', () => {
  test('come once each, to the patient and a guardian, even if the job runs again', async () => {
    const { patient, visit } = await bookedVisit(world, { price: 0 });
    const guardian = await guardianOf(patient);
    expect(visit.reminders).toEqual(
      [DAY_MS, HOUR_MS].map((lead) => after(visit.start, -lead).toISOString()),
    );
    for (const moment of visit.reminders) {
      await world.advanceTo(new Date(moment));
      await runDue(world.demo.portal.context, visit);
    }
    await reach(visit, 0);
    for (const reader of [patient, guardian]) {
      expect(await titlesOf(reader, visit)).toEqual(['Visit in 24 hours', 'Visit in 1 hour']);
    }
  });

  test('stop when a visit is cancelled at 25 hours, and follow one that is moved', async () => {
    const start = fromNow(25 * HOUR_MS);
    const [cancelled, moved] = [
      await bookedVisit(world, { start, price: 0 }),
      await bookedVisit(world, { start, price: 0 }),
    ];
    const slotId = await world.slot({
      doctorId: moved.visit.doctorId,
      start: after(start, 2 * DAY_MS),
      price: 0,
    });
    await cancelled.patient.call(api.cancelVisit, about(cancelled.visit));
    const later = await moved.patient.call(api.moveVisit, {
      ...about(moved.visit),
      body: { slotId },
    });
    await world.advanceTo(start);
    expect([
      await titlesOf(cancelled.patient, cancelled.visit),
      await titlesOf(moved.patient, later),
    ]).toEqual([[], []]);
    await reach(later, 0);
    expect(await titlesOf(moved.patient, later)).toHaveLength(2);
  });

  test('skip a moment that had passed at booking', async () => {
    const { patient, visit } = await bookedVisit(world, { start: fromNow(5 * HOUR_MS), price: 0 });
    await reach(visit, 0);
    expect(await titlesOf(patient, visit)).toEqual(['Visit in 1 hour']);
  });
});

describe('the doctor', () => {
  test('completes from 15 minutes before the start, once, and then cannot undo it', async () => {
    const { doctor, patient, visit } = await paidVisit({ start: fromNow(20 * MINUTE_MS) });
    expect(await doctor.send(api.completeVisit, about(visit))).toMatchObject(
      refusal(422, 'too_early'),
    );
    await reach(visit, -15 * MINUTE_MS);
    expect(await doctor.send(api.markNoShow, about(visit))).toMatchObject(
      refusal(422, 'too_early'),
    );
    const completed = await doctor.call(api.completeVisit, about(visit));
    expect(await doctor.call(api.completeVisit, about(visit))).toEqual({
      ...completed,
      status: 'completed',
    });
    for (const endpoint of [api.markNoShow, api.cancelVisit, api.readCallNumber]) {
      expect(await doctor.send(endpoint, about(visit))).toMatchObject(refusal(409, 'visit_closed'));
    }
    expect(await titlesOf(patient, visit)).toEqual(['Visit completed']);
  });

  test('marks a no-show at a clinic from the start, which is not refunded', async () => {
    const { doctor, patient, visit } = await paidVisit({
      start: fromNow(20 * MINUTE_MS),
      serviceType: 'lab',
    });
    await reach(visit, 0);
    await doctor.call(api.markNoShow, about(visit));
    await world.advance(2 * DAY_MS);
    expect(await read(patient, visit)).toMatchObject({
      status: 'no_show',
      invoice: { status: 'paid', refund: null },
    });
    expect(await titlesOf(patient, visit)).toEqual(['Visit missed']);
  });

  test('finds a 00:30 visit on its Yerevan day, the day that its reminder names', async () => {
    const today = dayOf(Date.now());
    const day = addToDay(today, 2, 'day');
    const { doctor, patient, visit } = await bookedVisit(world, {
      start: after(startOfDay(day), 30 * MINUTE_MS),
    });
    const on = async (asked: string) =>
      (await doctor.call(api.listVisits, { query: { day: asked } })).items.length;
    expect([await on(addToDay(day, -1, 'day')), await on(day)]).toEqual([0, 1]);
    expect(await doctor.call(api.readDoctorDays, { query: {} })).toEqual({
      today,
      days: [{ day, booked: 1, completed: 0 }],
      nextVisit: { id: visit.id, start: visit.start },
    });
    await reach(visit, -DAY_MS);
    expect((await noticesOf(patient, visit))[0]?.body).toContain(
      `${formatDate(day, 'dayMonth', 'en')}, 00:30`,
    );
  });
});

test('the national system ends at the latest state after an outage', async () => {
  const { patient, visit } = await bookedVisit(world);
  const reported = async () =>
    (await world.national.search<Appointment>(`Appointment?identifier=${visit.id}`))[0]?.status;
  await world.settle();
  world.faults.ehealth = 'down';
  await patient.call(api.cancelVisit, about(visit));
  await world.advance(5 * MINUTE_MS);
  expect(await reported()).toBe('booked');
  world.faults.ehealth = null;
  await world.advance(2 * MINUTE_MS);
  expect(await reported()).toBe('cancelled');
});

test('visits that are read at once each reach their own patient, in either case of the id', async () => {
  const [one, other] = [await bookedVisit(world), await bookedVisit(world)];
  const answers = await Promise.all([
    one.patient.send(api.readVisit, about(one.visit)),
    one.patient.send(api.readVisit, about(other.visit)),
    other.patient.send(api.readVisit, about({ id: other.visit.id.toUpperCase() })),
    other.patient.send(api.readVisit, about({ id: crypto.randomUUID() })),
  ]);
  expect(answers).toMatchObject([
    { status: 200, body: { id: one.visit.id } },
    refusal(404, 'not_found'),
    { status: 200, body: { id: other.visit.id } },
    refusal(404, 'not_found'),
  ]);
});

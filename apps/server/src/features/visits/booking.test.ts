import { after, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { useWorld } from '@portal/sandbox/testing/world';
import { describe, expect, test } from 'vitest';
import {
  about,
  book,
  bookedVisit,
  dailySlots,
  freeSlotIds,
  fromNow,
  read,
  refusal,
  titlesOf,
} from './testing/bookings';

const world = useWorld();

describe('booking', () => {
  test('takes the slot, fixes the price and issues an invoice', async () => {
    const { patient, visit } = await bookedVisit(world);
    expect(visit).toMatchObject({
      personId: patient.personId,
      status: 'booked',
      priceAmd: 5000,
      invoice: { id: visit.invoiceId, status: 'unpaid' },
      canCancel: true,
      blocked: false,
      payBy: after(visit.start, -HOUR_MS).toISOString(),
    });
    expect(await freeSlotIds(patient, visit)).toEqual([]);
    await world.national.updateSlot(visit.slotId, { price: 9000 });
    await world.sync();
    expect(await read(patient, visit)).toMatchObject({
      ...visit,
      confirmed: true,
      callNumber: patient.phone,
    });
  });

  test('primary care is free, and only with the enrolled physician', async () => {
    const { doctor, visit } = await bookedVisit(world, { serviceType: 'primary' });
    expect(visit).toMatchObject({ priceAmd: 0, invoiceId: null, payBy: null });
    const stranger = await world.patient();
    const slotId = await world.slot({
      doctorId: doctor.doctorId,
      serviceType: 'primary',
      start: fromNow(DAY_MS),
    });
    expect(await stranger.send(api.bookVisit, { body: { slotId } })).toMatchObject(
      refusal(403, 'not_enrolled_physician'),
    );
    expect(await freeSlotIds(stranger, visit)).toEqual([slotId]);
  });

  test('the fourth future visit is refused, whoever books it, until one is cancelled', async () => {
    const [doctor, patient, guardian] = [
      await world.doctor(),
      await world.patient(),
      await world.patient(),
    ];
    await world.national.associate(guardian, patient.personId, 'ward');
    await world.advance(6 * MINUTE_MS);
    const [first, second, third, slotId] = await dailySlots(world, doctor.doctorId, 4);
    const visit = await book(patient, first);
    await book(patient, second);
    await book(guardian, third, patient.personId);
    const body = { slotId, personId: patient.personId };
    expect(await guardian.send(api.bookVisit, { body })).toMatchObject(refusal(422, 'visit_limit'));
    expect(await patient.send(api.bookVisit, { body: { slotId: first } })).toMatchObject(
      refusal(409, 'slot_taken'),
    );
    await patient.call(api.cancelVisit, about(visit));
    expect((await patient.send(api.bookVisit, { body })).status).toBe(200);
  });

  test('overlapping, past, repriced and unknown slots are refused', async () => {
    const { patient, visit } = await bookedVisit(world);
    const { doctorId } = await world.doctor();
    const attempt = (slotId: string, priceAmd?: number) =>
      patient.send(api.bookVisit, { body: { slotId, priceAmd } });
    const overlapping = await world.slot({ doctorId, start: after(visit.end, -MINUTE_MS) });
    const adjoining = await world.slot({ doctorId, start: after(visit.start, -30 * MINUTE_MS) });
    const soonPast = await world.slot({ doctorId, start: fromNow(MINUTE_MS) });
    await world.advance(2 * MINUTE_MS);

    expect(await attempt(overlapping)).toMatchObject(refusal(422, 'visit_overlap'));
    expect(await attempt(soonPast)).toMatchObject(refusal(422, 'slot_past'));
    expect(await attempt('no-such-slot')).toMatchObject(refusal(404, 'not_found'));
    expect(await attempt(adjoining, 4000)).toMatchObject(refusal(409, 'price_changed'));
    expect((await attempt(adjoining, 5000)).status).toBe(200);
  });

  test('a repeat with its Idempotency-Key gets the same visit, whatever has happened since', async () => {
    const [doctor, patient, other] = [
      await world.doctor(),
      await world.patient(),
      await world.patient(),
    ];
    const [slotId, another] = await dailySlots(world, doctor.doctorId, 2);
    const headers = { 'Idempotency-Key': 'one-tap' };
    const send = (slot = slotId) =>
      patient.call(api.bookVisit, { body: { slotId: slot }, headers });
    const [visit, twin] = await Promise.all([send(), send()]);
    expect([twin.id, (await send(another)).id]).toEqual([visit.id, visit.id]);
    expect(await other.send(api.bookVisit, { body: { slotId }, headers })).toMatchObject(
      refusal(409, 'slot_taken'),
    );

    await patient.call(api.cancelVisit, about(visit));
    expect(await send()).toMatchObject({ id: visit.id, status: 'cancelled' });
    expect(await freeSlotIds(patient, visit)).toEqual([slotId, another]);
    const oversized = { body: { slotId }, headers: { 'Idempotency-Key': 'k'.repeat(300) } };
    expect(await patient.send(api.bookVisit, oversized)).toMatchObject(
      refusal(400, 'invalid_input'),
    );
  });

  test('the terms warn of a near slot, and still answer once it is taken', async () => {
    const { patient, visit } = await bookedVisit(world, { start: fromNow(45 * MINUTE_MS) });
    expect(visit).toMatchObject({ canCancel: false, blocked: true, reminders: [] });
    expect(
      await patient.call(api.readBookingTerms, { query: { slotId: visit.slotId } }),
    ).toMatchObject({
      patient: { name: patient.name },
      slot: { free: false, price: 5000 },
      canCancel: false,
      mustPayNow: true,
      callNumber: patient.phone,
      access: { allowed: true },
    });
  });

  test('a booking opens its own visit to a revoked doctor only when asked, and only if it succeeds', async () => {
    const [doctor, patient] = [await world.doctor(), await world.patient()];
    const [first, slotId] = await dailySlots(world, doctor.doctorId, 2);
    const grantee = { granteeType: 'doctor', granteeId: doctor.doctorId } as const;
    await patient.call(api.setConsent, { body: { ...grantee, granted: false } });
    const allowed = async () =>
      (await patient.call(api.readBookingTerms, { query: { slotId } })).access?.allowed;

    await book(patient, first);
    await patient.send(api.bookVisit, { body: { slotId, allowAccess: true, priceAmd: 1 } });
    expect(await allowed()).toBe(false);
    const visit = await patient.call(api.bookVisit, { body: { slotId, allowAccess: true } });
    expect((await patient.call(api.readVisit, { params: visit })).access?.allowed).toBe(true);
    expect(await allowed()).toBe(false);
  });
});

describe('moving', () => {
  test('keeps the payment, works at the limit, frees the old slot and can be repeated', async () => {
    const [doctor, patient] = [await world.doctor(), await world.patient()];
    const [first, second, third, slotId] = await dailySlots(world, doctor.doctorId, 4);
    const visit = await book(patient, first);
    await Promise.all([book(patient, second), book(patient, third)]);
    await payInvoice(world, patient, visit.invoiceId!);
    const terms = await patient.call(api.readBookingTerms, {
      query: { slotId, moveVisitId: visit.id },
    });
    expect(terms.payBy).toBeNull();

    const move = () => patient.call(api.moveVisit, { ...about(visit), body: { slotId } });
    const moved = await move();
    expect(moved).toMatchObject({
      id: visit.id,
      slotId,
      start: terms.slot.start,
      invoice: { id: visit.invoiceId, status: 'paid' },
    });
    await world.settle();
    expect(await move()).toEqual({ ...moved, confirmed: true });
    expect(await freeSlotIds(patient, visit)).toEqual([first]);
  });

  test('keeps the old slot when the new one is gone or is another offer', async () => {
    const { doctor, patient, visit } = await bookedVisit(world);
    const start = fromNow(4 * DAY_MS);
    const { doctorId } = doctor;
    const move = (slotId: string) =>
      patient.send(api.moveVisit, { ...about(visit), body: { slotId } });
    const gone = await book(await world.patient(), await world.slot({ doctorId, start }));
    expect(await move(gone.slotId)).toMatchObject(refusal(409, 'slot_taken'));
    for (const offer of [
      { price: 6000 },
      { serviceType: 'lab' as const },
      { doctorId: (await world.doctor()).doctorId },
    ]) {
      expect(await move(await world.slot({ doctorId, start, ...offer }))).toMatchObject(
        refusal(422, 'move_mismatch'),
      );
    }
    await world.settle();
    expect(await read(patient, visit)).toMatchObject({ ...visit, confirmed: true });
  });
});

describe('who sees a visit', () => {
  test('another patient and another doctor find nothing and change nothing', async () => {
    const { patient, visit } = await bookedVisit(world);
    const [stranger, colleague] = [await world.patient(), await world.doctor()];
    const { personId, slotId } = visit;
    const answers = await Promise.all([
      stranger.send(api.readVisit, about(visit)),
      stranger.send(api.readCalendarFile, about(visit)),
      stranger.send(api.cancelVisit, about(visit)),
      stranger.send(api.moveVisit, { ...about(visit), body: { slotId } }),
      stranger.send(api.bookVisit, { body: { slotId, personId } }),
      stranger.send(api.listVisits, { query: { personId } }),
      stranger.send(api.readBookingTerms, { query: { slotId, personId } }),
      stranger.send(api.readBookingTerms, { query: { slotId, moveVisitId: visit.id } }),
      colleague.send(api.listVisits, { query: { personId } }),
      ...[
        api.readVisit,
        api.cancelVisit,
        api.completeVisit,
        api.markNoShow,
        api.readCallNumber,
      ].map((endpoint) => colleague.send(endpoint, about(visit))),
    ]);
    expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([404]));
    await world.settle();
    expect(await read(patient, visit)).toMatchObject({ ...visit, confirmed: true });
  });

  test('the doctor gets name, age and sex, and no hint of the complaint', async () => {
    const { doctor, patient, visit } = await bookedVisit(world);
    await world.settle();
    const before = await read(doctor, visit);
    const body = { text: 'Headache', durationDays: 2, severity: 7, icdCodes: [] };
    await patient.call(api.saveComplaint, { ...about(visit), body });
    expect((await read(patient, visit)).complaintId).toEqual(expect.any(String));
    expect(await read(doctor, visit)).toEqual(before);
    expect(before).toMatchObject({
      patient: { name: patient.name, age: expect.any(Number) },
      access: null,
      callNumber: null,
    });
  });

  test('an `other` guardian books, sees no consent, and cancels only what they booked', async () => {
    const { doctor, patient, visit } = await bookedVisit(world);
    const helper = await world.patient();
    await world.national.associate(helper, patient.personId, 'other');
    await world.advance(6 * MINUTE_MS);
    expect(await read(helper, visit)).toMatchObject({
      canCancel: false,
      access: null,
      callNumber: null,
      canDescribeComplaint: false,
    });
    expect(await helper.send(api.cancelVisit, about(visit))).toMatchObject(
      refusal(403, 'forbidden'),
    );

    const slotId = await world.slot({ doctorId: doctor.doctorId, start: fromNow(4 * DAY_MS) });
    const own = await book(helper, slotId, patient.personId);
    await helper.call(api.cancelVisit, about(own));
    expect([await titlesOf(patient, own), await titlesOf(helper, own)]).toEqual([
      ['Visit cancelled'],
      [],
    ]);
  });
});

test('lists filter by time and status, and page without gaps', async () => {
  const {
    doctor,
    patient,
    visit: past,
  } = await bookedVisit(world, { serviceType: 'primary', start: fromNow(HOUR_MS) });
  const [first, second] = await dailySlots(world, doctor.doctorId, 2);
  const [cancelled, booked] = [await book(patient, first), await book(patient, second)];
  await patient.call(api.cancelVisit, about(cancelled));
  const ids = async (query: object) => {
    const found: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await patient.call(api.listVisits, { query: { ...query, cursor, limit: 1 } });
      found.push(...page.items.map(({ id }) => id));
      cursor = page.next ?? undefined;
    } while (cursor);
    return found;
  };

  await world.advanceTo(after(past.start, MINUTE_MS));
  expect(await ids({ when: 'upcoming', status: 'booked' })).toEqual([past.id, booked.id]);
  await world.advanceTo(new Date(past.end));
  expect(await ids({ when: 'upcoming' })).toEqual([past.id, cancelled.id, booked.id]);
  expect(await ids({ when: 'past' })).toEqual([]);
  await world.advance(DAY_MS);
  expect(await ids({})).toEqual([booked.id, cancelled.id, past.id]);
  expect(await ids({ when: 'upcoming' })).toEqual([cancelled.id, booked.id]);
  expect(await ids({ when: 'past' })).toEqual([past.id]);
  expect(await ids({ status: 'cancelled' })).toEqual([cancelled.id]);
});

test('the calendar file holds the time in UTC, and an address as text', async () => {
  const facility = await world.national.addFacility({ name: 'Ա; B, C\nEND:VEVENT' });
  const { doctorId } = await world.doctor({ facilityId: facility.id });
  const patient = await world.patient();
  const visit = await book(patient, await world.slot({ doctorId, serviceType: 'lab' }));
  const { text, event } = await patient.call(api.readCalendarFile, about(visit));
  expect(event).toMatchObject({ start: visit.start, end: visit.end });
  expect(text).toContain(`DTSTART:${visit.start.replace(/[-:]|\.\d+/g, '')}`);
  expect(text).toContain('LOCATION:Ա\\; B\\, C');
  expect(text.match(/^END:VEVENT/gm)).toHaveLength(1);
});

import { after, api, DAY_MS, formatDate, HOUR_MS, MINUTE_MS, texts } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import { movementsOf, payInvoice } from '@portal/sandbox/testing/paying';
import { useWorld } from '@portal/sandbox/testing/world';
import { describe, expect, test } from 'vitest';
import { about, book, bookedVisit, fromNow, read, refusal } from '../visits/testing/bookings';
import {
  enter,
  guardiansConsultation,
  leave,
  paidConsultation,
  signalOf,
  textsTo,
} from './testing/scenes';

const world = useWorld();
const WAITING = texts.en.visitNotices.doctorWaitingSms;

describe('a no-show', () => {
  test('is earned by a try after the start, which the patient sees and is texted about once', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world);
    const mark = () => doctor.send(api.markNoShow, about(visit));
    await reach(6);
    expect(await mark()).toMatchObject(refusal(422, 'no_attempt'));
    await enter(doctor, visit);
    await world.settle();
    await leave(doctor, visit);
    await enter(doctor, visit);
    await reach(9);
    await doctor.call(api.readCallNumber, about(visit));
    expect(await mark()).toMatchObject(refusal(422, 'too_early'));
    await reach(11.5);
    await mark();

    expect(await textsTo(world, patient)).toEqual([WAITING]);
    expect(await read(patient, visit)).toMatchObject({
      status: 'no_show',
      closedAt: expect.any(String),
      invoice: { refund: null },
      consultation: { attempts: [{ kind: 'call' }, { kind: 'phone' }] },
    });
  });

  test('is refused once the patient has been in the room since the start', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world);
    await reach(-0.5);
    await enter(patient, visit);
    await reach(3);
    await enter(doctor, visit);
    await reach(20);
    expect(await doctor.send(api.markNoShow, about(visit))).toMatchObject(
      refusal(409, 'patient_attended'),
    );
  });

  test('is refused when the doctor only looked in, and the patient came after they had left', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world);
    for (const [minutes, client] of [
      [0.1, doctor],
      [5, patient],
    ] as const) {
      await reach(minutes);
      await enter(client, visit);
      await leave(client, visit);
    }
    await reach(20);
    expect(await doctor.send(api.markNoShow, about(visit))).toMatchObject(
      refusal(409, 'patient_attended'),
    );
  });
});

describe('stopping waiting', () => {
  test('refunds in full from 15 minutes, once, though the doctor looked in early', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world);
    const stop = () => patient.send(api.stopWaiting, about(visit));
    await enter(doctor, visit);
    await reach(14);
    expect(await stop()).toMatchObject(refusal(422, 'too_early'));
    await reach(15);
    for (const answer of await Promise.all([stop(), stop()])) {
      expect(answer.body).toMatchObject({ status: 'cancelled', cancelReason: 'doctor_late' });
    }
    await world.settle();
    expect(await movementsOf(world, visit.invoiceId!)).toEqual([5000, -5000]);
  });

  test('is refused when the doctor stayed in the call across the start', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world);
    for (const minutes of [-0.4, 0.2]) {
      await reach(minutes);
      await enter(doctor, visit);
    }
    await reach(15);
    expect(await patient.send(api.stopWaiting, about(visit))).toMatchObject(
      refusal(409, 'doctor_called'),
    );
  });

  test('is not offered to a helper who neither booked nor takes the call', async () => {
    const { booker, other, visit } = await guardiansConsultation(world, 'other');
    await world.advanceTo(after(visit.start, 15 * MINUTE_MS));
    expect((await read(booker, visit)).consultation?.canStopWaiting).toBe(true);
    expect((await read(other, visit)).consultation?.canStopWaiting).toBe(false);
    expect((await other.send(api.stopWaiting, about(visit))).status).toBe(403);
  });

  test('races the doctor’s call, and only one of them wins', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world);
    await reach(15);
    await Promise.all([read(doctor, visit), read(patient, visit)]);
    const answers = await Promise.all([
      patient.send(api.stopWaiting, about(visit)),
      enter(doctor, visit),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

test('left unmarked, only a call that the patient’s device saw connect completes itself', async () => {
  const [held, claimed] = [await paidConsultation(world), await paidConsultation(world)];
  const connected = { signal: signalOf({ connected: true }) };
  await enter(held.doctor, held.visit);
  await enter(held.patient, held.visit, connected);
  await enter(claimed.patient, claimed.visit);
  await enter(claimed.doctor, claimed.visit, connected);
  await world.advanceTo(after(claimed.visit.end, DAY_MS));
  expect(await read(held.patient, held.visit)).toMatchObject({
    status: 'completed',
    invoice: { refund: null },
  });
  expect(await read(claimed.patient, claimed.visit)).toMatchObject({
    cancelReason: 'not_held',
    invoice: { refund: 'done' },
  });
});

test('a delay reaches the next visits only, is texted once, never shrinks, and ends with a move', async () => {
  const { doctor, patient, visit } = await paidConsultation(world, 150);
  const slotIn = (ms: number) => world.slot({ doctorId: doctor.doctorId, start: fromNow(ms) });
  const later = await book(patient, await slotIn(5 * HOUR_MS));
  for (const minutes of [30, 30, 15] as const)
    await doctor.call(api.announceDelay, { body: { minutes } });

  const expected = after(visit.start, 30 * MINUTE_MS);
  expect((await read(patient, visit)).expectedStart).toBe(expected.toISOString());
  expect((await read(patient, later)).expectedStart).toBe(later.start);
  expect(await textsTo(world, patient)).toEqual([
    expect.stringContaining(formatDate(expected, 'time', 'en')),
  ]);
  const moved = await patient.call(api.moveVisit, {
    ...about(visit),
    body: { slotId: await slotIn(DAY_MS) },
  });
  expect(moved.expectedStart).toBe(moved.start);
});

describe('who takes the call', () => {
  test('is the patient and not whoever booked, until the patient alone chooses otherwise', async () => {
    const { doctor, patient, booker, visit } = await guardiansConsultation(world, 'ward', true);
    const choose = (client: ApiClient, { personId }: { personId: string }) =>
      client.send(api.chooseCallTaker, { ...about(visit), body: { personId } });
    const contact = async () => (await doctor.call(api.readCallNumber, about(visit))).contact;
    expect(await contact()).toEqual({ phone: patient.phone, name: patient.name, isPatient: true });
    expect(await choose(booker, booker)).toMatchObject(refusal(403, 'call_taker_refused'));
    await enter(doctor, visit);
    expect([await textsTo(world, patient), await textsTo(world, booker)]).toEqual([[WAITING], []]);

    expect((await choose(patient, booker)).body).toMatchObject({
      callNumber: null,
      callTaker: { name: booker.name },
    });
    expect(await read(doctor, visit)).toMatchObject({
      callTaker: { name: booker.name },
      callTakerOptions: [],
    });
    expect(await contact()).toMatchObject({ phone: booker.phone, isPatient: false });
    expect((await enter(booker, visit)).status).toBe(200);

    await world.national.endAssociation(booker, patient.personId);
    await world.advance(6 * MINUTE_MS);
    expect(await contact()).toMatchObject({ phone: patient.phone });
  });

  test('can be chosen at booking, among a child’s guardians', async () => {
    const { doctor, booker, other, visit } = await guardiansConsultation(world, 'child');
    const choice = {
      slotId: await world.slot({ doctorId: doctor.doctorId }),
      personId: visit.personId,
    };
    const terms = await booker.call(api.readBookingTerms, { query: choice });
    expect([terms.callTaker?.personId, terms.callTakerOptions.length]).toEqual([
      booker.personId,
      2,
    ]);
    const stranger = { ...choice, callTakerId: 'somebody-else' };
    expect(await booker.send(api.bookVisit, { body: stranger })).toMatchObject(
      refusal(403, 'call_taker_refused'),
    );
    const booked = await booker.call(api.bookVisit, {
      body: { ...choice, callTakerId: other.personId },
    });
    expect((await read(other, booked)).callNumber).toBe(other.phone);
  });
});

describe('SMS', () => {
  test('tells of the doctor’s cancellation in the account’s language, and not of one’s own', async () => {
    const { doctor, patient, visit } = await bookedVisit(world);
    await patient.call(api.updateMe, { body: { language: 'hy' } });
    const own = await book(
      patient,
      await world.slot({ doctorId: doctor.doctorId, start: fromNow(3 * DAY_MS) }),
    );
    await patient.call(api.cancelVisit, about(own));
    await doctor.call(api.cancelVisit, about(visit));
    const sent = await textsTo(world, patient);
    expect(sent).toEqual([expect.stringContaining('չեղարկվել')]);
    expect(sent[0]!.length).toBeLessThanOrEqual(70);
  });

  test('gives an unpaid visit’s last reminder, unless it is paid before it can be sent', async () => {
    const start = fromNow(61 * MINUTE_MS);
    const [unpaid, paid] = [
      await bookedVisit(world, { start }),
      await bookedVisit(world, { start }),
    ];
    world.faults.sms = 'down';
    await world.advance(2 * MINUTE_MS);
    await payInvoice(world, paid.patient, paid.visit.invoiceId!);
    world.faults.sms = null;
    await world.advanceTo(start);
    expect(await textsTo(world, unpaid.patient)).toEqual([expect.stringContaining('is not paid')]);
    expect(await textsTo(world, paid.patient)).toEqual([]);
  });

  test('does not say that the doctor waits once the patient has joined', async () => {
    const { doctor, patient, visit } = await paidConsultation(world);
    world.faults.sms = 'down';
    await enter(doctor, visit);
    await world.settle();
    await enter(patient, visit);
    world.faults.sms = null;
    await world.advance(2 * MINUTE_MS);
    expect(await textsTo(world, patient)).toEqual([]);
  });

  test('says that the doctor waits when the patient has dropped out of the room', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world);
    await reach(-1.5);
    await enter(patient, visit);
    for (const minutes of [-1, -0.4, 0.2]) {
      await reach(minutes);
      await enter(doctor, visit);
      await world.settle();
    }
    expect(await textsTo(world, patient)).toEqual([WAITING, WAITING]);
  });

  test('says that the doctor waits after a first message was dropped as untrue', async () => {
    const { doctor, patient, visit } = await paidConsultation(world);
    world.faults.sms = 'down';
    await enter(doctor, visit);
    await world.settle();
    await leave(doctor, visit);
    world.faults.sms = null;
    await world.advance(2 * MINUTE_MS);
    expect(await textsTo(world, patient)).toEqual([]);
    await enter(doctor, visit);
    expect(await textsTo(world, patient)).toEqual([WAITING]);
  });

  test('tells a patient that a guardian has cancelled', async () => {
    const { doctor, patient, booker } = await guardiansConsultation(world, 'ward', true);
    const slotId = await world.slot({ doctorId: doctor.doctorId, start: fromNow(DAY_MS) });
    await booker.call(api.cancelVisit, about(await book(booker, slotId, patient.personId)));
    expect(await textsTo(world, patient)).toEqual([expect.stringContaining('is cancelled')]);
    expect(await textsTo(world, booker)).toEqual([]);
  });

  test('does not tell of a delay somebody who no longer takes the call', async () => {
    const { doctor, booker, other, visit } = await guardiansConsultation(world, 'child');
    world.faults.sms = 'down';
    await doctor.call(api.announceDelay, { body: { minutes: 30 } });
    await world.settle();
    const body = { personId: other.personId };
    await booker.call(api.chooseCallTaker, { ...about(visit), body });
    world.faults.sms = null;
    await world.advance(2 * MINUTE_MS);
    expect(await textsTo(world, booker)).toEqual([]);
  });
});

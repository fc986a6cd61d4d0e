// The portal against a FHIR server that it reaches only over HTTP. See docs/national-system.md.
import type { Appointment, Consent, Invoice, Slot } from '@medplum/fhirtypes';
import { addToDay, after, api, consentId, DAY_MS, dayOf, type Visit } from '@portal/contract';
import { consents } from '@portal/server/db/tables/index';
import { updateEntry } from '@portal/server/gateways/ehealth/reporting/writes';
import { REPORT_SYSTEM } from '@portal/server/gateways/ehealth/reporting/own-reports';
import { eq } from 'drizzle-orm';
import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { NewPatient } from '../../national';
import { signInAndIdentify } from '../../signed-in-client';
import { startStandIns } from '../../stand-ins';
import { movementsOf, payInvoice } from '../paying';
import { useWorld } from '../world';
import { connectTo } from './remote';
import { targetAt } from './target';

const url = process.env.FHIR_URL;
const sandbox = url ? null : await startStandIns();
const ehealth = sandbox?.settings.ehealth ?? targetAt(url!, process.env);
const server = connectTo(ehealth);
const { desk } = server;

beforeAll(async () => {
  const people = await server.search('Patient?_count=1');
  if (people.length > 0) throw new Error('The server already holds patients. Use an empty one.');
});
afterAll(() => sandbox?.close());
/** Its own national system only invents the people, who are then copied to the server. */
const world = useWorld({ settings: { ehealth }, realTime: true });

async function publish() {
  await server.copyFrom(world.national);
  await world.sync();
}

async function newPatient(details?: NewPatient) {
  const person = await world.national.addPatient(details);
  await server.copyFrom(world.national);
  const client = await signInAndIdentify(world.origin, world.sms, person);
  return Object.assign(client, person, { personId: server.idOf('Patient', person.personId) });
}

/** A doctor with two free slots, and a patient. */
async function cast(details?: NewPatient) {
  const local = await world.national.addDoctor();
  const addSlot = (days: number) =>
    world.national.addSlot({ doctorId: local.doctorId, start: after(Date.now(), days * DAY_MS) });
  const [first, second] = [await addSlot(2), await addSlot(3)];
  await publish();
  const doctor = await signInAndIdentify(world.origin, world.sms, local);
  const patient = await newPatient(details);
  const slotId = server.idOf('Slot', first);
  const doctorId = server.idOf('Practitioner', local.doctorId);
  return {
    patient,
    doctor,
    doctorId,
    postId: server.idOf('PractitionerRole', local.doctorId),
    slotId,
    otherSlotId: server.idOf('Slot', second),
    async bookAndPay() {
      const visit = await patient.call(api.bookVisit, { body: { slotId } });
      await payInvoice(world, patient, visit.invoiceId!);
      return visit;
    },
    read: (visit: Visit) => patient.call(api.readVisit, about(visit)),
    async offered() {
      const query = { providerId: doctorId, serviceType: 'consultation' as const };
      const { body } = await patient.send(api.listSlots, { query });
      return body.items?.map(({ id }) => id) ?? [];
    },
  };
}

const about = ({ id }: { id: string }) => ({ params: { id } });
const ours = (id: string) => `identifier=${REPORT_SYSTEM}|${id}`;
const appointmentsOf = (visit: Visit) =>
  server.search<Appointment>(`Appointment?${ours(visit.id)}`);
const readSlot = async (id: string) => (await server.search<Slot>(`Slot?_id=${id}`))[0]!;
const money = (visit: Visit) => movementsOf(world, visit.invoiceId!);

describe('the server', () => {
  test('lets an ordinary client choose no id', async () => {
    const put = async (id: string) => {
      const resource = { resourceType: 'Organization', id, name: 'Invented' } as const;
      return (
        await server.transport.send({ method: 'PUT', address: `Organization/${id}`, resource })
      ).status;
    };
    expect([await put(randomUUID()), await put('readable')]).toEqual([404, 400]);
  });

  test('stores nothing of a transaction that loses on If-Match', async () => {
    const { slotId } = await cast();
    const outdated = await readSlot(slotId);
    await desk.book(slotId);
    const [first] = await desk.liveAppointments(slotId);
    const second = { ...first!, id: undefined, meta: undefined };
    const entry = [
      { resource: second, request: { method: 'POST', url: 'Appointment' } } as const,
      updateEntry({ ...outdated, status: 'busy' }),
    ];
    expect(await server.transact({ resourceType: 'Bundle', type: 'transaction', entry })).toBe(
      false,
    );
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
  });
});

test('the main job: book, pay, be read, revoke, move and cancel', async () => {
  const { patient, doctor, doctorId, slotId, otherSlotId, bookAndPay, read } = await cast({
    withHistory: true,
  });
  const visit = await bookAndPay();
  expect(await read(visit)).toMatchObject({ confirmed: true, invoice: { status: 'paid' } });
  expect(await appointmentsOf(visit)).toMatchObject([{ status: 'booked' }]);
  expect(await readSlot(slotId)).toMatchObject({ status: 'busy' });
  const invoices = () => server.search<Invoice>(`Invoice?${ours(visit.invoiceId!)}`);
  expect(await invoices()).toMatchObject([{ status: 'balanced' }]);

  const record = await doctor.call(api.getRecord, about(visit));
  expect(record.unavailable).toEqual([]);
  expect(record.allergies).toContainEqual(
    expect.objectContaining({ name: expect.stringMatching(/penicillin/i) }),
  );
  expect((await patient.call(api.listCovidTests, { query: {} })).items).not.toEqual([]);
  expect((await patient.call(api.getCertificate, { query: {} })).doses).not.toEqual([]);

  const { personId } = patient;
  const entry = { id: consentId({ personId, granteeType: 'doctor', granteeId: doctorId }) };
  const reported = () => server.search<Consent>(`Consent?patient=Patient/${personId}`);
  await patient.call(api.updateConsent, { params: entry, body: { granted: false } });
  await world.settle();
  expect(await reported()).toMatchObject([{ status: 'active', provision: { type: 'deny' } }]);
  expect((await doctor.send(api.getRecord, about(visit))).status).toBe(403);

  // Release 0.1.0 gave a Consent such an id, which this server never accepted.
  const reportedId = randomBytes(32).toString('hex');
  await world.db.update(consents).set({ reportedId }).where(eq(consents.personId, personId));
  await patient.call(api.updateConsent, { params: entry, body: { granted: true } });
  await world.settle();
  expect(await reported()).toMatchObject([{ provision: { type: 'permit' } }]);

  await patient.call(api.moveVisit, { ...about(visit), body: { slotId: otherSlotId } });
  await world.settle();
  expect([await readSlot(slotId), await readSlot(otherSlotId)]).toMatchObject([
    { status: 'free' },
    { status: 'busy' },
  ]);

  await patient.call(api.cancelVisit, about(visit));
  await world.settle();
  expect(await appointmentsOf(visit)).toMatchObject([{ status: 'cancelled' }]);
  expect(await readSlot(otherSlotId)).toMatchObject({ status: 'free' });
  expect(await invoices()).toMatchObject([{ status: 'cancelled' }]);
  expect(await money(visit)).toEqual([5000, -5000]);
});

test('reports that share their calls each get their own result', async () => {
  const casts = [await cast(), await cast(), await cast()];
  const { ehealth: gateway } = world.demo.portal.context;
  const read = casts.map(async ({ patient, doctorId, slotId }) => {
    const visitId = randomUUID();
    const query = { visitId, appointmentId: null, slotIds: [slotId], isFirstTry: true };
    const { slots, save } = await gateway.readBooking(query);
    expect(slots).toMatchObject([{ id: slotId, status: 'free', rivals: [] }]);
    const visit = {
      personId: patient.personId,
      doctorId,
      slotId,
      serviceType: 'consultation',
      status: 'booked',
      start: slots[0]!.start!,
      end: slots[0]!.end!,
    } as const;
    return { visitId, claim: () => save({ visit, slots: new Map([[slotId, 'busy']]) }) };
  });
  const [first, second, third] = await Promise.all(read);
  const storedFor = async ({ visitId }: { visitId: string }) =>
    (await server.search(`Appointment?${ours(visitId)}`)).map(({ id }) => ({ appointmentId: id }));

  const joined = await Promise.all([first!.claim(), second!.claim()]);
  expect(joined).toEqual([...(await storedFor(first!)), ...(await storedFor(second!))]);
  // The first claim is now outdated, and must not take the third down with it.
  const mixed = await Promise.all([first!.claim(), third!.claim()]);
  expect(mixed).toEqual(['outdated', ...(await storedFor(third!))]);
});

describe('the desk', () => {
  test('cannot book after the portal', async () => {
    const { slotId, bookAndPay, read } = await cast();
    const visit = await bookAndPay();
    expect(await desk.book(slotId)).toBe(false);
    await world.sync();
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
    expect(await read(visit)).toMatchObject({ status: 'booked', confirmed: true });
  });

  test('wins by booking between two syncs', async () => {
    const { patient, slotId, read, offered } = await cast();
    await desk.book(slotId);
    const visit = await patient.call(api.bookVisit, { body: { slotId } });
    await world.settle();
    expect(await read(visit)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'slot_withdrawn',
    });
    expect(await desk.liveAppointments(slotId)).toHaveLength(1);
    expect(await readSlot(slotId)).toMatchObject({ status: 'busy' });
    expect(await offered()).not.toContain(slotId);
  });

  test('takes a slot that the portal gave back', async () => {
    const { patient, slotId, bookAndPay, offered } = await cast();
    await patient.call(api.cancelVisit, about(await bookAndPay()));
    await world.settle();
    expect(await desk.book(slotId)).toBe(true);
    await world.sync();
    expect(await offered()).not.toContain(slotId);
    expect((await patient.send(api.bookVisit, { body: { slotId } })).body.code).toBe('slot_taken');
  });

  test('cancels our Appointment, which refunds the visit', async () => {
    const { slotId, bookAndPay, read, offered } = await cast();
    const visit = await bookAndPay();
    await desk.cancel(slotId);
    await world.sync();
    expect(await read(visit)).toMatchObject({ status: 'cancelled' });
    expect(await money(visit)).toEqual([5000, -5000]);
    expect(await offered()).toContain(slotId);
  });

  test('records a refusal, which closes the record', async () => {
    const { patient, doctor, doctorId, bookAndPay } = await cast();
    const visit = await bookAndPay();
    await desk.refuseConsent(patient.personId, doctorId);
    expect((await doctor.send(api.getRecord, about(visit))).status).toBe(403);
  });
});

test('after a merge the doctor reads the old record’s allergy, and reports name the survivor', async () => {
  const { patient, doctor, bookAndPay } = await cast({ withHistory: true });
  const visit = await bookAndPay();
  const survivor = await world.national.addPatient();
  await server.copyFrom(world.national);
  const survivorId = server.idOf('Patient', survivor.personId);
  const link = (type: string, id: string) => [{ type, other: { reference: `Patient/${id}` } }];
  await server.change('Patient', survivorId, { link: link('replaces', patient.personId) });
  await server.change('Patient', patient.personId, {
    active: false,
    link: link('replaced-by', survivorId),
  });

  const { allergies } = await doctor.call(api.getRecord, about(visit));
  expect(allergies).toContainEqual(
    expect.objectContaining({ name: expect.stringMatching(/penicillin/i) }),
  );
  await world.settle();
  const subject = { reference: `Patient/${survivorId}` };
  const [appointment, ...doubles] = await appointmentsOf(visit);
  expect(doubles).toEqual([]);
  expect(appointment).toMatchObject({ status: 'booked', participant: [{ actor: subject }, {}] });
  expect(await server.search(`Invoice?${ours(visit.invoiceId!)}`)).toMatchObject([{ subject }]);
});

describe('a doctor who has left reads nothing and is not booked', () => {
  type Cast = Awaited<ReturnType<typeof cast>>;
  const ways: Record<string, (people: Cast) => Promise<void>> = {
    'the post ended by its date': ({ postId }) =>
      server.change('PractitionerRole', postId, {
        period: { start: '2020-01-01', end: addToDay(dayOf(new Date()), -2, 'day') },
      }),
    async 'the post was deleted and the doctor made inactive'({ postId, doctorId }) {
      await server.remove('PractitionerRole', postId);
      await server.change('Practitioner', doctorId, { active: false });
    },
  };

  test.each(Object.keys(ways))('%s', async (way) => {
    const people = await cast();
    const visit = await people.bookAndPay();
    await ways[way]!(people);
    await world.sync();
    expect((await people.doctor.send(api.getRecord, about(visit))).status).toBeOneOf([
      401, 403, 404,
    ]);
    expect(await people.offered()).toEqual([]);
    expect(await people.read(visit)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'doctor_inactive',
    });
    expect(await appointmentsOf(visit)).toMatchObject([{ status: 'cancelled' }]);
    expect(await money(visit)).toEqual([5000, -5000]);
  });
});

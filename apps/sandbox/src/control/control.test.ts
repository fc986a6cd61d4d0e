import { after, api, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { describe, expect, test } from 'vitest';
import type { CheckSetUp } from '.';
import { useWorld } from '../testing/world';

const world = useWorld({ demoPeople: true });

async function call(path: string, body?: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(`${world.origin}/sandbox${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text.startsWith('{') ? JSON.parse(text) : text };
}

async function setUp(n: number) {
  const { status, body } = await call(`/checks/${n}`, {});
  expect(status).toBe(200);
  const made: CheckSetUp = body;
  return { ...made, patient: await world.signIn(made.patients[0]!.phone) };
}

test('demo doctors are identified from the start, with no message sent', async () => {
  expect(world.sms.inbox()).toEqual([]);
  const doctor = await world.signIn(world.national.demoPeople().doctors[0]!.phone);
  expect(doctor.user).toMatchObject({ role: 'doctor', identified: true });
});

describe('starting states', () => {
  test.each([1, 2])('check %i: not identified', async (n) => {
    const { patient, patients } = await setUp(n);
    expect(patient.user.identified).toBe(false);
    const link = new URL(patients[0]!.signInUrl);
    expect([link.origin, link.pathname]).toEqual([world.demo.patientOrigin, '/sign-in']);
    expect(link.searchParams.get('phone')).toBe(patients[0]!.phone);
  });

  test('check 3: the physician has a free slot', async () => {
    const { patient, slots } = await setUp(3);
    const visit = await patient.call(api.bookVisit, { body: { slotId: slots[0]!.id } });
    expect(visit).toMatchObject({ serviceType: 'primary', status: 'booked' });
  });

  test('check 4: two patients, at two addresses, can want one slot', async () => {
    const { patient, patients, slots } = await setUp(4);
    const other = await world.signIn(patients[1]!.phone);
    const body = { slotId: slots[0]!.id };
    await other.call(api.bookVisit, { body });
    expect((await patient.send(api.bookVisit, { body })).body.code).toBe('slot_taken');
    expect(new Set(patients.map(({ signInUrl }) => new URL(signInUrl).host)).size).toBe(2);
  });

  test('check 5: three future visits', async () => {
    const { patient, slots } = await setUp(5);
    const answer = await patient.send(api.bookVisit, { body: { slotId: slots[0]!.id } });
    expect(answer.body.code).toBe('visit_limit');
  });

  test('check 6: a visit 90 minutes away', async () => {
    const { patient, visitIds } = await setUp(6);
    const visit = await patient.call(api.readVisit, { params: { id: visitIds[0]! } });
    expect(visit.canCancel).toBe(false);
    expect((Date.parse(visit.start) - Date.now()) / MINUTE_MS).toBeCloseTo(90, -1);
  });

  test.each([7, 8])('check %i: an unpaid invoice of 5000 AMD and no card', async (n) => {
    const { patient, invoiceIds } = await setUp(n);
    const invoice = await patient.call(api.getInvoice, { params: { id: invoiceIds[0]! } });
    expect(invoice).toMatchObject({ status: 'unpaid', amountAmd: 5000 });
    expect((await patient.call(api.listCards)).items).toEqual([]);
  });

  test.each([9, 10])('check %i: a doctor with a booked visit', async (n) => {
    const { doctors, visitIds } = await setUp(n);
    const doctor = await world.signIn(doctors[0]!.phone);
    const visit = await doctor.call(api.readVisit, { params: { id: visitIds[0]! } });
    expect(visit).toMatchObject({ status: 'booked', blocked: false });
  });

  test('check 11: a certificate', async () => {
    const { patient } = await setUp(11);
    expect(JSON.stringify(await patient.call(api.getCertificate))).toContain('qrPayload');
  });

  test('check 12: a child with a physician and a visit', async () => {
    const { patient, children, doctors, visitIds } = await setUp(12);
    const [child] = (await patient.call(api.getMe)).associations;
    expect(child!.person.enrolledPhysicianId).toBe(doctors[0]!.doctorId);
    const query = { personId: children[0]!.personId };
    expect((await patient.call(api.listVisits, { query })).items).toMatchObject([
      { id: visitIds[0] },
    ]);
  });
});

test('the inbox finds a number however it is written, newest first', async () => {
  await world.signIn('+37491555001');
  await world.signIn('+37491555001');
  const texts = world.sms.inbox('+37491555001').map(({ text }) => ({ text }));
  expect(texts).toHaveLength(2);
  for (const phone of ['%2B37491555001', '+37491555001', '091555001']) {
    expect((await call(`/sms?phone=${phone}`)).body.items).toMatchObject(texts);
  }
});

test('the clock moves forward, and takes back a moment that it has just given', async () => {
  const to = after(Date.now(), HOUR_MS).toISOString();
  const { now } = (await call('/clock', { to })).body;
  expect(now >= to).toBe(true);
  expect((await call('/clock', { to: now })).status).toBe(200);
});

test('airplane mode silences the API and leaves the controls', async () => {
  await call('/faults', { portal: 'down' });
  await expect(fetch(`${world.origin}/health`)).rejects.toThrow();
  expect((await call('/checks/3', {})).status).toBe(409);
  expect((await call('/faults', { portal: null })).body.portal).toBeNull();
  expect((await fetch(`${world.origin}/health`)).status).toBe(204);
});

test.each([
  ['/checks/13', {}, '1 to 12'],
  ['/checks/first', {}, '1 to 12'],
  ['/clock', { to: 'tomorrow' }, '"to"'],
  ['/clock', { to: '2001-01-01T00:00:00Z' }, 'forward only'],
  ['/clock', { to: '9999-01-01T00:00:00Z' }, 'at most'],
  ['/clock', { minutes: Number.MAX_SAFE_INTEGER }, 'at most'],
  ['/faults', { bank: 'broken' }, '"down"'],
  ['/faults', { bnak: 'down' }, 'bank'],
  ['/sms?phone=12', undefined, 'mobile number'],
])('%s with %j says what is wrong', async (path, body, hint) => {
  const answer = await call(path, body);
  expect(answer.status).toBe(400);
  expect(answer.body.message).toContain(hint);
});

test('a request made by another site changes and reads nothing', async () => {
  for (const origin of ['http://localhost:1', 'null']) {
    expect((await call('/faults', { bank: 'down' }, { origin })).status).toBe(403);
    expect((await call('/records', {}, { origin })).status).toBe(403);
  }
  expect(world.faults.bank).toBeNull();
  const headers = { host: 'rebound.invalid' };
  const rebound = await world.demo.portal.app.inject({ url: '/sandbox/sms', headers });
  expect(rebound.statusCode).toBe(403);
});

test('the page shows a message as text', async () => {
  await world.demo.portal.context.sms.send('+37491555002', '<img src=x>', 5);
  const { body } = await call('');
  expect(body).toContain('&lt;img src=x&gt;');
  expect(body).not.toContain('<img');
});

test('the clinic desk books, refuses consent and cancels', async () => {
  const patient = await world.patient();
  const { doctorId } = await world.national.addDoctor();
  const slotId = await world.slot({ doctorId });
  const visit = await patient.call(api.bookVisit, { body: { slotId } });
  await world.settle();
  expect((await call('')).body).toContain(`Cancel the booking of ${patient.name}`);
  expect((await call('/desk/book', { slotId })).body.message).toBe('That slot is not free.');

  const { personId } = patient;
  await call('/desk/refuse-consent', { personId, doctorId });
  const { body } = await call(`/records/Consent?patient=Patient/${personId}`);
  expect(body.entry).toMatchObject([{ resource: { provision: { type: 'deny' } } }]);

  await call('/desk/cancel', { slotId });
  const { status } = await patient.call(api.readVisit, { params: { id: visit.id } });
  expect(status).toBe('cancelled');
  expect((await call('/desk/book', { slotId })).status).toBe(200);
});

test('a demo doctor’s device stays signed in past the 30 days of its code', async () => {
  const doctor = await world.signIn(world.national.demoPeople().doctors[0]!.phone);
  for (const days of [20, 20]) {
    await call('/clock', { to: after(Date.now(), days * 24 * HOUR_MS) });
    expect((await doctor.call(api.getMe)).identified).toBe(true);
  }
});

test('a code alone signs a demo doctor in, however far the clock has moved', async () => {
  const { phone } = world.national.demoPeople().doctors[0]!;
  for (const days of [40, 200]) {
    expect((await call('/clock', { to: after(Date.now(), days * 24 * HOUR_MS) })).status).toBe(200);
    expect((await world.signIn(phone)).user).toMatchObject({ role: 'doctor', identified: true });
  }
});

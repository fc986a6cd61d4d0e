import { after, api, DAY_MS, MINUTE_MS } from '@portal/contract';
import { everyRow } from '@portal/sandbox/testing/every-row';
import { runMainJob } from '@portal/sandbox/testing/main-job';
import { movementsOf, payInvoice, stallJobs } from '@portal/sandbox/testing/paying';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';

const world = useWorld();

/** A paid consultation that the doctor has marked completed. */
async function heldVisit(patient: TestPatient, personId?: string) {
  const doctor = await world.doctor();
  const start = after(Date.now(), 5 * MINUTE_MS);
  const slotId = await world.slot({ doctorId: doctor.doctorId, start });
  const visit = await patient.call(api.bookVisit, { body: { slotId, personId } });
  await payInvoice(world, patient, visit.invoiceId!);
  const params = { id: visit.id };
  const early = await patient.send(api.sendVisitProblem, { params, body: { text: 'Too soon' } });
  expect(early.body.code).toBe('too_early');
  await world.advance(6 * MINUTE_MS);
  await doctor.call(api.completeVisit, { params });
  return {
    ...visit,
    send: (text: string, by = patient) => by.send(api.sendVisitProblem, { params, body: { text } }),
    own: (by = patient) => by.call(api.readVisitProblem, { params }),
  };
}

const sandboxPage = async () => (await fetch(`${world.origin}/sandbox`)).text();

async function closeOnSandboxPage(id: string, refund: boolean) {
  const { status } = await fetch(`${world.origin}/sandbox/problems/${id}/close`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ refund }),
  });
  return status;
}

const titlesOf = async (patient: TestPatient) =>
  (await patient.call(api.listNotifications, { query: {} })).items.map(({ title }) => title);

test('anybody can read the support number and the privacy notice’s address', async () => {
  expect(await world.anonymous.call(api.readHelp)).toEqual({
    supportPhone: '+37410000000',
    privacyUrl: 'https://portal.example/privacy',
    emergencyNumber: '103',
  });
});

test('a problem is sent once, and closing it with a refund returns the money and says so', async () => {
  const patient = await world.patient();
  const visit = await heldVisit(patient);
  expect(await visit.own()).toEqual({ problem: null, canSend: true });
  for (const text of [' \n ', 'ա'.repeat(1001)]) expect((await visit.send(text)).status).toBe(400);

  const taps = await Promise.all([1, 2, 3].map(() => visit.send('Nobody <b>called</b>.')));
  expect(taps.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  const { problem, canSend } = await visit.own();
  expect([problem?.closedAt, canSend]).toEqual([null, false]);
  expect(await sandboxPage()).toContain('Nobody &lt;b&gt;called&lt;/b&gt;.');

  const closings = await Promise.all([1, 2].map(() => closeOnSandboxPage(problem!.id, true)));
  expect(closings.sort()).toEqual([200, 400]);
  expect(await movementsOf(world, visit.invoiceId!)).toEqual([5000, -5000]);
  expect((await visit.own()).problem).toMatchObject({ refunded: true });
  expect(await titlesOf(patient)).toContain('Support has closed your report with a refund');
  expect(await patient.call(api.readVisit, { params: visit })).toMatchObject({
    status: 'completed',
    invoice: { refund: 'done' },
  });
  expect(await sandboxPage()).not.toContain('Nobody');
});

test('a ward and their guardian each send their own, until 14 days after the end', async () => {
  const [ward, guardian] = [await world.patient(), await world.patient()];
  await world.national.associate(guardian, ward.personId, 'ward');
  await world.advance(6 * MINUTE_MS);
  const visit = await heldVisit(guardian, ward.personId);

  await stallJobs(world, Date.parse(visit.end) + 14 * DAY_MS - MINUTE_MS - Date.now());
  const [laterWard, laterGuardian] = [
    Object.assign(ward, await world.signIn(ward.phone)),
    Object.assign(guardian, await world.signIn(guardian.phone)),
  ];
  expect((await visit.send('ա'.repeat(1000), laterGuardian)).status).toBe(200);
  expect(await visit.own(laterWard)).toEqual({ problem: null, canSend: true });
  await stallJobs(world, MINUTE_MS);
  expect((await visit.own(laterWard)).canSend).toBe(false);
  expect((await visit.send('Late', laterWard)).body.code).toBe('problem_too_late');
});

test('a problem with a line of the access log is closed with a notice, and has nothing to refund', async () => {
  const patient = await world.patient();
  await runMainJob(world, patient, await world.doctor());
  const lines = (await patient.call(api.listAccessLog, { query: {} })).items;
  const params = { id: lines.find(({ kind }) => kind === 'read')!.id };
  const { id } = await patient.call(api.sendAccessProblem, { params, body: { text: 'Who?' } });

  expect(await closeOnSandboxPage(id, true)).toBe(400);
  expect(await closeOnSandboxPage(id, false)).toBe(200);
  expect(await patient.call(api.readAccessProblem, { params })).toMatchObject({
    problem: { id, closedAt: expect.any(String), refunded: false },
    canSend: false,
  });
  expect(await titlesOf(patient)).toContain('Support has closed your report');
});

test('the text is erased with the account, and the refund can still be made', async () => {
  const patient = await world.patient();
  const visit = await heldVisit(patient);
  await visit.send('A very private grievance');
  const { problem } = await visit.own();
  expect(await everyRow(world)).toContain('private grievance');

  await patient.call(api.requestDeletion);
  await stallJobs(world, 31 * DAY_MS);
  expect(await everyRow(world)).not.toContain('private grievance');
  expect(await closeOnSandboxPage(problem!.id, true)).toBe(200);
  expect(await movementsOf(world, visit.invoiceId!)).toEqual([5000, -5000]);
  expect(world.logLines.join()).not.toContain('grievance');
});

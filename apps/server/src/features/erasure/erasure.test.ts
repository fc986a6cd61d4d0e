import { after, api, DAY_MS, erasureDeadline, HOUR_MS, MINUTE_MS } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import type { NewSlot, SandboxPatient } from '@portal/sandbox/national/types';
import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import { everyRow } from '@portal/sandbox/testing/every-row';
import { listen } from '@portal/sandbox/testing/live-client';
import { COMPLAINT, runMainJob } from '@portal/sandbox/testing/main-job';
import { payInvoice } from '@portal/sandbox/testing/paying';
import { storedNotices } from '@portal/sandbox/testing/stored-notices';
import { onPostgres, useWorld, type TestDoctor } from '@portal/sandbox/testing/world';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { cards } from '../../db/tables';

const world = useWorld();

async function book(
  client: ApiClient,
  { doctorId }: TestDoctor,
  days: number,
  { personId, ...slot }: Partial<NewSlot> & { personId?: string } = {},
) {
  const slotId = await world.slot({ doctorId, start: after(Date.now(), days * DAY_MS), ...slot });
  return client.call(api.bookVisit, { body: { slotId, personId } });
}

const statusOf = async (doctor: TestDoctor, { id }: { id: string }) =>
  (await doctor.call(api.readVisit, { params: { id } })).status;

async function guardianOf(...children: SandboxPatient[]) {
  const parent = await world.national.addPatient();
  for (const { personId } of children) await world.national.associate(parent, personId, 'ward');
  return Object.assign(await signInAndIdentify(world.origin, world.sms, parent), parent);
}

const netOf = (ledger: { kind: string; amountLuma: number }[]) =>
  ledger.reduce((sum, { kind, amountLuma }) => sum + (kind === 'charge' ? 1 : -1) * amountLuma, 0);

test('a request signs out every device at once, and refunds the consultations', async () => {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  const otherDevice = await world.signIn(patient.phone);
  const socket = await listen(otherDevice);
  const entriesBefore = world.bank.ledger().length;
  const online = await book(patient, doctor, 2);
  await payInvoice(world, patient, online.invoiceId!);
  const atClinic = await book(patient, doctor, 3, { serviceType: 'lab', price: 0 });

  expect((await patient.call(api.requestDeletion)).deletionRequestedAt).not.toBeNull();
  await socket.closed;
  for (const device of [patient, otherDevice]) {
    expect((await device.send(api.getMe)).status).toBe(401);
  }
  expect([await statusOf(doctor, online), await statusOf(doctor, atClinic)]).toEqual([
    'cancelled',
    'booked',
  ]);
  await world.advance(MINUTE_MS);
  const entries = world.bank.ledger().slice(entriesBefore);
  expect([entries.length, netOf(entries)]).toEqual([2, 0]);
});

test('a dependant’s consultation stands while another guardian can take the call', async () => {
  const ward = await world.national.addPatient();
  const [first, second, doctor] = [
    await guardianOf(ward),
    await guardianOf(ward),
    await world.doctor(),
  ];
  const visit = await book(first, doctor, 2, { personId: ward.personId, price: 0 });
  await first.call(api.requestDeletion);
  expect(await statusOf(doctor, visit)).toBe('booked');
  await second.call(api.requestDeletion);
  expect(await statusOf(doctor, visit)).toBe('cancelled');
});

test.runIf(onPostgres)('two guardians who leave at once leave no call unanswered', async () => {
  const doctor = await world.doctor();
  for (let round = 1; round <= 4; round++) {
    const ward = await world.national.addPatient();
    const guardians = [await guardianOf(ward), await guardianOf(ward)];
    const visit = await book(guardians[0]!, doctor, round, { personId: ward.personId, price: 0 });
    await Promise.all(guardians.map((guardian) => guardian.call(api.requestDeletion)));
    expect(await statusOf(doctor, visit)).toBe('cancelled');
  }
});

test('signing in meanwhile offers only to withdraw, and notices stop until then', async () => {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  await book(patient, doctor, 2, { serviceType: 'lab', price: 0 });
  const noticesBefore = await storedNotices(world, patient);
  await patient.call(api.requestDeletion);
  await world.advance(13 * DAY_MS);

  const back = await world.signIn(patient.phone);
  expect(await back.call(api.getMe)).toMatchObject({
    deletionRequestedAt: expect.any(String),
    person: null,
  });
  expect((await back.send(api.listVisits)).body.code).toBe('deletion_pending');
  const { nationalId, birthDate } = patient;
  const again = await back.send(api.identify, { body: { nationalId, birthDate } });
  expect(again.status).toBe(200);
  expect((await back.send(api.listVisits)).body.code).toBe('deletion_pending');

  await back.call(api.withdrawDeletion);
  await world.advance(2 * DAY_MS);
  expect(await back.call(api.getMe)).toMatchObject({ id: patient.user.id, person: { nationalId } });
  expect(await storedNotices(world, back)).toEqual(noticesBefore);
});

test('a second request starts the 14 days again', async () => {
  const patient = await world.patient();
  await patient.call(api.requestDeletion);
  await world.advance(10 * DAY_MS);
  const back = await world.signIn(patient.phone);
  await back.call(api.withdrawDeletion);
  const { deletionRequestedAt } = await back.call(api.requestDeletion);
  await world.advanceTo(after(erasureDeadline(deletionRequestedAt!), -MINUTE_MS));
  expect(await everyRow(world)).toContain(patient.phone);
  await world.advance(MINUTE_MS);
  expect(await everyRow(world)).not.toContain(patient.phone);
});

test('after erasure no table holds the phone or a card, and a revocation stands', async () => {
  const patient = await world.patient({ firstName: 'Erasmia', lastName: 'Gonetsi' });
  const doctor = await world.doctor();
  const { card, visit: paid } = await runMainJob(world, patient, doctor);
  const later = await book(patient, doctor, 20, { serviceType: 'lab', price: 0 });
  const [saved] = await world.db.select().from(cards).where(eq(cards.id, card.id));
  const { phone, nationalId } = patient;
  const personal = [phone, nationalId, 'Erasmia', 'Gonetsi', saved!.token, COMPLAINT.text];
  // Every test card has one mask, so only the rows of this account and invoice are searched for it.
  const found = async () => {
    const rows = await everyRow(world);
    const theirs = rows.split('\n').filter((row) => row.includes(patient.user.id));
    const masks = theirs.some((row) => row.includes(card.mask)) ? [card.mask] : [];
    return [...personal.filter((value) => rows.includes(value)), ...masks];
  };
  expect(await found()).toEqual([...personal, card.mask]);

  await patient.call(api.requestDeletion);
  await world.advance(14 * DAY_MS);
  const refused = await doctor.send(api.getRecord, { params: { id: later.id } });
  expect([refused.status, refused.body.message]).toEqual([403, 'No access']);
  await doctor.call(api.readVisit, { params: { id: later.id } });
  await world.advance(DAY_MS);
  expect(await found()).toEqual([]);
  expect(world.bank.books.bindings.get(saved!.token)).toMatchObject({ active: false });

  const anew = await signInAndIdentify(world.origin, world.sms, patient);
  expect(anew.user.id).not.toBe(patient.user.id);
  expect((await anew.call(api.listCards)).items).toEqual([]);
  const { items: visits } = await anew.call(api.listVisits);
  expect(visits.map(({ id }) => id)).toEqual([later.id, paid.id]);
  expect((await doctor.send(api.getRecord, { params: { id: later.id } })).status).toBe(403);
});

test('nothing is erased of a person who has since linked another account', async () => {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  const { visit } = await runMainJob(world, patient, doctor);
  await patient.call(api.requestDeletion);
  const phone = '+37499440000';
  await world.national.setPhone(patient.personId, phone);
  const newer = await signInAndIdentify(world.origin, world.sms, { ...patient, phone });
  await world.advance(14 * DAY_MS);

  expect(await everyRow(world)).not.toContain(patient.phone);
  expect((await newer.call(api.getMe)).person).toMatchObject({ nationalId: patient.nationalId });
  const { complaint } = await newer.call(api.readComplaint, { params: { id: visit.id } });
  expect(complaint).toMatchObject({ text: COMPLAINT.text });
});

test('a dependant’s copy goes with the last account that needed it', async () => {
  const [alone, shared] = [await world.national.addPatient(), await world.national.addPatient()];
  await guardianOf(shared);
  await (await guardianOf(alone, shared)).call(api.requestDeletion);
  await world.advance(14 * DAY_MS);
  const rows = await everyRow(world);
  expect([rows.includes(alone.nationalId), rows.includes(shared.nationalId)]).toEqual([
    false,
    true,
  ]);
});

test('so do the complaints that were written for that dependant', async () => {
  const ward = await world.national.addPatient();
  const [guardian, doctor] = [await guardianOf(ward), await world.doctor()];
  const { id } = await book(guardian, doctor, 2, { personId: ward.personId, price: 0 });
  const body = { text: 'A rash behind the left knee', durationDays: 2, severity: 3 };
  await guardian.call(api.saveComplaint, { params: { id }, body });
  await guardian.call(api.requestDeletion);
  expect(await everyRow(world)).toContain(body.text);
  await world.advance(14 * DAY_MS);
  expect(await everyRow(world)).not.toContain(body.text);
});

async function complaintOfWard(days: number) {
  const ward = await world.national.addPatient();
  const [guardian, doctor] = [await guardianOf(ward), await world.doctor()];
  const slot = { personId: ward.personId, serviceType: 'lab', price: 0 } as const;
  const { id } = await book(guardian, doctor, days, slot);
  const body = { text: `A limp, ${days} days before the visit`, durationDays: 2, severity: 3 };
  await guardian.call(api.saveComplaint, { params: { id }, body });
  async function kept() {
    const rows = await everyRow(world);
    return [body.text, ward.nationalId].filter((value) => rows.includes(value)).length;
  }
  return { guardian, ward, kept };
}

test('an old visit that nobody marked does not hold up a dependant’s erasure', async () => {
  const { guardian, kept } = await complaintOfWard(1);
  await world.advance(3 * DAY_MS);
  await guardian.call(api.requestDeletion);
  expect(await kept()).toBe(2);
  await world.advance(14 * DAY_MS);
  expect(await kept()).toBe(0);
});

test('someone for whom the account no longer acts is erased with it too', async () => {
  const { guardian, ward, kept } = await complaintOfWard(2);
  await world.national.endAssociation(guardian, ward.personId);
  await world.advance(3 * DAY_MS);
  await guardian.call(api.requestDeletion);
  expect(await kept()).toBe(2);
  await world.advance(14 * DAY_MS);
  expect(await kept()).toBe(0);
});

test.each([
  [20, 20],
  [45, 30],
])('a visit in %i days postpones it to day %i', async (days, erasedOn) => {
  const { guardian, kept } = await complaintOfWard(days);
  await guardian.call(api.requestDeletion);
  await world.advance(erasedOn * DAY_MS - HOUR_MS);
  expect(await everyRow(world)).not.toContain(guardian.phone);
  expect(await kept()).toBe(2);
  await world.advance(2 * HOUR_MS);
  expect(await kept()).toBe(0);
});

test('a device that has only a code neither sees nor withdraws the request', async () => {
  const patient = await world.patient();
  await world.advance(25 * DAY_MS);
  await patient.call(api.requestDeletion);
  await world.advance(6 * DAY_MS);

  const device = await world.signIn(patient.phone);
  expect(device.user).toMatchObject({ identified: false, deletionRequestedAt: null });
  expect((await device.send(api.withdrawDeletion)).body.code).toBe('not_identified');
  const { nationalId, birthDate } = patient;
  await device.call(api.identify, { body: { nationalId, birthDate } });
  await device.call(api.withdrawDeletion);
  await world.advance(10 * DAY_MS);
  expect((await device.call(api.getMe)).person).toMatchObject({ nationalId });
});

test.each([
  ['has left', null],
  ['is still on', undefined],
])(
  'the new holder of a number that %s the record gets in, and the erasure goes ahead',
  async (_, left) => {
    const [former, doctor] = [await world.patient(), await world.doctor()];
    const { id } = await book(former, doctor, 2, { serviceType: 'lab', price: 0 });
    const body = { text: `Complaint of ${former.personId}`, durationDays: 2, severity: 3 };
    await former.call(api.saveComplaint, { params: { id }, body });
    await former.call(api.requestDeletion);
    if (left === null) await world.national.setPhone(former.personId, null);
    const { personId, nationalId, birthDate } = await world.national.addPatient();
    await world.national.setPhone(personId, former.phone);
    await world.advance(DAY_MS);

    const next = await world.signIn(former.phone);
    await next.call(api.identify, { body: { nationalId, birthDate } });
    expect(await next.call(api.getMe)).toMatchObject({ personId, deletionRequestedAt: null });
    await next.call(api.withdrawDeletion);
    await world.advance(13 * DAY_MS);

    const rows = await everyRow(world);
    for (const gone of [former.nationalId, body.text]) expect(rows).not.toContain(gone);
    expect(await next.call(api.getMe)).toMatchObject({ phone: former.phone, personId });
  },
);

test('a doctor’s account can be erased too', async () => {
  const doctor = await world.doctor();
  await doctor.call(api.requestDeletion);
  await world.advance(14 * DAY_MS);
  expect(await everyRow(world)).not.toContain(doctor.user.id);
});

test('an account that never identified is deleted after a year without use', async () => {
  const { user } = await world.signIn('+37499440001');
  await world.advance(364 * DAY_MS);
  expect(await everyRow(world)).toContain(user.phone);
  await world.advance(DAY_MS);
  expect(await everyRow(world)).not.toContain(user.phone);
});

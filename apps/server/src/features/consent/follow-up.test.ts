import type { Consent as FhirConsent } from '@medplum/fhirtypes';
import { after, api, DAY_MS, endOfDay, HOUR_MS, MINUTE_MS } from '@portal/contract';
import {
  choose,
  entryFor,
  inDays,
  patientWithVisit,
  readRecord,
  activity,
  GRANT,
  kinds,
  notices,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import { listen } from '@portal/sandbox/testing/live-client';
import { share } from '@portal/sandbox/testing/sharing';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { describe, expect, test, vi } from 'vitest';
import { Outage } from '../../platform/errors';

const world = useWorld();

describe('time', () => {
  test('an end date warns, lasts its whole day, then ends once and is announced', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await world.advanceTo(new Date(visit.start));
    await doctor.call(api.completeVisit, { params: visit });
    await choose(patient, doctor, { ...GRANT, until: inDays(5) });
    const until = inDays(7);
    await choose(patient, doctor, { ...GRANT, until });
    await world.advanceTo(endOfDay(inDays(3)));
    expect(await notices(patient)).toEqual([]);
    await world.advance(DAY_MS / 2);
    expect(await notices(patient)).toMatchObject([{ title: 'A consent ends soon' }]);

    await world.advanceTo(after(endOfDay(until), -MINUTE_MS));
    const last = await readRecord(doctor, visit);
    const heard = (await listen(doctor)).updates;
    expect(last.body.validForMs).toBeLessThanOrEqual(MINUTE_MS);
    await world.advanceTo(endOfDay(until));
    await expect.poll(() => heard).toContainEqual({ kind: 'record', id: visit.id });
    expect((await readRecord(doctor, visit)).body).toEqual({
      code: 'no_access',
      message: 'No access',
    });
    expect(await entryFor(patient, doctor)).toMatchObject({ reason: 'expired', until });

    expect((await choose(patient, doctor, GRANT)).body).toMatchObject({ until: null });
    const expiries = (await activity(patient)).filter(({ kind }) => kind === 'expired');
    expect(expiries).toMatchObject([{ at: endOfDay(until).toISOString() }]);
  });

  test('implicit access ends a day after the visit, and an open page is told', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await world.advanceTo(new Date(visit.start));
    await doctor.call(api.completeVisit, { params: visit });
    await world.advanceTo(after(visit.end, DAY_MS - MINUTE_MS));
    expect((await readRecord(doctor, visit)).status).toBe(200);
    const heard = (await listen(doctor)).updates;
    await world.advance(MINUTE_MS);
    await expect.poll(() => heard).toContainEqual({ kind: 'record', id: visit.id });
    expect((await readRecord(doctor, visit)).status).toBe(403);
    expect(await entryFor(patient, doctor)).toBeUndefined();
  });
});

describe('asking for access', () => {
  async function asked() {
    const scene = await patientWithVisit(world);
    const params = { id: scene.visit.id };
    expect((await scene.doctor.send(api.requestAccess, { params })).body.code).toBe('has_access');
    await choose(scene.patient, scene.doctor, REVOKE);
    expect(await scene.doctor.call(api.getAccessRequest, { params })).toEqual({
      state: 'available',
    });
    await scene.doctor.call(api.requestAccess, { params });
    return { ...scene, params };
  }

  test('it notifies once, and a grant answers it for good', async () => {
    const { patient, doctor, visit, params } = await asked();
    expect((await doctor.send(api.requestAccess, { params })).body.code).toBe('already_requested');
    expect(await notices(patient)).toMatchObject([{ targetRoute: '/consents' }]);
    const [request] = (await patient.call(api.listConsents)).requests;
    const { id, version } = request!.consent;
    await patient.call(api.updateConsent, {
      params: { id },
      body: { ...GRANT, until: inDays(3), version },
    });
    expect((await readRecord(doctor, visit)).status).toBe(200);
    expect((await patient.send(api.declineAccessRequest, { params })).status).toBe(409);
    await choose(patient, doctor, REVOKE);
    expect((await patient.call(api.listConsents)).requests).toEqual([]);
    expect(await doctor.call(api.getAccessRequest, { params })).toEqual({ state: 'closed' });
  });

  test('a part that is not shared can be asked for, and sharing it answers', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await share(patient, visit, { parts: ['allergies', 'complaint'] });
    await doctor.call(api.requestAccess, { params: visit });
    const { requests } = await patient.call(api.listConsents);
    expect(requests).toMatchObject([{ parts: ['diagnoses', 'recentVisits'] }]);
    await share(patient, visit, { parts: ['allergies', 'complaint', 'diagnoses'] });
    expect((await patient.call(api.listConsents)).requests).toEqual([]);
    expect(await doctor.call(api.getAccessRequest, { params: visit })).toEqual({ state: 'closed' });
  });

  test('it lapses with its visit', async () => {
    const { patient, doctor, visit, params } = await asked();
    await world.advanceTo(new Date(visit.start));
    await doctor.call(api.completeVisit, { params });
    await world.advanceTo(after(visit.end, DAY_MS));
    expect((await patient.call(api.listConsents)).requests).toEqual([]);
    expect(await doctor.call(api.getAccessRequest, { params })).toEqual({ state: 'closed' });
  });

  test('declining can be repeated, and the doctor cannot ask again', async () => {
    const { patient, doctor, params } = await asked();
    await patient.call(api.declineAccessRequest, { params });
    await patient.call(api.declineAccessRequest, { params });
    expect((await patient.call(api.listConsents)).requests).toEqual([]);
    expect(await kinds(patient)).toEqual(['declined', 'requested', 'revoked']);
    expect(await doctor.call(api.getAccessRequest, { params })).toEqual({ state: 'asked' });
    expect((await doctor.send(api.requestAccess, { params })).status).toBe(409);
  });

  test('cancelling the visit takes the request away', async () => {
    const { patient, doctor, params } = await asked();
    await patient.call(api.cancelVisit, { params });
    expect((await patient.call(api.listConsents)).requests).toEqual([]);
    expect(await doctor.call(api.getAccessRequest, { params })).toEqual({ state: 'closed' });
  });
});

test('guardians act under their own name, hear of each other, and `other` is shut out', async () => {
  const { personId } = await world.national.addPatient({ birthDate: inDays(-3000) });
  const [mother, father, aunt] = [
    await world.patient(),
    await world.patient(),
    await world.patient(),
  ];
  await world.national.associate(mother, personId, 'child');
  await world.national.associate(father, personId, 'child');
  await world.national.associate(aunt, personId, 'other');
  const doctor = await world.doctor();
  await world.advance(HOUR_MS);
  for (const guardian of [mother, father, aunt]) await guardian.call(api.getMe);

  await choose(mother, doctor, REVOKE, personId);
  expect(await activity(father, personId)).toMatchObject([
    { kind: 'revoked', actorName: mother.name, byCaller: false },
  ]);
  expect((await notices(father))[0]?.body).toContain(mother.name);
  expect([await notices(mother), await notices(aunt)]).toEqual([[], []]);

  const query = { personId };
  const slotId = await world.slot({ doctorId: doctor.doctorId, price: 0 });
  const answers = await Promise.all([
    choose(aunt, doctor, GRANT, personId),
    aunt.send(api.listConsents, { query }),
    aunt.send(api.listAccessLog, { query }),
    aunt.send(api.previewRecord, { query }),
    aunt.send(api.bookVisit, { body: { slotId, personId, allowAccess: true } }),
  ]);
  expect(answers.map(({ body }) => body.code)).toEqual(answers.map(() => 'records_closed'));
});

describe('reports to the national system', () => {
  const reported = async ({ personId }: TestPatient) =>
    (await world.national.search<FhirConsent>(`Consent?patient=Patient/${personId}`)).map(
      ({ status, provision }) => `${status} ${provision?.type} ${provision?.period?.end ?? '-'}`,
    );

  test.each(['down', 'lose_reply'] as const)('end at the latest state after %s', async (fault) => {
    const { patient, doctor } = await patientWithVisit(world);
    await choose(patient, doctor, { ...GRANT, until: '2099-01-01' });
    await world.settle();
    expect(await reported(patient)).toEqual(['active permit 2099-01-01']);

    world.faults.ehealth = fault;
    await choose(patient, doctor, { ...GRANT, until: null });
    await world.advance(2 * MINUTE_MS);
    await choose(patient, doctor, REVOKE);
    await world.settle();
    world.faults.ehealth = null;
    await world.advance(2 * MINUTE_MS);
    expect(await reported(patient)).toEqual(['active deny -']);
  });

  test('end at the revocation although a grant that timed out is stored after it', async () => {
    const { patient, doctor } = await patientWithVisit(world);
    const { ehealth } = world.demo.portal.context;
    await world.settle();
    const send = vi
      .spyOn(ehealth, 'reportConsent')
      .mockRejectedValueOnce(new Outage('ehealth', 'timeout'));
    await choose(patient, doctor, GRANT);
    await world.advance(MINUTE_MS);
    await choose(patient, doctor, REVOKE);
    await world.settle();
    const [timedOut] = send.mock.calls[0]!;
    send.mockRestore();

    await ehealth.reportConsent(timedOut);
    expect(await reported(patient)).toEqual(['active permit -']);
    await world.advance(10 * MINUTE_MS);
    expect(await reported(patient)).toEqual(['active deny -']);
  });

  test('end at the latest state although an earlier report is stored an hour later', async () => {
    const { patient, doctor } = await patientWithVisit(world);
    const { ehealth } = world.demo.portal.context;
    await world.settle();
    const send = vi.spyOn(ehealth, 'reportConsent');
    await choose(patient, doctor, GRANT);
    await world.advance(MINUTE_MS);
    await choose(patient, doctor, REVOKE);
    await world.advance(HOUR_MS);
    expect(send).toHaveBeenCalledTimes(2);
    const [grant] = send.mock.calls[0]!;
    send.mockRestore();

    await ehealth.reportConsent(grant);
    await world.advance(2 * MINUTE_MS);
    await world.settle();
    expect(await reported(patient)).toEqual(['active deny -']);
  });

  test('carry a grant’s parts, and nothing of a visit’s sharing', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await choose(patient, doctor, { ...GRANT, parts: ['diagnoses', 'allergies'] });
    await share(patient, visit, { parts: ['complaint'] });
    await world.settle();
    const sent = await world.national.search<FhirConsent>(
      `Consent?patient=Patient/${patient.personId}`,
    );
    expect(sent.map(({ provision }) => provision?.class?.map(({ code }) => code))).toEqual([
      ['AllergyIntolerance', 'Condition'],
    ]);
  });

  test('a slow report of a grant cannot land after its revocation', async () => {
    const { patient, doctor, clinic } = await patientWithVisit(world);
    await world.settle();
    const sending = vi.spyOn(world.demo.portal.context.ehealth, 'reportConsent');
    world.faults.ehealth = 'slow';
    await choose(patient, doctor, GRANT);
    await expect.poll(() => sending).toHaveBeenCalled();
    await choose(patient, clinic, REVOKE);
    world.faults.ehealth = null;
    await world.settle();
    sending.mockRestore();
    expect((await reported(patient)).sort()).toEqual(['active deny -', 'inactive permit -']);
  });
});

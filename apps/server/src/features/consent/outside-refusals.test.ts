import type { Consent, ConsentProvision } from '@medplum/fhirtypes';
import { after, ALL_PARTS, api, DAY_MS, MINUTE_MS } from '@portal/contract';
import {
  activity,
  choose,
  doctorAtNewFacility,
  entryFor,
  GRANT,
  inDays,
  patientWithVisit,
  readRecord,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import { listen } from '@portal/sandbox/testing/live-client';
import {
  actor,
  outsideConsent,
  partsSeen,
  putResources,
  share,
} from '@portal/sandbox/testing/sharing';
import { useWorld } from '@portal/sandbox/testing/world';
import { afterEach, expect, test, vi } from 'vitest';
import { Outage } from '../../platform/errors';

const world = useWorld();
afterEach(() => vi.restoreAllMocks());

const deny = (...references: string[]): ConsentProvision => ({
  type: 'deny',
  ...(references.length > 0 && { actor: references.map((reference) => actor(reference)) }),
});

test('a desk’s refusal outranks an earlier grant, shows in the list and at Confirm, and is logged once', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await choose(patient, doctor, GRANT);
  await world.national.desk.refuseConsent(patient.personId, doctor.doctorId);

  const slotId = await world.slot({ doctorId: doctor.doctorId, start: after(visit.start, DAY_MS) });
  const { access } = await patient.call(api.readBookingTerms, { query: { slotId } });
  expect(access).toMatchObject({ allowed: false, reason: 'refused_elsewhere' });
  expect(await entryFor(patient, doctor)).toMatchObject({
    access: false,
    refusedElsewhereAt: expect.any(String),
  });
  expect((await readRecord(doctor, visit)).body).toEqual({
    code: 'no_access',
    message: 'No access',
  });
  expect(await activity(patient)).toMatchObject([
    { kind: 'refused' },
    { kind: 'refused_elsewhere', granteeName: doctor.name },
    { kind: 'granted' },
  ]);
});

test('a page that is open closes at a desk’s refusal, with no further read', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await readRecord(doctor, visit);
  await world.sync();
  const heard = (await listen(doctor)).updates;
  await world.national.desk.refuseConsent(patient.personId, doctor.doctorId);
  await world.sync();
  expect((await doctor.call(api.checkRecord, { params: visit })).open).toBe(false);
  await expect.poll(() => heard).toContainEqual({ kind: 'record', id: visit.id });
});

test('an open page still closes when the first reads of the refusal fail, after an outage too', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await readRecord(doctor, visit);
  const isOpen = async () => (await doctor.call(api.checkRecord, { params: visit })).open;
  world.faults.ehealth = 'down';
  await world.national.desk.refuseConsent(patient.personId, doctor.doctorId);
  await world.advance(20 * MINUTE_MS);

  world.faults.ehealth = null;
  const reads = vi.spyOn(world.demo.portal.context.ehealth, 'readRefusals');
  reads.mockRejectedValue(new Outage('ehealth', 'status 500'));
  await world.sync();
  expect(await isOpen()).toBe(true);

  reads.mockRestore();
  await world.advance(MINUTE_MS);
  expect(await isOpen()).toBe(false);
});

test('a refusal that can never be read is given up once no page can be open', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await readRecord(doctor, visit);
  const reads = vi.spyOn(world.demo.portal.context.ehealth, 'readRefusals');
  reads.mockRejectedValue(new Outage('ehealth', 'status 500'));
  await world.national.desk.refuseConsent(patient.personId, doctor.doctorId);
  await world.sync();
  await world.advance(DAY_MS);
  expect(reads.mock.calls.length).toBeGreaterThan(5);

  reads.mockClear();
  await world.advance(DAY_MS);
  expect(reads).not.toHaveBeenCalled();
});

test('only a later grant to the doctor, a later sharing or its own end lifts it', async () => {
  const { patient, doctor, visit, clinic } = await patientWithVisit(world);
  const refusal = outsideConsent(patient.personId, deny());
  await putResources(world.origin, [refusal]);
  await choose(patient, clinic, GRANT);
  expect(await partsSeen(doctor, visit)).toEqual([]);
  expect((await patient.call(api.listConsents)).everybodyRefusedAt).not.toBeNull();

  await share(patient, visit, { parts: ['allergies'] });
  expect(await partsSeen(doctor, visit)).toEqual(['allergies']);
  await choose(patient, doctor, GRANT);
  expect(await partsSeen(doctor, visit)).toEqual(ALL_PARTS);
  await putResources(world.origin, [refusal]);
  expect(await partsSeen(doctor, visit)).toEqual([]);
  await putResources(world.origin, [{ ...refusal, status: 'inactive' }]);
  expect(await partsSeen(doctor, visit)).toEqual(ALL_PARTS);
});

test('our own report of a revocation is no outside refusal', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await choose(patient, doctor, REVOKE);
  await share(patient, visit, { parts: ['allergies'] });
  await world.settle();
  expect(await partsSeen(doctor, visit)).toEqual(['allergies']);
});

test('our report of a grant that a clinic turns into a denial is a refusal, and is not overwritten', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await choose(patient, doctor, { granted: true });
  await world.settle();
  const stored = async () =>
    (await world.national.search<Consent>(`Consent?patient=Patient/${patient.personId}`))[0]!;
  const grant = await stored();
  const provision = { ...grant.provision, type: 'deny' } as const;
  await world.national.put({ ...grant, dateTime: '2020-01-01T00:00:00Z', provision });
  await world.sync();
  await world.settle();

  expect((await readRecord(doctor, visit)).status).toBe(403);
  expect((await entryFor(patient, doctor))?.reason).toBe('refused_elsewhere');
  expect((await stored()).provision?.type).toBe('deny');

  await choose(patient, doctor, { granted: true });
  await world.settle();
  expect(await partsSeen(doctor, visit)).toEqual(ALL_PARTS);
  expect((await stored()).provision?.type).toBe('permit');
});

test('without the Consents no record is served, and the list shows them as last read', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const other = await doctorAtNewFacility(world);
  await world.national.desk.refuseConsent(patient.personId, other.doctorId);
  await patient.call(api.listConsents);
  vi.spyOn(world.demo.portal.context.ehealth, 'readRefusals').mockRejectedValue(
    new Outage('ehealth', 'status 500'),
  );
  expect((await readRecord(doctor, visit)).status).toBe(503);
  expect((await entryFor(patient, other))?.reason).toBe('refused_elsewhere');
});

test('each form of Consent denies whom it should', async () => {
  const { patient, doctor } = await patientWithVisit(world);
  const [role] = await world.national.search(
    `PractitionerRole?practitioner=Practitioner/${doctor.doctorId}`,
  );
  const [named, clinic] = [`Practitioner/${doctor.doctorId}`, `Organization/${doctor.facilityId}`];
  const purpose = (code: string) => [
    { system: 'http://terminology.hl7.org/CodeSystem/v3-ActReason', code },
  ];
  const policy = (code: string) => ({ policyRule: { coding: [{ code }] } });
  const data = [{ meaning: 'instance' as const, reference: { reference: 'Condition/any' } }];
  const cases: [string, ConsentProvision, Partial<Consent>?][] = [
    ['doctor', deny(named)],
    ['doctor', deny(named), policy('OPTOUT')],
    ['doctor', deny(`PractitionerRole/${role!.id}`)],
    ['doctor facility', deny(named, clinic)],
    ['doctor', { ...deny(named), data }],
    ['doctor', { ...deny(named), purpose: [...purpose('HRESCH'), ...purpose('TREAT')] }],
    ['doctor', { ...deny(named), period: { end: inDays(0) } }],
    ['doctor', { actor: [actor(named)] }],
    ['facility', { type: 'permit', provision: [deny(clinic)] }],
    ['facility', { type: 'permit', actor: [actor(clinic)], provision: [{ type: 'deny', data }] }],
    ['everybody', { type: 'deny', provision: [{ type: 'permit', actor: [actor(named)] }] }],
    ['everybody', { type: 'permit', actor: [actor(named)] }, policy('OPTOUT')],
    ['everybody', { actor: [actor(clinic, 'CST')] }, policy('OPTOUT')],
    ['everybody', deny('CareTeam/any')],
    ['', { type: 'permit', actor: [actor(named)] }],
    ['', deny('RelatedPerson/any')],
    ['', { ...deny(named), purpose: purpose('HRESCH') }],
    ['', { ...deny(named), action: [{ coding: [{ code: 'correct' }] }] }],
    ['', { ...deny(named), period: { end: inDays(-1) } }],
    ['', { ...deny(named), period: { start: inDays(1) } }],
    ['', deny(named), { status: 'proposed' }],
    ['', deny(named), { scope: { coding: [{ code: 'research' }] } }],
  ];
  const owner = { id: patient.personId, formerIds: [] };
  for (const [expected, provision, rest] of cases) {
    await putResources(world.origin, [
      outsideConsent(owner.id, provision, { id: owner.id, ...rest }),
    ]);
    const refusals = await world.demo.portal.context.ehealth.readRefusals(owner);
    const denied = refusals.map(({ granteeType }) => granteeType).join(' ');
    expect(denied, JSON.stringify([provision, rest])).toBe(expected);
  }
});

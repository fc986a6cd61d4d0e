import { after, ALL_PARTS, api, DAY_MS, HOUR_MS } from '@portal/contract';
import {
  addGuardian,
  bookFree,
  choose,
  doctorAtNewFacility,
  entryFor,
  GRANT,
  kinds,
  notices,
  patientWithVisit,
  readRecord,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import { COMPLAINT } from '@portal/sandbox/testing/main-job';
import { diagnosis, partsSeen, putResources, share } from '@portal/sandbox/testing/sharing';
import { useWorld } from '@portal/sandbox/testing/world';
import { describe, expect, test } from 'vitest';

const world = useWorld();
const dayAfter = ({ start }: { start: string }, days = 1) => ({
  start: after(start, days * DAY_MS),
});

describe('a grant’s parts', () => {
  test('a part that is not shared is null and named, and is never "none"', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await patient.call(api.saveComplaint, { params: visit, body: COMPLAINT });
    await putResources(world.origin, [
      diagnosis(patient.personId, 'Allergy to sulfonamides', { icd: 'Z88.2' }),
    ]);
    await choose(patient, doctor, { ...GRANT, parts: ['allergies', 'allergies'] });
    expect((await readRecord(doctor, visit)).body).toMatchObject({
      allergies: [{ name: 'Penicillin' }, { name: 'Allergy to sulfonamides' }],
      diagnoses: null,
      recentVisits: null,
      complaint: null,
      withheld: ['diagnoses', 'recentVisits', 'complaint'],
      unavailable: [],
    });
  });

  test('left out, a live grant keeps its own and any other has all four', async () => {
    const { patient, doctor } = await patientWithVisit(world);
    const scope = { parts: ['diagnoses' as const], includePrivate: true };
    await choose(patient, doctor, { ...GRANT, ...scope });
    expect((await choose(patient, doctor, { ...GRANT, until: '2099-01-01' })).body).toMatchObject(
      scope,
    );
    await choose(patient, doctor, REVOKE);
    expect((await choose(patient, doctor, GRANT)).body).toMatchObject({
      parts: ALL_PARTS,
      includePrivate: false,
    });
    for (const parts of [[], ['everything'], 'allergies']) {
      expect((await choose(patient, doctor, { ...GRANT, parts } as never)).status).toBe(400);
    }
  });

  test('with different parts for a doctor and their clinic, list, preview and page agree', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    const colleague = await world.doctor({ facilityId: doctor.facilityId });
    const second = await bookFree(world, patient, colleague, dayAfter(visit));
    await choose(patient, clinic, { ...GRANT, parts: ['allergies', 'recentVisits'] });
    await choose(patient, doctor, { ...GRANT, parts: ['diagnoses'] });

    for (const [who, { id }, parts] of [
      [doctor, visit, ['diagnoses']],
      [colleague, second, ['allergies', 'recentVisits']],
    ] as const) {
      const preview = await patient.call(api.previewRecord, { query: { visitId: id } });
      expect((await readRecord(who, { id })).body).toMatchObject(preview);
      expect(await partsSeen(who, { id })).toEqual(parts);
      expect((await entryFor(patient, who))?.parts).toEqual(parts);
    }
  });
});

describe('sharing for one visit', () => {
  test('allowing a revoked doctor leaves them revoked after a cancellation or an earlier time', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await choose(patient, doctor, REVOKE);
    const cancelled = await bookFree(world, patient, doctor, {
      ...dayAfter(visit, 5),
      allowAccess: true,
    });
    expect([await partsSeen(doctor, cancelled), await partsSeen(doctor, visit)]).toEqual([
      ALL_PARTS,
      [],
    ]);
    await patient.call(api.cancelVisit, { params: cancelled });
    expect(await entryFor(patient, doctor)).toMatchObject({ access: false, reason: 'revoked' });

    const moved = await bookFree(world, patient, doctor, {
      ...dayAfter(visit, 6),
      allowAccess: true,
    });
    const slotId = await world.slot({
      doctorId: doctor.doctorId,
      price: 0,
      start: after(Date.now(), 3 * HOUR_MS),
    });
    const { start, end } = await patient.call(api.moveVisit, { params: moved, body: { slotId } });
    await world.advanceTo(new Date(start));
    expect(await partsSeen(doctor, moved)).toEqual(ALL_PARTS);
    await doctor.call(api.completeVisit, { params: moved });
    await world.advanceTo(after(end, DAY_MS));
    expect([await partsSeen(doctor, moved), await partsSeen(doctor, visit)]).toEqual([[], []]);
  });

  test('a later narrowing limits it, a revocation closes it, and only a grant replaces it', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    await choose(patient, doctor, GRANT);
    await share(patient, visit, { parts: ['allergies', 'diagnoses'] });
    await choose(patient, clinic, GRANT);
    await choose(patient, doctor, { ...GRANT, parts: ['diagnoses', 'recentVisits'] });
    expect(await partsSeen(doctor, visit)).toEqual(['diagnoses']);
    await choose(patient, doctor, GRANT);
    expect(await partsSeen(doctor, visit)).toEqual(['diagnoses', 'recentVisits']);

    await choose(patient, doctor, REVOKE);
    await share(patient, visit, { parts: ['complaint'] });
    await share(patient, visit, { parts: ['complaint'] });
    await choose(patient, doctor, REVOKE);
    expect((await kinds(patient)).slice(0, 3)).toEqual(['revoked', 'shared', 'revoked']);
    expect(await partsSeen(doctor, visit)).toEqual([]);
  });

  test('a booking with no choice gets no more than the last one, whoever books', async () => {
    const patient = await world.patient({ withHistory: true });
    const [guardian, doctor] = [
      await addGuardian(world, patient),
      await doctorAtNewFacility(world),
    ];
    const first = await bookFree(world, patient, doctor, { sharing: { parts: ['allergies'] } });
    await patient.call(api.cancelVisit, { params: first });

    const slotId = await world.slot({ doctorId: doctor.doctorId, price: 0, ...dayAfter(first) });
    const { access } = await patient.call(api.readBookingTerms, { query: { slotId } });
    expect(access).toMatchObject({ allowed: true, parts: ['allergies'] });
    const second = await guardian.call(api.bookVisit, {
      body: { slotId, personId: patient.personId },
    });
    expect(await partsSeen(doctor, second)).toEqual(['allergies']);

    await choose(patient, doctor, GRANT);
    expect(
      await partsSeen(doctor, await bookFree(world, patient, doctor, dayAfter(first, 2))),
    ).toEqual(ALL_PARTS);
  });

  test('the list shows the most seen through any visit, and one flag narrows the others', async () => {
    const { patient, doctor, visit: old } = await patientWithVisit(world);
    await choose(patient, doctor, GRANT);
    await world.advanceTo(new Date(old.start));
    await doctor.call(api.completeVisit, { params: old });
    await world.advance(3 * DAY_MS);
    const other = await bookFree(world, patient, doctor);
    const visit = await bookFree(world, patient, doctor, {
      ...dayAfter(other),
      sharing: { parts: ['allergies'] },
    });
    expect(await entryFor(patient, doctor)).toMatchObject({
      parts: ALL_PARTS,
      visits: [{ parts: ALL_PARTS }, { parts: ['allergies'], hasSharing: true }],
      earlierVisits: [{ id: old.id, parts: ALL_PARTS }],
    });

    await share(patient, visit, { parts: ['allergies'], narrowOthers: true });
    for (const each of [old, other, visit])
      expect(await partsSeen(doctor, each)).toEqual(['allergies']);
    expect(await entryFor(patient, doctor)).toMatchObject({
      parts: ['allergies'],
      entry: { parts: ALL_PARTS },
    });
  });

  test('a guardian’s choice is told to the patient, and a cancelled visit takes none', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    const guardian = await addGuardian(world, patient);
    expect((await share(guardian, visit, { parts: [] })).body).toMatchObject({
      reason: 'not_shared',
    });
    expect((await readRecord(doctor, visit)).body.code).toBe('no_access');
    expect((await notices(patient))[0]?.body).toContain(guardian.name);
    await patient.call(api.cancelVisit, { params: visit });
    expect((await share(patient, visit, { parts: ALL_PARTS })).body.code).toBe('visit_closed');
  });
});

test('a declined request ends with a later grant, as an ignored one does', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await choose(patient, doctor, REVOKE);
  await doctor.call(api.requestAccess, { params: visit });
  await patient.call(api.declineAccessRequest, { params: visit });
  expect((await patient.call(api.listConsents)).requests).toEqual([]);
  await choose(patient, doctor, { ...GRANT, parts: ['allergies'] });
  expect(await doctor.call(api.getAccessRequest, { params: visit })).toEqual({ state: 'closed' });
});

test('a page’s check notices each change, and writes no line', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const check = () => doctor.call(api.checkRecord, { params: visit });
  const checks = [await check()];
  expect(await check()).toEqual(checks[0]);
  await patient.call(api.saveComplaint, { params: visit, body: COMPLAINT });
  checks.push(await check());
  await share(patient, visit, { parts: ['allergies'] });
  checks.push(await check());
  await choose(patient, doctor, REVOKE);
  checks.push(await check());
  expect(new Set(checks.map(({ revision }) => revision)).size).toBe(4);
  expect(checks.map(({ open }) => open)).toEqual([true, true, true, false]);
  expect(await kinds(patient)).toEqual(['revoked', 'shared']);
});

test('a doctor finds their own patients’ visits by name in any script, and nobody else’s', async () => {
  const [doctor, other] = [await world.doctor(), await world.doctor()];
  const patient = await world.patient({ firstName: 'Անահիտ', lastName: 'Պետրոսյան' });
  const visit = await bookFree(world, patient, doctor);
  await bookFree(world, await world.patient({ lastName: 'Voskanyan' }), doctor, dayAfter(visit));
  const found = async (by: typeof doctor, q: string) =>
    (await by.call(api.listVisits, { query: { q } })).items.map(({ id }) => id);
  for (const q of ['petros', ' ПЕТРОСЯН ', 'Petrosyan Anah'])
    expect(await found(doctor, q)).toEqual([visit.id]);
  expect([await found(doctor, '%'), await found(other, 'petros')]).toEqual([[], []]);
});

test('the terms tell of the limit of three before Confirm, but not for a move', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const slotId = await world.slot({ doctorId: doctor.doctorId, price: 0, ...dayAfter(visit, 3) });
  const atLimit = async (moveVisitId?: string) =>
    (await patient.call(api.readBookingTerms, { query: { slotId, moveVisitId } })).atVisitLimit;
  await bookFree(world, patient, doctor, dayAfter(visit));
  expect(await atLimit()).toBe(false);
  await bookFree(world, patient, doctor, dayAfter(visit, 2));
  expect([await atLimit(), await atLimit(visit.id)]).toEqual([true, false]);
});

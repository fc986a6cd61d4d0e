import { after, ALL_PARTS, api, DAY_MS, IDEMPOTENCY_HEADER } from '@portal/contract';
import {
  bookFree,
  choose,
  entryFor,
  GRANT,
  patientWithVisit,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import { partsSeen, share } from '@portal/sandbox/testing/sharing';
import { useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';

const world = useWorld();
const ALLERGIES = { parts: ['allergies' as const] };

test('Confirm repeated with less takes it away, and repeated with more undoes no revocation', async () => {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  const slotId = await world.slot({ doctorId: doctor.doctorId, price: 0 });
  const confirm = (sharing?: object) =>
    patient.call(api.bookVisit, {
      body: { slotId, sharing } as never,
      headers: { [IDEMPOTENCY_HEADER]: 'one sheet' },
    });
  const visit = await confirm();
  await confirm({ parts: ['allergies', 'diagnoses'] });
  expect(await partsSeen(doctor, visit)).toEqual(['allergies', 'diagnoses']);
  await patient.call(api.moveVisit, { params: visit, body: { slotId, sharing: ALLERGIES } });
  expect(await partsSeen(doctor, visit)).toEqual(['allergies']);

  await choose(patient, doctor, REVOKE);
  await confirm({ parts: ALL_PARTS });
  expect(await partsSeen(doctor, visit)).toEqual([]);
});

test('a move to another clinic is confirmed with its parts, which stay if the desk undoes it', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const { doctorId } = doctor;
  const { id: facilityId } = await world.national.addFacility();
  const scheduleId = await world.national.addPost(doctorId, { facilityId });
  const start = after(visit.start, DAY_MS);
  const slotId = await world.slot({ doctorId, scheduleId, start, price: 0 });
  await choose(patient, { facility: facilityId }, { ...GRANT, ...ALLERGIES });
  expect(
    await patient.call(api.readBookingTerms, { query: { slotId, moveVisitId: visit.id } }),
  ).toMatchObject({ facility: { id: facilityId }, access: ALLERGIES });

  await world.settle();
  await world.national.desk.book(slotId);
  await patient.call(api.moveVisit, { params: visit, body: { slotId } });
  await world.settle();
  expect((await patient.call(api.readVisit, { params: visit })).slotId).toBe(visit.slotId);
  expect(await partsSeen(doctor, visit)).toEqual(['allergies']);
});

test('after a merge, a revoked clinic outranks the other record’s earlier grant to its doctor', async () => {
  const { patient, doctor, visit, clinic } = await patientWithVisit(world);
  const [survivor, colleague] = [
    await world.patient(),
    await world.doctor({ facilityId: doctor.facilityId }),
  ];
  await choose(survivor, doctor, GRANT);
  await choose(patient, clinic, REVOKE);
  await choose(survivor, colleague, GRANT);
  const [record] = await world.national.search(`Patient?_id=${patient.personId}`);
  const other = { reference: `Patient/${survivor.personId}` };
  await world.national.put({ ...record, link: [{ type: 'replaced-by', other }] } as never);
  await world.sync();
  expect(await partsSeen(doctor, visit)).toEqual([]);
  expect(await entryFor(survivor, colleague)).toMatchObject({ access: true });
});

test('an old visit that its sharing keeps closed is named, since a grant would open it', async () => {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  await choose(patient, doctor, GRANT);
  const visit = await bookFree(world, patient, doctor);
  await share(patient, visit, { parts: [] });
  await world.advanceTo(new Date(visit.start));
  await doctor.call(api.completeVisit, { params: visit });
  await world.advance(2 * DAY_MS);
  expect(await entryFor(patient, doctor)).toMatchObject({
    access: false,
    earlierVisits: [{ id: visit.id, allowed: false, hasSharing: true }],
  });
});

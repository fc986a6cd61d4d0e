import { api } from '@portal/contract';
import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import {
  bookFree,
  choose,
  entryFor,
  GRANT,
  inDays,
  patientWithVisit,
  readRecord,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import { useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';

const world = useWorld();

async function link(personId: string, type: 'replaced-by' | 'replaces', otherId: string) {
  const [record] = await world.national.search(`Patient?_id=${personId}`);
  const other = { reference: `Patient/${otherId}` };
  await world.national.put({ ...record, link: [{ type, other }] } as never);
}

test('a merged record’s revocations and visits follow its holder', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await choose(patient, doctor, REVOKE);
  const record = await world.national.addPatient();
  await link(patient.personId, 'replaced-by', record.personId);

  const claim = { ...record, nationalId: patient.nationalId };
  const survivor = Object.assign(await signInAndIdentify(world.origin, world.sms, claim), record);
  const later = await bookFree(world, survivor, doctor, { start: new Date(inDays(5)) });
  expect((await readRecord(doctor, later)).body.code).toBe('no_access');
  expect((await patient.send(api.listVisits)).body.code).toBe('not_identified');
  const { items } = await survivor.call(api.listVisits);
  expect(items.map(({ id }) => id)).toContain(visit.id);

  await world.settle();
  expect(await world.national.search(`Consent?patient=Patient/${record.personId}`)).toMatchObject([
    { status: 'active', provision: { type: 'deny' } },
  ]);
  await choose(survivor, doctor, GRANT);
  await world.advance(6 * 60_000);
  await survivor.call(api.getMe);
  expect((await readRecord(doctor, visit)).status).toBe(200);
});

test('where both records have an entry, the one that gives less access stands', async () => {
  const [former, survivor] = [await world.patient(), await world.patient()];
  const pairs = [
    [REVOKE, GRANT, { granted: false }],
    [GRANT, REVOKE, { granted: false }],
    [{ ...GRANT, until: inDays(3) }, GRANT, { granted: true, until: inDays(3) }],
    [GRANT, { ...GRANT, until: inDays(9) }, { granted: true, until: inDays(9) }],
  ] as const;
  const cases = [];
  for (const [old, own, expected] of pairs) {
    const doctor = await world.doctor();
    await choose(former, doctor, old);
    await choose(survivor, doctor, own);
    cases.push({ doctor, expected });
  }
  await link(survivor.personId, 'replaces', former.personId);
  await world.advance(6 * 60_000);
  await survivor.call(api.getMe);
  for (const { doctor, expected } of cases) {
    expect(await entryFor(survivor, doctor)).toMatchObject(expected);
  }
});

test('a guardian’s revocation follows a child’s merged record', async () => {
  const parent = await world.patient();
  const birthDate = inDays(-3000);
  const [child, record] = [
    await world.national.addPatient({ birthDate }),
    await world.national.addPatient({ birthDate }),
  ];
  await world.national.associate(parent, child.personId, 'child');
  await world.advance(6 * 60_000);
  const doctor = await world.doctor();
  expect((await choose(parent, doctor, REVOKE, child.personId)).status).toBe(200);

  await link(child.personId, 'replaced-by', record.personId);
  await world.advance(6 * 60_000);
  const visit = await bookFree(world, parent, doctor, { personId: record.personId });
  expect((await readRecord(doctor, visit)).body.code).toBe('no_access');
});

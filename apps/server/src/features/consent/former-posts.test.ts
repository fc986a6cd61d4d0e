import { after, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import {
  choose,
  entryFor,
  GRANT,
  inDays,
  patientWithVisit,
  readRecord,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import {
  actor,
  outsideConsent,
  partsSeen,
  putResources,
  share,
} from '@portal/sandbox/testing/sharing';
import { useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';

const world = useWorld();

/** A visit at one clinic, with a doctor who also has a post at `other`. */
async function twoPosts() {
  const scene = await patientWithVisit(world);
  const other = { facility: (await world.national.addFacility()).id };
  const postId = await world.national.addPost(scene.doctor.doctorId, {
    facilityId: other.facility,
  });
  await world.sync();
  return { ...scene, other, postId };
}
type Scene = Awaited<ReturnType<typeof twoPosts>>;

async function changePost({ postId }: Scene, changes: object) {
  const [role] = await world.national.search(`PractitionerRole?_id=${postId}`);
  await world.national.put({ ...role, ...changes } as never);
  await world.sync();
}

const leaves = {
  async 'reaches its end date'(scene: Scene) {
    await changePost(scene, { period: { end: after(Date.now(), 5 * MINUTE_MS).toISOString() } });
    await world.advance(6 * MINUTE_MS);
  },
  async 'is deleted'({ postId }: Scene) {
    await world.national.remove('PractitionerRole', postId);
    await world.advance(HOUR_MS + 2 * MINUTE_MS);
  },
  'is given an end in the past': (scene: Scene) =>
    changePost(scene, { period: { end: after(Date.now(), -DAY_MS).toISOString() } }),
  'is moved to the visit’s clinic': (scene: Scene) =>
    changePost(scene, { organization: { reference: `Organization/${scene.doctor.facilityId}` } }),
};
const leave = leaves['reaches its end date'];

/** The list's reason, once the list, the preview and the doctor's page are seen to agree. */
async function reasonIn({ patient, doctor, visit }: Scene) {
  const page = await readRecord(await world.signIn(doctor.phone), visit);
  const preview = await patient.send(api.previewRecord, { query: { visitId: visit.id } });
  const entry = await entryFor(patient, doctor);
  const status = entry?.access ? 200 : 403;
  expect([page.status, preview.status]).toEqual([status, status]);
  return entry?.reason;
}

const refusalOf = ({ patient, other }: Scene) =>
  outsideConsent(patient.personId, {
    type: 'deny',
    actor: [actor(`Organization/${other.facility}`)],
  });
const refuseElsewhere = (scene: Scene) => putResources(world.origin, [refusalOf(scene)]);

test.each(Object.entries(leaves))(
  'a clinic’s revocation outlasts a post there that %s',
  async (_how, end) => {
    const scene = await twoPosts();
    await choose(scene.patient, scene.other, REVOKE);
    await end(scene);
    expect(await reasonIn(scene)).toBe('facility_revoked');
  },
);

test.each([
  ['granted', ({ patient, doctor }: Scene) => choose(patient, doctor, GRANT)],
  ['shared', ({ patient, visit }: Scene) => share(patient, visit, { parts: ['allergies'] })],
  ['visit', ({ patient, other }: Scene) => choose(patient, other, GRANT)],
  ['facility_revoked', ({ patient, other }: Scene) => choose(patient, other, REVOKE)],
])('after the doctor has left, the patient’s next choice gives %s', async (reason, act) => {
  const scene = await twoPosts();
  await choose(scene.patient, scene.other, REVOKE);
  await leave(scene);
  await act(scene);
  expect(await reasonIn(scene)).toBe(reason);
});

test('a refusal recorded elsewhere outlasts the post, also once a second one is recorded', async () => {
  const scene = await twoPosts();
  await refuseElsewhere(scene);
  await leave(scene);
  await refuseElsewhere(scene);
  expect(await reasonIn(scene)).toBe('refused_elsewhere');
  await choose(scene.patient, scene.doctor, GRANT);
  expect(await reasonIn(scene)).toBe('granted');
});

test('a refusal recorded elsewhere outlasts the post when it is edited, and when it is replaced', async () => {
  const scene = await twoPosts();
  const [first, second] = [refusalOf(scene), refusalOf(scene)];
  await putResources(world.origin, [first]);
  await scene.patient.call(api.listConsents);
  await leave(scene);
  await putResources(world.origin, [first]);
  expect(await reasonIn(scene)).toBe('refused_elsewhere');
  await putResources(world.origin, [{ ...first, status: 'inactive' }, second]);
  expect(await reasonIn(scene)).toBe('refused_elsewhere');
  await putResources(world.origin, [{ ...second, status: 'inactive' }]);
  expect(await reasonIn(scene)).toBe('visit');
});

test('a refusal that is first read after an edit goes by its own date', async () => {
  const scene = await twoPosts();
  const dateTime = new Date().toISOString();
  await leave(scene);
  await putResources(world.origin, [{ ...refusalOf(scene), dateTime }]);
  expect(await reasonIn(scene)).toBe('refused_elsewhere');
});

test('a clinic’s narrowed grant goes on limiting a sharing after the post, whatever follows', async () => {
  const scene = await twoPosts();
  const { patient, doctor, visit, other } = scene;
  await choose(patient, doctor, REVOKE);
  await share(patient, visit, { parts: ['allergies', 'diagnoses'] });
  await choose(patient, other, { ...GRANT, parts: ['allergies', 'complaint'] });
  expect(await reasonIn(scene)).toBe('revoked');
  await leave(scene);
  expect(await reasonIn(scene)).toBe('revoked');
  for (const choice of [{ ...GRANT, parts: ['allergies' as const] }, REVOKE, GRANT]) {
    await choose(patient, other, choice);
    expect(await partsSeen(doctor, visit)).toEqual([]);
  }

  await share(patient, visit, { parts: ['allergies'] });
  await choose(patient, other, REVOKE);
  expect(await reasonIn(scene)).toBe('shared');
});

test('a clinic’s expired grant outlasts the post, also once it is revoked', async () => {
  const scene = await twoPosts();
  await choose(scene.patient, scene.other, { ...GRANT, until: inDays(0) });
  await world.advance(DAY_MS);
  await leave(scene);
  expect(await reasonIn(scene)).toBe('facility_expired');
  await choose(scene.patient, scene.other, REVOKE);
  await choose(scene.patient, scene.other, REVOKE);
  expect(await reasonIn(scene)).toBe('facility_revoked');
});

test('a clinic’s expired grant outlasts the post when a merge meets a later revocation', async () => {
  const scene = await twoPosts();
  const { patient, doctor, visit, other } = scene;
  await choose(patient, other, { ...GRANT, until: inDays(0) });
  await world.advance(DAY_MS);
  await leave(scene);
  const survivor = await world.patient();
  await choose(survivor, other, REVOKE);
  const [record] = await world.national.search(`Patient?_id=${patient.personId}`);
  const link = [{ type: 'replaced-by', other: { reference: `Patient/${survivor.personId}` } }];
  await world.national.put({ ...record, link } as never);
  await world.sync();
  expect(await partsSeen(await world.signIn(doctor.phone), visit)).toEqual([]);
});

test('a doctor who had left before is not affected', async () => {
  const scene = await twoPosts();
  await leave(scene);
  await choose(scene.patient, scene.other, REVOKE);
  await refuseElsewhere(scene);
  await changePost(scene, { active: false });
  expect(await reasonIn(scene)).toBe('visit');
});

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
import { actor, outsideConsent, putResources, share } from '@portal/sandbox/testing/sharing';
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

const refuseElsewhere = ({ patient, other }: Scene) =>
  putResources(world.origin, [
    outsideConsent(patient.personId, {
      type: 'deny',
      actor: [actor(`Organization/${other.facility}`)],
    }),
  ]);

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

test('a clinic’s expired grant outlasts the post', async () => {
  const scene = await twoPosts();
  await choose(scene.patient, scene.other, { ...GRANT, until: inDays(0) });
  await world.advance(DAY_MS);
  await leave(scene);
  expect(await reasonIn(scene)).toBe('facility_expired');
});

test('a doctor who had left before is not affected', async () => {
  const scene = await twoPosts();
  await leave(scene);
  await choose(scene.patient, scene.other, REVOKE);
  await refuseElsewhere(scene);
  await changePost(scene, { active: false });
  expect(await reasonIn(scene)).toBe('visit');
});

import type { PractitionerRole, Resource } from '@medplum/fhirtypes';
import {
  after,
  api,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type ServiceType,
  type Visit,
} from '@portal/contract';
import { choose, GRANT, readRecord, REVOKE } from '@portal/sandbox/testing/consenting';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { describe, expect, test } from 'vitest';

const world = useWorld();

const fromNow = (ms: number) => after(Date.now(), ms);
const book = (patient: TestPatient, slotId: string) =>
  patient.call(api.bookVisit, { body: { slotId } });
const outcomeOf = async (patient: TestPatient, { id }: Visit) => {
  const { status, cancelReason } = await patient.call(api.readVisit, { params: { id } });
  return cancelReason ?? status;
};
const listed = async (patient: TestPatient, providerId: string, facilityId?: string) =>
  (await patient.call(api.listSlots, { query: { providerId, facilityId } })).items.map(
    ({ id }) => id,
  );

async function change(type: Resource['resourceType'], id: string, changes: object) {
  const [resource] = await world.national.search(`${type}?_id=${id}`);
  await world.national.put({ ...resource, ...changes } as Resource);
}

/** A free visit in five days, and a free slot a day later. The role and schedule have the doctor's id. */
async function booked() {
  const [doctor, patient] = [await world.doctor(), await world.patient()];
  const { doctorId } = doctor;
  const slotIn = (days: number) =>
    world.slot({ doctorId, price: 0, start: fromNow(days * DAY_MS) });
  const visit = await book(patient, await slotIn(5));
  await world.settle();
  return { doctor, doctorId, patient, visit, slotId: await slotIn(6) };
}
type Booked = Awaited<ReturnType<typeof booked>>;

async function expectNotSold({ patient, doctorId, slotId }: Booked) {
  expect(await listed(patient, doctorId)).toEqual([]);
  expect(await patient.send(api.bookVisit, { body: { slotId } })).toMatchObject({
    status: 409,
    body: { code: 'slot_taken' },
  });
}

describe('a doctor with two posts', () => {
  async function twoPosts(serviceType?: ServiceType) {
    const [doctor, patient] = [await world.doctor(), await world.patient()];
    const { doctorId } = doctor;
    const second = await world.national.addFacility({ address: '2 Second Street' });
    const post = { facilityId: second.id, specialty: 'Neurology', start: fromNow(-DAY_MS) };
    const scheduleId = await world.national.addPost(doctorId, post);
    const atFirst = await world.slot({ doctorId, serviceType, price: 0 });
    const atSecond = await world.slot({ doctorId, serviceType, price: 0, scheduleId });
    return { doctor, doctorId, patient, second, scheduleId, atFirst, atSecond };
  }

  test('is listed at each, and a visit is at the facility of its slot’s schedule', async () => {
    const { doctor, doctorId, patient, second, atFirst, atSecond } = await twoPosts();

    const { items } = await patient.call(api.listProviders, { query: { q: doctor.name } });
    expect(items.filter(({ id }) => id === doctorId)).toMatchObject([
      { facilityId: doctor.facilityId, specialty: 'Cardiology', slots: [{ id: atFirst }] },
      { facility: second, specialty: 'Neurology', slots: [{ id: atSecond }] },
    ]);
    expect(await listed(patient, doctorId)).toEqual([atFirst, atSecond]);
    expect(await listed(patient, doctorId, second.id)).toEqual([atSecond]);
    const page = { params: { id: doctorId }, query: { facilityId: second.id } };
    expect(await patient.call(api.readProvider, page)).toMatchObject({
      facility: second,
      specialty: 'Neurology',
      facilities: [{ id: doctor.facilityId }, second],
    });

    const visit = await book(patient, atSecond);
    expect(visit.facility).toEqual(second);
    const move = { params: { id: visit.id }, body: { slotId: atFirst } };
    expect((await patient.call(api.moveVisit, move)).facility.id).toBe(doctor.facilityId);
  });

  test('reads no record, at either, of a patient who revoked the second', async () => {
    const { doctor, patient, second, atFirst, atSecond } = await twoPosts();
    await choose(patient, { facility: second.id }, REVOKE);

    for (const slotId of [atSecond, atFirst]) {
      expect((await readRecord(doctor, await book(patient, slotId))).status).toBe(403);
    }
  });

  test('is let in by the second’s grant only for a visit there', async () => {
    const { doctor, patient, second, atFirst, atSecond } = await twoPosts('lab');
    await choose(patient, { facility: second.id }, GRANT);
    const visits = [await book(patient, atFirst), await book(patient, atSecond)];

    // By then the access that a visit gives by itself has ended.
    await world.advance(4 * DAY_MS);
    const again = await world.signIn(doctor.phone);
    const replies = await Promise.all(visits.map((visit) => readRecord(again, visit)));
    expect(replies.map(({ status }) => status)).toEqual([403, 200]);
  });

  test('loses only the visits and slots of the post that ends', async () => {
    const { doctor, doctorId, patient, scheduleId, atFirst, atSecond } = await twoPosts();
    const visits = [await book(patient, atFirst), await book(patient, atSecond)];
    const kept = await world.slot({ doctorId });
    await world.slot({ doctorId, scheduleId });

    await change('PractitionerRole', scheduleId, {
      period: { end: fromNow(DAY_MS).toISOString() },
    });
    await world.sync();

    const outcomes = await Promise.all(visits.map((visit) => outcomeOf(patient, visit)));
    expect(outcomes).toEqual(['booked', 'doctor_inactive']);
    expect(await listed(patient, doctorId)).toEqual([kept]);
    expect((await readRecord(doctor, visits[0]!)).status).toBe(200);
  });
});

test('a post ends by our clock, with the national system down', async () => {
  const { doctor, doctorId, patient } = await booked();
  const slotIn = (ms: number) => world.slot({ doctorId, price: 0, start: fromNow(ms) });
  const visit = await book(patient, await slotIn(MINUTE_MS));
  await change('PractitionerRole', doctorId, {
    period: { end: fromNow(5 * MINUTE_MS).toISOString() },
  });
  await world.sync();
  expect((await readRecord(doctor, visit)).status).toBe(200);

  world.faults.ehealth = 'down';
  await world.advance(6 * MINUTE_MS);
  world.faults.ehealth = null;

  expect([401, 403, 404]).toContain((await readRecord(doctor, visit)).status);
  expect((await patient.send(api.readProvider, { params: { id: doctorId } })).status).toBe(404);
  expect(await outcomeOf(patient, visit)).toBe('booked');
});

describe('what is certain cancels the visit', () => {
  const remove = (type: Resource['resourceType'], id: string) => world.national.remove(type, id);
  const nextSync = 0;

  test.each<[string, (it: Booked) => Promise<unknown>, number, string]>([
    [
      'the role is deleted and the Practitioner made inactive',
      ({ doctorId }) =>
        remove('PractitionerRole', doctorId).then(() =>
          change('Practitioner', doctorId, { active: false }),
        ),
      nextSync,
      'doctor_inactive',
    ],
    [
      'the role is made inactive and loses its organization',
      ({ doctorId }) =>
        change('PractitionerRole', doctorId, { active: false, organization: undefined }),
      nextSync,
      'doctor_inactive',
    ],
    [
      'the role is given to another doctor',
      async ({ doctorId }) => {
        const reference = `Practitioner/${(await world.national.addDoctor()).doctorId}`;
        await change('PractitionerRole', doctorId, { practitioner: { reference } });
      },
      nextSync,
      'doctor_inactive',
    ],
    [
      'the Schedule is made inactive',
      ({ doctorId }) => change('Schedule', doctorId, { active: false }),
      nextSync,
      'slot_withdrawn',
    ],
    [
      'the role is deleted',
      (it) => remove('PractitionerRole', it.doctorId),
      HOUR_MS,
      'doctor_inactive',
    ],
    [
      'the Practitioner is deleted',
      (it) => remove('Practitioner', it.doctorId),
      HOUR_MS,
      'doctor_inactive',
    ],
    ['the Schedule is deleted', (it) => remove('Schedule', it.doctorId), DAY_MS, 'slot_withdrawn'],
    [
      'the Slots are deleted',
      ({ visit, slotId }) => remove('Slot', visit.slotId).then(() => remove('Slot', slotId)),
      DAY_MS,
      'slot_withdrawn',
    ],
  ])('%s', async (_name, happen, waitMs, reason) => {
    const it = await booked();
    // Past the time in which a feed repeats itself.
    await world.advance(MINUTE_MS);
    await happen(it);
    await world.advance(waitMs);

    await expectNotSold(it);
    expect(await outcomeOf(it.patient, it.visit)).toBe(reason);
    expect((await readRecord(it.doctor, it.visit)).status).not.toBe(200);
  });
});

describe('doubt closes, destroys nothing, and passes', () => {
  test.each<[Resource['resourceType'], object, opensRecord: boolean]>([
    ['Practitioner', { active: 'perhaps' }, false],
    ['PractitionerRole', { period: { end: 'soon' } }, false],
    ['PractitionerRole', { period: { start: '2031-01-01', end: '2021-01-01' } }, false],
    ['PractitionerRole', { organization: undefined }, false],
    ['PractitionerRole', { practitioner: { display: 'Somebody' } }, false],
    ['Schedule', { actor: [{ reference: 'Location/room-1' }] }, true],
    ['Slot', { status: 'maybe' }, true],
    ['Slot', { extension: [] }, true],
    ['Slot', { serviceCategory: [] }, true],
  ])('%s with %j', async (type, odd, opensRecord) => {
    const it = await booked();
    const { doctor, doctorId, patient, visit, slotId } = it;
    const ids = type === 'Slot' ? [slotId, visit.slotId] : [doctorId];
    const sound = await world.national.search(`${type}?_id=${ids.join()}`);

    for (const id of ids) await change(type, id, odd);
    await world.sync();
    await expectNotSold(it);
    expect((await readRecord(doctor, visit)).status === 200).toBe(opensRecord);
    expect(await outcomeOf(patient, visit)).toBe('booked');

    for (const resource of sound) await world.national.put(resource);
    await world.sync();
    expect(await listed(patient, doctorId)).toEqual([slotId]);
    expect((await readRecord(doctor, visit)).status).toBe(200);
  });

  test.each<[Resource['resourceType'], element: string]>([
    ['PractitionerRole', 'practitioner'],
    ['PractitionerRole', 'organization'],
    ['Schedule', 'actor'],
    ['Slot', 'schedule'],
  ])('%s whose %s is on another server, under an id that is known here', async (type, element) => {
    const it = await booked();
    const [sound] = await world.national.search(
      `${type}?_id=${type === 'Slot' ? it.slotId : it.doctorId}`,
    );
    async function pointAt(base: string) {
      const absolute = JSON.stringify(sound![element]).replace('"reference":"', `$&${base}`);
      await change(type, sound!.id, { [element]: JSON.parse(absolute) });
      await world.sync();
    }

    await pointAt('https://elsewhere.example/fhir/');
    await expectNotSold(it);
    expect(await outcomeOf(it.patient, it.visit)).toBe('booked');
    await pointAt(world.demo.standIns.settings.ehealth.baseUrl);
    expect(await listed(it.patient, it.doctorId)).toEqual([it.slotId]);
  });
});

test('5,100 posts that begin on one day all open on it', { timeout: 180_000 }, async () => {
  const patient = await world.patient();
  const { id: facilityId } = await world.national.addFacility();
  const start = fromNow(10 * MINUTE_MS).toISOString();
  const ids = Array.from({ length: 5100 }, (_, number) => `new-${number}`);
  for (const id of ids) {
    await world.national.put({ resourceType: 'Practitioner', id, name: [{ text: `Dr ${id}` }] });
    await world.national.put({
      resourceType: 'PractitionerRole',
      id,
      practitioner: { reference: `Practitioner/${id}` },
      organization: { reference: `Organization/${facilityId}` },
      period: { start },
    } satisfies PractitionerRole);
  }
  await world.demo.jobs.skipTo(fromNow(MINUTE_MS));
  const statuses = () =>
    Promise.all(
      [ids[0]!, ids.at(-1)!].map(
        async (id) => (await patient.send(api.readProvider, { params: { id } })).status,
      ),
    );
  expect(await statuses()).toEqual([404, 404]);

  await world.advance(10 * MINUTE_MS);
  const { doctorId } = await world.national.addDoctor();
  const slotId = await world.slot({ doctorId });

  expect(await statuses()).toEqual([200, 200]);
  expect(await listed(patient, doctorId)).toEqual([slotId]);
});

import {
  addToDay,
  after,
  api,
  DAY_MS,
  dayOf,
  HOUR_MS,
  MINUTE_MS,
  type RequestOf,
} from '@portal/contract';
import type { NewDoctor, NewSlot } from '@portal/sandbox/national/types';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { beforeAll, describe, expect, test } from 'vitest';
import { freeSlot, takeSlot } from './slot-holding';

const world = useWorld();
let patient: TestPatient;
beforeAll(async () => {
  patient = await world.patient();
});

const inHours = (hours: number) => after(Date.now(), hours * HOUR_MS);
const yerevan = (daysAhead: number, time: string) =>
  new Date(`${addToDay(dayOf(Date.now()), daysAhead, 'day')}T${time}:00+04:00`);
const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id);
const providers = (query: RequestOf<typeof api.listProviders>['query']) =>
  patient.call(api.listProviders, { query });
const take = (slotId: string) => world.demo.portal.context.transact((tx) => takeSlot(tx, slotId));
const free = (slotId: string) => world.demo.portal.context.transact((tx) => freeSlot(tx, slotId));

async function doctorWith(slots: (Date | Omit<NewSlot, 'doctorId'>)[], details?: NewDoctor) {
  const { doctorId } = await world.national.addDoctor(details);
  const slotIds: string[] = [];
  for (const slot of slots) {
    const given = slot instanceof Date ? { start: slot } : slot;
    slotIds.push(await world.national.addSlot({ doctorId, ...given }));
  }
  await world.sync();
  return { id: doctorId, slotIds: slotIds as [string, string, string, string, ...string[]] };
}

const bloodCount = { code: '26604007', name: 'Complete blood count' };
const ferritin = { code: 'local-7', name: 'Ferritin' };

describe('free slots', () => {
  test('only free future slots of the asked service are listed, earliest first', async () => {
    const lab = { start: inHours(5), serviceType: 'lab' } as const;
    const doctor = await doctorWith([inHours(9), inHours(4), inHours(6), inHours(-1), lab]);
    const [late, early, taken] = doctor.slotIds;
    await take(taken);

    const page = await patient.call(api.listSlots, {
      query: { providerId: doctor.id, serviceType: 'consultation' },
    });

    expect(idsOf(page)).toEqual([early, late]);
    expect(page.items[0]).toMatchObject({ providerId: doctor.id, price: 5000, free: true });
  });

  test('paging loses none of several slots at one time', async () => {
    const doctor = await doctorWith(Array(5).fill(inHours(30)));
    const seen = [];
    let cursor: string | undefined;
    do {
      const query = { providerId: doctor.id, limit: 2, cursor };
      const page = await patient.call(api.listSlots, { query });
      seen.push(...idsOf(page));
      cursor = page.next ?? undefined;
    } while (cursor);

    expect(seen.sort()).toEqual(doctor.slotIds.toSorted());
  });

  test('a day runs from midnight to midnight in Yerevan', async () => {
    const times = [yerevan(2, '23:30'), yerevan(3, '00:00'), yerevan(3, '23:59')];
    const doctor = await doctorWith([...times, yerevan(4, '00:00'), yerevan(9, '00:30')]);
    const day = (ahead: number) => dayOf(yerevan(ahead, '12:00'));

    const query = { providerId: doctor.id, from: day(3), to: day(3) };
    expect(idsOf(await patient.call(api.listSlots, { query }))).toEqual(doctor.slotIds.slice(1, 3));

    await take(doctor.slotIds[3]);
    const { days } = await patient.call(api.readProvider, { params: { id: doctor.id } });
    expect(days).toEqual([day(2), day(3), day(9)]);
  });

  test('slots and days can be narrowed to one test and one price', async () => {
    const lab = { serviceType: 'lab', price: 3000 } as const;
    const { id, slotIds } = await doctorWith([
      { ...lab, start: yerevan(2, '10:00'), service: bloodCount },
      { ...lab, start: yerevan(3, '10:00'), service: bloodCount, price: 0 },
      { ...lab, start: yerevan(4, '10:00'), service: ferritin },
    ]);
    const query = { ...lab, serviceCode: bloodCount.code };
    const slots = (filter: object) =>
      patient.call(api.listSlots, { query: { providerId: id, ...filter } }).then(idsOf);

    expect(await slots({ serviceType: 'lab' })).toEqual(slotIds);
    expect(await slots(query)).toEqual([slotIds[0]]);
    expect(await slots({ ...query, price: 0 })).toEqual([slotIds[1]]);
    expect(await patient.call(api.readProvider, { params: { id }, query })).toMatchObject({
      service: bloodCount,
      days: [dayOf(yerevan(2, '10:00'))],
    });
  });

  test('a deactivated doctor has no slots, no page and no place in the list', async () => {
    const { id, slotIds } = await doctorWith([inHours(8)], { lastName: 'Retiryan' });
    await world.national.updateDoctor(id, { active: false });
    await world.sync();

    expect((await patient.call(api.listSlots, { query: { providerId: id } })).items).toEqual([]);
    expect((await patient.send(api.readProvider, { params: { id } })).status).toBe(404);
    expect((await providers({ q: 'Retiryan' })).items).toEqual([]);
    expect(await take(slotIds[0])).toBeNull();
  });

  const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
  test.each([
    { cursor: 'bm90LWpzb24' },
    { cursor: cursorOf(['2027-01-01T00:00:00Z', 'a\u0000']) },
    { serviceType: 'surgery' },
    { from: '31.02.2027' },
    { price: 1e12 },
    { limit: 100_000 },
  ])('%j is refused as bad input', async (bad) => {
    const query = { providerId: 'anyone', ...bad } as never;
    expect((await patient.send(api.listSlots, { query })).status).toBe(400);
  });
});

describe('providers', () => {
  test('a card has the facility, the price, the first times and the first that can be cancelled', async () => {
    const facility = await world.national.addFacility({ name: 'Aragats Clinic' });
    const soon = [0.5, 1, 1.5, 1.9].map((hours) => ({ start: inHours(hours), price: 6000 }));
    const { id, slotIds } = await doctorWith([...soon, inHours(2.1)], { facilityId: facility.id });

    expect((await providers({ q: 'aragats' })).items).toMatchObject([
      {
        id,
        facilityId: facility.id,
        facility,
        price: 6000,
        slots: slotIds.slice(0, 3).map((slotId) => ({ id: slotId, providerId: id })),
        firstCancellable: { id: slotIds[4] },
      },
    ]);
  });

  test('the order follows bookings and cancellations at once, and pages follow a refresh', async () => {
    const details = { lastName: 'Orderyan' };
    const second = await doctorWith([inHours(20)], details);
    const first = await doctorWith([inHours(10), inHours(40)], details);
    const third = await doctorWith([inHours(30)], details);
    const order = async () => idsOf(await providers({ q: 'Orderyan' }));
    expect(await order()).toEqual([first.id, second.id, third.id]);

    await take(first.slotIds[0]);
    await take(second.slotIds[0]);
    expect(await order()).toEqual([third.id, first.id]);

    await world.sync();
    const page = await providers({ q: 'Orderyan', limit: 1 });
    const next = await providers({ q: 'Orderyan', limit: 1, cursor: page.next! });
    expect([idsOf(page), idsOf(next), next.next]).toEqual([[third.id], [first.id], null]);

    await free(second.slotIds[0]);
    expect(await order()).toEqual([second.id, third.id, first.id]);
  });

  test('a first time that has passed drops out, also while the national system is down', async () => {
    const details = { lastName: 'Passyan' };
    const first = await doctorWith([after(Date.now(), MINUTE_MS), inHours(50)], details);
    const second = await doctorWith([inHours(49)], details);

    world.faults.ehealth = 'down';
    await world.advance(2 * MINUTE_MS);

    expect(idsOf(await providers({ q: 'Passyan', limit: 1 }))).toEqual([second.id]);
    const { items } = await providers({ q: 'Passyan' });
    expect(items[1]?.slots).toMatchObject([{ id: first.slotIds[1] }]);
  });

  test('a laboratory is listed once for each test, and found by its name in any language', async () => {
    const { id } = await doctorWith(
      [
        { serviceType: 'lab', start: inHours(3), service: ferritin, price: 4000 },
        { serviceType: 'lab', start: inHours(4), service: bloodCount, price: 2500 },
      ],
      { lastName: 'Laboryan' },
    );
    const found = async (q: string) =>
      (await providers({ serviceType: 'lab', q: `Laboryan ${q}` })).items;

    expect(await found('')).toMatchObject([
      { id, service: ferritin, price: 4000 },
      { id, service: bloodCount, price: 2500 },
    ]);
    for (const q of ['blood', 'анализ крови', 'արյան']) {
      expect(await found(q)).toMatchObject([{ service: bloodCount }]);
    }
    expect((await providers({ q: 'Laboryan' })).items).toEqual([]);
  });

  test('each offered specialty is listed once, and filters the providers', async () => {
    const scan = [{ serviceType: 'instrumental', start: after(Date.now(), DAY_MS) } as const];
    const query = { serviceType: 'instrumental' } as const;
    const first = await doctorWith(scan, { specialty: 'Radiology', lastName: 'Firstyan' });
    const second = await doctorWith(scan, { specialty: 'Radiology' });
    const uncoded = await doctorWith(scan, { specialty: 'Sleep studies' });
    await doctorWith([], { specialty: 'Psychiatry' });

    expect((await patient.call(api.listSpecialties, { query })).items).toEqual([
      { key: '394914008', specialty: 'Radiology', specialtyCode: '394914008' },
      { key: 'Sleep studies', specialty: 'Sleep studies', specialtyCode: null },
    ]);
    const filtered = async (specialty: string, q?: string) =>
      idsOf(await providers({ ...query, specialty, q })).sort();
    expect(await filtered('394914008')).toEqual([first.id, second.id].sort());
    expect(await filtered('394914008', 'firstyan')).toEqual([first.id]);
    expect(await filtered('Sleep studies')).toEqual([uncoded.id]);
  });
});

describe('search', () => {
  let id: string;
  beforeAll(async () => {
    const facility = await world.national.addFacility({ name: 'Sevan Med', city: 'Yeghvard' });
    const details = { firstName: 'Տաթևիկ', lastName: 'Ղուկասյան', specialty: 'Neurology' };
    ({ id } = await doctorWith([inHours(7)], { ...details, facilityId: facility.id }));
  });

  test.each([
    'Տաթևիկ',
    'տաթեւիկ',
    'ՏԱԹԵՎԻԿ',
    'tatevik ghukasian',
    'доктор Татевик',
    '  Ղուկաս,   sevan ',
    'невролог севан',
    'նյարդաբան Եղվարդ',
    'Dr. NEURO egh',
  ])('%j finds the doctor', async (q) => {
    expect(idsOf(await providers({ q }))).toEqual([id]);
  });

  test.each(['Տաթևիկ cardiology', 'urology sevan', '%', '_', '\\', "' or 1=1 --"])(
    '%j finds nobody',
    async (q) => {
      expect((await providers({ q })).items).toEqual([]);
    },
  );

  test('a doctor who moves is found at the new facility', async () => {
    const facility = await world.national.addFacility({ name: 'Dilijan Spring' });
    await world.national.updateDoctor(id, { facilityId: facility.id });
    await world.sync();

    expect(idsOf(await providers({ q: 'dilijan spring' }))).toEqual([id]);
    expect((await providers({ q: 'sevan med' })).items).toEqual([]);
  });
});

describe('the enrolled physician', () => {
  const physicianOf = (caller: TestPatient, id = caller.personId) =>
    caller.send(api.readPhysician, { params: { id } });

  test('is shown to the person and their guardian, and to nobody else', async () => {
    const { id } = await doctorWith([], { specialty: 'Paediatrics' });
    const child = await world.national.addPatient({ birthDate: '2020-05-01', physicianId: id });
    const parent = await world.patient({ physicianId: id });
    await world.national.associate(parent, child.personId, 'child');
    await world.advance(6 * MINUTE_MS);

    const expected = { id, specialty: 'Paediatrics', facility: { name: expect.any(String) } };
    expect((await physicianOf(parent)).body).toMatchObject(expected);
    expect((await physicianOf(parent, child.personId)).body).toMatchObject(expected);
    expect((await physicianOf(patient, child.personId)).status).toBe(404);
  });

  test('is null without an enrolment, and once the physician stops practising', async () => {
    const { id } = await doctorWith([]);
    const enrolled = await world.patient({ physicianId: id });
    await world.national.updateDoctor(id, { active: false });
    await world.sync();

    expect(await physicianOf(patient)).toMatchObject({ status: 200, body: null });
    expect(await physicianOf(enrolled)).toMatchObject({ status: 200, body: null });
  });
});

import { after, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { onPostgres, useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { eq, inArray, sql } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { slots, syncMarks } from '../../../db/tables';
import type { DoctorReading, NationalSlot } from '../../../gateways/ehealth';
import type { Tx } from '../../../platform/transaction';
import { freeSlot, noteSlotStatus, takeSlot } from '../slot-holding';
import { storeDoctors } from './store-doctors';
import { storeFacilities } from './store-facilities';
import { storeSchedules, storeSlots } from './store-slots';

const world = useWorld();
let patient: TestPatient;
beforeAll(async () => {
  patient = await world.patient();
});

const transact = <Result>(work: (tx: Tx) => Promise<Result>) =>
  world.demo.portal.context.transact(work);
const take = (slotId: string) => transact((tx) => takeSlot(tx, slotId));
const stored = async (id: string) =>
  (await world.db.select().from(slots).where(eq(slots.id, id)))[0];
const listed = async (providerId: string) =>
  (await patient.call(api.listSlots, { query: { providerId } })).items.map(({ id }) => id);

/** Runs `work`, and gives the jobs that it asked for in place of running them. */
async function jobsOf(work: (tx: Tx) => Promise<void>) {
  const jobs: unknown[] = [];
  await transact((tx) => work({ ...tx, enqueue: (name, payload) => jobs.push([name, payload]) }));
  return jobs;
}

let serial = 0;
/** Well ahead of the world's clock, which starts up to ten days from now. */
const inAMonth = after(Date.now(), 30 * DAY_MS);
const newDoctor = (post = {}, id = `doctor-${++serial}`): DoctorReading => ({
  id,
  details: { name: 'Dr Test Testyan', languages: [], qualifications: [], translations: {} },
  posts: [
    {
      id: `post-of-${id}`,
      facilityId: `facility-of-${id}`,
      specialty: 'Cardiology',
      specialtyCode: null,
      standing: 'active',
      startsAt: null,
      endsAt: null,
      phones: [],
      ...post,
    },
  ],
  closedPostIds: [],
});
const scheduleOf = (id: string) =>
  ({ id, standing: 'active', postId: `post-of-${id}`, doctorId: null }) as const;
const newSlot = (scheduleId: string, start = inAMonth): NationalSlot => ({
  id: `slot-${++serial}`,
  status: 'free',
  offer: {
    scheduleId,
    serviceType: 'consultation',
    service: null,
    start,
    end: after(start, HOUR_MS),
    price: 5000,
  },
});
const changed = (slot: NationalSlot, { status = slot.status, ...offer }: Record<string, unknown>) =>
  ({ id: slot.id, status, offer: { ...slot.offer, ...offer } }) as NationalSlot;

async function knownSlot() {
  const doctor = newDoctor();
  const slot = newSlot(doctor.id);
  await transact(async (tx) => {
    await storeDoctors(tx, [doctor]);
    await storeSchedules(tx, [scheduleOf(doctor.id)]);
    await storeSlots(tx, [slot]);
  });
  return { doctor, slot };
}

test('a new price, a new time and a withdrawal arrive with the next sync', async () => {
  const { doctorId } = await world.national.addDoctor();
  const slotId = await world.slot({ doctorId });
  const start = new Date('2099-01-01T10:00:00Z');

  await world.national.updateSlot(slotId, { price: 7000, start });
  await world.sync();
  expect(await stored(slotId)).toMatchObject({ price: 7000, start });

  await world.national.updateSlot(slotId, { withdrawn: true });
  await world.sync();
  expect(await listed(doctorId)).toEqual([]);
  expect(await take(slotId)).toBeNull();
});

test('the sync never frees a taken slot', async () => {
  const { doctorId } = await world.national.addDoctor();
  const slotId = await world.slot({ doctorId });
  expect(await take(slotId)).toMatchObject({ id: slotId, taken: true });

  await world.national.updateSlot(slotId, { price: 9000 });
  await world.sync();

  expect(await listed(doctorId)).toEqual([]);
  expect(await take(slotId)).toBeNull();
});

test('reading everything again rewrites nothing', async () => {
  await world.slot({ doctorId: (await world.national.addDoctor()).doctorId });
  const versions = async () =>
    (
      await world.db.execute(sql`
        select xmin::text, xmax::text, id from slots union all
        select xmin::text, xmax::text, id from doctors order by id`)
    ).rows;
  const before = await versions();

  await world.db.delete(syncMarks);
  await world.sync();

  expect((await world.db.select().from(syncMarks)).map(({ feed }) => feed)).toEqual(
    expect.arrayContaining(['facilities', 'doctors', 'slots']),
  );
  expect(await versions()).toEqual(before);
});

test('an outage withdraws nothing, and what changed meanwhile arrives afterwards', async () => {
  const { doctorId } = await world.national.addDoctor();
  const first = await world.slot({ doctorId });

  world.faults.ehealth = 'down';
  const second = await world.slot({ doctorId, start: after(Date.now(), 3 * DAY_MS) });
  await world.advance(3 * MINUTE_MS);
  expect(await listed(doctorId)).toEqual([first]);

  world.faults.ehealth = null;
  await world.sync();
  expect(await listed(doctorId)).toEqual([first, second]);
});

test.each(['sdcf', 'scdf', 'csfd', 'cdsf', 'dscf', 'fdcs'])(
  'a slot, its schedule, its doctor and the facility may arrive in any order: %s',
  async (order) => {
    const doctor = newDoctor();
    const slot = newSlot(doctor.id);
    const facility = { id: `facility-of-${doctor.id}`, name: order, city: 'Goris', address: '' };
    const steps = {
      s: (tx: Tx) => storeSlots(tx, [slot]),
      c: (tx: Tx) => storeSchedules(tx, [scheduleOf(doctor.id)]),
      d: (tx: Tx) => storeDoctors(tx, [doctor]),
      f: (tx: Tx) => storeFacilities(tx, [{ ...facility, translations: {} }]),
    };
    const waiting = new Set('scd');
    for (const step of order) {
      await transact(steps[step as 's']);
      waiting.delete(step);
      expect(await listed(doctor.id)).toEqual(waiting.size === 0 ? [slot.id] : []);
    }
    await world.sync();

    const { items } = await patient.call(api.listProviders, { query: { q: order } });
    expect(items).toMatchObject([{ id: doctor.id, facility, slots: [{ id: slot.id }] }]);
  },
);

test('of two versions of a slot in one page, the later stands', async () => {
  const { slot } = await knownSlot();
  await transact((tx) =>
    storeSlots(tx, [changed(slot, { price: 1 }), changed(slot, { price: 2 })]),
  );
  expect(await stored(slot.id)).toMatchObject({ price: 2 });
});

test('an answer that was slow to arrive does not undo a later one', async () => {
  const askedEarlier = after(Date.now(), -1);
  const { doctor, slot } = await knownSlot();
  await transact(async (tx) => {
    await storeDoctors(tx, [newDoctor({ standing: 'closed' }, doctor.id)], askedEarlier);
    await storeSlots(tx, [changed(slot, { status: 'withdrawn' })], askedEarlier);
  });
  expect(await listed(doctor.id)).toEqual([slot.id]);
});

test.each([
  ['withdrawn', { status: 'withdrawn' }, true],
  ['retimed', { start: after(inAMonth, 1000) }, true],
  ['put on another schedule', { scheduleId: 'another' }, true],
  ['repriced', { price: 1 }, false],
  ['echoed as busy', { status: 'busy' }, false],
  ['in doubt', { status: 'unclear' }, false],
])(
  'visits hear only of a change that may break a booking: a slot %s',
  async (_name, change, isTold) => {
    const [{ slot: taken }, { slot: untaken }] = [await knownSlot(), await knownSlot()];
    await take(taken.id);
    const page = [taken, untaken].map((slot) => changed(slot, change));

    expect(await jobsOf((tx) => storeSlots(tx, page))).toEqual(
      isTold ? [['directory.slotChanged', { slotId: taken.id }]] : [],
    );
    expect(await jobsOf((tx) => storeSlots(tx, page))).toEqual([]);
  },
);

test('a busy slot is not offered, even one that was ours before', async () => {
  const { doctor, slot } = await knownSlot();
  const busy = () => transact((tx) => storeSlots(tx, [changed(slot, { status: 'busy' })]));
  await take(slot.id);
  await busy();
  await transact((tx) => freeSlot(tx, slot.id));
  expect(await listed(doctor.id)).toEqual([slot.id]);

  await busy();
  expect(await listed(doctor.id)).toEqual([]);
  expect(await take(slot.id)).toBeNull();

  await transact((tx) => noteSlotStatus(tx, slot.id, 'free'));
  expect(await listed(doctor.id)).toEqual([slot.id]);
});

test('visits hear of a change to a post, and not of a new name', async () => {
  const { doctor } = await knownSlot();
  const renamed = { ...doctor, details: { ...doctor.details!, name: 'Dr Other' } };
  const ending = newDoctor({ endsAt: inAMonth }, doctor.id);

  expect(await jobsOf((tx) => storeDoctors(tx, [renamed]))).toEqual([]);
  expect(await jobsOf((tx) => storeDoctors(tx, [ending]))).toEqual([
    ['directory.doctorChanged', { doctorId: doctor.id }],
  ]);
  expect(await jobsOf((tx) => storeDoctors(tx, [ending]))).toEqual([]);
});

test('slots that passed unbooked are swept; recent and once-taken ones stay', async () => {
  const { doctor } = await knownSlot();
  const longAgo = after(Date.now(), -3 * DAY_MS);
  const unused = Array.from({ length: 2100 }, () => newSlot(doctor.id, longAgo));
  const onceTaken = newSlot(doctor.id, longAgo);
  const recent = newSlot(doctor.id, after(Date.now(), -2 * HOUR_MS));
  const all = [...unused, onceTaken, recent];
  await transact((tx) => storeSlots(tx, all));
  await take(onceTaken.id);
  await transact((tx) => freeSlot(tx, onceTaken.id));

  await world.sync();

  const ids = all.map(({ id }) => id);
  const left = await world.db.select().from(slots).where(inArray(slots.id, ids));
  expect(left.map(({ id }) => id).sort()).toEqual([onceTaken.id, recent.id].sort());
});

test.runIf(onPostgres)('two bookings of one doctor do not wait for each other', async () => {
  const { doctor, slot: first } = await knownSlot();
  const second = newSlot(doctor.id, after(inAMonth, HOUR_MS));
  await transact((tx) => storeSlots(tx, [second]));
  await world.sync();

  await transact(async (tx) => {
    await takeSlot(tx, first.id);
    // While this transaction is open, a second booking and a whole sync must get through.
    expect(await take(second.id)).toMatchObject({ taken: true });
    await world.sync();
  });
});

test.runIf(onPostgres)('a withdrawal that races with a booking is not missed', async () => {
  const { slot } = await knownSlot();
  let withdrawal;
  await transact(async (tx) => {
    await takeSlot(tx, slot.id);
    withdrawal = jobsOf((other) => storeSlots(other, [changed(slot, { status: 'withdrawn' })]));
    await setTimeout(200);
  });
  expect(await withdrawal).toEqual([['directory.slotChanged', { slotId: slot.id }]]);
});

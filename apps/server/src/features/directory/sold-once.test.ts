import { after, api, DAY_MS, MINUTE_MS, type ServiceType } from '@portal/contract';
import { onPostgres, useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { takeSlot } from './slot-holding';

const world = useWorld();
let anna: TestPatient;
let boris: TestPatient;
beforeAll(async () => {
  [anna, boris] = [await world.patient(), await world.patient()];
});

let days = 1;

/** A new doctor's half-hour slots, each beginning so many minutes after one moment. */
async function slotsAt(minutes: number[], types: ServiceType[] = []) {
  const { doctorId } = await world.national.addDoctor();
  const base = after(Date.now(), ++days * DAY_MS);
  const ids: string[] = [];
  for (const [place, minute] of minutes.entries()) {
    const start = after(base, minute * MINUTE_MS);
    ids.push(await world.national.addSlot({ doctorId, start, serviceType: types[place] }));
  }
  await world.sync();
  const listed = async (serviceType?: ServiceType) =>
    (await boris.call(api.listSlots, { query: { providerId: doctorId, serviceType } })).items.map(
      ({ id }) => id,
    );
  return { doctorId, ids: ids as [string, string, string, string], listed };
}

const book = (patient: TestPatient, slotId: string) =>
  patient.send(api.bookVisit, { body: { slotId } });

test('a slot that overlaps a booked visit is not listed or sold until that is cancelled', async () => {
  const { doctorId, ids, listed } = await slotsAt([-15, 0, 15, 30]);
  const visit = await anna.call(api.bookVisit, { body: { slotId: ids[1] } });

  expect(await listed()).toEqual([ids[3]]);
  const { items } = await boris.call(api.listProviders, { query: {} });
  expect(items.find(({ id }) => id === doctorId)?.slots).toMatchObject([{ id: ids[3] }]);
  for (const slotId of [ids[0], ids[2]]) {
    expect(await book(boris, slotId)).toMatchObject({ status: 409, body: { code: 'slot_taken' } });
  }

  await anna.call(api.cancelVisit, { params: { id: visit.id } });
  expect(await listed()).toEqual(ids);
});

test('nor is one that overlaps a booking at the clinic’s desk', async () => {
  const { ids, listed } = await slotsAt([-15, 0, 15, 30]);
  await world.national.desk.book(ids[1]);
  await world.sync();

  expect(await listed()).toEqual([ids[3]]);
  expect(await book(boris, ids[2])).toMatchObject({ status: 409, body: { code: 'slot_taken' } });

  await world.national.desk.cancel(ids[1]);
  await world.sync();
  expect(await listed()).toEqual(ids);
});

test('a visit can move to a time that overlaps its own', async () => {
  const { ids } = await slotsAt([0, 15]);
  const { id } = await anna.call(api.bookVisit, { body: { slotId: ids[0] } });
  const moved = await anna.call(api.moveVisit, { params: { id }, body: { slotId: ids[1] } });
  expect(moved.slotId).toBe(ids[1]);
});

test('tests run side by side, but no consultation is sold during one', async () => {
  const { ids, listed } = await slotsAt([0, 0, 15], ['lab', 'lab', 'consultation']);
  expect((await book(anna, ids[0])).status).toBe(200);

  expect([await listed('lab'), await listed()]).toEqual([[ids[1]], []]);
  expect((await book(boris, ids[2])).status).toBe(409);
  expect((await book(boris, ids[1])).status).toBe(200);
});

test.runIf(onPostgres)('a booking waits for one that overlaps it, and then loses', async () => {
  const { ids } = await slotsAt([0, 15]);
  let second;
  await world.demo.portal.context.transact(async (tx) => {
    await takeSlot(tx, ids[0]);
    second = book(boris, ids[1]);
    const waiting = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await world.db.execute(waiting)).rowCount).toBe(1);
  });
  expect(await second).toMatchObject({ status: 409, body: { code: 'slot_taken' } });
});

test.runIf(onPostgres)('of many racing bookings, no two that succeed overlap', async () => {
  const { transact } = world.demo.portal.context;
  const { ids } = await slotsAt(Array.from({ length: 48 }, (_, step) => step * 10));
  const shuffled = ids.toSorted();

  const results = await Promise.all(shuffled.map((id) => transact((tx) => takeSlot(tx, id))));

  const won = results.filter((slot) => slot !== null).sort((a, b) => +a.start - +b.start);
  expect(won.length).toBeGreaterThanOrEqual(48 / 5);
  expect(won.slice(1).filter((slot, place) => slot.start < won[place]!.end)).toEqual([]);
});

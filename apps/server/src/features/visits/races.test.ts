import { api, DAY_MS } from '@portal/contract';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { onPostgres } from '@portal/sandbox/testing/world';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { about, book, fromNow } from './testing/bookings';

const outcomes = (answers: { body: { code?: string } }[]) =>
  answers.map(({ body }) => body.code ?? 'booked').sort();

describe.runIf(onPostgres)('two servers on one database', { timeout: 120_000 }, () => {
  let cluster: Servers;
  beforeAll(async () => {
    cluster = await startServers();
  }, 120_000);
  afterAll(() => cluster?.close());

  async function newSlots(count: number) {
    const { doctorId } = await cluster.national.addDoctor();
    const starts = Array.from({ length: count }, (_, day) => fromNow((day + 2) * DAY_MS));
    const ids = await Promise.all(
      starts.map((start) => cluster.national.addSlot({ doctorId, start })),
    );
    await cluster.sync();
    return ids;
  }

  test('50 people on one slot give one visit', async () => {
    const [slotId = ''] = await newSlots(1);
    const people = await Promise.all(Array.from({ length: 50 }, () => cluster.patient()));
    const answers = await Promise.all(
      people.map((person, at) => cluster.via(at, person).send(api.bookVisit, { body: { slotId } })),
    );
    expect(outcomes(answers)).toEqual(['booked', ...Array(49).fill('slot_taken')]);
  });

  test('a person with 2 visits who books 5 slots at once gets one more', async () => {
    const [slotIds, patient] = [await newSlots(7), await cluster.patient()];
    for (const slotId of slotIds.splice(0, 2)) await book(patient, slotId);
    const answers = await Promise.all(
      slotIds.map((slotId, at) =>
        cluster.via(at, patient).send(api.bookVisit, { body: { slotId } }),
      ),
    );
    expect(outcomes(answers)).toEqual(['booked', ...Array(4).fill('visit_limit')]);
  });

  test('10 repeats of one request give one visit', async () => {
    const [[slotId = ''], patient] = [await newSlots(1), await cluster.patient()];
    const request = { body: { slotId }, headers: { 'Idempotency-Key': 'one-tap' } };
    const visits = await Promise.all(
      Array.from({ length: 10 }, (_, at) => cluster.via(at, patient).call(api.bookVisit, request)),
    );
    expect(new Set(visits.map(({ id }) => id)).size).toBe(1);
  });

  test('moves that race a cancellation leave no slot held', async () => {
    const [slotIds, patient] = [await newSlots(5), await cluster.patient()];
    const visit = await book(patient, slotIds[0]!);
    const moves = slotIds.map((slotId, at) =>
      cluster.via(at, patient).send(api.moveVisit, { ...about(visit), body: { slotId } }),
    );
    await Promise.all([...moves, patient.call(api.cancelVisit, about(visit))]);
    const query = { providerId: visit.doctorId, serviceType: visit.serviceType };
    const offered = async () =>
      (await patient.call(api.listSlots, { query })).items.map(({ id }) => id);
    // The slots that the visit was moved from are freed by its report.
    await expect.poll(offered, { timeout: 60_000 }).toEqual(slotIds);
  });
});

import { after, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { useWorld } from '@portal/sandbox/testing/world';
import { afterEach, expect, test, vi } from 'vitest';
import { comparisons } from '../../../db/tables';
import { createEhealthGateway } from '../../../gateways/ehealth';
import { FhirClient } from '../../../gateways/ehealth/client';
import { Outage } from '../../../platform/errors';
import { comparisonAge } from './compare';
import { feedSchedules } from './feeds';
import { feedAge } from './follow';

const world = useWorld();
afterEach(() => void vi.restoreAllMocks());

const contextOf = () => world.demo.portal.context;
const ages = async (gauge = feedAge) => (await gauge.read(contextOf())) as Record<string, number>;

async function doctorWithSlots(count: number) {
  const { doctorId } = await world.national.addDoctor();
  const patient = await world.patient();
  const ids: string[] = [];
  for (let number = 0; number < count; number++) {
    const start = after(Date.now(), 5 * DAY_MS + number * HOUR_MS);
    ids.push(await world.national.addSlot({ id: `${doctorId}-${1000 + number}`, doctorId, start }));
  }
  await world.advance(MINUTE_MS);
  const first = async () =>
    (await patient.call(api.listSlots, { query: { providerId: doctorId } })).items[0]?.id;
  return { doctorId, patient, ids, first };
}

test('a feed that is stuck holds up no other, and its age shows', async () => {
  const { doctorId, first } = await doctorWithSlots(0);
  vi.spyOn(contextOf().ehealth, 'changedDoctorIds').mockImplementation(() => {
    throw new Outage('ehealth', 'status 403');
  });

  const slotId = await world.slot({ doctorId });
  await world.advance(HOUR_MS);

  expect(await first()).toBe(slotId);
  const { doctors, slots, posts } = await ages();
  expect(doctors).toBeGreaterThan(3600);
  expect(Math.max(slots!, posts!)).toBeLessThan(120);
});

test('a wrong client secret shows in the age of every feed', async () => {
  const { settings, log } = contextOf();
  await world.sync();
  const ehealth = createEhealthGateway({ ...settings.ehealth, clientSecret: 'wrong' }, log);
  const later = Date.now() + HOUR_MS;
  vi.useFakeTimers({ toFake: ['Date'], now: later });
  try {
    for (const { run } of feedSchedules) {
      await expect(run({ ...contextOf(), ehealth })).rejects.toBeInstanceOf(Outage);
    }
    expect(Math.min(...Object.values(await ages()))).toBeGreaterThan(3600);
  } finally {
    vi.useRealTimers();
  }
});

test('the daily comparison goes on from the page at which it failed', async () => {
  const { ids, first } = await doctorWithSlots(250);
  for (const id of ids.slice(0, -1)) await world.national.remove('Slot', id);
  const { ehealth } = contextOf();
  const { readSlots } = ehealth;
  const reads = vi.spyOn(ehealth, 'readSlots');
  reads.mockImplementationOnce(readSlots).mockRejectedValueOnce(new Outage('ehealth', 'timeout'));

  await world.advance(DAY_MS);
  expect((await ages(comparisonAge))['slots.all']).toBeGreaterThan(86_400);
  await world.sync();

  expect(await first()).toBe(ids.at(-1));
  expect(reads.mock.calls[2]).toEqual(reads.mock.calls[1]);
  expect((await ages(comparisonAge))['slots.all']).toBeLessThan(60);
  const states = await world.db.select().from(comparisons);
  expect(states.filter(({ reachedId }) => reachedId !== null)).toEqual([]);
});

test('what the system hides without saying why is not sold, not cancelled, and comes back', async () => {
  const { patient, ids, first } = await doctorWithSlots(2);
  const visit = await patient.call(api.bookVisit, { body: { slotId: ids[0]! } });
  await world.settle();
  const hidden = ['Practitioner', 'PractitionerRole', 'Schedule', 'Slot'];
  const { searchAny, lookUp } = FhirClient.prototype;
  vi.spyOn(FhirClient.prototype, 'searchAny').mockImplementation(function (
    this: FhirClient,
    ...call
  ) {
    return hidden.includes(call[0]) ? Promise.resolve([]) : searchAny.apply(this, call);
  });
  vi.spyOn(FhirClient.prototype, 'lookUp').mockImplementation(function (this: FhirClient, ...call) {
    return hidden.includes(call[0]) ? Promise.resolve('unknown') : lookUp.apply(this, call);
  });

  await world.advance(DAY_MS);
  expect(await first()).toBeUndefined();

  vi.restoreAllMocks();
  await world.advance(10 * MINUTE_MS);
  expect(await first()).toBe(ids[1]);
  expect((await patient.call(api.readVisit, { params: { id: visit.id } })).status).toBe('booked');
});

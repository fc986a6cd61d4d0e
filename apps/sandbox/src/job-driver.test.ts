import { after, api, DAY_MS, MINUTE_MS } from '@portal/contract';
import { addJob } from '@portal/server/platform/jobs/enqueue';
import { afterEach, expect, test, vi } from 'vitest';
import { movementsOf, payInvoice } from './testing/paying';
import { useWorld } from './testing/world';

const world = useWorld();

afterEach(() => void vi.restoreAllMocks());

test('a month’s outage takes a few retries, and its refund and reports follow afterwards', async () => {
  const patient = await world.patient();
  const { doctorId } = await world.national.addDoctor();
  const slotId = await world.slot({ doctorId, start: after(Date.now(), 2 * DAY_MS) });
  const visit = await patient.call(api.bookVisit, { body: { slotId } });
  await payInvoice(world, patient, visit.invoiceId!);
  const readBooking = vi.spyOn(world.demo.portal.context.ehealth, 'readBooking');

  Object.assign(world.faults, { bank: 'down', ehealth: 'down' });
  await patient.call(api.cancelVisit, { params: { id: visit.id } });
  await world.advance(30 * DAY_MS);
  expect(readBooking.mock.calls.length).toBeLessThan(30);
  expect(await movementsOf(world, visit.invoiceId!)).toEqual([5000]);

  Object.assign(world.faults, { bank: null, ehealth: null });
  await world.advance(MINUTE_MS);
  expect(await movementsOf(world, visit.invoiceId!)).toEqual([5000, -5000]);
  const reported = await world.national.search(`Appointment?identifier=${visit.id}`);
  expect(reported).toMatchObject([{ status: 'cancelled' }]);
});

test('a due job that cannot run holds up neither the clock nor other jobs', async () => {
  const { pool } = world.demo.database;
  await addJob(pool, 'nobody.handles', {}, { key: 'this' });
  const at = after(Date.now(), 2 * MINUTE_MS);
  await addJob(pool, 'directory.slotChanged', { slotId: 'later' }, { at });

  await world.advance(3 * MINUTE_MS);

  const { rows } = await pool.query('select key from graphile_worker.jobs order by key');
  expect(rows).toEqual([{ key: 'nobody.handles:this' }]);
});

import { after, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { movementsOf, payInvoice } from '@portal/sandbox/testing/paying';
import { onPostgres, useWorld } from '@portal/sandbox/testing/world';
import { eq, sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { consents, invoices, visits } from '../../db/tables';
import { features } from '../../portal';
import { Outage, Rejection } from '../errors';
import { backlogGauges } from './backlog';
import { addJob } from './enqueue';
import { LANE_WIDTH } from './lanes';
import { createWorker } from './worker';

const world = useWorld();
afterEach(() => void vi.restoreAllMocks());

const context = () => world.demo.portal.context;
const gauge = (name) =>
  backlogGauges(features)
    .find((one) => one.name === name)!
    .read(context());

async function consenter() {
  const patient = await world.patient();
  const choose = (granteeId, granted) =>
    patient.call(api.setConsent, { body: { granteeType: 'doctor', granteeId, granted } });
  const entries = () =>
    world.db.select().from(consents).where(eq(consents.personId, patient.personId));
  return { patient, choose, entries };
}

async function doctors(count) {
  const added = await Promise.all(Array.from({ length: count }, () => world.national.addDoctor()));
  await world.sync();
  return added.map(({ doctorId }) => doctorId);
}

/** Holds every report of a consent until `letGo` is called. */
function holdReports() {
  let letGo;
  const held = new Promise<void>((resolve) => (letGo = resolve));
  return {
    letGo,
    send: vi.spyOn(context().ehealth, 'reportConsent').mockImplementation(() => held),
  };
}

test('a row that changes while in hand is reported again, and never by two servers at once', async () => {
  const [{ choose }, [doctorId]] = [await consenter(), await doctors(1)];
  const { send, letGo } = holdReports();
  await choose(doctorId, true);
  await vi.waitFor(() => expect(send).toHaveBeenCalled(), 20_000);

  await choose(doctorId, false);
  const otherServer = createWorker(context(), world.demo.database.pool, features);
  await otherServer.startDue();
  expect(send).toHaveBeenCalledOnce();
  letGo();
  await otherServer.stop();
  await world.settle();

  expect(send.mock.calls.map(([entry]) => entry.state)).toEqual(['granted', 'revoked']);
});

test('a row in a dead server’s hands is taken over when its lease lapses', async () => {
  const [{ choose, patient }, [doctorId]] = [await consenter(), await doctors(1)];
  await choose(doctorId, false);
  await world.settle();
  const send = vi.spyOn(context().ehealth, 'reportConsent');
  await world.db
    .update(consents)
    .set({ reportLease: after(Date.now(), HOUR_MS) })
    .where(eq(consents.personId, patient.personId));

  await world.advance(HOUR_MS - MINUTE_MS);
  expect(send).not.toHaveBeenCalled();
  await world.advance(MINUTE_MS);
  expect(send).toHaveBeenCalledOnce();
});

test('a rejected report is set aside, counted and named, and sent again when its object changes', async () => {
  const [{ choose, entries }, [doctorId]] = [await consenter(), await doctors(1)];
  const send = vi
    .spyOn(context().ehealth, 'reportConsent')
    .mockRejectedValueOnce(new Rejection('ehealth', '400'));
  await choose(doctorId, true);
  await world.advance(HOUR_MS);

  const [{ reportId, reportRejection }] = await entries();
  expect([send.mock.calls.length, reportRejection]).toEqual([1, '400']);
  expect([await gauge('reports_set_aside'), await gauge('report_backlog')]).toEqual([1, 0]);
  expect(world.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      msg: 'work was set aside',
      id: reportId,
      err: expect.objectContaining({ code: '400' }),
    }),
  );

  await choose(doctorId, false);
  await world.settle();
  expect([send.mock.calls.length, await gauge('reports_set_aside')]).toEqual([2, 0]);
});

test('after an outage, a revocation is reported before older grants', async () => {
  const [{ choose }, [revoked, ...granted]] = [await consenter(), await doctors(4)];
  const send = vi
    .spyOn(context().ehealth, 'reportConsent')
    .mockRejectedValue(new Outage('ehealth', 'status 503'));
  for (const doctorId of granted) await choose(doctorId, true);
  await choose(revoked, false);
  await world.advance(5 * MINUTE_MS);
  expect(await gauge('report_backlog')).toBe(4);

  send.mockReset();
  await world.demo.jobs.skipTo(after(Date.now(), MINUTE_MS));
  expect(send.mock.calls.map(([entry]) => entry.state)).toEqual([
    'revoked',
    'granted',
    'granted',
    'granted',
  ]);
});

test('with the national system’s lane full, a refund and a reminder still go out', async () => {
  const [{ patient, choose }, doctorIds] = [
    await consenter(),
    await doctors(LANE_WIDTH.ehealth + 8),
  ];
  const book = async (days) => {
    const slotId = await world.slot({
      doctorId: doctorIds[0]!,
      start: after(Date.now(), days * DAY_MS),
    });
    const visit = await patient.call(api.bookVisit, { body: { slotId } });
    await payInvoice(world, patient, visit.invoiceId!);
    return visit;
  };
  const [refunded, reminded] = [await book(2), await book(3)];
  const { send, letGo } = holdReports();
  try {
    for (const doctorId of doctorIds) await choose(doctorId, true);
    await vi.waitFor(() => expect(send).toHaveBeenCalledTimes(LANE_WIDTH.ehealth), 20_000);

    await patient.call(api.cancelVisit, { params: refunded });
    const start = after(Date.now(), DAY_MS);
    await world.db
      .update(visits)
      .set({ start, end: after(start, 30 * MINUTE_MS), dueAt: new Date() })
      .where(eq(visits.id, reminded.id));

    const patience = { timeout: 20_000 };
    await expect
      .poll(() => movementsOf(world, refunded.invoiceId!), patience)
      .toEqual([5000, -5000]);
    await expect
      .poll(async () => (await patient.call(api.listNotifications)).items, patience)
      .toContainEqual(
        expect.objectContaining({ kind: 'reminder', targetRoute: `/visits/${reminded.id}` }),
      );
    expect(send).toHaveBeenCalledTimes(LANE_WIDTH.ehealth);
  } finally {
    letGo();
  }
});

test('a stopping worker waits for a saved card’s charge that a call began', async () => {
  const [patient, [doctorId]] = [await world.patient(), await doctors(1)];
  const book = async (days) => {
    const slotId = await world.slot({ doctorId, start: after(Date.now(), days * DAY_MS) });
    return (await patient.call(api.bookVisit, { body: { slotId } })).invoiceId!;
  };
  await payInvoice(world, patient, await book(2));
  const id = await book(3);
  const { bank } = context();
  const charge = bank.chargeSavedCard;
  let letGo;
  const held = new Promise((resolve) => (letGo = resolve));
  const send = vi
    .spyOn(bank, 'chargeSavedCard')
    .mockImplementation((given) => held.then(() => charge(given)));
  const paying = patient.call(api.payInvoice, { params: { id } });
  await vi.waitFor(() => expect(send).toHaveBeenCalled(), 20_000);

  const stopped = createWorker(context(), world.demo.database.pool, features).stop();
  letGo();
  await stopped;

  const [invoice] = await world.db.select().from(invoices).where(eq(invoices.id, id));
  expect(invoice!.status).toBe('paid');
  await paying;
});

test('a job that fails is retried, and its error’s text is not stored', async () => {
  const { pool } = world.demo.database;
  const handle = vi.fn().mockRejectedValue(new Outage('bank', 'Anahit'));
  const worker = createWorker(context(), pool, [
    ...features,
    { jobs: { ['test.fails' as never]: handle } },
  ]);
  await addJob(pool, 'test.fails', {}, { key: 'one' });
  await worker.startDue();
  await worker.finish();

  const { rows } = await world.db.execute(
    sql`select attempts, last_error from graphile_worker.remove_job('test.fails:one')`,
  );
  expect(rows).toEqual([{ attempts: 1, last_error: 'The job failed; see the log.' }]);
});

test.runIf(onPostgres)('a job outlives its twin being taken at the same moment', async () => {
  const { pool } = world.demo.database;
  const add = () =>
    addJob(pool, 'test.twin', {}, { key: 'one', at: after(Date.now(), 400 * DAY_MS) });
  await add();
  // As a worker does when it takes a job.
  const taker = await pool.connect();
  await taker.query(`begin;
    update graphile_worker._private_jobs set locked_at = now() where key = 'test.twin:one'`);

  const adding = add();
  const waiting = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(waiting)).rowCount, { timeout: 20_000 }).toBe(1);
  await taker.query('commit').finally(() => taker.release());
  await adding;

  const { rows } = await pool.query(
    `select locked_at from graphile_worker.jobs where key = 'test.twin:one'`,
  );
  expect(rows).toEqual([{ locked_at: null }]);
});

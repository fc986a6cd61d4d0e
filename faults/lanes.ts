// Times the work of each lane while another lane's system hangs under a load of bookings.
import { after, api, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Visit } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import { payOnPage } from '@portal/sandbox/bank/card-holder';
import { noFaults } from '@portal/sandbox/faults';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { LANE_WIDTH } from '@portal/server/platform/jobs/lanes';
import { setTimeout } from 'node:timers/promises';
import { times } from './times';

const BOOKINGS = 200;
const PROBES = 10;
/** Twice what the SMS lanes of both servers hold. */
const HANGING_TEXTS = 4 * LANE_WIDTH.sms;
const ALLOWED_DELAY_MS = 2 * SECOND_MS;
const GIVE_UP_AFTER_MS = 3 * MINUTE_MS;
/** By then each open bank order has fallen due, and the hanging lane is full. */
const FILL_MS = 4 * SECOND_MS;

type Hanging = 'ehealth' | 'bank' | 'sms' | null;
type Timings = Partial<Record<'payment' | 'refund' | 'reminder' | 'report' | 'text', number>>;

interface Booker {
  client: ApiClient;
  slotId: string;
}

interface Booked {
  client: ApiClient;
  visit: Visit;
}

async function bookers(cluster: Servers, doctorId: string, count: number): Promise<Booker[]> {
  const all = await times(count, async (position) => ({
    client: cluster.via(position, await cluster.patient()),
    slotId: await cluster.national.addSlot({
      doctorId,
      start: after(Date.now(), 3 * DAY_MS + position * HOUR_MS),
    }),
  }));
  await cluster.sync();
  return all;
}

function book(some: Booker[]): Promise<Booked[]> {
  return Promise.all(
    some.map(async ({ client, slotId }) => ({
      client,
      visit: await client.call(api.bookVisit, { body: { slotId } }),
    })),
  );
}

function openPages(some: Booked[]): Promise<string[]> {
  return Promise.all(
    some.map(async ({ client, visit }) => {
      const params = { id: visit.invoiceId ?? '' };
      return (await client.call(api.payInvoice, { params })).bankPageUrl ?? '';
    }),
  );
}

/** Milliseconds until `query` finds a row for each of these visits, which it gets as `$1`. */
async function untilAll({ pool }: Servers, some: Booked[], query: string): Promise<number> {
  const ids = some.map(({ visit }) => visit.id);
  const started = performance.now();
  const waited = (): number => Math.round(performance.now() - started);
  while ((await pool.query(query, [ids])).rowCount !== ids.length && waited() < GIVE_UP_AFTER_MS) {
    await setTimeout(20);
  }
  return waited();
}

async function timePaymentsAndRefunds(cluster: Servers, some: Booked[]): Promise<Timings> {
  const invoices = 'select from invoices where visit_id = any($1)';
  await Promise.all((await openPages(some)).map((page) => payOnPage(page)));
  const payment = await untilAll(cluster, some, `${invoices} and status = 'paid'`);
  await Promise.all(
    some.map(({ client, visit }) => client.call(api.cancelVisit, { params: visit })),
  );
  return { payment, refund: await untilAll(cluster, some, `${invoices} and refund = 'done'`) };
}

/** Makes the patients' copies old, so that their national records must be read again. */
async function ageCopies({ pool }: Servers, some: Booked[]): Promise<void> {
  await pool.query(
    `update persons set refreshed_at = now() - interval '1 hour' where id = any($1)`,
    [some.map(({ visit }) => visit.personId)],
  );
}

/** Moves the visits to 24 hours from now. */
async function timeReminders(cluster: Servers, some: Booked[]): Promise<Timings> {
  await ageCopies(cluster, some);
  await cluster.pool.query(
    `update visits set start = now() + interval '1 day', "end" = now() + interval '1 day 30 min',
       due_at = now() where id = any($1)`,
    [some.map(({ visit }) => visit.id)],
  );
  const sent = `select from notifications
    where key like 'visitNotices.dayBefore%' and right(target_route, 36)::uuid = any($1)`;
  return { reminder: await untilAll(cluster, some, sent) };
}

async function timeReports(cluster: Servers, some: Booker[]): Promise<Timings> {
  const reported =
    'select from visits where id = any($1) and report_at is null and report_lease is null';
  return { report: await untilAll(cluster, await book(some), reported) };
}

/** A doctor's cancellation is texted to the patient. */
async function cancelAs(doctor: ApiClient, some: Booked[]): Promise<void> {
  await Promise.all(some.map(({ visit }) => doctor.call(api.cancelVisit, { params: visit })));
}

async function timeTexts(cluster: Servers, doctor: ApiClient, some: Booked[]): Promise<Timings> {
  await ageCopies(cluster, some);
  await cancelAs(doctor, some);
  const accepted = `select from sms_outbox
    where params->>'visitId' = any($1) and sent_at is not null and send_lease is null`;
  return { text: await untilAll(cluster, some, accepted) };
}

async function timeLanes(cluster: Servers, hanging: Hanging): Promise<Timings> {
  const doctor = await cluster.doctor();
  const load = await bookers(cluster, doctor.doctorId, BOOKINGS + 4 * PROBES);
  const [payers, reminded, texted] = [
    await book(load.splice(0, PROBES)),
    await book(load.splice(0, PROBES)),
    await book(load.splice(0, PROBES)),
  ];
  const reported = load.splice(0, PROBES);

  if (hanging === 'ehealth') cluster.faults.ehealth = 'hang';
  const booked = await book(load);
  await openPages(booked);
  if (hanging) cluster.faults[hanging] = 'hang';
  if (hanging === 'sms') await cancelAs(doctor, booked.slice(0, HANGING_TEXTS));
  await setTimeout(FILL_MS);

  return {
    ...(await timeReminders(cluster, reminded)),
    ...(hanging !== 'bank' && (await timePaymentsAndRefunds(cluster, payers))),
    ...(hanging !== 'ehealth' && (await timeReports(cluster, reported))),
    ...(hanging !== 'sms' && (await timeTexts(cluster, doctor, texted))),
  };
}

async function onFreshServers(postgresUrl: string, hanging: Hanging): Promise<Timings> {
  const cluster = await startServers({}, postgresUrl);
  try {
    return await timeLanes(cluster, hanging);
  } finally {
    Object.assign(cluster.faults, noFaults());
    await cluster.close();
  }
}

/** True when no hanging system delayed another lane by more than is allowed. */
export async function lanesStayApart(postgresUrl: string): Promise<boolean> {
  console.log(`Milliseconds until the last of ${PROBES} is done, beside ${BOOKINGS} bookings:`);
  const calm = await onFreshServers(postgresUrl, null);
  const hung = {
    'The national system hangs': await onFreshServers(postgresUrl, 'ehealth'),
    'The bank hangs': await onFreshServers(postgresUrl, 'bank'),
    'The SMS gateway hangs': await onFreshServers(postgresUrl, 'sms'),
  };
  console.table({ 'No fault': calm, ...hung });
  return Object.values(hung)
    .flatMap((timings) => Object.entries(timings))
    .every(([work, ms]) => ms <= (calm[work as keyof Timings] ?? 0) + ALLOWED_DELAY_MS);
}

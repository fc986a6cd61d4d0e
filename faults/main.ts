// Books, pays and changes consents against two servers while everything around them fails, and then
// checks that nothing was lost. See docs/faults.md.
import { after, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Visit } from '@portal/contract';
import { startPostgres, type Postgres } from '@portal/sandbox/testing/postgres';
import { startServers, type Servers } from '@portal/sandbox/testing/servers';
import { setTimeout } from 'node:timers/promises';
import { audit, type Run } from './audit';
import { wreakHavoc, type Havoc } from './havoc';
import { lanesStayApart } from './lanes';
import { RestlessPatient } from './patient';
import { times } from './times';

const short = process.argv.includes('--short');
const lanesOnly = process.argv.includes('--lanes');
const { kills, patientCount } = short
  ? { kills: 5, patientCount: 10 }
  : { kills: 20, patientCount: 30 };
const DOCTORS = 3;
const THINKING_MS = 200;
const CATCH_UP_LIMIT_MS = 6 * MINUTE_MS;

async function setUp(cluster: Servers): Promise<Run> {
  const { national } = cluster;
  const doctorIds = await times(DOCTORS, async () => (await national.addDoctor()).doctorId);
  const doctorAt = (position: number): string => doctorIds[position % DOCTORS] ?? '';
  // So few that patients often want the same one.
  const slotIds = await times(3 * patientCount, (position) =>
    national.addSlot({
      doctorId: doctorAt(position),
      start: after(Date.now(), 3 * DAY_MS + position * HOUR_MS),
    }),
  );
  const patients = await times(
    patientCount,
    async () => new RestlessPatient(cluster, await cluster.patient(), slotIds, doctorIds),
  );

  // Each patient's 1-hour reminder falls due at another moment of the havoc.
  const dueIn = (position: number): number =>
    (20 + (position * kills * 4) / patientCount) * SECOND_MS;
  const soonSlotIds = await times(patientCount, async (position) =>
    national.addSlot({
      // These visits overlap, so each needs a doctor of its own.
      doctorId: (await national.addDoctor()).doctorId,
      price: 0,
      start: after(Date.now(), HOUR_MS + dueIn(position)),
    }),
  );
  await cluster.sync();
  const booked = await Promise.all(
    patients.map((patient, position) => patient.book(soonSlotIds[position] ?? '')),
  );
  return {
    cluster,
    patients,
    reminded: booked.filter((visit): visit is Visit => visit?.reminders.length === 1),
  };
}

async function withstand(run: Run, havoc: Promise<Havoc>): Promise<boolean> {
  const { cluster, patients, reminded } = run;
  let calm = false;
  const acting = patients.map(async (patient) => {
    while (!calm) await patient.act().then(() => setTimeout(THINKING_MS));
  });
  const { databaseCrashes, connectionDrops } = await havoc.finally(() => (calm = true));
  await Promise.all(acting);

  console.log('The faults have ended. Waiting for the servers to catch up.');
  const calmSince = Date.now();
  let broken = await audit(run);
  while (Object.values(broken).some(Boolean) && Date.now() - calmSince < CATCH_UP_LIMIT_MS) {
    await setTimeout(2 * SECOND_MS);
    broken = await audit(run);
  }
  broken['Servers that ended by themselves'] = cluster.servers.filter(
    (server) => !server.running(),
  ).length;

  const total = (of: (patient: RestlessPatient) => number): number =>
    patients.reduce((sum, patient) => sum + of(patient), 0);
  const ledger = cluster.bank.ledger();
  console.table({
    'Servers killed': kills,
    'Database crashes': databaseCrashes,
    'Drops of all connections': connectionDrops,
    'Writes acknowledged': total(({ acknowledged }) => acknowledged),
    'Calls that failed or got no answer': total(({ unanswered }) => unanswered),
    'Of those, answered 500': total(({ internalErrors }) => internalErrors),
    'Visits booked': total(({ visits }) => visits.size),
    Charges: ledger.filter(({ kind }) => kind === 'charge').length,
    Refunds: ledger.filter(({ kind }) => kind === 'refund').length,
    'Reminders due': reminded.length,
    'Seconds to catch up': Math.round((Date.now() - calmSince) / SECOND_MS),
    ...broken,
  });
  return !Object.values(broken).some(Boolean) && ledger.length > 0 && reminded.length > 0;
}

async function losesNothing(postgres: Postgres): Promise<boolean> {
  const cluster = await startServers({}, postgres.url);
  try {
    const run = await setUp(cluster);
    console.log(`${patientCount} patients are acting while the servers are killed ${kills} times.`);
    return await withstand(run, wreakHavoc(cluster, postgres, kills));
  } finally {
    await cluster.close().catch(console.error);
  }
}

const postgres = await startPostgres();
const results: boolean[] = [];
try {
  // It compares timings, which the short run's busy machine would blur.
  if (lanesOnly || !short) results.push(await lanesStayApart(postgres.url));
  if (!lanesOnly) results.push(await losesNothing(postgres));
} finally {
  await postgres.remove();
}
process.exit(results.every(Boolean) ? 0 : 1);

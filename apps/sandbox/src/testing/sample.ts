import { after, api, DAY_MS, MINUTE_MS } from '@portal/contract';
import type { Database } from '@portal/server/db/database';
import { migrate } from '@portal/server/db/migrate';
import { createLog } from '@portal/server/platform/log';
import type { Settings } from '@portal/server/platform/config/settings';
import { createPortal } from '@portal/server/portal';
import { runMainJob } from './main-job';
import type { World } from './open-world';
import { payInvoice } from './paying';
import { diagnosis, putResources, setPrivate, share } from './sharing';

/** Makes one of everything that users store, and gives the addresses that read it back. */
export async function fillWithSample(world: World) {
  const [patient, doctor] = [await world.patient({ firstName: 'Տաթևիկ' }), await world.doctor()];
  const { visit } = await runMainJob(world, patient, doctor);
  const slotId = await world.slot({
    doctorId: doctor.doctorId,
    start: after(Date.now(), 3 * DAY_MS),
  });
  const refunded = await patient.call(api.bookVisit, { body: { slotId } });
  await payInvoice(world, patient, refunded.invoiceId!);
  await patient.call(api.cancelVisit, { params: refunded });
  const until = '2099-05-10';
  await patient.call(api.setConsent, {
    body: { granteeType: 'facility', granteeId: doctor.facilityId, granted: true, until },
  });
  await doctor.call(api.requestAccess, { params: visit });
  await share(patient, visit, { parts: ['allergies', 'complaint'] });
  await putResources(world.origin, [diagnosis(patient.personId, 'Migraine')]);
  await setPrivate(patient, 'Migraine');
  const { items: lines } = await patient.call(api.listAccessLog, { query: {} });
  const line = lines.find(({ kind }) => kind === 'read')!;
  await patient.call(api.sendAccessProblem, { params: line, body: { text: 'Ո՞վ է սա' } });
  const colleague = await world.doctor();
  const soon = { doctorId: colleague.doctorId, start: after(Date.now(), 10 * MINUTE_MS), price: 0 };
  const called = await patient.call(api.bookVisit, { body: { slotId: await world.slot(soon) } });
  await patient.call(api.enterRoom, { params: called, body: {} });
  await colleague.call(api.readCallNumber, { params: called });
  await world.settle();

  const lists = ['visits', 'invoices', 'cards', 'consents', 'access-log', 'notifications'];
  const details = [
    `visits/${visit.id}`,
    `visits/${visit.id}/complaint`,
    `access-log/${line.id}/problem`,
  ];
  const paths = [...lists, 'me/devices', ...details].map((path) => `/api/${path}`);
  return { token: patient.accessToken!, paths };
}

/** What a portal started on this database answers at each address. It runs no jobs. */
export async function repliesFrom(
  database: Database,
  settings: Settings,
  { token, paths }: { token: string; paths: string[] },
) {
  await migrate(database);
  const { app, close } = await createPortal({ database, settings, log: createLog('error') });
  const replies: Record<string, unknown> = {};
  for (const url of paths) {
    const reply = await app.inject({ url, headers: { authorization: `Bearer ${token}` } });
    if (reply.statusCode !== 200) throw new Error(`${url} answered ${reply.body}`);
    replies[url] = reply.json();
  }
  await close();
  return replies;
}

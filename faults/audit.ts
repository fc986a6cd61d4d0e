import type { Appointment, Consent, Invoice, Slot } from '@medplum/fhirtypes';
import type { Visit } from '@portal/contract';
import type { Servers } from '@portal/sandbox/testing/servers';
import {
  bankOrders,
  consents,
  invoices,
  notifications,
  slots,
  visits,
} from '@portal/server/db/tables/index';
import { reportIdOf, type Report } from '@portal/server/gateways/ehealth/reporting/own-reports';
import { eq } from 'drizzle-orm';
import type { RestlessPatient } from './patient';

export interface Run {
  cluster: Servers;
  patients: RestlessPatient[];
  /** Visits whose last reminder fell due during the run. */
  reminded: Visit[];
}

const LUMA_PER_AMD = 100;

function count<Item>(items: Item[], isWrong: (item: Item) => boolean): number {
  return items.filter(isWrong).length;
}

async function lostWrites({ cluster: { db }, patients }: Run): Promise<number> {
  const stored = new Map((await db.select().from(visits)).map((visit) => [visit.id, visit]));
  const paid = new Set(
    (await db.select().from(invoices).where(eq(invoices.status, 'paid'))).map(({ id }) => id),
  );
  const choices = await db.select().from(consents);
  const told = patients.flatMap((patient) => [...patient.visits.values()]);
  const lostChoices = patients.map(({ user, grantedByDoctorId }) =>
    count([...grantedByDoctorId], ([doctorId, granted]) => {
      const row = choices.find(
        ({ personId, granteeId }) => personId === user.personId && granteeId === doctorId,
      );
      return row?.state !== (granted ? 'granted' : 'revoked');
    }),
  );
  return (
    Math.abs(stored.size - told.length) +
    count(
      told,
      ({ id, status, slotId }) =>
        stored.get(id)?.status !== status || stored.get(id)?.slotId !== slotId,
    ) +
    count(
      patients.flatMap(({ paidInvoiceIds }) => [...paidInvoiceIds]),
      (id) => !paid.has(id),
    ) +
    lostChoices.reduce((sum, lost) => sum + lost, 0)
  );
}

async function wronglyHeldSlots({ cluster: { db } }: Run): Promise<number> {
  const booked = await db.select().from(visits).where(eq(visits.status, 'booked'));
  return count(
    await db.select().from(slots),
    ({ id, taken }) => count(booked, ({ slotId }) => slotId === id) !== Number(taken),
  );
}

async function wronglyClaimedSlots({ cluster: { national } }: Run): Promise<number> {
  const live = await national.search<Appointment>('Appointment?status=booked');
  return count(
    await national.search<Slot>('Slot'),
    ({ id, status }) =>
      count(live, ({ slot }) => slot?.[0]?.reference === `Slot/${id}`) !==
      Number(status === 'busy'),
  );
}

async function unbalancedInvoices({ cluster: { db, bank } }: Run): Promise<number> {
  const invoiceOfOrder = new Map(
    (await db.select().from(bankOrders)).map((order) => [order.bankOrderId, order.invoiceId]),
  );
  const netLuma = new Map<string | undefined, number>();
  for (const { orderId, kind, amountLuma } of bank.ledger()) {
    const invoiceId = invoiceOfOrder.get(orderId);
    netLuma.set(
      invoiceId,
      (netLuma.get(invoiceId) ?? 0) + (kind === 'charge' ? amountLuma : -amountLuma),
    );
  }
  const rows = await db.select().from(invoices).innerJoin(visits, eq(visits.id, invoices.visitId));
  const unbalanced = count(rows, ({ invoices: invoice, visits: visit }) => {
    const owedAmd = invoice.status === 'paid' && visit.status === 'booked' ? invoice.amountAmd : 0;
    return (
      (netLuma.get(invoice.id) ?? 0) !== owedAmd * LUMA_PER_AMD || invoice.refund === 'pending'
    );
  });
  return unbalanced + Number(Boolean(netLuma.get(undefined)));
}

async function wrongReminders({ cluster: { db }, reminded }: Run): Promise<number> {
  const sent = await db.select().from(notifications).where(eq(notifications.kind, 'reminder'));
  return count(
    reminded,
    ({ id }) => count(sent, ({ targetRoute }) => targetRoute.includes(id)) !== 1,
  );
}

async function outdatedReports({ cluster: { db, national }, patients }: Run): Promise<number> {
  const appointments = new Map(
    (await national.search<Appointment>('Appointment')).map((one) => [reportIdOf(one), one]),
  );
  const bills = new Map(
    (await national.search<Invoice>('Invoice')).map((one) => [
      reportIdOf(one),
      one.extension?.[0]?.valueCode,
    ]),
  );
  let outdated = count(await db.select().from(visits), ({ id, status, slotId }) => {
    const appointment = appointments.get(id);
    return appointment?.status !== status || appointment?.slot?.[0]?.reference !== `Slot/${slotId}`;
  });
  outdated += count(await db.select().from(invoices), ({ id, refund, voidedAt, status }) => {
    const reported = bills.get(id);
    if (refund || voidedAt) return reported !== (refund ? 'refunded' : 'voided');
    return !reported || (reported === 'paid') !== (status === 'paid');
  });
  for (const { user, grantedByDoctorId } of patients) {
    const reported = await national.search<Consent>(`Consent?patient=Patient/${user.personId}`);
    outdated += count([...grantedByDoctorId], ([doctorId, granted]) => {
      const consent = reported.find(({ provision }) =>
        provision?.actor?.[0]?.reference.reference?.endsWith(`/${doctorId}`),
      );
      return consent?.provision?.type !== (granted ? 'permit' : 'deny');
    });
  }
  return outdated;
}

async function doubledReports({ cluster: { national } }: Run): Promise<number> {
  const types = ['Appointment', 'Consent', 'Invoice'];
  const reports = await Promise.all(types.map((type) => national.search<Report>(type)));
  const ids = reports.flat().map(reportIdOf);
  return ids.length - new Set(ids).size;
}

/** How many things break each promise. All are zero once the servers have caught up. */
export async function audit(run: Run): Promise<Record<string, number>> {
  return {
    'Acknowledged writes missing': await lostWrites(run),
    'Slots held twice, or by nobody':
      (await wronglyHeldSlots(run)) + (await wronglyClaimedSlots(run)),
    'Invoices out of balance with the bank': await unbalancedInvoices(run),
    'Reminders missing or repeated': await wrongReminders(run),
    'Reports behind in the national system': await outdatedReports(run),
    'Reports doubled': await doubledReports(run),
  };
}

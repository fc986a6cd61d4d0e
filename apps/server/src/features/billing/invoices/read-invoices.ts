import { type api, type Invoice, type Page, type ParsedRequestOf } from '@portal/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import { hiddenFromPlanner } from '../../../db/batch';
import { statement, type Db } from '../../../db/database';
import { bankOrders, doctors, facilities, invoices, persons, visits } from '../../../db/tables';
import type { OrderRow } from '../../../db/tables/billing';
import type { Context, PatientCaller } from '../../../platform/context';
import { found } from '../../../platform/errors';
import {
  InstantAndId,
  keyset,
  LOWEST_ID,
  pageLimit,
  readPage,
} from '../../../platform/http/paging';
import { actedForIds, actFor } from '../../people';
import { presentInvoice, type InvoiceView } from './present';

type ViewRow = Omit<InvoiceView, 'orders'> & { order: OrderRow | null };
type ViewQuery = (db: Db) => { execute(values: Record<string, unknown>): Promise<ViewRow[]> };

const newestFirst = keyset('desc', invoices.createdAt, invoices.id);

function viewQuery(name: string, which: SQL): ViewQuery {
  const { serviceType, serviceCode, serviceName, start, end } = visits;
  return statement((db) =>
    db
      .select({
        invoice: invoices,
        visit: { serviceType, serviceCode, serviceName, start, end },
        patient: { firstName: persons.firstName, lastName: persons.lastName },
        doctorName: doctors.name,
        facilityName: facilities.name,
        order: bankOrders,
      })
      .from(invoices)
      .innerJoin(visits, eq(visits.id, invoices.visitId))
      .innerJoin(persons, eq(persons.id, invoices.personId))
      .innerJoin(doctors, eq(doctors.id, visits.doctorId))
      .innerJoin(facilities, eq(facilities.id, visits.facilityId))
      .leftJoin(bankOrders, eq(bankOrders.invoiceId, invoices.id))
      .where(which)
      .orderBy(...newestFirst.order, bankOrders.createdAt)
      .prepare(name),
  );
}

/** One short index scan for each person, however many invoices they have. */
function pageQuery(name: string, filter: SQL): ViewQuery {
  return viewQuery(
    `list_invoices_${name}`,
    sql`${invoices.id} = any(array(
      select newest.id from unnest(${hiddenFromPlanner('personIds', 'text[]')}) as person, lateral (
        select id, created_at from ${invoices}
        where person_id = person and ${filter} and ${newestFirst.beyondCursor}
        order by created_at desc, id desc limit ${pageLimit}
      ) as newest
      order by newest.created_at desc, newest.id desc limit ${pageLimit}))`,
  );
}

const findInvoice = viewQuery('read_invoice', eq(invoices.id, sql.placeholder('id')));
const findPage = {
  all: pageQuery('all', sql`true`),
  unpaid: pageQuery('unpaid', sql`status <> 'paid' and voided_at is null`),
  paid: pageQuery('paid', sql`status = 'paid'`),
};

function toViews(rows: ViewRow[]): InvoiceView[] {
  const views = new Map<string, InvoiceView>();
  for (const { order, ...row } of rows) {
    const view = views.get(row.invoice.id) ?? { ...row, orders: [] };
    views.set(row.invoice.id, view);
    if (order) view.orders.push(order);
  }
  return [...views.values()];
}

export async function readInvoice(db: Db, id: string): Promise<InvoiceView> {
  return found(toViews(await findInvoice(db).execute({ id }))[0]);
}

/** An invoice of the caller, or of someone they act for. */
export async function readOwnInvoice(
  context: Context,
  caller: PatientCaller,
  id: string,
): Promise<InvoiceView> {
  const view = await readInvoice(context.db, id);
  await actFor(context, caller, view.invoice.personId, 'visits');
  return view;
}

export async function getInvoice(
  context: Context,
  caller: PatientCaller,
  id: string,
): Promise<Invoice> {
  return presentInvoice(await readOwnInvoice(context, caller, id), caller, new Date());
}

export async function listInvoices(
  context: Context,
  caller: PatientCaller,
  { personId, scope, status, ...paging }: ParsedRequestOf<typeof api.listInvoices>['query'],
): Promise<Page<Invoice>> {
  const personIds =
    scope === 'everyone' && !personId
      ? await actedForIds(context, caller, 'visits')
      : [await actFor(context, caller, personId, 'visits')];
  const query = findPage[status ?? 'all'](context.db);
  const now = new Date();
  return readPage(paging, {
    key: InstantAndId,
    first: ['infinity', LOWEST_ID],
    keyOf: ({ invoice }: InvoiceView) => [invoice.createdAt, invoice.id],
    read: async (page) => toViews(await query.execute({ personIds, ...page })),
    present: (view) => presentInvoice(view, caller, now),
  });
}

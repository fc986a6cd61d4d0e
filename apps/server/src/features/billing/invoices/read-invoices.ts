import { type api, type Invoice, type Page, type ParsedRequestOf } from '@portal/contract';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { hiddenFromPlanner } from '../../../db/batch';
import { statement, type Db } from '../../../db/database';
import { jsonRow, jsonRows } from '../../../db/json-rows';
import { bankOrders, doctors, facilities, invoices, persons, visits } from '../../../db/tables';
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

type ViewQuery = (db: Db) => { execute(values: Record<string, unknown>): Promise<InvoiceView[]> };

const newestFirst = keyset('desc', invoices.createdAt, invoices.id);

function viewQuery(name: string, which: SQL): ViewQuery {
  const { serviceType, serviceCode, serviceName, start, end } = visits;
  return statement((db) =>
    db
      .select({
        invoice: jsonRow(getTableColumns(invoices)),
        visit: jsonRow({ serviceType, serviceCode, serviceName, start, end }),
        patient: jsonRow({ firstName: persons.firstName, lastName: persons.lastName }),
        doctorName: doctors.name,
        facilityName: facilities.name,
        orders: jsonRows(
          getTableColumns(bankOrders),
          sql`from ${bankOrders} where ${bankOrders.invoiceId} = ${invoices.id}
            order by ${bankOrders.createdAt}`,
        ),
      })
      .from(invoices)
      .innerJoin(visits, eq(visits.id, invoices.visitId))
      .innerJoin(persons, eq(persons.id, invoices.personId))
      .innerJoin(doctors, eq(doctors.id, visits.doctorId))
      .innerJoin(facilities, eq(facilities.id, visits.facilityId))
      .where(which)
      .orderBy(...newestFirst.order)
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

export async function readInvoice(db: Db, id: string): Promise<InvoiceView> {
  const [view] = await findInvoice(db).execute({ id });
  return found(view);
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
    read: (page) => query.execute({ personIds, ...page }),
    present: (view) => presentInvoice(view, caller, now),
  });
}

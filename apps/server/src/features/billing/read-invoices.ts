import {
  PortalId,
  type api,
  type Invoice,
  type Page,
  type ParsedRequestOf,
} from '@portal/contract';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { unseen } from '../../db/batch';
import { statement, type Db } from '../../db/database';
import { bankOrders, doctors, facilities, invoices, persons, visits } from '../../db/tables';
import type { OrderRow } from '../../db/tables/billing';
import type { Context, PatientCaller } from '../../platform/context';
import { found } from '../../platform/errors';
import { CursorInstant, readCursor, toPage } from '../../platform/paging';
import { actedForIds, actFor } from '../people/acting';
import { followClosely } from './follow-order';
import { attemptOf } from './orders';
import { presentInvoice, type InvoiceView } from './present';

type ViewRow = Omit<InvoiceView, 'orders'> & { order: OrderRow | null };
type ViewQuery = (db: Db) => { execute(values: Record<string, unknown>): Promise<ViewRow[]> };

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
      .orderBy(desc(invoices.createdAt), desc(invoices.id), bankOrders.createdAt)
      .prepare(name),
  );
}

/** One short index scan for each person, however many invoices they have. */
function pageQuery(name: string, filter: SQL): ViewQuery {
  const limit = unseen('limit', 'int');
  return viewQuery(
    `list_invoices_${name}`,
    sql`${invoices.id} = any(array(
      select newest.id from unnest(${unseen('personIds', 'text[]')}) as person, lateral (
        select id, created_at from ${invoices}
        where person_id = person and ${filter} and (created_at, id) <
          (${sql.placeholder('beforeAt')}::timestamptz, ${sql.placeholder('beforeId')}::uuid)
        order by created_at desc, id desc limit ${limit}
      ) as newest
      order by newest.created_at desc, newest.id desc limit ${limit}))`,
  );
}

const findInvoice = viewQuery('read_invoice', eq(invoices.id, sql.placeholder('id')));
const findPage = {
  all: pageQuery('all', sql`true`),
  unpaid: pageQuery('unpaid', sql`status <> 'paid' and voided_at is null`),
  paid: pageQuery('paid', sql`status = 'paid'`),
};

const Cursor = z.tuple([CursorInstant, PortalId]);
const FIRST_PAGE = { beforeAt: 'infinity', beforeId: '00000000-0000-0000-0000-000000000000' };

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
  const view = await readOwnInvoice(context, caller, id);
  const own = attemptOf(view.orders, caller);
  if (own) await followClosely(context, own);
  return presentInvoice(view, caller, new Date());
}

export async function listInvoices(
  context: Context,
  caller: PatientCaller,
  { personId, scope, status, cursor, limit }: ParsedRequestOf<typeof api.listInvoices>['query'],
): Promise<Page<Invoice>> {
  const personIds =
    scope === 'everyone' && !personId
      ? await actedForIds(context, caller, 'visits')
      : [await actFor(context, caller, personId, 'visits')];
  const last = readCursor(cursor, Cursor);
  const before = last ? { beforeAt: last[0].toISOString(), beforeId: last[1] } : FIRST_PAGE;
  const query = findPage[status ?? 'all'](context.db);
  const views = toViews(await query.execute({ personIds, ...before, limit: limit + 1 }));
  const now = new Date();
  return toPage(
    views,
    limit,
    ({ invoice }) => [invoice.createdAt, invoice.id],
    (view) => presentInvoice(view, caller, now),
  );
}

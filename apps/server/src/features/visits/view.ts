import { eq, getTableColumns, sql } from 'drizzle-orm';
import { isAskedFor, lookUp } from '../../db/batch';
import { statement, type Db } from '../../db/database';
import { jsonRow } from '../../db/json-rows';
import { together } from '../../db/pipeline';
import {
  complaints,
  consultations,
  doctors,
  facilities,
  invoices,
  persons,
  visits,
  type ConsultationRow,
  type InvoiceRow,
  type PersonRow,
  type VisitRow,
} from '../../db/tables';
import type { Doctor, Facility } from '@portal/contract';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { found } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { lockOwner } from '../people';

/** A visit with all that is shown beside it. */
export interface VisitView {
  visit: VisitRow;
  patient: Pick<PersonRow, 'firstName' | 'lastName' | 'birthDate' | 'sex'>;
  doctor: Doctor & { active: boolean };
  facility: Facility;
  invoice: Pick<InvoiceRow, 'id' | 'status' | 'paidAt' | 'failedAt' | 'voidedAt' | 'refund'> | null;
  complaintId: string | null;
  /** Null until somebody enters the room or the doctor takes the number. */
  consultation: ConsultationRow | null;
}

export const doctorColumns = {
  id: doctors.id,
  name: doctors.name,
  specialty: doctors.specialty,
  specialtyCode: doctors.specialtyCode,
  facilityId: doctors.facilityId,
  active: doctors.active,
};

export const facilityColumns = {
  id: facilities.id,
  name: facilities.name,
  city: facilities.city,
  address: facilities.address,
};

const { firstName, lastName, birthDate, sex } = persons;
const { status, paidAt, failedAt, voidedAt, refund } = invoices;

/** Subqueries, unlike joins, leave the planner no choice that could read more than the page. */
const viewFields = {
  visit: jsonRow(getTableColumns(visits)),
  patient: jsonRow(
    { firstName, lastName, birthDate, sex },
    sql`from ${persons} where ${persons.id} = ${visits.personId}`,
  ),
  doctor: jsonRow(doctorColumns, sql`from ${doctors} where ${doctors.id} = ${visits.doctorId}`),
  facility: jsonRow(
    facilityColumns,
    sql`from ${facilities} where ${facilities.id} = ${visits.facilityId}`,
  ),
  invoice: jsonRow(
    { id: invoices.id, status, paidAt, failedAt, voidedAt, refund },
    sql`from ${invoices} where ${invoices.visitId} = ${visits.id}`,
  ),
  complaintId: sql<string | null>`(select id from ${complaints} where visit_id = visits.id)`,
  consultation: jsonRow(
    getTableColumns(consultations),
    sql`from ${consultations} where ${consultations.visitId} = ${visits.id}`,
  ),
};

export interface ViewStatement {
  execute(values: Record<string, unknown>): Promise<VisitView[]>;
}

/** A prepared read of visits, which `narrow` gives its conditions and order. */
export function viewStatement(
  name: string,
  narrow: (query: PgSelect) => unknown,
): (db: Db) => ViewStatement {
  return statement((db) => {
    const query = db.select(viewFields).from(visits).$dynamic();
    narrow(query);
    return query.prepare(name);
  });
}

const viewById = viewStatement('view_visit', (query) =>
  query.where(eq(visits.id, sql.placeholder('visitId'))),
);

export async function readView(db: Db, visitId: string): Promise<VisitView> {
  const [view] = await viewById(db).execute({ visitId });
  return found(view);
}

const viewsById = lookUp(
  viewStatement('view_visits', (query) => query.where(isAskedFor(visits.id))),
  ({ visit }) => visit.id,
);

/** `readView` for the start of a request: those that arrive together share a query. */
export async function lookUpView(db: Db, visitId: string): Promise<VisitView> {
  return found(await viewsById(db, visitId.toLowerCase()));
}

/** Reads a visit again under its person's lock, which keeps it and its invoice as they are. */
export async function lockView(
  tx: Tx,
  { id, personId }: Pick<VisitRow, 'id' | 'personId'>,
): Promise<VisitView> {
  const [owner, view] = await together([lockOwner(tx, personId), readView(tx.db, id)]);
  // A merge, or the undoing of one, may have given the visit to somebody else.
  const wasLocked = owner.id === personId && view.visit.personId === personId;
  return wasLocked ? view : lockView(tx, view.visit);
}

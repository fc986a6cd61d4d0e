import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../db/database';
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

export interface ViewStatement {
  execute(values: Record<string, unknown>): Promise<VisitView[]>;
}

/** A prepared read of visits, which `narrow` gives its conditions and order. */
export function viewStatement(
  name: string,
  narrow: (query: PgSelect) => unknown,
): (db: Db) => ViewStatement {
  return statement((db) => {
    const query = db
      .select({
        visit: visits,
        patient: {
          firstName: persons.firstName,
          lastName: persons.lastName,
          birthDate: persons.birthDate,
          sex: persons.sex,
        },
        doctor: doctorColumns,
        facility: facilityColumns,
        invoice: {
          id: invoices.id,
          status: invoices.status,
          paidAt: invoices.paidAt,
          failedAt: invoices.failedAt,
          voidedAt: invoices.voidedAt,
          refund: invoices.refund,
        },
        complaintId: complaints.id,
        consultation: consultations,
      })
      .from(visits)
      .innerJoin(persons, eq(persons.id, visits.personId))
      .innerJoin(doctors, eq(doctors.id, visits.doctorId))
      .innerJoin(facilities, eq(facilities.id, visits.facilityId))
      .leftJoin(invoices, eq(invoices.visitId, visits.id))
      .leftJoin(complaints, eq(complaints.visitId, visits.id))
      .leftJoin(consultations, eq(consultations.visitId, visits.id))
      .$dynamic();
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

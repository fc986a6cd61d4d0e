import { fullName, NationalIdInput, normalizePhone, PortalId } from '@portal/contract';
import { and, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import {
  associations,
  bankOrders,
  devices,
  invoices,
  persons,
  users,
  visits,
  type InvoiceRow,
  type OrderRow,
  type UserRow,
  type VisitRow,
} from '../../db/tables';

const MAX_PAYMENTS = 20;

export interface FoundAccount {
  user: UserRow;
  /** Null unless it is linked to a patient. */
  name: string | null;
  deviceCount: number;
}

/** It names no doctor, clinic or service, which would say something about the patient's health. */
export interface FoundPayment {
  invoice: InvoiceRow;
  visit: Pick<VisitRow, 'start' | 'status' | 'cancelReason'>;
  patientName: string;
  orders: OrderRow[];
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

async function findAccounts(db: Db, userIds: string[]): Promise<FoundAccount[]> {
  const rows = await db
    .select({
      user: users,
      person: { firstName: persons.firstName, lastName: persons.lastName },
      deviceCount: db.$count(devices, eq(devices.userId, users.id)),
    })
    .from(users)
    .leftJoin(persons, eq(persons.id, users.personId))
    .where(inArray(users.id, userIds));
  return rows.map(({ person, ...account }) => ({ ...account, name: person && fullName(person) }));
}

async function findPayments(db: Db, invoiceIds: string[]): Promise<FoundPayment[]> {
  const rows = await db
    .select({
      invoice: invoices,
      visit: { start: visits.start, status: visits.status, cancelReason: visits.cancelReason },
      patient: { firstName: persons.firstName, lastName: persons.lastName },
    })
    .from(invoices)
    .innerJoin(visits, eq(visits.id, invoices.visitId))
    .innerJoin(persons, eq(persons.id, invoices.personId))
    .where(inArray(invoices.id, invoiceIds))
    .orderBy(desc(invoices.createdAt))
    .limit(MAX_PAYMENTS);
  const orders = await db
    .select()
    .from(bankOrders)
    .where(inArray(bankOrders.invoiceId, idsOf(rows.map(({ invoice }) => invoice))))
    .orderBy(bankOrders.createdAt);
  return rows.map(({ invoice, visit, patient }) => ({
    invoice,
    visit,
    patientName: fullName(patient),
    orders: orders.filter(({ invoiceId }) => invoiceId === invoice.id),
  }));
}

/** An order's number at the bank is its id without the hyphens. */
function readId(typed: string): string[] {
  const id = typed.replace(/^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/, '$1-$2-$3-$4-$5');
  return PortalId.safeParse(id).success ? [id] : [];
}

/**
 * Reads what was typed in every way that fits: a phone, a national ID, a receipt's reference, or the
 * id of an account, visit, invoice or order. A person's payments include those of their dependants.
 */
export async function find(
  db: Db,
  typed: string,
): Promise<{ accounts: FoundAccount[]; payments: FoundPayment[] }> {
  const text = typed.trim();
  const ids = readId(text);
  const phones = [normalizePhone(text) ?? []].flat();
  const nationalIds = [NationalIdInput.safeParse(text).data ?? []].flat();

  const people = await db
    .select({ id: persons.id })
    .from(persons)
    .where(inArray(persons.nationalId, nationalIds));
  const holders = await db
    .select({ id: users.id, personId: users.personId })
    .from(users)
    .where(
      sql`${inArray(users.id, ids)} or ${inArray(users.phone, phones)}
        or ${inArray(users.personId, idsOf(people))}`,
    );
  const personIds = [...idsOf(people), ...holders.flatMap(({ personId }) => personId ?? [])];
  const dependants = await db
    .select({ id: associations.personId })
    .from(associations)
    .where(inArray(associations.guardianPersonId, personIds));

  const paidByHolders = and(inArray(bankOrders.userId, idsOf(holders)), isNotNull(bankOrders.card));
  const orders = await db
    .select({ id: bankOrders.invoiceId })
    .from(bankOrders)
    .where(
      sql`${inArray(bankOrders.id, ids)} or ${eq(bankOrders.reference, text)} or ${paidByHolders}`,
    );
  const billed = await db
    .select({ id: invoices.id })
    .from(invoices)
    .where(
      sql`${inArray(invoices.id, ids)} or ${inArray(invoices.visitId, ids)}
        or ${inArray(invoices.personId, [...personIds, ...idsOf(dependants)])}`,
    );

  return {
    accounts: await findAccounts(db, idsOf(holders)),
    payments: await findPayments(db, idsOf([...orders, ...billed])),
  };
}

import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { placeholdersOf } from '../../db/placeholders';
import { visits, type VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { firstDueOf, type BilledVisit } from './schedule';

// prettier-ignore
const INSERTED = [
  'id', 'personId', 'slotId', 'doctorId', 'facilityId', 'serviceType', 'serviceCode', 'serviceName',
  'start', 'end', 'status', 'priceAmd', 'bookedByUserId', 'callTakerUserId', 'idempotencyKey',
  'createdAt', 'reportAt', 'dueAt',
] as const;

// prettier-ignore
const CHANGEABLE = [
  'status', 'cancelReason', 'slotId', 'facilityId', 'formerSlots', 'start', 'end', 'movedAt',
] as const;

const insert = statement((db) =>
  db.insert(visits).values(placeholdersOf(visits, INSERTED)).prepare('insert_visit'),
);

const update = statement((db) =>
  db
    .update(visits)
    .set({
      ...placeholdersOf(visits, [...CHANGEABLE, 'delayMinutes', 'closedAt', 'reportAt', 'dueAt']),
      // A report confirms a visit without taking its person's lock.
      confirmed: sql`${visits.confirmed} and ${visits.slotId} = ${sql.placeholder('slotId')}`,
    })
    .where(eq(visits.id, sql.placeholder('id')))
    .prepare('update_visit'),
);

export function publishVisit(tx: Tx, { id, personId, doctorId }: VisitRow): void {
  tx.publish([`person:${personId}`, `doctor:${doctorId}`], { kind: 'visit', id });
}

/** A visit gives its doctor access, so the consents that the patient sees change with it. */
function announce(tx: Tx, visit: VisitRow): void {
  publishVisit(tx, visit);
  tx.publish([`person:${visit.personId}`], { kind: 'consent', id: visit.personId });
}

export async function insertVisit(tx: Tx, visit: VisitRow): Promise<void> {
  const invoice = visit.priceAmd > 0 ? ({ status: 'unpaid' } as const) : null;
  const dueAt = firstDueOf({ visit, invoice });
  await insert(tx.db).execute({ ...visit, reportAt: visit.createdAt, dueAt });
  announce(tx, visit);
}

type Changes = Partial<Pick<VisitRow, (typeof CHANGEABLE)[number]>>;

/** Closes or moves a visit that was read under its person's lock. */
export async function updateVisit(
  tx: Tx,
  billed: BilledVisit,
  changes: Changes,
): Promise<VisitRow> {
  const { visit } = billed;
  const now = new Date();
  const changed = { ...visit, ...changes };
  if (changed.status !== visit.status) changed.closedAt = now;
  if (changed.slotId !== visit.slotId)
    Object.assign(changed, { delayMinutes: 0, confirmed: false });
  const dueAt = changed.status === 'booked' ? firstDueOf({ ...billed, visit: changed }) : null;
  await update(tx.db).execute({ ...changed, reportAt: now, dueAt });
  announce(tx, changed);
  tx.publish([`doctor:${visit.doctorId}`], { kind: 'record', id: visit.id });
  return changed;
}

/** For what neither the national system nor the visit's due work depends on. It needs the same lock. */
export async function updateArrangements(
  tx: Tx,
  visit: VisitRow,
  changes: Partial<Pick<VisitRow, 'delayMinutes' | 'callTakerUserId'>>,
): Promise<VisitRow> {
  await tx.db.update(visits).set(changes).where(eq(visits.id, visit.id));
  publishVisit(tx, visit);
  return { ...visit, ...changes };
}

import { after } from '@portal/contract';
import { eq, sql } from 'drizzle-orm';
import { statement } from '../../db/database';
import { visits, type VisitRow } from '../../db/tables';
import type { Tx } from '../../platform/transaction';
import { nextDueOf } from './schedule';

const value = (name: keyof typeof visits.$inferSelect): ReturnType<typeof sql.placeholder> =>
  sql.placeholder(name);

const insert = statement((db) =>
  db
    .insert(visits)
    .values({
      id: value('id'),
      personId: value('personId'),
      slotId: value('slotId'),
      doctorId: value('doctorId'),
      facilityId: value('facilityId'),
      serviceType: value('serviceType'),
      serviceCode: value('serviceCode'),
      serviceName: value('serviceName'),
      start: value('start'),
      end: value('end'),
      status: value('status'),
      priceAmd: value('priceAmd'),
      bookedByUserId: value('bookedByUserId'),
      callTakerUserId: value('callTakerUserId'),
      idempotencyKey: value('idempotencyKey'),
      createdAt: value('createdAt'),
      reportAt: value('createdAt'),
      dueAt: sql`${value('dueAt')}`,
    })
    .prepare('insert_visit'),
);

const update = statement((db) =>
  db
    .update(visits)
    .set({
      status: sql`${value('status')}`,
      cancelReason: sql`${value('cancelReason')}`,
      slotId: sql`${value('slotId')}`,
      facilityId: sql`${value('facilityId')}`,
      formerSlots: sql`${value('formerSlots')}`,
      // A report confirms a visit without taking its person's lock.
      confirmed: sql`${visits.confirmed} and ${visits.slotId} = ${value('slotId')}`,
      start: sql`${value('start')}`,
      end: sql`${value('end')}`,
      movedAt: sql`${value('movedAt')}`,
      delayMinutes: sql`${value('delayMinutes')}`,
      closedAt: sql`${value('closedAt')}`,
      reportAt: sql`${value('reportAt')}`,
      dueAt: sql`${value('dueAt')}`,
    })
    .where(eq(visits.id, value('id')))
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
  // A reminder that is due at the very moment of booking is still sent.
  const dueAt = nextDueOf({ visit, invoice }, after(visit.createdAt, -1));
  await insert(tx.db).execute({ ...visit, dueAt });
  announce(tx, visit);
}

type Changes = Partial<
  Pick<
    VisitRow,
    | 'status'
    | 'cancelReason'
    | 'slotId'
    | 'facilityId'
    | 'formerSlots'
    | 'start'
    | 'end'
    | 'movedAt'
  >
>;

/** `visit` must have been read under its person's lock. */
export async function updateVisit(tx: Tx, visit: VisitRow, changes: Changes): Promise<VisitRow> {
  const now = new Date();
  const changed = { ...visit, ...changes };
  if (changed.status !== visit.status) changed.closedAt = now;
  if (changed.slotId !== visit.slotId)
    Object.assign(changed, { delayMinutes: 0, confirmed: false });
  // Being due at once has the visit's next moment worked out anew.
  const dueAt = changed.status === 'booked' ? now : null;
  await update(tx.db).execute({
    ...changed,
    formerSlots: JSON.stringify(changed.formerSlots),
    reportAt: now,
    dueAt,
  });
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

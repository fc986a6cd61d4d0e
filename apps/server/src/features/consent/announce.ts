import type { Tx } from '../../platform/transaction';
import { isOver } from './decide';
import type { GranteeRef } from './grantees';
import type { Standing } from './standing';

export function announceToDoctor(tx: Tx, visit: { id: string; doctorId: string }): void {
  tx.publish([`doctor:${visit.doctorId}`], { kind: 'record', id: visit.id });
}

export function announceToPatient(tx: Tx, personId: string): void {
  tx.publish([`records:${personId}`], { kind: 'consent', id: personId });
}

/** Tells the patient's devices, and each doctor whose page may change with these grantees' access. */
export function announceChange(tx: Tx, standing: Standing, grantees: GranteeRef[]): void {
  const { personId, now, opened } = standing;
  const touched = grantees.flatMap(standing.visitsOf);
  const doctorIds = new Set(touched.map(({ doctorId }) => doctorId));
  const pages = [
    ...touched.filter((visit) => !isOver(visit, now)),
    ...opened.filter(({ doctorId }) => doctorIds.has(doctorId)),
  ];
  for (const page of new Map(pages.map((one) => [one.id, one])).values())
    announceToDoctor(tx, page);
  announceToPatient(tx, personId);
}

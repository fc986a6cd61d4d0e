import type { Role } from '@portal/contract';
import type { ConsultationRow } from '../../db/tables';

export function isPresent(consultation: ConsultationRow | null, side: Role, now: Date): boolean {
  const until = consultation?.[`${side}PresentUntil`];
  return until ? now < until : false;
}

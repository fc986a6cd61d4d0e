import { and, eq, like } from 'drizzle-orm';
import { visits } from '../../../db/tables';
import type { Context } from '../../../platform/context';
import { Rejection } from '../../../platform/errors';
import type { Conflict } from './compare';

/** Sets the visit's report aside for the operator. */
export function conflict(kind: Conflict): Rejection {
  return new Rejection('ehealth', `conflict:${kind}`);
}

/**
 * The operator has seen a conflict, and the portal's version is to replace the clinic's. It never
 * takes a slot from somebody else. False if the visit has no conflict.
 */
export async function overruleConflict(
  { db }: Pick<Context, 'db'>,
  visitId: string,
): Promise<boolean> {
  const now = new Date();
  const { rowCount } = await db
    .update(visits)
    .set({ overruledAt: now, reportAt: now })
    .where(and(eq(visits.id, visitId), like(visits.reportRejection, 'conflict:%')));
  return rowCount === 1;
}

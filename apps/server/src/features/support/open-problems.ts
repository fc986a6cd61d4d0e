import { screens } from '@portal/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { accessLog, problems, visits, type ProblemRow } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { Tx } from '../../platform/transaction';
import { refundVisit } from '../billing';
import { notifyUser } from '../inbox';
import { OperatorMistake } from './operator-log';

const MAX_LISTED = 200;

export interface OpenProblem extends ProblemRow {
  /** Whose visit or access log it is about. */
  personId: string;
  /** The line of the access log that it is about, if any. */
  line: { kind: string; at: Date; granteeName: string | null } | null;
}

/** The oldest first. */
export async function listOpenProblems(db: Db, which?: SQL): Promise<OpenProblem[]> {
  const rows = await db
    .select({
      problem: problems,
      personId: sql<string>`coalesce(${visits.personId}, ${accessLog.personId})`,
      line: { kind: accessLog.kind, at: accessLog.at, granteeName: accessLog.granteeName },
    })
    .from(problems)
    .leftJoin(visits, eq(visits.id, problems.visitId))
    .leftJoin(accessLog, eq(accessLog.id, problems.accessLogId))
    .where(and(isNull(problems.closedAt), which))
    .orderBy(problems.sentAt)
    .limit(MAX_LISTED);
  return rows.map(({ problem, ...about }) => ({ ...problem, ...about }));
}

export async function refundOrExplain(tx: Tx, visitId: string | null): Promise<void> {
  if (visitId && (await refundVisit(tx, visitId))) return;
  throw new OperatorMistake(
    'There is no payment to refund: none was made, or it is already returned.',
  );
}

function notifySender(tx: Tx, problem: OpenProblem, refunded: boolean): Promise<void> {
  const { userId, personId, visitId } = problem;
  const notice = visitId
    ? ({ kind: refunded ? 'payment' : 'reminder', targetRoute: screens.visit(visitId) } as const)
    : ({ kind: 'consent', targetRoute: screens.consents } as const);
  const key = refunded ? 'helpNotices.refunded' : 'helpNotices.closed';
  return notifyUser(tx, userId, { ...notice, key }, { aboutPersonId: personId });
}

export function closeProblem(context: Context, id: string, refunded: boolean): Promise<void> {
  const notOpen = new OperatorMistake('No open problem has that id.');
  return context.transact(async (tx) => {
    const [problem] = await listOpenProblems(tx.db, eq(problems.id, id));
    if (!problem) throw notOpen;
    if (refunded) await refundOrExplain(tx, problem.visitId);
    const { rowCount } = await tx.db
      .update(problems)
      .set({ closedAt: new Date(), refunded })
      .where(and(eq(problems.id, id), isNull(problems.closedAt)));
    // Another operator was quicker.
    if (rowCount === 0) throw notOpen;
    await notifySender(tx, problem, refunded);
  });
}

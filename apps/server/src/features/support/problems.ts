import { after, DAY_MS, type ErrorCode, type OwnProblem, type Problem } from '@portal/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { statement } from '../../db/database';
import { accessLog, problems, visits, type ProblemRow, type VisitRow } from '../../db/tables';
import type { Context, PatientCaller } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import type { Tx } from '../../platform/transaction';
import { PRIVACY_KINDS } from '../consent';
import { actFor } from '../people';

const OPEN_FOR_MS = 14 * DAY_MS;

/** What a problem would be about, once it is known that the caller may see it. */
interface Subject {
  key: { visitId: string } | { accessLogId: number };
  /** Why no problem can be sent about it now. */
  refusal: ErrorCode | null;
}

const findVisit = statement((db) =>
  db
    .select({ personId: visits.personId, status: visits.status, end: visits.end })
    .from(visits)
    .where(eq(visits.id, sql.placeholder('visitId')))
    .prepare('problem_visit'),
);

const findLogLine = statement((db) =>
  db
    .select({ personId: accessLog.personId, kind: accessLog.kind })
    .from(accessLog)
    .where(eq(accessLog.id, sql.placeholder('accessLogId')))
    .prepare('problem_log_line'),
);

const findOwnProblem = statement((db) =>
  db
    .select()
    .from(problems)
    .where(
      and(
        eq(problems.userId, sql.placeholder('userId')),
        or(
          eq(problems.visitId, sql.placeholder('visitId')),
          eq(problems.accessLogId, sql.placeholder('accessLogId')),
        ),
      ),
    )
    .prepare('own_problem'),
);

/** A visit that was cancelled or marked is over, even while its slot is not. */
function refusalFor({ status, end }: Pick<VisitRow, 'status' | 'end'>): ErrorCode | null {
  const now = new Date();
  if (status === 'booked' && now < end) return 'too_early';
  return now < after(end, OPEN_FOR_MS) ? null : 'problem_too_late';
}

export async function visitSubject(
  context: Context,
  caller: PatientCaller,
  visitId: string,
): Promise<Subject> {
  const [visit] = await findVisit(context.db).execute({ visitId });
  await actFor(context, caller, found(visit).personId, 'visits');
  return { key: { visitId }, refusal: refusalFor(found(visit)) };
}

export async function logLineSubject(
  context: Context,
  caller: PatientCaller,
  lineId: string,
): Promise<Subject> {
  const accessLogId = Number(lineId);
  const [line] = await findLogLine(context.db).execute({ accessLogId });
  const { personId, kind } = found(line);
  await actFor(context, caller, personId, 'records');
  if (personId !== caller.personId && PRIVACY_KINDS.includes(kind)) throw new Refusal('not_found');
  return { key: { accessLogId }, refusal: null };
}

function presentProblem({ id, sentAt, closedAt, refunded }: ProblemRow): Problem {
  return { id, sentAt: sentAt.toISOString(), closedAt: closedAt?.toISOString() ?? null, refunded };
}

export async function readOwnProblem(
  { db }: Context,
  userId: string,
  { key, refusal }: Subject,
): Promise<OwnProblem> {
  const [row] = await findOwnProblem(db).execute({
    userId,
    visitId: null,
    accessLogId: null,
    ...key,
  });
  return { problem: row ? presentProblem(row) : null, canSend: !row && !refusal };
}

/** Each account can send one, so that a guardian's does not take away the patient's own. */
export async function sendProblem(
  { db }: Context,
  userId: string,
  { key, refusal }: Subject,
  text: string,
): Promise<Problem> {
  if (refusal) throw new Refusal(refusal);
  const [row] = await db
    .insert(problems)
    .values({ id: randomUUID(), userId, ...key, text, sentAt: new Date() })
    .onConflictDoNothing()
    .returning();
  if (!row) throw new Refusal('problem_already_sent');
  return presentProblem(row);
}

/** The rows stay, so that the operator can still close an open problem with a refund. */
export async function eraseProblemTexts(tx: Tx, userId: string): Promise<void> {
  await tx.db.update(problems).set({ text: null }).where(eq(problems.userId, userId));
}

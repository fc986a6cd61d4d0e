import { eq } from 'drizzle-orm';
import { users } from '../../db/tables';
import type { Context } from '../../platform/context';
import type { OwedWork } from '../../platform/jobs/owed-work';
import { listSetAside, retrySetAside, type SetAside } from '../../platform/jobs/set-aside';
import { signOutEverywhere, unlinkAccount } from '../accounts';
import { overruleConflict } from '../visits';
import { find, type FoundAccount, type FoundPayment } from './find';
import { closeProblem, listOpenProblems, refundOrExplain, type OpenProblem } from './open-problems';
import {
  logChange,
  logCommand,
  OperatorMistake,
  readOperatorLog,
  type OperatorLogLine,
} from './operator-log';
import { readStatement, type Movement } from './statement';

/** All that an operator can do. Each call goes to the operator log, and none shows a record or a complaint. */
export interface Support {
  find(typed: string): Promise<{ accounts: FoundAccount[]; payments: FoundPayment[] }>;
  problems(): Promise<OpenProblem[]>;
  reports(): Promise<SetAside[]>;
  statement(day: string): Promise<Movement[]>;
  log(): Promise<OperatorLogLine[]>;

  close(problemId: string, refund: boolean, reason: string): Promise<void>;
  refund(visitId: string, reason: string): Promise<void>;
  /** Gives the number of devices. */
  signOut(userId: string, reason: string): Promise<number>;
  unlink(userId: string, reason: string): Promise<void>;
  /** Without an id, all that were set aside. Gives their number. */
  retry(reportId: string | undefined, reason: string): Promise<number>;
  overrule(visitId: string, reason: string): Promise<void>;
}

/** `owed` is the work among which to look for reports that were set aside. */
export function supportBy(operator: string, context: Context, owed: OwedWork[] = []): Support {
  const { db } = context;

  /** The log gets the ids of what was shown, never what was typed, since nothing is erased from it. */
  async function show<Shown>(
    command: string,
    reading: Promise<Shown>,
    subjectsOf: (shown: Shown) => string[],
  ): Promise<Shown> {
    const shown = await reading;
    await logCommand(db, { operator, command, subjects: subjectsOf(shown) });
    return shown;
  }

  function change<Result>(
    command: string,
    subject: string,
    reason: string,
    act: () => Promise<Result>,
  ): Promise<Result> {
    return logChange(db, { operator, command, subjects: [subject], reason }, act);
  }

  async function existingAccount(userId: string): Promise<string> {
    if ((await db.$count(users, eq(users.id, userId))) > 0) return userId;
    throw new OperatorMistake('No account has that id.');
  }

  return {
    find: (typed) =>
      show('find', find(db, typed), ({ accounts, payments }) => [
        ...accounts.map(({ user }) => user.id),
        ...payments.map(({ invoice }) => invoice.id),
      ]),
    problems: () => show('problems', listOpenProblems(db), (open) => open.map(({ id }) => id)),
    reports: () => show('reports', listSetAside(db, owed), () => []),
    statement: (day) => show('statement', readStatement(db, day), () => [day]),
    log: () => show('log', readOperatorLog(db), () => []),

    close: (problemId, refund, reason) =>
      change(refund ? 'close --refund' : 'close', problemId, reason, () =>
        closeProblem(context, problemId, refund),
      ),
    refund: (visitId, reason) =>
      change('refund', visitId, reason, () =>
        context.transact((tx) => refundOrExplain(tx, visitId)),
      ),
    signOut: (userId, reason) =>
      change('sign-out', userId, reason, async () =>
        signOutEverywhere(context, await existingAccount(userId)),
      ),
    unlink: (userId, reason) =>
      change('unlink', userId, reason, async () =>
        unlinkAccount(context, await existingAccount(userId)),
      ),
    retry: (reportId, reason) =>
      change('retry', reportId ?? 'all', reason, async () => {
        const count = await retrySetAside(db, owed, reportId);
        if (reportId && count === 0)
          throw new OperatorMistake('No report with that id is set aside.');
        return count;
      }),
    overrule: (visitId, reason) =>
      change('overrule', visitId, reason, async () => {
        if (await overruleConflict(context, visitId)) return;
        throw new OperatorMistake('No visit with that id has a conflict.');
      }),
  };
}

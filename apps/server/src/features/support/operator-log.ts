import { desc } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { operatorLog } from '../../db/tables';

const SHOWN_LINES = 200;

/** A command that cannot be carried out as it was given. Its message is for the operator. */
export class OperatorMistake extends Error {}

export type OperatorLogLine = typeof operatorLog.$inferSelect;
type Command = Pick<OperatorLogLine, 'operator' | 'command' | 'subjects'> & { reason?: string };

export async function logCommand(db: Db, command: Command): Promise<void> {
  await db.insert(operatorLog).values({ ...command, at: new Date() });
}

/** The line is written first, so that no change goes unlogged. One that then fails gets a second. */
export async function logChange<Result>(
  db: Db,
  command: Required<Command>,
  change: () => Promise<Result>,
): Promise<Result> {
  await logCommand(db, command);
  try {
    return await change();
  } catch (error) {
    await logCommand(db, { ...command, command: `${command.command} (failed)` });
    throw error;
  }
}

export function readOperatorLog(db: Db): Promise<OperatorLogLine[]> {
  return db.select().from(operatorLog).orderBy(desc(operatorLog.id)).limit(SHOWN_LINES);
}

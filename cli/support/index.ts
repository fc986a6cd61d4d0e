import { createContext } from '@portal/server/create-context';
import { openPostgres } from '@portal/server/db/database';
import { OperatorMistake, supportBy } from '@portal/server/features/support/index';
import { whyUnreachable } from '@portal/server/platform/config/database-fitness';
import { readEnvironment } from '@portal/server/platform/config/environment';
import { claimDatabase } from '@portal/server/platform/config/purpose';
import { owedWorkOf } from '@portal/server/platform/feature';
import { createLog } from '@portal/server/platform/log';
import { features } from '@portal/server/portal';
import { parseSupportCommand, SUPPORT_USAGE } from './commands';

async function answer(args: string[]): Promise<string> {
  const command = parseSupportCommand(args);
  if (!command) return SUPPORT_USAGE;
  const { settings, databaseUrl } = readEnvironment(process.env);
  const database = openPostgres(databaseUrl);
  const log = createLog('warn', process.stderr);
  const { context, broadcaster } = createContext({ settings, database, log });
  try {
    await database.pool.query('select 1').catch((error: Error) => {
      throw new OperatorMistake(whyUnreachable(error));
    });
    await claimDatabase(database, 'production');
    return await command.run(supportBy(command.operator, context, owedWorkOf(features)));
  } finally {
    await broadcaster.close();
    await database.close();
  }
}

/** It writes only to the database. The running servers call the bank and the national system. */
export async function runSupport(args: string[]): Promise<void> {
  try {
    console.log(await answer(args));
  } catch (error) {
    if (!(error instanceof OperatorMistake)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

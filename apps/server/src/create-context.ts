import type { Logger } from 'pino';
import { dbOn, type Database } from './db/database';
import { merging } from './features/merging';
import { createBankGateway } from './gateways/bank';
import { createEhealthGateway } from './gateways/ehealth';
import { createSmsGateway } from './gateways/sms';
import type { Settings } from './platform/config/settings';
import type { Context } from './platform/context';
import { createLocalBroadcaster, type Broadcaster } from './platform/live/broadcaster';
import { createPostgresBroadcaster } from './platform/live/postgres-broadcaster';
import { createTransact } from './platform/transaction';

export interface ContextOptions {
  settings: Settings;
  /** Already migrated. The caller closes it, after the broadcaster. */
  database: Database;
  log: Logger;
}

/** All that operations need, with no HTTP server. Their live updates reach the servers that run. */
export function createContext({ settings, database, log }: ContextOptions): {
  context: Context;
  broadcaster: Broadcaster;
} {
  const { pool, url } = database;
  const broadcaster = url ? createPostgresBroadcaster(url, pool, log) : createLocalBroadcaster();
  const context: Context = {
    db: dbOn(pool),
    transact: createTransact(pool, broadcaster),
    ehealth: createEhealthGateway(settings.ehealth, log, dbOn(pool)),
    bank: createBankGateway(settings.bank),
    sms: createSmsGateway(settings.sms),
    settings,
    log,
    merging,
  };
  return { context, broadcaster };
}

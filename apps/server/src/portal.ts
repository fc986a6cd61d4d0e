import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { dbOn, type Database } from './db/database';
import { authenticate } from './features/accounts/authenticate';
import { accountsFeature } from './features/accounts/feature';
import { roomsOf } from './features/accounts/live-rooms';
import { billingFeature } from './features/billing/feature';
import { consentFeature } from './features/consent/feature';
import { directoryFeature } from './features/directory/feature';
import { erasureFeature } from './features/erasure/feature';
import { createInboxFeature } from './features/inbox/feature';
import { copyVouches } from './features/people/acting';
import { peopleFeature } from './features/people/feature';
import { recordsFeature } from './features/records/feature';
import { visitsFeature } from './features/visits/feature';
import { createBankGateway } from './gateways/bank';
import { createEhealthGateway } from './gateways/ehealth';
import { createSmsGateway } from './gateways/sms';
import type { Context } from './platform/context';
import type { Feature } from './platform/feature';
import { createHttpServer, type Certificate } from './platform/http-server';
import { attachLive } from './platform/live';
import { mountRoutes } from './platform/route';
import type { Settings } from './platform/settings';
import { createTransact } from './platform/transaction';
import { serveWebApp } from './platform/web-app';
import { createWorker, type Worker } from './platform/worker';

/** In the order of their imports: a feature uses only those before it. */
export const features: Feature[] = [
  createInboxFeature(copyVouches),
  peopleFeature,
  directoryFeature,
  accountsFeature,
  consentFeature,
  billingFeature,
  visitsFeature,
  recordsFeature,
  erasureFeature,
];

export interface PortalOptions {
  settings: Settings;
  /** Already migrated. The caller closes it. */
  database: Database;
  log: Logger;
  webFolder?: string;
  certificate?: Certificate;
  /** For a caller that runs the jobs itself. */
  onJobsAdded?: () => void;
}

export interface Portal {
  app: FastifyInstance;
  context: Context;
  worker: Worker;
}

/** Wires the portal together. The caller makes it listen and starts its worker. */
export async function createPortal(options: PortalOptions): Promise<Portal> {
  const {
    settings,
    database,
    log,
    webFolder,
    certificate,
    onJobsAdded = () => worker.wake(),
  } = options;
  const db = dbOn(database.pool);
  const app = await createHttpServer(settings, db, log, certificate);

  const live = attachLive(app, database, async (token) => {
    const caller = await authenticate(context, token);
    return caller && { rooms: await roomsOf(context, caller), until: caller.tokenExpiresAt };
  });
  const context: Context = {
    db,
    transact: createTransact(database.pool, live, onJobsAdded),
    ehealth: createEhealthGateway(settings.ehealth, log),
    bank: createBankGateway(settings.bank),
    sms: createSmsGateway(settings.sms),
    settings,
    log,
  };

  const worker: Worker = createWorker(context, database.pool, features);

  const routes = features.flatMap((feature) => feature.routes ?? []);
  mountRoutes(app, context, routes, authenticate);
  for (const feature of features) feature.pages?.(app, context);
  app.get('/health', { schema: { hide: true } }, async (_request, reply) => {
    const ready = await database.pool.query('select 1').catch(() => null);
    return reply
      .code(ready ? 204 : 503)
      .header('cache-control', 'no-store')
      .send();
  });
  await serveWebApp(app, webFolder);

  return { app, context, worker };
}

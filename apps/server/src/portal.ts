import type { FastifyInstance } from 'fastify';
import { createContext, type ContextOptions } from './create-context';
import { accountsFeature, callerOf, roomsOf } from './features/accounts';
import { billingFeature } from './features/billing';
import { consentFeature } from './features/consent';
import { consultationFeature } from './features/consultation';
import { directoryFeature } from './features/directory';
import { erasureFeature } from './features/erasure';
import { createInboxFeature } from './features/inbox';
import { mergingFeature } from './features/merging';
import { areAssociationsFresh, peopleFeature } from './features/people';
import { recordsFeature } from './features/records';
import { supportFeature } from './features/support';
import { visitsFeature } from './features/visits';
import type { Context } from './platform/context';
import type { Feature } from './platform/feature';
import type { Certificate } from './platform/config/settings';
import { createHttpServer } from './platform/http/http-server';
import { serveHealth } from './platform/http/health';
import { serveSockets } from './platform/http/sockets';
import { mountRoutes } from './platform/http/route';
import { serveWebApp } from './platform/http/web-app';
import { createWorker, type Worker } from './platform/jobs/worker';

/** In the order of their imports: a feature uses only those before it. */
export const features: Feature[] = [
  createInboxFeature(areAssociationsFresh),
  peopleFeature,
  directoryFeature,
  accountsFeature,
  consentFeature,
  billingFeature,
  visitsFeature,
  consultationFeature,
  recordsFeature,
  supportFeature,
  erasureFeature,
  mergingFeature,
];

export interface PortalOptions extends ContextOptions {
  webFolder?: string;
  certificate?: Certificate;
}

export interface Portal {
  app: FastifyInstance;
  context: Context;
  worker: Worker;
  /** Lets calls and work in progress finish. The database stays open. */
  close(): Promise<void>;
}

/** Wires the portal together. The caller makes it listen and starts its worker. */
export async function createPortal(options: PortalOptions): Promise<Portal> {
  const { settings, database, log, webFolder, certificate } = options;
  const { context, broadcaster } = createContext(options);
  const worker = createWorker(context, database.pool, features);
  const app = await createHttpServer(settings, context.db, log, certificate);

  const routes = features.flatMap((feature) => feature.routes ?? []);
  mountRoutes(app, context, routes, callerOf);
  for (const feature of features) feature.pages?.(app, context);
  serveHealth(app, database.pool);
  await serveWebApp(app, webFolder);
  await serveSockets(app, settings, broadcaster, async (arrival, token) => {
    const caller = await callerOf(context, arrival, token);
    return caller && { rooms: await roomsOf(context, caller), until: caller.tokenExpiresAt };
  });

  async function close(): Promise<void> {
    // Calls end first, since one may start work that outlasts it: Pay starts a card's charge.
    await app.close();
    await worker.stop();
    await broadcaster.close();
  }
  return { app, context, worker, close };
}

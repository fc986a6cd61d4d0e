import { API_PREFIX } from '@portal/contract';
import { openPostgres, type Database } from '@portal/server/db/database';
import { openEmbedded } from '@portal/server/db/embedded';
import { migrate } from '@portal/server/db/migrate';
import { claimDatabase } from '@portal/server/platform/config/purpose';
import { createLog } from '@portal/server/platform/log';
import type { Settings } from '@portal/server/platform/config/settings';
import { createPortal, type Portal } from '@portal/server/portal';
import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { installClock } from './clock';
import { controlRoutes } from './control';
import { guardSandbox } from './control/guard';
import { enrolDemoPeople } from './enrol-demo-people';
import { injectFaults } from './faults';
import { driveJobs, type JobDriver } from './job-driver';
import { openJournal } from './journal';
import { startStandIns, type StandIns } from './stand-ins';

export interface DemoOptions {
  /** 0 takes any free port. */
  port: number;
  /** Addresses of this machine on the local network, to open the demo to. */
  lanAddresses?: string[];
  /** An existing folder that only this process uses. Without one, nothing is kept. */
  dataFolder?: string;
  /** PostgreSQL in place of the embedded database. */
  databaseUrl?: string;
  /** A dump for a new embedded database to start from, which is quicker than making one. */
  embeddedSeed?: Blob;
  webFolder?: string;
  /** False starts with an empty national system. */
  demoPeople?: boolean;
  settings?: Partial<Settings>;
  log?: Logger;
}

export interface Demo {
  /** Two names for one server, so that one browser can hold two sign-ins. */
  patientOrigin: string;
  doctorOrigin: string;
  portal: Portal;
  database: Database;
  standIns: StandIns;
  jobs: JobDriver;
  close(): Promise<void>;
}

/** A demo or a test run comes from one address. */
const ROOMY_LIMITS = {
  requestsPerAddressPerMinute: 1_000_000,
  requestsPerAccountPerMinute: 1_000_000,
  codesPerAddressPerHour: 100_000,
  foreignCodesPerHour: 10_000,
};

function keptSecret(folder: string | undefined): string {
  const journal = openJournal<string>(folder, 'secret');
  const secret = journal.past[0] ?? randomBytes(32).toString('base64url');
  if (journal.past.length === 0) journal.append(secret);
  return secret;
}

/** The portal with the stand-ins behind its real gateways, and the controls that drive them. */
export async function startDemo(options: DemoOptions): Promise<Demo> {
  const cleanups: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }
  try {
    return await assemble(options, (cleanup) => cleanups.push(cleanup), close);
  } catch (error) {
    await close();
    throw error;
  }
}

async function assemble(
  options: DemoOptions,
  onClose: (cleanup: () => unknown) => void,
  close: () => Promise<void>,
): Promise<Demo> {
  const { dataFolder, databaseUrl, webFolder, lanAddresses = [], demoPeople = true } = options;
  const clock = installClock(dataFolder);
  onClose(clock.uninstall);
  const database = databaseUrl
    ? openPostgres(databaseUrl)
    : await openEmbedded(dataFolder && join(dataFolder, 'database'), options.embeddedSeed);
  onClose(database.close);
  await migrate(database);
  await claimDatabase(database, 'demo');
  const standIns = await startStandIns(dataFolder, { pagesAtPortal: true });
  onClose(standIns.close);

  const settings: Settings = {
    secret: keptSecret(dataFolder),
    origins: [],
    secure: false,
    trustedProxies: [],
    identifyWithoutPhone: true,
    emergencyNumber: '103',
    help: { supportPhone: '+37410000000', privacyUrl: 'https://portal.example/privacy' },
    video: 'direct',
    limits: ROOMY_LIMITS,
    ...standIns.settings,
    ...options.settings,
  };
  const log = options.log ?? createLog('warn');
  const portal = await createPortal({ settings, database, log, webFolder });
  const { app, worker } = portal;
  await worker.takeOver();
  const jobs = driveJobs({
    portal,
    clock,
    beforeSync: async () => (demoPeople ? standIns.national.keepDemoStocked() : undefined),
    hasFault: () => Boolean(standIns.faults.bank ?? standIns.faults.ehealth),
  });
  onClose(async () => {
    await jobs.stop();
    const closed = portal.close();
    app.server.closeAllConnections();
    await closed;
  });

  let ready = false;
  injectFaults(app, ({ url }) => {
    if (url === '/health' && !ready) return 'down';
    return url === '/health' || url.startsWith(API_PREFIX) ? standIns.faults.portal : null;
  });
  guardSandbox(app);
  await app.register(standIns.pages);
  await app.register((scope) => controlRoutes(scope, () => demo));
  await jobs.sync();

  await app.listen({ port: options.port, host: lanAddresses.length > 0 ? '0.0.0.0' : '127.0.0.1' });
  const { port } = app.server.address() as AddressInfo;
  const originAt = (host: string): string => `http://${host}:${port}`;
  settings.origins.push(...['localhost', '127.0.0.1', ...lanAddresses].map(originAt));

  const demo: Demo = {
    patientOrigin: originAt('localhost'),
    doctorOrigin: originAt('127.0.0.1'),
    portal,
    database,
    standIns,
    jobs,
    close,
  };
  if (demoPeople) await enrolDemoPeople(demo);
  ready = true;
  return demo;
}

import { openPostgres } from './db/database';
import { migrate } from './db/migrate';
import { claimDatabase } from './db/purpose';
import type { Environment } from './platform/environment';
import { bufferedOutput, createLog } from './platform/log';
import { createMetricsServer } from './platform/metrics';
import { explainListenFailure } from './platform/startup-problem';
import { createPortal, features } from './portal';

const IDLE_CHECK_MS = 100;

/** The production server: the API, the web app, the jobs and the metrics, on PostgreSQL. */
export async function serve(
  environment: Environment,
  webFolder: string | undefined,
): Promise<{ stop(): Promise<void> }> {
  const { settings, certificate } = environment;
  const log = createLog(environment.logLevel, bufferedOutput());
  // The job library leaves a rejection unhandled when it loses the database with jobs in hand.
  // Those jobs are freed later, and a server that ended here would fail every call in progress.
  process.on('unhandledRejection', (err) => log.error({ err }, 'unhandled rejection'));
  const database = openPostgres(environment.databaseUrl, environment.poolSize);
  await migrate(database);
  await claimDatabase(database, 'production');

  const portal = await createPortal({ settings, database, log, webFolder, certificate });
  const metrics = createMetricsServer(portal.app, portal.context, features);
  await metrics
    .listen(environment.metricsAddress)
    .catch((error: Error) => explainListenFailure(error, 'Set METRICS_PORT and METRICS_HOST.'));
  await portal.app
    .listen(environment.address)
    .catch((error: Error) => explainListenFailure(error, 'Set PORT and HOST.'));
  const jobs = await portal.worker.runForever();
  log.info('ready');

  return {
    async stop() {
      log.info('stopping');
      // A kept-alive connection would otherwise stay open long after its last reply.
      setInterval(() => portal.app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
      await Promise.all([portal.app.close(), jobs.stop()]);
      await metrics.close();
      await database.close();
    },
  };
}

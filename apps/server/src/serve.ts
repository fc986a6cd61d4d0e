import { Server as TlsServer } from 'node:tls';
import { DATABASE_TIME_LIMIT_MS, openPostgres } from './db/database';
import { readCertificate } from './platform/config/certificate';
import { migrateDatabase } from './platform/config/migrate-database';
import { claimDatabase } from './platform/config/purpose';
import type { Environment } from './platform/config/environment';
import { bufferedOutput, createLog } from './platform/log';
import { MIN_TLS_VERSION } from './platform/http/http-server';
import { createMetricsServer } from './platform/http/metrics';
import { explainListenFailure } from './platform/config/startup-problem';
import { createPortal, features } from './portal';

const IDLE_CHECK_MS = 100;

/** The production server: the API, the web app, the jobs and the metrics, on PostgreSQL. */
export async function serve(
  environment: Environment,
  webFolder: string | undefined,
): Promise<{ reloadCertificate(): void; stop(): Promise<void> }> {
  const { settings, tls } = environment;
  const log = createLog(environment.logLevel, bufferedOutput());
  await migrateDatabase(environment.databaseUrl);
  const database = openPostgres(environment.databaseUrl, {
    size: environment.poolSize,
    timeLimitMs: DATABASE_TIME_LIMIT_MS,
  });
  await claimDatabase(database, 'production');

  const portal = await createPortal({
    settings,
    database,
    log,
    webFolder,
    certificate: tls?.certificate,
  });
  const metrics = createMetricsServer(portal.app, portal.context, features);
  await metrics
    .listen(environment.metricsAddress)
    .catch((error: Error) => explainListenFailure(error, 'Set METRICS_PORT and METRICS_HOST.'));
  await portal.app
    .listen(environment.address)
    .catch((error: Error) => explainListenFailure(error, 'Set PORT and HOST.'));
  await portal.worker.start();
  if (settings.video === 'off')
    log.warn('no relay is set (TURN_URLS), so consultations are by phone only');
  log.info('ready');

  return {
    reloadCertificate() {
      const { server } = portal.app;
      if (!tls || !(server instanceof TlsServer))
        return log.info('there is no certificate to reload');
      const certificate = readCertificate(tls);
      if (!certificate)
        return log.error('the certificate’s files cannot be used; the old one stays');
      server.setSecureContext({ ...certificate, minVersion: MIN_TLS_VERSION });
      log.info('the certificate was reloaded');
    },
    async stop() {
      log.info('stopping');
      // A kept-alive connection would otherwise stay open long after its last reply.
      setInterval(() => portal.app.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
      await portal.close();
      await metrics.close();
      await database.close();
    },
  };
}

import { SECOND_MS } from '@portal/contract';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge as PrometheusGauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';
import type { Feature, Gauge } from './feature';

const queueGauges: Gauge[] = [
  {
    name: 'report_backlog',
    help: 'Reports that the national system has not yet accepted',
    async read({ db }) {
      const { rows } = await db.execute<{ count: string }>(sql`
        select count(*) from graphile_worker._private_jobs
        where task_id in (select id from graphile_worker._private_tasks where identifier ilike '%report%')
          and run_at < ${new Date(Date.now() + 120 * SECOND_MS)}`);
      return Number(rows[0]?.count);
    },
  },
  {
    name: 'job_delay_seconds',
    help: 'How long the oldest due job has been waiting',
    async read({ db }) {
      const now = new Date();
      const { rows } = await db.execute<{ seconds: string | null }>(sql`
        select extract(epoch from ${now} - min(run_at)) as seconds from graphile_worker._private_jobs
        where is_available and priority = 0 and run_at <= ${now}`);
      return Number(rows[0]?.seconds);
    },
  },
];

/** Prometheus metrics about `app`, on a server of their own so that the public port never shows them. */
export function createMetricsServer(
  app: FastifyInstance,
  context: Context,
  features: Feature[],
): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry, eventLoopMonitoringPrecision: 100 });

  const durations = new Histogram({
    name: 'portal_request_duration_seconds',
    help: 'Time taken to answer, by route and status',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'other', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  for (const { name, help, read } of [
    ...queueGauges,
    ...features.flatMap(({ gauges = [] }) => gauges),
  ]) {
    new PrometheusGauge({
      name: `portal_${name}`,
      help,
      registers: [registry],
      async collect() {
        // While the database is away the figure is unknown, and the other metrics still matter.
        this.set(await read(context).catch(() => NaN));
      },
    });
  }

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}

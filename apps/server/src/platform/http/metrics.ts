import { SECOND_MS } from '@portal/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge as PrometheusGauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { backlogGauges } from '../jobs/backlog';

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

  for (const { name, help, label, read } of [
    ...backlogGauges(features),
    ...features.flatMap(({ gauges = [] }) => gauges),
  ]) {
    new PrometheusGauge({
      name: `portal_${name}`,
      help,
      labelNames: label ? [label] : [],
      registers: [registry],
      async collect() {
        // While the database is away the figure is unknown, and the other metrics still matter.
        const figures = await read(context).catch(() => NaN);
        this.reset();
        if (typeof figures === 'number') return this.set(figures);
        for (const [value, figure] of Object.entries(figures)) this.labels(value).set(figure);
      },
    });
  }

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}

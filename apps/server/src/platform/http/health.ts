import { SECOND_MS } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { waitAtMost } from '../wait';

const PATIENCE_MS = 3 * SECOND_MS;

/** 204 while the database answers, and 503 otherwise. */
export function serveHealth(app: FastifyInstance, pool: pg.Pool): void {
  app.get('/health', { schema: { hide: true } }, async (_request, reply) => {
    const ready = await waitAtMost(
      PATIENCE_MS,
      pool.query('select 1').catch(() => null),
    );
    return reply
      .code(ready ? 204 : 503)
      .header('cache-control', 'no-store')
      .send();
  });
}

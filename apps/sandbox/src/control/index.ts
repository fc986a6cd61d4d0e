import type { FastifyInstance } from 'fastify';
import type { Demo } from '../demo';

/** The `/sandbox` page and its routes. */
export async function controlRoutes(_app: FastifyInstance, _demo: () => Demo): Promise<void> {
  await Promise.resolve();
}

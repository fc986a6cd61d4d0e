import staticFiles from '@fastify/static';
import { API_PREFIX } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';
import { limitCall } from './limits';

/**
 * Serves the web build, if there is one. Every page URL gets the same HTML, and the app does the
 * routing.
 */
export async function serveWebApp(app: FastifyInstance, folder?: string): Promise<void> {
  if (folder) {
    await app.register(staticFiles, {
      root: folder,
      wildcard: false,
      index: false,
      preCompressed: true,
      schemaHide: true,
      // Every file but the page itself has its content's hash in its name.
      immutable: true,
      maxAge: '1y',
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith(`${API_PREFIX}/`) &&
      (request.url === '/' || request.headers.accept?.includes('text/html'));
    if (folder && isPage) return reply.sendFile('index.html', { immutable: false, maxAge: 0 });
    limitCall(request);
    throw new Refusal('not_found');
  });
}

import staticFiles from '@fastify/static';
import { API_PREFIX } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../errors';
import { limitCall } from './limits';

/** Two releases' pages can have the same size and file time, so neither may validate a kept one. */
const PAGE_CACHING = { immutable: false, maxAge: 0, etag: false, lastModified: false };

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
      // The page is served below. Scripts, styles and fonts have their content's hash in their names.
      globIgnore: ['index.html'],
      immutable: true,
      maxAge: '1y',
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith(`${API_PREFIX}/`) &&
      (request.url === '/' || request.headers.accept?.includes('text/html'));
    if (folder && isPage) return reply.sendFile('index.html', PAGE_CACHING);
    limitCall(request);
    throw new Refusal('not_found');
  });
}

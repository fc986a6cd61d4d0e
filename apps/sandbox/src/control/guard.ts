import type { FastifyInstance, FastifyRequest } from 'fastify';
import { isIP } from 'node:net';

/** A site can point a name of its own at this machine, and then read replies as its own. */
function cameByOwnName({ hostname }: FastifyRequest): boolean {
  return hostname === 'localhost' || isIP(hostname.replace(/^\[|\]$/g, '')) > 0;
}

function sentByAnotherSite({ method, headers, host }: FastifyRequest): boolean {
  if (method === 'GET' || method === 'HEAD') return false;
  return headers.origin !== undefined && headers.origin !== `http://${host}`;
}

/** Keeps other sites from driving or reading the sandbox through a visitor's browser. */
export function guardSandbox(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    const route = request.routeOptions.url ?? '';
    if (!route.startsWith('/sandbox')) return;
    // The bank's forms send no origin, and their addresses hold an order's secret id.
    const foreign = !route.startsWith('/sandbox/bank/') && sentByAnotherSite(request);
    if (cameByOwnName(request) && !foreign) return;
    const message = 'The sandbox answers only its own page, at localhost or an IP address.';
    return reply.code(403).send({ code: 'forbidden', message });
  });
}

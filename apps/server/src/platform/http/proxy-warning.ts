import { HOUR_MS } from '@portal/contract';
import proxyAddress from '@fastify/proxy-addr';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';

const WARNING =
  'requests are forwarded by a proxy that TLS_PROXY does not name, so all its users share the limits of one address';

/** Warns, once an hour, while forwarded requests come from an address that is not trusted. */
export function warnOfUnnamedProxy(app: FastifyInstance, { trustedProxies }: Settings): void {
  const isTrusted = proxyAddress.compile(trustedProxies);
  let quietUntil = 0;
  app.addHook('onRequest', ({ headers, socket }, _reply, done) => {
    const isForwarded = headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip'];
    if (isForwarded && Date.now() >= quietUntil && !isTrusted(socket.remoteAddress ?? '', 0)) {
      quietUntil = Date.now() + HOUR_MS;
      app.log.warn(WARNING);
    }
    done();
  });
}

import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import { API_PREFIX, SECOND_MS } from '@portal/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Db } from '../../db/database';
import { sendError } from './error-reply';
import { oncePer } from '../../db/once-per';
import { addLimits, limitCall } from './limits';
import { warnOfUnnamedProxy } from './proxy-warning';
import { securityHeaders } from './security-headers';
import type { Certificate, Settings } from '../config/settings';

export const MIN_TLS_VERSION = 'TLSv1.2';
const MAX_BODY_BYTES = 32 * 1024;
const MAX_ID_LENGTH = 200;

const compiledReply = oncePer((schema: z.ZodType) => z.compile(schema));

/** A server with the portal's limits, headers, error replies and logging, and no routes yet. */
export async function createHttpServer(
  settings: Settings,
  db: Db,
  log: FastifyBaseLogger,
  certificate?: Certificate,
): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    ...(certificate && { https: { ...certificate, minVersion: MIN_TLS_VERSION } }),
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30 * SECOND_MS,
    routerOptions: { maxParamLength: MAX_ID_LENGTH },
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Like the zod type provider's serializer, this checks a reply and drops undeclared fields, but
  // three times as fast.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = compiledReply(schema);
    return (reply) => JSON.stringify(compiled.parse(reply));
  });
  app.setErrorHandler(sendError);

  // Many clients declare JSON on every call, also on one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  const headers = securityHeaders(settings);
  app.addHook('onRequest', (request, reply, done) => {
    void reply.headers(headers).header('x-request-id', request.id);
    done();
  });
  // The route's pattern is logged, never the URL, which holds ids and search text.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });

  await app.register(cookie);
  addLimits(app, db, settings);
  warnOfUnnamedProxy(app, settings);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'National Patient Health API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, (request) => {
    limitCall(request);
    return app.swagger();
  });
  return app;
}

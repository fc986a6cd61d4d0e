import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { API_PREFIX, MINUTE_MS, SECOND_MS } from '@portal/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { sendError } from './error-reply';
import { requestCounter } from './request-counter';
import type { Settings } from './settings';

const MAX_BODY_BYTES = 32 * 1024;
const MAX_ID_LENGTH = 200;

export interface Certificate {
  cert: Buffer | string;
  key: Buffer | string;
}

/** A server with the portal's limits, headers, error replies and logging, and no routes yet. */
export async function createHttpServer(
  settings: Settings,
  db: Db,
  log: FastifyBaseLogger,
  certificate?: Certificate,
): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    ...(certificate && { https: { ...certificate, minVersion: 'TLSv1.2' } }),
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
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);

  // Many clients declare JSON on every call, also on one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  app.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-request-id', request.id);
    done();
  });
  // The route's pattern is logged, never the address, which holds ids and search text.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });

  await app.register(cookie);
  await app.register(rateLimit, {
    max: settings.limits.requestsPerAddressPerMinute,
    timeWindow: MINUTE_MS,
    store: requestCounter(db, settings),
  });
  await app.register(helmet, {
    hsts: settings.secure,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        // The bank's page and the card issuer's 3-D Secure page, whose address is not known ahead.
        frameSrc: ["'self'", 'https:', new URL(settings.bank.baseUrl).origin],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'National Patient Health API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
  return app;
}

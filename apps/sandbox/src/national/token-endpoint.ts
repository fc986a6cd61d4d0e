import formbody from '@fastify/formbody';
import { HOUR_MS, SECOND_MS } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';

export const TOKEN_PATH = '/sandbox/national/oauth2/token';
export const LOGIN = {
  login: 'client_secret_post',
  clientId: 'portal',
  clientSecret: 'sandbox-national-secret',
} as const;
const BASIC_LOGIN = `Basic ${btoa(`${LOGIN.clientId}:${LOGIN.clientSecret}`)}`;
const TOKEN_LIFE_MS = HOUR_MS;

/** Serves OAuth's token endpoint, and gives the check for an `Authorization` header. */
export async function tokenEndpoint(
  app: FastifyInstance,
): Promise<(authorization?: string) => boolean> {
  const expiries = new Map<string, number>();
  await app.register(formbody);

  app.post<{ Body?: Record<string, unknown> }>(TOKEN_PATH, ({ body, headers }, reply) => {
    if (body?.grant_type !== 'client_credentials') {
      return reply.code(400).send({ error: 'unsupported_grant_type' });
    }
    const inBody = body.client_id === LOGIN.clientId && body.client_secret === LOGIN.clientSecret;
    if (!inBody && headers.authorization !== BASIC_LOGIN) {
      return reply.code(401).send({ error: 'invalid_client' });
    }
    const token = randomUUID();
    expiries.set(`Bearer ${token}`, Date.now() + TOKEN_LIFE_MS);
    return { token_type: 'Bearer', access_token: token, expires_in: TOKEN_LIFE_MS / SECOND_MS };
  });

  return (authorization = '') => (expiries.get(authorization) ?? 0) > Date.now();
}

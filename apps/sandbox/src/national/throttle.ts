import { tooManyRequests } from '@medplum/core';
import { SECOND_MS } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { sendFhir } from './fhir-http';

const BLOCK_SECONDS = 25;

/** Answers 429 as Medplum does: with no `Retry-After`, and each refused call restarts the block. */
export function throttle(app: FastifyInstance, isOverQuota: () => boolean): void {
  let blockedUntil = 0;
  app.addHook('preHandler', async (_request, reply) => {
    if (!isOverQuota() && Date.now() >= blockedUntil) return;
    blockedUntil = Date.now() + BLOCK_SECONDS * SECOND_MS;
    reply.header('ratelimit', `"fhirInteractions";r=0;t=${BLOCK_SECONDS}`);
    return sendFhir(reply, [tooManyRequests]);
  });
}

import type { FastifyInstance, FastifyRequest } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';

const FAULTS = ['down', 'slow', 'hang', 'lose_reply'] as const;
const Fault = z.enum(FAULTS).nullable();
/** The national system's API answers `throttle` itself, with 429. */
const NationalFault = z.enum([...FAULTS, 'throttle']).nullable();

export const FaultChanges = z
  .object({ bank: Fault, ehealth: NationalFault, sms: Fault, portal: Fault })
  .partial();
export type Faults = Required<z.infer<typeof FaultChanges>>;

/** Long enough to see, and to race something against, yet inside every timeout. */
export const SLOW_MS = 3000;

export function noFaults(): Faults {
  return { bank: null, ehealth: null, sms: null, portal: null };
}

/** Makes the routes of `app` misbehave as `fault` says at the moment of each request. */
export function injectFaults(
  app: FastifyInstance,
  fault: (request: FastifyRequest) => z.infer<typeof NationalFault>,
): void {
  app.addHook('onRequest', async (request, reply) => {
    const current = fault(request);
    if (current === 'slow') await setTimeout(SLOW_MS);
    // The connection stays open until the caller gives up.
    if (current === 'hang') reply.hijack();
    if (current === 'down') reply.hijack().raw.destroy();
  });
  app.addHook('onSend', async (request, reply) => {
    if (fault(request) === 'lose_reply') reply.raw.destroy();
  });
}

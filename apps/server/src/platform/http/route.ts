import {
  API_PREFIX,
  ApiError,
  type Audience,
  type Endpoint,
  type Language,
  type ParsedRequestOf,
  type ReplyOf,
} from '@portal/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Caller, Context, DoctorCaller, PatientCaller } from '../context';
import { PersonMerged, Refusal } from '../errors';
import { languageOf } from '../language';
import { limitCall, type Arrival } from './limits';
import { readersScript } from '../readers-script';
import { respellerOf } from './respell-reply';

interface CallerOf {
  public: null;
  account: Caller;
  identified: PatientCaller | DoctorCaller;
  patient: PatientCaller;
  doctor: DoctorCaller;
}

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  caller: CallerOf[E['audience']];
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface Route {
  endpoint: Endpoint;
  handle(context: Context, call: never): Promise<unknown>;
  limitsItself?: boolean;
}

/** Finds whose token came with a call, and counts the call against the limit that applies. */
export type Authenticate = (
  context: Context,
  arrival: Arrival,
  accessToken: string | null,
) => Promise<Caller | null>;

/** Pairs an endpoint of the contract with its handler, which gets clean input and a checked caller. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (context: Context, call: Call<E>) => Promise<ReplyOf<E>>,
): Route {
  return { endpoint, handle };
}

/**
 * A public route whose handler checks a token itself. The handler must call `limitCall` once it
 * knows whose the token is.
 */
export const routeWithToken: typeof route = (endpoint, handle) => ({
  ...route(endpoint, handle),
  limitsItself: true,
});

export function bearerToken(request: FastifyRequest): string | null {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? null;
}

/** Which of the portal's origins the request came to, for links that must lead back there. */
export function originOf({ settings }: Context, request: FastifyRequest): string {
  const origin = settings.origins.find((allowed) => new URL(allowed).host === request.host);
  return origin ?? String(settings.origins[0]);
}

function admit(audience: Audience, caller: Caller | null): Caller {
  if (!caller) throw new Refusal('unauthorized');
  if (audience === 'account') return caller;
  if (caller.deletionRequestedAt) throw new Refusal('deletion_pending');
  if (!caller.personId && !caller.doctorId) throw new Refusal('not_identified');
  if (audience !== 'identified' && audience !== caller.role) throw new Refusal('forbidden');
  return caller;
}

export function mountRoutes(
  app: FastifyInstance,
  context: Context,
  routes: Route[],
  authenticate: Authenticate,
): void {
  app.decorateRequest('caller', null);
  for (const { endpoint, handle, limitsItself } of routes) {
    const { method, path, audience, summary, params, query, body, reply: replySchema } = endpoint;
    const respeller = respellerOf(replySchema);
    const admitCaller = async (request: FastifyRequest): Promise<void> => {
      const caller = await authenticate(context, request, bearerToken(request));
      request.setDecorator('caller', admit(audience, caller));
    };
    app.route({
      method,
      url: API_PREFIX + path,
      exposeHeadRoute: false,
      schema: {
        summary,
        description: `Audience: ${audience}.`,
        security: audience === 'public' ? [] : [{ bearer: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        // A call whose fields are all optional may come with no body.
        ...(body && { body: z.preprocess((given) => given ?? {}, body) }),
        response: {
          ...(replySchema ? { 200: replySchema } : { 204: z.undefined() }),
          default: ApiError,
        },
      },
      // The caller is checked before the input, so that a stranger learns nothing from validation
      // errors.
      async onRequest(request) {
        if (limitsItself) return;
        if (audience === 'public') return limitCall(request);
        await admitCaller(request);
      },
      async handler(request, reply) {
        const language = languageOf(request);
        const run = async (): Promise<unknown> =>
          handle(context, {
            caller: request.getDecorator('caller'),
            params: request.params,
            query: request.query,
            body: request.body,
            language,
            request,
            reply,
          } as never);
        const result = await run().catch(async (error: unknown) => {
          if (!(error instanceof PersonMerged) || audience === 'public') throw error;
          await admitCaller(request);
          return run();
        });
        return reply
          .code(replySchema ? 200 : 204)
          .header('cache-control', 'no-store')
          .send(respeller ? respeller(result, await readersScript(context.db, language)) : result);
      },
    });
  }
}

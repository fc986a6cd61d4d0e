import { allOk, unauthorized } from '@medplum/core';
import type { Resource } from '@medplum/fhirtypes';
import type { Settings } from '@portal/server/platform/config/settings';
import type { FastifyInstance } from 'fastify';
import { runBatch } from './batch';
import { capabilityStatement } from './capabilities';
import { writeAsClient } from './client-writes';
import { acceptFhirJson, callFhir, sendFhir } from './fhir-http';
import { NATIONAL_ID_SYSTEM } from './identities';
import { searchPage, urlOf } from './search-page';
import type { Store } from './store';
import { throttle } from './throttle';
import { LOGIN, TOKEN_PATH, tokenEndpoint } from './token-endpoint';

const FHIR_PATH = '/sandbox/national/fhir/R4/';

export function fhirSettings(origin: string): Settings['ehealth'] {
  return {
    baseUrl: origin + FHIR_PATH,
    tokenUrl: origin + TOKEN_PATH,
    nationalIdSystem: NATIONAL_ID_SYSTEM,
    ...LOGIN,
  };
}

interface ApiHooks {
  /** Hears of each search for a person by national ID. */
  onLookUp(nationalId: string): Promise<void>;
  isOverQuota(): boolean;
}

/** FHIR R4, as a real server offers it to an ordinary client. */
export async function fhirApi(app: FastifyInstance, store: Store, hooks: ApiHooks): Promise<void> {
  const isSignedIn = await tokenEndpoint(app);
  acceptFhirJson(app);
  app.get(`${FHIR_PATH}metadata`, (_request, reply) =>
    sendFhir(reply, [allOk, capabilityStatement()]),
  );

  await app.register(async (fhir) => {
    fhir.addHook('preHandler', async ({ headers }, reply) =>
      isSignedIn(headers.authorization) ? undefined : sendFhir(reply, [unauthorized]),
    );
    throttle(fhir, hooks.isOverQuota);

    type Search = { Params: { type: string }; Querystring: { identifier?: unknown } };
    fhir.get<Search>(`${FHIR_PATH}:type`, async (request, reply) => {
      const nationalId = String(request.query.identifier).split('|')[1];
      if (request.params.type === 'Patient' && nationalId) await hooks.onLookUp(nationalId);
      return sendFhir(reply, await searchPage(store, urlOf(request)));
    });

    for (const path of [':type/:id', ':type/:id/_history']) {
      fhir.get(FHIR_PATH + path, async (request, reply) =>
        sendFhir(reply, await callFhir(store, 'GET', request.url.slice(FHIR_PATH.length))),
      );
    }

    fhir.delete(`${FHIR_PATH}:type/:id`, async ({ url }, reply) =>
      sendFhir(reply, await callFhir(store, 'DELETE', url.slice(FHIR_PATH.length))),
    );

    for (const method of ['PUT', 'POST'] as const) {
      fhir.route<{ Body?: Resource }>({
        method,
        url: `${FHIR_PATH}*`,
        async handler({ url, host, headers, body }, reply) {
          if (url === FHIR_PATH && body?.resourceType === 'Bundle' && body.type === 'batch') {
            return sendFhir(reply, [allOk, await runBatch(store, urlOf({ url, host }), body)]);
          }
          const request = {
            method,
            url: url.slice(FHIR_PATH.length),
            ifMatch: headers['if-match'],
          };
          return sendFhir(reply, await writeAsClient(store, request, body));
        },
      });
    }
  });
}

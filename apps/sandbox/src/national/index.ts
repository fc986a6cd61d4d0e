import { isOk, parseSearchRequest } from '@medplum/core';
import type { Resource } from '@medplum/fhirtypes';
import { writeAsClient } from './client-writes';
import { loadDefinitions } from './definitions';
import { openDemoStock } from './demo-stock';
import { createDesk, type FhirConnection } from './desk';
import { fhirApi, fhirSettings } from './fhir-api';
import { acceptFhirJson, sendFhir } from './fhir-http';
import { inventor } from './identities';
import { loadRecords } from './load-records';
import { createRegistry } from './registry';
import { searchPage, urlOf } from './search-page';
import { Store } from './store';
import type { NationalSystem } from './types';

export type * from './types';

const MAX_BUNDLE_BYTES = 20 * 1024 * 1024;

export async function createNationalSystem(folder: string | undefined): Promise<NationalSystem> {
  loadDefinitions();
  const store = await Store.open(folder);
  const registry = createRegistry(store, inventor(folder, store));
  const stock = openDemoStock(folder, registry);
  const connection: FhirConnection = {
    search: <Found extends Resource>(query: string) =>
      store.searchResources(parseSearchRequest<Found>(query)),
    async transact(bundle) {
      const [outcome] = await writeAsClient(store, { method: 'POST', url: '' }, bundle);
      return isOk(outcome);
    },
  };

  return {
    ...registry,
    desk: createDesk(connection),
    settings: fhirSettings,
    api: (app, isOverQuota) =>
      fhirApi(app, store, { onLookUp: stock.replaceIfUnclaimed, isOverQuota }),
    async pages(app) {
      acceptFhirJson(app);
      app.get('/sandbox/people', stock.people);
      app.post('/sandbox/records', { bodyLimit: MAX_BUNDLE_BYTES }, async ({ body }, reply) =>
        sendFhir(reply, await loadRecords(store, body)),
      );
      app.get('/sandbox/records/:type', async (request, reply) =>
        sendFhir(reply, await searchPage(store, urlOf(request))),
      );
    },
    keepDemoStocked: stock.keepStocked,
    demoPeople: stock.people,
    search: connection.search,
  };
}

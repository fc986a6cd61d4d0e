import type { Bundle, Resource, ResourceType } from '@medplum/fhirtypes';
import { createTransport, type FhirRequest } from '@portal/server/gateways/ehealth/transport';
import type { Settings } from '@portal/server/platform/config/settings';
import type { NationalSystem } from '../../national';
import { createDesk, type FhirConnection } from '../../national/desk';

// prettier-ignore
const IN_ORDER_OF_REFERENCE = [
  'Organization', 'Practitioner', 'PractitionerRole', 'Schedule', 'Slot', 'Patient', 'Encounter',
  'Condition', 'AllergyIntolerance', 'Observation', 'Immunization', 'DocumentReference',
];

/** A FHIR server reached over HTTP, with an ordinary client's rights. */
export function connectTo(settings: Settings['ehealth']) {
  const transport = createTransport(settings);
  const remoteIds = new Map<string, string>();

  async function send<Reply>(request: FhirRequest): Promise<Reply> {
    const { status, text } = await transport.send(request);
    if (status >= 300) throw new Error(`${request.method} ${request.address}: ${status} ${text}`);
    return JSON.parse(text || 'null');
  }

  const connection: FhirConnection = {
    async search<Found extends Resource>(address: string) {
      const { entry = [] } = await send<Bundle<Found & { id: string }>>({ method: 'GET', address });
      return entry.flatMap(({ resource }) => resource ?? []);
    },
    async transact(resource) {
      const { status, text } = await transport.send({ method: 'POST', address: '', resource });
      if (![200, 409, 412].includes(status)) throw new Error(`A transaction: ${status} ${text}`);
      return status === 200;
    },
  };

  function idOf(type: string, localId: string): string {
    const id = remoteIds.get(`${type}/${localId}`);
    if (!id) throw new Error(`${type}/${localId} has not been copied.`);
    return id;
  }

  return {
    ...connection,
    transport,
    desk: createDesk(connection),
    /** The id that the server gave to a copied resource. */
    idOf,
    /** Creates whatever has been invented in `source` since the last copy. */
    async copyFrom(source: NationalSystem) {
      for (const type of IN_ORDER_OF_REFERENCE) {
        for (const { id, ...content } of await source.search(type)) {
          if (remoteIds.has(`${type}/${id}`)) continue;
          const resource = JSON.parse(
            JSON.stringify({ ...content, meta: { security: content.meta?.security } }),
            (key, value) => {
              if (key !== 'reference') return value;
              const [target, localId] = value.split('/');
              return `${target}/${idOf(target, localId)}`;
            },
          );
          if (!resource.meta.security) delete resource.meta;
          const created = await send<{ id: string }>({ method: 'POST', address: type, resource });
          remoteIds.set(`${type}/${id}`, created.id);
        }
      }
    },
    async change(type: ResourceType, id: string, changes: object) {
      const address = `${type}/${id}`;
      const current = await send<Resource>({ method: 'GET', address });
      await send({ method: 'PUT', address, resource: { ...current, ...changes } });
    },
    remove: (type: ResourceType, id: string) =>
      send({ method: 'DELETE', address: `${type}/${id}` }),
  };
}

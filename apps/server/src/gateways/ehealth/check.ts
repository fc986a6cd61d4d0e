import type { CapabilityStatement, ResourceType } from '@medplum/fhirtypes';
import { probe, type Causes, type Finding } from '../../platform/config/finding';
import type { Settings } from '../../platform/config/settings';
import type { Logger } from 'pino';
import { Outage } from '../../platform/errors';
import { parseReply } from '../http';
import { FhirClient, type Query } from './client';

/** Shaped like an id on any server, and nobody's. */
const NO_ID = '00000000-0000-4000-8000-000000000000';
const PATIENT = `Patient/${NO_ID}`;
const BY_ID = { _id: NO_ID };
const BY_IDENTIFIER = { identifier: `urn:uuid:${NO_ID}|0` };
const FEED = { _lastUpdated: 'ge2999-01-01T00:00:00Z', _sort: '_lastUpdated,_id' };
const CODE = 'http://loinc.org|94500-6';

/** Each kind of search that the portal makes, with values that match nothing. A test holds it complete. */
export const SEARCHES: [ResourceType, ...Query[]][] = [
  ['Patient', BY_ID, BY_IDENTIFIER, FEED, { link: PATIENT }],
  ['RelatedPerson', BY_IDENTIFIER],
  ['Organization', BY_ID, FEED],
  ['Practitioner', BY_ID, BY_IDENTIFIER, FEED],
  ['PractitionerRole', BY_ID, FEED, { practitioner: `Practitioner/${NO_ID}` }],
  ['Schedule', BY_ID, FEED],
  ['Slot', BY_ID, FEED],
  ['Appointment', BY_ID, BY_IDENTIFIER, FEED, { slot: `Slot/${NO_ID}` }],
  ['Invoice', BY_IDENTIFIER],
  ['Consent', BY_IDENTIFIER, FEED, { patient: PATIENT, status: 'active' }],
  ['AllergyIntolerance', { patient: PATIENT }],
  ['Condition', { subject: PATIENT }],
  ['Encounter', { subject: PATIENT, status: 'finished' }],
  ['Observation', { subject: PATIENT, code: CODE }, { ...FEED, code: CODE }],
  ['Immunization', { patient: PATIENT, status: 'completed' }],
  ['DocumentReference', { subject: PATIENT, type: CODE, status: 'current' }],
];

const REPORTED: ResourceType[] = ['Appointment', 'Invoice', 'Consent'];

const CAUSES: Causes = [
  [
    /no token \(status (400|401|403)/,
    'The login was refused; see EHEALTH_LOGIN, EHEALTH_CLIENT_ID, the secret or key, and EHEALTH_SCOPE',
  ],
  [/no token/, 'EHEALTH_TOKEN_URL gives no token'],
  [/status 40[13]/, 'The portal’s login has no right to this'],
  [/status 400/, 'The server does not support this search'],
];

async function readStatement(client: FhirClient): Promise<CapabilityStatement> {
  const { status, text } = await client.transport.send({ method: 'GET', address: 'metadata' });
  if (status !== 200) throw new Outage('ehealth', `status ${status}`);
  return Object(parseReply('ehealth', text));
}

function* checkWrites({ rest = [] }: CapabilityStatement): Generator<Finding> {
  const { resource = [], interaction = [] } = rest.find(({ mode }) => mode === 'server') ?? {};
  const lacking = (subject: string, has: boolean | undefined): Finding => ({
    subject,
    problem: has ? null : 'The server’s CapabilityStatement does not offer it.',
  });
  const about = (type: ResourceType): (typeof resource)[number] | undefined =>
    resource.find((one) => one.type === type);
  for (const type of REPORTED)
    yield lacking(`conditional update of ${type}`, about(type)?.conditionalUpdate);
  yield lacking(
    'update of Slot',
    about('Slot')?.interaction?.some(({ code }) => code === 'update'),
  );
  yield lacking(
    'transactions',
    interaction.some(({ code }) => code === 'transaction'),
  );
}

/** A server that ignored a parameter would answer with other people's resources. */
async function trySearch(
  client: FhirClient,
  type: ResourceType,
  query: Query,
): Promise<string | void> {
  for await (const { resources } of client.pages(type, { ...query, _count: '1' })) {
    return resources.length > 0 ? 'The server ignores a parameter of this search.' : undefined;
  }
}

/** Tries the login and every search, and reads which writes are offered. It writes nothing. */
export async function* checkEhealth(
  settings: Settings['ehealth'],
  log: Logger,
): AsyncGenerator<Finding> {
  const client = new FhirClient(settings, log);
  let statement: CapabilityStatement | undefined;
  yield await probe(
    'login, and FHIR R4 at EHEALTH_URL',
    async () => {
      const read = await readStatement(client);
      if (!read.fhirVersion?.startsWith('4.0')) return 'The server does not speak FHIR R4 there.';
      statement = read;
    },
    CAUSES,
  );
  if (!statement) return;
  for (const [type, ...queries] of SEARCHES) {
    for (const query of queries) {
      const subject = `search ${type} by ${Object.keys(query).join(', ')}`;
      yield await probe(subject, () => trySearch(client, type, query), CAUSES);
    }
  }
  yield* checkWrites(statement);
}

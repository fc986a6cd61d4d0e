// The stand-in is no kinder than a real server. `npm run test:fhir` runs more such checks against both.
import type { Bundle } from '@medplum/fhirtypes';
import { SECOND_MS } from '@portal/contract';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createNationalSystem } from '.';
import { startStandIns } from '../stand-ins';
import { LOGIN } from './token-endpoint';

const standIns = await startStandIns();
const { national, faults, origin } = standIns;
const { baseUrl, tokenUrl } = standIns.settings.ehealth;
const login = {
  grant_type: 'client_credentials',
  client_id: LOGIN.clientId,
  client_secret: LOGIN.clientSecret,
};
const { access_token } = await (
  await fetch(tokenUrl, { method: 'POST', body: new URLSearchParams(login) })
).json();
afterAll(() => standIns.close());

async function send(method: string, url: string, resource?: object) {
  const reply = await fetch(new URL(url, baseUrl), {
    method,
    headers: {
      authorization: `Bearer ${access_token}`,
      ...(resource && { 'content-type': 'application/fhir+json' }),
    },
    body: JSON.stringify(resource),
  });
  return { status: reply.status, headers: reply.headers, body: await reply.json() };
}

async function idsFound(url: string) {
  const { entry = [] }: Bundle = (await send('GET', url)).body;
  return entry.map(({ resource }) => resource!.id);
}

const load = (...entry: object[]) =>
  send('POST', `${origin}/sandbox/records`, { resourceType: 'Bundle', entry });

test('a conditional update creates, then updates, and leaves the Slot free', async () => {
  const slotId = await national.addSlot({ doctorId: 'd', start: new Date() });
  const appointment = {
    resourceType: 'Appointment',
    identifier: [{ system: 'urn:test', value: '1' }],
    status: 'proposed',
    slot: [{ reference: `Slot/${slotId}` }],
    participant: [{ actor: { display: 'Invented' }, status: 'accepted' }],
  };
  const put = async (resource: object) =>
    (await send('PUT', 'Appointment?identifier=urn:test%7C1', resource)).status;
  expect([await put(appointment), await put(appointment)]).toEqual([201, 200]);
  expect(await put({ ...appointment, participant: undefined })).toBe(400);
  expect((await send('GET', `Slot/${slotId}`)).body.status).toBe('free');
});

test('a search finds a period’s start and never its end, and refuses an unknown parameter', async () => {
  await national.put({
    resourceType: 'PractitionerRole',
    id: 'ended',
    period: { start: '2020-01-10', end: '2025-06-10' },
  });
  expect(await idsFound('PractitionerRole?date=gt2020-01-01&date=lt2020-02-01')).toEqual(['ended']);
  expect(await idsFound('PractitionerRole?date=gt2025-06-01&date=eb2025-07-01')).toEqual([]);
  expect((await send('GET', 'PractitionerRole?colour=red')).status).toBe(400);
});

test('loaded records keep their ids, and a deleted one is gone from reads and from changes', async () => {
  const url = 'Organization/loaded';
  await load({ request: { method: 'PUT', url }, resource: { resourceType: 'Organization' } });
  expect(await idsFound(`${origin}/sandbox/records/Organization?_id=loaded`)).toEqual(['loaded']);
  expect((await load({ request: { method: 'DELETE', url } })).status).toBe(200);
  expect((await send('GET', url)).status).toBe(410);
  expect(await idsFound('Organization?_lastUpdated=ge2020-01-01')).toEqual([]);
});

test('a deletion lasts across a restart', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'national-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const first = await createNationalSystem(folder);
  const [gone, kept] = [await first.addFacility(), await first.addFacility()];
  await first.remove('Organization', gone.id);
  expect(await (await createNationalSystem(folder)).search('Organization')).toMatchObject([
    { id: kept.id },
  ]);
});

test('over its quota it answers 429 without Retry-After, and each refused call restarts the block', async () => {
  onTestFinished(() => void vi.useRealTimers());
  async function statusAfter(seconds: number) {
    vi.setSystemTime(Date.now() + seconds * SECOND_MS);
    return (await send('GET', 'Patient')).status;
  }
  faults.ehealth = 'throttle';
  const { status, headers } = await send('GET', 'Patient');
  expect([status, headers.get('retry-after'), headers.get('ratelimit')]).toEqual([
    429,
    null,
    '"fhirInteractions";r=0;t=25',
  ]);
  faults.ehealth = null;
  expect([await statusAfter(20), await statusAfter(20), await statusAfter(25)]).toEqual([
    429, 429, 200,
  ]);
});

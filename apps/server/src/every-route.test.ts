import { api, API_PREFIX, type Endpoint } from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import { everyRow } from '@portal/sandbox/testing/every-row';
import { ownerWithCases, type RouteName } from '@portal/sandbox/testing/route-cases';
import { useWorld } from '@portal/sandbox/testing/world';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import type { z } from 'zod';
import { features } from './portal';

const world = useWorld();
const names = Object.keys(api) as RouteName[];
type Fixture = Awaited<ReturnType<typeof ownerWithCases>>;

describe('who may call', () => {
  let fixture: Fixture;
  let outsiders: Record<string, { client: ApiClient; role?: string }>;

  beforeAll(async () => {
    fixture = await ownerWithCases(world);
    outsiders = {
      nobody: { client: world.anonymous },
      'an unidentified user': { client: await world.signIn('+37499330000'), role: 'unidentified' },
      'another patient': { client: await world.patient(), role: 'patient' },
      'a former guardian': { client: fixture.formerGuardian, role: 'patient' },
      'an unrelated doctor': { client: await world.doctor(), role: 'doctor' },
    };
    // A first call refreshes the caller's copy, which is a change of its own.
    for (const { client } of Object.values(outsiders)) await client.send(api.getMe);
    await world.settle();
  });

  function refusalOf({ audience }: Endpoint, about: string, role?: string) {
    if (!role) return 'unauthorized';
    if (audience === 'account') return null;
    if (role === 'unidentified') return 'not_identified';
    if (audience !== 'identified' && audience !== role) return 'forbidden';
    return about === 'owner' ? 'not_found' : null;
  }

  // The queue and the syncs' marks move by themselves.
  const rows = async () =>
    (await everyRow(world)).split('\n').filter((row) => !/^(graphile_worker|\S+marks )/.test(row));

  test('every route that is served has a case, and only sign-in and Help are public', () => {
    const served = features.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint));
    const addresses = (all: Endpoint[]) => all.map(({ method, path }) => method + path).sort();
    expect(addresses(served)).toEqual(addresses(Object.values(api)));
    expect(Object.keys(fixture.cases).sort()).toEqual(names.toSorted());
    const open = served.filter(({ audience }) => audience === 'public');
    expect(open.filter(({ path }) => !path.startsWith('/auth/'))).toEqual([api.readHelp]);
  });

  test.each(names.filter((name) => api[name].audience !== 'public'))(
    '%s gives an outsider nothing, and changes nothing',
    async (name) => {
      const endpoint: Endpoint = api[name];
      const request = fixture.cases[name];
      const before = await rows();
      for (const [who, { client, role }] of Object.entries(outsiders)) {
        const refusal = refusalOf(endpoint, request.about, role);
        // A write about oneself is no trespass.
        if (!refusal && endpoint.method !== 'GET') continue;
        const { body } = await client.send(endpoint, request as never);
        const reply = JSON.stringify(body);
        expect.soft(JSON.parse(reply).code ?? null, who).toBe(refusal);
        for (const secret of fixture.secrets) expect.soft(reply, who).not.toContain(secret);
      }
      expect(await rows()).toEqual(before);
    },
  );

  test('the same requests reach their object when the right person sends them', async () => {
    for (const [name, request] of Object.entries(fixture.cases) as [RouteName, never][]) {
      const { status } = await fixture.rightful(name).send(api[name], request);
      expect.soft([400, 403, 404, 500], name).not.toContain(status);
    }
  });
});

describe('malformed input', () => {
  const SEED = 2027;
  const ODD_VALUES = [
    ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'; --", '<b>', '../..', '{{a}}', '$t(a)'],
    ...['0000-01-01', '9999-12-31', '2027-02-30', '0001-01-01T00:00:00.000Z', '1e999', 'NaN'],
    ...['9999-12-31T23:59:59.999Z', '00000000-0000-0000-0000-000000000000', 'a~doctor~\0'],
    ...['x'.repeat(199), 'ա'.repeat(1500), '__proto__', 'constructor', '2147483648', '-1'],
    ...[null, true, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}, ['\0'], [[]], { length: 1 }],
  ];
  const RAW_BODIES: [type: string, body: string][] = [
    ['application/json', '{"a":'],
    ['application/json', '{"__proto__":{"a":1}}'],
    ['application/json', JSON.stringify({ text: 'x'.repeat(40_000) })],
    ['application/xml', '<a/>'],
  ];
  const odd = fc.constantFrom<unknown>(...ODD_VALUES);
  const plausible = fc.constantFrom('2027-01-06T08:00:00.000Z', crypto.randomUUID(), 'a', 1);
  const cursors = fc
    .oneof(odd, fc.array(fc.oneof(odd, plausible), { minLength: 1, maxLength: 3 }))
    .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

  let fixture: Fixture;
  beforeAll(async () => {
    fixture = await ownerWithCases(world);
  });

  const PARTS = ['params', 'query', 'body'] as const;
  type Parts = Partial<Record<(typeof PARTS)[number], Record<string, unknown>>>;

  /** What a value is once it has been written into an address. */
  const inAddress = (value: unknown) =>
    Buffer.from(typeof value === 'string' ? value : JSON.stringify(value)).toString();

  function* variants(endpoint: Endpoint, valid: Parts) {
    for (const part of PARTS) {
      const schema = endpoint[part] as z.ZodObject | undefined;
      for (const field of Object.keys(schema?.shape ?? {})) {
        const random = field === 'cursor' ? cursors : fc.jsonValue({ stringUnit: 'binary' });
        const numRuns = field === 'cursor' ? 150 : 10;
        for (const value of [
          ...ODD_VALUES,
          ...fc.sample<unknown>(random, { seed: SEED, numRuns }),
        ]) {
          const changed = { ...valid[part], [field]: part === 'body' ? value : inAddress(value) };
          // An empty id makes the address of another route.
          if (part === 'params' && changed[field] === '') continue;
          const label = `${field} = ${JSON.stringify(value).slice(0, 80)}`;
          const malformed = !schema!.safeParse(changed).success;
          yield { request: { ...valid, [part]: changed }, label, malformed };
        }
      }
    }
  }

  test('each field of each route answers a 4xx to what breaks its rules, and never a 5xx', async () => {
    const wrong: string[] = [];
    let sent = 0;
    for (const [name, valid] of Object.entries(fixture.cases) as [RouteName, Parts][]) {
      for (const { request, label, malformed } of variants(api[name], valid)) {
        const { status } = await fixture.rightful(name).send(api[name], request as never);
        if (status >= 500 || (malformed && status < 400)) wrong.push(`${name} ${label}: ${status}`);
        sent++;
      }
    }
    expect(wrong).toEqual([]);
    expect(sent).toBeGreaterThan(names.length * ODD_VALUES.length);
  }, 600_000);

  test.each(names.filter((name) => api[name].method !== 'GET'))(
    '%s refuses a body that is broken, too large or not JSON',
    async (name) => {
      const { method, path } = api[name];
      const authorization = `Bearer ${fixture.rightful(name).accessToken}`;
      const url = world.origin + API_PREFIX + path.replace(':id', crypto.randomUUID());
      for (const [type, body] of RAW_BODIES) {
        const headers = { authorization, 'content-type': type };
        const response = await fetch(url, { method, headers, body });
        expect(await response.json()).toMatchObject({ code: expect.stringMatching(/input|large/) });
      }
    },
  );
});

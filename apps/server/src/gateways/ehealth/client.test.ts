import { SECOND_MS } from '@portal/contract';
import { useWorld } from '@portal/sandbox/testing/world';
import Fastify, { type FastifyReply } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Db } from '../../db/database';
import { createLog } from '../../platform/log';
import { FhirClient } from './client';

const world = useWorld();

type Answer = (url: URL, reply: FastifyReply) => unknown;

/** A client whose calls, once it has its token, all get this answer. */
async function answering(answer: Answer, db?: Db) {
  const server = Fastify().get('/*', async (request, reply) =>
    answer(new URL(request.url, baseUrl), reply),
  );
  onTestFinished(() => server.close());
  const baseUrl: string = await server.listen({ host: '127.0.0.1', port: 0 });
  const settings = { ...world.demo.portal.context.settings.ehealth, baseUrl };
  return new FhirClient(settings, createLog('silent'), db);
}

const bundle = (resources: unknown[], rest = {}) => ({
  resourceType: 'Bundle',
  entry: resources.map((resource) => ({ resource })),
  ...rest,
});
const outcome = (severity: string, code: string) => ({
  resourceType: 'OperationOutcome',
  issue: [{ severity, code }],
});
const condition = (id: unknown) => ({ resourceType: 'Condition', id });

/** Answers with pages of these sizes. */
function paged(sizes: number[]): Answer {
  return (url) => {
    const page = Number(url.searchParams.get('page'));
    const resources = Array.from({ length: sizes[page]! }, (_, n) => condition(`${page}-${n}`));
    const link = page + 1 < sizes.length ? [{ relation: 'next', url: `?page=${page + 1}` }] : [];
    return bundle(resources, { link });
  };
}

test.each([
  ['501 in pages of 20', [...Array(25).fill(20), 1], 501],
  ['one behind empty pages', [0, 0, 1], 1],
  ['5,000', Array(5).fill(1000), 5000],
])('a search finds %s', async (_name, sizes, count) => {
  expect(await (await answering(paged(sizes))).search('Condition', {})).toHaveLength(count);
});

test.each([
  ['too many', paged([5000, 1])],
  ['incomplete', () => bundle([condition('a'), outcome('warning', 'incomplete')])],
  ['incomplete', () => bundle([outcome('information', 'suppressed')])],
  ['incomplete', () => bundle([outcome('error', 'processing')])],
  ['incomplete', () => bundle([condition('a')], { total: 2 })],
  ['unreadable', () => bundle([condition('a b')])],
  ['unreadable', () => bundle([undefined])],
])('a search fails as %s rather than come back short', async (reason, answer) => {
  await expect((await answering(answer)).search('Condition', {})).rejects.toThrow(reason);
});

test('a mere remark fails no search, and any id that FHIR allows can be found and read', async () => {
  const ids = ['-x7', '.a', '..'];
  const client = await answering(({ pathname }) =>
    pathname === '/Condition'
      ? bundle([outcome('warning', 'not-supported'), ...ids.map(condition)])
      : condition(pathname.split('/')[2]),
  );
  expect(await client.search('Condition', {})).toEqual(ids.map(condition));
  for (const id of ids) expect(await client.read('Condition', id)).toEqual(condition(id));
});

test('a 404 counts only where a search works, and a 410 is a deletion', async () => {
  const gone = (status: number, reply: FastifyReply) =>
    reply.code(status).send(outcome('error', 'not-found'));
  const mistyped = await answering((_url, reply) => gone(404, reply));
  await expect(mistyped.lookUp('Patient', 'p')).rejects.toThrow('status 404');
  const right = await answering(({ pathname }, reply) =>
    pathname === '/Patient' ? bundle([]) : gone(pathname.endsWith('old') ? 410 : 404, reply),
  );
  expect(await right.lookUp('Patient', 'p')).toBe('unknown');
  expect(await right.lookUp('Patient', 'old')).toBe('deleted');
});

test('a server without history has no previous version, and one that is down is an outage', async () => {
  const previousAt = async (status: number) =>
    (await answering((_url, reply) => reply.code(status).send())).previousVersion(
      'Observation',
      'o',
    );
  expect([await previousAt(404), await previousAt(501)]).toEqual([null, null]);
  await expect(previousAt(503)).rejects.toThrow('status 503');
});

test.each([
  [() => ({}), 30],
  [() => ({ 'retry-after': '90' }), 90],
  [() => ({ 'retry-after': new Date(Date.now() + 50 * SECOND_MS).toUTCString() }), 50],
  [() => ({ ratelimit: '"requests";r=900;t=55, "fhirInteractions";r=0;t=25' }), 25],
  [() => ({ 'retry-after': '999999' }), 3600],
])('after a 429 with %s no server calls for %i s', async (headers, seconds) => {
  const answer = vi.fn<Answer>(() => bundle([]));
  answer.mockImplementationOnce((_url, reply) => reply.code(429).headers(headers()).send());
  const [first, second] = [await answering(answer, world.db), await answering(answer, world.db)];
  await expect(first.search('Patient', {})).rejects.toThrow('status 429');

  await world.advance((seconds - 10) * SECOND_MS);
  for (const client of [first, second]) {
    await expect(client.search('Patient', {})).rejects.toThrow('paused');
  }
  expect(answer).toHaveBeenCalledTimes(1);
  await world.advance(11 * SECOND_MS);
  expect(await second.search('Patient', {})).toEqual([]);
});

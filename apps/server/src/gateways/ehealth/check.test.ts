import { api, DAY_MS } from '@portal/contract';
import { runMainJob } from '@portal/sandbox/testing/main-job';
import { useWorld } from '@portal/sandbox/testing/world';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkEhealth, SEARCHES } from './check';
import { FhirClient } from './client';

const world = useWorld({ demoPeople: true });

const shapeOf = (type, query) =>
  `${type}?${Object.keys(query)
    .filter((name) => name !== '_count')
    .sort()}`;

test('check tries every kind of search that the portal makes', async () => {
  const pages = vi.spyOn(FhirClient.prototype, 'pages');
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  const { visit } = await runMainJob(world, patient, doctor);
  await patient.call(api.listCovidTests);
  await patient.call(api.getCertificate);
  await patient.call(api.cancelVisit, { params: visit });
  await world.advance(DAY_MS);

  const tried = SEARCHES.flatMap(([type, ...queries]) =>
    queries.map((query) => shapeOf(type, query)),
  );
  const made = new Set(pages.mock.calls.map(([type, query]) => shapeOf(type, query)));
  pages.mockRestore();
  expect(made.size).toBeGreaterThan(10);
  expect([...made].filter((shape) => !tried.includes(shape))).toEqual([]);
});

test('check names what the CapabilityStatement lacks, and a parameter that is ignored', async () => {
  const { settings, log } = world.demo.portal.context;
  const statement = {
    fhirVersion: '4.0.1',
    rest: [{ mode: 'server', resource: [{ type: 'Invoice', conditionalUpdate: true }] }],
  };
  const server = Fastify({ forceCloseConnections: true })
    .get('/metadata', () => statement)
    .get('/:type', ({ params: { type } }) => ({
      resourceType: 'Bundle',
      type: 'searchset',
      entry: type === 'Condition' ? [{ resource: { resourceType: type, id: 'anybodys' } }] : [],
    }));
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());

  const failed: string[] = [];
  for await (const { subject, problem } of checkEhealth({ ...settings.ehealth, baseUrl }, log)) {
    if (problem) failed.push(subject);
  }

  expect(failed).toEqual([
    'search Condition by subject',
    'conditional update of Appointment',
    'conditional update of Consent',
    'update of Slot',
    'transactions',
  ]);
});

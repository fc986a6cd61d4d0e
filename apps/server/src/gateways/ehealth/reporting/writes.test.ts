import { expect, test } from 'vitest';
import { Outage, Rejection } from '../../../platform/errors';
import type { FhirClient } from '../client';
import { writeTogether } from './writes';

function write(status: number, body: unknown) {
  const send = async () => ({ status, text: JSON.stringify(body), headers: {} });
  return writeTogether({ transport: { send } } as unknown as FhirClient, [{}, {}]);
}

const outcome = (code: string) => ({ resourceType: 'OperationOutcome', issue: [{ code }] });
const entries = (...responses: object[]) => ({
  entry: responses.map((response) => ({ response })),
});

test.each([
  [422, outcome('business-rule'), '422:business-rule'],
  [403, outcome('forbidden'), '403:forbidden'],
  [400, outcome('Invalid name: Ani Sargsyan'), '400'],
])('%d is a rejection, whose code quotes nothing of the reply', async (status, body, code) => {
  await expect(write(status, body)).rejects.toEqual(new Rejection('ehealth', code));
});

test.each([
  ['a proxy’s refusal', 403, '<html>'],
  ['a mistyped address', 404, outcome('not-found')],
  ['a server’s error', 500, outcome('exception')],
  ['a transaction that was run as a batch', 200, entries({ status: '412' }, { status: '201' })],
  ['a reply that leaves an entry out', 200, entries({ status: '200' })],
])('%s is an outage', async (_name, status, body) => {
  await expect(write(status, body)).rejects.toBeInstanceOf(Outage);
});

test('a lost race is neither, and an id is read from a location when no resource comes back', async () => {
  expect([await write(412, outcome('processing')), await write(409, outcome('conflict'))]).toEqual([
    null,
    null,
  ]);
  const location = 'https://fhir.invalid/R4/Appointment/7/_history/1';
  expect(
    await write(200, entries({ status: '200 OK' }, { status: '201 Created', location })),
  ).toEqual([undefined, '7']);
});

import { expect, test } from 'vitest';
import { targetAt } from './target';

const LOGIN = {
  EHEALTH_TOKEN_URL: 'http://[::1]:8103/oauth2/token',
  EHEALTH_CLIENT_ID: 'id',
  EHEALTH_CLIENT_SECRET: 'secret',
};
const LOCAL = 'http://127.0.0.1:8103/fhir/R4';

test('a server on this machine is accepted with its login', () => {
  expect(targetAt(LOCAL, LOGIN)).toMatchObject({ baseUrl: LOCAL, clientId: 'id' });
  expect(() => targetAt(LOCAL, {})).toThrow('EHEALTH_CLIENT_ID');
});

test.each([
  'https://fhir.invalid/',
  'http://127.0.0.1.invalid/',
  'http://localhost@fhir.invalid/',
  'fhir',
])('%s is refused, for the server and for its login', (address) => {
  expect(() => targetAt(address, LOGIN)).toThrow('not an address on this machine');
  expect(() => targetAt(LOCAL, { ...LOGIN, EHEALTH_TOKEN_URL: address })).toThrow(
    'not an address on this machine',
  );
});

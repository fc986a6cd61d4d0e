import { expect, test } from 'vitest';
import { readEnvironment } from './environment';

const complete = {
  DATABASE_URL: 'postgres://portal:hunter2@db.example/portal?sslmode=verify-full',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://health.example/, https://www.health.example',
  TLS_PROXY: '192.0.2.0/24, ::1',
  EHEALTH_URL: 'https://ehealth.example/fhir',
  EHEALTH_TOKEN_URL: 'https://ehealth.example/token',
  EHEALTH_CLIENT_ID: 'portal',
  EHEALTH_CLIENT_SECRET: 'hunter2',
  EHEALTH_NATIONAL_ID_SYSTEM: 'urn:example:id',
  BANK_URL: 'https://bank.example/payment/rest/',
  BANK_USER: 'portal',
  BANK_PASSWORD: 'hunter2',
  BANK_BINDING_USER: 'binding',
  BANK_BINDING_PASSWORD: 'hunter2',
  SMS_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  SMS_USER: 'portal',
  SMS_PASSWORD: 'hunter2',
  SMS_SENDER: 'eHealth',
};

function problemsWith(variables: Record<string, string>) {
  try {
    readEnvironment(variables);
    return [];
  } catch (error) {
    return (error as Error).message
      .split('\n')
      .slice(1)
      .map((line) => line.trim());
  }
}

test('the defaults are the safe ones', () => {
  expect(readEnvironment({ ...complete, PORT: '' })).toMatchObject({
    address: { host: '127.0.0.1', port: 8080 },
    metricsAddress: { host: '127.0.0.1' },
    settings: {
      secure: true,
      identifyWithoutPhone: false,
      origins: ['https://health.example', 'https://www.health.example'],
      trustedProxies: ['192.0.2.0/24', '::1'],
    },
  });
});

test('every missing setting is named at once', () => {
  const message = problemsWith({}).join('\n');
  expect(Object.keys(complete).filter((name) => !message.includes(name))).toEqual([]);
});

test.each([
  ['DATABASE_URL', 'postgres://portal:hunter2@db.example/portal'],
  ['DATABASE_URL', 'postgres://db.example/portal?sslmode=disable'],
  ['DATABASE_URL', 'postgres://db.example/portal?sslmode=no-verify'],
  ['DATABASE_URL', 'postgres://db.example/portal?uselibpqcompat=true&sslmode=require'],
  ['DATABASE_URL', 'postgres://localhost/portal?host=db.example'],
  ['DATABASE_URL', 'postgres://127.0.0.1.example/portal'],
  ['DATABASE_URL', './data'],
  ['SERVER_SECRET', 'hunter2'],
  ['PUBLIC_URL', 'http://health.example'],
  ['EHEALTH_URL', 'http://localhost.example/fhir'],
  ['EHEALTH_TOKEN_URL', 'ehealth.example/token'],
  ['BANK_URL', 'http://localhost@bank.example/'],
  ['SMS_URL', 'http://192.0.2.7/cgi-bin/sendsms'],
  ['TLS_PROXY', 'true'],
  ['TLS_PROXY', '0.0.0.0/0'],
  ['EHEALTH_LOGIN', 'password'],
  ['EHEALTH_SIGNING_KEY_FILE', 'package.json'],
  ['PORT', 'eighty'],
  ['IDENTIFY_WITHOUT_PHONE', 'perhaps'],
])('%s=%s is refused without being quoted', (name, value) => {
  const problems = problemsWith({ ...complete, [name]: value });
  expect(problems).toEqual([expect.stringMatching(new RegExp(`^${name} must`))]);
  expect(problems.join()).not.toContain('hunter2');
});

test.each([
  'postgres://localhost/portal',
  'postgres://[::1]/portal',
  'postgres:///portal?host=/run/postgresql',
])('a database at %s needs no TLS', (DATABASE_URL) => {
  expect(problemsWith({ ...complete, DATABASE_URL })).toEqual([]);
});

test('a file that is no certificate is refused', () => {
  const files = { TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' };
  expect(problemsWith({ ...complete, ...files })).toEqual([expect.stringContaining('in PEM')]);
});

test.each([
  ['client_secret_basic', ['EHEALTH_CLIENT_SECRET']],
  ['private_key_jwt', ['EHEALTH_SIGNING_KEY_FILE', 'EHEALTH_SIGNING_KEY_ID', 'EHEALTH_SCOPE']],
  ['tls_client_auth', ['EHEALTH_CERT_FILE', 'EHEALTH_KEY_FILE']],
])('the login %s asks for what it needs, and for nothing else', (EHEALTH_LOGIN, needed) => {
  expect(problemsWith({ ...complete, EHEALTH_LOGIN, EHEALTH_CLIENT_SECRET: ' ' })).toEqual(
    needed.map((name) => `${name} is missing`),
  );
});

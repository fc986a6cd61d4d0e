import formbody from '@fastify/formbody';
import { makeCertificate } from '@portal/sandbox/testing/certificate';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import type { TLSSocket } from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { createTransport } from './transport';

/** Makes one call to a server that keeps what it is sent. */
async function callWith(login, https?) {
  const server = Fastify({ forceCloseConnections: true, https });
  const seen: Record<string, { body; authorization; peer }> = {};
  await server.register(formbody);
  server.all('/*', ({ url, body, headers: { authorization }, socket }) => {
    seen[url] = {
      body,
      authorization,
      peer: (socket as TLSSocket).getPeerCertificate?.().subject.CN,
    };
    return { access_token: 'granted' };
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  const tokenUrl = `${origin}/token`;
  const settings = { baseUrl: origin, tokenUrl, clientId: 'the portal', ...login };

  await createTransport(settings).send({ method: 'GET', address: 'Patient' });

  expect(seen['/Patient'].authorization).toBe('Bearer granted');
  return { tokenUrl, token: seen['/token'], read: seen['/Patient'] };
}

const grant = { grant_type: 'client_credentials' };

test('a secret goes in the body', async () => {
  const { token } = await callWith({ login: 'client_secret_post', clientSecret: 'a&b' });
  expect(token).toEqual({ body: { ...grant, client_id: 'the portal', client_secret: 'a&b' } });
});

test('a secret goes by HTTP Basic, encoded, and not in the body too', async () => {
  const { token } = await callWith({ login: 'client_secret_basic', clientSecret: 'a:b+ա' });
  expect(token).toEqual({
    body: grant,
    authorization: `Basic ${btoa('the%20portal:a%3Ab%2B%D5%A1')}`,
  });
});

test.each([
  ['RS384', generateKeyPairSync('rsa', { modulusLength: 2048 })],
  ['ES384', generateKeyPairSync('ec', { namedCurve: 'P-384' })],
])(
  'a JWT signed with %s is as SMART Backend Services asks',
  async (alg, { privateKey, publicKey }) => {
    const { token, tokenUrl } = await callWith({
      login: 'private_key_jwt',
      signingKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      signingKeyId: 'key-1',
      scope: 'system/*.read system/*.write',
    });

    const { client_assertion, ...fields } = token.body;
    expect(fields).toEqual({
      ...grant,
      scope: 'system/*.read system/*.write',
      client_assertion_type: 'urn:ietf:params:oauth:client-assertion-type:jwt-bearer',
    });
    const { payload, protectedHeader } = await jwtVerify(client_assertion, publicKey, {
      issuer: 'the portal',
      subject: 'the portal',
      audience: tokenUrl,
      requiredClaims: ['jti', 'exp'],
    });
    expect(protectedHeader).toEqual({ typ: 'JWT', kid: 'key-1', alg });
    expect(payload.exp! - Date.now() / 1000).toBeLessThanOrEqual(300);
  },
);

test('a client certificate is shown for the token and at each call', async () => {
  const [own, theirs] = [await makeCertificate('portal'), await makeCertificate()];
  const https = { ...theirs, ca: own.cert, requestCert: true };
  // `ca` stands for the operator's NODE_EXTRA_CA_CERTS, which is read only at start.
  const clientCertificate = { ...own, ca: theirs.cert };

  const { token, read } = await callWith({ login: 'tls_client_auth', clientCertificate }, https);

  expect(token).toEqual({ body: { ...grant, client_id: 'the portal' }, peer: 'portal' });
  expect(read.peer).toBe('portal');
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { Outage } from '../../platform/errors';
import { createSmsGateway, SmsRefused } from '.';

async function failureOn(status: number): Promise<unknown> {
  const server = createServer((_, reply) => reply.writeHead(status).end()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const sms = createSmsGateway({ url, userName: 'portal', password: 'secret', sender: 'eHealth' });
  return sms.send('+37491000000', 'Hello', 5).catch((error: unknown) => error);
}

test.each([429, 503])(
  'status %i is a refusal, after which the message is sent again',
  async (status) => {
    expect(await failureOn(status)).toBeInstanceOf(SmsRefused);
  },
);

test.each([502, 504])('a proxy’s %i is no refusal: the message may have gone', async (status) => {
  const failure = await failureOn(status);
  expect(failure).toBeInstanceOf(Outage);
  expect(failure).not.toBeInstanceOf(SmsRefused);
});

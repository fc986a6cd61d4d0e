import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmsGateway, SmsRefused } from '.';

test.each([429, 503])(
  'status %i is a refusal, after which the message is sent again',
  async (status) => {
    const server = createServer((_, reply) => reply.writeHead(status).end()).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const sms = createSmsGateway({
      url,
      userName: 'portal',
      password: 'secret',
      sender: 'eHealth',
    });

    await expect(sms.send('+37491000000', 'Hello', 5)).rejects.toBeInstanceOf(SmsRefused);
  },
);

import { hasCoturn, startCoturn } from '@portal/sandbox/testing/coturn';
import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkRelay } from '.';

async function problemsOf(video: Parameters<typeof checkRelay>[0]) {
  const problems: (string | null)[] = [];
  for await (const { problem } of checkRelay(video)) problems.push(problem);
  return problems;
}

test.runIf(hasCoturn)('the real coturn takes our login, and no wrong or expired one', async () => {
  const { secret, urlOver, kill, remove } = await startCoturn();
  onTestFinished(remove);
  const urls = [urlOver('udp'), urlOver('tcp')];
  const refused = Array(2).fill(expect.stringContaining('The relay refuses TURN_SECRET'));
  expect(await problemsOf({ urls, secret })).toEqual([null, null]);
  expect(await problemsOf({ urls, secret: 'wrong' })).toEqual(refused);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - 61 * 60_000 });
  expect(await problemsOf({ urls, secret }).finally(() => vi.useRealTimers())).toEqual(refused);

  await kill();
  expect(await problemsOf({ urls: [urlOver('tcp')], secret })).toEqual([
    expect.stringContaining('Nothing listens'),
  ]);
});

test.runIf(hasCoturn)('datagrams that are lost or doubled are no problem', async () => {
  const { secret, port, remove } = await startCoturn();
  const link = createSocket('udp4').bind(0, '127.0.0.1');
  onTestFinished(() => remove().finally(() => link.close()));
  await once(link, 'listening');
  const requests = new Set<string>();
  let caller: RemoteInfo;
  let lastReply: Buffer | undefined;
  // Each request is lost the first time, when the reply to the one before comes once more.
  link.on('message', (datagram, from) => {
    if (from.port === port) return link.send((lastReply = datagram), caller.port, '127.0.0.1');
    caller = from;
    if (requests.has(datagram.toString('hex'))) return link.send(datagram, port, '127.0.0.1');
    requests.add(datagram.toString('hex'));
    if (lastReply) link.send(lastReply, caller.port, '127.0.0.1');
  });

  const urls = [`turn:127.0.0.1:${link.address().port}?transport=udp`];
  expect(await problemsOf({ urls, secret })).toEqual([null]);
  expect(requests.size).toBe(3);
});

import { hasCoturn, startCoturn } from '@portal/sandbox/testing/coturn';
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

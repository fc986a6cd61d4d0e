import type { Slot } from '@medplum/fhirtypes';
import { after, DAY_MS, MINUTE_MS } from '@portal/contract';
import { useWorld } from '@portal/sandbox/testing/world';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Outage } from '../../../platform/errors';
import { createTransport } from '../transport';
import { bundling } from './bundling';
import { updateEntry } from './writes';

const world = useWorld();

async function setUp(slotCount: number) {
  const direct = createTransport(world.demo.portal.context.settings.ehealth);
  const calls = vi.spyOn(direct, 'send');
  const { send } = bundling(direct);
  const { doctorId } = await world.national.addDoctor();
  const start = (n) => after(Date.now(), (n + 1) * DAY_MS);
  const ids = await Promise.all(
    Array.from({ length: slotCount }, (_, n) =>
      world.national.addSlot({ doctorId, start: start(n) }),
    ),
  );
  const slots = await world.national.search<Slot & { id: string }>(`Slot?_id=${ids}`);
  expect(slots).toHaveLength(slotCount);
  const read = (id) => send({ method: 'GET', address: `Slot/${id}` });
  const comment = (slot, text) =>
    send({
      method: 'POST',
      address: '',
      resource: {
        resourceType: 'Bundle',
        type: 'transaction',
        entry: [updateEntry({ ...slot, comment: text })],
      },
    });
  return { calls, slots, read, comment };
}

test('requests of one tick share a call, and each gets its own reply', async () => {
  const { calls, slots, read } = await setUp(3);
  const replies = await Promise.all([...slots.map(({ id }) => read(id)), read('missing')]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 404]);
  expect(replies.slice(0, 3).map(({ text }) => JSON.parse(text))).toEqual(slots);
  expect(calls.mock.calls.map(([{ address }]) => address)).toEqual(['', 'Slot/missing']);
});

test('transactions are joined as far as the server allows', async () => {
  const { calls, slots, comment } = await setUp(10);
  const replies = await Promise.all(slots.map((slot) => comment(slot, 'joined')));
  expect(
    replies.map(({ text }) => JSON.parse(text).entry.map(({ resource }) => resource.id)),
  ).toEqual(slots.map(({ id }) => [id]));
  expect(calls).toHaveBeenCalledTimes(2);
});

test('a transaction that lost a race fails alone', async () => {
  const { slots, comment, read } = await setUp(3);
  await comment(slots[1], 'the desk');
  const replies = await Promise.all(slots.map((slot) => comment(slot, 'ours')));
  expect(replies.map(({ status }) => status)).toEqual([200, 412, 200]);
  const stored = await Promise.all(slots.map(({ id }) => read(id)));
  expect(stored.map(({ text }) => JSON.parse(text).comment)).toEqual(['ours', 'the desk', 'ours']);
});

test('a server that takes no batch gets each request alone', async () => {
  const { calls, slots, read } = await setUp(2);
  calls.mockResolvedValueOnce({ status: 405, headers: {}, text: '' });
  const replies = await Promise.all(slots.map(({ id }) => read(id)));
  expect(replies.map(({ text }) => JSON.parse(text))).toEqual(slots);
});

test('after a Bundle gets no answer, requests go alone for a minute', async () => {
  const { calls, slots, read } = await setUp(2);
  const readBoth = () => Promise.all(slots.map(({ id }) => read(id)));
  calls.mockRejectedValueOnce(new Outage('ehealth', 'no answer (timed out)'));
  await expect(readBoth()).rejects.toBeInstanceOf(Outage);
  await readBoth();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + MINUTE_MS });
  onTestFinished(() => void vi.useRealTimers());
  await readBoth();
  expect(calls.mock.calls.map(([{ method }]) => method)).toEqual(['POST', 'GET', 'GET', 'POST']);
});

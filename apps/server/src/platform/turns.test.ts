import { after, MINUTE_MS } from '@portal/contract';
import { useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';
import { jobTurns } from '../db/tables';
import { createTurns } from './turns';

const world = useWorld();
const nothing = async () => undefined;

/** Takes a turn and keeps it until `finish` is called. */
async function hold(turns, name) {
  let ended;
  const finish = await new Promise<() => void>((started) => {
    ended = turns.run(name, () => new Promise<void>(started));
  });
  return () => (finish(), ended);
}

test('work of one name waits on the same server, and is turned away on another', async () => {
  const [here, there] = [createTurns(world.db), createTurns(world.db)];
  const finish = await hold(here, 'one');
  const ran: string[] = [];
  const waiting = here.run('one', async () => void ran.push('waiting'));

  expect(await there.run('one', async () => void ran.push('elsewhere'))).toBe(false);
  expect(await here.run('other', async () => void ran.push('other'))).toBe(true);
  expect(ran).toEqual(['other']);
  await finish();
  expect(await waiting).toBe(true);
  expect(await there.run('one', nothing)).toBe(true);
});

test('work that fails gives its turn back', async () => {
  const failing = createTurns(world.db).run('failing', () => Promise.reject(new Error('down')));
  await expect(failing).rejects.toThrow('down');
  expect(await createTurns(world.db).run('failing', nothing)).toBe(true);
});

test('a turn is freed only when its server no longer renews it', async () => {
  const [here, there] = [createTurns(world.db), createTurns(world.db)];
  const finish = await hold(here, 'long');
  const age = () => world.db.update(jobTurns).set({ takenAt: after(Date.now(), -2 * MINUTE_MS) });
  const moment = after(Date.now(), -MINUTE_MS);

  await age();
  await here.free(moment);
  expect(await there.run('long', nothing)).toBe(false);
  await age();
  await there.free(moment);
  expect(await there.run('long', nothing)).toBe(true);
  await finish();
});

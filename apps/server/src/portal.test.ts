import { useWorld } from '@portal/sandbox/testing/world';
import { expect, test } from 'vitest';

const world = useWorld();

test('health answers 204 once ready', async () => {
  expect((await fetch(`${world.origin}/health`)).status).toBe(204);
});

test('an unknown API address gets an error in the caller’s language', async () => {
  const response = await fetch(`${world.origin}/api/nothing`, {
    headers: { 'accept-language': 'hy-AM,en;q=0.5' },
  });
  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({ code: 'not_found', message: 'Չհաջողվեց գտնել։' });
});

test('a failed query leaves the database usable', async () => {
  await expect(world.db.execute('select 1 / 0')).rejects.toThrow();
  expect((await world.db.execute('select 1 as one')).rows).toEqual([{ one: 1 }]);
});

test('airplane mode silences the API and the health check', async () => {
  world.faults.portal = 'down';
  await expect(fetch(`${world.origin}/health`)).rejects.toThrow();
  await expect(fetch(`${world.origin}/api/openapi.json`)).rejects.toThrow();
});

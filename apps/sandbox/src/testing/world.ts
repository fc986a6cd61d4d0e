import { PGlite } from '@electric-sql/pglite';
import { afterAll, afterEach, beforeAll } from 'vitest';
import type { DemoOptions } from '../demo';
import { noFaults } from '../faults';
import { openWorld, type World } from './open-world';
import { createTestDatabase, onPostgres } from './test-database';

export type { TestDoctor, TestPatient, World } from './open-world';
export { onPostgres };

/** Shared by the test files that one process runs. */
let emptyCluster: Promise<Blob> | undefined;

async function dumpEmptyCluster() {
  const engine = await PGlite.create();
  return engine.dumpDataDir('none').finally(() => engine.close());
}

/**
 * One portal with its stand-ins for the tests of a file, usable from `beforeAll` on. `Date` follows
 * its clock, and faults end with each test.
 */
export function useWorld(options: Partial<DemoOptions> = {}): World {
  const world = {} as World;
  let database: Awaited<ReturnType<typeof createTestDatabase>> | undefined;

  beforeAll(async () => {
    database = onPostgres ? await createTestDatabase() : undefined;
    const databaseUrl = database?.url;
    const embeddedSeed = onPostgres ? undefined : await (emptyCluster ??= dumpEmptyCluster());
    Object.assign(
      world,
      await openWorld({ demoPeople: false, databaseUrl, embeddedSeed, ...options }),
    );
  });
  afterEach(() => {
    Object.assign(world.faults, noFaults());
  });
  afterAll(async () => {
    await world.demo?.close();
    await database?.drop();
  });
  return world;
}

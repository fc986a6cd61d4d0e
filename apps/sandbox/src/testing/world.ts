import { PGlite } from '@electric-sql/pglite';
import { after, DAY_MS } from '@portal/contract';
import { openEmbedded } from '@portal/server/db/embedded';
import { migrate } from '@portal/server/db/migrate';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import type { DemoOptions } from '../demo';
import { noFaults } from '../faults';
import { openWorld, type World } from './open-world';
import { createTestDatabase, onPostgres } from './test-database';

export type { TestDoctor, TestPatient, World } from './open-world';
export { onPostgres };

interface WorldOptions extends Partial<DemoOptions> {
  /** For a file that talks to a real server, which has a clock of its own. */
  realTime?: boolean;
}

/** Shared by the test files that one process runs. */
let emptyDatabase: Promise<Blob> | undefined;

async function dumpEmptyDatabase() {
  const folder = mkdtempSync(join(tmpdir(), 'portal-seed-'));
  const database = await openEmbedded(folder);
  await migrate(database).finally(database.close);
  const engine = await PGlite.create(folder);
  const dump = await engine.dumpDataDir('none').finally(() => engine.close());
  rmSync(folder, { recursive: true });
  return dump;
}

/**
 * One portal with its stand-ins for the tests of a file, usable from `beforeAll` on. `Date` follows
 * its clock, which starts on a working morning, and faults end with each test.
 */
export function useWorld({ realTime = false, ...options }: WorldOptions = {}): World {
  const world = {} as World;
  let database: Awaited<ReturnType<typeof createTestDatabase>> | undefined;
  let clock: DateConstructor;

  beforeAll(async () => {
    database = onPostgres ? await createTestDatabase() : undefined;
    const databaseUrl = database?.url;
    const embeddedSeed = onPostgres ? undefined : await (emptyDatabase ??= dumpEmptyDatabase());
    Object.assign(
      world,
      await openWorld({ demoPeople: false, databaseUrl, embeddedSeed, ...options }),
    );
    if (!realTime) {
      // A week ahead, so that a test which mixes in the machine's time fails on every day alike.
      await world.demo.jobs.skipTo(after(Date.now(), 7 * DAY_MS));
      await world.skipToWorkingMorning();
    }
    clock = Date;
  });
  beforeEach(() => {
    // Undoing a `vi.setSystemTime` that had no `vi.useFakeTimers` puts back the machine's `Date`.
    expect(Date, 'the world’s clock, after the test before').toBe(clock);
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

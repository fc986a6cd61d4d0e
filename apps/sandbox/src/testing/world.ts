import { after, DAY_MS } from '@portal/contract';
import { createLog } from '@portal/server/platform/log';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { ApiClient } from '../api-client';
import { startDemo, type Demo, type DemoOptions } from '../demo';
import { noFaults } from '../faults';
import type { NewDoctor, NewPatient, NewSlot } from '../national';
import { signIn, signInAndIdentify } from '../signed-in-client';
import { createTestDatabase, onPostgres } from './test-database';

export { onPostgres };

function describeWorld(demo: Demo, logLines: string[]) {
  const { national, sms, bank, faults } = demo.standIns;
  const origin = demo.doctorOrigin;
  return {
    demo,
    origin,
    national,
    sms,
    bank,
    faults,
    logLines,
    db: demo.portal.context.db,
    anonymous: new ApiClient(origin),
    settle: demo.jobs.settle,
    sync: demo.jobs.sync,
    advanceTo: demo.jobs.advanceTo,
    advance: (ms: number) => demo.jobs.advanceTo(after(Date.now(), ms)),
    signIn: (phone: string) => signIn(origin, sms, phone),

    /** A new person in the national system, signed in and identified. */
    async patient(details?: NewPatient) {
      const person = await national.addPatient(details);
      return Object.assign(await signInAndIdentify(origin, sms, person), person);
    },
    async doctor(details?: NewDoctor) {
      const doctor = await national.addDoctor(details);
      await demo.jobs.sync();
      return Object.assign(await signInAndIdentify(origin, sms, doctor), doctor);
    },
    /** A free slot that the portal knows, by default a paid consultation in two days. */
    async slot(slot: Partial<NewSlot> & Pick<NewSlot, 'doctorId'>) {
      const id = await national.addSlot({ start: after(Date.now(), 2 * DAY_MS), ...slot });
      await demo.jobs.sync();
      return id;
    },
  };
}

export type World = ReturnType<typeof describeWorld>;
export type TestPatient = Awaited<ReturnType<World['patient']>>;
export type TestDoctor = Awaited<ReturnType<World['doctor']>>;

/**
 * One portal with its stand-ins for the tests of a file, usable from `beforeAll` on. `Date` follows
 * its clock, and faults end with each test.
 */
export function useWorld(options: Partial<DemoOptions> = {}): World {
  const world = {} as World;
  let database: Awaited<ReturnType<typeof createTestDatabase>> | undefined;

  beforeAll(async () => {
    database = onPostgres ? await createTestDatabase() : undefined;
    const logLines: string[] = [];
    const log = createLog('info', {
      write(line) {
        logLines.push(line);
        if (JSON.parse(line).level >= 50) process.stderr.write(line);
      },
    });
    const databaseUrl = database?.url;
    const demo = await startDemo({ port: 0, demoPeople: false, databaseUrl, log, ...options });
    Object.assign(world, describeWorld(demo, logLines));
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

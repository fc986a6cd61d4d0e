import { after, DAY_MS, dayOf, HOUR_MS, startOfDay, wallClock } from '@portal/contract';
import { createLog } from '@portal/server/platform/log';
import { ApiClient } from '../api-client';
import { startDemo, type Demo, type DemoOptions } from '../demo';
import type { NewDoctor, NewPatient, NewSlot } from '../national';
import { signIn, signInAndIdentify } from '../signed-in-client';

const ERROR_LEVEL = 50;
// Running every schedule for each new doctor and slot would be a large part of the tests' time.
const POST_SCHEDULES = ['directory.sync.facilities', 'directory.sync.posts'];
const SLOT_SCHEDULES = [
  'directory.sync.schedules',
  'directory.sync.slots',
  'directory.refreshOfferings',
];

/** 09:00 in Yerevan on the first Monday to Friday whose noon is still ahead. It may have passed. */
function workingMorning(): Date {
  let morning = after(startOfDay(dayOf(Date.now())), 9 * HOUR_MS);
  const isOver = () => after(morning, 3 * HOUR_MS) <= new Date();
  while (isOver() || [0, 6].includes(wallClock(morning).day())) morning = after(morning, DAY_MS);
  return morning;
}

function describeWorld(demo: Demo, logLines: string[]) {
  const { national, sms, bank, faults } = demo.standIns;
  const origin = demo.doctorOrigin;
  const startsGiven = new Map<string, number>();
  const syncedPosts = new Set<string>();

  /** A post has the id of its schedule, and a doctor's first post that of the doctor. */
  async function syncPostOnce(postId: string) {
    if (!syncedPosts.has(postId)) await demo.jobs.sync(POST_SCHEDULES);
    syncedPosts.add(postId);
  }

  /** In two days, and an hour later each time: a doctor cannot be booked twice at once. */
  function nextStartOf(doctorId: string): Date {
    const count = startsGiven.get(doctorId) ?? 0;
    startsGiven.set(doctorId, count + 1);
    return after(Date.now(), 2 * DAY_MS + count * HOUR_MS);
  }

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
    sync: () => demo.jobs.sync(),
    advanceTo: demo.jobs.advanceTo,
    advance: (ms: number) => demo.jobs.advanceTo(after(Date.now(), ms)),
    /** So that no test depends on when it runs: one about midnight moves the clock there. */
    async skipToWorkingMorning() {
      const morning = workingMorning();
      if (morning > new Date()) await demo.jobs.skipTo(morning);
    },
    signIn: (phone: string) => signIn(origin, sms, phone),

    /** A new person in the national system, signed in and identified. */
    async patient(details?: NewPatient) {
      const person = await national.addPatient(details);
      return Object.assign(await signInAndIdentify(origin, sms, person), person);
    },
    async doctor(details?: NewDoctor) {
      const doctor = await national.addDoctor(details);
      await syncPostOnce(doctor.doctorId);
      return Object.assign(await signInAndIdentify(origin, sms, doctor), doctor);
    },
    /** A free slot that the portal knows, by default a paid consultation in two days. */
    async slot(slot: Partial<NewSlot> & Pick<NewSlot, 'doctorId'>) {
      const id = await national.addSlot({
        ...slot,
        start: slot.start ?? nextStartOf(slot.doctorId),
      });
      await syncPostOnce(slot.scheduleId ?? slot.doctorId);
      await demo.jobs.sync(SLOT_SCHEDULES);
      return id;
    },
  };
}

export type World = ReturnType<typeof describeWorld>;
export type TestPatient = Awaited<ReturnType<World['patient']>>;
export type TestDoctor = Awaited<ReturnType<World['doctor']>>;

/** A demo in this process, with the means to people it and to move its clock. */
export async function openWorld(options: Partial<DemoOptions>) {
  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= ERROR_LEVEL) process.stderr.write(line);
    },
  });
  return describeWorld(await startDemo({ port: 0, log, ...options }), logLines);
}

import { api, DAY_MS, HOUR_MS } from '@portal/contract';
import type { SandboxPatient } from '@portal/sandbox/national/types';
import type { SignedInClient } from '@portal/sandbox/signed-in-client';
import { useWorld } from '@portal/sandbox/testing/world';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const world = useWorld();

const SEED = 2027;
const STORIES = 8;
const PEOPLE = 3;
const KEPT_DEVICES = 5;

const index = fc.nat(PEOPLE - 1);
const recent = fc.nat(KEPT_DEVICES - 1);
const step = <Kind extends string, Fields extends object>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => ({ weight, arbitrary: fc.record(fields).map((values) => ({ kind, ...values })) });

const steps = fc.oneof(
  step(6, 'signIn', { phone: index, identifies: fc.boolean() }),
  step(2, 'identify', { device: recent }),
  step(3, 'reissue', { phone: index, to: index, recorded: fc.boolean() }),
  step(1, 'requestDeletion', { device: recent }),
  step(1, 'withdrawDeletion', { device: recent }),
  step(1, 'signOutOthers', { device: recent }),
  step(1, 'outage', { down: fc.boolean() }),
  step(4, 'wait', { days: fc.constantFrom(1, 13, 29, 29, 31, 100, 181) }),
);
type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

/** Chance seldom keeps such a device for long enough. */
const STRANGER_WHO_STAYS: Step[] = [
  { kind: 'reissue', phone: 0, to: 2, recorded: false },
  { kind: 'signIn', phone: 0, identifies: false },
  { kind: 'wait', days: 29 },
  { kind: 'wait', days: 13 },
];

interface Device {
  client: SignedInClient;
  holder: SandboxPatient;
  /** Whom it has a right to see: by their ID, or by a code within 30 days of their last proof. */
  entitledTo: string | null;
  gaveId: boolean;
}

const seen = {
  strangersTurnedAway: 0,
  codesThatLedHome: 0,
  deletions: 0,
  numbersTakenOver: 0,
  codesThatLapsed: 0,
};

/** Three people, the first a parent of the second, whose numbers change hands among them. */
async function openStory() {
  const people: SandboxPatient[] = [];
  while (people.length < PEOPLE) people.push(await world.national.addPatient());
  await world.national.associate(people[0]!, people[1]!.personId, 'child');
  const holders = [...people];
  /** For each number: its last identification, or sign-in that needed none, and as whom. */
  const proofs = new Map<string, { personId: string; at: number }>();
  let devices: Device[] = [];
  /** Each check uses every device, so until 30 days later none has lapsed for lack of use. */
  let checkedAt = Date.now();
  const pick = (position: number) => devices[position % devices.length];

  async function identify(device: Device) {
    const { client, holder } = device;
    const { nationalId, birthDate, personId } = holder;
    const answer = await client.send(api.identify, { body: { nationalId, birthDate } });
    if (answer.status !== 200) return;
    const { phone } = client.user;
    if (proofs.has(phone) && proofs.get(phone)!.personId !== personId) seen.numbersTakenOver++;
    device.entitledTo = personId;
    device.gaveId = true;
    proofs.set(phone, { personId, at: Date.now() });
  }

  function recentlyProvedAs(phone: string) {
    const proof = proofs.get(phone);
    return proof && Date.now() - proof.at <= 30 * DAY_MS ? proof.personId : null;
  }

  async function signIn(position: number) {
    const [{ phone }, holder] = [people[position]!, holders[position]!];
    const proof = proofs.get(phone);
    const entitledTo = recentlyProvedAs(phone);
    const device = { client: await world.signIn(phone), holder, entitledTo, gaveId: false };
    if (device.client.user.identified) {
      seen.codesThatLedHome++;
      proofs.set(phone, { personId: device.client.user.personId!, at: Date.now() });
    } else {
      device.entitledTo = null;
      if (proof && proof.personId !== holder.personId) seen.strangersTurnedAway++;
    }
    devices = [device, ...devices].slice(0, KEPT_DEVICES);
    return device;
  }

  async function take(next: Step) {
    if (next.kind === 'wait') return world.advance(next.days * DAY_MS);
    if (next.kind === 'outage') return void (world.faults.ehealth = next.down ? 'down' : null);
    if (next.kind === 'reissue') {
      const holder = (holders[next.phone] = people[next.to]!);
      if (next.recorded) await world.national.setPhone(holder.personId, people[next.phone]!.phone);
      return;
    }
    if (next.kind === 'signIn') {
      const device = await signIn(next.phone);
      if (next.identifies) await identify(device);
      return;
    }
    const device = pick(next.device);
    if (!device) return;
    if (next.kind === 'identify') return identify(device);
    const { status } = await device.client.send(api[next.kind]);
    if (status >= 300) return;
    expect(device.entitledTo, `${next.kind} by a device without a right`).not.toBeNull();
    if (next.kind === 'requestDeletion') seen.deletions++;
  }

  async function expectNoTrespass() {
    for (const device of [...devices]) {
      if (device.entitledTo && !device.gaveId && !recentlyProvedAs(device.client.user.phone)) {
        device.entitledTo = null;
        if (Date.now() - checkedAt < 30 * DAY_MS) seen.codesThatLapsed++;
      }
      const { status, body } = await device.client.send(api.getMe);
      if (status === 401) devices = devices.filter((other) => other !== device);
      else if (body.identified) expect(body.personId).toBe(device.entitledTo);
      else {
        expect(body).toMatchObject({ person: null, associations: [], deletionRequestedAt: null });
        expect((await device.client.send(api.listConsents)).body.code).toBe('not_identified');
      }
    }
    checkedAt = Date.now();
  }

  /** A clinic records for each person one number that they hold, a new one if they have none. */
  async function expectAWayIn() {
    world.faults.ehealth = null;
    const numbers = new Map<SandboxPatient, string>();
    for (const person of people) {
      const phone = (people[holders.indexOf(person)] ?? (await world.national.addPatient())).phone;
      await world.national.setPhone(person.personId, phone);
      numbers.set(person, phone);
    }
    await world.advance(HOUR_MS);
    for (const [{ nationalId, birthDate, personId }, phone] of numbers) {
      const client = await world.signIn(phone);
      await client.call(api.identify, { body: { nationalId, birthDate } });
      await client.call(api.withdrawDeletion);
      expect((await client.call(api.getMe)).person).toMatchObject({ id: personId });
    }
  }

  for (const position of people.keys()) await identify(await signIn(position));
  return { take, expectNoTrespass, expectAWayIn };
}

test('whatever happens to numbers, an account opens only by right, and its owner has a way in', async () => {
  const stories = fc.array(steps, { minLength: 24, maxLength: 24 });
  await fc.assert(
    fc.asyncProperty(stories, async (story) => {
      const { take, expectNoTrespass, expectAWayIn } = await openStory();
      for (const next of story) {
        await take(next);
        await expectNoTrespass();
      }
      await expectAWayIn();
    }),
    { seed: SEED, numRuns: STORIES + 1, examples: [[STRANGER_WHO_STAYS]], endOnFailure: true },
  );
  for (const [what, count] of Object.entries(seen)) expect(count, what).toBeGreaterThan(0);
}, 180_000);

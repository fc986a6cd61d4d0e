import {
  after,
  ALL_PARTS,
  api,
  HOUR_MS,
  startOfDay,
  uniteScopes,
  type Consent,
  type MedicalRecord,
  type RecordPart,
  type Visit,
} from '@portal/contract';
import {
  addGuardian,
  choose,
  doctorAtNewFacility,
  idOf,
  inDays,
  readRecord,
} from '@portal/sandbox/testing/consenting';
import {
  actor,
  diagnosis,
  outsideConsent,
  putResources,
  setPrivate,
  share,
} from '@portal/sandbox/testing/sharing';
import { useWorld, type TestDoctor, type TestPatient } from '@portal/sandbox/testing/world';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEED = Number(process.env.CONSENT_SEED ?? 20270510);
const RUNS = Number(process.env.CONSENT_RUNS ?? 8);
const RESTRICTED = 'A restricted diagnosis';

const world = useWorld();

const pick = fc.nat(59);
const byGuardian = fc.constantFrom(false, false, true);
const scope = (minLength: number) =>
  fc.record({ parts: fc.subarray(ALL_PARTS, { minLength }), includePrivate: fc.boolean() });
const step = fc.oneof(
  fc.record({
    act: fc.constant('grant'),
    pick,
    byGuardian,
    days: fc.option(fc.nat(3)),
    scope: scope(1),
  }),
  fc.record({ act: fc.constant('revoke'), pick, byGuardian }),
  fc.record({
    act: fc.constant('book'),
    pick,
    byGuardian,
    scope: fc.option(scope(0), { freq: 2 }),
  }),
  fc.record({
    act: fc.constant('share'),
    pick,
    byGuardian,
    scope: scope(0),
    narrowOthers: fc.boolean(),
  }),
  fc.record({ act: fc.constantFrom('cancel', 'complete', 'noShow', 'ask'), pick }),
  fc.record({ act: fc.constant('move'), pick, byGuardian, hours: fc.integer({ min: 3, max: 60 }) }),
  fc.record({ act: fc.constantFrom('hide', 'refuseElsewhere', 'permitElsewhere'), pick }),
  fc.record({ act: fc.constant('wait'), hours: fc.constantFrom(5, 9, 23, 30) }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const FIRST_CLINIC = 3;
const whole = { byGuardian: false, scope: { parts: ALL_PARTS, includePrivate: true } };
const EVERY_RULE: Step[] = [
  { act: 'grant', pick: FIRST_CLINIC, days: 0, ...whole },
  { act: 'wait', hours: 15 },
  { act: 'revoke', pick: FIRST_CLINIC, byGuardian: true },
  { act: 'share', pick: 0, narrowOthers: false, ...whole },
  {
    act: 'share',
    pick: 0,
    narrowOthers: false,
    ...whole,
    scope: { parts: [], includePrivate: false },
  },
  { act: 'grant', pick: 0, days: 0, ...whole },
  { act: 'refuseElsewhere', pick: 0 },
  { act: 'wait', hours: 30 },
];

interface Scene {
  patient: TestPatient;
  guardian: TestPatient;
  doctors: TestDoctor[];
  visits: Visit[];
}

const chosen = <Item>(items: Item[], position: number) => items[position % items.length];
const doctorOf = ({ doctors }: Scene, visit: Visit) =>
  doctors.find(({ doctorId }) => doctorId === visit.doctorId)!;

/**
 * Gives the visits that the step is entitled to widen. A step that the rules refuse, such as a fourth
 * booking, is part of the sequence too.
 */
async function perform(scene: Scene, step: Step): Promise<Visit[]> {
  const { patient, guardian, doctors, visits } = scene;
  const { personId } = patient;
  if (step.act === 'wait') return world.advance(step.hours * HOUR_MS).then(() => []);
  const by = 'byGuardian' in step && step.byGuardian ? guardian : patient;
  const grantee = chosen(
    [...doctors, ...doctors.map(({ facilityId }) => ({ facility: facilityId }))],
    step.pick,
  )!;
  const visit = chosen(visits, step.pick)!;
  const succeeds = async (call: Promise<{ status: number }>) => {
    const { status } = await call;
    expect(status).toBeLessThan(500);
    return status === 200;
  };

  switch (step.act) {
    case 'grant': {
      const until = step.days === null ? null : inDays(step.days);
      expect(
        await succeeds(choose(by, grantee, { granted: true, until, ...step.scope }, personId)),
      ).toBe(true);
      return visits.filter(({ doctorId, facility }) =>
        'doctorId' in grantee ? doctorId === grantee.doctorId : facility.id === grantee.facility,
      );
    }
    case 'revoke':
      expect(await succeeds(choose(by, grantee, { granted: false }, personId))).toBe(true);
      return [];
    case 'share':
      return (await succeeds(share(by, visit, { ...step.scope, narrowOthers: step.narrowOthers })))
        ? [visit]
        : [];
    case 'book': {
      const { doctorId } = chosen(doctors, step.pick)!;
      const slotId = await world.slot({
        doctorId,
        start: after(Date.now(), (3 + visits.length) * HOUR_MS),
        price: 0,
      });
      const booking = by.send(api.bookVisit, {
        body: { slotId, personId, sharing: step.scope ?? undefined },
      });
      if (!(await succeeds(booking))) return [];
      visits.push((await booking).body);
      return visits.slice(-1);
    }
    case 'move': {
      const start = after(Date.now(), step.hours * HOUR_MS);
      const slotId = await world.slot({ doctorId: visit.doctorId, start, price: 0 });
      await succeeds(by.send(api.moveVisit, { params: visit, body: { slotId } }));
      return [];
    }
    case 'hide':
      await setPrivate(patient, chosen(['Essential hypertension', 'Lab test'], step.pick)!);
      return [];
    case 'refuseElsewhere':
    case 'permitElsewhere': {
      const named =
        'doctorId' in grantee
          ? `Practitioner/${grantee.doctorId}`
          : `Organization/${grantee.facility}`;
      const type = step.act === 'refuseElsewhere' ? 'deny' : 'permit';
      await putResources(world.origin, [outsideConsent(personId, { type, actor: [actor(named)] })]);
      return [];
    }
    default: {
      const endpoints = {
        cancel: api.cancelVisit,
        complete: api.completeVisit,
        noShow: api.markNoShow,
        ask: api.requestAccess,
      };
      const doctor = doctorOf(scene, visit);
      // A no-show needs an attempt, which an earlier step of this kind may thus have made.
      await succeeds(doctor.send(api.readCallNumber, { params: visit }));
      await succeeds(doctor.send(endpoints[step.act], { params: visit }));
      return [];
    }
  }
}

function partsIn({ withheld }: MedicalRecord): RecordPart[] {
  return ALL_PARTS.filter((part) => !withheld.includes(part));
}

/** Every part and entry that a reply shows. */
function thingsIn(record: MedicalRecord): string[] {
  const { diagnoses, recentVisits } = record;
  return [
    ...partsIn(record),
    ...(diagnoses ?? []).map(({ name }) => name),
    ...(recentVisits ?? []).map(({ title }) => title),
  ];
}

/** Reads a visit's record as its doctor, and checks both previews against it. Null is "No access". */
async function pageOf(
  scene: Scene,
  visit: Visit,
  byGuardianToo: boolean,
): Promise<MedicalRecord | null> {
  const page = await readRecord(doctorOf(scene, visit), visit);
  const query = { visitId: visit.id };
  expect([200, 403]).toContain(page.status);
  expect({ ...page.body, validForMs: undefined }).toEqual(
    (await scene.patient.send(api.previewRecord, { query })).body,
  );
  if (byGuardianToo) {
    const { status, body } = await scene.guardian.send(api.previewRecord, { query });
    expect([status, body.withheld]).toEqual([page.status, page.body.withheld]);
    expect(JSON.stringify(body)).not.toContain(RESTRICTED);
  }
  return page.status === 200 ? page.body : null;
}

/** A doctor's line must say the most that they see through any of their visits. */
function expectListed(line: Consent | undefined, pages: (MedicalRecord | null)[]): void {
  const scopes = pages.flatMap((page) =>
    page ? { parts: partsIn(page), includePrivate: thingsIn(page).includes(RESTRICTED) } : [],
  );
  const { parts, includePrivate } = uniteScopes(scopes);
  expect([line?.access ?? false, line?.parts ?? []]).toEqual([scopes.length > 0, parts]);
  if (includePrivate) expect(line?.includePrivate).toBe(true);
}

test('the list, the previews and the page agree, only the patient’s side widens, and every read is logged', async () => {
  const reasons = new Set<string>();
  const sequences = fc.array(step, { minLength: 12, maxLength: 16 });
  await fc.assert(
    fc.asyncProperty(sequences, async (steps) => {
      // From one time of day, so that a seed always crosses the same midnights.
      await world.advanceTo(after(startOfDay(inDays(1)), 10 * HOUR_MS));
      const first = await doctorAtNewFacility(world);
      const colleague = await world.doctor({ facilityId: first.facilityId });
      const doctors = [first, colleague, await doctorAtNewFacility(world)];
      const patient = await world.patient({ withHistory: true });
      await putResources(world.origin, [diagnosis(patient.personId, RESTRICTED, { label: 'V' })]);
      const scene: Scene = {
        patient,
        guardian: await addGuardian(world, patient),
        doctors,
        visits: [],
      };
      const attempts = { read: 0, refused: 0 };
      const seen = new Map<string, string[]>();

      for (const next of [
        { act: 'book', pick: 0, byGuardian: false, scope: null } as const,
        ...steps,
      ]) {
        const mayWiden = await perform(scene, next);
        const { items } = await patient.call(api.listConsents);
        for (const { reason } of items) reasons.add(reason);
        const visits = (await patient.call(api.listVisits)).items;
        const pages = await Promise.all(
          visits.map((visit) => pageOf(scene, visit, 'scope' in next)),
        );

        for (const [position, { id }] of visits.entries()) {
          const page = pages[position];
          const things = page ? thingsIn(page) : [];
          const added = things.filter((thing) => !seen.get(id)?.includes(thing));
          if (!mayWiden.some((visit) => visit.id === id)) expect(added, next.act).toEqual([]);
          if ('byGuardian' in next && next.byGuardian) expect(added).not.toContain(RESTRICTED);
          seen.set(id, things);
          attempts[page ? 'read' : 'refused'] += 1;
        }
        for (const doctor of doctors) {
          const isTheirs = (visit?: Visit) =>
            visit?.doctorId === doctor.doctorId && visit.status !== 'cancelled';
          const line = items.find(({ id }) => id === idOf(patient.personId, doctor));
          if (visits.some(isTheirs))
            expectListed(
              line,
              pages.filter((_, at) => isTheirs(visits[at])),
            );
        }
      }

      const log = await patient.call(api.listAccessLog, { query: { limit: 200 } });
      const logged = (wanted: string) =>
        log.items.reduce((sum, { kind, count }) => sum + (kind === wanted ? count : 0), 0);
      expect({ read: logged('read'), refused: logged('refused') }).toEqual(attempts);
    }),
    { seed: SEED, numRuns: RUNS, endOnFailure: true, examples: [[EVERY_RULE]] },
  );
  // Agreement means little unless the sequences reach every rule that the list can show.
  expect(reasons.size).toBe(10);
}, 600_000);

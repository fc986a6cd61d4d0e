import { after, api, HOUR_MS, startOfDay, type Consent, type Visit } from '@portal/contract';
import {
  choose,
  doctorAtNewFacility,
  idOf,
  inDays,
  readRecord,
} from '@portal/sandbox/testing/consenting';
import { useWorld, type TestDoctor, type TestPatient } from '@portal/sandbox/testing/world';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEED = Number(process.env.CONSENT_SEED ?? 20270510);
const RUNS = Number(process.env.CONSENT_RUNS ?? 12);

const world = useWorld();

const pick = fc.nat(59);
const step = fc.oneof(
  fc.record({ act: fc.constant('grant'), pick, days: fc.option(fc.nat(3)) }),
  fc.record({ act: fc.constant('revoke'), pick }),
  fc.record({ act: fc.constant('book'), pick, allowAccess: fc.boolean() }),
  fc.record({ act: fc.constantFrom('cancel', 'complete', 'noShow'), pick }),
  fc.record({ act: fc.constant('wait'), hours: fc.constantFrom(5, 9, 23, 30) }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const FIRST_CLINIC = 3;
const EVERY_RULE: Step[] = [
  { act: 'grant', pick: FIRST_CLINIC, days: 0 },
  { act: 'wait', hours: 23 },
  { act: 'revoke', pick: FIRST_CLINIC },
];

interface Scene {
  patient: TestPatient;
  doctors: TestDoctor[];
  visits: Visit[];
}

const chosen = <Item>(items: Item[], position: number) => items[position % items.length];
const doctorOf = ({ doctors }: Scene, visit: Visit) =>
  doctors.find(({ doctorId }) => doctorId === visit.doctorId)!;

/** A step that the rules refuse, such as a fourth booking, is part of the sequence too. */
async function perform(scene: Scene, step: Step) {
  const { patient, doctors, visits } = scene;
  if (step.act === 'wait') return world.advance(step.hours * HOUR_MS);
  if (step.act === 'grant' || step.act === 'revoke') {
    const clinics = doctors.map(({ facilityId }) => ({ facility: facilityId }));
    const until = step.act === 'grant' && step.days !== null ? inDays(step.days) : null;
    const grantee = chosen([...doctors, ...clinics], step.pick)!;
    const { status } = await choose(patient, grantee, { granted: step.act === 'grant', until });
    return expect(status).toBe(200);
  }
  if (step.act === 'book') {
    const { doctorId } = chosen(doctors, step.pick)!;
    const start = after(Date.now(), (3 + visits.length) * HOUR_MS);
    const slotId = await world.slot({ doctorId, start, price: 0 });
    const body = { slotId, allowAccess: step.allowAccess };
    const answer = await patient.send(api.bookVisit, { body });
    if (answer.status === 200) visits.push(answer.body);
    return expect(answer.status).toBeLessThan(500);
  }
  const visit = chosen(visits, step.pick);
  if (!visit) return;
  const endpoint = { cancel: api.cancelVisit, complete: api.completeVisit, noShow: api.markNoShow };
  const answer = await doctorOf(scene, visit).send(endpoint[step.act], { params: visit });
  expect(answer.status).toBeLessThan(500);
}

/** Reads the list as a patient would: the doctor's line, or failing that the clinic's. */
function listAllows(items: Consent[], visit: Visit) {
  if (visit.status === 'cancelled') return false;
  const line = (grantee: Parameters<typeof idOf>[1]) =>
    items.find(({ id }) => id === idOf(visit.personId, grantee));
  const doctor = line({ doctorId: visit.doctorId });
  if (doctor && !doctor.implicit) return doctor.access;
  const listed = doctor?.visits.find(({ id }) => id === visit.id);
  return listed?.allowed ?? line({ facility: visit.facility.id })?.access ?? false;
}

test('the list, the preview and the doctor’s page agree, and every read is logged', async () => {
  const reasons = new Set<string>();
  const sequences = fc.array(step, { minLength: 14, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(sequences, async (steps) => {
      // From one time of day, so that a seed always crosses the same midnights.
      await world.advanceTo(after(startOfDay(inDays(1)), 10 * HOUR_MS));
      const first = await doctorAtNewFacility(world);
      const colleague = await world.doctor({ facilityId: first.facilityId });
      const doctors = [first, colleague, await doctorAtNewFacility(world)];
      const patient = await world.patient({ withHistory: true });
      const scene: Scene = { patient, doctors, visits: [] };
      const attempts = { read: 0, refused: 0 };

      for (const next of [{ act: 'book', pick: 0, allowAccess: false } as const, ...steps]) {
        await perform(scene, next);
        const { items } = await patient.call(api.listConsents);
        for (const { reason } of items) reasons.add(reason);
        for (const visit of (await patient.call(api.listVisits)).items) {
          const page = await readRecord(doctorOf(scene, visit), visit);
          const preview = await patient.send(api.previewRecord, { query: { visitId: visit.id } });
          expect(page.status).toBe(listAllows(items, visit) ? 200 : 403);
          expect({ ...page.body, validForMs: undefined }).toEqual(preview.body);
          attempts[page.status === 200 ? 'read' : 'refused'] += 1;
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
  expect(reasons.size).toBe(7);
}, 600_000);

import { after, ALL_PARTS, api, DAY_MS, HOUR_MS } from '@portal/contract';
import {
  activity,
  addGuardian,
  bookFree,
  choose,
  doctorAtNewFacility,
  GRANT,
  idOf,
  patientWithVisit,
  readRecord,
} from '@portal/sandbox/testing/consenting';
import { listen } from '@portal/sandbox/testing/live-client';
import { COMPLAINT } from '@portal/sandbox/testing/main-job';
import {
  diagnosis,
  pastVisit,
  putResources,
  setPrivate,
  share,
} from '@portal/sandbox/testing/sharing';
import { useWorld, type TestDoctor } from '@portal/sandbox/testing/world';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SEED = Number(process.env.CONSENT_SEED ?? 20270510);
const RUNS = Number(process.env.CONSENT_RUNS ?? 12);
const MARKER = 'Marker 7f3a';

const world = useWorld();

async function namesSeen(doctor: TestDoctor, visit: { id: string }) {
  const { diagnoses, recentVisits } = (await readRecord(doctor, visit)).body;
  return [
    ...(diagnoses ?? []).map(({ name }) => name),
    ...(recentVisits ?? []).map(({ title }) => title),
  ];
}

async function emptyRecordWithVisit() {
  const [patient, doctor] = [await world.patient(), await doctorAtNewFacility(world)];
  return {
    patient,
    doctor,
    visit: await bookFree(world, patient, doctor),
    personId: patient.personId,
  };
}

test('a marker in a private entry is in no reply to a doctor, no stored row and no log', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const hidden = diagnosis(patient.personId, MARKER);
  await putResources(world.origin, [
    hidden,
    pastVisit(patient.personId, `${MARKER} clinic`, 3, { about: hidden }),
  ]);
  await setPrivate(patient, MARKER);

  const request = { params: { id: visit.id }, query: { serviceType: 'consultation' } };
  const reads = Object.values(api).filter(({ method }) => method === 'GET');
  const replies = await Promise.all(
    reads.map((endpoint) => doctor.send(endpoint, request as never)),
  );
  const stored = await world.db.execute(`select to_json(array(select p from private_entries p)),
    to_json(array(select l from access_log l)) as log`);
  const everything = JSON.stringify([replies.map(({ body }) => body), stored.rows, world.logLines]);
  expect(everything).toContain('Essential hypertension');
  expect(everything).not.toContain(MARKER);
  expect(JSON.stringify(replies.map(({ body }) => body))).not.toContain(hidden.id);
});

test('hiding the middle of three leaves the other two, and hiding one of six visits leaves five', async () => {
  const { patient, doctor, visit, personId } = await emptyRecordWithVisit();
  await putResources(world.origin, [
    ...['2023', '2022', '2021'].map((since) => diagnosis(personId, since, { since })),
    ...[1, 2, 3, 4, 5, 6].map((days) => pastVisit(personId, `v${days}`, days)),
  ]);
  await setPrivate(patient, '2022');
  await setPrivate(patient, 'v2');
  expect(await namesSeen(doctor, visit)).toEqual(['2023', '2021', 'v1', 'v3', 'v4', 'v5', 'v6']);
});

test('a label starts an entry private, an allergy is never so, and visits follow their diagnosis', async () => {
  const { patient, doctor, visit, personId } = await emptyRecordWithVisit();
  const resolved = diagnosis(personId, 'Over', { label: 'R', resolved: true });
  const later = diagnosis(personId, 'Labelled later', { since: '2001' });
  await putResources(world.origin, [
    diagnosis(personId, 'Very restricted', { label: 'V', since: '2022' }),
    diagnosis(personId, 'Penicillin allergy', { label: 'V', icd: 'Z88.0' }),
    later,
    resolved,
    pastVisit(personId, 'Linked', 1, { about: resolved }),
    pastVisit(personId, 'Restricted visit', 2, { label: 'R' }),
  ]);
  expect(await namesSeen(doctor, visit)).toEqual(['Penicillin allergy', 'Labelled later']);
  expect((await setPrivate(patient, 'Penicillin allergy')).body.code).toBe('never_private');
  expect((await setPrivate(patient, 'Linked', false)).body).toMatchObject({
    private: true,
    fixedBy: 'diagnosis',
  });

  for (const name of ['Very restricted', 'Over', 'Labelled later'])
    await setPrivate(patient, name, false);
  await putResources(world.origin, [{ ...later, meta: resolved.meta }]);
  expect(await namesSeen(doctor, visit)).toEqual([
    'Very restricted',
    'Penicillin allergy',
    'Linked',
  ]);
});

test('only the patient’s own choice for that doctor includes them, and a guardian learns nothing', async () => {
  const { patient, doctor, visit, clinic } = await patientWithVisit(world);
  const { personId } = patient;
  const guardian = await addGuardian(world, patient);
  await putResources(world.origin, [diagnosis(personId, MARKER)]);
  const heard = (await listen(guardian)).updates;
  const { id } = (await setPrivate(patient, MARKER)).body;
  expect(heard).toEqual([]);
  const withPrivate = { parts: ALL_PARTS, includePrivate: true };
  const sees = async () => (await namesSeen(doctor, visit)).includes(MARKER);

  await choose(patient, clinic, { ...GRANT, ...withPrivate });
  await share(guardian, visit, withPrivate);
  expect(await sees()).toBe(false);
  await share(patient, visit, withPrivate);
  expect(await sees()).toBe(true);
  await choose(patient, doctor, { ...GRANT, ...withPrivate });
  expect(await sees()).toBe(true);

  const query = { personId };
  const told = JSON.stringify([
    await guardian.call(api.listConsents, { query }),
    await guardian.call(api.readConsent, { params: { id: idOf(personId, doctor) } }),
    await guardian.call(api.readVisit, { params: visit }),
    await guardian.call(api.previewRecord, { query: { visitId: visit.id } }),
    await guardian.call(api.previewRecord, { query: { ...query, includePrivate: 'true' } }),
    await activity(guardian, personId),
  ]);
  expect(told).not.toMatch(new RegExp(`${MARKER}|made_private|"includePrivate":true`));
  const change = { params: { id }, body: { private: false } };
  expect((await guardian.send(api.listPrivateEntries, { query })).status).toBe(403);
  expect((await guardian.send(api.setPrivateEntry, { ...change, query })).status).toBe(403);
  expect((await guardian.send(api.setPrivateEntry, change)).status).toBe(404);

  await choose(guardian, doctor, { ...GRANT, until: '2099-01-01' }, personId);
  expect(await sees()).toBe(false);
});

test('only a page that was opened hears of a change, and its check tells nothing of earlier ones', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const other = await doctorAtNewFacility(world);
  const unopened = await bookFree(world, patient, other, { start: after(visit.start, DAY_MS) });
  const checks = async () => [
    (await doctor.call(api.checkRecord, { params: visit })).revision,
    (await other.call(api.checkRecord, { params: unopened })).revision,
  ];
  await readRecord(doctor, visit);
  const [before, heard, overheard] = [await checks(), await listen(doctor), await listen(other)];
  await setPrivate(patient, 'Essential hypertension');
  await expect.poll(() => heard.updates).toContainEqual({ kind: 'record', id: visit.id });
  expect((await checks()).map((revision, at) => revision === before[at])).toEqual([false, true]);
  expect(overheard.updates.filter(({ kind }) => kind === 'record')).toEqual([]);
});

test('a page hears nothing of a change that it would not show, or made long after it was opened', async () => {
  const { patient, doctor, visit, personId } = await emptyRecordWithVisit();
  await putResources(world.origin, [
    diagnosis(personId, 'Over', { resolved: true }),
    diagnosis(personId, 'Current'),
    pastVisit(personId, 'Not shared', 1),
  ]);
  await share(patient, visit, { parts: ['diagnoses'] });
  await readRecord(doctor, visit);
  const check = () => doctor.call(api.checkRecord, { params: visit });
  const [before, heard] = [await check(), await listen(doctor)];

  await setPrivate(patient, 'Over');
  await setPrivate(patient, 'Not shared');
  await patient.call(api.saveComplaint, { params: visit, body: COMPLAINT });
  // Updates arrive in order, so this booking's is the last.
  const later = await bookFree(world, patient, doctor, { start: after(visit.start, DAY_MS) });
  await expect.poll(() => heard.updates).toContainEqual({ kind: 'visit', id: later.id });
  expect(heard.updates.filter(({ kind }) => kind === 'record')).toEqual([]);

  await world.advance(25 * HOUR_MS);
  await setPrivate(patient, 'Current');
  expect(await check()).toEqual(before);
});

test('a visit stays private when its private diagnosis is deleted', async () => {
  const { patient, doctor, visit, personId } = await emptyRecordWithVisit();
  const hidden = diagnosis(personId, MARKER);
  await putResources(world.origin, [hidden, pastVisit(personId, 'Linked', 1, { about: hidden })]);
  await setPrivate(patient, MARKER);
  await world.national.remove('Condition', hidden.id!);
  expect(await namesSeen(doctor, visit)).toEqual([]);
});

test('an entry that is imported anew stays private by its identifier, and a new episode does not', async () => {
  const { patient, doctor, visit, personId } = await emptyRecordWithVisit();
  const identifier = [{ system: 'urn:clinic:case', value: '17' }];
  const hidden = { ...diagnosis(personId, MARKER), identifier };
  await putResources(world.origin, [hidden]);
  await setPrivate(patient, MARKER);
  await world.national.remove('Condition', hidden.id!);
  await putResources(world.origin, [
    { ...diagnosis(personId, 'Reworded'), identifier },
    diagnosis(personId, MARKER, { since: '2024' }),
  ]);
  expect(await namesSeen(doctor, visit)).toEqual([MARKER]);

  await setPrivate(patient, 'Reworded', false);
  expect(await namesSeen(doctor, visit)).toEqual([MARKER, 'Reworded']);
});

test('a doctor’s replies for a record with private entries equal those for one without them', async () => {
  const privacy = fc.constantFrom('open', 'open', 'chosen', 'R', 'V', 'labelLifted');
  const records = fc.record({
    diagnoses: fc.array(fc.record({ privacy, resolved: fc.boolean() }), {
      minLength: 2,
      maxLength: 4,
    }),
    visits: fc.array(fc.record({ privacy, about: fc.nat(7) }), { minLength: 6, maxLength: 9 }),
    parts: fc.subarray(ALL_PARTS, { minLength: 2 }),
    through: fc.constantFrom('visit', 'sharing', 'doctor', 'clinic'),
  });
  const labels = { R: 'R', V: 'V', labelLifted: 'R' };
  const isPrivate = (entry?: { privacy: string }) =>
    ['chosen', 'R', 'V'].includes(entry?.privacy ?? '');
  const doctor = await doctorAtNewFacility(world);
  let booked = 0;

  await fc.assert(
    fc.asyncProperty(records, async ({ diagnoses, visits, parts, through }) => {
      async function repliesFor(whole: boolean) {
        const patient = await world.patient();
        const { personId } = patient;
        const labelOf = (entry: { privacy: string }) => (whole ? labels[entry.privacy] : undefined);
        const conditions = diagnoses.map((entry, n) =>
          diagnosis(personId, `d${n}`, {
            label: labelOf(entry),
            resolved: entry.resolved,
            since: `200${n}`,
          }),
        );
        const encounters = visits.map((entry, n) =>
          pastVisit(personId, `v${n}`, n + 1, {
            label: labelOf(entry),
            about: conditions[entry.about],
          }),
        );
        const resources = [
          ...conditions.filter((_, n) => whole || !isPrivate(diagnoses[n])),
          ...encounters.filter(
            (_, n) => whole || !(isPrivate(visits[n]) || isPrivate(diagnoses[visits[n]!.about])),
          ),
        ];
        await putResources(world.origin, [...resources, diagnosis(personId, 'always')]);
        for (const [letter, entries] of whole ? Object.entries({ d: diagnoses, v: visits }) : []) {
          for (const [n, entry] of entries.entries()) {
            if (entry.privacy === 'chosen') await setPrivate(patient, `${letter}${n}`);
            if (entry.privacy === 'labelLifted') await setPrivate(patient, `${letter}${n}`, false);
          }
        }

        const visit = await bookFree(world, patient, doctor, {
          start: after(Date.now(), DAY_MS + booked++ * HOUR_MS),
        });
        if (through === 'sharing') await share(patient, visit, { parts });
        if (through === 'doctor') await choose(patient, doctor, { ...GRANT, parts });
        if (through === 'clinic') {
          await choose(
            patient,
            { facility: doctor.facilityId },
            { ...GRANT, parts, includePrivate: true },
          );
        }
        const record = await readRecord(doctor, visit);
        expect(record.status).toBe(200);
        const { status } = await doctor.send(api.requestAccess, { params: visit });
        return { ...record.body, validForMs: 0, status };
      }
      expect(await repliesFor(true)).toEqual(await repliesFor(false));
    }),
    { seed: SEED, numRuns: RUNS, endOnFailure: true },
  );
}, 600_000);

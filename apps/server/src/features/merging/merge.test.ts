import { after, ALL_PARTS, api, DAY_MS, HOUR_MS, MINUTE_MS } from '@portal/contract';
import { signInAndIdentify } from '@portal/sandbox/signed-in-client';
import {
  activity,
  addGuardian,
  bookFree,
  choose,
  entryFor,
  GRANT,
  inDays,
  patientWithVisit,
  readRecord,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import { movementsOf, payInvoice } from '@portal/sandbox/testing/paying';
import {
  diagnosis,
  partsSeen,
  pastVisit,
  putResources,
  setPrivate,
  share,
} from '@portal/sandbox/testing/sharing';
import { onPostgres, useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accessLog, personRefreshes, persons } from '../../db/tables';
import { PersonMerged } from '../../platform/errors';
import { authenticate } from '../accounts/authenticate';
import { requestDeletion } from '../erasure/request';
import { lockOwner, lockPerson } from '../people';

const world = useWorld();

async function link(personId: string, type: 'replaced-by' | 'replaces', otherId: string) {
  const [record] = await world.national.search(`Patient?_id=${personId}`);
  const other = { reference: `Patient/${otherId}` };
  await world.national.put({ ...record, link: [{ type, other }] } as never);
}

/** Merges a patient into a new record that lists the same phone, and gives that record's id. */
async function mergeAway(patient: TestPatient) {
  const [firstName, lastName] = patient.name.split(' ');
  const { personId } = await world.national.addPatient({ firstName, lastName });
  await world.national.setPhone(personId, patient.phone);
  await link(patient.personId, 'replaced-by', personId);
  return personId;
}

async function paidVisit(patient: TestPatient, doctorId: string, days: number) {
  const slotId = await world.slot({ doctorId, start: after(Date.now(), days * DAY_MS) });
  const visit = await patient.call(api.bookVisit, { body: { slotId } });
  await payInvoice(world, patient, visit.invoice!.id);
  return visit;
}

/** The columns in which any table, present or future, still files something under this id. */
async function filedUnder(personId: string) {
  const { rows } = await world.db.execute<{ table: string; column: string }>(sql`
    select table_name as table, column_name as column from information_schema.columns
    where table_schema = 'public' and column_name like '%person_id' order by 1, 2`);
  const holding = [];
  for (const { table, column } of rows) {
    const where = sql`${sql.identifier(column)} = ${personId}`;
    const { rowCount } = await world.db.execute(
      sql`select from ${sql.identifier(table)} where ${where}`,
    );
    if (rowCount) holding.push(`${table}.${column}`);
  }
  return holding;
}

test.each(['moves', 'stays'])(
  'a doctor sees an allergy that %s in a merge, at once',
  async (fate) => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    const survivorId = await mergeAway(patient);
    const [allergy] = await world.national.search(
      `AllergyIntolerance?patient=Patient/${patient.personId}`,
    );
    const moved = { ...allergy, patient: { reference: `Patient/${survivorId}` } };
    if (fate === 'moves') await world.national.put(moved as never);

    const { body } = await readRecord(doctor, visit);
    expect(body.allergies).toMatchObject([{ name: expect.stringMatching(/penicillin/i) }]);
    expect(await activity(patient)).toMatchObject([{ kind: 'read' }]);
    expect((await patient.call(api.listCovidTests)).items).toHaveLength(3);
    expect((await patient.call(api.getCertificate)).doses).toHaveLength(2);
  },
);

test.each(['kept', 'deleted'])(
  'private entries that a merge copies stay private, with the originals %s',
  async (fate) => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    const entriesOf = (personId: string) => {
      const condition = diagnosis(personId, 'Hidden diagnosis');
      const linked = pastVisit(personId, 'Hidden by its diagnosis', 1, { about: condition });
      return [condition, linked, pastVisit(personId, 'Hidden visit', 2)] as const;
    };
    const originals = entriesOf(patient.personId);
    await putResources(world.origin, [...originals]);
    await setPrivate(patient, 'Hidden diagnosis');
    await setPrivate(patient, 'Hidden visit');
    const before = { ...(await readRecord(doctor, visit)).body, validForMs: expect.any(Number) };

    const copies = entriesOf(await mergeAway(patient));
    await putResources(world.origin, [...copies]);
    for (const { resourceType, id } of fate === 'deleted' ? originals : []) {
      await world.national.remove(resourceType, id!);
    }
    expect((await readRecord(doctor, visit)).body).toEqual(before);

    if (fate === 'kept') return;
    await putResources(world.origin, [{ ...copies[0], code: { text: 'Hidden and reworded' } }]);
    expect((await readRecord(doctor, visit)).body).toEqual(before);
  },
);

test('the call that finds a merge is answered for the survivor', async () => {
  const { patient, doctor } = await patientWithVisit(world);
  await choose(patient, doctor, REVOKE);
  const personId = await mergeAway(patient);
  expect((await patient.call(api.listConsents)).items).toMatchObject([
    { personId, granted: false },
  ]);
});

test('the read that finds a merge obeys the survivor’s revocation', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const survivor = await world.patient();
  await choose(survivor, doctor, REVOKE);
  await link(patient.personId, 'replaced-by', survivor.personId);
  expect((await readRecord(doctor, visit)).body.code).toBe('no_access');
  expect(await activity(survivor)).toMatchObject([{ kind: 'refused' }, { kind: 'revoked' }]);
  expect((await patient.call(api.getMe)).identified).toBe(false);
});

test('everything follows a person who does not open the app, and is reported again', async () => {
  const { patient, doctor, visit, clinic } = await patientWithVisit(world);
  const child = await world.national.addPatient({ birthDate: inDays(-900) });
  const paid = await paidVisit(patient, doctor.doctorId, 3);
  const { items: entries } = await patient.call(api.listPrivateEntries);
  await patient.call(api.setPrivateEntry, {
    params: { id: entries[0]!.id },
    body: { private: true },
  });
  await readRecord(doctor, visit);
  await choose(patient, clinic, REVOKE);
  const log = await activity(patient);
  const survivorId = await mergeAway(patient);
  const [record] = await world.national.search(`Patient?_id=${patient.personId}`);
  const [survivor] = await world.national.search(`Patient?_id=${survivorId}`);
  await world.national.put({ ...survivor, identifier: Object(record).identifier } as never);
  await world.national.associate(patient, child.personId, 'child');
  await world.sync();

  // What stays: who acted at the time, a finished refresh, and what an undoing would return to.
  expect(await filedUnder(patient.personId)).toEqual([
    'access_log.actor_person_id',
    'consents.person_id',
    'person_refreshes.person_id',
    'private_entries.person_id',
  ]);
  const reported = (query: string) => world.national.search(`${query}=Patient/${survivorId}`);
  expect(await reported('Appointment?patient')).toHaveLength(2);
  expect(await reported('Invoice?subject')).toHaveLength(1);
  expect(await reported('Consent?patient')).toMatchObject([{ provision: { type: 'deny' } }]);

  expect(await patient.call(api.getMe)).toMatchObject({
    personId: survivorId,
    associations: [{ person: { id: child.personId } }],
  });
  expect(await activity(patient)).toEqual(log);
  expect(await activity(patient, patient.personId)).toEqual(log);
  expect((await patient.call(api.listPrivateEntries)).items[0]).toMatchObject({ private: true });
  expect((await patient.call(api.listCards)).items).toHaveLength(1);
  await patient.call(api.cancelVisit, { params: { id: paid.id } });
  await world.settle();
  expect(await movementsOf(world, paid.invoice!.id)).toEqual([5000, -5000]);
});

test('after two merges, work in hand locks the survivor and nothing is written under a former id', async () => {
  const { patient, visit } = await patientWithVisit(world);
  const middleId = await mergeAway(patient);
  await world.sync();
  const survivorId = await mergeAway({ ...patient, personId: middleId } as TestPatient);
  await world.sync();

  const { transact } = world.demo.portal.context;
  expect((await transact((tx) => lockOwner(tx, patient.personId))).id).toBe(survivorId);
  await expect(transact((tx) => lockPerson(tx, patient.personId))).rejects.toThrow('busy');
  await world.advanceTo(after(visit.start, -HOUR_MS));
  const { items } = await patient.call(api.listNotifications);
  expect(items.filter(({ kind }) => kind === 'reminder')[0]?.personId).toBe(survivorId);
});

test('a record whose merge is undone keeps its revocations and private entries', async () => {
  const [patient, doctor] = [await world.patient({ withHistory: true }), await world.doctor()];
  const [entry] = (await patient.call(api.listPrivateEntries)).items;
  await patient.call(api.setPrivateEntry, { params: { id: entry!.id }, body: { private: true } });
  await choose(patient, doctor, REVOKE);
  await link(patient.personId, 'replaced-by', (await world.national.addPatient()).personId);
  await world.sync();
  await unlink(patient.personId);

  await patient.call(api.identify, { body: patient });
  expect(await entryFor(patient, doctor)).toMatchObject({ granted: false });
  expect((await patient.call(api.listPrivateEntries)).items[0]).toMatchObject({ private: true });
});

test('a merge that is corrected to another record takes the revocations and private entries there', async () => {
  const [patient, right] = [await world.patient({ withHistory: true }), await world.patient()];
  const doctor = await world.doctor();
  const [entry] = (await patient.call(api.listPrivateEntries)).items;
  await patient.call(api.setPrivateEntry, { params: { id: entry!.id }, body: { private: true } });
  await choose(patient, doctor, REVOKE);
  await link(patient.personId, 'replaced-by', (await world.national.addPatient()).personId);
  await world.sync();
  await link(patient.personId, 'replaced-by', right.personId);

  expect(await entryFor(right, doctor)).toMatchObject({ granted: false });
  expect((await right.call(api.listPrivateEntries)).items[0]).toMatchObject({ private: true });
});

/** A patient with a paid visit that was read, merged by mistake into `wrong`, who has a visit too. */
async function wronglyMerged() {
  const [patient, wrong] = [await world.patient({ withHistory: true }), await world.patient()];
  const doctor = await world.doctor();
  const visit = await paidVisit(patient, doctor.doctorId, 3);
  const own = await bookFree(world, wrong, doctor, { start: new Date(inDays(5)) });
  await share(patient, visit, { parts: ['allergies'] });
  await readRecord(doctor, visit);
  await link(patient.personId, 'replaced-by', wrong.personId);
  await world.sync();
  expect((await wrong.call(api.listVisits)).items).toHaveLength(2);
  return { patient, wrong, doctor, visit, own };
}

async function unlink(personId: string) {
  const [record] = await world.national.search(`Patient?_id=${personId}`);
  await world.national.put({ ...record, link: undefined } as never);
}

test.each(['undone', 'corrected'])(
  'when a merge is %s, visits, invoices, sharing and the log leave the first survivor',
  async (fate) => {
    const { patient, wrong, doctor, visit, own } = await wronglyMerged();
    const owner = fate === 'undone' ? patient : await world.patient();
    if (fate === 'undone') await unlink(patient.personId);
    else await link(patient.personId, 'replaced-by', owner.personId);
    await world.sync();

    expect((await wrong.call(api.listVisits)).items).toMatchObject([{ id: own.id }]);
    expect((await wrong.call(api.listInvoices)).items).toEqual([]);
    expect(await activity(wrong)).toEqual([]);
    const seen = await doctor.call(api.readVisit, { params: visit });
    expect(JSON.stringify(seen)).toContain(owner.name.split(' ')[1]);
    expect(seen.personId).toBe(owner.personId);
    const reported = (query: string) => world.national.search(`${query}=Patient/${owner.personId}`);
    expect(await reported('Appointment?patient')).toHaveLength(1);
    expect(await reported('Invoice?subject')).toHaveLength(1);

    if (fate === 'undone') await patient.call(api.identify, { body: patient });
    expect((await owner.call(api.listInvoices)).items).toMatchObject([{ status: 'paid' }]);
    expect(await activity(owner)).toMatchObject([{ kind: 'read' }, { kind: 'shared' }]);
    expect(await partsSeen(doctor, visit)).toEqual(['allergies']);
  },
);

test.each(['sharing', 'grant'])(
  'a visit that goes back keeps its limit, whatever %s the survivor’s holder made',
  async (way) => {
    const { patient, wrong, doctor, visit } = await wronglyMerged();
    if (way === 'sharing') await share(wrong, visit, { parts: ALL_PARTS });
    else await choose(wrong, doctor, GRANT);
    expect(await partsSeen(doctor, visit)).toEqual(ALL_PARTS);
    await unlink(patient.personId);
    await world.sync();
    expect(await partsSeen(doctor, visit)).toEqual(['allergies']);
  },
);

test('a private entry that the survivor’s holder made visible is private again', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const wrong = await world.patient();
  await putResources(world.origin, [diagnosis(patient.personId, 'Hidden')]);
  await setPrivate(patient, 'Hidden');
  await link(patient.personId, 'replaced-by', wrong.personId);
  await world.sync();
  expect((await setPrivate(wrong, 'Hidden', false)).body.private).toBe(false);
  await unlink(patient.personId);
  await world.sync();

  const { status, body } = await readRecord(doctor, visit);
  expect(status).toBe(200);
  expect(JSON.stringify(body)).not.toContain('Hidden');
});

test.each([
  ['revoked', REVOKE],
  ['limited', { ...GRANT, parts: ALL_PARTS.slice(0, 1) }],
])(
  'a doctor whom the patient %s during a merge is revoked once it is undone',
  async (_, choice) => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    const wrongId = await mergeAway(patient);
    await world.sync();
    await choose(patient, doctor, choice, wrongId);
    await unlink(patient.personId);
    await world.sync();

    expect((await readRecord(doctor, visit)).body.code).toBe('no_access');
    expect(
      await world.national.search(`Consent?patient=Patient/${patient.personId}`),
    ).toMatchObject([{ status: 'active', provision: { type: 'deny' } }]);
  },
);

test('a guardian’s revocations go back with the ward, and the survivor’s own do not', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const [guardian, wrong] = [await addGuardian(world, patient), await world.patient()];
  const other = await world.doctor();
  await link(patient.personId, 'replaced-by', wrong.personId);
  await world.sync();
  await choose(guardian, doctor, REVOKE, wrong.personId);
  await choose(wrong, other, REVOKE);
  await share(wrong, visit, { parts: ALL_PARTS });
  await unlink(patient.personId);
  await world.sync();

  expect(await partsSeen(doctor, visit)).toEqual([]);
  await patient.call(api.identify, { body: patient });
  expect(await entryFor(patient, other)).toBeUndefined();
});

test('a deletion that a merge overtakes starts again, so that it names the survivor', async () => {
  const patient = await world.patient();
  const { context } = world.demo.portal;
  const caller = await authenticate(context, patient.accessToken!);
  await mergeAway(patient);
  await world.sync();
  await expect(requestDeletion(context, caller!)).rejects.toThrow(PersonMerged);
});

test('an account that followed a merge must identify again when it is undone, and finds what it booked', async () => {
  const [patient, doctor] = [await world.patient(), await world.doctor()];
  const wrongId = await mergeAway(patient);
  await putResources(world.origin, [diagnosis(wrongId, 'Somebody else’s')]);
  await world.sync();
  expect((await patient.call(api.getMe)).personId).toBe(wrongId);
  const visit = await paidVisit(patient, doctor.doctorId, 3);
  await choose(patient, doctor, GRANT, wrongId);
  await unlink(patient.personId);
  await world.sync();

  expect((await patient.send(api.listPrivateEntries)).body.code).toBe('not_identified');
  expect((await readRecord(doctor, visit)).body.diagnoses).toEqual([]);
  expect(await world.national.search(`Appointment?patient=Patient/${wrongId}`)).toEqual([]);
  expect(await world.national.search(`Consent?patient=Patient/${wrongId}`)).toMatchObject([
    { status: 'inactive' },
  ]);
  await patient.call(api.identify, { body: patient });
  expect((await patient.call(api.listVisits)).items).toMatchObject([
    { id: visit.id, invoice: { status: 'paid' } },
  ]);
});

test('a restricted entry that such an account made visible is private again', async () => {
  const [patient, wrong] = [await world.patient(), await world.national.addPatient()];
  await world.national.setPhone(wrong.personId, patient.phone);
  await putResources(world.origin, [diagnosis(wrong.personId, 'Restricted', { label: 'R' })]);
  await link(patient.personId, 'replaced-by', wrong.personId);
  await world.sync();
  expect((await setPrivate(patient, 'Restricted', false)).body.private).toBe(false);
  await unlink(patient.personId);
  await world.sync();

  await world.national.setPhone(wrong.personId, wrong.phone);
  const holder = await signInAndIdentify(world.origin, world.sms, wrong);
  expect((await holder.call(api.listPrivateEntries)).items).toMatchObject([{ private: true }]);
});

test.each(['sharing', 'grant'])(
  'a limit on the survivor’s own visit is not lifted by a %s that such an account made',
  async (way) => {
    const { patient: wrong, doctor, visit } = await patientWithVisit(world);
    await share(wrong, visit, { parts: ['allergies'] });
    const patient = await world.patient();
    await world.national.setPhone(wrong.personId, patient.phone);
    await world.advance(6 * MINUTE_MS);
    await wrong.send(api.getMe);
    // An account follows a merge only once the survivor's own has been unlinked.
    await world.settle();
    expect((await wrong.send(api.getMe)).body.identified).not.toBe(true);
    await link(patient.personId, 'replaced-by', wrong.personId);
    await world.sync();
    if (way === 'sharing') await share(patient, visit, { parts: ALL_PARTS });
    else await choose(patient, doctor, GRANT, wrong.personId);
    expect(await partsSeen(doctor, visit)).toEqual(ALL_PARTS);
    await unlink(patient.personId);
    await world.sync();
    expect(await partsSeen(doctor, visit)).toEqual([]);
  },
);

test('a deletion that such an account asks for does not erase the first survivor', async () => {
  const patient = await world.patient();
  const wrongId = await mergeAway(patient);
  await world.sync();
  await patient.call(api.requestDeletion);
  await unlink(patient.personId);
  await world.sync();
  expect(await filedUnder(wrongId)).not.toContain('erasures.person_id');
  expect(await filedUnder(patient.personId)).toContain('erasures.person_id');
});

test('a guardian who followed a merge leaves with it, and takes back what they booked', async () => {
  const { patient, doctor, visit: earlier } = await patientWithVisit(world);
  const [guardian, wrong] = [await addGuardian(world, patient), await world.patient()];
  await link(patient.personId, 'replaced-by', wrong.personId);
  await world.sync();
  const own = await bookFree(world, wrong, doctor, { start: new Date(inDays(4)) });
  const start = new Date(inDays(5));
  const visit = await bookFree(world, guardian, doctor, { start, personId: wrong.personId });
  await unlink(patient.personId);
  await readRecord(doctor, earlier);

  const query = { personId: wrong.personId };
  expect((await guardian.send(api.listVisits, { query })).status).toBe(404);
  expect((await wrong.call(api.listVisits)).items).toMatchObject([{ id: own.id }]);
  await world.settle();
  expect((await guardian.call(api.readVisit, { params: visit })).personId).toBe(patient.personId);
});

test('an undone merge ends the grants that it brought, and leaves the survivor’s own', async () => {
  const [patient, wrong] = [await world.patient(), await world.patient()];
  const [trusted, limited, own] = [
    await world.doctor(),
    await world.doctor(),
    await world.doctor(),
  ];
  await choose(patient, trusted, { ...GRANT, includePrivate: true });
  await choose(patient, limited, GRANT);
  await choose(wrong, limited, { ...GRANT, parts: ['allergies'] });
  await link(patient.personId, 'replaced-by', wrong.personId);
  await world.sync();
  await choose(wrong, own, GRANT);
  await unlink(patient.personId);
  await world.sync();

  expect(await entryFor(wrong, trusted)).toBeUndefined();
  expect(await entryFor(wrong, limited)).toMatchObject({ granted: false });
  expect(await entryFor(wrong, own)).toMatchObject({ granted: true });
});

test('the read that finds a merge undone serves the record that the visit was made for', async () => {
  const { patient, doctor, visit } = await wronglyMerged();
  await unlink(patient.personId);
  expect((await readRecord(doctor, visit)).body.allergies).toMatchObject([
    { name: expect.stringMatching(/penicillin/i) },
  ]);
});

test('deleting a replaced record undoes no merge', async () => {
  const { patient, wrong, doctor, visit } = await wronglyMerged();
  await world.national.remove('Patient', patient.personId);
  await world.national.setPhone(wrong.personId, wrong.phone);
  await world.sync();
  expect(await partsSeen(doctor, visit)).toEqual(['allergies']);
  expect((await wrong.call(api.listVisits)).items).toHaveLength(2);
  const refreshes = await world.db
    .select()
    .from(personRefreshes)
    .where(eq(personRefreshes.personId, patient.personId));
  expect(refreshes).toMatchObject([{ dueFailures: 0 }]);
});

test('a visit that goes back shows no more than the grant that its record had', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const wrong = await world.patient();
  await choose(patient, doctor, { ...GRANT, parts: ['allergies'] });
  await link(wrong.personId, 'replaces', patient.personId);
  await world.sync();
  await unlink(wrong.personId);
  await world.sync();
  expect((await wrong.call(api.listVisits)).items).toEqual([]);
  expect(await partsSeen(doctor, visit)).toEqual([]);
});

test('a line of the access log can change only by following a merge', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  const other = await world.patient();
  await readRecord(doctor, visit);
  const change = (values: object) =>
    world.db.update(accessLog).set(values).where(eq(accessLog.personId, patient.personId));
  const refusal = { cause: { code: '23001' } };
  await expect(change({ personId: other.personId })).rejects.toMatchObject(refusal);
  await world.db
    .update(persons)
    .set({ mergedInto: other.personId })
    .where(eq(persons.id, patient.personId));
  await expect(change({ personId: other.personId, kind: 'refused' })).rejects.toMatchObject(
    refusal,
  );
});

test.runIf(onPostgres)('no revocation that races a merge is lost', async () => {
  const doctors = [await world.doctor(), await world.doctor(), await world.doctor()];
  for (let round = 0; round < 4; round++) {
    const patient = await world.patient();
    const survivorId = await mergeAway(patient);
    const merging = [patient.send(api.getCertificate), patient.send(api.listCovidTests)];
    const answers = [];
    for (const doctor of doctors) answers.push(await choose(patient, doctor, REVOKE));
    await Promise.all(merging);

    const { items } = await patient.call(api.listConsents, { query: { personId: survivorId } });
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(items).toHaveLength(doctors.length);
  }
});

test('revocations and visits follow, but no account whose phone the survivor lacks', async () => {
  const { patient, doctor, visit } = await patientWithVisit(world);
  await choose(patient, doctor, REVOKE);
  const record = await world.national.addPatient();
  await link(patient.personId, 'replaced-by', record.personId);

  const claim = { ...record, nationalId: patient.nationalId };
  const survivor = Object.assign(await signInAndIdentify(world.origin, world.sms, claim), record);
  const later = await bookFree(world, survivor, doctor, { start: new Date(inDays(5)) });
  expect((await readRecord(doctor, later)).body.code).toBe('no_access');
  expect((await patient.send(api.listVisits)).body.code).toBe('not_identified');
  const { items } = await survivor.call(api.listVisits);
  expect(items.map(({ id }) => id)).toContain(visit.id);

  await world.settle();
  expect(await world.national.search(`Consent?patient=Patient/${record.personId}`)).toMatchObject([
    { status: 'active', provision: { type: 'deny' } },
  ]);
  await choose(survivor, doctor, GRANT);
  await world.sync();
  expect((await readRecord(doctor, visit)).status).toBe(200);
});

test('where both records have an entry, the one that gives less access stands', async () => {
  const [former, survivor] = [await world.patient(), await world.patient()];
  const pairs = [
    [REVOKE, GRANT, { granted: false }],
    [GRANT, REVOKE, { granted: false }],
    [{ ...GRANT, until: inDays(3) }, GRANT, { granted: true, until: inDays(3) }],
    [GRANT, { ...GRANT, until: inDays(9) }, { granted: true, until: inDays(9) }],
  ] as const;
  const cases = [];
  for (const [old, own, expected] of pairs) {
    const doctor = await world.doctor();
    await choose(former, doctor, old);
    await choose(survivor, doctor, own);
    cases.push({ doctor, expected });
  }
  await link(survivor.personId, 'replaces', former.personId);
  await world.sync();
  for (const { doctor, expected } of cases) {
    expect(await entryFor(survivor, doctor)).toMatchObject(expected);
  }
});

test('a guardian’s revocation follows a child’s merged record', async () => {
  const parent = await world.patient();
  const birthDate = inDays(-3000);
  const [child, record] = [
    await world.national.addPatient({ birthDate }),
    await world.national.addPatient({ birthDate }),
  ];
  await world.national.associate(parent, child.personId, 'child');
  await world.advance(6 * MINUTE_MS);
  const doctor = await world.doctor();
  expect((await choose(parent, doctor, REVOKE, child.personId)).status).toBe(200);

  await link(child.personId, 'replaced-by', record.personId);
  await world.advance(6 * MINUTE_MS);
  const visit = await bookFree(world, parent, doctor, { personId: record.personId });
  expect((await readRecord(doctor, visit)).body.code).toBe('no_access');
});

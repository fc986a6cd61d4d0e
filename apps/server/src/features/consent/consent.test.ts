import { after, ALL_PARTS, api, DAY_MS, MAX_GRANTEE_MATCHES, MINUTE_MS } from '@portal/contract';
import {
  activity,
  bookFree,
  choose,
  doctorAtNewFacility,
  entryFor,
  idOf,
  inDays,
  patientWithVisit,
  readRecord,
  GRANT,
  kinds,
  notices,
  REVOKE,
} from '@portal/sandbox/testing/consenting';
import { listen } from '@portal/sandbox/testing/live-client';
import { share } from '@portal/sandbox/testing/sharing';
import { useWorld } from '@portal/sandbox/testing/world';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { rootCause } from '../../db/root-cause';
import { listConsents } from './list-consents';

const world = useWorld();

describe('a doctor’s entry', () => {
  test('implicit access is listed, and its id revokes and renews', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    const entry = await entryFor(patient, doctor);
    expect(entry).toMatchObject({
      name: doctor.name,
      granted: true,
      access: true,
      implicit: true,
      reason: 'visit',
      onRevoke: { visits: [{ id: visit.id }], doctors: [] },
    });
    const served = await readRecord(doctor, visit);
    expect(served.body.allergies[0]?.name).toMatch(/penicillin/i);

    await patient.call(api.updateConsent, { params: { id: entry!.id }, body: REVOKE });
    const refused = await readRecord(doctor, visit);
    expect([refused.status, refused.body]).toEqual([
      403,
      { code: 'no_access', message: 'No access' },
    ]);
    expect((await patient.call(api.readVisit, { params: visit })).status).toBe('booked');

    await choose(patient, doctor, GRANT);
    expect((await readRecord(doctor, visit)).status).toBe(200);
  });

  test('POST makes or updates one entry, which waits for a visit', async () => {
    const patient = await world.patient();
    const doctor = await world.doctor();
    const body = { granteeType: 'doctor', granteeId: doctor.doctorId, granted: true } as const;
    await patient.call(api.setConsent, { body: { ...body, personId: patient.personId } });
    const updated = await patient.call(api.setConsent, { body: { ...body, until: inDays(9) } });
    expect(updated).toMatchObject({ until: inDays(9), version: 2, awaitsVisit: true });
    expect((await patient.call(api.listConsents)).items).toEqual([updated]);

    await bookFree(world, patient, doctor);
    expect((await entryFor(patient, doctor))?.awaitsVisit).toBe(false);
  });

  test('a missing date keeps a live grant’s, null clears it, and so does a revocation', async () => {
    const { patient, doctor } = await patientWithVisit(world);
    const untilAfter = async (body: Parameters<typeof choose>[2]) =>
      (await choose(patient, doctor, body)).body.until;
    expect(await untilAfter({ ...GRANT, until: ' 5.3.2099 ' })).toBe('2099-03-05');
    expect(await untilAfter(GRANT)).toBe('2099-03-05');
    expect(await untilAfter({ ...GRANT, until: null })).toBeNull();
    expect(await untilAfter({ ...GRANT, until: '9999-12-31' })).toBe('9999-12-31');
    expect(await untilAfter({ ...REVOKE, until: '2001-01-01' })).toBeNull();
    expect(await untilAfter(GRANT)).toBeNull();
  });

  test('a stale grant is refused, and a stale revocation goes through', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await choose(patient, doctor, { ...GRANT, version: 0 });
    expect((await choose(patient, doctor, { ...REVOKE, version: 0 })).status).toBe(200);
    const stale = await choose(patient, doctor, { ...GRANT, version: 1 });
    expect([stale.status, stale.body.code]).toEqual([409, 'consent_stale']);
    expect((await readRecord(doctor, visit)).status).toBe(403);
  });

  test('bad input is refused and changes nothing', async () => {
    const { patient, doctor } = await patientWithVisit(world);
    const past = await choose(patient, doctor, { ...GRANT, until: inDays(-1) });
    expect([past.status, past.body.code]).toEqual([422, 'end_date_past']);
    for (const until of ['2099-02-30', '5.3.99', 'soon', '']) {
      expect((await choose(patient, doctor, { ...GRANT, until })).status).toBe(400);
    }
    const unknown = idOf(patient.personId, { doctorId: 'nobody' });
    for (const id of ['x', '~~', 'a~doctor~\0', `${unknown}~x`, unknown]) {
      const answer = await patient.send(api.updateConsent, { params: { id }, body: GRANT });
      expect(answer.status).toBe(404);
    }
    const paged = await patient.send(api.listAccessLog, { query: { cursor: 'AAAA' } });
    expect(paged.status).toBe(400);
    expect(await kinds(patient)).toEqual([]);
  });

  test('booking never restores access, and the one tap opens that visit alone', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await choose(patient, doctor, REVOKE);
    const second = await bookFree(world, patient, doctor, { start: after(visit.start, DAY_MS) });
    expect((await readRecord(doctor, second)).status).toBe(403);

    const body = { slotId: second.slotId, allowAccess: true };
    expect((await patient.send(api.bookVisit, { body })).status).toBe(409);
    expect((await entryFor(patient, doctor))?.reason).toBe('revoked');

    const start = after(visit.start, 2 * DAY_MS);
    const third = await bookFree(world, patient, doctor, { start, allowAccess: true });
    expect(await entryFor(patient, doctor)).toMatchObject({ access: true, granted: false });
    expect((await readRecord(doctor, third)).status).toBe(200);
    expect((await readRecord(doctor, second)).status).toBe(403);
  });
});

describe('a facility’s entry', () => {
  test('revoking withdraws its doctors’ grants, and a later grant is an exception', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    const elsewhere = await doctorAtNewFacility(world);
    for (const grantee of [doctor, elsewhere, clinic]) await choose(patient, grantee, GRANT);
    const named = [{ id: doctor.doctorId, name: doctor.name }];
    expect((await entryFor(patient, clinic))?.onRevoke).toMatchObject({
      doctors: named,
      visits: [{ id: visit.id, doctorName: doctor.name }],
    });

    const { name } = (await choose(patient, clinic, REVOKE)).body;
    expect((await readRecord(doctor, visit)).status).toBe(403);
    expect(await entryFor(patient, doctor)).toMatchObject({
      reason: 'facility_revoked',
      facilityName: name,
    });
    expect((await entryFor(patient, elsewhere))?.access).toBe(true);
    expect((await kinds(patient)).slice(0, 3)).toEqual(['refused', 'revoked', 'withdrawn']);
    expect((await choose(patient, doctor, { ...GRANT, version: 0 })).status).toBe(409);

    const exception = await choose(patient, doctor, GRANT);
    expect(exception.body).toMatchObject({ access: true, facilityName: name });
    expect((await entryFor(patient, clinic))?.exceptions).toEqual(named);
    expect((await readRecord(doctor, visit)).status).toBe(200);
  });

  test('its grant lists a doctor whose visit is three days old, and revoking names them', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    await world.advanceTo(new Date(visit.start));
    await doctor.call(api.completeVisit, { params: visit });
    await world.advance(3 * DAY_MS);
    expect(await entryFor(patient, doctor)).toBeUndefined();

    const { name, onRevoke } = (await choose(patient, clinic, GRANT)).body;
    expect(onRevoke.visits).toMatchObject([{ id: visit.id, doctorName: doctor.name }]);
    expect(await entryFor(patient, doctor)).toMatchObject({
      reason: 'facility_granted',
      facilityName: name,
    });
  });

  test('with two posts, either clinic’s revocation closes, and a grant opens only visits there', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    const second = { facility: (await world.national.addFacility()).id };
    await world.national.addPost(doctor.doctorId, { facilityId: second.facility });
    await world.advanceTo(new Date(visit.start));
    await doctor.call(api.completeVisit, { params: visit });
    await choose(patient, second, REVOKE);
    expect((await readRecord(doctor, visit)).status).toBe(403);

    await choose(patient, second, GRANT);
    await world.advance(2 * DAY_MS);
    expect((await readRecord(doctor, visit)).status).toBe(403);
    await choose(patient, clinic, GRANT);
    expect((await readRecord(doctor, visit)).status).toBe(200);
  });

  test('a doctor who moves to a revoked facility loses access', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    const other = await doctorAtNewFacility(world);
    await choose(patient, clinic, GRANT);
    await choose(patient, { facility: other.facilityId }, REVOKE);
    await world.national.updateDoctor(doctor.doctorId, { facilityId: other.facilityId });
    await world.sync();
    expect((await readRecord(doctor, visit)).status).toBe(403);
    expect((await entryFor(patient, doctor))?.reason).toBe('facility_revoked');
  });
});

describe('the record', () => {
  test('a refusal never reaches the national system, and an outage is not a refusal', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    world.faults.ehealth = 'down';
    const outage = await readRecord(doctor, visit);
    expect([outage.status, outage.body.code]).toEqual([503, 'ehealth_unavailable']);
    expect(await kinds(patient)).toEqual([]);

    await choose(patient, doctor, REVOKE);
    expect((await readRecord(doctor, visit)).status).toBe(403);
  });

  test('it is not served when its log entry cannot be written', async () => {
    const { doctor, visit } = await patientWithVisit(world);
    await world.db.execute(
      sql`alter table access_log add constraint jammed check (false) not valid`,
    );
    const answer = await readRecord(doctor, visit);
    await world.db.execute(sql`alter table access_log drop constraint jammed`);
    expect([answer.status, answer.body.diagnoses]).toEqual([500, undefined]);
  });

  test('strangers get 404 on every route, and leave no trace', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await choose(patient, doctor, REVOKE);
    const params = { id: visit.id };
    await doctor.call(api.requestAccess, { params });
    const [stranger, colleague] = [await world.patient(), await world.doctor()];
    const query = { personId: patient.personId };
    const body = { ...query, ...GRANT, granteeType: 'doctor', granteeId: doctor.doctorId } as const;
    const answers = await Promise.all([
      readRecord(colleague, visit),
      colleague.send(api.requestAccess, { params }),
      colleague.send(api.getAccessRequest, { params }),
      choose(stranger, doctor, GRANT, patient.personId),
      stranger.send(api.setConsent, { body }),
      stranger.send(api.listConsents, { query }),
      stranger.send(api.listAccessLog, { query }),
      stranger.send(api.searchGrantees, { query }),
      stranger.send(api.previewRecord, { query }),
      stranger.send(api.previewRecord, { query: { visitId: visit.id } }),
      stranger.send(api.declineAccessRequest, { params }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 404));
    expect((await doctor.send(api.setConsent, { body })).status).toBe(403);
    expect(await kinds(patient)).toEqual(['requested', 'revoked']);
  });

  test('a change is announced to the doctor it touches, and to no other', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    const other = await doctorAtNewFacility(world);
    const second = await bookFree(world, patient, other, { start: after(visit.start, DAY_MS) });
    const [heard, overheard] = [(await listen(doctor)).updates, (await listen(other)).updates];
    await choose(patient, clinic, REVOKE);
    await choose(patient, other, REVOKE);
    await expect.poll(() => heard).toEqual([{ kind: 'record', id: visit.id }]);
    await expect.poll(() => overheard).toEqual([{ kind: 'record', id: second.id }]);
  });
});

describe('the access log', () => {
  test('reads within ten minutes are one line, and lines are paged', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    await Promise.all([1, 2, 3, 4].map(() => readRecord(doctor, visit)));
    await world.advance(9 * MINUTE_MS);
    await readRecord(doctor, visit);
    await world.advance(2 * MINUTE_MS);
    await readRecord(doctor, visit);
    await choose(patient, doctor, REVOKE);
    await choose(patient, doctor, REVOKE);

    const first = await patient.call(api.listAccessLog, { query: { limit: 2 } });
    const rest = await patient.call(api.listAccessLog, { query: { cursor: first.next! } });
    expect([...first.items, ...rest.items]).toMatchObject([
      { kind: 'revoked', actorName: patient.name, byCaller: true, granteeName: doctor.name },
      { kind: 'read', actorName: doctor.name, count: 1 },
      { kind: 'read', actorName: doctor.name, count: 5 },
    ]);
    expect(rest.next).toBeNull();
  });

  test('a read after any other line about the doctor or their clinic begins a line', async () => {
    const { patient, doctor, visit, clinic } = await patientWithVisit(world);
    await readRecord(doctor, visit);
    await choose(patient, doctor, REVOKE);
    await choose(patient, doctor, GRANT);
    await readRecord(doctor, visit);
    await choose(patient, doctor, REVOKE);
    const five = ['read', 'revoked', 'granted', 'read', 'revoked'];
    expect((await kinds(patient)).toReversed()).toEqual(five);

    await choose(patient, doctor, GRANT);
    await readRecord(doctor, visit);
    await choose(patient, await doctorAtNewFacility(world), REVOKE);
    await readRecord(doctor, visit);
    await choose(patient, clinic, GRANT);
    await readRecord(doctor, visit);
    expect((await activity(patient)).slice(0, 4)).toMatchObject([
      { kind: 'read', count: 1 },
      { kind: 'granted' },
      { kind: 'revoked' },
      { kind: 'read', count: 2 },
    ]);
  });

  test('it names the parts read, filters by doctor, and tells of each visit’s first read', async () => {
    const { patient, doctor, visit } = await patientWithVisit(world);
    const other = await doctorAtNewFacility(world);
    const second = await bookFree(world, patient, other, { start: after(visit.start, DAY_MS) });
    await readRecord(doctor, visit);
    await share(patient, visit, { parts: ['complaint', 'allergies'] });
    await readRecord(doctor, visit);
    await readRecord(other, second);

    const { items } = await patient.call(api.listAccessLog, {
      query: { doctorId: doctor.doctorId },
    });
    expect(items).toMatchObject([
      { kind: 'read', parts: ['allergies', 'complaint'] },
      { kind: 'shared', parts: ['allergies', 'complaint'] },
      { kind: 'read', parts: ALL_PARTS },
    ]);
    expect(await notices(patient)).toMatchObject([
      { body: expect.stringContaining(other.name), targetRoute: '/consents/activity' },
      { body: expect.stringContaining(doctor.name) },
    ]);
  });

  test.each([
    `update access_log set kind = 'read'`,
    'delete from access_log',
    'truncate access_log',
  ])('the database refuses: %s', async (command) => {
    const error = await world.db.execute(sql.raw(command)).catch((thrown) => thrown);
    expect(rootCause(error).code).toBe('23001');
  });
});

test('search puts the patient’s own first, and takes wildcards as text', async () => {
  const stranger = await world.doctor({ firstName: 'Aram', lastName: 'Voskanyan' });
  const physician = await world.doctor({ firstName: 'Zara', lastName: 'Voskanyan' });
  const patient = await world.patient({ physicianId: physician.doctorId });
  const search = async (q: string) =>
    (await patient.call(api.searchGrantees, { query: { q } })).items;
  expect(await search(' VOSKAN ')).toMatchObject([
    { granteeId: physician.doctorId, own: true, access: false, version: 0 },
    { granteeId: stranger.doctorId, own: false },
  ]);
  const own = (await search('')).slice(0, 2).map(({ granteeId }) => granteeId);
  expect(own.sort()).toEqual([physician.doctorId, physician.facilityId].sort());
  expect(await search('%')).toEqual([]);
});

// Last, because the next sync would have to compare its thousands of invented doctors.
test('the list’s work grows with its entries, not with their square', async () => {
  const doctor = await doctorAtNewFacility(world);
  async function timeWith(count: number) {
    const { personId } = await world.patient();
    const ids = sql`(select ${personId} || n as id from generate_series(1, ${count}::int / 2) n) as ids`;
    await world.db.execute(sql`insert into facilities (id, name, city, address, search_text)
      select id, id, '', '', '' from ${ids}`);
    await world.db.execute(sql`insert into doctors
      select (jsonb_populate_record(doctors, jsonb_build_object('id', ids.id, 'facility_id', ids.id))).*
      from doctors, ${ids} where doctors.id = ${doctor.doctorId}`);
    await world.db.execute(sql`insert into posts
      select (jsonb_populate_record(posts, jsonb_build_object('doctor_id', ids.id, 'facility_id', ids.id))).*
      from posts, ${ids} where doctor_id = ${doctor.doctorId}`);
    await world.db
      .execute(sql`insert into consents (person_id, grantee_type, grantee_id, state, version, changed_at)
      select ${personId}, type, id, 'granted', 1, now() from ${ids}, unnest('{doctor,facility}'::text[]) type`);
    const times = [];
    for (let round = 0; round < 3; round++) {
      const began = process.cpuUsage();
      expect((await listConsents(world.db, personId, 'patient')).items).toHaveLength(count);
      times.push(process.cpuUsage(began).user);
    }
    return Math.min(...times);
  }
  // Linear is 10 and square is 100. Processor time is used, so that a busy machine changes little.
  expect((await timeWith(2000)) / (await timeWith(200))).toBeLessThan(40);
});

test.each([
  ['Rareword', 40],
  ['Commonword', 400],
])('a search for %s, which %i doctors have, gives the first page by name', async (q, count) => {
  const { facilityId } = await doctorAtNewFacility(world);
  await world.db.execute(sql`
    insert into doctors (id, name, specialty, facility_id, active, phones, search_text)
    select ${q} || n, 'Dr ' || 2000 - n, '', ${facilityId}, n < ${count}, '{}', ${` ${q.toLowerCase()} `}
    from generate_series(1, ${count}::int) n`);
  const { items } = await (await world.patient()).call(api.searchGrantees, { query: { q } });
  expect(items.map(({ granteeId }) => granteeId)).toEqual(
    Array.from({ length: MAX_GRANTEE_MATCHES }, (_, place) => `${q}${count - 1 - place}`),
  );
});

import { api, MINUTE_MS, SECOND_MS } from '@portal/contract';
import { everyRow } from '@portal/sandbox/testing/every-row';
import { listen } from '@portal/sandbox/testing/live-client';
import { useWorld } from '@portal/sandbox/testing/world';
import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import type { Settings } from '../../platform/config/settings';
import { about, bookedVisit, fromNow, read, refusal } from '../visits/testing/bookings';
import { enter, guardiansConsultation, leave, paidConsultation, signalOf } from './testing/scenes';

const world = useWorld();

function setVideo(video: Settings['video']) {
  const { settings } = world.demo.portal.context;
  settings.video = video;
  onTestFinished(() => void (settings.video = 'direct'));
}

const offerTo = (to: string, sdp = 'v=0 secret-address') =>
  signalOf({ negotiation: { to, round: 1, sdp, candidates: [] } });

describe('the room', () => {
  test('opens 15 minutes before the start, and stays open until the visit is closed', async () => {
    const { doctor, patient, visit, reach } = await paidConsultation(world, 20);
    await reach(-15.5);
    expect(await enter(patient, visit)).toMatchObject(refusal(422, 'too_early'));
    await reach(-15);
    expect((await read(patient, visit)).canJoin).toBe(true);
    await reach(180);
    expect((await enter(patient, visit)).body).toMatchObject({ iceServers: [], peer: null });
    await doctor.call(api.cancelVisit, about(visit));
    expect(await enter(patient, visit)).toMatchObject(refusal(409, 'visit_closed'));
  });

  test('is closed to a blocked visit and to one at a clinic', async () => {
    const start = fromNow(5 * MINUTE_MS);
    const unpaid = await bookedVisit(world, { start });
    const atClinic = await bookedVisit(world, { start, serviceType: 'primary' });
    expect(await enter(unpaid.doctor, unpaid.visit)).toMatchObject(refusal(409, 'visit_blocked'));
    expect(await enter(atClinic.patient, atClinic.visit)).toMatchObject(refusal(403, 'forbidden'));
  });

  test('shows the doctor at once who waits, until a minute after the last sign of life', async () => {
    const { doctor, patient, visit } = await paidConsultation(world);
    const { updates } = await listen(doctor);
    const isWaiting = async () => (await read(doctor, visit)).consultation?.patientInRoom;
    await enter(patient, visit);
    await vi.waitFor(() => expect(updates).toContainEqual({ kind: 'visit', id: visit.id }));
    await world.advance(40 * SECOND_MS);
    await enter(patient, visit);
    await world.advance(40 * SECOND_MS);
    expect(await isWaiting()).toBe(true);
    await world.advance(20 * SECOND_MS);
    expect(await isWaiting()).toBe(false);
    await enter(patient, visit);
    await leave(patient, visit);
    expect(await isWaiting()).toBe(false);
  });

  test('with a relay, sends all media through it under a login that lasts an hour', async () => {
    const { patient, visit } = await paidConsultation(world);
    setVideo({ urls: ['turn:127.0.0.1:3478'], secret: 'shared' });
    const { iceServers, iceTransportPolicy, seatId } = (await enter(patient, visit)).body;
    const [expiry, holder] = iceServers[0]!.username.split(':');
    expect([iceTransportPolicy, holder]).toEqual(['relay', seatId]);
    expect(Number(expiry) - Date.now() / SECOND_MS).toBeCloseTo(3600, -2);
  });

  test('with no relay, stays shut while the phone works', async () => {
    const { doctor, patient, visit } = await paidConsultation(world);
    setVideo('off');
    expect(await enter(patient, visit)).toMatchObject(refusal(409, 'video_unavailable'));
    expect(await read(patient, visit)).toMatchObject({
      canJoin: false,
      consultation: { video: false },
    });
    expect((await doctor.call(api.readCallNumber, about(visit))).contact?.phone).toBe(
      patient.phone,
    );
  });
});

describe('signalling', () => {
  test('reaches the other seat only, outlives a token, and is neither logged nor kept', async () => {
    const { doctor, patient, visit } = await paidConsultation(world);
    const { updates } = await listen(patient);
    const { seatId } = (await enter(patient, visit)).body;
    await enter(doctor, visit, { signal: offerTo(seatId) });
    await vi.waitFor(() => expect(updates).toContainEqual({ kind: 'call', id: visit.id }));
    patient.accessToken = 'expired';
    expect((await enter(patient, visit, { stay: true })).body).toMatchObject({
      seatId,
      peer: { name: doctor.name, present: true, signal: offerTo(seatId) },
    });

    const reloaded = await enter(patient, visit, { session: randomUUID() });
    expect(reloaded.body.peer?.signal?.negotiation).toBeNull();
    expect(await everyRow(world)).toContain('secret-address');
    await world.advance(11 * MINUTE_MS);
    expect((await everyRow(world)) + world.logLines.join()).not.toContain('secret-address');
  });

  test('is bounded in size and rate, and leaving still works', async () => {
    const { doctor, visit } = await paidConsultation(world);
    const huge = offerTo(randomUUID(), 'x'.repeat(16_001));
    expect(await enter(doctor, visit, { signal: huge })).toMatchObject(
      refusal(400, 'invalid_input'),
    );

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() });
    onTestFinished(() => void vi.useRealTimers());
    const answers = await Promise.all(Array.from({ length: 151 }, () => enter(doctor, visit)));
    expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
      refusal(429, 'rate_limited'),
    ]);
    await leave(doctor, visit);
    expect((await read(doctor, visit)).consultation).toMatchObject({
      doctorInRoom: false,
      attempts: [{ kind: 'call' }],
    });
  });
});

describe('the patient’s seat', () => {
  test('goes to the same account’s second device, which the first cannot undo', async () => {
    const { doctor, patient, visit } = await paidConsultation(world);
    await enter(patient, visit);
    await world.advance(SECOND_MS);
    const second = await world.signIn(patient.phone);
    const { seatId } = (await enter(second, visit)).body;
    expect(await enter(patient, visit, { stay: true })).toMatchObject(refusal(409, 'seat_lost'));
    await leave(patient, visit);
    expect((await enter(doctor, visit)).body.peer).toMatchObject({ seatId, present: true });
  });

  test('goes to a child’s other parent only if its occupant agrees', async () => {
    const { doctor, booker, other, visit } = await guardiansConsultation(world, 'child');
    const answer = (client: typeof booker, agree: boolean) =>
      client.send(api.answerSeatRequest, { ...about(visit), body: { agree } });
    await enter(booker, visit);
    expect(await enter(other, visit)).toMatchObject(refusal(409, 'seat_taken'));
    expect(await answer(other, true)).toMatchObject(refusal(409, 'seat_lost'));
    expect((await enter(booker, visit)).body.seatRequest).toEqual({ name: other.name });
    await answer(booker, false);
    expect(await enter(other, visit)).toMatchObject(refusal(409, 'seat_declined'));
    expect((await enter(booker, visit)).body.seatRequest).toBeNull();

    await world.advance(2 * MINUTE_MS);
    await enter(booker, visit);
    await enter(other, visit);
    await answer(booker, true);
    expect(await enter(booker, visit, { stay: true })).toMatchObject(refusal(409, 'seat_lost'));
    expect((await enter(other, visit)).status).toBe(200);
    expect((await enter(doctor, visit)).body.peer?.name).toBe(other.name);
  });

  test('outlasts its presence, unless the silent device was signed out', async () => {
    const { doctor, patient, visit } = await paidConsultation(world);
    await enter(patient, visit);
    await world.advance(MINUTE_MS);
    expect((await enter(doctor, visit)).body.peer).toMatchObject({ present: false });
    await (await world.signIn(patient.phone)).call(api.signOutOthers);
    expect((await enter(doctor, visit)).body.peer).toBeNull();
  });

  test('is taken from a silent guardian who has stopped being one', async () => {
    const { doctor, booker, visit } = await guardiansConsultation(world, 'ward');
    await world.national.endAssociation(booker, visit.personId);
    await world.advance(3 * MINUTE_MS);
    expect((await enter(booker, visit)).status).toBe(200);
    await world.advance(3 * MINUTE_MS);
    expect(await enter(booker, visit)).toMatchObject(refusal(404, 'not_found'));
    expect((await enter(doctor, visit)).body.peer).toBeNull();
  });

  test('is closed to an adult’s guardian who does not take the call', async () => {
    const { booker, other, visit } = await guardiansConsultation(world, 'ward');
    expect(await enter(other, visit)).toMatchObject(refusal(403, 'not_call_taker'));
    expect([(await read(other, visit)).canJoin, (await read(booker, visit)).canJoin]).toEqual([
      false,
      true,
    ]);
  });
});

import {
  api,
  type CallSignal,
  type Consultation,
  type Room,
  type VisitDetail,
} from '@portal/contract';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { live, refuse, renderApp, server, setOnline, settle } from '@/testing/app';
import { doctorMe, NOW } from '@/testing/people';
import { capture } from '@/testing/screen-capture';
import { consultation } from '@/testing/visits';
import { phone } from '@/testing/webrtc';

const minutesFromNow = (minutes: number) =>
  new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

function visitIn(
  minutes: number,
  state: Partial<Consultation> = {},
  rest: Partial<VisitDetail> = {},
): VisitDetail {
  const start = minutesFromNow(minutes);
  return {
    ...consultation,
    start,
    expectedStart: start,
    end: minutesFromNow(minutes + 30),
    canJoin: true,
    canCancel: false,
    consultation: { ...consultation.consultation!, roomOpen: true, ...state },
    ...rest,
  };
}

const emptyRoom: Room = {
  iceServers: [],
  iceTransportPolicy: 'all',
  seatId: 'own',
  peer: null,
  seatRequest: null,
};

function roomWith(name: string, signal: Partial<CallSignal> = {}): Room {
  const negotiation = { to: 'own', round: 1, sdp: 'theirs', candidates: [] };
  const whole = {
    negotiation,
    muted: false,
    video: 'on',
    soundOnly: false,
    connected: false,
    ...signal,
  } as const;
  return { ...emptyRoom, peer: { seatId: 'other', name, present: true, signal: whole } };
}

const sentSignal = () =>
  (server.calls(api.enterRoom).at(-1)!.body as { signal: CallSignal }).signal;
const connection = () => phone.connections.at(-1)!;

async function press(name: string | RegExp, role: 'button' | 'switch' = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function roomBecomes(reply: unknown) {
  server.on(api.enterRoom, reply);
  await live.emit({ kind: 'call', id: consultation.id });
}

async function connect() {
  act(() => connection().become('connected'));
  await settle();
}

async function appBecomes(status: AppStateStatus) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(status)));
  await settle();
}

async function waitInRoom(visit = visitIn(5)) {
  server.on(api.listVisits, { items: [visit], next: null });
  server.on(api.readVisit, visit);
  server.on(api.enterRoom, emptyRoom);
  await renderApp('/');
  await press('Join');
}

async function beCalled() {
  await waitInRoom();
  await roomBecomes(roomWith('Aram Petrosyan'));
  await connect();
}

beforeEach(() => {
  jest.clearAllMocks();
  phone.reset();
});

afterEach(() => expect(phone.hasCrashed).toBe(false));

describe('the patient', () => {
  test('is in the room one tap from Home, sees the expected time, and gives signs of life', async () => {
    await waitInRoom(visitIn(5, {}, { expectedStart: minutesFromNow(20) }));
    expect(screen.getByText('Your camera and microphone work.')).toBeOnTheScreen();
    expect(screen.getByText('15 minutes late')).toBeOnTheScreen();
    expect(
      screen.getByText(/can see that you are here, and expects to start at/),
    ).toBeOnTheScreen();
    const before = server.calls(api.enterRoom).length;
    await settle(45_000);
    expect(
      server
        .calls(api.enterRoom)
        .slice(before)
        .map(({ body }) => body),
    ).toMatchObject([{ stay: true }, { stay: true }]);
  });

  test('answers, mutes, flips and switches the speaker without a new connection', async () => {
    await beCalled();
    expect(screen.getByTestId('remote-picture')).toBeOnTheScreen();
    expect(sentSignal()).toMatchObject({
      negotiation: { sdp: 'an answer', to: 'other' },
      connected: true,
    });

    await press('Mute', 'switch');
    await press('Flip');
    await press('Speaker', 'switch');
    expect(phone.heldDevices()).toMatchObject([
      { kind: 'audio', enabled: false },
      { facingMode: 'environment' },
    ]);
    expect(sentSignal()).toMatchObject({ muted: true, video: 'on' });
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);
    expect(phone.connections.map((it) => it.sentKinds())).toEqual([['audio', 'video']]);
  });

  test('pauses the picture in the background, while sound goes on', async () => {
    await beCalled();
    await appBecomes('background');
    expect([sentSignal().video, connection().sentKinds()]).toEqual(['paused', ['audio']]);
    await appBecomes('active');
    expect([sentSignal().video, connection().sentKinds()]).toEqual(['on', ['audio', 'video']]);
    await roomBecomes(roomWith('Aram Petrosyan', { video: 'paused' }));
    expect(screen.getByText('Video paused')).toBeOnTheScreen();
  });

  test('is offered sound only on a weak link, and follows the doctor’s choice of it', async () => {
    await beCalled();
    connection().lossPerSample = 20;
    await settle(6000);
    await press('Sound only');
    expect([sentSignal().soundOnly, connection().sentKinds()]).toEqual([true, ['audio']]);
    await press('Turn video back on');
    expect(connection().sentKinds()).toEqual(['audio', 'video']);
    await roomBecomes(roomWith('Aram Petrosyan', { soundOnly: true }));
    expect(connection().sentKinds()).toEqual(['audio']);
  });

  test.each([
    ['video', /The camera is not allowed.*sound only/, 'audio'],
    ['audio', /The microphone is not allowed.*by phone/, 'video'],
  ])('is told what to do about refused %s, and still waits', async (kind, advice, other) => {
    phone.refused = [kind];
    await waitInRoom();
    expect(screen.getByText(advice)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByText(/can see that you are here/)).toBeOnTheScreen();
    expect(phone.heldDevices()).toMatchObject([{ kind: other }]);
    phone.refused = [];
    await appBecomes('background');
    await appBecomes('active');
    expect(screen.getByText(advice)).toBeOnTheScreen();
    await press('Retry');
    expect(screen.getByText('Your camera and microphone work.')).toBeOnTheScreen();
  });

  test.each<[string, () => Promise<unknown>]>([
    ['leaving', () => press('Leave')],
    ['Back', async () => act(() => router.back())],
    ['another screen opening', async () => act(() => router.push('/cards'))],
    ['losing the seat', () => roomBecomes(() => refuse('seat_lost'))],
    [
      'a sign-out',
      () => {
        server.on(api.refresh, () => refuse('unauthorized'));
        return roomBecomes(() => refuse('unauthorized'));
      },
    ],
  ])('holds no device after %s', async (_name, end) => {
    await beCalled();
    expect(phone.heldDevices()).toHaveLength(2);
    await end();
    await settle();
    expect([phone.heldDevices(), connection().connectionState]).toEqual([[], 'closed']);
    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  });

  test('stops waiting for a late doctor, and the closed room names the refund', async () => {
    const invoice = { id: 'invoice-1', status: 'paid', refund: null, voidedAt: null } as const;
    const late = visitIn(-16, { canStopWaiting: true }, { priceAmd: 5000, invoice });
    await waitInRoom(late);
    await press('Stop waiting and get a refund');
    const ended = {
      ...late,
      status: 'cancelled',
      cancelReason: 'doctor_late',
      invoice: { ...invoice, refund: 'pending' },
    };
    server.on(api.stopWaiting, ended);
    server.on(api.readVisit, ended);
    await press('Yes, end the visit');
    expect(server.calls(api.stopWaiting)).toHaveLength(1);
    expect(screen.getByText(/5,000.AMD goes back in full/)).toBeOnTheScreen();
    expect(phone.heldDevices()).toEqual([]);
  });

  test('is asked before another account takes the seat', async () => {
    await waitInRoom();
    await roomBecomes({ ...emptyRoom, seatRequest: { name: 'Armen Sargsyan' } });
    expect(screen.getByText('Armen Sargsyan asks to take your place')).toBeOnTheScreen();
    await press('Stay');
    expect(server.calls(api.answerSeatRequest)).toMatchObject([{ body: { agree: false } }]);
  });

  test('keeps the call’s controls when the portal drops before that is answered', async () => {
    await beCalled();
    await roomBecomes({ ...roomWith('Aram Petrosyan'), seatRequest: { name: 'Armen Sargsyan' } });
    await setOnline(false);
    expect(screen.queryByText(/asks to take your place/)).toBeNull();
    await setOnline(true);
    expect(screen.getByText(/asks to take your place/)).toBeOnTheScreen();
  });

  test('changes what is shared without leaving the call', async () => {
    await beCalled();
    await press('Sharing');
    expect(screen.getByRole('switch', { name: /Diagnoses/ })).toBeOnTheScreen();
    expect(screen.queryByText('Choose what is private')).toBeNull();
    expect(connection().connectionState).toBe('connected');
  });

  test('can still read their complaint after the visit', async () => {
    const complaint = { text: 'An itchy rash', durationDays: 2, severity: 4, terms: [] };
    server.on(api.readVisit, visitIn(-60, {}, { status: 'completed', complaintId: 'complaint-1' }));
    server.on(api.readComplaint, { complaint });
    await renderApp('/visits/visit-1');
    expect(screen.getByText('An itchy rash')).toBeOnTheScreen();
  });

  const atClinic = { serviceType: 'lab', consultation: null, canJoin: false } as const;
  const phoned = { attempts: [{ kind: 'phone' as const, at: minutesFromNow(-4) }] };

  test.each<[VisitDetail, RegExp]>([
    [visitIn(60, { roomOpen: false }), /The waiting room opens 15 minutes before/],
    [visitIn(60, { roomOpen: false, video: false }), /^The doctor will call at/],
    [visitIn(-5, {}, { expectedStart: minutesFromNow(10) }), /running late, and expects/],
    [visitIn(-90), /^The doctor has not started yet/],
    [visitIn(-5, { doctorInRoom: true }), /in the call, waiting/],
    [visitIn(-5, phoned), /took the number at/],
    [visitIn(-20, { connectedAt: minutesFromNow(-19) }), /The call has ended/],
    [visitIn(-20, phoned, { status: 'no_show' }), /could not reach you/],
    [visitIn(-60, {}, atClinic), /has yet to close it/],
    [visitIn(-25 * 60, {}, atClinic), /The clinic has not recorded the outcome/],
  ])('reads the sentence that is true now: %#', async (visit, sentence) => {
    server.on(api.readVisit, visit);
    await renderApp('/visits/visit-1');
    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });
});

describe('the doctor', () => {
  const doctorActions: VisitDetail['doctorActions'] = {
    canCall: true,
    canComplete: true,
    completeFrom: NOW,
    completionDoubt: null,
    canMarkNoShow: false,
    noShowFrom: NOW,
    noShowRefusal: 'patient_attended',
  };
  const named = (id: string, name: string) => ({
    id,
    doctorActions,
    patient: { ...consultation.patient, name },
  });
  const day = [
    visitIn(-120, {}, { ...named('done', 'Sirun Melkonyan'), status: 'completed' }),
    visitIn(-60, {}, named('open', 'Levon Arakelyan')),
    visitIn(-2, { patientInRoom: true, patientEnteredAt: minutesFromNow(-6) }, { doctorActions }),
    visitIn(28, { roomOpen: false }, named('next', 'Narek Minasyan')),
  ];

  beforeEach(async () => {
    server.on(api.listVisits, ({ query }) => ({
      items: query.status ? day.slice(1) : day,
      next: null,
    }));
    server.on(api.readVisit, ({ params }) => day.find(({ id }) => id === params.id));
    server.on(api.enterRoom, roomWith('Anahit Sargsyan', { negotiation: null }));
    await renderApp('/doctor', { me: doctorMe });
  });

  test('has a day that opens at now, with who waits and what is still to close', async () => {
    expect(screen.getByText(/waiting for 6 min/)).toBeOnTheScreen();
    expect(screen.queryByText(/Levon/)).toBeNull();
    expect(screen.getByText('1 to close')).toBeOnTheScreen();
    await press('2 earlier visits');
    expect(screen.getByText(/Levon/)).toBeOnTheScreen();

    server.on(api.announceDelay, { delayed: 2 });
    await press('Running late');
    await press('30 minutes late');
    expect(server.calls(api.announceDelay)).toMatchObject([{ body: { minutes: 30 } }]);
  });

  test('is asked at the desk before another visit ends the call', async () => {
    const window = Dimensions.get('window');
    act(() => Dimensions.set({ window: { ...window, width: 1280, fontScale: 1 } }));
    try {
      await press('Start with Anahit Sargsyan');
      await roomBecomes(roomWith('Anahit Sargsyan'));
      await connect();
      for (const name of ['Earlier visits', 'Menu'])
        expect(screen.getByRole('button', { name })).toBeDisabled();
      await press(/Narek Minasyan/);
      await press('Stay in the call');
      expect(connection().connectionState).toBe('connected');
      await press(/Narek Minasyan/);
      await press('End the call');
      expect(screen).toHavePathname('/doctor/visits/next');
      expect(phone.heldDevices()).toEqual([]);
    } finally {
      act(() => Dimensions.set({ window }));
      await settle();
    }
  });

  test('is in the call in one tap, and goes from Completed to the next patient', async () => {
    await press('Start with Anahit Sargsyan');
    expect(sentSignal().negotiation).toMatchObject({ sdp: 'an offer', round: 1 });
    expect(screen.getAllByText('AS', { includeHiddenElements: true })).toHaveLength(1);
    await roomBecomes(roomWith('Anahit Sargsyan'));
    await connect();
    expect(screen.getByTestId('remote-picture')).toBeOnTheScreen();
    expect(server.calls(api.readCallNumber)).toEqual([]);
    // Before the record's sheet opens, since on Android that is when it copies the block.
    expect(capture.isBlocked).toBe(true);

    await press('End');
    expect([phone.heldDevices(), server.calls(api.leaveRoom).length]).toEqual([[], 1]);
    server.on(api.completeVisit, day[2]);
    // A slow second tap on End lands here.
    await settle(800);
    await press('Completed, and next patient');
    expect(server.calls(api.completeVisit)).toEqual([]);
    await settle(1000);
    await press('Completed, and next patient');
    expect(screen).toHavePathname('/doctor/visits/next');
  });
});

import type { Negotiation, Role, Room } from '@portal/contract';
import type { Failure } from '@/lib/failure';
import { isWeak } from './link-quality';
import { initialCall, phaseOf, stepCall, type CallEvent, type Phase } from './machine';

/** An event, or a number of seconds that pass, with a tick after each. */
type Step = CallEvent | number;

function room(peer: { seatId?: string; present?: boolean; round?: number } | null): CallEvent {
  const { seatId = 'a', present = true, round } = peer ?? {};
  const negotiation = round ? ({ round } as Negotiation) : null;
  const seated = peer && { seatId, present, name: 'Peer', signal: { negotiation } };
  return { type: 'room', room: { peer: seated } as Room };
}

const link = (state: RTCPeerConnectionState): CallEvent => ({ type: 'connection', state });
const refused = (code: Failure['code']): CallEvent => ({
  type: 'refused',
  failure: { code, message: '' },
});
const leave: CallEvent = { type: 'leave' };
const inCall = [room({ round: 1 }), room({ round: 1 }), link('connected')];

/** The phase after all the steps, and the effects of the last. */
function run(side: Role, steps: Step[]): [Phase, string] {
  let [state, now] = [initialCall(side), 0];
  let effects: string[] = [];
  for (const step of steps) {
    effects = [];
    const events = typeof step === 'number' ? Array(step).fill({ type: 'tick' }) : [step];
    for (const event of events) {
      if (event.type === 'tick') now += 1000;
      const [next, caused] = stepCall(state, event, now);
      state = next;
      effects.push(
        ...caused.map((it) => (it.type === 'connect' ? `connect ${it.to}${it.round}` : it.type)),
      );
    }
  }
  return [phaseOf(state), effects.join(', ')];
}

// prettier-ignore
test.each<[Role, string, Step[], Phase, string]>([
  ['doctor', 'has had no reply', [3], 'entering', ''],
  ['doctor', 'enters an empty room', [room(null), 60], 'waiting', ''],
  ['doctor', 'finds a patient whose presence has lapsed', [room({ present: false })], 'waiting', ''],
  ['doctor', 'finds the patient', [room({})], 'connecting', 'connect a1'],
  ['doctor', 'has no answer yet', [room({}), room({})], 'connecting', ''],
  ['doctor', 'gets the answer', [room({}), room({ round: 1 })], 'connecting', 'receive'],
  ['doctor', 'is connected', [...inCall, 600], 'connected', ''],
  ['doctor', 'gives a first try 8 seconds', [room({}), 7, 1], 'connecting', 'connect a2'],
  ['doctor', 'gives a second try 16', [room({}), 8, 15], 'connecting', ''],
  ['doctor', 'never gives a try over 24', [room({}), 8 + 16 + 24, 24], 'connecting', 'connect a5'],
  ['doctor', 'gets an answer to an older offer', [room({}), 8, room({ round: 1 })], 'connecting', ''],
  ['doctor', 'has a hiccup', [...inCall, link('disconnected'), 1, link('connected'), 9], 'connected', ''],
  ['doctor', 'stays disconnected', [...inCall, link('disconnected'), 2], 'reconnecting', 'connect a2'],
  ['doctor', 'has a connection fail', [...inCall, link('failed'), 1], 'reconnecting', 'connect a2'],
  ['doctor', 'sees the patient reload', [...inCall, room({ seatId: 'b' })], 'connecting', 'connect b2'],
  ['doctor', 'sees the patient leave', [...inCall, room(null)], 'waiting', 'disconnect'],
  ['doctor', 'sees presence lapse in a working call', [...inCall, room({ present: false })], 'connected', ''],
  ['doctor', 'loses presence, then the connection', [...inCall, room({ present: false }), link('failed'), 1], 'waiting', 'disconnect'],
  ['doctor', 'finds the visit closed', [...inCall, refused('visit_closed')], 'ended', 'disconnect, end'],
  ['patient', 'never offers', [room({}), 60], 'waiting', ''],
  ['patient', 'gets an offer', [room({ round: 1 })], 'connecting', 'connect a1, receive'],
  ['patient', 'gets more candidates', [room({ round: 1 }), room({ round: 1 })], 'connecting', 'receive'],
  ['patient', 'finds the offer of a doctor who is gone', [room({ round: 1, present: false })], 'waiting', ''],
  ['patient', 'leaves redialling to the doctor', [...inCall, link('failed'), 60], 'reconnecting', ''],
  ['patient', 'reads the room between two offers', [...inCall, link('failed'), room({})], 'reconnecting', ''],
  ['patient', 'gets a new offer', [...inCall, room({ round: 2 })], 'reconnecting', 'connect a2, receive'],
  ['patient', 'sees the doctor reload', [...inCall, room({ seatId: 'b' })], 'waiting', 'disconnect'],
  ['patient', 'gets the reloaded doctor’s offer', [...inCall, room({ seatId: 'b', round: 1 })], 'connecting', 'connect b1, receive'],
  ['patient', 'sees the doctor hang up', [...inCall, room(null)], 'waiting', 'disconnect'],
  ['patient', 'cannot reach the server', [...inCall, refused('offline'), refused('busy')], 'connected', ''],
  ['patient', 'waits for the seat', [refused('seat_taken')], 'entering', ''],
  ['patient', 'is refused the seat', [refused('seat_declined')], 'ended', 'end'],
  ['patient', 'is replaced by another device', [...inCall, refused('seat_lost')], 'ended', 'disconnect, end'],
  ['patient', 'is signed out', [...inCall, refused('unauthorized')], 'ended', 'disconnect, end'],
  ['patient', 'leaves', [...inCall, leave], 'ended', 'disconnect, end'],
  ['patient', 'gets a reply after leaving', [leave, room({ round: 1 })], 'ended', ''],
])('the %s %s', (side, _name, steps, phase, effects) => {
  expect(run(side, steps)).toEqual([phase, effects]);
});

test.each([
  ['a clean link', [0, 0, 0, 0, 0], 0.1, false],
  ['one hiccup', [0, 0, 20, 20, 20], 0.1, false],
  ['steady loss', [0, 15, 30, 45, 60], 0.1, true],
  ['a slow round trip', [0, 0, 0, 0, 0], 1, true],
  ['too few samples', [0, 90], 1, false],
])('%s is judged', (_name, lost, roundTripSeconds, weak) => {
  const samples = lost.map((packetsLost, n) => ({
    packetsLost,
    packetsReceived: 100 * n,
    roundTripSeconds,
  }));
  expect(isWeak(samples)).toBe(weak);
});

// The call's state machine. The doctor's side makes every offer, so two offers never cross, and a
// connection that breaks is replaced by a new one.
import { SECOND_MS, type Negotiation, type Role, type Room } from '@portal/contract';
import type { Failure } from '@/lib/failure';

/** Multiplied by the number of tries in a row, so that a slow network gets the time that it needs. */
const CONNECT_LIMIT_MS = 8 * SECOND_MS;
const MAX_LIMIT_FACTOR = 3;
/** A connection that has gone quiet often comes back by itself within this long. */
const GRACE_MS = 2 * SECOND_MS;

/** After these the room is asked again. Any other refusal ends the call. */
const PASSING: Failure['code'][] = [
  'offline',
  'timeout',
  'busy',
  'internal',
  'rate_limited',
  'ehealth_unavailable',
  'seat_taken',
];

/** A connection to one occupant of the other seat. */
interface Link {
  peerSeatId: string;
  round: number;
  /** While it is not connected: the moment at which the doctor's side gives it up. */
  deadline: number | null;
  /** Counts the connections in a row that have not worked, this one included. */
  tries: number;
  /** When a connection to this occupant first worked. */
  since: number | null;
}

export interface CallState {
  side: Role;
  room: Room | null;
  link: Link | null;
  offers: number;
  /** Why the last call to the server failed. */
  failure: Failure | null;
  ended: boolean;
}

export type CallEvent =
  | { type: 'room'; room: Room }
  | { type: 'refused'; failure: Failure }
  | { type: 'connection'; state: RTCPeerConnectionState }
  | { type: 'tick' }
  | { type: 'leave' };

export type CallEffect =
  | { type: 'connect'; room: Room; to: string; round: number }
  | { type: 'receive'; negotiation: Negotiation }
  | { type: 'disconnect' }
  | { type: 'end' };

type Step = [CallState, CallEffect[]];

export type Phase = 'entering' | 'waiting' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

export function initialCall(side: Role): CallState {
  return { side, room: null, link: null, offers: 0, failure: null, ended: false };
}

export function phaseOf({ ended, room, link }: CallState): Phase {
  if (ended) return 'ended';
  if (!room) return 'entering';
  if (!link) return 'waiting';
  if (link.deadline === null) return 'connected';
  return link.since === null ? 'connecting' : 'reconnecting';
}

function disconnect(state: CallState): Step {
  return [{ ...state, link: null }, state.link ? [{ type: 'disconnect' }] : []];
}

function connect(state: CallState, room: Room, to: string, round: number, now: number): Step {
  const former = state.link?.peerSeatId === to ? state.link : null;
  const tries = (former?.tries ?? 0) + 1;
  const deadline = now + Math.min(tries, MAX_LIMIT_FACTOR) * CONNECT_LIMIT_MS;
  const link = { peerSeatId: to, round, deadline, tries, since: former?.since ?? null };
  return [{ ...state, link }, [{ type: 'connect', room, to, round }]];
}

function offer(state: CallState, room: Room, to: string, now: number): Step {
  const offers = state.offers + 1;
  return connect({ ...state, offers }, room, to, offers, now);
}

function followRoom(state: CallState, room: Room, now: number): Step {
  const { peer } = room;
  const link = state.link?.peerSeatId === peer?.seatId ? state.link : null;
  // Presence lapses while the servers are down, which is no reason to drop a working connection.
  if (!peer?.present) return link?.deadline === null ? [state, []] : disconnect(state);

  const negotiation = peer.signal?.negotiation;
  if (link && negotiation?.round === link.round) return [state, [{ type: 'receive', negotiation }]];
  if (state.side === 'doctor') return link ? [state, []] : offer(state, room, peer.seatId, now);
  // Between two offers the doctor's signal has none for a moment.
  if (!negotiation) return link ? [state, []] : disconnect(state);
  const [answering, effects] = connect(state, room, peer.seatId, negotiation.round, now);
  return [answering, [...effects, { type: 'receive', negotiation }]];
}

function followConnection(link: Link, state: RTCPeerConnectionState, now: number): Link {
  if (state === 'connected') return { ...link, deadline: null, tries: 0, since: link.since ?? now };
  if (state === 'disconnected') return { ...link, deadline: link.deadline ?? now + GRACE_MS };
  // Even then there is a pause, or a connection that fails at once would be retried at every tick.
  return state === 'failed' ? { ...link, deadline: now + link.tries * SECOND_MS } : link;
}

function redialIfDue(state: CallState, now: number): Step {
  const { side, room, link } = state;
  const isDue = link !== null && link.deadline !== null && now >= link.deadline;
  if (side !== 'doctor' || !room || !isDue) return [state, []];
  return room.peer?.present ? offer(state, room, link.peerSeatId, now) : disconnect(state);
}

function end(state: CallState, failure: Failure | null): Step {
  const [disconnected, effects] = disconnect(state);
  return [{ ...disconnected, failure, ended: true }, [...effects, { type: 'end' }]];
}

export function stepCall(state: CallState, event: CallEvent, now: number): Step {
  if (state.ended) return [state, []];
  switch (event.type) {
    case 'room':
      return followRoom({ ...state, room: event.room, failure: null }, event.room, now);
    case 'refused':
      if (!PASSING.includes(event.failure.code)) return end(state, event.failure);
      return [{ ...state, failure: event.failure }, []];
    case 'connection':
      return [{ ...state, link: state.link && followConnection(state.link, event.state, now) }, []];
    case 'tick':
      return redialIfDue(state, now);
    case 'leave':
      return end(state, null);
  }
}

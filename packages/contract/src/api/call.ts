import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idParams, Instant, PortalId } from '../model';

/** The doctor started the call, or took the number to phone. */
export const Attempt = z.object({ kind: z.enum(['call', 'phone']), at: Instant });
export type Attempt = z.infer<typeof Attempt>;

export const MAX_CANDIDATES = 24;

export const IceCandidate = z.object({
  candidate: z.string().max(400),
  sdpMid: z.string().max(32).nullable(),
  sdpMLineIndex: z.int().min(0).max(8).nullable(),
});
export type IceCandidate = z.infer<typeof IceCandidate>;

/** One side's half of a WebRTC negotiation: the doctor's offer, or the patient's answer to it. */
export const Negotiation = z.object({
  /** The seat whose occupant it is meant for. */
  to: PortalId,
  /** Counts the doctor's offers. An answer repeats the number of its offer. */
  round: z.int().min(1),
  sdp: z.string().max(16_000),
  candidates: z.array(IceCandidate).max(MAX_CANDIDATES),
});
export type Negotiation = z.infer<typeof Negotiation>;

/** All that one side has to tell the other. Each replaces the last, so a lost one does no harm. */
export const CallSignal = z.object({
  negotiation: Negotiation.nullable(),
  muted: z.boolean(),
  /** `paused` while the app is in the background. */
  video: z.enum(['on', 'off', 'paused']),
  /** Asks the other side to send no picture either. */
  soundOnly: z.boolean(),
  connected: z.boolean(),
});
export type CallSignal = z.infer<typeof CallSignal>;

/** A consultation's room as one of its two seats sees it. */
export const Room = z.object({
  /** These two are for `RTCPeerConnection`. A relay's login lasts an hour. */
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
  iceTransportPolicy: z.enum(['all', 'relay']),
  seatId: z.string(),
  /** Null while the other seat is empty. */
  peer: z
    .object({
      seatId: z.string(),
      name: z.string(),
      /** False for someone who has not left, but has given no sign of life for a minute. */
      present: z.boolean(),
      signal: CallSignal.nullable(),
    })
    .nullable(),
  /** Another account asks for the caller's seat. */
  seatRequest: z.object({ name: z.string() }).nullable(),
});
export type Room = z.infer<typeof Room>;

export const callApi = {
  enterRoom: endpoint({
    method: 'POST',
    path: '/visits/:id/room',
    audience: 'identified',
    summary: 'Enter a consultation’s room or stay in it, and swap signals with the other seat',
    params: idParams,
    body: z.object({
      /** Tells apart two tabs of one device. */
      session: PortalId.optional(),
      /** Asks for `seat_lost`, rather than the seat, if somebody else now sits there. */
      stay: z.boolean().optional(),
      /** Left out, the last one stands. */
      signal: CallSignal.optional(),
    }),
    reply: Room,
  }),
  leaveRoom: endpoint({
    method: 'DELETE',
    path: '/visits/:id/room',
    audience: 'identified',
    summary: 'Leave a consultation’s room',
    params: idParams,
    query: z.object({ session: PortalId.optional() }),
  }),
  answerSeatRequest: endpoint({
    method: 'POST',
    path: '/visits/:id/room/answer',
    audience: 'patient',
    summary: 'Give the caller’s seat to the account that asks for it, or decline',
    params: idParams,
    body: z.object({ agree: z.boolean() }),
  }),
};

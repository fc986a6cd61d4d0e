import { z } from 'zod';
import { Instant, PortalId } from '../model';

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

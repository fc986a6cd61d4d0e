import { MAX_CANDIDATES, type IceCandidate, type Negotiation, type Room } from '@portal/contract';
import { createQueue } from './queue';
import { closeTrack, PeerConnection } from './webrtc';

type Kind = 'audio' | 'video';
export type Tracks = Partial<Record<Kind, MediaStreamTrack>>;
type Description = Pick<Negotiation, 'sdp' | 'candidates'>;

/** Counted from the start of the connection. */
export interface LinkSample {
  packetsReceived: number;
  packetsLost: number;
  roundTripSeconds: number;
}

export interface ConnectionEvents {
  /** This side's description is ready, or has gained a candidate. */
  onDescription(description: Description): void;
  onState(state: RTCPeerConnectionState): void;
  onTracks(remote: Tracks): void;
}

export interface Connection {
  /** Takes the other side's description. It may be given again, with more candidates. */
  receive(description: Description): void;
  send(tracks: Tracks): void;
  sample(): Promise<LinkSample>;
  close(): void;
}

const KINDS: Kind[] = ['audio', 'video'];

async function sampleOf(peer: RTCPeerConnection): Promise<LinkSample> {
  const sample = { packetsReceived: 0, packetsLost: 0, roundTripSeconds: 0 };
  (await peer.getStats()).forEach((report) => {
    if (report.type === 'inbound-rtp') {
      sample.packetsReceived += report.packetsReceived ?? 0;
      sample.packetsLost += report.packetsLost ?? 0;
    } else if (report.type === 'candidate-pair' && report.nominated) {
      sample.roundTripSeconds = report.currentRoundTripTime ?? 0;
    }
  });
  return sample;
}

/**
 * One WebRTC connection, negotiated once. It always has a line for sound and one for picture, so
 * opening, closing or flipping a device needs no new offer.
 */
export function openConnection(
  role: 'offer' | 'answer',
  { iceServers, iceTransportPolicy }: Room,
  events: ConnectionEvents,
): Connection {
  const peer = new PeerConnection({ iceServers, iceTransportPolicy, bundlePolicy: 'max-bundle' });
  const candidates: IceCandidate[] = [];
  let sdp: string | undefined;
  let outgoing: Tracks = {};
  let remote: Tracks = {};
  let candidatesTaken = 0;
  let closed = false;
  const inOrder = createQueue();

  function enqueue(step: () => Promise<void>): void {
    inOrder(async () => (closed ? undefined : step())).catch(
      () => void (closed || events.onState('failed')),
    );
  }

  function tellDescription(): void {
    if (sdp && !closed) events.onDescription({ sdp, candidates: [...candidates] });
  }

  async function attachTracks(): Promise<void> {
    for (const { sender, receiver } of peer.getTransceivers()) {
      const track = outgoing[receiver.track.kind as Kind] ?? null;
      if (sender.track !== track) await sender.replaceTrack(track);
    }
  }

  async function describe(): Promise<void> {
    const description = await (role === 'offer' ? peer.createOffer() : peer.createAnswer());
    await peer.setLocalDescription(description);
    sdp = description.sdp;
    tellDescription();
    await attachTracks();
  }

  async function receive(theirs: Description): Promise<void> {
    if (!peer.remoteDescription) {
      const type = role === 'offer' ? 'answer' : 'offer';
      await peer.setRemoteDescription({ type, sdp: theirs.sdp });
      if (role === 'answer') {
        for (const transceiver of peer.getTransceivers()) transceiver.direction = 'sendrecv';
        await describe();
      }
    }
    for (const candidate of theirs.candidates.slice(candidatesTaken)) {
      candidatesTaken++;
      // One address that this device cannot use must not spoil the others.
      await peer.addIceCandidate(candidate).catch(() => undefined);
    }
  }

  peer.addEventListener('icecandidate', ({ candidate: found }) => {
    if (!found?.candidate || candidates.length >= MAX_CANDIDATES) return;
    const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
    candidates.push({ candidate, sdpMid, sdpMLineIndex });
    tellDescription();
  });
  peer.addEventListener('connectionstatechange', () => {
    if (!closed) events.onState(peer.connectionState);
  });
  peer.addEventListener('track', ({ track }) => {
    remote = { ...remote, [track.kind]: track };
    if (!closed) events.onTracks(remote);
  });
  if (role === 'offer') {
    for (const kind of KINDS) peer.addTransceiver(kind, { direction: 'sendrecv' });
    enqueue(describe);
  }

  return {
    receive: (description) => enqueue(() => receive(description)),
    send(tracks) {
      outgoing = tracks;
      enqueue(attachTracks);
    },
    sample: () => sampleOf(peer),
    close() {
      closed = true;
      Object.values(remote).forEach(closeTrack);
      peer.close();
    },
  };
}

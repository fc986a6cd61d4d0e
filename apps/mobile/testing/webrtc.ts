// Stands in for react-native-webrtc, with the quirks that the app must allow for. Nothing is sent.
import { View } from 'react-native';

export class MediaStreamTrack {
  enabled = true;
  /** A track that was only stopped still holds its device. */
  holdsDevice = true;
  constructor(
    readonly kind: string,
    readonly facingMode?: string,
  ) {}
  addEventListener() {}
  stop() {}
  release() {
    this.holdsDevice = false;
  }
}

export class MediaStream {
  constructor(private readonly tracks: MediaStreamTrack[]) {}
  getTracks = () => this.tracks;
  toURL = () => 'stream';
  release(releaseTracks = true) {
    if (this.tracks.some((track) => !track.holdsDevice)) phone.hasCrashed = true;
    if (releaseTracks) this.tracks.forEach((track) => track.release());
  }
}

export const phone = {
  /** The kinds of device whose permission is refused. */
  refused: [] as string[],
  tracks: [] as MediaStreamTrack[],
  connections: [] as RTCPeerConnection[],
  /** Android does, on a native thread, when a stream is released after one of its tracks. */
  hasCrashed: false,
  heldDevices: () => phone.tracks.filter((track) => track.holdsDevice),
  reset: () =>
    void Object.assign(phone, { refused: [], tracks: [], connections: [], hasCrashed: false }),
};

export const mediaDevices = {
  async getUserMedia({ video }: { video?: { facingMode: string } }) {
    const kind = video ? 'video' : 'audio';
    // The library rejects with an object that is not an Error.
    if (phone.refused.includes(kind)) return Promise.reject({ name: 'SecurityError' });
    const track = new MediaStreamTrack(kind, video?.facingMode);
    phone.tracks.push(track);
    return new MediaStream([track]);
  },
};

function transceiverOf(kind: string) {
  const sender = {
    track: null as MediaStreamTrack | null,
    replaceTrack: async (track: MediaStreamTrack | null) => void (sender.track = track),
  };
  return { sender, receiver: { track: new MediaStreamTrack(kind) } };
}

export class RTCPeerConnection {
  connectionState = 'new';
  remoteDescription: unknown = null;
  /** What each reading of the statistics adds to the packets lost, beside 100 received. */
  lossPerSample = 0;
  private readonly packets = { type: 'inbound-rtp', packetsReceived: 0, packetsLost: 0 };
  private readonly transceivers: ReturnType<typeof transceiverOf>[] = [];
  private readonly listeners = new Map<string, (event: unknown) => void>();

  constructor() {
    phone.connections.push(this);
  }
  addEventListener = (name: string, listener: () => void) => this.listeners.set(name, listener);
  addTransceiver = (kind: string) => this.transceivers.push(transceiverOf(kind));
  getTransceivers = () => this.transceivers;
  createOffer = async () => ({ type: 'offer', sdp: 'an offer' });
  createAnswer = async () => ({ type: 'answer', sdp: 'an answer' });
  async setLocalDescription() {}
  async addIceCandidate() {}
  async setRemoteDescription(description: { type: string }) {
    this.remoteDescription = description;
    if (description.type === 'offer') ['audio', 'video'].forEach(this.addTransceiver);
    for (const { receiver } of this.transceivers) this.listeners.get('track')?.(receiver);
  }
  async getStats() {
    this.packets.packetsReceived += 100;
    this.packets.packetsLost += this.lossPerSample;
    return new Map([['packets', { ...this.packets }]]);
  }
  close() {
    this.connectionState = 'closed';
    for (const { receiver } of this.transceivers) receiver.track.release();
  }

  become(state: string) {
    this.connectionState = state;
    this.listeners.get('connectionstatechange')?.({});
  }
  sentKinds = () => this.transceivers.flatMap(({ sender }) => sender.track?.kind ?? []);
}

export const RTCView = View;

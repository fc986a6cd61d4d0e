// react-native-webrtc follows the browser's API, and is given its types so that calls are written once.
import * as native from 'react-native-webrtc';

export const PeerConnection = native.RTCPeerConnection as unknown as typeof RTCPeerConnection;

const streams = new WeakMap<MediaStreamTrack, native.MediaStream>();

export function canCapture(): boolean {
  return true;
}

/** Opens the one device that the constraints name. */
export async function openTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
  const stream = await native.mediaDevices.getUserMedia(
    constraints as Parameters<typeof native.mediaDevices.getUserMedia>[0],
  );
  const [track] = stream.getTracks();
  stream.release(false);
  return track as unknown as MediaStreamTrack;
}

/** The native view shows a stream, so each track gets one that lasts until `closeTrack`. */
export function streamUrlOf(track: MediaStreamTrack): string {
  const stream =
    streams.get(track) ?? new native.MediaStream([track as unknown as native.MediaStreamTrack]);
  streams.set(track, stream);
  return stream.toURL();
}

/** On a phone, a track that is only stopped keeps its hold on the device. */
export function closeTrack(track: MediaStreamTrack): void {
  // The stream goes first: Android crashes on releasing one whose track is already gone.
  streams.get(track)?.release(false);
  streams.delete(track);
  track.stop();
  (track as unknown as native.MediaStreamTrack).release();
}

// react-native-webrtc follows the browser's API, and is given its types so that calls are written once.
import * as native from 'react-native-webrtc';

export const PeerConnection = native.RTCPeerConnection as unknown as typeof RTCPeerConnection;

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

/** On a phone, a track that is only stopped keeps its hold on the device. */
export function closeTrack(track: MediaStreamTrack): void {
  track.stop();
  (track as unknown as native.MediaStreamTrack).release();
}

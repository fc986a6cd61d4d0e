export const PeerConnection = globalThis.RTCPeerConnection;

/** Browsers give a camera only to https and loopback pages. */
export function canCapture(): boolean {
  return 'mediaDevices' in navigator;
}

export async function openTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
  const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
  return track as MediaStreamTrack;
}

export function closeTrack(track: MediaStreamTrack): void {
  track.stop();
}

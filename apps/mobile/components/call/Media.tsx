import { useEffect, useState, type ReactElement } from 'react';
import { RTCView } from 'react-native-webrtc';
import { streamUrlOf } from '@/lib/webrtc';
import type { PictureProps, SoundProps } from './media-props';

// Without an explicit size, the native view is laid out with no height.
const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function Picture({ track, fit, mirror, onTop, testID }: PictureProps): ReactElement {
  const [streamURL, setStreamURL] = useState<string>();
  useEffect(() => setStreamURL(streamUrlOf(track)), [track]);
  return (
    <RTCView
      testID={testID}
      streamURL={streamURL}
      objectFit={fit}
      mirror={mirror}
      zOrder={onTop ? 1 : 0}
      style={FILL}
    />
  );
}

/** A phone plays the sound that it receives by itself. */
export function Sound(_props: SoundProps): null {
  return null;
}

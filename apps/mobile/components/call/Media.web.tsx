import { useCallback, type ReactElement, type RefCallback } from 'react';
import type { PictureProps, SoundProps } from './media-props';

function usePlayer(track: MediaStreamTrack): RefCallback<HTMLMediaElement> {
  return useCallback(
    (element) => {
      if (element) element.srcObject = new MediaStream([track]);
    },
    [track],
  );
}

export function Picture({ track, fit, mirror, testID }: PictureProps): ReactElement {
  const size = { position: 'absolute', width: '100%', height: '100%' } as const;
  return (
    <video
      ref={usePlayer(track)}
      data-testid={testID}
      aria-hidden
      autoPlay
      playsInline
      muted
      style={{ ...size, objectFit: fit, borderRadius: 12, scale: mirror ? '-1 1' : undefined }}
    />
  );
}

export function Sound({ track }: SoundProps): ReactElement {
  return <audio ref={usePlayer(track)} autoPlay />;
}

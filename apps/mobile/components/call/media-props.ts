export interface PictureProps {
  track: MediaStreamTrack;
  fit: 'cover' | 'contain';
  mirror?: boolean;
  /** It lies over another picture. */
  onTop?: boolean;
  testID: string;
}

export interface SoundProps {
  track: MediaStreamTrack;
}

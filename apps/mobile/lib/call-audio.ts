import InCallManager from 'react-native-incall-manager';

export const hasSpeakerChoice: boolean = true;

/** Takes the phone's audio for a call, on the loudspeaker or a headset, until the result is called. */
export function holdCallAudio(): () => void {
  InCallManager.start({ media: 'video' });
  return () => InCallManager.stop();
}

export function setLoudspeaker(on: boolean): void {
  InCallManager.setForceSpeakerphoneOn(on);
}

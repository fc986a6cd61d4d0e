// A browser plays through the system's own choice of output.
export const hasSpeakerChoice = false;

export function holdCallAudio(): () => void {
  return () => undefined;
}

export function setLoudspeaker(): void {}

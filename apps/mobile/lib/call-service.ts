/** What keeps one call going while the app is in the background. */
export interface CallService {
  /** Only in the foreground, and with the microphone open. A repeat does nothing. */
  start(): void;
  stop(): void;
}

/** Only Android needs one: iOS has its background mode for audio, and a hidden tab keeps its call. */
export function createCallService(): CallService {
  return { start() {}, stop() {} };
}

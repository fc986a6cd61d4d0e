import { usePreventScreenCapture } from 'expo-screen-capture';

/** Keeps the screen out of screenshots and recordings while the caller is mounted. */
export function useCaptureBlocked(): void {
  usePreventScreenCapture();
}

import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect } from 'react';

// Screens in a stack overlap. The library's own hook lifts the block when the first of them closes,
// and with a key for each it would wrap the iOS window twice.
let holders = 0;

/**
 * Keeps the screen out of screenshots and recordings while the caller is mounted. Call it above any
 * sheet: on Android a sheet is a window of its own, which copies the block only as it opens.
 */
export function useCaptureBlocked(): void {
  useEffect(() => {
    if (holders++ === 0) void preventScreenCaptureAsync();
    return () => {
      if (--holders === 0) void allowScreenCaptureAsync();
    };
  }, []);
}

// Stands in for expo-screen-capture's native module. The library's own JavaScript runs above it.
export const capture = { isBlocked: false };

export const nativeScreenCapture = {
  preventScreenCapture: async () => void (capture.isBlocked = true),
  allowScreenCapture: async () => void (capture.isBlocked = false),
};

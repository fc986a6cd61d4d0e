/** A page cannot stop a browser from taking its picture. */
export function useCaptureBlocked(): void {}

import type { LinkSample } from '@/lib/peer-connection';

/** Samples are a second apart. Judging five at a time keeps one hiccup from raising the warning. */
export const SAMPLES_JUDGED = 5;
const MAX_LOSS = 0.08;
const MAX_ROUND_TRIP_SECONDS = 0.8;

/** Whether the latest samples, earliest first, show a link too poor to carry a picture well. */
export function isWeak(samples: LinkSample[]): boolean {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || samples.length < SAMPLES_JUDGED) return false;
  const lost = last.packetsLost - first.packetsLost;
  const received = last.packetsReceived - first.packetsReceived;
  return (
    lost > MAX_LOSS * (lost + received) ||
    samples.every(({ roundTripSeconds }) => roundTripSeconds > MAX_ROUND_TRIP_SECONDS)
  );
}

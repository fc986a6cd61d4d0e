import { dayOf, SECOND_MS } from '@portal/contract';
import { useEffect, useState } from 'react';
import { createSignal } from './signal';

/** How far the server's clock is ahead of the phone's. */
const leadMs = createSignal(0);

export function setServerTime(now: string): void {
  leadMs.set(Date.parse(now) - Date.now());
}

export function serverNow(): Date {
  return new Date(Date.now() + leadMs.get());
}

/** The server's time, renewed at the given interval. */
export function useNow(everyMs: number = 30 * SECOND_MS): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const unsubscribe = leadMs.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}

/** Today in Yerevan, as `YYYY-MM-DD`. */
export function useToday(): string {
  return dayOf(useNow());
}

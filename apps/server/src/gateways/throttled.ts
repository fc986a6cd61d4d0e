import { after, HOUR_MS, SECOND_MS } from '@portal/contract';
import type { IncomingHttpHeaders } from 'node:http';
import { Outage } from '../platform/errors';

const DEFAULT_PAUSE_MS = 30 * SECOND_MS;
/** One wrong header must not cut the portal off for days. */
const LONGEST_PAUSE_MS = HOUR_MS;

/** `Retry-After` is a number of seconds or a date. */
function retryAfterMs(header: string): number {
  return /^\d+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - Date.now();
}

/** `RateLimit` gives each quota's remainder (`r`) and seconds to its reset (`t`). The emptiest counts. */
function quotaResetMs(header: string): number {
  const quotas = header.split(',').map((quota) => ({
    left: Number(/;\s*r=(\d+)/.exec(quota)?.[1] ?? 0),
    resetMs: Number(/;\s*t=(\d+)/.exec(quota)?.[1]) * SECOND_MS,
  }));
  return quotas.sort((a, b) => a.left - b.left || b.resetMs - a.resetMs)[0]?.resetMs ?? NaN;
}

/** An outside system answered 429, and wants no calls before `until`. */
export class Throttled extends Outage {
  readonly until: Date;

  constructor(system: Outage['system'], headers: IncomingHttpHeaders) {
    super(system, 'status 429');
    const named = [
      retryAfterMs(String(headers['retry-after'])),
      quotaResetMs(String(headers.ratelimit)),
    ].find((ms) => ms > 0);
    this.until = after(new Date(), Math.min(named ?? DEFAULT_PAUSE_MS, LONGEST_PAUSE_MS));
  }
}

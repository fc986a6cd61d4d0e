import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { refreshOfferings } from './refresh-offerings';
import { sweepSlots } from './sweep-slots';
import { syncDirectory } from './sync';

export const directoryFeature: Feature = {
  recurring: [
    { name: 'directory.sync', everyMs: MINUTE_MS, run: syncDirectory },
    // Its own job, since bookings and the clock move on while the national system is down.
    { name: 'directory.refreshOfferings', everyMs: 20 * SECOND_MS, run: refreshOfferings },
    { name: 'directory.sweepSlots', everyMs: HOUR_MS, run: sweepSlots },
  ],
};

import { MINUTE_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { sweepEndedAssociations } from './associations';
import { owedRefreshes } from './refresh';

export const peopleFeature: Feature = {
  owed: [owedRefreshes],
  schedules: [
    { name: 'people.sweep', everyMs: MINUTE_MS, lane: 'local', run: sweepEndedAssociations },
  ],
};

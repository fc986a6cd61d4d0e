import { MINUTE_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { sweepEndedAssociations } from './associations';

export const peopleFeature: Feature = {
  schedules: [
    { name: 'people.sweep', everyMs: MINUTE_MS, lane: 'local', run: sweepEndedAssociations },
  ],
};

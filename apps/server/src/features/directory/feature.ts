import { api, HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { listProviders } from './list-providers';
import { listSlots } from './list-slots';
import { listSpecialties } from './list-specialties';
import { refreshOfferings } from './offerings';
import { readPhysician } from './read-physician';
import { readProvider } from './read-provider';
import { comparisonAge, comparisonSchedules } from './sync/compare';
import { feedSchedules } from './sync/feeds';
import { feedAge } from './sync/follow';
import { reviewPosts } from './sync/store-doctors';
import { sweepSlots } from './sync/sweep-slots';

export const directoryFeature: Feature = {
  routes: [
    route(api.listSlots, ({ db }, { query }) => listSlots(db, query)),
    route(api.listProviders, ({ db }, call) => listProviders(db, call)),
    route(api.readProvider, ({ db }, call) => readProvider(db, call)),
    route(api.listSpecialties, ({ db }, { query }) => listSpecialties(db, query.serviceType)),
    route(api.readPhysician, (context, { caller, params }) =>
      readPhysician(context, caller, params.id),
    ),
  ],
  schedules: [
    ...feedSchedules,
    ...comparisonSchedules,
    // The rest are local, since bookings and the clock move on while the national system is down.
    { name: 'directory.reviewPosts', everyMs: MINUTE_MS, lane: 'local', run: reviewPosts },
    {
      name: 'directory.refreshOfferings',
      everyMs: 20 * SECOND_MS,
      lane: 'local',
      run: refreshOfferings,
    },
    { name: 'directory.sweepSlots', everyMs: HOUR_MS, lane: 'local', run: sweepSlots },
  ],
  gauges: [feedAge, comparisonAge],
};

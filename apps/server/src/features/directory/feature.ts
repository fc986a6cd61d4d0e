import { api, HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { listProviders } from './list-providers';
import { listSlots } from './list-slots';
import { listSpecialties } from './list-specialties';
import { readPhysician } from './read-physician';
import { readProvider } from './read-provider';
import { refreshOfferings } from './refresh-offerings';
import { sweepSlots } from './sweep-slots';
import { syncDirectory } from './sync';

export const directoryFeature: Feature = {
  routes: [
    route(api.listSlots, ({ db }, { query }) => listSlots(db, query)),
    route(api.listProviders, ({ db }, { query }) => listProviders(db, query)),
    route(api.readProvider, ({ db }, call) => readProvider(db, call)),
    route(api.listSpecialties, ({ db }, { query }) => listSpecialties(db, query.serviceType)),
    route(api.readPhysician, (context, { caller, params }) =>
      readPhysician(context, caller, params.id),
    ),
  ],
  schedules: [
    { name: 'directory.sync', everyMs: MINUTE_MS, lane: 'ehealth', run: syncDirectory },
    // Its own job, since bookings and the clock move on while the national system is down.
    {
      name: 'directory.refreshOfferings',
      everyMs: 20 * SECOND_MS,
      lane: 'local',
      run: refreshOfferings,
    },
    { name: 'directory.sweepSlots', everyMs: HOUR_MS, lane: 'local', run: sweepSlots },
  ],
};

import type { Feature } from '../../platform/feature';
import { complaintRoutes } from './complaints/routes';
import { announceResultsJob } from './covid/announce-results';
import { covidRoutes } from './covid/routes';
import { recordRoutes } from './summary/routes';

export const recordsFeature: Feature = {
  routes: [...recordRoutes, ...complaintRoutes, ...covidRoutes],
  schedules: [announceResultsJob],
};

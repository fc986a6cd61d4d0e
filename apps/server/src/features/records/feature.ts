import type { Feature } from '../../platform/feature';
import { complaintRoutes } from './complaints/routes';
import { recordRoutes } from './summary/routes';

export const recordsFeature: Feature = {
  routes: [...recordRoutes, ...complaintRoutes],
};

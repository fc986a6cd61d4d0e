import type { Route } from '../../../platform/route';

export const complaintRoutes: Route[] = [];

import { api, MINUTE_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { deleteAbandonedAccounts, dueErasures } from './erase';
import { requestDeletion, withdrawDeletion } from './request';

export const erasureFeature: Feature = {
  routes: [
    route(api.requestDeletion, (context, { caller }) => requestDeletion(context, caller)),
    route(api.withdrawDeletion, (context, { caller }) => withdrawDeletion(context, caller)),
  ],
  owed: [dueErasures],
  schedules: [
    { name: 'erasure.sweep', everyMs: 10 * MINUTE_MS, lane: 'local', run: deleteAbandonedAccounts },
  ],
};

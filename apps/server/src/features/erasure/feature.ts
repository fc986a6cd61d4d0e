import { api, MINUTE_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/route';
import { deleteAbandonedAccounts, erase, type Erasure } from './erase';
import { requestDeletion, withdrawDeletion } from './request';

declare module '../../platform/jobs' {
  interface JobPayloads {
    'erasure.erase': Erasure;
  }
}

export const erasureFeature: Feature = {
  routes: [
    route(api.requestDeletion, (context, { caller }) => requestDeletion(context, caller)),
    route(api.withdrawDeletion, (context, { caller }) => withdrawDeletion(context, caller)),
  ],
  jobs: { 'erasure.erase': erase },
  recurring: [{ name: 'erasure.sweep', everyMs: 10 * MINUTE_MS, run: deleteAbandonedAccounts }],
};

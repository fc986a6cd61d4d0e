import { api } from '@portal/contract';
import { portalApi } from './api';
import { read, write } from './endpoints';

export const {
  useHelpQuery,
  useVisitProblemQuery,
  useSendVisitProblemMutation,
  useAccessProblemQuery,
  useSendAccessProblemMutation,
} = portalApi.injectEndpoints({
  endpoints: (build) => ({
    help: read(build, api.readHelp, { tags: [], keep: true }),
    // A problem is closed with a notice, and can first be sent when its visit changes.
    visitProblem: read(build, api.readVisitProblem, { tags: ['problem', 'notification', 'visit'] }),
    sendVisitProblem: write(build, api.sendVisitProblem, { changes: ['problem'] }),
    accessProblem: read(build, api.readAccessProblem, { tags: ['problem', 'notification'] }),
    sendAccessProblem: write(build, api.sendAccessProblem, { changes: ['problem'] }),
  }),
});

import { api } from '@portal/contract';
import { portalApi } from './api';
import { read, write } from './endpoints';

export const { useComplaintQuery, useSuggestedTermsQuery, useSaveComplaintMutation } =
  portalApi.injectEndpoints({
    endpoints: (build) => ({
      complaint: read(build, api.readComplaint, { tags: [], keepUnusedDataFor: 0 }),
      suggestedTerms: read(build, api.suggestTerms, { tags: [], keepUnusedDataFor: 0 }),
      saveComplaint: write(build, api.saveComplaint, { changes: ['visit'] }),
    }),
  });

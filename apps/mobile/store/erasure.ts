import { api } from '@portal/contract';
import { portalApi } from './api';
import { write } from './endpoints';

export const { useRequestDeletionMutation, useWithdrawDeletionMutation } =
  portalApi.injectEndpoints({
    endpoints: (build) => ({
      requestDeletion: write(build, api.requestDeletion, { changes: ['me'] }),
      withdrawDeletion: write(build, api.withdrawDeletion, { changes: ['me'] }),
    }),
  });

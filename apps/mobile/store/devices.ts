import { api } from '@portal/contract';
import { portalApi } from './api';
import { readPages, write } from './endpoints';

export const { useDevicesInfiniteQuery, useSignOutDeviceMutation, useSignOutOthersMutation } =
  portalApi.injectEndpoints({
    endpoints: (build) => ({
      devices: readPages(build, api.listDevices, { tags: ['me'] }),
      signOutDevice: write(build, api.signOutDevice, { changes: ['me'] }),
      signOutOthers: write(build, api.signOutOthers, { changes: ['me'] }),
    }),
  });

export const ALL_DEVICES = { query: {} };

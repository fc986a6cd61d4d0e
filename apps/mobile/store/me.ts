import { api } from '@portal/contract';
import { portalApi } from './api';
import { read, write } from './endpoints';

export const meApi = portalApi.injectEndpoints({
  endpoints: (build) => ({
    me: read(build, api.getMe, { tags: ['me'] }),
    updateMe: write(build, api.updateMe, { changes: [] }),
    sendCode: write(build, api.sendCode, { changes: [] }),
    verifyCode: write(build, api.verifyCode, { changes: [] }),
    identify: write(build, api.identify, { changes: ['me'] }),
  }),
});

export const {
  useMeQuery,
  useUpdateMeMutation,
  useSendCodeMutation,
  useVerifyCodeMutation,
  useIdentifyMutation,
} = meApi;

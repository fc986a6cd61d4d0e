import { api, DEFAULT_PAGE_SIZE, MINUTE_MS } from '@portal/contract';
import { Refusal } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { addressOf, limitCall } from '../../platform/http/limits';
import { bearerToken, route, routeWithToken } from '../../platform/http/route';
import { accountSms } from './announce';
import { authenticate } from './authenticate';
import { identify } from './identify';
import { listDevices } from './list-devices';
import { getMe, updateMe } from './me';
import { deviceOf, refresh } from './refresh';
import { refreshCookie } from './refresh-cookie';
import { sendCode } from './send-code';
import { signOut, signOutDevice, signOutOthers } from './sign-out';
import { deleteSpentRows, reviewLink, unlinkLapsedAccounts } from './sweeps';
import { verifyCode } from './verify-code';

export const accountsFeature: Feature = {
  routes: [
    route(api.sendCode, (context, { body, language, request }) =>
      sendCode(context, { phone: body.phone, address: addressOf(request), language }),
    ),
    route(api.verifyCode, async (context, call) => {
      const kind = call.body.deviceKind ?? (call.body.cookie ? 'browser' : 'unknown');
      const signIn = await verifyCode(context, { ...call.body, kind }, call.language);
      return call.body.cookie ? refreshCookie(context, call).keep(signIn) : signIn;
    }),
    routeWithToken(api.refresh, async (context, call) => {
      const cookie = refreshCookie(context, call);
      const token = call.body.refreshToken || cookie.value;
      const device = await deviceOf(context, token);
      limitCall(call.request, device?.deviceId);
      if (!token || !device) throw new Refusal('unauthorized');
      const signIn = await refresh(context, device, token);
      return call.body.refreshToken ? signIn : cookie.keep(signIn);
    }),
    routeWithToken(api.signOut, async (context, call) => {
      const cookie = refreshCookie(context, call);
      const accessToken = bearerToken(call.request);
      // Either token names the device. One that names none has nothing left to end.
      const device =
        (await deviceOf(context, call.body.refreshToken ?? cookie.value)) ??
        (accessToken ? await authenticate(context, accessToken) : null);
      limitCall(call.request, device?.deviceId);
      if (device) await signOut(context, device);
      if (cookie.value) cookie.clear();
    }),
    route(api.identify, (context, { caller, body }) => identify(context, caller, body)),
    route(api.getMe, (context, { caller }) => getMe(context, caller)),
    route(api.updateMe, (context, { caller, body }) => updateMe(context, caller, body)),
    route(api.listDevices, (context, { caller, query }) => listDevices(context, caller, query)),
    route(api.signOutDevice, (context, { caller, params }) =>
      signOutDevice(context, caller, params.id),
    ),
    route(api.signOutOthers, async (context, { caller }) => {
      await signOutOthers(context, caller);
      return listDevices(context, caller, { limit: DEFAULT_PAGE_SIZE });
    }),
  ],
  jobs: { 'accounts.reviewLink': reviewLink },
  owed: [accountSms.delivery],
  schedules: [
    { name: 'accounts.unlinkLapsed', everyMs: MINUTE_MS, lane: 'local', run: unlinkLapsedAccounts },
    {
      name: 'accounts.deleteSpentRows',
      everyMs: 10 * MINUTE_MS,
      lane: 'local',
      run: deleteSpentRows,
    },
  ],
};

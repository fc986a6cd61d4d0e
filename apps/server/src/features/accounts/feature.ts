import { normalizeIP } from '@fastify/rate-limit';
import { api, DEFAULT_PAGE_SIZE, MINUTE_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { bearerToken, route } from '../../platform/http/route';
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
      sendCode(context, { phone: body.phone, address: normalizeIP(request.ip), language }),
    ),
    route(api.verifyCode, async (context, call) => {
      const kind = call.body.deviceKind ?? (call.body.cookie ? 'browser' : 'unknown');
      const signIn = await verifyCode(context, { ...call.body, kind }, call.language);
      return call.body.cookie ? refreshCookie(context, call).keep(signIn) : signIn;
    }),
    route(api.refresh, async (context, call) => {
      if (call.body.refreshToken) return refresh(context, call.body.refreshToken);
      const cookie = refreshCookie(context, call);
      return cookie.keep(await refresh(context, cookie.value));
    }),
    route(api.signOut, async (context, call) => {
      const cookie = refreshCookie(context, call);
      const refreshToken = call.body.refreshToken ?? cookie.value;
      const accessToken = bearerToken(call.request);
      // Either token names the device. One that names none has nothing left to end.
      const device =
        (refreshToken && (await deviceOf(context, refreshToken))) ||
        (accessToken && (await authenticate(context, accessToken)));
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

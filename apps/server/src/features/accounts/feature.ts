import { normalizeIP } from '@fastify/rate-limit';
import { api, MINUTE_MS } from '@portal/contract';
import type { Feature } from '../../platform/feature';
import { bearerToken, route } from '../../platform/http/route';
import { accountSms } from './announce';
import { identify } from './identify';
import { getMe, updateMe } from './me';
import { refresh } from './refresh';
import { refreshCookie } from './refresh-cookie';
import { sendCode } from './send-code';
import { signOut } from './sign-out';
import { deleteSpentRows, reviewLink, unlinkLapsedAccounts } from './sweeps';
import { verifyCode } from './verify-code';

export const accountsFeature: Feature = {
  routes: [
    route(api.sendCode, (context, { body, language, request }) =>
      sendCode(context, { phone: body.phone, address: normalizeIP(request.ip), language }),
    ),
    route(api.verifyCode, async (context, call) => {
      const signIn = await verifyCode(context, call.body, call.language);
      return call.body.cookie ? refreshCookie(context, call).keep(signIn) : signIn;
    }),
    route(api.refresh, async (context, call) => {
      if (call.body.refreshToken) return refresh(context, call.body.refreshToken);
      const cookie = refreshCookie(context, call);
      return cookie.keep(await refresh(context, cookie.value));
    }),
    route(api.signOut, async (context, call) => {
      const cookie = refreshCookie(context, call);
      await signOut(context, call.body.refreshToken ?? cookie.value, bearerToken(call.request));
      if (cookie.value) cookie.clear();
    }),
    route(api.identify, (context, { caller, body }) => identify(context, caller, body)),
    route(api.getMe, (context, { caller }) => getMe(context, caller)),
    route(api.updateMe, (context, { caller, body }) => updateMe(context, caller, body)),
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

import { expect, type APIRequestContext } from '@playwright/test';
import { lastCode } from '@portal/sandbox/signed-in-client';
import type { SmsCentre } from '@portal/sandbox/sms-centre';

/** Signs a browser in through the API, which leaves it the cookie that the app starts from. */
export async function signInBrowser(request: APIRequestContext, sms: SmsCentre, phone: string) {
  await expect(await request.post('/api/auth/otp', { data: { phone } })).toBeOK();
  const data = { phone, code: lastCode(sms, phone), cookie: true };
  await expect(await request.post('/api/auth/verify', { data })).toBeOK();
}

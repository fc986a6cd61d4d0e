import { setTimeout } from 'node:timers/promises';
import { Outage } from '../../platform/errors';
import { callGateway, post } from './call';
import { ThreeDSecureReply, type BindingReply } from './replies';
import type { IssuerForm, SavedCardCharge } from './types';

const POLL_MS = 250;
/**
 * The bank waits only 10 seconds for all the side calls, so one that hangs is given up early enough
 * to retry.
 */
const SIDE_CALL_TIMEOUT_MS = 3000;
/** Resolves to `/api/v1/client` from the gateway's base address, which ends in `/payment/rest/`. */
const CLIENT_INFO_ADDRESS = '../../api/v1/client';

export function challengeOf(reply: BindingReply, bankOrderId: string): IssuerForm | null {
  const { acsUrl: url, cReq, paReq, termUrl } = reply;
  if (url && cReq) return { url, fields: { creq: cReq } };
  if (url && paReq && termUrl) {
    return { url, fields: { PaReq: paReq, MD: bankOrderId, TermUrl: termUrl } };
  }
  return null;
}

/** The fields of the merchant manual's example. What the payer's app did not say is left out. */
function clientInfoOf({ device, language }: SavedCardCharge): string {
  return JSON.stringify({
    userAgent: device?.userAgent ?? 'unknown',
    browserAcceptHeader: device?.accept ?? '*/*',
    browserLanguage: language,
    browserTimeZoneOffset: device?.timeZoneOffset,
    screenWidth: device?.screenWidth,
    screenHeight: device?.screenHeight,
    colorDepth: '24',
    javaEnabled: false,
    mobile: true,
  });
}

/**
 * Sends the bank a description of the payer's device. Returns false while the bank is not ready for
 * it.
 */
async function tryToDescribe(baseUrl: string, charge: SavedCardCharge): Promise<boolean> {
  const asked = await callGateway(
    baseUrl,
    'threeds2/getUrls.do',
    ThreeDSecureReply,
    { mdOrder: charge.bankOrderId },
    SIDE_CALL_TIMEOUT_MS,
  );
  const { threeDSServerTransID, threeDSMethodURL: url, threeDSMethodDataPacked: data } = asked;
  if (!asked.completed || !threeDSServerTransID) return asked.completed;
  const fields = { threeDSServerTransID, clientInfo: clientInfoOf(charge) };
  await post(baseUrl, CLIENT_INFO_ADDRESS, fields, SIDE_CALL_TIMEOUT_MS);
  if (url && data) await charge.onDeviceCheck({ url, fields: { threeDSMethodData: data } });
  return true;
}

/**
 * Makes the side calls of 3-D Secure 2, which the bank expects while the charge's request is still
 * open. It stops once that request is `answered`. A side call that fails is retried, and never
 * fails the charge.
 */
export async function describeDevice(
  baseUrl: string,
  charge: SavedCardCharge,
  answered: AbortSignal,
): Promise<void> {
  for (;;) {
    await setTimeout(POLL_MS, undefined, { signal: answered }).catch(() => undefined);
    if (answered.aborted) return;
    try {
      if (await tryToDescribe(baseUrl, charge)) return;
    } catch (error) {
      if (!(error instanceof Outage)) throw error;
    }
  }
}

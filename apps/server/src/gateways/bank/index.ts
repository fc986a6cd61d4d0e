import { MINUTE_MS, SECOND_MS } from '@portal/contract';
import type { z } from 'zod';
import { Outage } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import { callOutside, parseReply } from '../http';
import { AMD, LUMA_PER_AMD, toOrderStatus } from './order-status';
import { BindingReply, PlainReply, RegisterReply, StatusReply } from './replies';
import { ORDER_LIFE_MS, type BankGateway, type Challenge, type OrderRef } from './types';

export * from './types';

export const CALL_TIMEOUT_MS = 20 * SECOND_MS;
/** The bank answers this call only after the card's issuer has. */
export const CHARGE_TIMEOUT_MS = MINUTE_MS;

const NUMBER_USED = 1;
const NOT_FOUND = 2;
const SYSTEM_ERROR = 7;

/** The bank allows 32 characters. */
const numberOf = (order: OrderRef): string => order.id.replaceAll('-', '');
const lumaOf = (amountAmd: number): string => String(Math.round(amountAmd * LUMA_PER_AMD));

function challengeOf(reply: BindingReply, bankOrderId: string): Challenge | null {
  const { acsUrl: url, cReq, paReq, termUrl } = reply;
  if (url && cReq) return { url, fields: { creq: cReq } };
  if (url && paReq && termUrl) {
    return { url, fields: { PaReq: paReq, MD: bankOrderId, TermUrl: termUrl } };
  }
  return null;
}

/** ArCa's iPay gateway. It never calls back, so every result comes from `readStatus`. */
export function createBankGateway(settings: Settings['bank']): BankGateway {
  const baseUrl = settings.baseUrl.replace(/\/?$/, '/');
  const mainLogin = { userName: settings.userName, password: settings.password };
  const bindingLogin = { userName: settings.bindingUserName, password: settings.bindingPassword };
  const loginFor = (order: OrderRef): typeof mainLogin =>
    order.withSavedCard ? bindingLogin : mainLogin;

  async function call<Reply>(
    name: string,
    schema: z.ZodType<Reply>,
    fields: Record<string, string>,
    timeoutMs = CALL_TIMEOUT_MS,
  ): Promise<Reply> {
    const body = new URLSearchParams(fields);
    const answer = await callOutside('bank', baseUrl + name, { method: 'POST', body, timeoutMs });
    if (answer.status !== 200) throw new Outage('bank', `${name}: status ${answer.status}`);
    const reply = schema.safeParse(parseReply('bank', answer.text));
    if (!reply.success) throw new Outage('bank', `${name}: a malformed reply`);
    return reply.data;
  }

  return {
    async register(order) {
      const { errorCode, orderId, formUrl } = await call('register.do', RegisterReply, {
        ...loginFor(order),
        orderNumber: numberOf(order),
        amount: lumaOf(order.amountAmd),
        currency: AMD,
        returnUrl: order.returnUrl,
        failUrl: order.returnUrl,
        // It reaches card statements, so it names no service, doctor or patient.
        description: 'eHealth portal',
        language: order.language,
        pageView: 'MOBILE',
        clientId: order.clientId,
        jsonParams: JSON.stringify({ FORCE_3DS2: 'true' }),
        sessionTimeoutSecs: String(ORDER_LIFE_MS / SECOND_MS),
      });
      if (errorCode === NUMBER_USED) return null;
      if (errorCode || !orderId || !formUrl) throw new Outage('bank', `register: ${errorCode}`);
      return { bankOrderId: orderId, pageUrl: formUrl };
    },

    async chargeSavedCard(bankOrderId, token, language) {
      const fields = { ...bindingLogin, mdOrder: bankOrderId, bindingId: token, language };
      const reply = await call('paymentOrderBinding.do', BindingReply, fields, CHARGE_TIMEOUT_MS);
      const challenge = challengeOf(reply, bankOrderId);
      if (challenge) return { kind: 'challenge', challenge };
      const code = reply.success || reply.errorCode;
      if (code === SYSTEM_ERROR) throw new Outage('bank', `charge: ${code}`);
      return { kind: code ? 'refused' : 'processed' };
    },

    async readStatus(order) {
      // By our number, which is known even when the reply to `register` was lost.
      const orderNumber = numberOf(order);
      const fields = { ...loginFor(order), orderNumber, language: 'en' };
      const reply = await call('getOrderStatusExtended.do', StatusReply, fields);
      return toOrderStatus(reply, orderNumber);
    },

    async refund(order, bankOrderId, amountAmd) {
      const fields = { ...loginFor(order), orderId: bankOrderId, amount: lumaOf(amountAmd) };
      const { errorCode } = await call('refund.do', PlainReply, fields);
      if (errorCode) throw new Outage('bank', `refund: ${errorCode}`);
    },

    async forgetCard(token) {
      const fields = { ...bindingLogin, bindingId: token };
      const { errorCode } = await call('unBindCard.do', PlainReply, fields);
      if (errorCode && errorCode !== NOT_FOUND) throw new Outage('bank', `unbind: ${errorCode}`);
    },
  };
}

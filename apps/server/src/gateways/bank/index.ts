import { MINUTE_MS, SECOND_MS } from '@portal/contract';
import { Outage } from '../../platform/errors';
import type { Settings } from '../../platform/config/settings';
import { callGateway } from './call';
import { AMD, LUMA_PER_AMD, toOrderStatus } from './order-status';
import { BindingReply, PlainReply, RegisterReply, StatusReply } from './replies';
import { challengeOf, describeDevice } from './three-d-secure';
import { ORDER_LIFE_MS, type BankGateway, type OrderRef } from './types';

export { CALL_TIMEOUT_MS } from './call';
export * from './types';

/** The bank answers this call only after the card's issuer has. */
export const CHARGE_TIMEOUT_MS = MINUTE_MS;

const NUMBER_USED = 1;
const NOT_FOUND = 2;
const ACCESS_DENIED = 5;
const SYSTEM_ERROR = 7;

/** The order's id without its dashes, since the bank allows only 32 characters. */
export const orderNumberOf = (order: Pick<OrderRef, 'id'>): string => order.id.replaceAll('-', '');
const lumaOf = (amountAmd: number): string => String(Math.round(amountAmd * LUMA_PER_AMD));

/** ArCa's iPay gateway. It never calls back, so every result comes from `readStatus`. */
export function createBankGateway(settings: Settings['bank']): BankGateway {
  const { baseUrl } = settings;
  const mainLogin = { userName: settings.userName, password: settings.password };
  const bindingLogin = { userName: settings.bindingUserName, password: settings.bindingPassword };
  const loginFor = (order: OrderRef): typeof mainLogin =>
    order.withSavedCard ? bindingLogin : mainLogin;

  return {
    async register(order) {
      const { errorCode, orderId, formUrl } = await callGateway(
        baseUrl,
        'register.do',
        RegisterReply,
        {
          ...loginFor(order),
          orderNumber: orderNumberOf(order),
          amount: lumaOf(order.amountAmd),
          currency: AMD,
          returnUrl: order.returnUrl,
          failUrl: order.returnUrl,
          // The description appears on card statements, so it names no service, doctor or patient.
          description: 'eHealth portal',
          language: order.language,
          pageView: 'MOBILE',
          clientId: order.clientId,
          jsonParams: JSON.stringify({ FORCE_3DS2: 'true' }),
          sessionTimeoutSecs: String(ORDER_LIFE_MS / SECOND_MS),
        },
      );
      if (errorCode === NUMBER_USED) return null;
      if (errorCode || !orderId || !formUrl) throw new Outage('bank', `register: ${errorCode}`);
      return { bankOrderId: orderId, pageUrl: formUrl };
    },

    async chargeSavedCard(charge) {
      const { bankOrderId, token, language } = charge;
      const fields = { ...bindingLogin, mdOrder: bankOrderId, bindingId: token, language };
      const answered = new AbortController();
      const charging = callGateway(
        baseUrl,
        'paymentOrderBinding.do',
        BindingReply,
        fields,
        CHARGE_TIMEOUT_MS,
      ).finally(() => answered.abort());
      // Wait for the charge's answer even if the 3-D Secure side calls fail, since money may be
      // moving.
      const [, described] = await Promise.allSettled([
        charging,
        describeDevice(baseUrl, charge, answered.signal),
      ]);
      if (described.status === 'rejected') throw described.reason;

      const reply = await charging;
      const form = challengeOf(reply, bankOrderId);
      if (form) return { kind: 'challenge', form };
      const code = reply.success || reply.errorCode;
      if (code === SYSTEM_ERROR) throw new Outage('bank', `charge: ${code}`);
      if (code === ACCESS_DENIED) return { kind: 'login_refused' };
      return { kind: code ? 'refused' : 'processed' };
    },

    async readStatus(order) {
      // We ask by our own order number, which is known even when the reply to `register` was lost.
      const orderNumber = orderNumberOf(order);
      const fields = { ...loginFor(order), orderNumber, language: 'en' };
      const reply = await callGateway(baseUrl, 'getOrderStatusExtended.do', StatusReply, fields);
      return toOrderStatus(reply, orderNumber);
    },

    async refund(order, bankOrderId, amountAmd) {
      const fields = { ...loginFor(order), orderId: bankOrderId, amount: lumaOf(amountAmd) };
      const { errorCode } = await callGateway(baseUrl, 'refund.do', PlainReply, fields);
      if (errorCode) throw new Outage('bank', `refund: ${errorCode}`);
    },

    async forgetCard(token) {
      const fields = { ...bindingLogin, bindingId: token };
      const { errorCode } = await callGateway(baseUrl, 'unBindCard.do', PlainReply, fields);
      if (errorCode && errorCode !== NOT_FOUND) throw new Outage('bank', `unbind: ${errorCode}`);
    },
  };
}

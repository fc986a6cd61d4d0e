import formBody from '@fastify/formbody';
import { SECOND_MS } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Authentications } from './authentications';
import { Action, Status, type Binding, type Books, type Order } from './books';
import { challengeFor, deviceCheckFor, pageUrlOf, type PageOrigin } from './holder-pages';
import { testCards } from './test-cards';

export const API_PATH = '/sandbox/bank/payment/rest/';
const CLIENT_INFO_PATH = '/sandbox/bank/api/v1/client';

export const logins = {
  userName: 'portal',
  password: 'sandbox-bank-password',
  bindingUserName: 'portal-binding',
  bindingPassword: 'sandbox-binding-password',
};

const passwords = new Map([
  [logins.userName, logins.password],
  [logins.bindingUserName, logins.bindingPassword],
]);

const MAX_SESSION_SECONDS = 1200;
const ROUBLES = '643';
const CURRENCIES = ['051', ROUBLES, '840', '978'];

const Luma = z
  .string()
  .regex(/^[1-9]\d{0,11}$/)
  .transform(Number);

const Registration = z.object({
  orderNumber: z.string().min(1).max(32),
  amount: Luma,
  returnUrl: z.url({ protocol: /^https?$/ }).max(512),
  currency: z.string().default(ROUBLES),
  description: z
    .string()
    .regex(/^[^%+\r\n]{0,99}$/)
    .optional(),
  clientId: z.string().max(255).optional(),
  language: z.string().length(2).optional(),
  pageView: z.enum(['DESKTOP', 'MOBILE']).optional(),
  jsonParams: z.string().max(1024).optional(),
  sessionTimeoutSecs: z.coerce.number().positive().default(MAX_SESSION_SECONDS),
});

const ClientInfo = z.object({
  userAgent: z.string().min(1).max(2048),
  browserAcceptHeader: z.string().min(1).max(2048),
  browserLanguage: z.string().min(1).max(8),
});

type Fields = Record<string, string | undefined>;
type Posted = { Body: Fields | undefined };

/** Like the real bank, it sends some codes as text and some as numbers, always with HTTP 200. */
function refusal(code: number, errorMessage: string): object {
  return { errorCode: String(code), errorMessage, error: true };
}

const DONE = { errorCode: 0, error: false };

/** Version 01 of the reply, which says the least. Which one a merchant gets is the bank's setting. */
function describeOrder(order: Order, refunds: number[]): object {
  const { card, clientId, bindingId, approvalCode } = order;
  const digits = card && testCards[card.kind].replaceAll(' ', '');
  return {
    errorCode: '0',
    orderNumber: order.number,
    orderStatus: order.status,
    actionCode: order.actionCode,
    amount: order.amountLuma,
    currency: order.currency,
    date: order.registeredAt,
    attributes: [{ name: 'mdOrder', value: order.id }],
    cardAuthInfo: digits && {
      pan: `${digits.slice(0, 6)}**${digits.slice(-4)}`,
      expiration: card.expiration,
      approvalCode,
    },
    bindingInfo: { clientId, bindingId },
    refunds: refunds.map((amount) => ({ amount, actionCode: '000' })),
  };
}

/** The calls of ArCa's iPay that the portal makes. The bank never calls back. */
export async function merchantApi(
  app: FastifyInstance,
  books: Books,
  authentications: Authentications,
  pageOrigin: PageOrigin,
): Promise<void> {
  /** Each login sees only its own orders. */
  function ownOrder({ userName, orderId, mdOrder, orderNumber }: Fields): Order | undefined {
    const order =
      (orderId ?? mdOrder) ? books.order(orderId ?? mdOrder) : books.orderNumbered(orderNumber);
    return order?.login === userName ? order : undefined;
  }

  function register(fields: Fields): object {
    if (!fields.orderNumber || !fields.amount || !fields.returnUrl) {
      return refusal(4, 'A required field is missing');
    }
    const given = Registration.safeParse(fields).data;
    if (!given) return refusal(5, 'A field has a bad value');
    if (!CURRENCIES.includes(given.currency)) return refusal(3, 'Unknown currency');
    if (books.orderNumbered(given.orderNumber)) return refusal(1, 'The order number is in use');
    const order = books.register({
      number: given.orderNumber,
      login: String(fields.userName),
      amountLuma: given.amount,
      currency: given.currency,
      returnUrl: given.returnUrl,
      clientId: given.clientId,
      lapsesAt: Date.now() + Math.min(given.sessionTimeoutSecs, MAX_SESSION_SECONDS) * SECOND_MS,
    });
    return { ...DONE, orderId: order.id, formUrl: pageUrlOf(order, pageOrigin) };
  }

  /** A card with 3-D Secure is declined unless the merchant describes the device in time. */
  async function trySavedCard(order: Order, binding: Binding): Promise<Order> {
    const checksDevice = binding.kind === 'checksDevice';
    if (binding.kind !== 'secure' && !checksDevice)
      return books.tryCard(order, binding, binding.id);
    const { described, checked } = await authentications.run(order.id, checksDevice);
    const current = books.order(order.id) ?? order;
    if (current.status !== Status.registered) return current;
    if (!described) return books.decline(current, Action.notAuthenticated);
    return books.tryCard(current, binding, binding.id, !checked);
  }

  function describeAuthentication(orderId: string | undefined): object {
    const order = books.order(orderId);
    const authentication = order && authentications.of(order.id);
    if (!authentication) return { is3Ds2Eligible: false, completed: false };
    return {
      is3Ds2Eligible: true,
      completed: true,
      threeDSServerTransID: authentication.id,
      ...(authentication.checksDevice && deviceCheckFor(order, authentication.id, pageOrigin)),
    };
  }

  async function payWithBinding(fields: Fields): Promise<object> {
    const refused = (success: number, error: string): object => ({ success, error });
    if (fields.userName !== logins.bindingUserName) return refused(5, 'Access denied');
    const order = ownOrder(fields);
    if (order?.status !== Status.registered || authentications.of(order.id)) {
      return refused(2, 'Order not found');
    }
    const binding = books.bindings.get(fields.bindingId ?? '');
    if (!binding?.active || binding.clientId !== order.clientId) {
      return refused(2, 'Binding not found');
    }
    const tried = await trySavedCard(order, binding);
    // A decline is "processed" too.
    const next =
      tried.status === Status.verifying
        ? challengeFor(tried, pageOrigin)
        : { redirect: `${tried.returnUrl}?orderId=${tried.id}&password=${fields.password}` };
    return { success: 0, errorCode: 0, info: 'Processed', ...next };
  }

  const calls: Record<string, (fields: Fields) => object> = {
    'register.do': register,
    'paymentOrderBinding.do': payWithBinding,
    'getOrderStatusExtended.do': (fields) => {
      const order = ownOrder(fields);
      return order ? describeOrder(order, books.refundsOf(order.id)) : refusal(6, 'Unknown order');
    },
    'refund.do': (fields) => {
      const order = ownOrder({ ...fields, orderNumber: undefined });
      const amount = Luma.safeParse(fields.amount).data;
      if (!order) return refusal(6, 'Unknown order');
      if (!amount) return refusal(5, 'A bad amount');
      return books.refund(order, amount) ? DONE : refusal(7, 'The order does not hold that much');
    },
    'unBindCard.do': ({ bindingId = '' }) => {
      const binding = books.bindings.get(bindingId);
      if (!binding?.active) return refusal(2, 'Binding not found');
      books.unbind(binding);
      return DONE;
    },
  };

  await app.register(formBody);
  for (const [name, answer] of Object.entries(calls)) {
    app.post<Posted>(API_PATH + name, ({ body = {} }) => {
      const admitted = body.password && passwords.get(body.userName ?? '') === body.password;
      return admitted ? answer(body) : refusal(5, 'Access denied');
    });
  }
  // The side calls of 3-D Secure 2 take no login.
  app.post<Posted>(`${API_PATH}threeds2/getUrls.do`, ({ body }) =>
    describeAuthentication(body?.mdOrder),
  );
  app.post<Posted>(CLIENT_INFO_PATH, ({ body = {} }, reply) => {
    const accepted =
      ClientInfo.safeParse(JSON.parse(body.clientInfo ?? 'null')).success &&
      authentications.note(body.threeDSServerTransID ?? '', 'described');
    return reply.code(accepted ? 200 : 400).send();
  });
}

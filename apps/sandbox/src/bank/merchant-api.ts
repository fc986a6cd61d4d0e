import formBody from '@fastify/formbody';
import { SECOND_MS } from '@portal/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Status, type Books, type Order } from './books';
import { challengeFor, pageUrlOf, type PageOrigin } from './holder-pages';
import { testCards } from './test-cards';

export const API_PATH = '/sandbox/bank/payment/rest/';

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
  sessionTimeoutSecs: z.coerce.number().positive().default(MAX_SESSION_SECONDS),
});

type Fields = Record<string, string | undefined>;

/** Like the real bank, it sends some codes as text and some as numbers, always with HTTP 200. */
function refusal(code: number, errorMessage: string): object {
  return { errorCode: String(code), errorMessage, error: true };
}

const DONE = { errorCode: 0, error: false };

function describeOrder(order: Order): object {
  const { card, clientId, bindingId, approvalCode } = order;
  const digits = card && testCards[card.kind].replaceAll(' ', '');
  const charged = approvalCode !== undefined;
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
    paymentAmountInfo: {
      approvedAmount: charged ? order.amountLuma : 0,
      depositedAmount: charged ? order.amountLuma - order.refundedLuma : 0,
      refundedAmount: order.refundedLuma,
    },
  };
}

/** The calls of ArCa's iPay that the portal makes. The bank never calls back. */
export async function merchantApi(
  app: FastifyInstance,
  books: Books,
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

  function payWithBinding(fields: Fields): object {
    const refused = (success: number, error: string): object => ({ success, error });
    if (fields.userName !== logins.bindingUserName) return refused(5, 'Access denied');
    const order = ownOrder(fields);
    if (order?.status !== Status.registered) return refused(2, 'Order not found');
    const binding = books.bindings.get(fields.bindingId ?? '');
    if (!binding?.active || binding.clientId !== order.clientId) {
      return refused(2, 'Binding not found');
    }
    const tried = books.tryCard(order, binding, binding.id);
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
      return order ? describeOrder(order) : refusal(6, 'Unknown order');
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
    app.post<{ Body: Fields | undefined }>(API_PATH + name, ({ body = {} }) => {
      const admitted = body.password && passwords.get(body.userName ?? '') === body.password;
      return admitted ? answer(body) : refusal(5, 'Access denied');
    });
  }
}

import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Authentications } from './authentications';
import { Action, Status, type Books, type Order } from './books';
import { cardPage, unknownOrderPage, verificationPage } from './holder-html';
import { testCardOf } from './test-cards';

const CARD_PATH = '/sandbox/bank/pay/';
const ISSUER_PATH = '/sandbox/bank/issuer';
const DEVICE_CHECK_PATH = '/sandbox/bank/issuer/device';

/** The origin at which an order's pages are offered. */
export type PageOrigin = (order: Order) => string;

export function pageUrlOf(order: Order, originOf: PageOrigin): string {
  return originOf(order) + CARD_PATH + order.id;
}

const creqOf = (order: Order): string => Buffer.from(order.id).toString('base64url');

export function challengeFor(order: Order, originOf: PageOrigin): object {
  return { acsUrl: originOf(order) + ISSUER_PATH, cReq: creqOf(order) };
}

export function deviceCheckFor(
  order: Order,
  authenticationId: string,
  originOf: PageOrigin,
): object {
  return {
    threeDSMethodURL: originOf(order) + DEVICE_CHECK_PATH,
    threeDSMethodDataPacked: Buffer.from(authenticationId).toString('base64url'),
  };
}

const text = z.string().catch('');
const Posted = z.object({
  pan: text,
  expiry: text,
  cvc: text,
  creq: text,
  answer: text,
  threeDSMethodData: text,
});
type Posted = z.infer<typeof Posted>;

function tryTypedCard(books: Books, order: Order, { pan, expiry, cvc }: Posted): Order {
  const kind = testCardOf(pan);
  const [, month, year] = /^(0?[1-9]|1[0-2])\W*(?:20)?(\d\d)$/.exec(expiry.trim()) ?? [];
  if (!kind) return books.decline(order, Action.wrongNumber);
  if (!month || !/^\d{3,4}$/.test(cvc.trim())) return books.decline(order, Action.mistyped);
  return books.tryCard(order, { kind, expiration: `20${year}${month.padStart(2, '0')}` });
}

/** A declined order stays on its page, so the merchant hears of the decline only by asking. */
function show(reply: FastifyReply, order: Order | undefined): FastifyReply {
  void reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
  if (!order) return reply.code(404).send(unknownOrderPage);
  if (order.status === Status.registered) return reply.send(cardPage(order));
  if (order.status === Status.verifying) return reply.send(verificationPage(order, creqOf(order)));
  const back = new URL(order.returnUrl);
  back.searchParams.set('orderId', order.id);
  return reply.redirect(back.href, 303);
}

/** The pages of the bank and of the card's issuer. They need no script, so any policy lets them work. */
export async function holderPages(
  app: FastifyInstance,
  books: Books,
  authentications: Authentications,
): Promise<void> {
  function submit(order: Order | undefined, posted: Posted): Order | undefined {
    if (order?.status === Status.verifying && posted.answer) {
      return books.finishVerification(order, posted.answer === 'confirm');
    }
    const typedCard = order?.status === Status.registered && !posted.creq;
    return typedCard ? tryTypedCard(books, order, posted) : order;
  }

  await app.register(formBody);
  const hidden = { schema: { hide: true } };
  type ForOrder = { Params: { id: string } };
  app.get<ForOrder>(`${CARD_PATH}:id`, hidden, ({ params }, reply) =>
    show(reply, books.order(params.id)),
  );
  app.post<ForOrder>(`${CARD_PATH}:id`, hidden, ({ params, body }, reply) =>
    show(reply, submit(books.order(params.id), Posted.parse(Object(body)))),
  );
  app.post(ISSUER_PATH, hidden, ({ body }, reply) => {
    const posted = Posted.parse(Object(body));
    const order = books.order(Buffer.from(posted.creq, 'base64url').toString());
    return show(reply, submit(order, posted));
  });
  app.post(DEVICE_CHECK_PATH, hidden, ({ body }, reply) => {
    const id = Buffer.from(Posted.parse(Object(body)).threeDSMethodData, 'base64url').toString();
    return reply.code(authentications.note(id, 'checked') ? 204 : 404).send();
  });
  app.get('/sandbox/bank/ledger', hidden, () => ({ items: books.ledger }));
}

import {
  addToDay,
  after,
  api,
  DAY_MS,
  dayOf,
  startOfDay,
  wallClock,
  HOUR_MS,
  MINUTE_MS,
  type PayWith,
} from '@portal/contract';
import type { ApiClient } from '@portal/sandbox/api-client';
import { answerChallenge, passDeviceCheck, payOnPage } from '@portal/sandbox/bank/card-holder';
import type { TestCard } from '@portal/sandbox/bank/test-cards';
import { listen } from '@portal/sandbox/testing/live-client';
import { movementsOf, payInvoice, stallJobs } from '@portal/sandbox/testing/paying';
import { useWorld, type TestPatient } from '@portal/sandbox/testing/world';
import { and, eq } from 'drizzle-orm';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { bankOrders, notifications } from '../../db/tables';
import { createBankGateway } from '../../gateways/bank';
import { Outage } from '../../platform/errors';
import { orderGauges } from './orders/gauges';

const world = useWorld();
let doctorId: string;
let booked = 0;

beforeAll(async () => {
  ({ doctorId } = await world.national.addDoctor());
});
afterEach(() => void vi.restoreAllMocks());

async function bill(
  payer: ApiClient,
  { personId = undefined as string | undefined, inMs = 0, doctor = doctorId } = {},
) {
  const start = after(Date.now(), inMs || 10 * DAY_MS + booked++ * HOUR_MS);
  const slotId = await world.slot({ doctorId: doctor, start });
  const visit = await payer.call(api.bookVisit, { body: { slotId, personId } });
  const id = visit.invoiceId!;
  const params = { id };
  return {
    id,
    pay: (body: PayWith = {}, by = payer) => by.call(api.payInvoice, { params, body }),
    tryPay: (body: PayWith = {}, by = payer) => by.send(api.payInvoice, { params, body }),
    read: (by = payer) => world.settle().then(() => by.call(api.getInvoice, { params })),
    visit: () => payer.call(api.readVisit, { params: { id: visit.id } }),
    cancel: () => payer.call(api.cancelVisit, { params: { id: visit.id } }),
    money: () => movementsOf(world, id),
  };
}

async function withCard(card: TestCard = 'approved', expiry?: string) {
  const patient = await world.patient();
  await payInvoice(world, patient, (await bill(patient)).id, card, expiry);
  return patient;
}

async function billForChildOf(mother: TestPatient, father: TestPatient) {
  const { personId } = await world.national.addPatient({ birthDate: '2020-03-05' });
  for (const parent of [mother, father]) await world.national.associate(parent, personId, 'child');
  await world.advance(6 * MINUTE_MS);
  await father.call(api.getMe);
  return bill(mother, { personId });
}

const cardsOf = async (client: ApiClient) => (await client.call(api.listCards)).items;

async function noticesOf({ user }: TestPatient) {
  const about = and(eq(notifications.userId, user.id), eq(notifications.kind, 'payment'));
  const rows = await world.db
    .select()
    .from(notifications)
    .where(about)
    .orderBy(notifications.createdAt);
  return rows.map(({ key }) => key.replace('paymentNotices.', ''));
}

const gauge = (name: string) =>
  orderGauges.find((each) => each.name === name)!.read(world.demo.portal.context);

/** The bank does what is asked, and its reply never arrives. */
function loseReplyOnce(call: 'chargeSavedCard' | 'refund') {
  const { bank } = world.demo.portal.context;
  const real = bank[call] as (...given: unknown[]) => Promise<unknown>;
  vi.spyOn(bank, call).mockImplementationOnce(async (...given: unknown[]) => {
    await real(...given);
    throw new Outage('bank', 'lost');
  });
}

describe('paying', () => {
  test('check 7: a new card pays, and is listed masked as the default', async () => {
    const patient = await world.patient();
    const live = await listen(patient);
    const invoice = await bill(patient);
    const started = await invoice.pay();
    expect(started.status).toBe('pending');
    await payOnPage(started.bankPageUrl!);

    const paid = await invoice.read();
    expect(paid).toMatchObject({ status: 'paid', canPay: false, bankPageUrl: null });
    expect(paid.timeline.map(({ kind }) => kind)).toEqual(['paid', 'issued']);
    expect(await invoice.money()).toEqual([5000]);
    const cards = await cardsOf(patient);
    expect(cards).toMatchObject([{ brand: 'Visa', mask: '•••• 1111', isDefault: true }]);
    const token = [...world.bank.books.bindings.keys()].at(-1)!;
    expect(JSON.stringify([paid, cards, world.logLines])).not.toContain(token);
    await expect.poll(() => live.updates).toContainEqual({ kind: 'invoice', id: invoice.id });
    expect(await world.national.search(`Invoice?identifier=${invoice.id}`)).toMatchObject([
      { status: 'balanced' },
    ]);
  });

  test('check 8: a decline is failed, then unpaid, and Retry registers a new order', async () => {
    const patient = await world.patient();
    const invoice = await bill(patient);
    const first = await invoice.pay();
    await payOnPage(first.bankPageUrl!, 'declined');
    await stallJobs(world, 2000);
    expect((await invoice.read()).status).toBe('failed');
    await world.advance(3000);
    expect(await invoice.read()).toMatchObject({
      status: 'unpaid',
      lastFailure: { reason: 'not_enough_funds' },
      bankPageUrl: null,
    });
    expect((await invoice.visit()).status).toBe('booked');

    const retry = await invoice.pay();
    expect(retry.bankPageUrl).not.toBe(first.bankPageUrl);
    await payOnPage(retry.bankPageUrl!);
    await world.advance(35 * MINUTE_MS);
    expect(await invoice.money()).toEqual([5000]);
    expect(await noticesOf(patient)).toEqual(['failed', 'paid']);
  });

  test('the return address proves nothing, and a closed page resumes until it lapses', async () => {
    const patient = await world.patient();
    const invoice = await bill(patient);
    const { bankPageUrl, attempt } = await invoice.pay();
    expect((await fetch(`${world.origin}/pay/${attempt!.id}/return?orderId=x`)).status).toBe(200);
    expect((await invoice.read()).status).toBe('pending');
    expect((await invoice.pay()).bankPageUrl).toBe(bankPageUrl);
    await world.advance(21 * MINUTE_MS);
    await world.advance(10 * MINUTE_MS);
    expect(await invoice.read()).toMatchObject({
      status: 'unpaid',
      lastFailure: { reason: 'timed_out' },
    });
    expect(await noticesOf(patient)).toEqual(['failed', 'due']);
  });

  test('a decline late in a page’s life is heard within seconds, with nobody asking', async () => {
    const patient = await world.patient();
    const { bankPageUrl } = await (await bill(patient)).pay();
    await stallJobs(world, 15 * MINUTE_MS);
    await payOnPage(bankPageUrl!, 'declined');
    await stallJobs(world, 5000);
    expect(await noticesOf(patient)).toEqual(['failed']);
  });

  test('a page is resumed only at the address at which it began, as after a change of port', async () => {
    const invoice = await bill(await world.patient());
    const moveAway = ({ attempt }: { attempt: { id: string } | null }) =>
      world.db
        .update(bankOrders)
        .set({ origin: 'http://localhost:1', pageUrl: 'http://localhost:1/page' })
        .where(eq(bankOrders.id, attempt!.id));
    await moveAway(await invoice.pay());
    const again = await invoice.pay();
    expect(new URL(again.bankPageUrl!).port).not.toBe('1');

    await moveAway(again);
    await stallJobs(world, 5000);
    expect(await invoice.read()).toMatchObject({ status: 'unpaid', bankPageUrl: null });
  });

  test('taps at once share one page, and one charge of the default card', async () => {
    const patient = await withCard();
    const invoice = await bill(patient);
    const pages = await Promise.all([1, 2, 3].map(() => invoice.pay({ newCard: true })));
    expect(new Set(pages.map(({ bankPageUrl }) => new URL(bankPageUrl!).href)).size).toBe(1);
    const other = await bill(patient);
    await Promise.all([1, 2, 3, 4, 5].map(() => other.pay()));
    expect((await other.read()).status).toBe('paid');
    expect((await other.pay()).status).toBe('paid');
    expect(await other.money()).toEqual([5000]);
  });

  test('a page swapped for a saved card, and paid after all, is refunded unasked', async () => {
    const patient = await withCard();
    const invoice = await bill(patient);
    const { bankPageUrl } = await invoice.pay({ newCard: true });
    await invoice.pay({ cardId: (await cardsOf(patient))[0]!.id });
    await world.settle();
    await payOnPage(bankPageUrl!);
    const paid = await invoice.read();
    expect(paid).toMatchObject({ status: 'paid', refund: null });
    expect(paid.timeline[0]).toMatchObject({ kind: 'refunded', amountAmd: 5000 });
    expect(await invoice.money()).toEqual([5000, 5000, -5000]);
    expect(await cardsOf(patient)).toHaveLength(1);
  });

  test('3-D Secure is asked for a new card, and again for the saved one', async () => {
    const patient = await world.patient();
    const first = await bill(patient);
    const page = (await first.pay()).bankPageUrl!;
    await payOnPage(page, 'secure');
    expect((await first.read()).status).toBe('pending');
    await answerChallenge(page, 'confirm');
    expect((await first.read()).status).toBe('paid');

    const second = await bill(patient);
    await answerChallenge((await second.pay()).bankPageUrl!, 'cancel');
    expect((await second.read()).lastFailure?.reason).toBe('not_verified');
    await answerChallenge((await second.pay()).bankPageUrl!, 'confirm');
    expect((await second.read()).status).toBe('paid');
    expect(await second.money()).toEqual([5000]);
  });

  test('an issuer that checks the device gets its hidden frame, and then asks nothing', async () => {
    const invoice = await bill(await withCard('checksDevice'));
    const { bankPageUrl, attempt } = await invoice.pay();
    expect(await (await fetch(bankPageUrl!)).text()).toContain('<iframe name="issuer" hidden>');
    await passDeviceCheck(bankPageUrl!);
    await expect.poll(async () => (await invoice.read()).status, { timeout: 20_000 }).toBe('paid');
    expect(await invoice.money()).toEqual([5000]);
    const stored = await world.db.select().from(bankOrders).where(eq(bankOrders.id, attempt!.id));
    expect(stored).toMatchObject([{ device: null }]);
  });

  test('a failed login for saved cards blames no card, and the charge goes on once it is mended', async () => {
    const patient = await withCard();
    const invoice = await bill(patient);
    const { bank, settings } = world.demo.portal.context;
    const lockedOut = createBankGateway({ ...settings.bank, bindingPassword: 'expired' });
    const spy = vi.spyOn(bank, 'chargeSavedCard').mockImplementation(lockedOut.chargeSavedCard);
    expect(await invoice.pay()).toMatchObject({
      status: 'pending',
      lastFailure: null,
      attempt: { canReplace: true },
    });
    expect(world.logLines.join()).toContain('the bank refused the login for saved cards');
    spy.mockRestore();
    await world.advance(5000);
    expect(await invoice.money()).toEqual([5000]);
    expect(await noticesOf(patient)).toEqual(['paid', 'paid']);
  });

  test.each([{ amountLuma: 5050 }, { currency: '643' }])(
    'a charge with %o pays nothing and goes back',
    async (wrong) => {
      const invoice = await bill(await world.patient());
      const page = (await invoice.pay()).bankPageUrl!;
      world.bank.books.save({ ...world.bank.books.order(page.split('/').at(-1))!, ...wrong });
      await payOnPage(page);
      expect(await invoice.read()).toMatchObject({
        paidAt: null,
        refund: null,
        lastFailure: { reason: 'wrong_amount' },
      });
      const [charge, refund] = await invoice.money();
      expect(refund).toBe(-charge!);
    },
  );

  test('paying lifts a block, and a visit never paid ends with no debt', async () => {
    const paid = await bill(await world.patient(), { inMs: 10 * MINUTE_MS });
    const { doctorId: doctor } = await world.national.addDoctor();
    const neglected = await bill(await world.patient(), { inMs: 10 * MINUTE_MS, doctor });
    expect((await paid.read()).blocked).toBe(true);
    await payOnPage((await paid.pay()).bankPageUrl!);
    expect((await paid.read()).blocked).toBe(false);
    await world.advance(41 * MINUTE_MS);
    expect((await neglected.read()).voidedAt).not.toBeNull();
    expect((await neglected.tryPay()).status).toBe(409);
  });
});

describe('when the bank does not answer', () => {
  test('an approval whose reply is lost ends paid, once, with the app closed', async () => {
    const invoice = await bill(await withCard());
    loseReplyOnce('chargeSavedCard');
    await invoice.pay();
    await invoice.pay();
    await world.advance(MINUTE_MS);
    expect((await invoice.read()).status).toBe('paid');
    expect(await invoice.money()).toEqual([5000]);
  });

  test.each(['down', 'lose_reply'] as const)(
    'a saved card waits out a bank that is %s',
    async (fault) => {
      const invoice = await bill(await withCard());
      world.faults.bank = fault;
      await invoice.pay();
      await world.advance(2 * MINUTE_MS);
      expect(await invoice.read()).toMatchObject({ status: 'pending', lastFailure: null });
      world.faults.bank = null;
      await world.advance(2 * MINUTE_MS);
      expect((await invoice.read()).status).toBe('paid');
      expect(await invoice.money()).toEqual([5000]);
    },
  );

  test('a page that never came is no decline, and its order closes after 25 minutes', async () => {
    const invoice = await bill(await world.patient());
    world.faults.bank = 'down';
    expect((await invoice.tryPay()).body.code).toBe('bank_unavailable');
    expect(await invoice.read()).toMatchObject({ status: 'unpaid', lastFailure: null });
    await world.advance(31 * MINUTE_MS);
    expect(await gauge('payments_stuck')).toBe(1);
    world.faults.bank = null;
    await world.advance(MINUTE_MS);
    expect(await gauge('payments_stuck')).toBe(0);
  });
});

describe('refunds', () => {
  test('a cancelled visit is refunded once, through an outage and a lost reply', async () => {
    const patient = await world.patient();
    const invoice = await bill(patient);
    await payInvoice(world, patient, invoice.id);
    world.faults.bank = 'down';
    await invoice.cancel();
    await invoice.cancel();
    expect(await invoice.read()).toMatchObject({ status: 'paid', refund: 'pending' });
    expect(await world.national.search(`Invoice?identifier=${invoice.id}`)).toMatchObject([
      {
        extension: expect.arrayContaining([
          expect.objectContaining({ valueCode: 'refund-pending' }),
        ]),
      },
    ]);
    await world.advance(10_000);
    expect([await gauge('refunds_owed'), await gauge('refunds_unconfirmed')]).toEqual([1, 0]);
    await stallJobs(world, 3 * DAY_MS);
    expect(await gauge('refunds_unconfirmed')).toBe(1);

    world.faults.bank = null;
    loseReplyOnce('refund');
    await world.advance(3 * MINUTE_MS);
    expect((await invoice.read()).refund).toBe('done');
    expect(await invoice.money()).toEqual([5000, -5000]);
    expect(await noticesOf(patient)).toEqual(['paid', 'refunded']);
  });

  test('after a part was refunded by hand at the bank, cancelling returns the rest', async () => {
    const patient = await world.patient();
    const invoice = await bill(patient);
    await payInvoice(world, patient, invoice.id);
    const { books } = world.bank;
    books.refund(books.order(world.bank.ledger().at(-1)!.orderId)!, 100_000);
    await invoice.cancel();
    expect((await invoice.read()).refund).toBe('done');
    expect(await invoice.money()).toEqual([5000, -1000, -4000]);
  });

  test('cancelling during a payment voids the invoice, and a late approval goes back', async () => {
    const invoice = await bill(await world.patient());
    const { bankPageUrl } = await invoice.pay();
    await invoice.cancel();
    expect((await invoice.tryPay()).status).toBe(409);
    await payOnPage(bankPageUrl!);
    expect(await invoice.read()).toMatchObject({ status: 'unpaid', paidAt: null, refund: 'done' });
    expect(await invoice.money()).toEqual([5000, -5000]);
  });
});

describe('cards and other people', () => {
  test('removing the default promotes another, and the bank forgets it', async () => {
    const patient = await withCard();
    const token = [...world.bank.books.bindings.keys()].at(-1)!;
    await payInvoice(world, patient, (await bill(patient)).id, 'mastercard');
    const [second, first] = await cardsOf(patient);
    expect([first!.isDefault, second!.isDefault]).toEqual([true, false]);
    await patient.call(api.setDefaultCard, { params: second! });
    expect((await cardsOf(patient)).map(({ isDefault }) => isDefault)).toEqual([true, false]);
    await patient.call(api.setDefaultCard, { params: first! });
    await patient.call(api.removeCard, { params: first! });
    await world.settle();
    expect(await cardsOf(patient)).toMatchObject([{ brand: 'Mastercard', isDefault: true }]);
    expect(world.bank.books.bindings.get(token)!.active).toBe(false);
  });

  test('a saved card that the bank no longer knows fails at once', async () => {
    const invoice = await bill(await withCard());
    world.bank.books.unbind([...world.bank.books.bindings.values()].at(-1)!);
    expect((await invoice.pay()).lastFailure?.reason).toBe('saved_card_refused');
  });

  test('a stranger can neither see an invoice nor use a card', async () => {
    const [owner, stranger] = [await withCard(), await world.patient()];
    const [invoice, strangers] = [await bill(owner), await bill(stranger)];
    const card = (await cardsOf(owner))[0]!;
    const answers = [
      await stranger.send(api.getInvoice, { params: invoice }),
      await invoice.tryPay({}, stranger),
      await strangers.tryPay({ cardId: card.id }),
      await stranger.send(api.removeCard, { params: card }),
      await stranger.send(api.listInvoices, { query: { personId: owner.personId } }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
    expect((await invoice.tryPay({ cardId: card.id, newCard: true })).status).toBe(400);
  });

  test('another guardian gets neither the page nor the card, and lists everyone by page', async () => {
    const [mother, father] = [await world.patient(), await world.patient()];
    const invoice = await billForChildOf(mother, father);
    const hers = await invoice.pay();
    expect(await invoice.read(father)).toMatchObject({
      someoneElsePaying: true,
      bankPageUrl: null,
      attempt: null,
    });
    const his = await invoice.pay({}, father);
    await payOnPage(hers.bankPageUrl!);
    await payOnPage(his.bankPageUrl!, 'mastercard');
    expect(JSON.stringify(await invoice.read(father))).not.toContain('•••• 1111');
    expect((await invoice.money()).sort()).toEqual([-5000, 5000, 5000]);

    const own = await bill(father);
    const list = (query: object) =>
      father.call(api.listInvoices, { query: { scope: 'everyone', ...query } });
    const page = await list({ limit: 1 });
    expect(page.items).toMatchObject([{ id: own.id }]);
    expect(await list({ cursor: page.next })).toMatchObject({
      items: [{ id: invoice.id }],
      next: null,
    });
    expect((await list({ status: 'unpaid' })).items).toMatchObject([{ id: own.id }]);
    expect((await list({ status: 'paid' })).items).toMatchObject([{ id: invoice.id }]);
  });

  test('while one account’s charge is on its way, no other starts one', async () => {
    const [mother, father] = [await withCard('checksDevice'), await withCard()];
    const invoice = await billForChildOf(mother, father);
    const hers = await invoice.pay();
    for (const payWith of [{}, { newCard: true }]) {
      expect(await invoice.pay(payWith, father)).toMatchObject({
        someoneElseCharging: true,
        attempt: null,
      });
    }
    await passDeviceCheck(hers.bankPageUrl!);
    await expect.poll(async () => (await invoice.read()).status, { timeout: 20_000 }).toBe('paid');
    expect(await invoice.money()).toEqual([5000]);
  });

  test('two parents who tap Pay at the same moment are charged once between them', async () => {
    const parents = [await withCard(), await withCard()] as const;
    const invoice = await billForChildOf(...parents);
    await Promise.all(parents.map((parent) => invoice.pay({}, parent)));
    await world.advance(5000);
    expect(await invoice.money()).toEqual([5000]);
  });

  test('a card is valid through its expiry month in Yerevan', async () => {
    const patient = await withCard('approved', wallClock(Date.now()).format('MM/YY'));
    const monthEnds = startOfDay(addToDay(`${dayOf(Date.now()).slice(0, 7)}-01`, 1, 'month'));
    await stallJobs(world, monthEnds.getTime() - Date.now() - 2 * MINUTE_MS);
    const holder = await world.signIn(patient.phone);
    expect(await cardsOf(holder)).toMatchObject([{ expired: false }]);
    await stallJobs(world, 2 * MINUTE_MS);
    expect(await cardsOf(holder)).toMatchObject([{ expired: true }]);
    expect((await (await bill(holder)).tryPay()).body.code).toBe('card_expired');
  });
});
